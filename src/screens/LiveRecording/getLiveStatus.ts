import type { IconName } from '../../components/Icon';
import type { RecordingView } from '../../services/recorder/RecordingView';

/** The signal is weak when no accurate fix arrived for this long after one was due. */
const WEAK_SIGNAL_DELAY_S = 10;

export interface LiveStatus {
  title: string;
  hint: string;
  icon: IconName;
}

const STATUSES = {
  paused: { title: 'Paused', hint: 'Time and distance are stopped', icon: 'pause' },
  autoPaused: { title: 'Auto-paused', hint: 'Resumes when you move', icon: 'pause' },
  waiting: { title: 'Waiting for GPS', hint: 'Open sky helps', icon: 'crosshairs-question' },
  weak: { title: 'Weak GPS', hint: 'Still recording', icon: 'crosshairs-question' },
} satisfies Record<string, LiveStatus>;

/** Returns what interrupts the recording, or null while it runs normally. */
export function getLiveStatus(
  { session, latestFix }: RecordingView,
  nowMs: number,
  sampleIntervalS: number,
): LiveStatus | null {
  if (session?.isPaused) return STATUSES.paused;
  if (latestFix === null) return STATUSES.waiting;
  if (session?.isAutoPaused) return STATUSES.autoPaused;
  return (nowMs - latestFix.t) / 1000 > sampleIntervalS + WEAK_SIGNAL_DELAY_S
    ? STATUSES.weak
    : null;
}
