import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { formatCount } from '../../domain/format';
import type { TrackSummary } from '../../domain/model';
import { useDeleteTrack } from '../../hooks/useTracks';
import { useWaypoints } from '../../hooks/useWaypoints';

function describeDeletion({ name, sessionCount }: TrackSummary, waypointCount: number): string {
  const contents: string[] = [];
  if (sessionCount > 0) contents.push(formatCount(sessionCount, 'session'));
  if (waypointCount > 0) contents.push(formatCount(waypointCount, 'waypoint'));
  const suffix = contents.length > 0 ? ` with its ${contents.join(' and ')}` : '';
  return `“${name}” will be deleted${suffix}. This cannot be undone.`;
}

interface DeleteTrackDialogProps {
  track: TrackSummary;
  onCancel: () => void;
}

export function DeleteTrackDialog({ track, onCancel }: DeleteTrackDialogProps): ReactElement {
  const navigation = useNavigation();
  const waypoints = useWaypoints({ trackId: track.id }).data ?? [];
  const deletion = useDeleteTrack(track.id);
  return (
    <ConfirmDialog
      title="Delete this track?"
      message={describeDeletion(track, waypoints.length)}
      confirmLabel="Delete track"
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: () => navigation.goBack() })}
      onCancel={onCancel}
    />
  );
}
