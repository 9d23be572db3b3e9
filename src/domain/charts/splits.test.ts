import fc from 'fast-check';

import { createLinePath, createLoopPath } from '../../../dev/simulation/paths';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { analyzeRun } from '../../../dev/testing/analyzeRun';
import { createLinePoints } from '../../../dev/testing/seedLineTrack';
import { UNIT_SYSTEMS } from '../model';
import { UNIT_SETS } from '../units';
import { computeSplits, computeTimeDevelopment, findFastestSplit, getSplitClimbM } from './splits';

async function computeLineSplits(
  lengthM: number,
  speedMps: Parameters<typeof simulateFixes>[0]['speedMps'] = 4,
) {
  const fixes = simulateFixes({ path: createLinePath(lengthM), speedMps });
  return computeSplits((await analyzeRun(toTrackPoints(fixes))).profile, 1000);
}

/** Sessions with GPS noise, stops, a gap, a manual pause and any sampling interval. */
const sessionPoints = fc
  .record({
    speedsMps: fc.array(fc.constantFrom(0, 0.3, 1.4, 3.3, 9), { minLength: 1, maxLength: 30 }),
    intervalS: fc.integer({ min: 1, max: 10 }),
    gapS: fc.integer({ min: 0, max: 400 }),
    pauseAtS: fc.integer({ min: 1, max: 1800 }),
    seed: fc.nat(),
  })
  .map(({ speedsMps, intervalS, gapS, pauseAtS, seed }) =>
    simulateFixes({
      path: createLoopPath(20_000),
      speedMps: (elapsedS) => speedsMps[Math.floor(elapsedS / 60)] ?? 0,
      durationS: speedsMps.length * 60,
      noiseM: 4,
      seed,
    })
      .map((fix, elapsedS) => ({ ...fix, segmentIndex: elapsedS < pauseAtS ? 0 : 1 }))
      .filter((_, s) => s % intervalS === 0 && (s < 100 || s > 100 + gapS)),
  );

describe('computeSplits', () => {
  it('sums to the moving time and the distance of any session', async () => {
    await fc.assert(
      fc.asyncProperty(sessionPoints, fc.constantFrom(...UNIT_SYSTEMS), async (points, units) => {
        const { stats, profile } = await analyzeRun(points);
        fc.pre(stats.distanceM > 0);

        const splits = computeSplits(profile, UNIT_SETS[units].distance.sizeSi);

        expect(splits.reduce((sum, split) => sum + split.movingTimeS, 0)).toBe(stats.movingTimeS);
        expect(splits.reduce((sum, split) => sum + split.distanceM, 0)).toBeCloseTo(
          stats.distanceM,
          6,
        );
      }),
    );
  });

  it('marks only the remainder as partial', async () => {
    const splits = await computeLineSplits(2400);

    expect(splits.map(({ isPartial }) => isPartial)).toEqual([false, false, true]);
  });

  it('adds a remainder of a few meters to the last full split', async () => {
    expect(await computeLineSplits(1016)).toMatchObject([{ number: 1, isPartial: false }]);
  });

  it('returns one partial split for a session under one unit', async () => {
    expect(await computeLineSplits(400)).toMatchObject([{ movingTimeS: 100, isPartial: true }]);
  });

  it('returns no split for a session without distance', async () => {
    const { profile } = await analyzeRun(createLinePoints().slice(0, 1));

    expect(computeSplits(profile, 1000)).toEqual([]);
  });
});

describe('findFastestSplit', () => {
  it('ignores a faster partial split', async () => {
    const speedsMps = [3, 4, 6];
    const splits = await computeLineSplits(2400, (_, m) => speedsMps[Math.floor(m / 1000)]);

    expect(findFastestSplit(splits)?.number).toBe(2);
  });

  it('returns null for a single full split', async () => {
    expect(findFastestSplit(await computeLineSplits(1400))).toBeNull();
  });
});

describe('getSplitClimbM', () => {
  const elevation = [
    [
      { x: 0, y: 600 },
      { x: 1500, y: 630 },
    ],
  ];

  it('returns the net change in elevation', async () => {
    expect(getSplitClimbM((await computeLineSplits(2400))[0], elevation)).toBeCloseTo(20);
  });

  it('returns null where the elevation is missing', async () => {
    expect(getSplitClimbM((await computeLineSplits(2400))[1], elevation)).toBeNull();
  });
});

describe('computeTimeDevelopment', () => {
  it('accumulates the moving time from zero', async () => {
    const points = computeTimeDevelopment(await computeLineSplits(2400));

    expect(points.map(({ y }) => Math.round(y / 10) * 10)).toEqual([0, 250, 500, 600]);
  });
});
