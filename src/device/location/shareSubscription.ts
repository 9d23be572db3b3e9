import type { LocationSubscription } from 'expo-location';

import type { Unsubscribe } from '../../services/adapters';

type Listener<Value> = (value: Value) => void;

/**
 * Returns a synchronous watch function whose listeners share one native subscription. Starts and
 * stops run in order, so that two subscriptions never overlap. A start that rejects, as it does
 * without permission, is tried again when the listeners change.
 */
export function shareSubscription<Value>(
  subscribe: (listener: Listener<Value>) => Promise<LocationSubscription>,
): (listener: Listener<Value>) => Unsubscribe {
  const entries = new Set<{ listener: Listener<Value> }>();
  let subscription: LocationSubscription | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  async function updateSubscription(): Promise<void> {
    if (entries.size > 0) {
      subscription ??= await subscribe((value) =>
        entries.forEach(({ listener }) => listener(value)),
      );
    } else {
      subscription?.remove();
      subscription = null;
    }
  }

  function scheduleUpdate(): void {
    queue = Promise.allSettled([queue.then(updateSubscription)]);
  }

  return (listener) => {
    const entry = { listener };
    entries.add(entry);
    scheduleUpdate();
    return () => {
      entries.delete(entry);
      scheduleUpdate();
    };
  };
}
