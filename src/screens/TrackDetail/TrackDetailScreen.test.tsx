import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { FakeMapView } from '../../../dev/fakes/FakeMapView';
import { seedRoute } from '../../../dev/simulation/seedLibrary';
import { pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';
import {
  createLinePoints,
  type LineSession,
  seedLineSession,
  seedLineTrack,
} from '../../../dev/testing/seedLineTrack';

const FIRST_SESSION: LineSession = { startMs: Date.UTC(2027, 0, 1, 12), climbM: 120 };
const ROUTE = createLinePoints(FIRST_SESSION);

let app: MemoryApp;
let trackId: string;

beforeEach(async () => {
  app = await createMemoryApp();
  ({ trackId } = await seedLineTrack(app.services, 'Canal', FIRST_SESSION));
});

function addSession(dayOfMonth: number, session: LineSession) {
  const startMs = Date.UTC(2027, 0, dayOfMonth, 12);
  return seedLineSession(app.services, trackId, { startMs, ...session });
}

function addSpring() {
  const details = { name: 'Spring', category: 'water', note: '' } as const;
  return app.services.waypoints.addWaypoint({ trackId }, ROUTE[0], details);
}

async function openTrack(name = 'Canal') {
  await renderApp(app);
  await pressControl(new RegExp(`^${name},`));
  await screen.findByText('Touch and hold the map to add one.');
  // FlashList renders once more in the frame after its first layout.
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

async function chooseAction(label: string) {
  await openTrack();
  await pressControl('More actions');
  await pressControl(label);
}

async function fireMapEvent(eventName: 'longPress' | 'waypointPress', argument: unknown) {
  const map = await waitFor(() => screen.UNSAFE_getByType(FakeMapView));
  await act(async () => fireEvent(map, eventName, argument));
}

function listSessionLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /^Session,/ })
    .map((row) => row.props.accessibilityLabel);
}

describe('sessions', () => {
  it('marks the best session', async () => {
    await addSession(2, { speedMps: 5 });
    await openTrack();

    expect(listSessionLabels()).toEqual([
      'Session, Sat 2 Jan, 4:00, best time',
      'Session, Fri 1 Jan, 5:00',
    ]);
  });

  it('shows the difference from the best time', async () => {
    await addSession(2, { speedMps: 5 });
    await openTrack();

    expect(screen.getByText('+1:00')).toBeOnTheScreen();
  });

  it('marks an ineligible session as not counted', async () => {
    await addSession(2, { speedMps: 5, isEligibleForBest: false });
    await openTrack();

    expect(screen.getByRole('button', { name: /Sat 2 Jan/ })).toHaveTextContent(/Not counted/);
  });

  it('shows the elevation profile of a track without sessions', async () => {
    await seedRoute(app.services, 'Pass', ROUTE);
    await openTrack('Pass');

    expect(await screen.findByText('Highest point')).toBeOnTheScreen();
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  describe('of which there are eight', () => {
    beforeEach(async () => {
      for (let day = 2; day <= 8; day++) await addSession(day, { speedMps: 3 });
      await openTrack();
    });

    it('lists the five latest and the best', () => {
      expect(listSessionLabels().slice(4)).toEqual([
        'Session, Mon 4 Jan, 6:40',
        'Session, Fri 1 Jan, 5:00, best time',
      ]);
    });

    it('lists all on request', async () => {
      await pressControl('Show all 8 sessions');

      expect(listSessionLabels()).toHaveLength(8);
    });
  });
});

describe('renaming', () => {
  it('shows the new name in the list after going back', async () => {
    await chooseAction('Rename');

    await typeText('Name', 'Towpath');
    await pressControl('Save name');
    await screen.findByRole('heading', { name: 'Towpath' });
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Towpath,/ })).toBeOnTheScreen();
  });

  it.each([
    [' ', 'Enter a name.'],
    ['a'.repeat(81), 'Use 80 characters or fewer.'],
  ])('explains invalid name %#', async (name, expectedMessage) => {
    await chooseAction('Rename');

    await typeText('Name', name);
    await pressControl('Save name');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the typed name when the write fails', async () => {
    await chooseAction('Rename');
    app.adapters.databaseFaults.remainingWriteCount = 0;

    await typeText('Name', 'Towpath');
    await pressControl('Save name');

    expect(await screen.findByText('Name not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Towpath');
  });
});

describe('deleting', () => {
  it('names what will be deleted', async () => {
    await addSession(2, {});
    await addSpring();

    await chooseAction('Delete');

    expect(screen.getByText(/“Canal” .* its 2 sessions and 1 waypoint\./)).toBeOnTheScreen();
  });

  it('returns to the list without the track', async () => {
    await chooseAction('Delete');

    await pressControl('Delete track');

    expect(await screen.findByText('No tracks yet')).toBeOnTheScreen();
  });

  it('keeps the track after Cancel', async () => {
    await chooseAction('Delete');

    await pressControl('Cancel');

    expect(await app.services.tracks.getTrack(trackId)).not.toBeNull();
  });

  it('shows a failed write in the dialog', async () => {
    await chooseAction('Delete');
    app.adapters.databaseFaults.remainingWriteCount = 0;

    await pressControl('Delete track');

    expect(await screen.findByText('Nothing was changed')).toBeOnTheScreen();
  });

  it('explains that an opened track no longer exists', async () => {
    await renderApp(app);
    await screen.findByText('Canal');
    await app.services.tracks.deleteTrack(trackId);

    await pressControl(/^Canal,/);

    expect(await screen.findByText('This track is gone')).toBeOnTheScreen();
  });
});

describe('waypoints', () => {
  it('adds one at a long press, with the elevation of the route', async () => {
    await openTrack();
    const { lat, lon } = ROUTE[30];

    await fireMapEvent('longPress', { lat, lon });
    await typeText('Name', 'Spring');
    await pressControl('Water', 'radio');
    await pressControl('Save waypoint');

    expect(await screen.findByRole('button', { name: 'Spring, Water, 660 m' })).toBeOnTheScreen();
    expect(await app.services.waypoints.listWaypoints({ trackId })).toMatchObject([{ lat, lon }]);
  });

  it('opens one from its marker', async () => {
    await addSpring();
    await openTrack();
    const [waypoint] = await app.services.waypoints.listWaypoints({ trackId });

    await fireMapEvent('waypointPress', waypoint);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring');
  });

  it('edits one from its row', async () => {
    await addSpring();
    await openTrack();

    await pressControl(/^Spring, Water, 600 m/);
    await typeText('Name', 'Fountain');
    await pressControl('Save waypoint');

    expect(await screen.findByText('Fountain')).toBeOnTheScreen();
  });

  it('deletes one after a confirmation', async () => {
    await addSpring();
    await openTrack();

    await pressControl(/^Spring, Water, 600 m/);
    await pressControl('Delete waypoint');
    await pressControl('Delete');

    expect(await screen.findByText('No waypoints yet')).toBeOnTheScreen();
  });
});
