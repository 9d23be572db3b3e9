import { createMemoryApp, type MemoryApp, relaunchApp } from '../../dev/fakes/createMemoryApp';
import type { Settings } from '../domain/model';

async function loadAfterRelaunch(app: MemoryApp): Promise<Settings> {
  const { settings } = relaunchApp(app).services;
  await settings.loadSettings();
  return settings.store.getState();
}

describe('SettingsService', () => {
  let app: MemoryApp;
  beforeEach(async () => {
    app = await createMemoryApp();
  });

  it("takes the default units from the phone's region", async () => {
    app.adapters.system.localeUnits = 'imperial';

    expect((await loadAfterRelaunch(app)).units).toBe('imperial');
  });

  it('keeps every setting across a relaunch', async () => {
    const expected: Settings = {
      weightKg: 82.5,
      units: 'imperial',
      sampleIntervalS: 10,
      mapStyle: 'terrain',
      autoPause: false,
      voiceCues: false,
    };

    await app.services.settings.updateSettings(expected);

    expect(await loadAfterRelaunch(app)).toEqual(expected);
  });

  it('keeps both of two overlapping updates', async () => {
    const { settings } = app.services;

    await Promise.all([
      settings.updateSettings({ weightKg: 80 }),
      settings.updateSettings({ autoPause: false }),
    ]);

    expect(settings.store.getState()).toMatchObject({ weightKg: 80, autoPause: false });
  });

  it.each<Partial<Settings>>([
    { weightKg: 29.9 },
    { weightKg: 250.1 },
    { weightKg: NaN },
    { sampleIntervalS: 0 },
    { sampleIntervalS: 11 },
    { sampleIntervalS: 1.5 },
  ])('rejects %p', async (changes) => {
    await expect(app.services.settings.updateSettings(changes)).rejects.toThrow();
  });

  it('leaves the store unchanged when the write fails', async () => {
    const { settings } = app.services;
    app.adapters.databaseFaults.remainingWriteCount = 0;

    await expect(settings.updateSettings({ weightKg: 80 })).rejects.toThrow('disk is full');

    expect(settings.store.getState().weightKg).toBe(70);
  });
});
