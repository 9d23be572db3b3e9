import fc from 'fast-check';

import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { seedRoute, seedTrack } from '../../../dev/simulation/seedLibrary';
import {
  activityTypeArbitrary,
  nameArbitrary,
  noteArbitrary,
  sessionPointsArbitrary,
  waypointArbitrary,
} from '../../../dev/testing/arbitraries';
import { getLastSharedText, importGpx } from '../../../dev/testing/transferHelpers';
import type { Session } from '../../domain/model';
import type { ImportedTrack } from './GpxImporter';

const ROUTE = [{ lat: 47, lon: 11, ele: null, segmentIndex: 0 }];

async function exportAndImport(
  app: MemoryApp,
  trackId: string,
  session: Session | null,
): Promise<ImportedTrack> {
  const track = await app.services.tracks.getTrack(trackId);
  await app.services.gpxExporter.exportTrack(track!, session);
  return (await importGpx(app, getLastSharedText(app))).tracks[0];
}

describe('export, then import', () => {
  it('preserves the points of a session', async () => {
    await fc.assert(
      fc.asyncProperty(sessionPointsArbitrary, async (points) => {
        const app = await createMemoryApp();
        const { trackId, session } = await seedTrack(app.services, 'Loop', points);

        const imported = await exportAndImport(app, trackId, session);

        expect(await app.services.sessions.getPoints(imported.session!.id)).toEqual(points);
      }),
    );
  });

  it('preserves the route of a track without sessions', async () => {
    await fc.assert(
      fc.asyncProperty(sessionPointsArbitrary, async (points) => {
        const app = await createMemoryApp();
        const trackId = await seedRoute(app.services, 'Pass', points);

        const { track } = await exportAndImport(app, trackId, null);

        const { tracks } = app.services;
        expect(await tracks.getRoute(track.id)).toEqual(await tracks.getRoute(trackId));
      }),
    );
  });

  it('preserves the name, note, activity type and times', async () => {
    await fc.assert(
      fc.asyncProperty(
        nameArbitrary,
        noteArbitrary,
        activityTypeArbitrary,
        sessionPointsArbitrary,
        async (name, note, activityType, points) => {
          const app = await createMemoryApp();
          const { trackId, session } = await seedTrack(app.services, name, points, {
            note,
            activityType,
          });

          expect(await exportAndImport(app, trackId, session)).toMatchObject({
            track: { name, activityType },
            session: { note, startedAt: session.startedAt, endedAt: session.endedAt },
          });
        },
      ),
    );
  });

  it('preserves waypoints in their order', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(waypointArbitrary), async (waypoints) => {
        const app = await createMemoryApp();
        const trackId = await seedRoute(app.services, 'Pass', ROUTE);
        for (const { position, details } of waypoints) {
          await app.services.waypoints.addWaypoint({ trackId }, position, details);
        }

        const { track } = await exportAndImport(app, trackId, null);

        expect(await app.services.waypoints.listWaypoints({ trackId: track.id })).toMatchObject(
          waypoints.map(({ position, details }) => ({ ...position, ...details })),
        );
      }),
    );
  });
});
