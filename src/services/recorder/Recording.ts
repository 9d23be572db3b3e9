import type { Cue } from '../../domain/cues/selectCues';
import { getUtcOffsetMin } from '../../domain/dates';
import type { Fix } from '../../domain/model';
import { StartApproach } from '../../domain/race/StartApproach';
import { isUsableFix } from '../../domain/recording/FixFilter';
import { GpsClock } from '../../domain/recording/GpsClock';
import type { RecordingPlan } from '../../domain/recording/RecordingPlan';
import type { Database } from '../../storage/Database';
import type { Adapters } from '../adapters';
import type { SessionInfo } from '../library/drafts';
import type { SettingsService } from '../SettingsService';
import { ActiveSession } from './ActiveSession';
import { Announcer } from './Announcer';
import type { Target } from './loadTarget';
import type { RecordingView } from './RecordingView';

/** An older fix is a backlog: it is recorded, but not announced. */
const MAX_FRESH_AGE_MS = 15_000;

export interface RecordingDependencies {
  adapters: Adapters;
  database: Database;
  settings: SettingsService;
}

/** One activity from Start to Save: the way to the start of a race, then the session. */
export class Recording {
  readonly announcer: Announcer;
  session: ActiveSession | null = null;
  /** Its `t` is system time. */
  latestFix: Fix | null = null;
  /** After a relaunch, the time at which the activity ended. Null once the athlete continues. */
  recoveredEndT: number | null = null;

  private readonly approach: StartApproach | null;
  private readonly createdAtMs: number;
  private readonly gpsClock = new GpsClock();

  constructor(
    private readonly dependencies: RecordingDependencies,
    readonly plan: RecordingPlan,
    readonly target: Target | null,
  ) {
    this.createdAtMs = dependencies.adapters.clock.now();
    this.announcer = new Announcer(dependencies.adapters, dependencies.settings);
    this.approach = target?.isRace ? new StartApproach(target.route.start) : null;
  }

  /** Returns the current time by the clock that stamps fixes. */
  getNowMs(): number {
    return this.dependencies.adapters.clock.now() + this.gpsClock.offsetMs;
  }

  /** The session keeps the weight and the auto-pause setting that it starts with. */
  startSession(startT: number): ActiveSession {
    const { adapters, database, settings } = this.dependencies;
    const { weightKg, autoPause } = settings.store.getState();
    const info: SessionInfo = {
      id: adapters.system.createUuid(),
      trackId: null,
      activityType: this.plan.activityType,
      utcOffsetMin: getUtcOffsetMin(startT),
      weightKg,
      isAutoPauseEnabled: autoPause,
      isRace: this.target?.isRace ?? false,
      isEligibleForBest: false,
      note: '',
    };
    const timing = { startT, clockOffsetMs: 0, pauses: [] };
    const checkpoint = { plan: this.plan, timing, backtrackSeq: null };
    this.session = new ActiveSession(database, info, checkpoint, this.target);
    return this.session;
  }

  addFixes(batch: readonly Fix[]): void {
    const fixes = batch.filter(isUsableFix).sort((a, b) => a.t - b.t);
    const newestFix = fixes.at(-1);
    if (newestFix === undefined) return;
    this.gpsClock.addArrival(newestFix.t, this.dependencies.adapters.clock.now());
    const nowMs = this.getNowMs();
    const isFresh = Math.abs(nowMs - newestFix.t) <= MAX_FRESH_AGE_MS;
    const t = newestFix.t - this.gpsClock.offsetMs;
    if (isFresh || t > (this.latestFix?.t ?? Infinity)) this.latestFix = { ...newestFix, t };

    if (this.session === null) this.followApproach(fixes, isFresh);
    if (this.session === null) return;
    this.session.addFixes(
      fixes,
      nowMs,
      this.dependencies.settings.store.getState().sampleIntervalS,
    );
    const cues = this.takeCues(this.session);
    if (isFresh && !this.session.timing.isPaused) this.announcer.announceCues(cues);
  }

  /** Marks the current state as announced, after a change that the athlete made or has seen. */
  skipCues(): void {
    if (this.session) this.takeCues(this.session);
  }

  getView(): RecordingView {
    const { plan, target, session, latestFix, approach } = this;
    return {
      plan,
      target,
      latestFix,
      session: session && {
        ...session.getSnapshot(this.getNowMs()),
        id: session.info.id,
        isPaused: session.timing.isPaused,
        isResuming: session.isResuming,
        clockOffsetMs: session.timing.state.clockOffsetMs + this.gpsClock.offsetMs,
        writeError: session.writeError,
      },
      approach: !session && approach && latestFix ? approach.getGuidance(latestFix) : null,
      isRecovered: this.recoveredEndT !== null,
      isMuted: this.announcer.isMuted,
    };
  }

  private followApproach(fixes: readonly Fix[], isFresh: boolean): void {
    const { approach } = this;
    const createdAtT = this.createdAtMs + this.gpsClock.offsetMs;
    const arrival = fixes.find((fix) => fix.t >= createdAtT && approach?.detectArrival(fix));
    if (arrival === undefined) return;
    this.startSession(arrival.t);
    if (isFresh && approach?.hasPosition) this.announcer.announceCues([{ kind: 'start' }]);
  }

  private takeCues(session: ActiveSession): Cue[] {
    const snapshot = session.getSnapshot(this.getNowMs());
    return this.announcer.takeCues(snapshot, session.live.vertices);
  }
}
