import { SessionTiming } from './SessionTiming';

const START_MS = 10_000_000;
const HOUR_S = 3600;

const toMs = (elapsedS) => START_MS + elapsedS * 1000;
const createTiming = () => new SessionTiming({ startT: START_MS, clockOffsetMs: 0, pauses: [] });

/** Delivers one batch and returns `[second, segmentIndex]` for each resulting point. */
function deliverBatch(timing, seconds, nowS = seconds.at(-1)) {
  const fixes = seconds.map((second) => ({ t: toMs(second), lat: 47, lon: 11 }));
  return timing
    .toPoints(fixes, toMs(nowS))
    .map(({ t, segmentIndex }) => [(t - START_MS) / 1000, segmentIndex]);
}

it('drops a fix from before Start', () => {
  expect(deliverBatch(createTiming(), [-5, 1])).toEqual([[1, 0]]);
});

it('assigns late fixes to segments by their timestamps', () => {
  const timing = createTiming();
  timing.pause(toMs(10));
  timing.resume(toMs(20));
  expect(deliverBatch(timing, [9, 15, 21])).toEqual([
    [9, 0],
    [21, 1],
  ]);
});

it('accepts a late fix during a pause', () => {
  const timing = createTiming();
  timing.pause(toMs(10));
  expect(deliverBatch(timing, [9, 11])).toEqual([[9, 0]]);
});

it('continues from the last point after the clock is set back', () => {
  const timing = createTiming();
  deliverBatch(timing, [100]);
  expect(deliverBatch(timing, [101 - HOUR_S, 102 - HOUR_S])).toEqual([
    [101, 0],
    [102, 0],
  ]);
});

it('does not mistake a late batch for a clock change', () => {
  const timing = createTiming();
  deliverBatch(timing, [300]);
  deliverBatch(timing, [100], 301);
  expect(timing.state.clockOffsetMs).toBe(0);
});

it('drops a fix from before a clock change that arrives after it', () => {
  const timing = createTiming();
  deliverBatch(timing, [100]);
  expect(deliverBatch(timing, [102 - HOUR_S, 101], 102 - HOUR_S)).toEqual([[101, 0]]);
});
