import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { deviceFiles } from '../../src/device/deviceFiles';
import { openSqliteDatabase } from '../../src/device/openSqliteDatabase';
import type { SqlConnection } from '../../src/storage/SqlConnection';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { browserFiles } from './browser';
import { createPersistentStore } from './previewStorage';

async function openPreviewDatabase(): Promise<SqlConnection> {
  const connection = await openSqliteDatabase();
  // A browser has no shared memory, so WAL needs the exclusive lock. A reload needs no disk sync.
  await connection.execute('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF;');
  return connection;
}

/** Returns the stand-ins of the tests, with storage that survives a reload and with real files. */
export function createPreviewAdapters(nowMs: number): FakeAdapters {
  // Seeding and the app share one connection.
  let connection: SqlConnection | null = null;
  const adapters = createFakeAdapters(
    async () => (connection ??= await openPreviewDatabase()),
    nowMs,
  );
  adapters.preferences = createPersistentStore('preferences');
  adapters.secureStore = createPersistentStore('secureStore');
  adapters.system.createUuid = randomUUID;
  const { pickFiles, shareFile } = Platform.OS === 'web' ? browserFiles : deviceFiles;
  Object.assign(adapters.files, { pickFiles, shareFile });
  return adapters;
}
