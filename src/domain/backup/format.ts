import type { ContactDetails } from '../emergency/contact';
import type { RoutePoint, Session, Settings, TrackPoint, Waypoint } from '../model';
import type { BackupTrack } from './records';

export const BACKUP_FORMAT = 'retrace-backup';
export const BACKUP_VERSION = 1;

export type SavedSession = Session & { trackId: string };

/** One unit of a backup. A track comes before its sessions, and they come before its waypoints. */
export type BackupEntry =
  | { type: 'settings'; settings: Settings | null; contact: ContactDetails | null }
  | { type: 'track'; track: BackupTrack; route: RoutePoint[] }
  | { type: 'session'; session: SavedSession; points: TrackPoint[] }
  | { type: 'waypoint'; waypoint: Waypoint };

export const INITIAL_CHECKSUM = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Continues a 32-bit FNV-1a hash over the UTF-16 code units of `line`. */
export function updateChecksum(checksum: number, line: string): number {
  const { imul } = Math;
  let hash = checksum;
  for (let index = 0; index < line.length; index++) {
    hash = imul(hash ^ line.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}
