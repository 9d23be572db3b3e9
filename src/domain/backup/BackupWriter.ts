import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupEntry,
  INITIAL_CHECKSUM,
  updateChecksum,
} from './format';
import { recordSchema, toRoutePointRow, toTrackPointRow } from './records';

const ROWS_PER_LINE = 500;

/** Turns entries into the lines of a backup: the header, then each entry, then the end. */
export class BackupWriter {
  private checksum = INITIAL_CHECKSUM;

  writeHeader(createdAt: number, appVersion: string): string {
    return this.writeLine({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt,
      appVersion,
    });
  }

  *writeEntry(entry: BackupEntry): Generator<string> {
    if (entry.type === 'track') yield* this.writeRows('routePoints', entry.route, toRoutePointRow);
    if (entry.type === 'session') {
      yield* this.writeRows('sessionPoints', entry.points, toTrackPointRow);
    }
    // The schema keeps only the fields of the format, and refuses what a restore would refuse.
    yield this.writeLine(recordSchema.parse(entry));
  }

  writeEnd(): string {
    return this.writeLine({ type: 'end', checksum: this.checksum });
  }

  private *writeRows<Point>(
    type: 'routePoints' | 'sessionPoints',
    points: readonly Point[],
    toRow: (point: Point) => unknown[],
  ): Generator<string> {
    for (let start = 0; start < points.length; start += ROWS_PER_LINE) {
      yield this.writeLine({ type, rows: points.slice(start, start + ROWS_PER_LINE).map(toRow) });
    }
  }

  private writeLine(record: object): string {
    const line = JSON.stringify(record);
    this.checksum = updateChecksum(this.checksum, line);
    return `${line}\n`;
  }
}
