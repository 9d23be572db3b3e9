import { screen, within } from '@testing-library/react-native';

import { createMemoryApp } from '../../../dev/fakes/createMemoryApp';
import { seedTrack } from '../../../dev/simulation/seedLibrary';
import { pressControl } from '../../../dev/testing/renderApp';
import {
  createLinePoints,
  seedLineSession,
  seedLineTrack,
} from '../../../dev/testing/seedLineTrack';
import {
  chooseAction,
  dragAcrossChart,
  findChart,
  openSession,
} from '../../../dev/testing/sessionSteps';
import type { TrackPoint } from '../../domain/model';

const DIAGRAM_TITLES = ['Elevation profile', 'Speed', 'Distance over time', 'Time development'];
const SIX_MINUTE_PACE_MPS = 1000 / 360;

async function openSessionOfPoints(points: readonly TrackPoint[]) {
  const app = await createMemoryApp();
  await seedTrack(app.services, 'Loop', points);
  await openSession(app);
}

/** Seeds 5:00 on 3 January, the best time of 4:00 on the 4th, and 6:40 on the 5th. */
async function createAppWithThreeSessions() {
  const app = await createMemoryApp();
  const { trackId } = await seedLineTrack(app.services, 'Loop');
  await seedLineSession(app.services, trackId, { startMs: Date.UTC(2027, 0, 4, 8), speedMps: 5 });
  await seedLineSession(app.services, trackId, { startMs: Date.UTC(2027, 0, 5, 8), speedMps: 3 });
  return { app, trackId };
}

async function compareWithBest() {
  await openSession((await createAppWithThreeSessions()).app, /^Session, Sun 3 Jan/);
  await pressControl('Compare');
  await pressControl(/^Mon 4 Jan/, 'radio');
  await findChart('Where you gained time');
}

describe('statistics', () => {
  it('shows 343 kcal for a 30-minute run at 70 kg', async () => {
    await openSessionOfPoints(createLinePoints({ distanceM: 5400, speedMps: 3 }));

    expect(screen.getByLabelText('Calories 343 kcal')).toBeOnTheScreen();
  });

  it('converts the pace, the splits and the diagrams to imperial units', async () => {
    const app = await createMemoryApp();
    await app.services.settings.updateSettings({ units: 'imperial' });
    await seedLineTrack(app.services, 'Loop', { distanceM: 7999, speedMps: SIX_MINUTE_PACE_MPS });

    await openSession(app);

    expect(screen.getByLabelText('Pace 9:39/mi')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^mi 3, 9:39, 9:39\/mi/)).toBeOnTheScreen();
    expect(await findChart('Speed')).toHaveAccessibleName(/6\.2 mph over 4\.97 mi/);
  });

  it('says why a session does not count for the best time', async () => {
    const { app, trackId } = await createAppWithThreeSessions();
    const shortSession = { distanceM: 600, isEligibleForBest: false };
    await seedLineSession(app.services, trackId, shortSession);

    await openSession(app, /not counted/);

    expect(await screen.findByText(/^You covered (49|50)% of the route/)).toBeOnTheScreen();
  });

  it('labels the last partial split', async () => {
    await openSessionOfPoints(createLinePoints());

    expect(screen.getByLabelText(/^Last 0\.20 km, 0:50/)).toBeOnTheScreen();
  });
});

describe('diagrams', () => {
  const points = createLinePoints();

  it('explains a missing elevation profile', async () => {
    await openSessionOfPoints(points.map((point) => ({ ...point, ele: null })));

    expect(screen.getByText('No elevation data')).toBeOnTheScreen();
  });

  it('draws all four for a session of two points', async () => {
    await openSessionOfPoints([points[0], points[30]]);

    for (const title of DIAGRAM_TITLES) {
      const line = within(await findChart(title)).getByTestId('solid-line');
      expect(line.props.d).toMatch(/^M[\d.]+ [\d.]+(L[\d.]+ [\d.]+)+$/);
    }
  });

  it('explains all four for a session without distance', async () => {
    await openSessionOfPoints([points[0], { ...points[0], t: points[30].t }]);

    expect(screen.getAllByText('This session stayed in one place.')).toHaveLength(4);
  });

  it('moves one cursor across them', async () => {
    await openSessionOfPoints(createLinePoints());

    await dragAcrossChart('Speed', 0.1, 0.5);

    expect(screen.getAllByText('at 0.60 km')).toHaveLength(2);
    expect(screen.getByText('at 2:30')).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  it('shows two series on all four diagrams and the time difference', async () => {
    await compareWithBest();

    for (const title of DIAGRAM_TITLES) {
      const lines = within(await findChart(title)).getAllByTestId(/-line$/);
      expect(lines.map((line) => line.props.testID)).toEqual(['solid-line', 'dashed-line']);
    }
    const timeRow = screen.getByLabelText('Moving time: 3 Jan 5:00, 4 Jan 4:00, change +1:00');
    expect(within(timeRow).getByText('+1:00')).toBeOnTheScreen();
  });

  it('shows the time lost along the route', async () => {
    await compareWithBest();

    expect(screen.getByText('1:00 behind')).toBeOnTheScreen();
  });

  it('lists the other sessions with the best first', async () => {
    await openSession((await createAppWithThreeSessions()).app, /^Session, Sun 3 Jan/);

    await pressControl('Compare');

    const [first, second, ...rest] = screen.getAllByRole('radio');
    expect(first).toHaveAccessibleName(/^Mon 4 Jan/);
    expect(second).toHaveAccessibleName(/^Tue 5 Jan/);
    expect(rest).toEqual([]);
  });

  it('removes the second series when it is stopped', async () => {
    await compareWithBest();

    await pressControl(/^Compared with/);
    await pressControl('Stop comparing');

    expect(screen.queryByTestId('dashed-line')).not.toBeOnTheScreen();
  });

  it('is not offered for the only session of a track', async () => {
    await openSessionOfPoints(createLinePoints());

    expect(screen.queryByRole('button', { name: 'Compare' })).not.toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('moves the best time to the next fastest session', async () => {
    await openSession((await createAppWithThreeSessions()).app, /best time$/);

    await chooseAction('Delete');
    await pressControl('Delete session');

    expect(await screen.findByLabelText('Session, Sun 3 Jan, 5:00, best time')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Session, Mon 4 Jan/)).not.toBeOnTheScreen();
  });

  it('keeps the session when it is cancelled', async () => {
    const { app, trackId } = await createAppWithThreeSessions();
    await openSession(app);

    await chooseAction('Delete');
    await pressControl('Cancel');

    expect(await app.services.sessions.listSessions(trackId)).toHaveLength(3);
  });

  it('shows a failed write', async () => {
    const { app } = await createAppWithThreeSessions();
    await openSession(app);
    app.adapters.databaseFaults.remainingWriteCount = 0;

    await chooseAction('Delete');
    await pressControl('Delete session');

    expect(await screen.findByText('Nothing was changed')).toBeOnTheScreen();
  });
});
