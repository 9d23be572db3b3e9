import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryApp } from '../../../dev/fakes/createMemoryApp';
import { openSetup } from '../../../dev/testing/recordingSteps';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

let timestamp = 0;

/** Taps a button at a fixed screen position, `delayMs` after the previous tap. */
async function tapButton(name: string, delayMs: number) {
  timestamp += delayMs;
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent(button, 'pressIn', { nativeEvent: { pageX: 150, pageY: 770, timestamp } });
  await pressControl(name);
}

beforeEach(async () => {
  await renderApp(await createMemoryApp());
  await openSetup();
  await tapButton('Start', 5000);
});

it('keeps recording when the second tap on Start lands on Pause', async () => {
  await tapButton('Pause', 200);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('stays paused after a double tap on Pause', async () => {
  await tapButton('Pause', 1000);
  await tapButton('Resume', 200);

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});
