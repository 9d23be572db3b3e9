import { screen } from '@testing-library/react-native';

import { createMemoryApp } from '../../../dev/fakes/createMemoryApp';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import {
  type LineSession,
  seedLineSession,
  seedLineTrack,
} from '../../../dev/testing/seedLineTrack';
import { findChart, tapChart } from '../../../dev/testing/sessionSteps';

const TITLE = 'Best time over time';
const FASTER_SESSION = { startMs: Date.UTC(2027, 0, 8, 8), speedMps: 5 };

async function openTrack(...laterSessions: LineSession[]) {
  const app = await createMemoryApp();
  const { trackId } = await seedLineTrack(app.services, 'Loop');
  for (const session of laterSessions) await seedLineSession(app.services, trackId, session);
  await renderApp(app);
  await pressControl(/^Loop/);
  await screen.findAllByRole('button', { name: /^Session, / });
}

describe('the best time card', () => {
  it('names the time to beat after one session', async () => {
    await openTrack();

    expect(await screen.findByText('5:00 is the time to beat')).toBeOnTheScreen();
  });

  it('shows the improvement since the first session', async () => {
    await openTrack(FASTER_SESSION);

    expect(await screen.findByText('1:00 faster')).toBeOnTheScreen();
  });

  it('opens the session of a tapped dot', async () => {
    await openTrack(FASTER_SESSION);
    await findChart(TITLE);

    await tapChart(TITLE, 1, 1);

    await findChart('Speed');
    expect(screen.getByLabelText('Moving time 4:00')).toBeOnTheScreen();
  });
});
