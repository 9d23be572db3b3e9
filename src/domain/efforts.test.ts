import { findTimedEffort } from './efforts';

const createProfile = (...totals) =>
  totals.map(([distanceM, movingTimeS]) => ({ distanceM, movingTimeS }));

it('finds the fastest stretch inside a session', () => {
  const profile = createProfile([0, 0], [500, 200], [1500, 440], [2500, 800]);
  expect(findTimedEffort(profile, '1km')).toEqual({ kind: '1km', value: 240 });
});

it('interpolates the start of the stretch', () => {
  expect(findTimedEffort(createProfile([0, 0], [2000, 600]), '1km').value).toBe(300);
});

it('finds nothing in a shorter session', () => {
  expect(findTimedEffort(createProfile([0, 0], [4999, 1500]), '5km')).toBeNull();
});
