import type { JSHandle, Locator, Page } from '@playwright/test';

import type { AthleteProgress } from '../../dev/preview/Athlete';
import type { Controls } from '../../dev/preview/controls';
import type { LaunchOptions, Preview } from '../../dev/preview/launchPreview';
import type { SampleRouteName } from '../../dev/samples/routes';

/** Sunday 10 January 2027, 09:41 UTC. */
export const TEST_START_MS = Date.UTC(2027, 0, 10, 9, 41);

const DEFAULT_OPTIONS: LaunchOptions = {
  library: 'sample',
  nowMs: TEST_START_MS,
  isClockManual: true,
  hasControlPanel: false,
};
const LAUNCH_TIMEOUT_MS = 100_000;

/** Drives the preview in one page. Functions passed to it run in the page, without closures. */
export class PreviewDriver {
  constructor(readonly page: Page) {}

  /** Launches the app and waits for its first screen. Call it once per test. */
  async open({ seed, ...options }: LaunchOptions = {}): Promise<void> {
    const json = JSON.stringify({ ...DEFAULT_OPTIONS, ...options });
    await this.page.addInitScript(`globalThis.previewTestOptions = { ...${json}, seed: ${seed} };`);
    await this.page.goto('/');
    await this.waitForApp();
  }

  /** Kills and relaunches the app. Data, time, controls and the athlete's position are kept. */
  async relaunch(): Promise<void> {
    await this.page.reload();
    await this.waitForApp();
  }

  async waitForApp(): Promise<void> {
    await this.getHandle();
    // The handle of the control panel has no text, and appears before the app's first screen.
    const appButtons = this.page.getByTestId('phone').getByRole('button');
    await appButtons.filter({ hasText: /./ }).first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Calls `callback` in the page. `argument` and the result must be serializable. */
  async run<Result, Argument = undefined>(
    callback: (preview: Preview, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const handle = await this.getHandle();
    return handle.evaluate(callback as (preview: Preview, argument: unknown) => Result, argument);
  }

  /** Lets `durationS` simulated seconds pass, with one fix and heading per second. */
  advance(durationS: number): Promise<void> {
    return this.run(({ simulator }, durationMs) => simulator.advance(durationMs), durationS * 1000);
  }

  setControls(controls: Partial<Controls>): Promise<void> {
    return this.run(({ simulator }, changes) => simulator.controls.setState(changes), controls);
  }

  /** Puts the athlete at the start of a generated route, also for a race on another track. */
  setRoute(name: SampleRouteName): Promise<void> {
    return this.run(
      ({ simulator, tools }, routeName) =>
        simulator.chooseRoute(tools.createSampleRoute(routeName)),
      name,
    );
  }

  moveAthlete(progress: Partial<AthleteProgress>): Promise<void> {
    return this.run(({ simulator }, changes) => simulator.moveAthlete(changes), progress);
  }

  /** Finds a visible control by its accessible name. Of several, the last is the topmost. */
  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  press(...query: Parameters<PreviewDriver['getControl']>): Promise<void> {
    return this.getControl(...query).click();
  }

  /** Finds visible text, which leaves out the screens below the current one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  private getHandle(): Promise<JSHandle<Preview>> {
    return this.page.evaluateHandle(() => globalThis.previewLaunch);
  }
}
