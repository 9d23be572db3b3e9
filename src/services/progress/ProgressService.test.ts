import fc from 'fast-check';

import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { type LineSession, seedLineTrack } from '../../../dev/testing/seedLineTrack';
import type { ActivityType, Session } from '../../domain/model';
import type { PeriodRange, PeriodUnit } from '../../domain/progress/periods';
import { sumMetric } from '../../domain/progress/totals';
import { insertSession } from '../../storage/sessions';

const MONDAY = Date.UTC(2027, 0, 4);
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const WEEK: PeriodRange = { unit: 'week', start: MONDAY, periodCount: 1 };

let app: MemoryApp;

beforeEach(async () => {
  app = await createMemoryApp();
});

async function seed(options: LineSession): Promise<Session> {
  return (await seedLineTrack(app.services, 'Canal', { startMs: MONDAY, ...options })).session;
}

async function getSessionCounts(range: PeriodRange, activityType: ActivityType | null = null) {
  const { periods } = await app.services.progress.getTotals(range, activityType);
  return periods.map(({ sessionCount }) => sessionCount);
}

async function findRecord(kind: string, activityType: ActivityType = 'run') {
  const activities = await app.services.progress.listRecords();
  return activities
    .find((activity) => activity.activityType === activityType)
    ?.records.find((record) => record.kind === kind);
}

describe('getTotals', () => {
  it('sums the distance, moving time and ascent of a period', async () => {
    const first = await seed({ climbM: 40 });
    const second = await seed({ startMs: MONDAY + DAY_MS, distanceM: 2000, climbM: 90 });

    const { periods } = await app.services.progress.getTotals(WEEK);

    expect(periods).toEqual([
      {
        start: MONDAY,
        sessionCount: 2,
        distanceM: expect.closeTo(first.distanceM + second.distanceM),
        movingTimeS: first.movingTimeS + second.movingTimeS,
        ascentM: expect.closeTo(first.ascentM + second.ascentM),
      },
    ]);
  });

  it.each<[PeriodUnit, number, number]>([
    ['day', Date.UTC(2027, 0, 4), Date.UTC(2027, 0, 5)],
    ['week', Date.UTC(2026, 11, 28), Date.UTC(2027, 0, 4)],
    ['month', Date.UTC(2024, 1, 1), Date.UTC(2024, 2, 1)],
    ['year', Date.UTC(2026, 0, 1), Date.UTC(2027, 0, 1)],
  ])('begins a %s at midnight', async (unit, start, boundary) => {
    await seed({ startMs: start - 1 });
    await seed({ startMs: start });
    await seed({ startMs: boundary - 1 });
    await seed({ startMs: boundary });

    expect(await getSessionCounts({ unit, start, periodCount: 2 })).toEqual([2, 1]);
  });

  it('uses the local date of a session east of UTC', async () => {
    await seed({ startMs: MONDAY - 13 * HOUR_MS, utcOffsetMin: 14 * 60 });

    expect(await getSessionCounts(WEEK)).toEqual([1]);
  });

  it('uses the local date of a session west of UTC', async () => {
    await seed({ startMs: MONDAY + 7 * DAY_MS + 7 * HOUR_MS, utcOffsetMin: -8 * 60 });

    expect(await getSessionCounts({ ...WEEK, periodCount: 2 })).toEqual([1, 0]);
  });

  it('sums only the sessions of the given activity type', async () => {
    await seed({ activityType: 'run' });
    await seed({ activityType: 'cycle', startMs: MONDAY + HOUR_MS });

    expect(await getSessionCounts(WEEK, 'cycle')).toEqual([1]);
  });

  it('ignores a session that is still recording', async () => {
    const session = await seed({});
    const startedAt = MONDAY + HOUR_MS;
    await insertSession(app.sql, {
      ...session,
      id: 'active',
      trackId: null,
      state: 'recording',
      startedAt,
    });

    expect(await getSessionCounts(WEEK)).toEqual([1]);
  });

  it('counts sessions with the same start and end once', async () => {
    await seed({});
    await seed({});

    expect(await getSessionCounts(WEEK)).toEqual([1]);
  });

  it('counts both of two sessions that share only their start', async () => {
    await seed({ distanceM: 1000 });
    await seed({ distanceM: 2000 });

    expect(await getSessionCounts(WEEK)).toEqual([2]);
  });

  it('counts a duplicate once its original is deleted', async () => {
    const original = await seed({});
    await seed({});

    await app.services.sessions.deleteSession(original);

    expect(await getSessionCounts(WEEK)).toEqual([1]);
  });

  it.each([
    [-1, true],
    [0, false],
  ])('reports a session %i ms from the start as earlier: %s', async (offsetMs, expected) => {
    await seed({ startMs: MONDAY + offsetMs });

    expect((await app.services.progress.getTotals(WEEK)).hasEarlierSessions).toBe(expected);
  });

  it('gives the same total in every unit', async () => {
    // 2024 begins on a Monday, so all three ranges start together.
    const start = Date.UTC(2024, 0, 1);
    const sessionArbitrary = fc.record({
      startMs: fc.integer({ min: start + DAY_MS, max: start + 700 * DAY_MS }),
      utcOffsetMin: fc.integer({ min: -12 * 60, max: 14 * 60 }),
      distanceM: fc.integer({ min: 50, max: 200 }),
    });
    const sessionsArbitrary = fc.uniqueArray(sessionArbitrary, {
      selector: ({ startMs }) => startMs,
      maxLength: 6,
    });
    const ranges: PeriodRange[] = [
      { unit: 'week', start, periodCount: 104 },
      { unit: 'month', start, periodCount: 24 },
      { unit: 'year', start, periodCount: 2 },
    ];

    await fc.assert(
      fc.asyncProperty(sessionsArbitrary, async (sessions) => {
        app = await createMemoryApp();
        let expectedM = 0;
        for (const options of sessions) expectedM += (await seed(options)).distanceM;

        for (const range of ranges) {
          const { periods } = await app.services.progress.getTotals(range);
          expect(sumMetric(periods, 'distanceM')).toBeCloseTo(expectedM);
        }
      }),
    );
  });
});

