import { reloadAppAsync } from 'expo';

import { createServices, type Services } from '../../src/services/createServices';
import type { SqlConnection } from '../../src/storage/SqlConnection';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { seedLargeLibrary } from '../samples/seedLargeLibrary';
import { seedSampleLibrary } from '../samples/seedSampleLibrary';
import { Athlete } from './Athlete';
import { createSampleRoute } from './athleteRoutes';
import { connectFaults } from './connectFaults';
import { type Controls, DEFAULT_CONTROLS } from './controls';
import { createPreviewAdapters } from './createPreviewAdapters';
import { followRecorder } from './followRecorder';
import { clearValues, type LibraryKind, loadValue, saveValue } from './previewStorage';
import { Simulator, type SimulatorStorage } from './Simulator';
import { startPlayback } from './startPlayback';
import * as tools from './tools';

export interface Preview {
  services: Services;
  adapters: FakeAdapters;
  simulator: Simulator;
  tools: typeof tools;
  hasControlPanel: boolean;
}

export interface LaunchOptions {
  /** The library, the controls and `seed` apply to the first launch only. */
  library?: LibraryKind;
  controls?: Partial<Controls>;
  /** Runs after the library is seeded, before the faults apply and the app starts. */
  seed?: (preview: Preview) => Promise<unknown>;
  nowMs?: number;
  /** Time then passes only through `simulator.advance`. */
  isClockManual?: boolean;
  hasControlPanel?: boolean;
}

declare global {
  /** Set by a browser test before the bundle runs. */
  var previewTestOptions: LaunchOptions | undefined;
  /** Read by browser tests, and available in the browser's console. */
  var previewLaunch: Promise<Preview>;
}

const SIMULATOR_STORAGE: SimulatorStorage = {
  saveSnapshot: (snapshot) => saveValue('snapshot', snapshot),
  saveRoute: (route) => saveValue('route', route),
};

async function eraseDatabase(sql: SqlConnection): Promise<void> {
  const tables = await sql.query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  const dropStatements = tables.map(({ name }) => `DROP TABLE ${name};`).join(' ');
  await sql.execute(`PRAGMA foreign_keys = OFF; ${dropStatements} PRAGMA user_version = 0;`);
}

async function installLibrary({ adapters, services }: Preview, kind: LibraryKind): Promise<void> {
  await eraseDatabase(await adapters.openDatabase());
  if (kind === 'sample') await seedSampleLibrary(services);
  if (kind === 'large') await seedLargeLibrary(services);
}

/** Restores the previous run or seeds a library, and returns services that are not started yet. */
export async function launchPreview(options: LaunchOptions = {}): Promise<Preview> {
  const requestedLibrary = await loadValue('requestedLibrary');
  if (requestedLibrary) await clearValues();
  const snapshot = await loadValue('snapshot');
  const route = (await loadValue('route')) ?? createSampleRoute('Lake loop');

  // A fast playback leaves the simulated time ahead of the real time.
  const nowMs = Math.max(options.nowMs ?? Date.now(), snapshot?.nowMs ?? 0);
  const adapters = createPreviewAdapters(nowMs);
  const controls = { ...DEFAULT_CONTROLS, ...(snapshot?.controls ?? options.controls) };
  const athlete = new Athlete(route, snapshot?.progress);
  const simulator = new Simulator(adapters, SIMULATOR_STORAGE, athlete, controls);
  const preview = { adapters, simulator, tools, hasControlPanel: options.hasControlPanel ?? true };

  if (!snapshot) {
    // Seeding has its own services, so that the app still has to open the database.
    const seedingPreview = { ...preview, services: createServices(adapters) };
    await installLibrary(seedingPreview, requestedLibrary ?? options.library ?? 'sample');
    await options.seed?.(seedingPreview);
    await simulator.saveSnapshot();
  }

  connectFaults(adapters, simulator);
  const services = createServices(adapters);
  followRecorder(services.recorder, simulator);
  if (!options.isClockManual) startPlayback(simulator);
  return { ...preview, services };
}

/** Erases all data of the preview and relaunches it with the library `kind`. */
export async function resetPreview(kind: LibraryKind): Promise<void> {
  await saveValue('requestedLibrary', kind);
  await reloadAppAsync();
}
