import type { Locator } from '@playwright/test';

import type { PreviewDriver } from './PreviewDriver';

/** Opens a track's session from the Tracks list. Index 0 is the latest session. */
export async function openSession(preview: PreviewDriver, trackName: string, index = 0) {
  await preview.press(new RegExp(`^${trackName}`));
  await preview.page
    .getByRole('button', { name: /^Session, / })
    .nth(index)
    .click();
  await preview.getControl('Time development', 'heading').waitFor();
}

/** Compares the open session with the option at `index` of the picker. */
export async function compareSession(preview: PreviewDriver, index = 0) {
  await preview.press('Compare');
  await preview.page.getByRole('radio').nth(index).click();
  await preview.page.getByRole('dialog').waitFor({ state: 'detached' });
  await preview.getText(/^vs |No shared stretch/).waitFor();
}

export async function chooseAction(preview: PreviewDriver, label: string) {
  await preview.press('More actions');
  await preview.press(label);
  await preview.getControl('Session', 'dialog').waitFor({ state: 'detached' });
}

export function getChart(preview: PreviewDriver, title: string): Locator {
  return preview.getControl(new RegExp(`^${title}`), 'img');
}

export async function scrollToCard(preview: PreviewDriver, title: string) {
  await preview.getControl(title, 'heading').evaluate((heading) => {
    heading.style.scrollMarginTop = '22px';
    heading.scrollIntoView();
  });
}

/** Drags across a chart between two fractions of its width. */
export async function dragAcrossChart(chart: Locator, fromFraction: number, toFraction: number) {
  await chart.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await chart.boundingBox())!;
  const { mouse } = chart.page();
  await mouse.move(x + width * fromFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * toFraction, y + height / 2, { steps: 12 });
  await mouse.up();
}
