import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { Fix } from '../../domain/model';
import type { HeadingReading, LocationProvider } from '../../services/adapters';
import { LIGHT_COLORS } from '../../theme/tokens';
import { toFix, toHeadingReading, toPermission, toRecordedFix } from './readings';
import { shareSubscription } from './shareSubscription';

/** The system stores this name between launches. */
const TASK_NAME = 'retrace-recording';

const FOREGROUND_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const RECORDING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Auto-pause needs fixes while the athlete stands still.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your activity',
    notificationBody: 'Tap to return to Retrace.',
    notificationColor: LIGHT_COLORS.primary,
  },
};

let handleUpdate: ((fixes: Fix[]) => Promise<void>) | undefined;

// Defined at module scope, because Android runs the task in a launch that renders nothing.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    // An error carries no fixes, and the recorder reports their absence as weak GPS.
    if (error) return;
    await handleUpdate?.(data.locations.flatMap((location) => toRecordedFix(location) ?? []));
  },
);

export const deviceLocation: LocationProvider = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  isServiceEnabled: () => Location.hasServicesEnabledAsync(),

  setUpdateHandler(handler) {
    handleUpdate = handler;
  },

  startUpdates: (sampleIntervalS) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...RECORDING_OPTIONS,
      timeInterval: sampleIntervalS * 1000,
    }),

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  watchPosition: shareSubscription<Fix>((listener) =>
    Location.watchPositionAsync(FOREGROUND_OPTIONS, (location) => {
      const fix = toFix(location);
      if (fix) listener(fix);
    }),
  ),

  watchHeading: shareSubscription<HeadingReading>((listener) =>
    Location.watchHeadingAsync((heading) => listener(toHeadingReading(heading))),
  ),

  async getCurrentFix() {
    const fix = toFix(await Location.getCurrentPositionAsync(FOREGROUND_OPTIONS));
    if (fix === null) throw new Error('The current position has no valid coordinate or accuracy.');
    return fix;
  },

  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toFix(location);
  },
};
