import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryApp, type MemoryApp } from '../../dev/fakes/createMemoryApp';
import { createLoopPath } from '../../dev/simulation/paths';
import { seedSession, seedTrack } from '../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../dev/simulation/simulateFixes';
import { pressControl, renderApp } from '../../dev/testing/renderApp';
import type { TrackPoint } from '../domain/model';

function createRun(day: number, speedMps: number): TrackPoint[] {
  const startMs = Date.UTC(2027, 0, day, 8);
  return toTrackPoints(simulateFixes({ path: createLoopPath(600), speedMps, startMs }));
}

/** Opens the sheet for a track whose best session is on 3 January and whose latest is on 5 January. */
async function openExportSheet(): Promise<MemoryApp> {
  const app = await createMemoryApp();
  const { trackId } = await seedTrack(app.services, 'Lake loop', createRun(3, 4));
  await seedSession(app.services, trackId, createRun(5, 3));
  await renderApp(app);
  await pressControl(/^Lake loop/);
  await pressControl('More actions');
  await pressControl('Export GPX');
  return app;
}

async function shareFile(): Promise<void> {
  await pressControl('Share GPX file');
  await waitFor(() => expect(screen.queryByText('Share GPX file')).toBeNull());
}

describe('ExportSheet', () => {
  it('exports the best session by default', async () => {
    const { adapters } = await openExportSheet();

    await shareFile();

    expect(adapters.files.sharedFiles).toMatchObject([
      { name: 'lake-loop-2027-01-03.gpx', mimeType: 'application/gpx+xml' },
    ]);
  });

  it('exports the chosen session', async () => {
    const { adapters } = await openExportSheet();

    await pressControl(/5 Jan/, 'radio');
    await shareFile();

    expect(adapters.files.sharedFiles[0].text).toContain('<time>2027-01-05T08:00:00.000Z</time>');
  });

  it('shows why the file was not written', async () => {
    const { adapters } = await openExportSheet();
    adapters.files.shareFile = () => Promise.reject(new Error('ENOSPC'));

    await pressControl('Share GPX file');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });
});
