import { useQuery } from '@tanstack/react-query';

import { ACTIVITY_TYPES, type ActivityType } from '../domain/model';
import { useServices } from './useServices';

const ACTIVITY_TYPE_KEY = 'lastActivityType';
const BATTERY_TIP_KEY = 'hasSeenBatteryTip';

interface SetupPreferences {
  lastActivityType: ActivityType;
  /** True on Android with battery optimization, until an activity starts with the tip on screen. */
  showsBatteryTip: boolean;
  openBatterySettings: () => void;
  rememberStart: (activityType: ActivityType) => void;
}

/** These values are conveniences, so a failure to read or write them falls back to the defaults. */
export function useSetupPreferences(): SetupPreferences {
  const { preferences, system } = useServices().adapters;
  const { data } = useQuery({
    queryKey: ['setupPreferences'],
    queryFn: async () => ({
      storedType: await preferences.getItem(ACTIVITY_TYPE_KEY),
      showsBatteryTip:
        (await preferences.getItem(BATTERY_TIP_KEY)) === null &&
        (await system.isBatteryOptimized()),
    }),
    staleTime: 'static',
  });
  const showsBatteryTip = data?.showsBatteryTip ?? false;
  return {
    lastActivityType: ACTIVITY_TYPES.find((type) => type === data?.storedType) ?? 'run',
    showsBatteryTip,
    openBatterySettings: () => void system.openBatterySettings(),
    rememberStart: (activityType) =>
      void Promise.allSettled([
        preferences.setItem(ACTIVITY_TYPE_KEY, activityType),
        showsBatteryTip && preferences.setItem(BATTERY_TIP_KEY, 'true'),
      ]),
  };
}
