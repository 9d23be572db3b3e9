import { selectCheckpoint } from '../../storage/checkpoints';
import { selectTrackPoints } from '../../storage/points';
import { selectActiveSession } from '../../storage/sessions';
import type { PreviewDependencies } from './savePreview';
import { ActiveSession } from './ActiveSession';
import { loadTarget } from './loadTarget';
import { Recording, type RecordingDependencies } from './Recording';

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
  recording.recoveredEndT = points.at(-1)?.t ?? stored.startedAt;
  recording.skipCues();
  return recording;
}
