import type { Database } from '../../storage/Database';
import type { Adapters } from '../adapters';
import type { RepeatService } from '../library/RepeatService';
import type { SettingsService } from '../SettingsService';

export interface TransferDependencies {
  adapters: Adapters;
  database: Database;
  settings: SettingsService;
  repeats: RepeatService;
}

export type TransferServices = object;

export function createTransferServices(_dependencies: TransferDependencies): TransferServices {
  return {};
}
