import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import type { Fix } from '../../src/domain/model';
import { deliverFixes, type MemoryApp } from '../fakes/createMemoryApp';
import { FakeMapView } from '../fakes/FakeMapView';

const TRANSITION_STEP_MS = 40;

/** Waits for the two chained timers after which the tab view sets its state. */
export async function waitForTabTransition() {
  const waitForStep = () => new Promise((resolve) => setTimeout(resolve, TRANSITION_STEP_MS));
  await act(() => waitForStep().then(waitForStep));
}

/** Renders the whole app and waits for its first screen. */
export async function renderApp({ services }: MemoryApp) {
  render(<App services={services} MapView={FakeMapView} />);
  await screen.findAllByRole('button', { name: /SOS/ });
  await waitForTabTransition();
}

/** Waits for an enabled control and presses it. Of several matches, the last is the topmost. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls[controls.length - 1]));
}

export async function typeText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function replayFixes(app: MemoryApp, fixes: readonly Fix[]) {
  await act(() => deliverFixes(app, fixes));
}
