import type {
  Adapters,
  HapticKind,
  Haptics,
  KeyValueStore,
  Sms,
  Speech,
  System,
} from '../../src/services/adapters';
import type { SqlConnection } from '../../src/storage/SqlConnection';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import {
  createFakeLocationProvider,
  type FakeLocationProvider,
} from './createFakeLocationProvider';
import {
  createDatabaseFaults,
  type DatabaseFaults,
  injectDatabaseFaults,
} from './injectDatabaseFaults';

export interface FakeSms extends Sms {
  behavior: 'available' | 'unavailable' | 'throwing';
  composedMessages: { phone: string | null; message: string }[];
}

export interface FakeSystem extends System {
  isKeptAwake: boolean;
  hasBatteryOptimization: boolean;
  clipboardText: string | null;
  /** URLs, and `settings:app`, `settings:location` or `settings:battery`. */
  openedTargets: string[];
}

export interface FakeAdapters extends Adapters {
  clock: FakeClock;
  databaseFaults: DatabaseFaults;
  location: FakeLocationProvider;
  haptics: Haptics & { playedKinds: HapticKind[] };
  speech: Speech & { spokenTexts: string[] };
  sms: FakeSms;
  files: FakeFiles;
  system: FakeSystem;
}

function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFakeSms(): FakeSms {
  const sms: FakeSms = {
    behavior: 'available',
    composedMessages: [],
    isAvailable: async () => sms.behavior !== 'unavailable',
    async openComposer(phone, message) {
      if (sms.behavior !== 'available') throw new Error('No messaging application is available.');
      sms.composedMessages.push({ phone, message });
    },
  };
  return sms;
}

function createFakeSystem(): FakeSystem {
  let uuidCount = 0;
  const openTarget = async (target: string): Promise<void> =>
    void system.openedTargets.push(target);
  const system: FakeSystem = {
    appVersion: '1.0.0',
    localeUnits: 'metric',
    isKeptAwake: false,
    hasBatteryOptimization: false,
    clipboardText: null,
    openedTargets: [],
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
    setKeepAwake(isEnabled) {
      system.isKeptAwake = isEnabled;
    },
    async copyText(text) {
      system.clipboardText = text;
    },
    openUrl: openTarget,
    openAppSettings: () => openTarget('settings:app'),
    openLocationSettings: () => openTarget('settings:location'),
    openBatterySettings: () => openTarget('settings:battery'),
    isBatteryOptimized: async () => system.hasBatteryOptimization,
  };
  return system;
}

/** Returns in-memory stand-ins for every adapter, around a real SQLite connection. */
export function createFakeAdapters(
  openDatabase: () => Promise<SqlConnection>,
  nowMs: number,
): FakeAdapters {
  const databaseFaults = createDatabaseFaults();
  const playedKinds: HapticKind[] = [];
  const spokenTexts: string[] = [];
  return {
    clock: createFakeClock(nowMs),
    databaseFaults,
    openDatabase: injectDatabaseFaults(openDatabase, databaseFaults),
    location: createFakeLocationProvider(),
    preferences: createFakeKeyValueStore(),
    secureStore: createFakeKeyValueStore(),
    haptics: { playedKinds, play: (kind) => void playedKinds.push(kind) },
    speech: { spokenTexts, speak: (text) => void spokenTexts.push(text), stop() {} },
    sms: createFakeSms(),
    files: createFakeFiles(),
    system: createFakeSystem(),
  };
}
