import { BackupReader } from '../../domain/backup/BackupReader';
import type { BackupEntry } from '../../domain/backup/format';
import { UserFacingError } from '../../domain/errors';
import type { Database } from '../../storage/Database';
import { selectActiveSession } from '../../storage/sessions';
import type { SqlConnection } from '../../storage/SqlConnection';
import { selectTrackIds } from '../../storage/transfer';
import type { InputFile } from '../adapters';
import type { SettingsService } from '../SettingsService';
import { TimeSlicer } from '../TimeSlicer';
import type { TransferOptions } from './BackupExporter';
import { decodeFile } from './decodeFile';
import { LibraryMerger, type RestoreResult } from './LibraryMerger';
import { sliceConnection } from './sliceConnection';

/** The share of a restore's time that validation takes. */
const VALIDATED_FRACTION = 0.2;

/** Passes each entry of `file` to `visit`. Throws when `file` is not a whole, intact backup. */
async function readBackup(
  file: InputFile,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
  visit?: (entry: BackupEntry) => Promise<void>,
): Promise<void> {
  const reader = new BackupReader();
  let readLength = 0;
  for await (const text of decodeFile(file)) {
    for (const entry of reader.readChunk(text)) {
      if (entry) await visit?.(entry);
      await slicer.yieldIfDue();
    }
    readLength += text.length;
    onProgress(Math.min(1, readLength / file.sizeBytes));
  }
  reader.finishReading();
}

/** A restore holds the only connection for minutes, during which no fix could be saved. */
async function assertNotRecording(sql: SqlConnection): Promise<void> {
  if (await selectActiveSession(sql)) {
    throw new UserFacingError('Save or discard your recording first, then restore the backup.');
  }
}

export class BackupRestorer {
  constructor(
    private readonly database: Database,
    private readonly settings: SettingsService,
  ) {}

  /** Validates `file`, then adds what the library lacks in one transaction. */
  async restoreBackup(
    file: InputFile,
    { signal, onProgress }: TransferOptions = {},
  ): Promise<RestoreResult> {
    const slicer = new TimeSlicer(signal);
    await this.database.read(assertNotRecording);
    await readBackup(file, slicer, (fraction) => onProgress?.(fraction * VALIDATED_FRACTION));

    const result = await this.database.write(async (sql) => {
      await assertNotRecording(sql);
      const isLibraryEmpty = (await selectTrackIds(sql)).length === 0;
      const merger = new LibraryMerger(sliceConnection(sql, slicer), slicer, isLibraryEmpty);
      await readBackup(
        file,
        slicer,
        (fraction) => onProgress?.(VALIDATED_FRACTION + fraction * (1 - VALIDATED_FRACTION)),
        (entry) => merger.addEntry(entry),
      );
      return merger.result;
    });
    await this.settings.loadSettings();
    return result;
  }
}
