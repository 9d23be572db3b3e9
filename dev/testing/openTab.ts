import { pressControl, waitForTabTransition } from './renderApp';

export async function openTab(name: string) {
  await pressControl(name, 'tab');
  await waitForTabTransition();
}
