import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from './renderApp';

/** Opens Recording setup from the Tracks tab. */
export async function openSetup() {
  await pressControl(/^Start( activity)?$/);
  await screen.findByText('New activity');
}

export async function startFreeRecording(activityLabel = 'Run') {
  await openSetup();
  await pressControl(activityLabel, 'radio');
  await screen.findByText('Looking for GPS');
  await pressControl('Start');
  await screen.findByRole('button', { name: 'Stop' });
}

export async function startRace(trackName: string) {
  await pressControl(new RegExp(`^${trackName}`));
  await pressControl('Race this track');
  await pressControl('Start race');
  await screen.findByRole('button', { name: 'Start anyway' });
}

/** Stops and saves, as a new track when `name` is given, and waits for Session detail. */
export async function stopAndSave(name?: string) {
  await pressControl('Stop');
  if (name !== undefined) await typeText('Track name', name);
  await pressControl('Save');
  await screen.findByLabelText(/^Calories/);
}
