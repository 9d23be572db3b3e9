/** An error whose message is written for the athlete and is shown as it is. */
export class UserFacingError extends Error {}

/** Thrown by long-running work after its abort signal fires. */
export class CancellationError extends Error {}

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space|enough space/i;

/** Returns the cause of a failed action and the next step, in the athlete's words. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (STORAGE_FULL_PATTERN.test(String(error))) {
    return 'Your phone’s storage is full. Free up some space, then try again.';
  }
  return 'Retrace could not use its storage. Try again, and restart the app if it keeps happening.';
}
