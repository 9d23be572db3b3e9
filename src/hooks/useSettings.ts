import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Settings, Units } from '../domain/model';
import { NO_INVALIDATION } from './createQueryClient';
import { useServices } from './useServices';

export function useSettings(): Settings {
  return useStore(useServices().settings.store);
}

export function useUnits(): Units {
  return useStore(useServices().settings.store, (settings) => settings.units);
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const { settings } = useServices();
  return useMutation({
    ...NO_INVALIDATION,
    mutationFn: (changes) => settings.updateSettings(changes),
  });
}
