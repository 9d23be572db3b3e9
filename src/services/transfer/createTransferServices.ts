import type { Database } from '../../storage/Database';
import type { Adapters } from '../adapters';
import type { RepeatService } from '../library/RepeatService';
import type { SettingsService } from '../SettingsService';
import { BackupExporter } from './BackupExporter';
import { BackupRestorer } from './BackupRestorer';
import { GpxExporter } from './GpxExporter';
import { GpxImporter } from './GpxImporter';
import { ImportQueue } from './ImportQueue';

export interface TransferDependencies {
  adapters: Adapters;
  database: Database;
  settings: SettingsService;
  repeats: RepeatService;
}

export interface TransferServices {
  gpxImporter: GpxImporter;
  importQueue: ImportQueue;
  gpxExporter: GpxExporter;
  backupExporter: BackupExporter;
  backupRestorer: BackupRestorer;
}

export function createTransferServices({
  adapters,
  database,
  settings,
  repeats,
}: TransferDependencies): TransferServices {
  const gpxImporter = new GpxImporter(database, settings, adapters);
  return {
    gpxImporter,
    importQueue: new ImportQueue(gpxImporter, repeats, adapters.files),
    gpxExporter: new GpxExporter(database, adapters.files),
    backupExporter: new BackupExporter(database, adapters),
    backupRestorer: new BackupRestorer(database, settings),
  };
}
