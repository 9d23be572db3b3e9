import type { Fix } from '../../domain/model';
import type { Guidance } from '../../domain/race/RouteGuide';
import type { LiveSnapshot } from '../../domain/recording/LiveSession';
import type { RecordingPlan } from '../../domain/recording/RecordingPlan';
import type { Target } from './loadTarget';

export interface SessionView extends LiveSnapshot {
  id: string;
  /** True during a manual pause. */
  isPaused: boolean;
  /** True from the end of a manual pause until the next point. */
  isResuming: boolean;
  /** Session time minus system time. */
  clockOffsetMs: number;
  writeError: unknown;
}

/** The state of a recording as screens read it. A new object is published after each change. */
export interface RecordingView {
  plan: RecordingPlan;
  target: Target | null;
  /** Null while the athlete is on the way to the start of a race. */
  session: SessionView | null;
  /** The way to the start of a race, once there is a position. */
  approach: Guidance | null;
  /** The latest accurate fix, which also moves during a pause. */
  latestFix: Fix | null;
  /** True after a relaunch, until the athlete continues the session. */
  isRecovered: boolean;
  isMuted: boolean;
}

export interface RecorderState {
  recording: RecordingView | null;
}
