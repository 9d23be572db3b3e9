import type { Coordinate, RoutePoint, TrackSummary } from '../../domain/model';
import { parseInput, trackNameSchema } from '../../domain/validation';
import type { Database } from '../../storage/Database';
import { selectRoutePoints } from '../../storage/points';
import {
  deleteTrack,
  type Page,
  selectTrack,
  selectTracksByLastActivity,
  selectTracksByStartProximity,
  updateTrackName,
} from '../../storage/tracks';

export class TrackService {
  constructor(private readonly database: Database) {}

  /** Lists tracks by their last date, or by the distance from `origin` to their start. */
  listTracks(page: Page, origin: Coordinate | null = null): Promise<TrackSummary[]> {
    return this.database.read((sql) =>
      origin
        ? selectTracksByStartProximity(sql, origin, page)
        : selectTracksByLastActivity(sql, page),
    );
  }

  getTrack(id: string): Promise<TrackSummary | null> {
    return this.database.read((sql) => selectTrack(sql, id));
  }

  getRoute(id: string): Promise<RoutePoint[]> {
    return this.database.read((sql) => selectRoutePoints(sql, id));
  }

  renameTrack(id: string, name: string): Promise<void> {
    return this.database.write((sql) =>
      updateTrackName(sql, id, parseInput(trackNameSchema, name)),
    );
  }

  /** Also deletes the track's sessions, points and waypoints. */
  deleteTrack(id: string): Promise<void> {
    return this.database.write((sql) => deleteTrack(sql, id));
  }
}
