import {
  formatDistance,
  formatDuration,
  formatProximity,
  joinMeasure,
  keepTogether,
} from './format';
import { getDistanceM } from './geodesy';
import type { Coordinate, TrackSummary, Units } from './model';

/** Returns "5.24 km · best 24:37", and on a second line how far `position` is from `start`. */
export function describeTrack(
  track: TrackSummary,
  units: Units,
  position: Coordinate | null = null,
  start: Coordinate = track.outline[0],
): string {
  const best = track.bestTimeS === null ? 'no time yet' : `best ${formatDuration(track.bestTimeS)}`;
  const summary = `${joinMeasure(formatDistance(track.distanceM, units))} · ${keepTogether(best)}`;
  if (position === null) return summary;
  return `${summary}\nStarts ${formatProximity(getDistanceM(position, start), units)} away`;
}
