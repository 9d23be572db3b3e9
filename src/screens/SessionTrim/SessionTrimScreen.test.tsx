import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { createLinePath } from '../../../dev/simulation/paths';
import { seedTrack } from '../../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { pressControl } from '../../../dev/testing/renderApp';
import {
  createLinePoints,
  seedLineSession,
  seedLineTrack,
} from '../../../dev/testing/seedLineTrack';
import { chooseAction, dragAcrossChart, openSession } from '../../../dev/testing/sessionSteps';

/** Six minutes at 4 m/s and then two minutes at 14 m/s, so the run is the first three quarters. */
const RUN_AND_DRIVE = toTrackPoints(
  simulateFixes({
    path: createLinePath(4000),
    speedMps: (elapsedS) => (elapsedS <= 360 ? 4 : 14),
    durationS: 480,
  }),
);

async function openTrim(app: MemoryApp, rowName?: RegExp) {
  await openSession(app, rowName);
  await chooseAction('Trim');
  await screen.findByRole('slider', { name: 'End' });
}

async function openRunAndDrive() {
  const app = await createMemoryApp();
  const { session } = await seedTrack(app.services, 'Loop', RUN_AND_DRIVE);
  await openTrim(app);
  return { app, session };
}

async function cutDrive() {
  await dragAcrossChart('Trim', 1, 0.75);
  await screen.findByLabelText('Moving time: After 6:00, Before 8:00, change −2:00');
}

describe('Trim', () => {
  it('is disabled until an edge has moved', async () => {
    await openRunAndDrive();

    expect(screen.getByRole('button', { name: 'Trim' })).toBeDisabled();
  });

  it('previews the new figures', async () => {
    await openRunAndDrive();

    await cutDrive();

    expect(screen.getByLabelText(/^Max km\/h: After 14\.4, Before 50\.4/)).toBeOnTheScreen();
  });

  it('shows the figures of the run alone after the drive is cut', async () => {
    await openRunAndDrive();
    await cutDrive();

    await pressControl('Trim');
    await pressControl('Trim session');

    expect(await screen.findByLabelText('Moving time 6:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Max speed 14.4 km/h')).toBeOnTheScreen();
    expect(await screen.findByRole('img', { name: /^Speed.*over 1\.4\d km/ })).toBeOnTheScreen();
  });

  it('says what is removed, and that the route changes with the session that defined it', async () => {
    await openRunAndDrive();
    await cutDrive();

    await pressControl('Trim');

    expect(screen.getByText(/the last 2:00 \(1\.6\d km\).*route changes too/)).toBeOnTheScreen();
  });

  it('warns when the session will no longer count for the best time', async () => {
    const app = await createMemoryApp();
    const { trackId } = await seedLineTrack(app.services, 'Loop');
    await seedLineSession(app.services, trackId, { startMs: Date.UTC(2027, 0, 4, 8) });
    await openTrim(app, /^Session, Mon 4 Jan/);
    await dragAcrossChart('Trim', 1, 0.5);

    await pressControl('Trim');

    expect(screen.getByText(/for good\. The session will no longer count/)).toBeOnTheScreen();
  });

  it('moves an edge with its step buttons', async () => {
    await openRunAndDrive();

    await pressControl('Start later');

    expect(await screen.findByLabelText(/^Moving time: After 7:55/)).toBeOnTheScreen();
  });

  it('moves an edge with a screen reader', async () => {
    await openRunAndDrive();
    const handle = screen.getByRole('slider', { name: 'End' });

    await act(async () =>
      fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
    );

    await screen.findByLabelText(/^Moving time: After 7:55/);
    expect(handle).toHaveAccessibilityValue({ text: '7:55' });
  });

  it('keeps every point when the write fails midway', async () => {
    const { app, session } = await openRunAndDrive();
    await cutDrive();
    app.adapters.databaseFaults.remainingWriteCount = 1;

    await pressControl('Trim');
    await pressControl('Trim session');

    await screen.findByText('Nothing was changed');
    expect(await app.services.sessions.getPoints(session.id)).toHaveLength(RUN_AND_DRIVE.length);
  });

  it('explains that a session of two points is too short', async () => {
    const app = await createMemoryApp();
    const points = createLinePoints();
    await seedTrack(app.services, 'Loop', [points[0], points[30]]);
    await openSession(app);

    await chooseAction('Trim');

    expect(await screen.findByText('Too short to trim')).toBeOnTheScreen();
  });
});
