import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { browserFiles } from './browser';
import { openSqliteDatabase } from './openSqliteDatabase';
import { createPersistentStore } from './previewStorage';

/** Returns the stand-ins of the tests, with storage that survives a reload and with real files. */
export function createPreviewAdapters(nowMs: number): FakeAdapters {
  const adapters = createFakeAdapters(openSqliteDatabase, nowMs);
  adapters.preferences = createPersistentStore('preferences');
  adapters.secureStore = createPersistentStore('secureStore');
  adapters.system.createUuid = randomUUID;
  if (Platform.OS === 'web') Object.assign(adapters.files, browserFiles);
  return adapters;
}
