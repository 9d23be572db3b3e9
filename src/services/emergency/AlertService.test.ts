import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import {
  createPendingPromise,
  flushPromises,
  TEST_CONTACT,
} from '../../../dev/testing/emergencyFixtures';
import type { ComposerStatus } from './AlertService';

let app: MemoryApp;
beforeEach(async () => {
  app = await createMemoryApp();
});

/** Returns the list of reported statuses, which grows as the test continues. */
async function openComposer() {
  const statuses: ComposerStatus[] = [];
  void app.services.emergencyAlert.openComposer(TEST_CONTACT.phone, 'Help', (status) =>
    statuses.push(status),
  );
  await flushPromises();
  return statuses;
}

describe('openAlert', () => {
  it('starts one search for a double tap', () => {
    const watchPosition = jest.spyOn(app.adapters.location, 'watchPosition');

    app.services.emergencyAlert.openAlert();
    app.services.emergencyAlert.openAlert();

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  it('plays a warning haptic', () => {
    app.services.emergencyAlert.openAlert();

    expect(app.adapters.haptics.playedKinds).toEqual(['warning']);
  });
});

describe('openComposer', () => {
  it('tries the composer when the availability check does not answer', async () => {
    jest.spyOn(app.adapters.sms, 'isAvailable').mockImplementation(createPendingPromise);
    await openComposer();

    app.adapters.clock.advance(2000);
    await flushPromises();

    expect(app.adapters.sms.composedMessages).toHaveLength(1);
  });

  it('reports "opened" when the composer never reports back', async () => {
    jest.spyOn(app.adapters.sms, 'openComposer').mockImplementation(createPendingPromise);
    const statuses = await openComposer();

    app.adapters.clock.advance(2000);

    expect(statuses).toEqual(['opening', 'opened']);
  });

  it('reports "unavailable" when an open composer fails later', async () => {
    const { clock, sms } = app.adapters;
    jest
      .spyOn(sms, 'openComposer')
      .mockImplementation(
        () => new Promise((_, reject) => clock.schedule(() => reject(new Error('Failed.')), 9000)),
      );
    const statuses = await openComposer();

    clock.advance(9000);
    await flushPromises();

    expect(statuses).toEqual(['opening', 'opened', 'unavailable']);
  });
});
