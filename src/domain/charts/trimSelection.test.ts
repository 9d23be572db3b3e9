import { getTrimStepS, moveTrimEdge } from './trimSelection';

const SELECTION = { start: 100, end: 200 };

describe('moveTrimEdge', () => {
  it('stops at the end of the session', () => {
    expect(moveTrimEdge(SELECTION, 'end', 900, 300)).toEqual({ start: 100, end: 300 });
  });

  it('stops 10 s before the other edge', () => {
    expect(moveTrimEdge(SELECTION, 'start', 250, 300)).toEqual({ start: 190, end: 200 });
  });
});

describe('getTrimStepS', () => {
  it.each([
    [1500, 5],
    [36_000, 60],
  ])('steps a session of %i s by %i s', (durationS, expectedStepS) => {
    expect(getTrimStepS(durationS)).toBe(expectedStepS);
  });
});
