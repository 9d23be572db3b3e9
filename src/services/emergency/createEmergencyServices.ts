import type { Fix } from '../../domain/model';
import type { Database } from '../../storage/Database';
import type { Adapters } from '../adapters';

export interface EmergencyDependencies {
  adapters: Adapters;
  database: Database;
  /** Returns the latest accurate fix that a recording received since launch. */
  getRecorderFix: () => Fix | null;
}

export type EmergencyServices = object;

export function createEmergencyServices(_dependencies: EmergencyDependencies): EmergencyServices {
  return {};
}
