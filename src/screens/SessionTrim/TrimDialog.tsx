import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { formatDistance, formatMargin, joinMeasure } from '../../domain/format';
import type { Session, Units } from '../../domain/model';
import { useTrimSession } from '../../hooks/useSessionEditing';
import { useUnits } from '../../hooks/useSettings';
import type { SessionProps } from '../SessionDetail/SessionLoader';

interface TrimDialogProps extends SessionProps {
  /** The session as it will be stored. */
  trimmed: Session;
  onClose: () => void;
}

function describeTrim({ session, track, trimmed }: TrimDialogProps, units: Units): string {
  const cuts = Object.entries({
    first: trimmed.startedAt - session.startedAt,
    last: session.endedAt - trimmed.endedAt,
  })
    .filter(([, durationMs]) => durationMs > 0)
    .map(([name, durationMs]) => `the ${name} ${formatMargin(durationMs / 1000)}`);
  const distance = formatDistance(Math.max(0, session.distanceM - trimmed.distanceM), units);
  const sentences = [`This removes ${cuts.join(' and ')} (${joinMeasure(distance)}) for good.`];
  if (track.routeSessionId === session.id) {
    sentences.push(
      'This session defines the track, so the route changes too, and every session is checked against the new route.',
    );
  } else if (session.isEligibleForBest && !trimmed.isEligibleForBest) {
    sentences.push('The session will no longer count for the best time.');
  }
  return sentences.join(' ');
}

export function TrimDialog(props: TrimDialogProps): ReactElement {
  const { session, trimmed, onClose } = props;
  const navigation = useNavigation();
  const units = useUnits();
  const trim = useTrimSession(session);
  const range = { fromT: trimmed.startedAt, toT: trimmed.endedAt };

  function leaveScreen(): void {
    onClose();
    navigation.goBack();
  }

  return (
    <ConfirmDialog
      title="Trim this session?"
      message={describeTrim(props, units)}
      icon="content-cut"
      confirmLabel="Trim session"
      isBusy={trim.isPending}
      error={trim.error}
      onConfirm={() => trim.mutate(range, { onSuccess: leaveScreen })}
      onCancel={onClose}
    />
  );
}
