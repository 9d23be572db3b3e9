import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { defineTask } from 'expo-task-manager';

import '@rnmapbox/maps/setup-jest';
import '../../index';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('./deviceSpeech', () => ({ createDeviceSpeech: () => ({}) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => {
    const sql = await require('../../dev/fakes/openMemoryDatabase').openMemoryDatabase();
    return { execAsync: sql.execute, runAsync: sql.run, getAllAsync: sql.query };
  }),
}));

test('registers the app', () => {
  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});

test('starts the recorder from the location task in a launch that renders nothing', async () => {
  const [, runTask] = jest.mocked(defineTask).mock.calls[0];
  await runTask({ data: { locations: [] }, error: null } as never);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
