import type { ActivityType } from '../model';
import type { TimingState } from './SessionTiming';

export type RecordingMode = 'free' | 'race' | 'navigate';

/** What the athlete chose on Recording setup. */
export interface RecordingPlan {
  activityType: ActivityType;
  mode: RecordingMode;
  /** Null in a free recording. */
  trackId: string | null;
  /** True when navigating from the end of the route to its start. */
  isReversed: boolean;
}

/** What a recording needs, besides its session and points, to continue after a relaunch. */
export interface RecordingCheckpoint {
  plan: RecordingPlan;
  timing: TimingState;
  /** The number of points when "Back to start" began, or null while it is off. */
  backtrackSeq: number | null;
}
