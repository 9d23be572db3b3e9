import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the start of the phone's current day, and rerenders when the app resumes on a new one. */
export function useToday(): number {
  const { clock } = useServices().adapters;
  return useSyncExternalStore(subscribeToAppState, () =>
    dayjs(clock.now()).startOf('day').valueOf(),
  );
}
