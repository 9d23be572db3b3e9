import { createMemoryApp } from '../../../dev/fakes/createMemoryApp';
import { createLoopPath, repeatPath } from '../../../dev/simulation/paths';
import { seedTrack } from '../../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';

const LOOP = createLoopPath(2000);

let services;
let seed;
beforeEach(async () => {
  ({ services } = await createMemoryApp());
  seed = 0;
});

async function addTrack(name, options = {}, activityType = 'run') {
  const fixes = simulateFixes({ path: LOOP, speedMps: 3, noiseM: 2, seed: ++seed, ...options });
  return (await seedTrack(services, name, toTrackPoints(fixes), { activityType })).trackId;
}

async function findGroupNames(trackIds) {
  const groups = await services.repeats.findGroups(trackIds);
  return groups.map(({ target, repeats }) => [target, ...repeats].map(({ name }) => name));
}

it('groups new tracks under the existing track that they cover', async () => {
  await addTrack('Lake loop');
  expect(await findGroupNames([await addTrack('A'), await addTrack('B')])).toEqual([
    ['Lake loop', 'A', 'B'],
  ]);
});

it('groups new tracks of two routes under the first of each', async () => {
  const elsewhere = { origin: { lat: 47.42, lon: 11.2 } };
  const ids = [
    await addTrack('A'),
    await addTrack('X', elsewhere),
    await addTrack('B'),
    await addTrack('Y', elsewhere),
  ];
  expect(await findGroupNames(ids)).toEqual([
    ['A', 'B'],
    ['X', 'Y'],
  ]);
});

it.each([
  ['the reverse direction', { path: [...LOOP].reverse() }, 'run'],
  ['two laps of the route', { path: repeatPath(LOOP, 2) }, 'run'],
  ['another activity type', {}, 'cycle'],
])('does not group %s', async (_, options, activityType) => {
  await addTrack('Lake loop');
  expect(await findGroupNames([await addTrack('A', options, activityType)])).toEqual([]);
});

it('finds the covered track behind several tracks in the reverse direction', async () => {
  for (let index = 0; index < 6; index++) await addTrack('Reverse', { path: [...LOOP].reverse() });
  await addTrack('Lake loop');
  expect(await findGroupNames([await addTrack('A')])).toEqual([['Lake loop', 'A']]);
});

it('prefers the whole route to an older track that is a part of it', async () => {
  await addTrack('Three laps', { path: repeatPath(LOOP, 3) });
  await addTrack('Four laps', { path: repeatPath(LOOP, 4) });
  const trackId = await addTrack('A', { path: repeatPath(LOOP, 4) });
  expect(await findGroupNames([trackId])).toEqual([['Four laps', 'A']]);
});

it('merges a group into one track with the fastest session as its best', async () => {
  await addTrack('Lake loop');
  const [group] = await services.repeats.findGroups([await addTrack('A', { speedMps: 4 })]);

  await services.repeats.mergeGroup(group);

  expect(await services.tracks.listTracks({ offset: 0, limit: 10 })).toMatchObject([
    { name: 'Lake loop', sessionCount: 2, bestTimeS: 500 },
  ]);
});
