import { createStore } from 'zustand/vanilla';

import { applyTimeout } from './applyTimeout';
import type { EmergencyDependencies } from './createEmergencyServices';
import { LocationSearch } from './LocationSearch';

const AVAILABILITY_TIMEOUT_MS = 2000;
/** The composer reports only when it closes, so it counts as opened after this delay. */
const COMPOSER_OPENING_MS = 2000;

/** No status means "sent": the system does not report delivery. */
export type ComposerStatus = 'opening' | 'opened' | 'unavailable';

/** Holds the open alert outside the navigator, so that SOS works on every screen. */
export class AlertService {
  /** `search` is null while no alert is open. */
  readonly store = createStore<{ search: LocationSearch | null }>(() => ({ search: null }));

  constructor(private readonly dependencies: EmergencyDependencies) {}

  /** Does nothing while an alert is open. */
  openAlert(): void {
    if (this.store.getState().search !== null) return;
    const search = new LocationSearch(this.dependencies);
    search.start();
    this.store.setState({ search });
    this.dependencies.adapters.haptics.play('warning');
  }

  closeAlert(): void {
    this.store.getState().search?.stop();
    this.store.setState({ search: null });
  }

  /**
   * Opens the SMS composer, without a recipient when `phone` is null. Never rejects. "unavailable"
   * can follow "opened", because iOS reports a failed send when the composer closes.
   */
  async openComposer(
    phone: string | null,
    message: string,
    reportStatus: (status: ComposerStatus) => void,
  ): Promise<void> {
    const { clock, haptics, sms } = this.dependencies.adapters;
    reportStatus('opening');
    haptics.play('impact');
    // When the check itself fails, the composer may still work.
    const isAvailable = await applyTimeout(clock, AVAILABILITY_TIMEOUT_MS, sms.isAvailable()).catch(
      () => true,
    );
    if (!isAvailable) return reportStatus('unavailable');

    const cancelTimer = clock.schedule(() => reportStatus('opened'), COMPOSER_OPENING_MS);
    const [result] = await Promise.allSettled([sms.openComposer(phone, message)]);
    cancelTimer();
    reportStatus(result.status === 'fulfilled' ? 'opened' : 'unavailable');
  }
}
