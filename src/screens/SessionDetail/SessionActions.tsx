import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ExportSheet } from '../../components/ExportSheet';
import { IconButton } from '../../components/IconButton';
import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { formatDistance, formatDuration, joinMeasure } from '../../domain/format';
import { useDeleteSession } from '../../hooks/useSessionEditing';
import { useUnits } from '../../hooks/useSettings';
import type { SessionProps } from './SessionLoader';

function DeleteDialog({
  session,
  track,
  onClose,
}: SessionProps & { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const deletion = useDeleteSession();
  const distance = joinMeasure(formatDistance(session.distanceM, units));
  const sentences = [
    `Your ${distance} in ${formatDuration(session.movingTimeS)} will be deleted for good.`,
    'The track and its waypoints stay.',
  ];
  if (session.id === track.bestSessionId) sentences.push('Its best time is recalculated.');

  function leaveScreen(): void {
    onClose();
    navigation.goBack();
  }

  return (
    <ConfirmDialog
      title="Delete this session?"
      message={sentences.join(' ')}
      confirmLabel="Delete session"
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(session, { onSuccess: leaveScreen })}
      onCancel={onClose}
    />
  );
}

/** The header's menu button, with the sheets and the dialog that it opens. */
export function SessionActions({ session, track }: SessionProps): ReactElement {
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'menu' | 'export' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const items: MenuItem[] = [
    { label: 'Export GPX', icon: 'tray-arrow-up', onPress: () => setOverlay('export') },
    {
      label: 'Open track',
      icon: 'map-outline',
      onPress: () => navigation.navigate('TrackDetail', { trackId: track.id }, { pop: true }),
    },
    {
      label: 'Trim',
      icon: 'content-cut',
      onPress: () => navigation.navigate('SessionTrim', { sessionId: session.id }),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];
  return (
    <>
      <IconButton label="More actions" icon="dots-horizontal" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && <MenuSheet title="Session" items={items} onClose={closeOverlay} />}
      {overlay === 'export' && (
        <ExportSheet track={track} sessionId={session.id} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <DeleteDialog session={session} track={track} onClose={closeOverlay} />
      )}
    </>
  );
}
