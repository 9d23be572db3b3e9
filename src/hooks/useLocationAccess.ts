import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Fix } from '../domain/model';
import { useServices } from './useServices';

/** The system reports no change of the location switch, so it is polled while a screen needs it. */
const POLL_INTERVAL_MS = 2000;

export type LocationAccess = 'checking' | 'denied' | 'approximate' | 'off' | 'ready';

interface LocationAccessState {
  access: LocationAccess;
  /** Opens the system settings in which the athlete can remove the obstacle. */
  openSettings: () => void;
}

/** Asks for the permission when it is undetermined, and restarts a recording's updates on return. */
export function useLocationAccess(): LocationAccessState {
  const { adapters, recorder } = useServices();
  const { location, system } = adapters;
  const { isFetched: hasAsked } = useQuery({
    queryKey: ['locationPermissionRequest'],
    queryFn: async () => {
      const permission = await location.getPermission();
      return permission === 'undetermined' ? location.requestPermission() : permission;
    },
    staleTime: 'static',
  });
  const { data: access = 'checking' } = useQuery({
    queryKey: ['locationAccess'],
    queryFn: async (): Promise<LocationAccess> => {
      const permission = await location.getPermission();
      if (permission === 'approximate') return 'approximate';
      if (permission !== 'granted') return 'denied';
      return (await location.isServiceEnabled()) ? 'ready' : 'off';
    },
    enabled: hasAsked,
    refetchInterval: POLL_INTERVAL_MS,
  });

  useEffect(() => {
    if (access === 'ready') void recorder.syncUpdates();
  }, [access, recorder]);

  return {
    access,
    openSettings: () =>
      void (access === 'off' ? system.openLocationSettings() : system.openAppSettings()),
  };
}

/** Returns the latest foreground fix while `isEnabled`, which also warms up the GPS receiver. */
export function useWatchedFix(isEnabled: boolean): Fix | null {
  const { location } = useServices().adapters;
  const [fix, setFix] = useState<Fix | null>(null);
  useEffect(() => (isEnabled ? location.watchPosition(setFix) : undefined), [isEnabled, location]);
  return isEnabled ? fix : null;
}
