import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type AlertLocation,
  CURRENT_FIX_MAX_AGE_MS,
  type LocationFailure,
  selectBetterFix,
} from '../../domain/emergency/location';
import { isValidCoordinate } from '../../domain/geodesy';
import type { Fix } from '../../domain/model';
import { selectLastRecordedFix } from '../../storage/lastRecordedFix';
import type { Unsubscribe } from '../adapters';
import type { EmergencyDependencies } from './createEmergencyServices';

const SEARCH_TIMEOUT_MS = 15_000;
const TICK_INTERVAL_MS = 1000;
/** A current fix that no newer one replaces becomes the last known fix at this age. */
const CURRENT_FIX_EXPIRY_MS = 60_000;

/**
 * Finds the position for one alert. All sources are asked at once and none is awaited, so a source
 * that fails or hangs delays nothing. A fix that arrives after the timeout is still used.
 */
export class LocationSearch {
  readonly store: StoreApi<AlertLocation>;
  private fix: Fix | null = null;
  private hasFoundCurrentFix = false;
  private failure: LocationFailure | null = null;
  private deadline = 0;
  private isStopped = false;
  private cancelTick?: Unsubscribe;
  private cancelTimeout?: Unsubscribe;
  private stopWatching?: Unsubscribe;

  constructor(private readonly dependencies: EmergencyDependencies) {
    this.store = createStore(() => this.getLocation());
  }

  start(): void {
    this.requestFixes();
    this.handleTick();
    this.receiveStoredFix(this.dependencies.database.read(selectLastRecordedFix));
    void Promise.allSettled([this.requestAccess()]);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTick?.();
    this.cancelTimeout?.();
    this.stopWatching?.();
  }

  /** Starts or restarts the timeout and the requests to the system. */
  private requestFixes(): void {
    const { clock, location } = this.dependencies.adapters;
    this.cancelTimeout?.();
    this.stopWatching?.();
    this.failure = null;
    this.deadline = clock.now() + SEARCH_TIMEOUT_MS;
    this.cancelTimeout = clock.schedule(() => {
      this.failure ??= 'noSignal';
      this.publishLocation();
    }, SEARCH_TIMEOUT_MS);

    // GPS time can be ahead of the phone's clock.
    const receiveLiveFix = (fix: Fix): void =>
      this.receiveFix({ ...fix, t: Math.min(fix.t, clock.now()) });
    this.stopWatching = location.watchPosition(receiveLiveFix);
    void Promise.allSettled([location.getCurrentFix().then(receiveLiveFix)]);
    this.receiveStoredFix(location.getLastKnownFix());
  }

  private async requestAccess(): Promise<void> {
    const { location } = this.dependencies.adapters;
    if ((await location.getPermission()) === 'undetermined') {
      this.failure = 'permissionDenied';
      this.publishLocation();
      await location.requestPermission();
    }
    await this.checkAccess();
  }

  private async checkAccess(): Promise<void> {
    const { location } = this.dependencies.adapters;
    const [permission, isServiceEnabled] = await Promise.all([
      location.getPermission(),
      location.isServiceEnabled(),
    ]);
    if (this.isStopped) return;
    if (permission === 'denied' || permission === 'undetermined') this.failure = 'permissionDenied';
    else if (!isServiceEnabled) this.failure = 'servicesOff';
    else if (this.isAccessBlocked()) this.requestFixes();
    this.publishLocation();
  }

  private isAccessBlocked(): boolean {
    return this.failure === 'permissionDenied' || this.failure === 'servicesOff';
  }

  private handleTick(): void {
    const { adapters, getRecorderFix } = this.dependencies;
    this.cancelTick = adapters.clock.schedule(() => this.handleTick(), TICK_INTERVAL_MS);
    this.receiveFix(getRecorderFix());
    // The user can change the system settings while the alert is open.
    if (this.isAccessBlocked()) void Promise.allSettled([this.checkAccess()]);
  }

  private receiveStoredFix(request: Promise<Fix | null>): void {
    void Promise.allSettled([request.then((fix) => this.receiveFix(fix))]);
  }

  private receiveFix(fix: Fix | null): void {
    const now = this.dependencies.adapters.clock.now();
    // A stored fix from the future was taken under a wrong clock, so its age is unknown.
    if (fix !== null && isValidCoordinate(fix) && fix.t <= now + CURRENT_FIX_MAX_AGE_MS) {
      this.fix = this.fix === null ? fix : selectBetterFix(this.fix, fix);
      this.hasFoundCurrentFix ||= now - fix.t <= CURRENT_FIX_MAX_AGE_MS;
    }
    this.publishLocation();
  }

  private publishLocation(): void {
    if (!this.isStopped) this.store.setState(this.getLocation());
  }

  private getLocation(): AlertLocation {
    const { fix } = this;
    const now = this.dependencies.adapters.clock.now();
    const isCurrent =
      this.hasFoundCurrentFix && fix !== null && now - fix.t < CURRENT_FIX_EXPIRY_MS;
    return {
      status: isCurrent ? 'current' : (this.failure ?? 'locating'),
      fix,
      now,
      remainingS: Math.max(0, Math.ceil((this.deadline - now) / 1000)),
    };
  }
}
