import type { Session, TrackPoint } from '../../domain/model';
import type { RecordingCheckpoint } from '../../domain/recording/RecordingPlan';
import { deleteCheckpoint, upsertCheckpoint } from '../../storage/checkpoints';
import type { Database } from '../../storage/Database';
import { countTrackPoints, deleteTrackPoints, insertTrackPoints } from '../../storage/points';
import { SerialQueue } from '../../storage/SerialQueue';
import { deleteSession, upsertSession } from '../../storage/sessions';
import type { SqlConnection } from '../../storage/SqlConnection';
import { attachSessionWaypoints, deleteSessionWaypoints } from '../../storage/waypoints';
import {
  insertTrackDraft,
  type SessionDraft,
  type TrackDraft,
  updateDerivedRows,
} from '../library/drafts';

export interface RecordingRows {
  session: Session;
  points: readonly TrackPoint[];
  checkpoint: RecordingCheckpoint;
}

/** Writes the session and the points that the database lacks, so a retry never duplicates one. */
async function writeSession(
  sql: SqlConnection,
  session: Session,
  points: readonly TrackPoint[],
): Promise<void> {
  const storedCount = await countTrackPoints(sql, session.id);
  const newPoints = points.slice(storedCount);
  await upsertSession(sql, session);
  await insertTrackPoints(sql, session.id, newPoints, storedCount);
}

/** Stores one recording. After a save or a discard has committed, it writes nothing more. */
export class RecordingWriter {
  private readonly queue = new SerialQueue();
  private isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly sessionId: string,
  ) {}

  /** `getRows` is called when the transaction starts, so a delayed write stores the latest state. */
  flush(getRows: () => RecordingRows): Promise<void> {
    return this.write({ closes: false }, async (sql) => {
      const { session, points, checkpoint } = getRows();
      await writeSession(sql, session, points);
      await upsertCheckpoint(sql, this.sessionId, checkpoint);
    });
  }

  /** `draft.points` is a prefix of the recorded points. */
  save(trackId: string, draft: SessionDraft, newTrack: TrackDraft | null): Promise<void> {
    return this.write({ closes: true }, async (sql) => {
      if (newTrack) await insertTrackDraft(sql, newTrack);
      await writeSession(sql, draft.session, draft.points);
      await deleteTrackPoints(sql, this.sessionId, draft.points.length);
      await deleteCheckpoint(sql, this.sessionId);
      await attachSessionWaypoints(sql, this.sessionId, trackId);
      await updateDerivedRows(sql, draft);
    });
  }

  discard(): Promise<void> {
    return this.write({ closes: true }, async (sql) => {
      await deleteSessionWaypoints(sql, this.sessionId);
      await deleteSession(sql, this.sessionId);
    });
  }

  private write(
    { closes }: { closes: boolean },
    operation: (sql: SqlConnection) => Promise<void>,
  ): Promise<void> {
    return this.queue.run(async () => {
      if (this.isClosed) return;
      await this.database.write(operation);
      this.isClosed = closes;
    });
  }
}
