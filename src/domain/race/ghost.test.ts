import { compareWithGhost, getGhostPosition } from './ghost';

// 1,000 m at 5 m/s, then 1,000 m at 2.5 m/s.
const GHOST = {
  timeline: [
    { lat: 47, lon: 11, progressM: 0, elapsedS: 0, movingTimeS: 0 },
    { lat: 47.01, lon: 11, progressM: 1000, elapsedS: 200, movingTimeS: 200 },
    { lat: 47.02, lon: 11, progressM: 2000, elapsedS: 600, movingTimeS: 600 },
  ],
  movingTimeS: 600,
  avgSpeedMps: 2000 / 600,
};

function compareAt(progressM, elapsedS) {
  return compareWithGhost(GHOST, {
    progressM,
    remainingM: 2000 - progressM,
    elapsedS,
    movingTimeS: elapsedS,
    avgSpeedMps: progressM / elapsedS,
  });
}

it('interpolates the position by elapsed time', () => {
  expect(getGhostPosition(GHOST, 400).lat).toBeCloseTo(47.015, 6);
});

it('waits at the finish', () => {
  expect(getGhostPosition(GHOST, 900).lat).toBeCloseTo(47.02, 6);
});

it('converts the lead with the average speed of the athlete', () => {
  expect(compareAt(600, 100).timeDeltaS).toBeCloseTo(100 / 6);
});

it('converts the lead with the average speed of the ghost in the first 30 s', () => {
  expect(compareAt(0, 10).timeDeltaS).toBeCloseTo(-15);
});

it('subtracts the time since the ghost finished', () => {
  expect(compareAt(1400, 700).timeDeltaS).toBeCloseTo(-400);
});

it('uses the exact time difference in the last 50 m', () => {
  expect(compareAt(1975, 500).timeDeltaS).toBeCloseTo(90);
});

it('projects the time from the difference at the same progress', () => {
  expect(compareAt(1000, 180).projectedTimeS).toBeCloseTo(580);
});
