import type { Clock } from '../adapters';

/** Settles like `promise`, or rejects when it is still pending after `timeoutMs`. */
export function applyTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  promise: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.schedule(
      () => reject(new Error(`The operation exceeded timeoutMs=${timeoutMs}.`)),
      timeoutMs,
    );
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
