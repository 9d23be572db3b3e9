import { formatSessionLabels } from './sessionLabels';

const NOW = Date.UTC(2027, 0, 10, 12);

function createSession(isoTime: string) {
  return { startedAt: Date.parse(`${isoTime}Z`), utcOffsetMin: 0 };
}

describe('formatSessionLabels', () => {
  it.each([
    ['day', '2025-04-04T08:00', '2025-04-03T08:00', ['4 Apr', '3 Apr']],
    ['start time', '2027-01-03T17:30', '2027-01-03T08:00', ['17:30', '08:00']],
    ['year', '2027-01-03T08:00', '2025-01-05T08:00', ['2027', '2025']],
  ])('tells two sessions apart by %s', (_, ownTime, comparedTime, expectedLabels) => {
    const labels = formatSessionLabels(createSession(ownTime), createSession(comparedTime), NOW);

    expect(labels).toEqual(expectedLabels);
  });
});
