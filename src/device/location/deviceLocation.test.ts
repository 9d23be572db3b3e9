import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Fix } from '../../domain/model';
import { deviceLocation } from './deviceLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  ActivityType: jest.requireActual('expo-location').ActivityType,
  getForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(async () => false),
  stopLocationUpdatesAsync: jest.fn(() => Promise.reject(new Error('Task not found.'))),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const mockLocation = jest.mocked(Location);
const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0];
/** What the platform reports for an unknown accuracy. */
const UNKNOWN = Platform.OS === 'ios' ? -1 : 0;

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

function createLocation(coords: Partial<Location.LocationObjectCoords> = {}) {
  const defaults = { latitude: 0, longitude: 0, altitude: 100, altitudeAccuracy: 3, heading: 0 };
  return { timestamp: 1000.4, coords: { ...defaults, accuracy: 5, speed: 2, ...coords } };
}

async function recordLocation(coords: Partial<Location.LocationObjectCoords>): Promise<Fix[]> {
  const fixes: Fix[] = [];
  deviceLocation.setUpdateHandler(async (batch) => void fixes.push(...batch));
  await runTask({ data: { locations: [createLocation(coords)] }, error: null } as never);
  return fixes;
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  test.each([
    [{ status: 'undetermined', granted: false }, 'undetermined'],
    [{ status: 'denied', granted: false, android: { accuracy: 'none' } }, 'denied'],
    [{ status: 'granted', granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'granted', granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'granted', granted: true, ios: { accuracy: 'full' } }, 'granted'],
  ])('reads %j as %s', async (response, expected) => {
    mockLocation.getForegroundPermissionsAsync.mockResolvedValue(response as never);
    expect(await deviceLocation.getPermission()).toBe(expected);
  });
});

describe('recording', () => {
  test('starts updates that continue while the athlete stands still', async () => {
    await deviceLocation.startUpdates(3);
    expect(mockLocation.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 3000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: expect.any(Object),
      }),
    );
  });

  test('does not stop a task that is not running', async () => {
    await expect(deviceLocation.stopUpdates()).resolves.toBeUndefined();
  });

  test('stops a running task', async () => {
    mockLocation.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(true);
    mockLocation.stopLocationUpdatesAsync.mockResolvedValueOnce();
    await deviceLocation.stopUpdates();
    expect(mockLocation.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });

  test('keeps the task running until the handler has finished', async () => {
    let isWritten = false;
    deviceLocation.setUpdateHandler(() => flushPromises().then(() => void (isWritten = true)));
    await runTask({ data: { locations: [] }, error: null } as never);
    expect(isWritten).toBe(true);
  });

  test('does not call the handler for a task error', async () => {
    const handler = jest.fn();
    deviceLocation.setUpdateHandler(handler);
    await runTask({ data: null, error: { code: 0, message: 'Location unknown' } } as never);
    expect(handler).not.toHaveBeenCalled();
  });

  test('converts the altitude to sea level, which is 17.2 m above the ellipsoid at 0°, 0°', async () => {
    expect(await recordLocation({})).toEqual([
      { t: 1000, lat: 0, lon: 0, ele: expect.closeTo(82.8, 1), accuracyM: 5, speedMps: 2 },
    ]);
  });

  test.each([UNKNOWN, null])('has no elevation at an altitude accuracy of %p', async (value) => {
    expect(await recordLocation({ altitude: 0, altitudeAccuracy: value })).toMatchObject([
      { ele: null },
    ]);
  });

  test('has no speed when the reported one is negative', async () => {
    expect(await recordLocation({ speed: -1 })).toMatchObject([{ speedMps: null }]);
  });

  test('drops a fix of unknown accuracy', async () => {
    expect(await recordLocation({ accuracy: UNKNOWN })).toEqual([]);
  });

  test('drops a fix with an invalid coordinate', async () => {
    expect(await recordLocation({ latitude: -180, longitude: -180 })).toEqual([]);
  });
});

describe('single fixes', () => {
  test('gets the current fix without a system dialog', async () => {
    mockLocation.getCurrentPositionAsync.mockResolvedValue(createLocation({ latitude: 47 }));
    expect(await deviceLocation.getCurrentFix()).toMatchObject({ lat: 47 });
    expect(mockLocation.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  test('has no last known fix when the system has none', async () => {
    mockLocation.getLastKnownPositionAsync.mockResolvedValue(null);
    expect(await deviceLocation.getLastKnownFix()).toBeNull();
  });
});

describe('watching', () => {
  test('shares one heading subscription until the last listener leaves', async () => {
    const remove = jest.fn();
    mockLocation.watchHeadingAsync.mockResolvedValue({ remove });
    const [stopFirst, stopSecond] = [jest.fn(), jest.fn()].map(deviceLocation.watchHeading);
    await flushPromises();
    stopFirst();
    await flushPromises();
    expect(remove).not.toHaveBeenCalled();
    stopSecond();
    await flushPromises();
    expect(mockLocation.watchHeadingAsync).toHaveBeenCalledTimes(1);
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('removes a subscription that starts after its listener has left', async () => {
    const remove = jest.fn();
    const stop = deviceLocation.watchPosition(jest.fn());
    mockLocation.watchPositionAsync.mockImplementationOnce(async () => {
      stop();
      return { remove };
    });
    await flushPromises();
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('delivers fixes to a new listener after a start without permission', async () => {
    mockLocation.watchPositionAsync.mockRejectedValueOnce(new Error('Not authorized.'));
    const stopFirst = deviceLocation.watchPosition(jest.fn());
    await flushPromises();
    mockLocation.watchPositionAsync.mockResolvedValueOnce({ remove: jest.fn() });
    const listener = jest.fn();
    const stopSecond = deviceLocation.watchPosition(listener);
    await flushPromises();
    mockLocation.watchPositionAsync.mock.lastCall![1](createLocation({ latitude: 47 }));
    stopFirst();
    stopSecond();
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ lat: 47 }));
  });
});
