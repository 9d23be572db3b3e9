// Runs random command sequences against the recorder and a model of which points must exist.

import fc from 'fast-check';

import { createMemoryApp, relaunchApp } from '../../../dev/fakes/createMemoryApp';
import { FREE_RUN, saveRecording } from '../../../dev/simulation/driveRecorder';

const START_LAT = 47;

/** Each fix has its own latitude, which identifies it. All lie within 50 m, so none is a jump. */
const getFixLat = (index) => START_LAT + 0.0002 * Math.sin(index / 7);

class Harness {
  fixCount = 0;
  /** Latitudes that the active session must hold, or null without a recording. */
  expectedLats = null;
  /** The length of the prefix of `expectedLats` that a transaction has committed. */
  committedCount = 0;
  savedLatsById = new Map();
  isPaused = false;

  constructor(app) {
    this.app = app;
  }

  get recorder() {
    return this.app.services.recorder;
  }

  get session() {
    return this.recorder.store.getState().recording?.session ?? null;
  }

  async selectLats(sessionId) {
    const rows = await this.app.sql.query(
      'SELECT lat FROM track_points WHERE sessionId = ? ORDER BY seq',
      [sessionId],
    );
    return rows.map(({ lat }) => lat);
  }

  async start() {
    await this.recorder.start(FREE_RUN);
    if (this.expectedLats !== null) return;
    Object.assign(this, { expectedLats: [], committedCount: 0, isPaused: false });
  }

  /** Delivers at least two fixes, because the second confirms the start of a segment. */
  async deliverFixes(count) {
    const { clock, location } = this.app.adapters;
    for (let index = 0; index < count; index++) {
      clock.advance(1000);
      const lat = getFixLat(this.fixCount++);
      await location.emitFixes([
        { t: clock.now(), lat, lon: 11, ele: lat * 1e4, accuracyM: 5, speedMps: 3 },
      ]);
      if (!this.isPaused) this.expectedLats?.push(lat);
    }
  }

  async pause() {
    await this.recorder.pause();
    this.isPaused = true;
  }

  async resume() {
    await this.recorder.resume();
    this.isPaused = false;
  }

  async addWaypoint() {
    if (this.session === null) return;
    const position = { lat: START_LAT, lon: 11, ele: null };
    const details = { name: 'Spring', category: 'water', note: '' };
    await Promise.allSettled([
      this.app.services.waypoints.addWaypoint({ sessionId: this.session.id }, position, details),
    ]);
  }

  failWritesAfter(writeCount) {
    this.app.adapters.databaseFaults.remainingWriteCount = writeCount;
  }

  async setClockBack() {
    this.app.adapters.clock.advance(-3_600_000);
    await this.deliverFixes(2);
  }

  async killAndRelaunch() {
    const before = this.session;
    this.app = relaunchApp(this.app);
    await this.app.services.start();
    if (this.session === null) {
      expect(this.committedCount).toBe(0);
      this.expectedLats = null;
      return;
    }
    const { pointCount, stats } = this.session;
    expect(pointCount).toBe(this.committedCount);
    if (pointCount === before.pointCount) expect(stats).toEqual(before.stats);
    this.expectedLats.length = pointCount;
    await this.resume();
  }

  async save() {
    const [outcome] = await Promise.allSettled([saveRecording(this.app)]);
    if (outcome.status === 'rejected') return;
    this.savedLatsById.set(outcome.value.id, this.expectedLats);
    Object.assign(this, { expectedLats: null, committedCount: 0 });
  }

  async discard() {
    const [outcome] = await Promise.allSettled([this.recorder.discard()]);
    if (outcome.status === 'fulfilled')
      Object.assign(this, { expectedLats: null, committedCount: 0 });
  }

  async checkInvariants() {
    const { sql, services } = this.app;
    await services.database.read(async () => {});
    expect(this.session?.pointCount).toBe(this.expectedLats?.length);
    if (this.session) {
      const storedLats = await this.selectLats(this.session.id);
      expect(storedLats.length).toBeGreaterThanOrEqual(this.committedCount);
      expect(storedLats).toEqual(this.expectedLats.slice(0, storedLats.length));
      this.committedCount = storedLats.length;
    }
    for (const [id, lats] of this.savedLatsById) expect(await this.selectLats(id)).toEqual(lats);

    const activeRows = await sql.query("SELECT id FROM sessions WHERE state <> 'finished'");
    expect(activeRows.filter(({ id }) => id !== this.session?.id)).toEqual([]);
    expect(await sql.query('SELECT sessionId AS id FROM recording_checkpoints')).toEqual(
      activeRows,
    );
    expect(
      await sql.query('SELECT id FROM waypoints WHERE trackId IS NULL AND sessionId IS NULL'),
    ).toEqual([]);
    expect(await sql.query('SELECT id FROM tracks WHERE bestSessionId IS NULL')).toEqual([]);
    expect(await sql.query('PRAGMA foreign_key_check')).toEqual([]);
  }
}

const createCommand = (weight, name, argument = fc.constant(undefined)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

const command = fc.oneof(
  createCommand(3, 'start'),
  createCommand(8, 'deliverFixes', fc.integer({ min: 2, max: 20 })),
  createCommand(1, 'pause'),
  createCommand(2, 'resume'),
  createCommand(1, 'addWaypoint'),
  createCommand(2, 'failWritesAfter', fc.constantFrom(0, 1, 2, 4, 7, Infinity, Infinity, Infinity)),
  createCommand(2, 'killAndRelaunch'),
  createCommand(1, 'setClockBack'),
  createCommand(2, 'save'),
  createCommand(1, 'discard'),
);

it('never loses, duplicates or orphans a committed row', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(command, { maxLength: 60, size: 'max' }), async (commands) => {
      const harness = new Harness(await createMemoryApp());
      for (const [name, argument] of commands) {
        await harness[name](argument);
        await harness.checkInvariants();
      }
    }),
    { numRuns: 100 },
  );
});
