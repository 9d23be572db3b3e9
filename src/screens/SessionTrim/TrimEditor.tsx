import { type ReactElement, useState } from 'react';

import { Badge } from '../../components/Badge';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { createCursorStore } from '../../components/charts/DiagramCard';
import { DifferenceTable } from '../../components/charts/DifferenceTable';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { getElapsedTimeS } from '../../domain/charts/profileSeries';
import { computeStatDifferences, type StatKey } from '../../domain/charts/statDifferences';
import type { TrimSelection } from '../../domain/charts/trimSelection';
import type { TrackPoint } from '../../domain/model';
import type { Profile } from '../../domain/recording/ProfileSample';
import { useTrimPreview } from '../../hooks/useSessionEditing';
import { useUnits } from '../../hooks/useSettings';
import { CursorMap } from '../SessionDetail/CursorMap';
import { PinnedMapLayout } from '../SessionDetail/PinnedMapLayout';
import type { SessionProps } from '../SessionDetail/SessionLoader';
import { SelectionCard } from './SelectionCard';
import { TrimDialog } from './TrimDialog';

const PREVIEWED_STATS: readonly StatKey[] = [
  'distanceM',
  'movingTimeS',
  'avgSpeedMps',
  'maxSpeedMps',
  'ascentM',
  'calories',
];

interface TrimEditorProps extends SessionProps {
  points: readonly TrackPoint[];
  profile: Profile;
}

export function TrimEditor({ session, track, points, profile }: TrimEditorProps): ReactElement {
  const units = useUnits();
  const durationS = Math.ceil(getElapsedTimeS(profile));
  const [cursor] = useState(createCursorStore);
  const [selection, setSelection] = useState<TrimSelection>({ start: 0, end: durationS });
  const [isConfirming, setIsConfirming] = useState(false);

  const isWhole = selection.start === 0 && selection.end === durationS;
  const range = {
    fromT: session.startedAt + selection.start * 1000,
    toT: session.startedAt + selection.end * 1000,
  };
  const previewQuery = useTrimPreview(track, session, points, isWhole ? null : range);
  const kept = (isWhole ? undefined : previewQuery.data) ?? { session, profile };
  const isComputing = previewQuery.isFetching;
  const trimmed = kept.session;
  const isChanged = trimmed.startedAt > session.startedAt || trimmed.endedAt < session.endedAt;

  return (
    <Screen
      footer={
        <Button
          label="Trim"
          icon="content-cut"
          isDisabled={!isChanged}
          isBusy={isComputing}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <StackHeader title="Trim session" subtitle={track.name} isDismissible />
      <PinnedMapLayout
        map={
          <CursorMap
            profile={profile}
            cursor={cursor}
            route={kept.profile}
            backgroundRoute={profile}
          />
        }
      >
        <SelectionCard
          profile={profile}
          durationS={durationS}
          cursor={cursor}
          selection={selection}
          onChange={setSelection}
        />
        <ErrorBanner title="Cannot trim here" error={previewQuery.error} />
        <Card
          title="New figures"
          accessory={
            trimmed.isEligibleForBest !== session.isEligibleForBest && (
              <Badge
                tone={trimmed.isEligibleForBest ? 'success' : 'gold'}
                label={trimmed.isEligibleForBest ? 'Counts for best' : 'No longer counts for best'}
              />
            )
          }
        >
          <DifferenceTable
            rows={computeStatDifferences(trimmed, session, PREVIEWED_STATS, units)}
            valueHeading="After"
            referenceHeading="Before"
          />
        </Card>
      </PinnedMapLayout>
      {isConfirming && (
        <TrimDialog
          session={session}
          track={track}
          trimmed={trimmed}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
