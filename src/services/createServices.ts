import { Database } from '../storage/Database';
import type { Adapters } from './adapters';
import {
  createEmergencyServices,
  type EmergencyServices,
} from './emergency/createEmergencyServices';
import { RepeatService } from './library/RepeatService';
import { SessionService } from './library/SessionService';
import { TrackService } from './library/TrackService';
import { WaypointService } from './library/WaypointService';
import { ProgressService } from './progress/ProgressService';
import { Recorder } from './recorder/Recorder';
import { SettingsService } from './SettingsService';
import { createTransferServices, type TransferServices } from './transfer/createTransferServices';

export interface Services extends EmergencyServices, TransferServices {
  adapters: Adapters;
  database: Database;
  settings: SettingsService;
  tracks: TrackService;
  sessions: SessionService;
  waypoints: WaypointService;
  repeats: RepeatService;
  progress: ProgressService;
  recorder: Recorder;
  /** Opens the database and restores an interrupted recording. Can be called again if it rejects. */
  start(): Promise<void>;
}

export function createServices(adapters: Adapters): Services {
  const database = new Database(adapters.openDatabase);
  const settings = new SettingsService(database, adapters.system.localeUnits);
  const tracks = new TrackService(database);
  const sessions = new SessionService(database);
  const repeats = new RepeatService(database, tracks, sessions);
  const recorder = new Recorder({ adapters, database, settings, tracks, sessions, repeats });
  return {
    adapters,
    database,
    settings,
    tracks,
    sessions,
    repeats,
    recorder,
    waypoints: new WaypointService(database, adapters),
    progress: new ProgressService(database),
    ...createEmergencyServices({
      adapters,
      database,
      getRecorderFix: () => recorder.getLatestFix(),
    }),
    ...createTransferServices({ adapters, database, settings, repeats }),
    start: () => recorder.handleAppLaunch(),
  };
}