describe('listRecords', () => {
  it('lists the activity types that have a session', async () => {
    await seed({ activityType: 'ski' });
    await seed({ activityType: 'walk', startMs: MONDAY + HOUR_MS });

    const activities = await app.services.progress.listRecords();

    expect(activities.map(({ activityType }) => activityType)).toEqual(['walk', 'ski']);
  });

  it('lists the distances that a session reached, then the totals', async () => {
    await seed({ distanceM: 10_200, climbM: 100 });

    const [{ records }] = await app.services.progress.listRecords();

    expect(records.map(({ kind }) => kind)).toEqual([
      '1km',
      '5km',
      '10km',
      'longest',
      'mostAscent',
    ]);
  });

  it('gives a timed record to the fastest session', async () => {
    await seed({ speedMps: 4 });
    const fastest = await seed({ speedMps: 5, startMs: MONDAY + HOUR_MS });

    expect(await findRecord('1km')).toMatchObject({
      sessionId: fastest.id,
      value: 200,
      trackName: 'Canal',
    });
  });

  it('gives the distance record to the longest session', async () => {
    const longest = await seed({ distanceM: 3000 });
    await seed({ distanceM: 2000, startMs: MONDAY + HOUR_MS });

    expect(await findRecord('longest')).toMatchObject({ sessionId: longest.id });
  });

  it('leaves a tied record with the earlier session', async () => {
    await seed({ startMs: MONDAY + HOUR_MS });
    const earliest = await seed({ startMs: MONDAY });
    await seed({ startMs: MONDAY + 2 * HOUR_MS });

    expect(await findRecord('1km')).toMatchObject({ sessionId: earliest.id });
  });

  it('keeps the records of activity types apart', async () => {
    const run = await seed({ speedMps: 4 });
    await seed({ activityType: 'cycle', speedMps: 8, startMs: MONDAY + HOUR_MS });

    expect(await findRecord('1km', 'run')).toMatchObject({ sessionId: run.id });
  });

  it('passes a record to the next best session after a deletion', async () => {
    const slower = await seed({ speedMps: 4 });
    const faster = await seed({ speedMps: 5, startMs: MONDAY + HOUR_MS });

    await app.services.sessions.deleteSession(faster);

    expect(await findRecord('1km')).toMatchObject({ sessionId: slower.id, value: 250 });
  });

  it('gives no record to a duplicate', async () => {
    const original = await seed({ climbM: 20 });
    await seed({ climbM: 80 });

    expect(await findRecord('mostAscent')).toMatchObject({ sessionId: original.id });
  });
});

it('reads totals and records without scanning a table', async () => {
  const { progress } = app.services;
  const queryRows = app.sql.query.bind(app.sql);
  const planSteps: string[] = [];
  const sql = await app.services.database.read(async (connection) => connection);
  jest.spyOn(sql, 'query').mockImplementation(async (statement, parameters) => {
    const plan = await queryRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    planSteps.push(...plan.map(({ detail }) => detail));
    return [];
  });

  await progress.getTotals(WEEK, 'run');
  await progress.listRecords();

  expect(planSteps).toContainEqual(expect.stringContaining('session_efforts_by_value'));
  expect(planSteps.filter((step) => /^SCAN (?!types|kinds)/.test(step))).toEqual([]);
});
