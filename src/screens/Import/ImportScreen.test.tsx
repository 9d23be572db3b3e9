import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInputFile } from '../../../dev/fakes/createFakeFiles';
import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { createGpxText, type GpxTextOptions } from '../../../dev/fixtures/createGpxText';
import { createLoopPath } from '../../../dev/simulation/paths';
import { seedTrack } from '../../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { dumpTables } from '../../../dev/testing/transferHelpers';
import type { TrackSummary } from '../../domain/model';
import type { InputFile } from '../../services/adapters';

const LOOP = { path: createLoopPath(1000), speedMps: 4 };
const LOOP_POINTS = toTrackPoints(simulateFixes(LOOP));

function createRunFile(options?: GpxTextOptions): InputFile {
  const fixes = simulateFixes({ ...LOOP, startMs: Date.UTC(2026, 5, 1) });
  return createInputFile('run.gpx', createGpxText(fixes, options));
}

/** Runs `action`, and waits until the import has finished or asks a question. */
function driveImport({ services }: MemoryApp, action: () => void): Promise<void> {
  return act(
    () =>
      new Promise<void>((resolve) => {
        services.importQueue.store.subscribe(({ phase, question }) => {
          if (phase === 'finished' || question !== null) resolve();
        });
        action();
      }),
  );
}

async function pickFile(app: MemoryApp, file: InputFile): Promise<void> {
  app.adapters.files.nextPick = [file];
  const buttons = await screen.findAllByRole('button', { name: 'Import GPX' });
  await driveImport(app, () => fireEvent.press(buttons[0]));
}

function listTracks({ services }: MemoryApp): Promise<TrackSummary[]> {
  return services.tracks.listTracks({ offset: 0, limit: 10 });
}

async function renderAppWithLoop(): Promise<MemoryApp> {
  const app = await createMemoryApp();
  const { trackId } = await seedTrack(app.services, 'Loop', LOOP_POINTS);
  const spring = { name: 'Spring', category: 'water', note: 'Cold' } as const;
  await app.services.waypoints.addWaypoint({ trackId }, LOOP_POINTS[50], spring);
  await renderApp(app);
  return app;
}

async function renderEmptyApp(): Promise<MemoryApp> {
  const app = await createMemoryApp();
  await renderApp(app);
  return app;
}

describe('Import', () => {
  it('makes a new track with the same points and waypoints from an export', async () => {
    const app = await renderAppWithLoop();
    await pressControl(/^Loop/);
    await pressControl('More actions');
    await pressControl('Export GPX');
    await pressControl('Share GPX file');
    await waitFor(() => expect(screen.queryByText('Share GPX file')).toBeNull());
    await pressControl('Back');
    const [{ name, text }] = app.adapters.files.sharedFiles;

    await pickFile(app, createInputFile(name, text));
    await pressControl('Done');

    await waitFor(() => expect(screen.getAllByRole('button', { name: /^Loop/ })).toHaveLength(2));
    const copy = (await listTracks(app)).find(({ source }) => source === 'imported')!;
    expect(await app.services.sessions.getPoints(copy.bestSessionId!)).toHaveLength(
      LOOP_POINTS.length,
    );
    expect(await app.services.waypoints.listWaypoints({ trackId: copy.id })).toMatchObject([
      { name: 'Spring', category: 'water', note: 'Cold' },
    ]);
  });

  it('refuses a text file named .gpx and creates no record', async () => {
    const app = await renderEmptyApp();

    await pickFile(app, createInputFile('notes.gpx', 'milk, eggs, bread'));

    expect(await screen.findByText('No track points found')).toBeOnTheScreen();
    expect(Object.values(await dumpTables(app)).flat()).toEqual([]);
  });

  it('imports a file that another app opens with Retrace', async () => {
    const app = await renderEmptyApp();

    await driveImport(app, () => app.adapters.files.openFile(createRunFile()));

    expect(await screen.findByText('1 file imported')).toBeOnTheScreen();
  });

  it('reads a UTF-16 file', async () => {
    const app = await renderEmptyApp();
    const text = `\ufeff${createGpxText(LOOP_POINTS, { name: '東京' })}`;

    await pickFile(app, createInputFile('run.gpx', new Uint8Array(Buffer.from(text, 'utf16le'))));

    expect(await screen.findByRole('button', { name: /^東京/ })).toBeOnTheScreen();
  });

  it('uses the chosen activity for a file that names none', async () => {
    const app = await renderEmptyApp();
    await pickFile(app, createRunFile({ type: null }));

    await pressControl('Hike', 'radio');
    await driveImport(app, () => fireEvent.press(screen.getByRole('button', { name: 'Continue' })));

    expect(await screen.findByText(/^Hike · /)).toBeOnTheScreen();
  });

  it('stops at Cancel', async () => {
    const app = await renderEmptyApp();
    const file = createRunFile();
    let finishLoading = (): void => {};
    const loading = new Promise<void>((resolve) => (finishLoading = resolve));
    async function* readChunks(): AsyncIterable<Uint8Array> {
      await loading;
      yield* file.readChunks();
    }
    app.adapters.files.nextPick = [{ ...file, readChunks }];
    await pressControl('Import GPX');

    await pressControl('Cancel');
    await driveImport(app, finishLoading);

    expect(await screen.findByText('Import cancelled')).toBeOnTheScreen();
    expect(await listTracks(app)).toEqual([]);
  });

  it('says that the storage is full', async () => {
    const app = await renderEmptyApp();
    app.adapters.databaseFaults.remainingWriteCount = 2;

    await pickFile(app, createRunFile());

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });

  it('adds a repeat to its track when the offer is accepted', async () => {
    const app = await renderAppWithLoop();
    await pickFile(app, createRunFile());
    await screen.findByText('This looks like Loop. Add it as a session?');

    await pressControl('Add as session');

    await screen.findByText('Added 1 session to Loop');
    expect(await listTracks(app)).toMatchObject([{ name: 'Loop', sessionCount: 2 }]);
  });

  it('keeps a repeat as a new track without a tap on the offer', async () => {
    const app = await renderAppWithLoop();
    await pickFile(app, createRunFile());
    await screen.findByText('This looks like Loop. Add it as a session?');

    await pressControl('Done');

    expect(await screen.findByRole('button', { name: /^Morning run/ })).toBeOnTheScreen();
  });
});
