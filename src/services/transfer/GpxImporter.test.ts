import fc from 'fast-check';

import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { createGpxText } from '../../../dev/fixtures/createGpxText';
import { createLoopPath } from '../../../dev/simulation/paths';
import { simulateFixes } from '../../../dev/simulation/simulateFixes';
import { dumpTables, importGpx } from '../../../dev/testing/transferHelpers';
import { CancellationError, describeError } from '../../domain/errors';
import { GpxFileError } from '../../domain/gpx/GpxDocument';

const FIXES = simulateFixes({ path: createLoopPath(1000), speedMps: 4 });
const RUN_TEXT = createGpxText(FIXES, { waypoints: '<wpt lat="47.42" lon="10.98"/>' });

async function countRows(app: MemoryApp): Promise<number> {
  return Object.values(await dumpTables(app)).flat().length;
}

describe('importFile', () => {
  it('makes a timed track with a session that is its best', async () => {
    const app = await createMemoryApp();

    const [{ track, session }] = (await importGpx(app, RUN_TEXT)).tracks;

    expect(await app.services.tracks.getTrack(track.id)).toMatchObject({
      source: 'imported',
      activityType: 'run',
      bestSessionId: session?.id,
      bestTimeS: 250,
    });
  });

  it('makes an untimed track a route without a session', async () => {
    const text = createGpxText(FIXES.map(({ lat, lon, ele }) => ({ lat, lon, ele })));

    const { tracks } = await importGpx(await createMemoryApp(), text);

    expect(tracks).toMatchObject([{ session: null, timingFault: 'untimed' }]);
  });

  it('keeps the local offset that the file states', async () => {
    const text = RUN_TEXT.replaceAll('Z</time>', '+05:45</time>');

    const { tracks } = await importGpx(await createMemoryApp(), text);

    expect(tracks[0].session?.utcOffsetMin).toBe(345);
  });

  it('attaches a waypoint to the track whose line passes nearest', async () => {
    const nearPoint = '<rte><rtept lat="47.01" lon="11"/></rte>';
    const nearLine = '<rte><rtept lat="47" lon="10"/><rtept lat="47" lon="12"/></rte>';
    const text = `<gpx><wpt lat="47.001" lon="11"/>${nearPoint}${nearLine}</gpx>`;

    const { tracks } = await importGpx(await createMemoryApp(), text);

    expect(tracks.map(({ waypointCount }) => waypointCount)).toEqual([0, 1]);
  });

  it('marks a session that the library already has', async () => {
    const app = await createMemoryApp();

    const results = [await importGpx(app, RUN_TEXT), await importGpx(app, RUN_TEXT)];

    expect(results.map(({ tracks }) => tracks[0].isDuplicate)).toEqual([false, true]);
  });

  it.each([0, 1, 3, 5])(
    'writes nothing when the disk is full after %i statements',
    async (count) => {
      const app = await createMemoryApp();
      app.adapters.databaseFaults.remainingWriteCount = count;

      const error = await importGpx(app, RUN_TEXT).catch((cause) => cause);

      expect(describeError(error)).toMatch(/storage is full/);
      expect(await countRows(app)).toBe(0);
    },
  );

  it('writes nothing when cancelled during the transaction', async () => {
    const app = await createMemoryApp();
    const controller = new AbortController();
    const { run } = app.sql;
    app.sql.run = (statement, parameters) => {
      if (statement.includes('track_points')) controller.abort();
      return run(statement, parameters);
    };

    await expect(importGpx(app, RUN_TEXT, controller.signal)).rejects.toThrow(CancellationError);
    expect(await countRows(app)).toBe(0);
  });
});

describe('damaged files', () => {
  const POINT_COUNT = 120;
  const text = createGpxText(FIXES.slice(0, POINT_COUNT), {
    extensions: '<extensions><hr>140</hr></extensions>',
  }).trim();
  const indexArbitrary = fc.noBias(fc.nat(text.length - 1));

  it('refuses any truncation and writes nothing', async () => {
    const app = await createMemoryApp();
    await fc.assert(
      fc.asyncProperty(indexArbitrary, async (length) => {
        await expect(importGpx(app, text.slice(0, length))).rejects.toThrow(GpxFileError);
        expect(await countRows(app)).toBe(0);
      }),
    );
  });

  it('accounts for every point of a mutated file, or writes nothing', async () => {
    const replacementArbitrary = fc.constantFrom(
      '',
      '<',
      '>',
      '"',
      '&',
      '/',
      '\0',
      '9',
      '-',
      '<!--',
      '<a>',
    );
    await fc.assert(
      fc.asyncProperty(indexArbitrary, replacementArbitrary, async (index, replacement) => {
        const app = await createMemoryApp();
        const mutated = text.slice(0, index) + replacement + text.slice(index + 1);

        const result = await importGpx(app, mutated).catch((error: Error) => error);

        if (result instanceof Error) {
          expect(result).toBeInstanceOf(GpxFileError);
          expect(await countRows(app)).toBe(0);
        } else {
          const { track_points: points } = await dumpTables(app);
          expect(points.length + result.invalidPointCount).toBe(POINT_COUNT);
        }
      }),
      { numRuns: 200 },
    );
  });
});
