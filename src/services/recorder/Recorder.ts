import { createStore } from 'zustand/vanilla';

import { UserFacingError } from '../../domain/errors';
import type { Fix } from '../../domain/model';
import type { RecordingPlan } from '../../domain/recording/RecordingPlan';
import { SerialQueue } from '../../storage/SerialQueue';
import type { ActiveSession } from './ActiveSession';
import { loadTarget } from './loadTarget';
import { Recording, type RecordingDependencies } from './Recording';
import type { RecorderState } from './RecordingView';
import { restoreRecording, selectActivityPoints } from './restoreRecording';
import { createSavePreview, type PreviewDependencies, type SavePreview } from './savePreview';
import { type SaveRequest, saveSession } from './saveSession';

/** Fixes this recent at launch show where the app was reopened, not where the activity ended. */
const LAUNCH_FIX_WINDOW_MS = 10_000;

/** Owns the current recording. It runs without React, because Android restarts JavaScript headless. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({ recording: null }));

  private recording: Recording | null = null;
  private isInitialized = false;
  /** Serializes the commands that create or end a recording, so that a double tap is harmless. */
  private readonly lifecycle = new SerialQueue();

  constructor(private readonly dependencies: RecordingDependencies & PreviewDependencies) {
    dependencies.adapters.location.setUpdateHandler((fixes) => this.handleFixes(fixes));
    dependencies.settings.store.subscribe((settings, previous) => {
      if (settings.sampleIntervalS !== previous.sampleIntervalS) void this.syncUpdates();
    });
  }

  /** Called when the user interface starts. Rejects when the database does not open. */
  async handleAppLaunch(): Promise<void> {
    const launchMs = this.recording?.getNowMs() ?? this.dependencies.adapters.clock.now();
    await this.initialize();
    const { recording } = this;
    if (recording?.session && recording.recoveredEndT !== null) {
      // A headless process may have recorded since the restore, and those points are kept.
      const launchT = launchMs + recording.session.timing.state.clockOffsetMs;
      recording.recoveredEndT = Math.max(recording.recoveredEndT, launchT - LAUNCH_FIX_WINDOW_MS);
    }
    await this.syncUpdates();
  }

  /**
   * Restarts location updates during a recording, and stops orphaned ones otherwise. A failure
   * means that permission or location is off, which screens show and which ends in another call.
   */
  async syncUpdates(): Promise<void> {
    const { location } = this.dependencies.adapters;
    await this.lifecycle.run(() =>
      Promise.allSettled([this.recording ? this.startUpdates() : location.stopUpdates()]),
    );
  }

  /** Does nothing while a recording exists. A race starts its session at the start of the route. */
  start(plan: RecordingPlan): Promise<void> {
    return this.lifecycle.run(async () => {
      if (this.recording) return;
      const recording = new Recording(
        this.dependencies,
        plan,
        await loadTarget(this.dependencies, plan),
      );
      await this.startUpdates().catch((cause: unknown) => {
        const message = 'Location did not start. Check that it is on and allowed, then try again.';
        throw new UserFacingError(message, { cause });
      });
      this.recording = recording;
      if (recording.target?.isRace) this.publishView();
      else void this.startSession();
    });
  }

  /** Starts the session at once, which in a race skips the way to the start. */
  async startSession(): Promise<void> {
    if (this.recording === null || this.recording.session !== null) return;
    this.recording.startSession(this.recording.getNowMs());
    await this.flush();
  }

  pause(): Promise<void> {
    return this.changeSession(({ timing }, nowMs) => timing.pause(nowMs));
  }

  /** Also continues a recovered session. */
  resume(): Promise<void> {
    if (this.recording) this.recording.recoveredEndT = null;
    return this.changeSession(({ timing }, nowMs) => timing.resume(nowMs));
  }

  setBacktracking(isEnabled: boolean): Promise<void> {
    return this.changeSession(({ live }) =>
      isEnabled ? live.startBacktrack() : live.stopBacktrack(),
    );
  }

  setMuted(isMuted: boolean): void {
    this.recording?.announcer.setMuted(isMuted);
    this.publishView();
  }

  /** Writes the unwritten points. A failure is published as `writeError`. */
  async flush(): Promise<void> {
    const session = this.recording?.session;
    this.publishView();
    if (!session) return;
    const previousError = session.writeError;
    await session.flush();
    if (session.writeError !== previousError) this.publishView();
  }

  /** Resolves to null when there is nothing to save. */
  async getSavePreview(): Promise<SavePreview | null> {
    const { recording } = this;
    if (!recording?.session) return null;
    const { info, live } = recording.session;
    const points = selectActivityPoints(live, recording.recoveredEndT);
    return createSavePreview(this.dependencies, info, points, recording.plan.trackId);
  }

  /** If the write fails, the recording stays as it was. */
  save(request: SaveRequest): Promise<void> {
    return this.endRecording(({ writer }) =>
      saveSession(writer, this.dependencies.adapters, request),
    );
  }

  discard(): Promise<void> {
    return this.endRecording(({ writer }) => writer.discard());
  }

  getLatestFix(): Fix | null {
    return this.recording?.latestFix ?? null;
  }

  private initialize(): Promise<void> {
    return this.lifecycle.run(async () => {
      if (this.isInitialized) return;
      await this.dependencies.settings.loadSettings();
      this.recording = await restoreRecording(this.dependencies);
      this.isInitialized = true;
      this.publishView();
    });
  }

  private async handleFixes(fixes: Fix[]): Promise<void> {
    if (!this.isInitialized) await this.initialize();
    const { recording } = this;
    if (recording === null) return this.syncUpdates();
    recording.addFixes(fixes);
    const { sampleIntervalS } = this.dependencies.settings.store.getState();
    if (recording.session?.isFlushDue(sampleIntervalS)) await this.flush();
    else this.publishView();
  }

  private async changeSession(
    change: (session: ActiveSession, nowMs: number) => void,
  ): Promise<void> {
    if (!this.recording?.session) return;
    change(this.recording.session, this.recording.getNowMs());
    this.recording.skipCues();
    await this.flush();
  }

  private async endRecording(write: (session: ActiveSession) => Promise<void>): Promise<void> {
    await this.lifecycle.run(async () => {
      if (this.recording?.session) await write(this.recording.session);
      this.recording = null;
      this.publishView();
    });
    await this.syncUpdates();
  }

  private startUpdates(): Promise<void> {
    const { adapters, settings } = this.dependencies;
    return adapters.location.startUpdates(settings.store.getState().sampleIntervalS);
  }

  private publishView(): void {
    this.store.setState({ recording: this.recording?.getView() ?? null });
  }
}
