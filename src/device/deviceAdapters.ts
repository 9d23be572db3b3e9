import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoHaptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import * as ExpoSms from 'expo-sms';

import type { Adapters, Clock, HapticKind, KeyValueStore, Sms } from '../services/adapters';
import { deviceFiles } from './deviceFiles';
import { createDeviceSpeech } from './deviceSpeech';
import { createDeviceSystem } from './deviceSystem';
import { deviceLocation } from './location/deviceLocation';
import { logFailure } from './logFailure';
import { openSqliteDatabase } from './openSqliteDatabase';

const clock: Clock = {
  now: () => Date.now(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Readable while the phone is locked, and never restored to another phone. */
const SECURE_STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const secureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

const sms: Sms = {
  isAvailable: () => ExpoSms.isAvailableAsync(),
  async openComposer(phone, message) {
    await ExpoSms.sendSMSAsync(phone === null ? [] : [phone], message);
  },
};

export const deviceAdapters: Adapters = {
  clock,
  openDatabase: openSqliteDatabase,
  location: deviceLocation,
  preferences: AsyncStorage,
  secureStore,
  haptics: { play: (kind) => logFailure('Haptic feedback', HAPTIC_EFFECTS[kind]()) },
  speech: createDeviceSpeech(),
  sms,
  files: deviceFiles,
  system: createDeviceSystem(),
};
