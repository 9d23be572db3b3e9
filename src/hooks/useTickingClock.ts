import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns the current time, and renders the caller once a second. */
export function useTickingClock(): number {
  const { clock } = useServices().adapters;
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    let cancelTick = clock.schedule(function handleTick() {
      setNowMs(clock.now());
      cancelTick = clock.schedule(handleTick, 1000);
    }, 1000);
    return () => cancelTick();
  }, [clock]);
  return nowMs;
}
