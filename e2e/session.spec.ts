import {
  chooseAction,
  compareSession,
  dragAcrossChart,
  getChart,
  openSession,
  scrollToCard,
} from './support/sessionSteps';
import { expect, test } from './support/test';

test.beforeEach(async ({ preview }) => {
  await preview.open();
  await openSession(preview, 'Lake loop');
});

test('overlays a compared session on the four diagrams', async ({ preview, page }) => {
  await compareSession(preview);

  await expect(page.getByTestId('dashed-line')).toHaveCount(4);
});

test('moves the cursor without changing the drawn series', async ({ preview }) => {
  const chart = getChart(preview, 'Speed');
  const markup = await chart.innerHTML();

  await dragAcrossChart(chart, 0.2, 0.5);

  await expect(preview.getText(/^at 2\.6\d km$/)).toBeVisible();
  expect(await chart.innerHTML()).toBe(markup);
});

test('scrolls the page with a vertical swipe that starts on a diagram', async ({
  preview,
  page,
}) => {
  await scrollToCard(preview, 'Elevation profile');
  const chart = getChart(preview, 'Speed');
  const { x, y } = (await chart.boundingBox())!;
  const devtools = await page.context().newCDPSession(page);

  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let offset = 20; offset <= 200; offset += 20) {
    const touchPoints = [{ x, y: y - offset }];
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(y - 100);
  await expect(preview.getText(/^at \d/)).toBeHidden();
});

test('keeps an edited note across a relaunch', async ({ preview }) => {
  await preview.getControl('Note', 'textbox').fill('New shoes');
  await preview.press('Back');
  await preview.getControl('Race this track').waitFor();

  await preview.relaunch();
  await openSession(preview, 'Lake loop');

  await expect(preview.getControl('Note', 'textbox')).toHaveValue('New shoes');
});

test('trims the second half of a session by dragging the end handle', async ({ preview }) => {
  await chooseAction(preview, 'Trim');
  await dragAcrossChart(getChart(preview, 'Speed over'), 1, 0.5);

  await preview.press('Trim');
  await preview.press('Trim session');

  await expect(preview.page.getByLabel(/^Moving time 13:0\d$/)).toBeVisible();
  await expect(preview.getText('Not counted for best time')).toBeVisible();
});
