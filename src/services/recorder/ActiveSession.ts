import type { Fix, Session, TrackPoint } from '../../domain/model';
import { FixFilter } from '../../domain/recording/FixFilter';
import { LiveSession, type LiveSnapshot } from '../../domain/recording/LiveSession';
import type { RecordingCheckpoint, RecordingPlan } from '../../domain/recording/RecordingPlan';
import { SessionTiming } from '../../domain/recording/SessionTiming';
import type { Database } from '../../storage/Database';
import type { SessionInfo } from '../library/drafts';
import { TimeSlicer } from '../TimeSlicer';
import type { Target } from './loadTarget';
import { type RecordingRows, RecordingWriter } from './RecordingWriter';

/** A crash loses at most the fixes of this period. */
const MAX_UNWRITTEN_MS = 5000;

/** An unsaved session: turns fixes into points and writes them in batches. */
export class ActiveSession {
  readonly live: LiveSession;
  readonly writer: RecordingWriter;
  timing: SessionTiming;
  /** The failure of the latest write. The points stay in memory and the next write retries. */
  writeError: unknown = null;

  private readonly plan: RecordingPlan;
  private filter = new FixFilter();
  private lastFlushedT = -Infinity;

  constructor(
    database: Database,
    readonly info: SessionInfo,
    checkpoint: RecordingCheckpoint,
    target: Target | null,
  ) {
    this.plan = checkpoint.plan;
    this.timing = new SessionTiming(checkpoint.timing);
    this.live = new LiveSession(info, target);
    this.writer = new RecordingWriter(database, info.id);
  }

  /** True from the end of a pause until the first point of the segment that follows it. */
  get isResuming(): boolean {
    const { isPaused, state } = this.timing;
    return !isPaused && (this.live.points.at(-1)?.segmentIndex ?? 0) < state.pauses.length;
  }

  /** Rebuilds the state of an interrupted session from its stored points. */
  async replayPoints(points: readonly TrackPoint[], backtrackSeq: number | null): Promise<void> {
    await new TimeSlicer().forEach(points, (point, index) => {
      this.live.addPoint(point);
      if (index + 1 === backtrackSeq) this.live.startBacktrack();
    });
    this.timing = new SessionTiming(this.timing.state, points.at(-1)?.t);
    this.filter = new FixFilter(points.at(-1));
  }

  /** `fixes` is sorted by time. */
  addFixes(fixes: readonly Fix[], nowMs: number, sampleIntervalS: number): void {
    for (const candidate of this.timing.toPoints(fixes, nowMs)) {
      for (const point of this.filter.filterPoint(candidate, sampleIntervalS)) {
        this.live.addPoint(point);
      }
    }
  }

  getSnapshot(nowMs: number): LiveSnapshot {
    const isBetweenSegments = this.timing.isPaused || this.isResuming;
    return this.live.getSnapshot(isBetweenSegments ? this.timing.toSessionTime(nowMs) : null);
  }

  /** True when waiting for the next fix would leave points unwritten for too long. */
  isFlushDue(sampleIntervalS: number): boolean {
    const lastT = this.live.points.at(-1)?.t;
    if (lastT === undefined || lastT === this.lastFlushedT) return false;
    const nextFixT = lastT + sampleIntervalS * 1000;
    return this.timing.isPaused || nextFixT - this.lastFlushedT > MAX_UNWRITTEN_MS;
  }

  /** Never rejects: a failure is kept in `writeError`. */
  async flush(): Promise<void> {
    this.lastFlushedT = this.live.points.at(-1)?.t ?? -Infinity;
    try {
      await this.writer.flush(() => this.getRows());
      this.writeError = null;
    } catch (error) {
      this.writeError = error;
    }
  }

  private getRows(): RecordingRows {
    const { live, timing, plan } = this;
    const { stats, timeRange, isAutoPaused } = live.getSnapshot(null);
    const session: Session = {
      ...this.info,
      ...stats,
      state: timing.isPaused || isAutoPaused ? 'paused' : 'recording',
      startedAt: timeRange?.fromT ?? timing.state.startT,
      endedAt: timeRange?.toT ?? timing.state.startT,
    };
    const checkpoint = { plan, timing: timing.state, backtrackSeq: live.backtrackSeq };
    return { session, points: live.points, checkpoint };
  }
}
