import type { PreviewDriver } from './PreviewDriver';

type OpenOptions = Parameters<PreviewDriver['open']>[0];

export async function openSetup(preview: PreviewDriver, options?: OpenOptions) {
  await preview.open(options);
  await preview.press(/^Start( activity)?$/);
}

/** Starts a free recording and lets it run for `durationS`. */
export async function recordFreely(
  preview: PreviewDriver,
  durationS: number,
  options?: OpenOptions,
) {
  await openSetup(preview, options);
  await preview.getControl('Free recording', 'radio').waitFor();
  await preview.press('Start');
  await preview.getControl('Stop').waitFor();
  await preview.advance(durationS);
}

export async function openRaceSetup(
  preview: PreviewDriver,
  trackName: string,
  options?: OpenOptions,
) {
  await preview.open(options);
  await preview.press(new RegExp(`^${trackName}`));
  await preview.press('Race this track');
}

/** Races the sample track Lake loop for `durationS`. */
export async function raceLakeLoop(preview: PreviewDriver, speedMps: number, durationS: number) {
  await openRaceSetup(preview, 'Lake loop', { controls: { speedMps } });
  await preview.press('Start race');
  await preview.getControl('Start anyway').waitFor();
  await preview.advance(durationS);
}
