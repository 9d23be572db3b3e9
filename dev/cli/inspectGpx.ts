// Imports a GPX file into an empty in-memory library and prints the tracks that it gives.

import { readFile, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import type { Services } from '../../src/services/createServices';
import type { ImportedTrack } from '../../src/services/transfer/GpxImporter';
import { createInputFile } from '../fakes/createFakeFiles';
import { createMemoryApp } from '../fakes/createMemoryApp';

const USAGE = 'Usage: npm run gpx:inspect -- FILE [--export OUTPUT_FILE]';

async function describeTrack(services: Services, imported: ImportedTrack): Promise<object> {
  const { track, session, timingFault, unreadableTime } = imported;
  const points = await (session
    ? services.sessions.getPoints(session.id)
    : services.tracks.getRoute(track.id));
  const waypoints = await services.waypoints.listWaypoints({ trackId: track.id });
  return {
    name: track.name,
    activityType: track.activityType,
    pointCount: points.length,
    waypointNames: waypoints.map(({ name }) => name),
    distanceM: track.distanceM,
    ascentM: track.ascentM,
    session: session && {
      startedAt: new Date(session.startedAt).toISOString(),
      elapsedTimeS: session.elapsedTimeS,
      movingTimeS: session.movingTimeS,
      ascentM: session.ascentM,
    },
    timingFault,
    unreadableTime,
  };
}

async function inspectGpx(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { export: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const [path] = positionals;

  const { services, adapters } = await createMemoryApp();
  const { tracks, ...counts } = await services.gpxImporter.importFile(
    createInputFile(basename(path), await readFile(path)),
    { chooseActivityType: async () => 'other' },
  );
  if (values.export !== undefined) {
    await services.gpxExporter.exportTrack(tracks[0].track, tracks[0].session);
    await writeFile(values.export, adapters.files.sharedFiles[0].text);
  }
  const descriptions = await Promise.all(tracks.map((track) => describeTrack(services, track)));
  console.log(JSON.stringify({ tracks: descriptions, ...counts }, null, 2));
}

inspectGpx().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
