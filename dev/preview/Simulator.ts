import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Fix } from '../../src/domain/model';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { Athlete, type AthleteProgress } from './Athlete';
import type { AthleteRoute } from './athleteRoutes';
import type { Controls } from './controls';

const FIX_INTERVAL_MS = 1000;
/** A longer advance delivers its fixes in batches, as a phone does in the background. */
const MAX_BATCH_COUNT = 30;
const WEAK_ACCURACY_M = 65;
const APPROXIMATE_ACCURACY_M = 3000;

export interface SimulatorSnapshot {
  nowMs: number;
  controls: Controls;
  progress: AthleteProgress;
}

/** Keeps the simulation across a relaunch. */
export interface SimulatorStorage {
  saveSnapshot(snapshot: SimulatorSnapshot): Promise<void>;
  saveRoute(route: AthleteRoute): Promise<void>;
}

/** Drives the fake clock, and feeds the athlete's fixes and headings to the location stand-in. */
export class Simulator {
  readonly controls: StoreApi<Controls>;
  private msSinceFix = 0;

  constructor(
    private readonly adapters: Pick<FakeAdapters, 'clock' | 'location'>,
    private readonly storage: SimulatorStorage,
    public athlete: Athlete,
    controls: Controls,
  ) {
    this.controls = createStore(() => controls);
    this.controls.subscribe(() => void this.saveSnapshot());
  }

  /** True while a recording runs and some of the route remains. */
  isUnderWay(): boolean {
    return this.adapters.location.isUpdating && !this.athlete.hasFinished(this.controls.getState());
  }

  /** Puts the athlete at the start of `route`, which then also applies to a race on any track. */
  chooseRoute(route: AthleteRoute): Promise<void> {
    this.controls.setState({ isFollowingTrack: false });
    return this.setRoute(route);
  }

  async setRoute(route: AthleteRoute, progress?: AthleteProgress): Promise<void> {
    this.athlete = new Athlete(route, progress);
    await Promise.all([this.storage.saveRoute(route), this.saveSnapshot()]);
  }

  moveAthlete(progress: Partial<AthleteProgress>): Promise<void> {
    this.athlete = new Athlete(this.athlete.route, { ...this.athlete.progress, ...progress });
    return this.saveSnapshot();
  }

  /** Resolves once the app has handled every fix of the next `durationMs`. */
  async advance(durationMs: number): Promise<void> {
    const batchMs = Math.ceil(durationMs / MAX_BATCH_COUNT / FIX_INTERVAL_MS) * FIX_INTERVAL_MS;
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= batchMs) {
      await this.advanceBatch(Math.min(batchMs, remainingMs));
    }
  }

  saveSnapshot(): Promise<void> {
    return this.storage.saveSnapshot({
      nowMs: this.adapters.clock.now(),
      controls: this.controls.getState(),
      progress: this.athlete.progress,
    });
  }

  private async advanceBatch(durationMs: number): Promise<void> {
    const { clock, location } = this.adapters;
    const controls = this.controls.getState();
    const endMs = clock.now() + durationMs;
    const fixes: Fix[] = [];
    this.msSinceFix += durationMs;
    const isFixDue = this.msSinceFix >= FIX_INTERVAL_MS;
    while (this.msSinceFix >= FIX_INTERVAL_MS) {
      this.msSinceFix -= FIX_INTERVAL_MS;
      const t = endMs - this.msSinceFix;
      if (location.isUpdating) fixes.push(...this.athlete.moveOneSecond(t, controls));
      else fixes.push(this.athlete.getFix(t));
    }
    clock.setNow(endMs);
    if (!isFixDue) return;

    // The time is saved first, so that a relaunch never starts before a stored point.
    await this.saveSnapshot();
    if (controls.compass !== 'missing') {
      const isCalibrated = controls.compass === 'calibrated';
      location.emitHeading({ headingDeg: this.athlete.headingDeg, isCalibrated });
    }
    await location.emitFixes(degradeFixes(fixes, controls));
  }
}

function degradeFixes(fixes: Fix[], { gps, permission }: Controls): Fix[] {
  if (gps === 'noFix' || gps === 'noLocation') return [];
  if (gps === 'good' && permission !== 'approximate') return fixes;
  const accuracyM = permission === 'approximate' ? APPROXIMATE_ACCURACY_M : WEAK_ACCURACY_M;
  return fixes.map((fix) => ({ ...fix, accuracyM }));
}
