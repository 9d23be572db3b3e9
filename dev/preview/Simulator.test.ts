import { getDistanceM } from '../../src/domain/geodesy';
import type { Fix } from '../../src/domain/model';
import type { HeadingReading } from '../../src/services/adapters';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeLocationProvider } from '../fakes/createFakeLocationProvider';
import { Athlete } from './Athlete';
import type { AthleteRoute } from './athleteRoutes';
import { type Controls, DEFAULT_CONTROLS } from './controls';
import { Simulator } from './Simulator';

const START = { lat: 48, lon: 11, ele: null };
/** 1,001 m north of `START`. */
const END = { lat: 48.009, lon: 11, ele: null };
const LINE: AthleteRoute = { name: 'Line', points: [START, END], speedMps: 4 };

function createSimulation(controls: Partial<Controls> = {}, route = LINE) {
  const location = createFakeLocationProvider();
  const fixes: Fix[] = [];
  const headings: HeadingReading[] = [];
  location.isUpdating = true;
  location.setUpdateHandler(async (batch) => void fixes.push(...batch));
  location.watchHeading((reading) => headings.push(reading));
  const simulator = new Simulator(
    { clock: createFakeClock(0), location },
    { saveSnapshot: async () => {}, saveRoute: async () => {} },
    new Athlete(route),
    { ...DEFAULT_CONTROLS, ...controls },
  );
  const getDistanceFromStartM = () => getDistanceM(START, simulator.athlete.getFix(0));
  return { simulator, location, fixes, headings, getDistanceFromStartM };
}

test('the athlete stands at the start until a recording runs', async () => {
  const { simulator, location } = createSimulation();
  location.isUpdating = false;
  await simulator.advance(10_000);
  expect(location.lastKnownFix).toMatchObject({ ...START, t: 10_000, speedMps: 0 });
});

test('the athlete moves at the selected speed', async () => {
  const { simulator, getDistanceFromStartM } = createSimulation({ speedMps: 2 });
  await simulator.advance(50_000);
  expect(getDistanceFromStartM()).toBeCloseTo(100);
});

test('the athlete stops at the end of the route', async () => {
  const { simulator, fixes } = createSimulation();
  await simulator.advance(400_000);
  expect(fixes.at(-1)).toMatchObject({ lat: END.lat, speedMps: 0 });
});

test('a repeated open route is followed back', async () => {
  const { simulator, getDistanceFromStartM } = createSimulation({ isRepeating: true });
  await simulator.advance(400_000);
  expect(getDistanceFromStartM()).toBeCloseTo(2 * getDistanceM(START, END) - 1600);
});

test('turning back reverses the heading', async () => {
  const { simulator, headings } = createSimulation();
  await simulator.advance(20_000);
  simulator.controls.setState({ isTurnedBack: true });
  await simulator.advance(5000);
  expect(headings.at(-1)?.headingDeg).toBeCloseTo(180);
});

test('the athlete leaves the route at a right angle', async () => {
  const { simulator, headings, getDistanceFromStartM } = createSimulation({ isOffRoute: true });
  await simulator.advance(20_000);
  expect(headings.at(-1)?.headingDeg).toBeCloseTo(270);
  expect(getDistanceFromStartM()).toBeCloseTo(80);
});

test('advances shorter than a second add up to one fix per second', async () => {
  const { simulator, fixes } = createSimulation();
  for (let count = 0; count < 10; count++) await simulator.advance(300);
  expect(fixes.map(({ t }) => t)).toEqual([1000, 2000, 3000]);
});

test('a ten-hour advance loses no fix', async () => {
  const { simulator, fixes } = createSimulation();
  await simulator.advance(36_000_000);
  expect(fixes).toHaveLength(36_000);
});

test('a replay delivers each point once, at its own time offset', async () => {
  const offsetsMs = [0, 400, 900, 7250];
  const points = offsetsMs.map((_, index) => ({ ...START, lat: 48 + index / 10_000 }));
  const { simulator, fixes } = createSimulation({}, { ...LINE, points, offsetsMs });
  await simulator.advance(60_000);
  expect(fixes.map(({ t }) => t - fixes[0].t)).toEqual(offsetsMs);
});

test('no fix arrives while the GPS has none', async () => {
  const { simulator, fixes } = createSimulation({ gps: 'noFix' });
  await simulator.advance(5000);
  expect(fixes).toEqual([]);
});

test('no heading arrives without a compass', async () => {
  const { simulator, headings } = createSimulation({ compass: 'missing' });
  await simulator.advance(5000);
  expect(headings).toEqual([]);
});
