import type { Fix } from '../../src/domain/model';
import { createServices, type Services } from '../../src/services/createServices';
import { createFakeAdapters, type FakeAdapters } from './createFakeAdapters';
import { type MemoryConnection, openMemoryDatabase } from './openMemoryDatabase';

/** Sunday 10 January 2027, 09:00 UTC. */
export const MEMORY_APP_START_MS = Date.UTC(2027, 0, 10, 9);

export interface MemoryApp {
  adapters: FakeAdapters;
  services: Services;
  sql: MemoryConnection;
}

/** Returns the app's started services on stand-ins and an in-memory database, without React. */
export async function createMemoryApp(databaseBytes?: Uint8Array): Promise<MemoryApp> {
  const sql = await openMemoryDatabase(databaseBytes);
  const adapters = createFakeAdapters(async () => sql, MEMORY_APP_START_MS);
  const services = createServices(adapters);
  await services.start();
  return { adapters, services, sql };
}

/** Returns new services on the same database and stand-ins, as after the process was killed. */
export function relaunchApp(app: MemoryApp): MemoryApp {
  return { ...app, services: createServices(app.adapters) };
}

/** Delivers `fixes` one at a time, with the clock set to the time of each. */
export async function deliverFixes({ adapters }: MemoryApp, fixes: readonly Fix[]): Promise<void> {
  for (const fix of fixes) {
    adapters.clock.setNow(fix.t);
    await adapters.location.emitFixes([fix]);
  }
}
