import { createFix } from '../../../dev/testing/emergencyFixtures';
import { formatFixAge, selectBetterFix } from './location';

describe('selectBetterFix', () => {
  it('selects the newer fix in either argument order', () => {
    const [older, newer] = [createFix(60), createFix(30)];

    expect([selectBetterFix(older, newer), selectBetterFix(newer, older)]).toEqual([newer, newer]);
  });

  it('keeps an accurate fix over a slightly newer inaccurate one', () => {
    const accurate = createFix(5);

    expect(selectBetterFix(accurate, createFix(0, { accuracyM: 900 }))).toBe(accurate);
  });

  it('selects an inaccurate fix over an outdated accurate one', () => {
    const inaccurate = createFix(0, { accuracyM: 900 });

    expect(selectBetterFix(createFix(600), inaccurate)).toBe(inaccurate);
  });
});

describe('formatFixAge', () => {
  it.each([
    [20, '1 min old'],
    [12 * 60, '12 min old'],
    [185 * 60, '185 min old (3 h)'],
    [72 * 3600, '4320 min old (3 days)'],
  ])('formats %d s as "%s"', (ageS, expected) => {
    expect(formatFixAge(createFix(ageS), createFix().t)).toBe(expected);
  });
});
