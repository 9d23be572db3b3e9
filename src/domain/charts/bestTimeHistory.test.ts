import type { Session } from '../model';
import { computeBestTimeHistory } from './bestTimeHistory';

function createSession(startedAt: number, movingTimeS: number, isEligibleForBest = true) {
  return { startedAt, movingTimeS, isEligibleForBest, utcOffsetMin: 0 } as Session;
}

describe('computeBestTimeHistory', () => {
  it('steps the running best down only at a faster session', () => {
    const sessions = [createSession(3, 280), createSession(2, 320), createSession(1, 300)];

    expect(computeBestTimeHistory(sessions)?.runningBest).toEqual([
      { x: 1, y: 300 },
      { x: 2, y: 300 },
      { x: 3, y: 300 },
      { x: 3, y: 280 },
    ]);
  });

  it('leaves out a session that does not qualify', () => {
    const sessions = [createSession(2, 100, false), createSession(1, 300)];

    expect(computeBestTimeHistory(sessions)?.points).toMatchObject([{ y: 300 }]);
  });

  it('keeps the earlier of two equal times as the best', () => {
    expect(computeBestTimeHistory([createSession(2, 300), createSession(1, 300)])?.best.x).toBe(1);
  });
});
