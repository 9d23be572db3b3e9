import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings, Units } from '../domain/model';
import { parseInput, settingsSchema } from '../domain/validation';
import type { Database } from '../storage/Database';
import { selectSettings, upsertSettings } from '../storage/settings';

export class SettingsService {
  readonly store: StoreApi<Settings>;
  private readonly defaults: Settings;

  constructor(
    private readonly database: Database,
    localeUnits: Units,
  ) {
    this.defaults = {
      weightKg: 70,
      units: localeUnits,
      sampleIntervalS: 1,
      mapStyle: 'standard',
      autoPause: true,
      voiceCues: true,
    };
    this.store = createStore(() => this.defaults);
  }

  async loadSettings(): Promise<void> {
    this.store.setState((await this.database.read(selectSettings)) ?? this.defaults);
  }

  /** Validates and stores `changes`. The store changes only after the write has committed. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    const settings = await this.database.write(async (sql) => {
      const current = (await selectSettings(sql)) ?? this.defaults;
      const updated = parseInput(settingsSchema, { ...current, ...changes });
      await upsertSettings(sql, updated);
      return updated;
    });
    this.store.setState(settings);
  }
}
