import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { openSqliteDatabase } from '../../src/device/openSqliteDatabase';
import type { SqlConnection } from '../../src/storage/SqlConnection';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { browserFiles } from './browser';
import { createPersistentStore } from './previewStorage';

/** Returns the stand-ins of the tests, with storage that survives a reload and with real files. */
export function createPreviewAdapters(nowMs: number): FakeAdapters {
  // Seeding and the app share one connection.
  let connection: SqlConnection | null = null;
  const openDatabase = async (): Promise<SqlConnection> =>
    (connection ??= await openSqliteDatabase());
  const adapters = createFakeAdapters(openDatabase, nowMs);
  adapters.preferences = createPersistentStore('preferences');
  adapters.secureStore = createPersistentStore('secureStore');
  adapters.system.createUuid = randomUUID;
  if (Platform.OS === 'web') Object.assign(adapters.files, browserFiles);
  return adapters;
}
