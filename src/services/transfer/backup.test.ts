import fc from 'fast-check';

import { createInputFile } from '../../../dev/fakes/createFakeFiles';
import { createMemoryApp, deliverFixes, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { FREE_RUN } from '../../../dev/simulation/driveRecorder';
import { createLoopPath } from '../../../dev/simulation/paths';
import { seedSession, seedTrack } from '../../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import {
  nameArbitrary,
  noteArbitrary,
  sessionPointsArbitrary,
  waypointArbitrary,
} from '../../../dev/testing/arbitraries';
import { createBackupText, dumpTables, restoreBackup } from '../../../dev/testing/transferHelpers';
import { CancellationError, describeError, UserFacingError } from '../../domain/errors';
import type { TrackPoint } from '../../domain/model';

const SPRING = { name: 'Spring', category: 'water', note: '' } as const;

function createRun(day: number, speedMps: number, durationS?: number): TrackPoint[] {
  const startMs = Date.UTC(2026, 5, day);
  return toTrackPoints(simulateFixes({ path: createLoopPath(1200), speedMps, startMs, durationS }));
}

/** Returns a library with one track, two sessions and a waypoint, and its backup. */
async function createLibrary() {
  const app = await createMemoryApp();
  const { services } = app;
  const points = createRun(1, 3);
  const { trackId, session: first } = await seedTrack(services, 'Loop', points);
  const best = await seedSession(services, trackId, createRun(2, 4));
  await services.waypoints.addWaypoint({ trackId, sessionId: best.id }, points[0], SPRING);
  await services.settings.updateSettings({ weightKg: 61 });
  return { app, services, trackId, first, best, backup: await createBackupText(app) };
}

async function expectRefusal(
  app: MemoryApp,
  text: string,
  expected: RegExp | typeof UserFacingError,
) {
  const before = await dumpTables(app);
  await expect(restoreBackup(app, text)).rejects.toThrow(expected);
  expect(await dumpTables(app)).toEqual(before);
}

describe('backup', () => {
  it('leaves out the phone number of the contact', async () => {
    const app = await createMemoryApp();
    await app.services.emergencyContact.saveContact({
      name: 'Home',
      phone: '+447700900123',
      template: 'Help',
    });

    expect(await createBackupText(app)).not.toContain('7700900123');
  });

  it('leaves out an unsaved recording and its waypoints', async () => {
    const { app, services, trackId, backup } = await createLibrary();
    const startMs = app.adapters.clock.now();
    const fixes = simulateFixes({ path: createLoopPath(100), speedMps: 3, startMs });
    await services.recorder.start(FREE_RUN);
    await deliverFixes(app, fixes);
    const [{ id }] = await app.sql.query<{ id: string }>(
      'SELECT id FROM sessions WHERE trackId IS NULL',
    );
    await services.waypoints.addWaypoint({ trackId, sessionId: id }, fixes[0], SPRING);
    app.adapters.clock.setNow(startMs);

    expect(await createBackupText(app)).toBe(backup);
  });

  it('lets other writes run between its reads', async () => {
    const { app, services } = await createLibrary();
    let isWritten = false;
    app.adapters.files.shareFile = async ({ chunks }) => {
      for await (const chunk of chunks) {
        if (!chunk.includes('sessionPoints')) continue;
        await services.settings.updateSettings({ weightKg: 62 });
        isWritten = true;
      }
    };

    await services.backupExporter.exportBackup();

    expect(isWritten).toBe(true);
  });
});

