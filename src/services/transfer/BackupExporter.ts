import { BackupWriter } from '../../domain/backup/BackupWriter';
import type { BackupEntry } from '../../domain/backup/format';
import { toPhoneTime, toWallClock } from '../../domain/dates';
import type { Database } from '../../storage/Database';
import { selectContactDetails } from '../../storage/emergencyContact';
import { selectRoutePoints, selectTrackPoints } from '../../storage/points';
import { selectActiveSession, selectSession, selectTrackSessions } from '../../storage/sessions';
import { selectSettings } from '../../storage/settings';
import { selectTrack } from '../../storage/tracks';
import { selectTrackIds } from '../../storage/transfer';
import { selectWaypoints } from '../../storage/waypoints';
import type { Adapters } from '../adapters';
import { TimeSlicer } from '../TimeSlicer';

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/**
 * Writes the library to one file. Each read covers one track or session, which bounds memory and
 * lets the writes of a recording run in between.
 */
export class BackupExporter {
  constructor(
    private readonly database: Database,
    private readonly adapters: Pick<Adapters, 'clock' | 'files' | 'system'>,
  ) {}

  /** Resolves to the name of the file once the share sheet has closed. */
  async exportBackup(options: TransferOptions = {}): Promise<string> {
    const createdAt = this.adapters.clock.now();
    const name = `retrace-backup-${toWallClock(toPhoneTime(createdAt)).format('YYYY-MM-DD')}.jsonl`;
    const chunks = this.writeLines(createdAt, options);
    await this.adapters.files.shareFile({ name, mimeType: 'application/x-ndjson', chunks });
    return name;
  }

  private async *writeLines(createdAt: number, options: TransferOptions): AsyncGenerator<string> {
    const slicer = new TimeSlicer(options.signal);
    const writer = new BackupWriter();
    yield writer.writeHeader(createdAt, this.adapters.system.appVersion);
    for await (const entry of this.readLibrary(options)) {
      for (const line of writer.writeEntry(entry)) {
        yield line;
        await slicer.yieldIfDue();
      }
    }
    yield writer.writeEnd();
  }

  private async *readLibrary({ onProgress }: TransferOptions): AsyncGenerator<BackupEntry> {
    const settings = await this.database.read(selectSettings);
    const contact = await this.database.read(selectContactDetails);
    yield { type: 'settings', settings, contact };
    const trackIds = await this.database.read(selectTrackIds);
    for (const [index, trackId] of trackIds.entries()) {
      yield* this.readTrack(trackId, (fraction) =>
        onProgress?.((index + fraction) / trackIds.length),
      );
    }
    onProgress?.(1);
  }

  private async *readTrack(
    trackId: string,
    onProgress: (fraction: number) => void,
  ): AsyncGenerator<BackupEntry> {
    const { track, route, sessions, waypoints, activeSession } = await this.database.read(
      async (sql) => ({
        track: await selectTrack(sql, trackId),
        route: await selectRoutePoints(sql, trackId),
        sessions: await selectTrackSessions(sql, trackId),
        waypoints: await selectWaypoints(sql, { trackId }),
        activeSession: await selectActiveSession(sql),
      }),
    );
    if (track === null) return;
    yield { type: 'track', track, route };

    for (const [index, { id }] of sessions.entries()) {
      onProgress(index / sessions.length);
      // The row is read again with its points, because it can be trimmed or deleted meanwhile.
      const { session, points } = await this.database.read(async (sql) => ({
        session: await selectSession(sql, id),
        points: await selectTrackPoints(sql, id),
      }));
      if (session?.trackId === trackId)
        yield { type: 'session', session: { ...session, trackId }, points };
    }
    for (const waypoint of waypoints) {
      if (waypoint.sessionId !== activeSession?.id) yield { type: 'waypoint', waypoint };
    }
  }
}
