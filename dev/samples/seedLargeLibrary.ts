import { getUtcOffsetMin } from '../../src/domain/dates';
import type { Services } from '../../src/services/createServices';
import { createRandom } from '../simulation/random';
import { seedTrack } from '../simulation/seedLibrary';
import { SAMPLE_ROUTES, SHAPES } from './routes';
import { simulateSession } from './simulateSession';
import { createWindingPath } from './terrain';

export const LARGE_LIBRARY_TRACK_COUNT = 1000;

const PLACE_NAMES = ['Forest', 'Meadow', 'River', 'Quarry', 'Orchard', 'Castle', 'Moor', 'Harbor'];
const ROUTE_KINDS = ['loop', 'trail', 'circuit', 'path', 'tour'];
const AREA_SIZE_M = 12_000;
const SESSION_SPACING_MS = 23 * 3_600_000;
/** Few points per session keep the seeding short. Lists never read points. */
const POINT_COUNT = 40;

/** Adds `trackCount` tracks with one session each, about one per day up to now. */
export async function seedLargeLibrary(
  services: Services,
  trackCount = LARGE_LIBRARY_TRACK_COUNT,
): Promise<void> {
  const random = createRandom(1);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(random() * items.length)];

  for (let index = 1; index <= trackCount; index++) {
    const template = pickItem(Object.values(SAMPLE_ROUTES));
    const durationS = 900 + 1500 * random();
    const start = { x: (random() - 0.5) * AREA_SIZE_M, y: (random() - 0.5) * AREA_SIZE_M };
    const shape = pickItem(Object.values(SHAPES));
    const path = createWindingPath(shape, start, durationS * template.speedMps, index);
    const startMs = services.adapters.clock.now() - index * SESSION_SPACING_MS;
    const points = simulateSession(
      { ...template, path },
      { startMs, sampleIntervalS: Math.round(durationS / POINT_COUNT), seed: index },
    );
    await seedTrack(
      services,
      `${pickItem(PLACE_NAMES)} ${pickItem(ROUTE_KINDS)} ${index}`,
      points,
      {
        activityType: template.activityType,
        utcOffsetMin: getUtcOffsetMin(startMs),
      },
    );
  }
}
