import type { EmergencyContact, Fix } from '../../src/domain/model';
import { createMemoryApp, MEMORY_APP_START_MS, type MemoryApp } from '../fakes/createMemoryApp';

/** The number is in a range that the UK reserves for fiction. */
export const TEST_CONTACT: EmergencyContact = {
  name: 'Home',
  phone: '+447700900123',
  template: 'Please help me.',
};

/** Returns a fix at 47.42113, 10.98530 that is `ageS` old when a memory app starts. */
export function createFix(ageS = 0, overrides: Partial<Fix> = {}): Fix {
  const t = MEMORY_APP_START_MS - ageS * 1000;
  return { lat: 47.421134, lon: 10.9853, ele: 900, t, accuracyM: 5, speedMps: 0, ...overrides };
}

export async function createAppWithContact(): Promise<MemoryApp> {
  const app = await createMemoryApp();
  await app.services.emergencyContact.saveContact(TEST_CONTACT);
  return app;
}

export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

/** Occupies the database's queue, as a long import does, until the returned function is called. */
export function blockDatabase({ services }: MemoryApp): () => void {
  let releaseDatabase = (): void => {};
  const release = new Promise<void>((resolve) => (releaseDatabase = resolve));
  void services.database.read(() => release);
  return releaseDatabase;
}

/** Lets every promise that needs no timer settle. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
