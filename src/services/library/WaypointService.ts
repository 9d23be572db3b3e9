import type { Position, Waypoint, WaypointDetails } from '../../domain/model';
import { parseInput, waypointDetailsSchema } from '../../domain/validation';
import type { Database } from '../../storage/Database';
import {
  deleteWaypoint,
  insertWaypoints,
  selectWaypoints,
  updateWaypoint,
} from '../../storage/waypoints';
import type { Adapters } from '../adapters';

/** A saved track, a session that is being recorded, or both. */
export interface WaypointOwner {
  trackId?: string;
  sessionId?: string;
}

export class WaypointService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Pick<Adapters, 'clock' | 'system'>,
  ) {}

  listWaypoints(owner: WaypointOwner): Promise<Waypoint[]> {
    return this.database.read((sql) => selectWaypoints(sql, owner));
  }

  async addWaypoint(
    owner: WaypointOwner,
    { lat, lon, ele }: Position,
    details: WaypointDetails,
  ): Promise<void> {
    const waypoint: Waypoint = {
      ...parseInput(waypointDetailsSchema, details),
      id: this.adapters.system.createUuid(),
      trackId: owner.trackId ?? null,
      sessionId: owner.sessionId ?? null,
      lat,
      lon,
      ele,
      createdAt: this.adapters.clock.now(),
    };
    await this.database.write((sql) => insertWaypoints(sql, [waypoint]));
  }

  updateWaypoint(id: string, details: WaypointDetails): Promise<void> {
    return this.database.write((sql) =>
      updateWaypoint(sql, id, parseInput(waypointDetailsSchema, details)),
    );
  }

  deleteWaypoint(id: string): Promise<void> {
    return this.database.write((sql) => deleteWaypoint(sql, id));
  }
}
