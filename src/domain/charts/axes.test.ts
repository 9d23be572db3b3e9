import fc from 'fast-check';

import { UNIT_SYSTEMS } from '../model';
import { fitXAxis, fitYAxis } from './axes';
import { DATE_SCALE } from './dateScale';
import {
  createDistanceScale,
  createElevationScale,
  createSpeedScale,
  DURATION_SCALE,
  LEAD_SCALE,
  RESULT_SCALE,
  type Scale,
} from './scales';

function getYLabels(scale: Scale, min: number, max: number) {
  const { ticks, unit } = fitYAxis(scale, { min, max });
  return `${ticks.map(({ label }) => label).join(' ')} ${unit}`;
}

function getXLabels(scale: Scale, min: number, max: number) {
  return fitXAxis(scale, { min, max }, 280).labels.map(({ text }) => text);
}

describe('fitYAxis', () => {
  it('centers a constant elevation', () => {
    expect(getYLabels(createElevationScale('metric'), 600, 600)).toBe('590 595 600 605 610 m');
  });

  it('has round ticks in feet', () => {
    expect(getYLabels(createElevationScale('imperial'), 600, 680)).toBe(
      '1900 2000 2100 2200 2300 ft',
    );
  });

  it('never shows a negative speed', () => {
    expect(getYLabels(createSpeedScale('metric'), 0, 0)).toBe('0 1 2 3 km/h');
  });

  it('signs a lead', () => {
    expect(getYLabels(LEAD_SCALE, -8, 17)).toBe('−10 0 +10 +20 s');
  });

  it('labels results like a stopwatch', () => {
    expect(getYLabels(RESULT_SCALE, 1459, 1650)).toBe('24:00 25:00 26:00 27:00 28:00 min:s');
  });
});

describe('fitXAxis', () => {
  it('puts the unit on the last label', () => {
    expect(getXLabels(createDistanceScale('metric'), 0, 5240).join()).toBe('0,1,2,3,4,5 km');
  });

  it('labels a short distance in the unit of lengths', () => {
    expect(getXLabels(createDistanceScale('imperial'), 0, 100).at(-1)).toBe('300 ft');
  });

  it('labels a long duration in hours', () => {
    expect(getXLabels(DURATION_SCALE, 0, 36_500).join()).toBe('0,2,4,6,8,10 h');
  });

  it('labels months by name and January by its year', () => {
    const labels = getXLabels(DATE_SCALE, Date.UTC(2026, 9, 4), Date.UTC(2027, 1, 10));

    expect(labels).toEqual(['Nov', 'Dec', '2027', 'Feb']);
  });

  it('labels a few days by date', () => {
    const labels = getXLabels(DATE_SCALE, Date.UTC(2027, 0, 3, 8), Date.UTC(2027, 0, 6, 8));

    expect(labels).toEqual(['4 Jan', '5 Jan', '6 Jan']);
  });

  it('has at least two labels that do not collide, for any range and width', () => {
    const createRange = (min: number, maxExponent: number) =>
      fc
        .integer({ min: 0, max: maxExponent * 100 })
        .map((exponent) => ({ min, max: min + 10 ** (exponent / 100) }));
    const scaleAndRange = fc.oneof(
      fc.tuple(fc.constantFrom(...UNIT_SYSTEMS).map(createDistanceScale), createRange(0, 6)),
      fc.tuple(fc.constant(DURATION_SCALE), createRange(0, 6)),
      fc.tuple(fc.constant(DATE_SCALE), createRange(Date.UTC(2020, 4, 17, 7, 13), 12)),
    );
    fc.assert(
      fc.property(scaleAndRange, fc.integer({ min: 220, max: 700 }), ([scale, range], width) => {
        const { labels } = fitXAxis(scale, range, width);

        const gaps = labels.slice(1).map(({ left }, i) => left - labels[i].left - labels[i].width);
        expect(labels.length).toBeGreaterThanOrEqual(2);
        expect(Math.min(...gaps)).toBeGreaterThan(0);
      }),
      { numRuns: 1000 },
    );
  });
});
