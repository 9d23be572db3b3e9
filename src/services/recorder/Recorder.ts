import type { Fix } from '../../domain/model';
import type { SettingsService } from '../SettingsService';

export class Recorder {
  constructor(
    private readonly dependencies: { settings: SettingsService; [name: string]: unknown },
  ) {}

  initialize(): Promise<void> {
    return this.dependencies.settings.loadSettings();
  }

  getLatestFix(): Fix | null {
    return null;
  }
}
