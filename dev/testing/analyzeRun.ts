import type { TrackPoint } from '../../src/domain/model';
import { analyzePoints } from '../../src/services/library/analysis';

/** Returns the statistics and the profile of a run of a 70 kg athlete with auto-pause on. */
export function analyzeRun(points: readonly TrackPoint[]) {
  return analyzePoints(points, { activityType: 'run', weightKg: 70, isAutoPauseEnabled: true });
}
