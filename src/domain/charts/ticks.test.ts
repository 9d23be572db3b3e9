import fc from 'fast-check';

import {
  computeEnclosingTicks,
  computeInnerTicks,
  countTickDecimals,
  roundDurationStep,
} from './ticks';

describe('computeEnclosingTicks', () => {
  it('extends the range to round numbers', () => {
    expect(computeEnclosingTicks(412, 486, 4)).toEqual([400, 450, 500]);
  });

  it('uses clock steps for durations', () => {
    expect(computeEnclosingTicks(0, 2500, 4, roundDurationStep)).toEqual([0, 900, 1800, 2700]);
  });

  it('widens an empty range', () => {
    expect(computeEnclosingTicks(0, 0, 2)).toEqual([0, 0.5, 1]);
  });

  it('encloses any range within the interval limit', () => {
    const bound = fc.integer({ min: -1e7, max: 1e7 }).map((value) => value / 100);
    fc.assert(
      fc.property(bound, bound, fc.integer({ min: 2, max: 8 }), (a, b, maxIntervalCount) => {
        const ticks = computeEnclosingTicks(Math.min(a, b), Math.max(a, b), maxIntervalCount);

        expect(ticks[0]).toBeLessThanOrEqual(Math.min(a, b));
        expect(ticks[ticks.length - 1]).toBeGreaterThanOrEqual(Math.max(a, b));
        expect(ticks.length - 1).toBeLessThanOrEqual(maxIntervalCount);
      }),
    );
  });
});

describe('computeInnerTicks', () => {
  it('stays inside the range', () => {
    expect(computeInnerTicks(0, 0.73, 4)).toEqual([0, 0.2, 0.4, 0.6]);
  });
});

describe('countTickDecimals', () => {
  it.each([
    [[0, 5, 10], 0],
    [[0.2, 0.3], 1],
    [[0, 0.05], 2],
  ])('shows %j with %i decimals', (ticks, expectedCount) => {
    expect(countTickDecimals(ticks)).toBe(expectedCount);
  });
});