describe('restore', () => {
  it('preserves every row', async () => {
    const trackArbitrary = fc.record({
      name: nameArbitrary,
      note: noteArbitrary,
      points: sessionPointsArbitrary,
      laterSessions: fc.array(fc.tuple(sessionPointsArbitrary, fc.boolean()), { maxLength: 2 }),
      waypoints: fc.array(waypointArbitrary, { maxLength: 3 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(trackArbitrary, { maxLength: 3 }), async (tracks) => {
        const source = await createMemoryApp();
        const { services } = source;
        await services.settings.updateSettings({ units: 'imperial' });
        for (const { name, note, points, laterSessions, waypoints } of tracks) {
          const { trackId, session } = await seedTrack(services, name, points, { note });
          for (const [laterPoints, isEligibleForBest] of laterSessions) {
            await seedSession(services, trackId, laterPoints, { isEligibleForBest, isRace: true });
          }
          for (const { position, details } of waypoints) {
            await services.waypoints.addWaypoint(
              { trackId, sessionId: session.id },
              position,
              details,
            );
          }
        }
        const target = await createMemoryApp();

        await restoreBackup(target, await createBackupText(source));

        expect(await dumpTables(target)).toEqual(await dumpTables(source));
      }),
      { numRuns: 25 },
    );
  });

  it('changes nothing when repeated', async () => {
    const { app, backup } = await createLibrary();
    const before = await dumpTables(app);

    await restoreBackup(app, backup);

    expect(await dumpTables(app)).toEqual(before);
  });

  it('keeps a track that was renamed after the backup', async () => {
    const { app, services, trackId, backup } = await createLibrary();
    await services.tracks.renameTrack(trackId, 'Lake');

    await restoreBackup(app, backup);

    expect((await services.tracks.getTrack(trackId))?.name).toBe('Lake');
  });

  it('makes a restored session the best again', async () => {
    const { app, services, trackId, best, backup } = await createLibrary();
    await services.sessions.deleteSession(best);

    await restoreBackup(app, backup);

    expect((await services.tracks.getTrack(trackId))?.bestSessionId).toBe(best.id);
  });

  it('judges a restored session against a route that was trimmed meanwhile', async () => {
    const { app, services, trackId, first } = await createLibrary();
    const half = await seedSession(services, trackId, createRun(3, 3, 200), {
      isEligibleForBest: false,
    });
    const backup = await createBackupText(app);
    await services.sessions.deleteSession(half);
    await services.sessions.trimSession(first, {
      fromT: first.startedAt,
      toT: first.startedAt + 200_000,
    });

    await restoreBackup(app, backup);

    expect((await services.sessions.getSession(half.id))?.isEligibleForBest).toBe(true);
  });

  it('applies the settings to an empty library', async () => {
    const { backup } = await createLibrary();
    const target = await createMemoryApp();

    await restoreBackup(target, backup);

    expect(target.services.settings.store.getState().weightKg).toBe(61);
  });

  it('keeps the settings of a library that has tracks', async () => {
    const { app, services, backup } = await createLibrary();
    await services.settings.updateSettings({ weightKg: 80 });

    await restoreBackup(app, backup);

    expect(services.settings.store.getState().weightKg).toBe(80);
  });

  it('reads a backup whose line ends were changed to CRLF', async () => {
    const { backup } = await createLibrary();

    const result = await restoreBackup(
      await createMemoryApp(),
      backup.replaceAll('\n', '\r\n').trim(),
    );

    expect(result.addedCounts).toEqual({ track: 1, session: 2, waypoint: 1 });
  });
});

describe('a restore that fails', () => {
  it.each(['', 'milk, eggs', '<gpx>\n</gpx>', '{"format":"other"}\n'])(
    'refuses %j',
    async (text) => {
      await expectRefusal(await createMemoryApp(), text, /not a Retrace backup/);
    },
  );

  it('refuses a newer version', async () => {
    const { backup } = await createLibrary();
    await expectRefusal(
      await createMemoryApp(),
      backup.replace('"version":1', '"version":2'),
      /newer version/,
    );
  });

  it('refuses any truncation', async () => {
    const { backup } = await createLibrary();
    const target = await createMemoryApp();
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 200, max: backup.length - 2 }), (length) =>
        expectRefusal(target, backup.slice(0, length), /cut off/),
      ),
    );
  });

  it('refuses any changed character', async () => {
    const { backup } = await createLibrary();
    const target = await createMemoryApp();
    await fc.assert(
      fc.asyncProperty(
        fc.nat(backup.length - 1),
        fc.constantFrom(...'07x,"]'),
        (index, character) => {
          fc.pre(backup[index] !== character);
          return expectRefusal(
            target,
            backup.slice(0, index) + character + backup.slice(index + 1),
            UserFacingError,
          );
        },
      ),
    );
  });

  it('refuses to run during a recording', async () => {
    const { backup } = await createLibrary();
    const target = await createMemoryApp();
    await target.services.recorder.start(FREE_RUN);
    await target.services.recorder.flush();

    await expectRefusal(target, backup, /recording first/);
  });

  it.each([0, 3, 8])('changes nothing when the disk is full after %i statements', async (count) => {
    const { backup } = await createLibrary();
    const target = await createMemoryApp();
    target.adapters.databaseFaults.remainingWriteCount = count;

    const error = await restoreBackup(target, backup).catch((cause) => cause);

    expect(describeError(error)).toMatch(/storage is full/);
    expect(Object.values(await dumpTables(target)).flat()).toEqual([]);
  });

  it('changes nothing when cancelled during the transaction', async () => {
    const { backup } = await createLibrary();
    const target = await createMemoryApp();
    const controller = new AbortController();
    const { run } = target.sql;
    target.sql.run = (statement, parameters) => {
      if (statement.includes('track_points')) controller.abort();
      return run(statement, parameters);
    };

    const file = createInputFile('backup.jsonl', backup);
    const restore = target.services.backupRestorer.restoreBackup(file, {
      signal: controller.signal,
    });

    await expect(restore).rejects.toThrow(CancellationError);
    expect(Object.values(await dumpTables(target)).flat()).toEqual([]);
  });
});
