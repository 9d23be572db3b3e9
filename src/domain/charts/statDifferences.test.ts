import type { SessionStats, Units } from '../model';
import { computeStatDifferences, type StatKey } from './statDifferences';

const STATS: SessionStats = {
  movingTimeS: 1800,
  elapsedTimeS: 1800,
  distanceM: 5004,
  avgSpeedMps: 1000 / 360,
  maxSpeedMps: 4,
  ascentM: 60,
  descentM: 60,
  minEleM: 400,
  maxEleM: 450,
  calories: 343,
};

function computeRow(key: StatKey, changes: Partial<SessionStats>, units: Units = 'metric') {
  return computeStatDifferences({ ...STATS, ...changes }, STATS, [key], units)[0];
}

describe('computeStatDifferences', () => {
  it('counts a shorter time as faster', () => {
    expect(computeRow('movingTimeS', { movingTimeS: 1782 })).toMatchObject({
      difference: '−0:18',
      trend: 1,
    });
  });

  it('counts a lower speed as slower', () => {
    expect(computeRow('maxSpeedMps', { maxSpeedMps: 3 }).trend).toBe(-1);
  });

  it('subtracts the values as they are shown', () => {
    expect(computeRow('distanceM', { distanceM: 5006 })).toMatchObject({
      value: '5.01',
      referenceValue: '5.00',
      difference: '+0.01',
    });
  });

  it('converts a pace to miles', () => {
    expect(computeRow('pace', {}, 'imperial')).toMatchObject({ label: 'Pace /mi', value: '9:39' });
  });

  it('has no ascent for a session without elevation', () => {
    expect(computeRow('ascentM', { ascentM: 0, maxEleM: null })).toMatchObject({
      value: '–',
      difference: '–',
    });
  });
});
