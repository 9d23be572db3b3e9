import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

/** Follows a value of a stand-in, which has no change events. */
export function usePolledValue<Value extends string | number | undefined>(
  getValue: () => Value,
): Value {
  const subscribe = useCallback((checkValue: () => void) => {
    const timer = setInterval(checkValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribe, getValue);
}
