import type { TrackPoint } from '../../domain/model';
import type { LiveSession } from '../../domain/recording/LiveSession';
import { selectCheckpoint } from '../../storage/checkpoints';
import { selectTrackPoints } from '../../storage/points';
import { selectActiveSession } from '../../storage/sessions';
import { ActiveSession } from './ActiveSession';
import { loadTarget } from './loadTarget';
import { Recording, type RecordingDependencies } from './Recording';
import type { PreviewDependencies } from './savePreview';

/** An athlete who travels this far after a relaunch has continued, even without saying so. */
const MIN_CONTINUED_DISTANCE_M = 200;

/** Rebuilds the recording that an earlier process left unsaved, if there is one. */
export async function restoreRecording(
  dependencies: RecordingDependencies & PreviewDependencies,
): Promise<Recording | null> {
  const { database } = dependencies;
  const stored = await database.read(selectActiveSession);
  if (stored === null) return null;
  const checkpoint = await database.read((sql) => selectCheckpoint(sql, stored.id));
  const points = await database.read((sql) => selectTrackPoints(sql, stored.id));
  const target = await loadTarget(dependencies, checkpoint.plan);

  const recording = new Recording(dependencies, checkpoint.plan, target);
  recording.session = new ActiveSession(database, stored, checkpoint, target);
  await recording.session.replayPoints(points, checkpoint.backtrackSeq);
  recording.session.timing.excludeLongInterruption(recording.getNowMs());
  recording.recoveredEndT = points.at(-1)?.t ?? stored.startedAt;
  recording.skipCues();
  return recording;
}

/** Returns the points to save, without those that only show where the app was reopened. */
export function selectActivityPoints(
  { points, vertices }: LiveSession,
  recoveredEndT: number | null,
): TrackPoint[] {
  const laterVertices = vertices.filter(({ t }) => t > (recoveredEndT ?? Infinity));
  const laterDistanceM =
    (laterVertices.at(-1)?.distanceM ?? 0) - (laterVertices[0]?.distanceM ?? 0);
  if (recoveredEndT === null || laterDistanceM >= MIN_CONTINUED_DISTANCE_M) return [...points];
  return points.filter(({ t }) => t <= recoveredEndT);
}
