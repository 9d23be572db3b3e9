import { GpsClock } from './GpsClock';

/** Returns the offset in seconds after arrivals of `[fix time, system time]` in seconds. */
function estimateOffsetS(arrivals) {
  const clock = new GpsClock();
  for (const [fixS, nowS] of arrivals) clock.addArrival(fixS * 1000, nowS * 1000);
  return clock.offsetMs / 1000;
}

const SECONDS = Array.from({ length: 30 }, (_, second) => second);

it('adopts a constant difference from the system clock', () => {
  expect(estimateOffsetS(SECONDS.map((second) => [second, second + 300]))).toBe(-300);
});

it('ignores delivery latency', () => {
  expect(estimateOffsetS(SECONDS.map((second) => [second, second + 3]))).toBe(0);
});

it('ignores a backlog that arrives in quick succession', () => {
  expect(estimateOffsetS(SECONDS.map((second) => [second, 300 + second / 4]))).toBe(0);
});

it('ignores a cached fix that is delivered repeatedly', () => {
  expect(estimateOffsetS(SECONDS.map((second) => [0, 300 + second]))).toBe(0);
});
