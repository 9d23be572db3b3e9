import type { Fix } from '../../domain/model';
import type { Database } from '../../storage/Database';
import type { Adapters } from '../adapters';
import { AlertService } from './AlertService';
import { ContactService } from './ContactService';

export interface EmergencyDependencies {
  adapters: Adapters;
  database: Database;
  /** Returns the latest accurate fix that a recording received since launch. */
  getRecorderFix: () => Fix | null;
}

export interface EmergencyServices {
  emergencyContact: ContactService;
  emergencyAlert: AlertService;
}

export function createEmergencyServices(dependencies: EmergencyDependencies): EmergencyServices {
  return {
    emergencyContact: new ContactService(dependencies.database, dependencies.adapters),
    emergencyAlert: new AlertService(dependencies),
  };
}
