import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { NO_INVALIDATION } from './createQueryClient';
import { useServices } from './useServices';

export function useCopyText(): UseMutationResult<void, Error, string> {
  const { system } = useServices().adapters;
  return useMutation({ ...NO_INVALIDATION, mutationFn: (text) => system.copyText(text) });
}

/** Opens the dialer with an E.164 number. */
export function useCallPhone(): UseMutationResult<void, Error, string> {
  const { system } = useServices().adapters;
  return useMutation({ ...NO_INVALIDATION, mutationFn: (phone) => system.openUrl(`tel:${phone}`) });
}

export function useOpenSystemSettings(): UseMutationResult<void, Error, 'app' | 'location'> {
  const { system } = useServices().adapters;
  return useMutation({
    ...NO_INVALIDATION,
    mutationFn: (page) =>
      page === 'app' ? system.openAppSettings() : system.openLocationSettings(),
  });
}
