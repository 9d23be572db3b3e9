import fc from 'fast-check';

import { ACTIVITY_TYPES, type TrackPoint, WAYPOINT_CATEGORIES } from '../../src/domain/model';

const AWKWARD_TEXTS = [
  'Hill & <Dale>',
  '007',
  '../x',
  '東京',
  "'; DROP TABLE tracks;--",
  ']]>',
  '&amp;',
  '<!--',
  '"',
];

/** Trimmed single-line text of at most 60 code points. */
export const nameArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...AWKWARD_TEXTS, ' '),
      fc.string({ unit: 'grapheme-composite', maxLength: 4 }),
    ),
  )
  .map((parts) => [...parts.join('')].slice(0, 60).join('').trim())
  .filter((name) => name !== '');

export const noteArbitrary = fc
  .array(nameArbitrary, { maxLength: 3 })
  .map((lines) => lines.join('\n'));

export const activityTypeArbitrary = fc.constantFrom(...ACTIVITY_TYPES);

// Adding 0 turns -0 into 0, which is what SQLite, JSON and GPX make of it.
function createNumberArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.double({ min, max, noNaN: true }).map((value) => Number(value.toFixed(12)) + 0);
}

export const positionArbitrary = fc.record({
  lat: createNumberArbitrary(-89, 89),
  lon: createNumberArbitrary(-179, 179),
  ele: fc.option(createNumberArbitrary(-400, 8800)),
});

export const waypointArbitrary = fc.record({
  position: positionArbitrary,
  details: fc.record({
    name: nameArbitrary,
    category: fc.constantFrom(...WAYPOINT_CATEGORIES),
    note: noteArbitrary,
  }),
});

const stepArbitrary = fc.record({
  durationMs: fc.integer({ min: 1000, max: 20_000 }),
  deltaLat: createNumberArbitrary(-0.0002, 0.0002),
  ele: fc.option(createNumberArbitrary(-400, 8800)),
  startsSegment: fc.integer({ min: 0, max: 30 }).map((value) => value === 30),
});

/** The points of a plausible session, with more than one run of 100 in some cases. */
export const sessionPointsArbitrary: fc.Arbitrary<TrackPoint[]> = fc
  .tuple(positionArbitrary, fc.array(stepArbitrary, { minLength: 2, maxLength: 250, size: 'max' }))
  .map(([origin, steps]) => {
    let point = {
      ...origin,
      t: Date.UTC(2026, 5, 1),
      accuracyM: null,
      speedMps: null,
      segmentIndex: 0,
    };
    return steps.map(({ durationMs, deltaLat, ele, startsSegment }, index) => {
      const segmentIndex = point.segmentIndex + Number(startsSegment && index > 0);
      const lat = Number((point.lat + deltaLat).toFixed(12)) + 0;
      point = { ...point, t: point.t + durationMs, lat, ele, segmentIndex };
      return point;
    });
  });
