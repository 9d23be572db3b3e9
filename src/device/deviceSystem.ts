import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { System } from '../services/adapters';
import { logFailure } from './logFailure';

const KEEP_AWAKE_TAG = 'recording';

/** iOS lets an app open only its own page of Settings. */
function openSettingsPage(androidAction: string): Promise<void> {
  return Platform.OS === 'android' ? Linking.sendIntent(androidAction) : Linking.openSettings();
}

export function createDeviceSystem(): System {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    localeUnits: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
    createUuid: randomUUID,
    setKeepAwake(isEnabled) {
      // Android rejects both calls while the app has no activity.
      const update = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      logFailure('Keep-awake', update(KEEP_AWAKE_TAG));
    },
    async copyText(text) {
      await setStringAsync(text);
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () => openSettingsPage('android.settings.LOCATION_SOURCE_SETTINGS'),
    openBatterySettings: () =>
      openSettingsPage('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
    isBatteryOptimized: isBatteryOptimizationEnabledAsync,
  };
}
