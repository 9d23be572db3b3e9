import type { GpxPoint } from './GpxDocument';
import { SessionPointBuilder } from './SessionPointBuilder';

const START_MS = Date.UTC(2026, 5, 1, 8);
const DAY_MS = 86_400_000;

/** Builds 30 points that are 11 m and 10 s apart, apart from what `getChanges` returns. */
function build(getChanges: (index: number) => Partial<GpxPoint> | false): SessionPointBuilder {
  const points = Array.from({ length: 30 }, (_, index) => ({
    lat: 47 + index / 10_000,
    lon: 11,
    ele: null,
    t: START_MS + index * 10_000,
    segmentIndex: 0,
    ...getChanges(index),
  }));
  const builder = new SessionPointBuilder(points);
  points.forEach((_, index) => builder.addPoint(index));
  return builder;
}

describe('SessionPointBuilder', () => {
  it('finds no fault in an ordinary activity', () => {
    expect(build(() => false).getFault()).toBeNull();
  });

  it.each([
    ['missing', null],
    ['too early', START_MS],
    ['too late', START_MS + DAY_MS],
    ['in 1970', 0],
  ])('interpolates one time that is %s', (_, t) => {
    expect(build((index) => index === 5 && { t }).points).toEqual(build(() => false).points);
  });

  it('gives untimed points at both ends the nearest time', () => {
    const { points } = build((index) => (index === 0 || index === 29) && { t: null });
    expect([points[0].t, points[29].t]).toEqual([points[1].t, points[28].t]);
  });

  it('starts a segment at an impossible jump', () => {
    const { points } = build((index) => index >= 10 && { lon: 12 });
    expect([points[9].segmentIndex, points[10].segmentIndex]).toEqual([0, 1]);
  });

  it.each<[string, (index: number) => Partial<GpxPoint> | false]>([
    ['untimed', () => ({ t: null })],
    ['partlyTimed', (index) => index % 2 === 0 && { t: null }],
    ['invalidDates', (index) => ({ t: index * 10_000 })],
    ['unordered', (index) => ({ t: START_MS - index * 10_000 })],
    ['noDuration', () => ({ t: START_MS })],
    ['longGap', (index) => index === 29 && { t: START_MS + 60 * DAY_MS }],
    ['tooFast', (index) => ({ lat: 47 + index / 100 })],
  ])('reports the fault %s', (fault, getChanges) => {
    expect(build(getChanges).getFault()).toBe(fault);
  });
});
