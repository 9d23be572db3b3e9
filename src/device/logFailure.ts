/** Logs the failure of a call whose result nobody waits for and that the app can do without. */
export function logFailure(operation: string, result: Promise<unknown>): void {
  result.catch((error: unknown) => console.warn(`${operation} failed.`, error));
}
