import { act } from '@testing-library/react-native';

import { pressControl } from './renderApp';

const TRANSITION_STEP_MS = 40;

function waitForStep() {
  return new Promise((resolve) => setTimeout(resolve, TRANSITION_STEP_MS));
}

/** Switches tabs and waits for the two chained timers after which the tab view sets its state. */
export async function openTab(name: string) {
  await pressControl(name, 'tab');
  await act(async () => {
    await waitForStep();
    await waitForStep();
  });
}
