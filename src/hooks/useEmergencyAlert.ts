import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { AlertLocation } from '../domain/emergency/location';
import type { ComposerStatus } from '../services/emergency/AlertService';
import type { LocationSearch } from '../services/emergency/LocationSearch';
import { useServices } from './useServices';

export function useAlertActions(): { openAlert: () => void; closeAlert: () => void } {
  const { emergencyAlert } = useServices();
  return {
    openAlert() {
      Keyboard.dismiss();
      emergencyAlert.openAlert();
    },
    closeAlert: () => emergencyAlert.closeAlert(),
  };
}

/** Returns the location search of the open alert, or null while no alert is open. */
export function useAlertSearch(): LocationSearch | null {
  return useStore(useServices().emergencyAlert.store, ({ search }) => search);
}

export function useAlertLocation(search: LocationSearch): AlertLocation {
  return useStore(search.store);
}

interface Composer {
  status: 'idle' | ComposerStatus;
  openComposer: (phone: string | null, message: string) => void;
}

export function useComposer(): Composer {
  const { emergencyAlert } = useServices();
  const [status, setStatus] = useState<Composer['status']>('idle');
  return {
    status,
    openComposer(phone, message) {
      Keyboard.dismiss();
      void emergencyAlert.openComposer(phone, message, setStatus);
    },
  };
}
