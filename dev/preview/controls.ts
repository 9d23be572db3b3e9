import type { LocationPermission } from '../../src/services/adapters';

/** Everything that the control panel and the browser tests can set. */
export interface Controls {
  /** Null selects the route's usual speed. A route with timestamps keeps its own timing. */
  speedMps: number | null;
  /** Simulated seconds per real second, while the athlete is under way. */
  playbackRate: number;
  isStopped: boolean;
  isOffRoute: boolean;
  /** Head back toward the start. A replay ignores it. */
  isTurnedBack: boolean;
  /** At the end of the route, begin another lap or turn around. */
  isRepeating: boolean;
  /** Switch to the track that the user races or navigates. Choosing a route turns this off. */
  isFollowingTrack: boolean;
  permission: LocationPermission;
  isLocationOff: boolean;
  /** `noFix` leaves the last known position, and `noLocation` removes it too. */
  gps: 'good' | 'weak' | 'noFix' | 'noLocation';
  compass: 'calibrated' | 'uncalibrated' | 'missing';
  isMapFailing: boolean;
  isDatabaseWriteFailing: boolean;
  isDatabaseOpenFailing: boolean;
  isSmsUnavailable: boolean;
  isBatteryOptimized: boolean;
}

export const DEFAULT_CONTROLS: Controls = {
  speedMps: null,
  playbackRate: 1,
  isStopped: false,
  isOffRoute: false,
  isTurnedBack: false,
  isRepeating: false,
  isFollowingTrack: true,
  permission: 'granted',
  isLocationOff: false,
  gps: 'good',
  compass: 'calibrated',
  isMapFailing: false,
  isDatabaseWriteFailing: false,
  isDatabaseOpenFailing: false,
  isSmsUnavailable: false,
  isBatteryOptimized: false,
};
