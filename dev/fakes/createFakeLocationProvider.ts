import type { Fix } from '../../src/domain/model';
import type {
  HeadingReading,
  LocationPermission,
  LocationProvider,
  Unsubscribe,
} from '../../src/services/adapters';

export interface FakeLocationProvider extends LocationProvider {
  permission: LocationPermission;
  /** What the user answers when the permission is undetermined. */
  permissionAnswer: LocationPermission;
  hasServices: boolean;
  lastKnownFix: Fix | null;
  isUpdating: boolean;
  /** Delivers one batch to the watchers, the waiting `getCurrentFix` calls and the recording. */
  emitFixes(fixes: Fix[]): Promise<void>;
  emitHeading(reading: HeadingReading): void;
}

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createFakeLocationProvider(): FakeLocationProvider {
  const positionListeners = new Set<(fix: Fix) => void>();
  const headingListeners = new Set<(reading: HeadingReading) => void>();
  let updateHandler: ((fixes: Fix[]) => Promise<void>) | null = null;

  const hasPermission = (): boolean => ['granted', 'approximate'].includes(provider.permission);
  function assertAvailable(): void {
    if (!hasPermission()) throw new Error('Location permission is not granted.');
    if (!provider.hasServices) throw new Error('Location services are disabled.');
  }

  const provider: FakeLocationProvider = {
    permission: 'granted',
    permissionAnswer: 'granted',
    hasServices: true,
    lastKnownFix: null,
    isUpdating: false,

    getPermission: async () => provider.permission,
    async requestPermission() {
      if (provider.permission === 'undetermined') provider.permission = provider.permissionAnswer;
      return provider.permission;
    },
    isServiceEnabled: async () => provider.hasServices,
    setUpdateHandler(handler) {
      updateHandler = handler;
    },
    async startUpdates() {
      assertAvailable();
      provider.isUpdating = true;
    },
    async stopUpdates() {
      provider.isUpdating = false;
    },
    watchPosition: (listener) => subscribe(positionListeners, listener),
    watchHeading: (listener) => subscribe(headingListeners, listener),
    async getCurrentFix() {
      assertAvailable();
      return new Promise((resolve) => {
        const unsubscribe = subscribe(positionListeners, (fix: Fix) => {
          unsubscribe();
          resolve(fix);
        });
      });
    },
    async getLastKnownFix() {
      if (!hasPermission()) throw new Error('Location permission is not granted.');
      return provider.lastKnownFix;
    },

    async emitFixes(fixes) {
      const latestFix = fixes.at(-1);
      if (!latestFix || !hasPermission() || !provider.hasServices) return;
      provider.lastKnownFix = latestFix;
      for (const listener of [...positionListeners]) listener(latestFix);
      if (provider.isUpdating) await updateHandler?.(fixes);
    },
    emitHeading(reading) {
      for (const listener of headingListeners) listener(reading);
    },
  };
  return provider;
}
