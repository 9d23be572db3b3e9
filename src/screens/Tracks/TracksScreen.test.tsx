import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  createMemoryApp,
  MEMORY_APP_START_MS,
  type MemoryApp,
} from '../../../dev/fakes/createMemoryApp';
import { seedRoute } from '../../../dev/simulation/seedLibrary';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import {
  createLinePoints,
  seedLineSession,
  seedLineTrack,
} from '../../../dev/testing/seedLineTrack';

const DAY_MS = 24 * 3_600_000;

let app: MemoryApp;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  app = await createMemoryApp();
});

function getStartMs(ageDays: number): number {
  return MEMORY_APP_START_MS - ageDays * DAY_MS;
}

/** The week card is the last part of the list to load. */
async function openTrackList() {
  await renderApp(app);
  await screen.findByLabelText(/^Active on/);
}

function findRow(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function seedImprovedTrack(ageDays: number) {
  const { trackId } = await seedLineTrack(app.services, 'Canal', { startMs: getStartMs(30) });
  await seedLineSession(app.services, trackId, { startMs: getStartMs(ageDays), speedMps: 5 });
}

describe('the track list', () => {
  it('shows the empty state with Start and Import buttons on a fresh install', async () => {
    await renderApp(app);

    expect(await screen.findByText('No tracks yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start activity' })).toBeOnTheScreen();
    expect(screen.getByText('Import GPX')).toBeOnTheScreen();
  });

  it('shows the type, distance, session count, best time and last date', async () => {
    await seedImprovedTrack(20);
    await openTrackList();

    expect(
      await findRow('Canal, Run, 1.20 km, 2 sessions, best time 4:00, 21 Dec'),
    ).toBeOnTheScreen();
  });

  it('marks a best time of the last seven days as new', async () => {
    await seedImprovedTrack(6);
    await openTrackList();

    expect(await screen.findByText('New best')).toBeOnTheScreen();
  });

  it('shows no time for an imported route', async () => {
    await seedRoute(app.services, 'Pass', createLinePoints());
    await openTrackList();

    expect(await findRow('Pass, Hike, 1.20 km, imported, no time yet, Today')).toBeOnTheScreen();
  });

  it('loads the next page when the end of the list is near', async () => {
    for (let ageDays = 1; ageDays <= 11; ageDays++) {
      const session = { startMs: getStartMs(ageDays), distanceM: 100 };
      await seedLineTrack(app.services, `Track ${ageDays}`, session);
    }
    await openTrackList();

    expect(await findRow(/^Track 11,/)).toBeOnTheScreen();
  });
});

describe('the Start button', () => {
  beforeEach(async () => {
    await seedLineTrack(app.services, 'Canal');
    await openTrackList();
  });

  it('opens the recording setup', async () => {
    await pressControl('Start');

    expect(await screen.findByText('New activity')).toBeOnTheScreen();
  });

  it('is hidden during a recording', async () => {
    await act(() =>
      app.services.recorder.start({
        mode: 'free',
        activityType: 'run',
        trackId: null,
        isReversed: false,
      }),
    );

    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });
});

describe('the week card', () => {
  beforeEach(async () => {
    await seedLineTrack(app.services, 'Last Sunday', { startMs: getStartMs(7) });
    await seedLineTrack(app.services, 'Monday', { startMs: getStartMs(6) });
    await seedLineTrack(app.services, 'Saturday', { startMs: getStartMs(1) });
  });

  it('sums the sessions since Monday', async () => {
    await openTrackList();

    expect(await screen.findByLabelText('Distance 2.40 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Moving 0:10 h')).toBeOnTheScreen();
  });

  it('starts from zero when the app resumes in a new week', async () => {
    await openTrackList();
    await screen.findByLabelText('Distance 2.40 km');

    app.adapters.clock.advance(2 * DAY_MS);
    await act(async () => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
        listener('active');
      }
    });

    expect(await screen.findByLabelText('Distance 0.00 km')).toBeOnTheScreen();
  });
});
