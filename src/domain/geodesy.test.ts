import {
  createLocalPlane,
  getBearingDeg,
  getDistanceM,
  interpolateCoordinate,
  projectOntoLeg,
} from './geodesy';

const WEST_OF_ANTIMERIDIAN = { lat: 0, lon: 179.999 };
const EAST_OF_ANTIMERIDIAN = { lat: 0, lon: -179.999 };

describe('getDistanceM', () => {
  it('measures one degree of latitude as 111.2 km', () => {
    expect(getDistanceM({ lat: 47, lon: 11 }, { lat: 48, lon: 11 })).toBeCloseTo(111_195, 0);
  });

  it('takes the short way across the antimeridian', () => {
    expect(getDistanceM(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN)).toBeCloseTo(222.4, 1);
  });
});

describe('getBearingDeg', () => {
  it.each([
    [0, { lat: 1, lon: 0 }],
    [90, { lat: 0, lon: 1 }],
    [180, { lat: -1, lon: 0 }],
    [270, { lat: 0, lon: -1 }],
  ])('returns %d for %o', (expected, to) => {
    expect(getBearingDeg({ lat: 0, lon: 0 }, to)).toBeCloseTo(expected);
  });
});

describe('interpolateCoordinate', () => {
  it('stays between two points on either side of the antimeridian', () => {
    const { lon } = interpolateCoordinate(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 0.75);
    expect(lon).toBeCloseTo(-179.9995, 6);
  });
});

describe('projectOntoLeg', () => {
  const { unproject } = createLocalPlane({ lat: 70, lon: 25 });
  const [from, to] = [unproject({ x: 0, y: 0 }), unproject({ x: 100, y: 0 })];

  it('finds the foot of the perpendicular', () => {
    expect(projectOntoLeg(unproject({ x: 25, y: 10 }), from, to)).toEqual({
      fraction: expect.closeTo(0.25),
      distanceM: expect.closeTo(10),
    });
  });

  it('stops at the end of the leg', () => {
    expect(projectOntoLeg(unproject({ x: 130, y: 0 }), from, to).fraction).toBe(1);
  });
});
