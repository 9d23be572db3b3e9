import { UserFacingError } from '../errors';
import type { RoutePoint, TrackPoint } from '../model';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupEntry,
  INITIAL_CHECKSUM,
  updateChecksum,
} from './format';
import { type BackupRecord, recordSchema, toRoutePoint, toTrackPoint } from './records';

const HEADER_PATTERN = new RegExp(`^\\s*\\{"format":"${BACKUP_FORMAT}","version":(\\d+),`);
/** Bounds memory on a file without line breaks. The longest note that an import keeps fits. */
const MAX_LINE_LENGTH = 64 * 1024 * 1024;

const NOT_A_BACKUP_MESSAGE =
  'This file is not a Retrace backup. Choose a file whose name starts with “retrace-backup”.';

/** Validates the text of a backup chunk by chunk, and holds one track or session at a time. */
export class BackupReader {
  private partialLine = '';
  private lineNumber = 0;
  private checksum = INITIAL_CHECKSUM;
  private hasHeader = false;
  private hasEnded = false;
  private trackId: string | null = null;
  private route: RoutePoint[] = [];
  private points: TrackPoint[] = [];

  /** Yields once for each line that `text` completes: the entry that the line ends, or null. */
  *readChunk(text: string): Generator<BackupEntry | null> {
    const lines = text.split('\n');
    lines[0] = this.partialLine + lines[0];
    this.partialLine = lines.pop() ?? '';
    if (this.partialLine.length > MAX_LINE_LENGTH) throw this.createDamageError();
    for (const line of lines) yield this.readLine(line.trim());
  }

  /** Throws unless the text so far is a whole backup. */
  finishReading(): void {
    const lastLine = this.partialLine.trim();
    if (!this.hasHeader || this.hasEnded || /^\{"type":"end".*\}$/.test(lastLine)) {
      this.readLine(lastLine);
    }
    if (!this.hasHeader) throw new UserFacingError(NOT_A_BACKUP_MESSAGE);
    if (!this.hasEnded) {
      throw new UserFacingError(
        'This backup is cut off before its end. Copy it again, or choose another.',
      );
    }
  }

  private readLine(line: string): BackupEntry | null {
    this.lineNumber++;
    if (line === '') return null;
    if (this.hasEnded) throw this.createDamageError();
    const entry = this.hasHeader ? this.readRecord(this.parseRecord(line)) : this.readHeader(line);
    this.checksum = updateChecksum(this.checksum, line);
    return entry;
  }

  private readHeader(line: string): null {
    const match = HEADER_PATTERN.exec(line);
    if (match === null) throw new UserFacingError(NOT_A_BACKUP_MESSAGE);
    if (Number(match[1]) > BACKUP_VERSION) {
      throw new UserFacingError(
        'This backup is from a newer version of Retrace. Update the app to restore it.',
      );
    }
    this.hasHeader = true;
    return null;
  }

  private parseRecord(line: string): BackupRecord {
    try {
      return recordSchema.parse(JSON.parse(line));
    } catch (cause) {
      throw this.createDamageError(cause);
    }
  }

  private readRecord(record: BackupRecord): BackupEntry | null {
    switch (record.type) {
      case 'settings':
        return record;
      case 'routePoints':
        for (const row of record.rows) this.route.push(toRoutePoint(row));
        return null;
      case 'track':
        this.assertIntact(this.route.length > 0);
        this.trackId = record.track.id;
        return { ...record, route: this.route.splice(0) };
      case 'sessionPoints':
        for (const row of record.rows) this.points.push(toTrackPoint(row));
        return null;
      case 'session':
        this.assertIntact(this.points.length > 0 && record.session.trackId === this.trackId);
        return { ...record, points: this.points.splice(0) };
      case 'waypoint':
        this.assertIntact(record.waypoint.trackId === this.trackId);
        return record;
      case 'end':
        if (record.checksum !== this.checksum) {
          throw new UserFacingError(
            'This backup was damaged or edited after it was made. Choose another.',
          );
        }
        this.hasEnded = true;
        return null;
    }
  }

  private assertIntact(isIntact: boolean): void {
    if (!isIntact) throw this.createDamageError();
  }

  private createDamageError(cause?: unknown): UserFacingError {
    if (!this.hasHeader) return new UserFacingError(NOT_A_BACKUP_MESSAGE);
    const message = `This backup is damaged on line ${this.lineNumber}. Copy it again, or choose another.`;
    return new UserFacingError(message, { cause });
  }
}
