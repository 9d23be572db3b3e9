import { formatCount } from '../format';
import { MAX_TRACK_NAME_LENGTH } from '../validation';
import { checkEnvelope } from './checkEnvelope';
import { type GpxDocument, type GpxTrack, NoTrackPointsError } from './GpxDocument';
import { readPoints, type RunContent } from './readPoints';
import { RUN_TAG, splitGpx } from './splitGpx';
import { toName } from './values';
import { parseActivityType } from './vocabulary';
import { findElements, findText, parseXml, type XmlNode } from './xml';

/** Called after each run of points with the fraction of the text that has been read. */
export type Checkpoint = (fraction: number) => Promise<void>;

function findRuns(nodes: readonly XmlNode[], runs: readonly RunContent[]): RunContent[] {
  return nodes.flatMap((node) => (node[RUN_TAG] && runs[Number(node[':@']?.index)]) ?? []);
}

/** Reads the children of a `trk` or an `rte`. Points directly inside it form one segment. */
function readTrack(
  children: XmlNode[],
  runs: readonly RunContent[],
  fallbackName: string,
): GpxTrack {
  const track: GpxTrack = {
    name: toName(findText(children, 'name'), MAX_TRACK_NAME_LENGTH) || fallbackName,
    note: findText(children, 'desc'),
    activityType: parseActivityType(findText(children, 'type')),
    points: [],
    utcOffsetMin: null,
    unreadableTime: null,
  };
  for (const segment of [children, ...findElements(children, 'trkseg')]) {
    const segmentIndex = (track.points.at(-1)?.segmentIndex ?? -1) + 1;
    for (const run of findRuns(segment, runs)) {
      if (track.points.length === 0) track.utcOffsetMin = run.utcOffsetMin;
      track.unreadableTime ??= run.unreadableTime;
      for (const point of run.points) point.segmentIndex = segmentIndex;
      track.points.push(...run.points);
    }
  }
  return track;
}

function describeMissingPoints({ waypoints, invalidPointCount }: GpxDocument): string {
  if (invalidPointCount > 0) {
    return `The file has ${formatCount(invalidPointCount, 'point')} without a valid latitude and longitude.`;
  }
  return waypoints.length > 0
    ? `The file holds only ${formatCount(waypoints.length, 'waypoint')}, without a track or route.`
    : 'The file holds no recorded track or planned route.';
}

/** Reads the tracks, routes and waypoints of `xml`. Throws `NoTrackPointsError` without a point. */
export async function parseGpx(
  xml: string,
  fallbackName: string,
  checkpoint: Checkpoint,
): Promise<GpxDocument> {
  checkEnvelope(xml);
  const runs: RunContent[] = [];
  const splitter = splitGpx(xml);
  let step = splitter.next();
  for (; !step.done; step = splitter.next()) {
    runs.push(readPoints(step.value));
    await checkpoint(step.value.endIndex / xml.length);
  }

  const [root = []] = findElements(parseXml(step.value), 'gpx');
  const tracks: GpxTrack[] = [];
  for (const children of [...findElements(root, 'trk'), ...findElements(root, 'rte')]) {
    const track = readTrack(children, runs, fallbackName);
    if (track.points.length > 0) tracks.push(track);
    await checkpoint(1);
  }
  const document: GpxDocument = {
    tracks,
    waypoints: runs.flatMap((run) => run.waypoints),
    invalidPointCount: runs.reduce((sum, run) => sum + run.invalidPointCount, 0),
    invalidElevationCount: runs.reduce((sum, run) => sum + run.invalidElevationCount, 0),
  };
  if (tracks.length === 0) throw new NoTrackPointsError(describeMissingPoints(document));
  return document;
}
