import { Platform } from 'react-native';

import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { fakeMapStore } from '../fakes/FakeMapView';
import { emitAppActivation } from './browser';
import type { Controls } from './controls';
import type { Simulator } from './Simulator';

/** The age of the system's cached position at launch. */
const LAST_KNOWN_FIX_AGE_MS = 12 * 60_000;

/** Keeps the stand-ins failing as the simulator's controls say. */
export function connectFaults(adapters: FakeAdapters, simulator: Simulator): void {
  const { clock, databaseFaults, location, sms, system } = adapters;

  function applyFaults(controls: Controls, previous?: Controls): void {
    // The app changes an undetermined permission by asking for it, and that answer is kept.
    if (controls.permission !== previous?.permission) location.permission = controls.permission;
    location.hasServices = !controls.isLocationOff;
    location.lastKnownFix ??= simulator.athlete.getFix(clock.now() - LAST_KNOWN_FIX_AGE_MS);
    if (controls.gps === 'noLocation') location.lastKnownFix = null;
    databaseFaults.isOpenFailing = controls.isDatabaseOpenFailing;
    databaseFaults.remainingWriteCount = controls.isDatabaseWriteFailing ? 0 : Infinity;
    fakeMapStore.setState({ isFailing: controls.isMapFailing });
    sms.behavior = controls.isSmsUnavailable ? 'unavailable' : 'available';
    system.hasBatteryOptimization = controls.isBatteryOptimized;
  }

  applyFaults(simulator.controls.getState());
  simulator.controls.subscribe((controls, previous) => {
    applyFaults(controls, previous);
    const hasChangedSystemSetting =
      controls.permission !== previous.permission ||
      controls.isLocationOff !== previous.isLocationOff ||
      controls.isBatteryOptimized !== previous.isBatteryOptimized;
    if (hasChangedSystemSetting && Platform.OS === 'web') emitAppActivation();
  });
}
