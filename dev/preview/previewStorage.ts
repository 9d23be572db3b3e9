// What the preview keeps across a reload, besides the app's database.

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../../src/services/adapters';
import type { AthleteRoute } from './athleteRoutes';
import type { SimulatorSnapshot } from './Simulator';

export type LibraryKind = 'empty' | 'sample' | 'large';

interface StoredValues {
  /** Absent until a library has been seeded completely. */
  snapshot: SimulatorSnapshot;
  route: AthleteRoute;
  /** Makes the next launch erase everything and seed this library. */
  requestedLibrary: LibraryKind;
}

export async function loadValue<Key extends keyof StoredValues>(
  key: Key,
): Promise<StoredValues[Key] | null> {
  return JSON.parse((await AsyncStorage.getItem(`preview.${key}`)) ?? 'null');
}

export function saveValue<Key extends keyof StoredValues>(
  key: Key,
  value: StoredValues[Key],
): Promise<void> {
  return AsyncStorage.setItem(`preview.${key}`, JSON.stringify(value));
}

export function clearValues(): Promise<void> {
  return AsyncStorage.clear();
}

export function createPersistentStore(namespace: string): KeyValueStore {
  return {
    getItem: (key) => AsyncStorage.getItem(`${namespace}.${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`${namespace}.${key}`, value),
    removeItem: (key) => AsyncStorage.removeItem(`${namespace}.${key}`),
  };
}
