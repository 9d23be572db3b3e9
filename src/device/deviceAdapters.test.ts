import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { sendSMSAsync } from 'expo-sms';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { deviceAdapters } from './deviceAdapters';
import { createDeviceSystem } from './deviceSystem';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('./deviceSpeech', () => ({ createDeviceSpeech: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sms');
jest.mock('expo-linking', () => ({ sendIntent: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{}]) }));

const { clock, haptics, preferences, secureStore, sms, system } = deviceAdapters;

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test('runs a scheduled callback unless it is cancelled', () => {
  jest.useFakeTimers();
  const calls: string[] = [];
  clock.schedule(() => calls.push('kept'), 1000);
  clock.schedule(() => calls.push('cancelled'), 1000)();
  jest.advanceTimersByTime(1000);
  expect(calls).toEqual(['kept']);
});

test('opens the database on a connection of its own', async () => {
  await deviceAdapters.openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('retrace.db', { useNewConnection: true });
});

test('binds the parameters of a query', async () => {
  const getAllAsync = jest.fn(async () => [{ id: 'a' }]);
  jest.mocked(openDatabaseAsync).mockResolvedValue({ getAllAsync } as never);
  const sql = await deviceAdapters.openDatabase();
  expect(await sql.query('SELECT ? AS id', ['a'])).toEqual([{ id: 'a' }]);
  expect(getAllAsync).toHaveBeenCalledWith('SELECT ? AS id', ['a']);
});

test('stores a preference', async () => {
  await preferences.setItem('activityType', 'run');
  expect(await preferences.getItem('activityType')).toBe('run');
});

test('stores a secret that is readable while locked and stays on this phone', async () => {
  await secureStore.setItem('phone', '+447700900123');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('phone', '+447700900123', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('opens the composer with the number and the message', async () => {
  await sms.openComposer('+447700900123', 'Help');
  expect(sendSMSAsync).toHaveBeenCalledWith(['+447700900123'], 'Help');
});

test('rejects when the phone has no SMS app', async () => {
  jest.mocked(sendSMSAsync).mockRejectedValueOnce(new Error('No messaging application.'));
  await expect(sms.openComposer('+447700900123', 'Help')).rejects.toThrow('No messaging');
});

test('only logs a haptic effect that fails', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const error = new Error('No vibrator.');
  jest.mocked(Haptics.notificationAsync).mockRejectedValueOnce(error);
  haptics.play('warning');
  await new Promise((resolve) => setTimeout(resolve, 0));
  expect(warn).toHaveBeenCalledWith('Haptic feedback failed.', error);
  warn.mockRestore();
});

test('releases the screen under the tag that kept it awake', () => {
  jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  jest.mocked(deactivateKeepAwake).mockResolvedValue();
  system.setKeepAwake(true);
  system.setKeepAwake(false);
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('recording');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('recording');
});

test.each([
  ['us', 'imperial'],
  ['metric', 'metric'],
  [null, 'metric'],
])('maps the measurement system %p to %s units', (measurementSystem, expected) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ measurementSystem }] as never);
  expect(createDeviceSystem().localeUnits).toBe(expected);
});

test('opens the location switch on Android, and the settings of the app on iOS', async () => {
  await system.openLocationSettings();
  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
});
