import { createInputFile } from '../../../dev/fakes/createFakeFiles';
import { createMemoryApp, deliverFixes } from '../../../dev/fakes/createMemoryApp';
import { createGpxText, type GpxTextOptions } from '../../../dev/fixtures/createGpxText';
import { FREE_RUN } from '../../../dev/simulation/driveRecorder';
import { createLoopPath } from '../../../dev/simulation/paths';
import { simulateFixes } from '../../../dev/simulation/simulateFixes';
import type { InputFile } from '../adapters';
import type { ActivityAnswer, ImportQueue } from './ImportQueue';

const LOOP = { path: createLoopPath(1000), speedMps: 4, noiseM: 2 };

function createRunFile(day: number, options?: GpxTextOptions): InputFile {
  const fixes = simulateFixes({ ...LOOP, startMs: Date.UTC(2026, 5, day), seed: day });
  return createInputFile(`${day}.gpx`, createGpxText(fixes, { name: `Day ${day}`, ...options }));
}

async function createQueue(): Promise<ImportQueue> {
  return (await createMemoryApp()).services.importQueue;
}

function getStatuses(queue: ImportQueue): string[] {
  return queue.store.getState().results.map(({ status }) => status);
}

/** Gives `answer` to every question, and returns the growing list of the tracks asked about. */
function answerQuestions(queue: ImportQueue, answer: ActivityAnswer): string[] {
  const trackNames: string[] = [];
  queue.store.subscribe(({ question }) => {
    if (question === null) return;
    trackNames.push(question.trackName);
    queue.answerQuestion(answer);
  });
  return trackNames;
}

describe('files', () => {
  it('continues after a bad file', async () => {
    const queue = await createQueue();

    await queue.importFiles([createInputFile('bad.gpx', 'text'), createRunFile(1)]);

    expect(getStatuses(queue)).toEqual(['failed', 'imported']);
  });

  it('keeps finished files and skips the rest on cancel', async () => {
    const queue = await createQueue();
    queue.store.subscribe(({ results }) => results.length === 1 && queue.cancelImport());

    await queue.importFiles([createRunFile(1), createRunFile(2), createRunFile(3)]);

    expect(getStatuses(queue)).toEqual(['imported', 'cancelled', 'cancelled']);
  });

  it('appends a file that arrives during an import', async () => {
    const queue = await createQueue();

    void queue.importFiles([createRunFile(1)]);
    await queue.importFiles([createRunFile(2)]);

    expect(getStatuses(queue)).toEqual(['imported', 'imported']);
  });

  it('releases the temporary copy of a cancelled file', async () => {
    const queue = await createQueue();
    const file = { ...createRunFile(2), release: jest.fn() };

    const completion = queue.importFiles([createRunFile(1), file]);
    queue.cancelImport();
    await completion;

    expect(file.release).toHaveBeenCalledTimes(1);
  });

  it('loses no fix of a recording that runs meanwhile', async () => {
    const app = await createMemoryApp();
    const { recorder, importQueue } = app.services;
    const fixes = simulateFixes({ ...LOOP, startMs: app.adapters.clock.now() });
    await recorder.start(FREE_RUN);

    await Promise.all([
      importQueue.importFiles([createRunFile(1), createRunFile(2)]),
      deliverFixes(app, fixes),
    ]);
    await recorder.flush();

    const recordedPoints = await app.sql.query('SELECT 1 FROM track_points WHERE accuracyM > 0');
    expect(recordedPoints).toHaveLength(fixes.length);
  });
});

describe('activity type', () => {
  it.each([
    [true, ['Day 1']],
    [false, ['Day 1', 'Day 3']],
  ])(
    'asks only as needed when appliesToRemainingFiles is %s',
    async (appliesToRemainingFiles, expected) => {
      const queue = await createQueue();
      const trackNames = answerQuestions(queue, { activityType: 'hike', appliesToRemainingFiles });

      await queue.importFiles([
        createRunFile(1, { type: null }),
        createRunFile(2),
        createRunFile(3, { type: null }),
      ]);

      expect(trackNames).toEqual(expected);
    },
  );

  it('cancels the file when the question is cancelled', async () => {
    const queue = await createQueue();
    queue.store.subscribe(({ question }) => question && queue.cancelImport());

    await queue.importFiles([createRunFile(1, { type: null })]);

    expect(getStatuses(queue)).toEqual(['cancelled']);
  });
});

describe('repeats', () => {
  it('offers 50 runs of one loop as one group under the oldest', async () => {
    const queue = await createQueue();

    await queue.importFiles(Array.from({ length: 50 }, (_, index) => createRunFile(50 - index)));

    const { offers } = queue.store.getState();
    expect(offers.map(({ target, repeats }) => [target.name, repeats.length])).toEqual([
      ['Day 1', 49],
    ]);
  });

  it('does not offer a session that the library already has', async () => {
    const queue = await createQueue();
    await queue.importFiles([createRunFile(1)]);

    await queue.importFiles([createRunFile(1)]);

    expect(queue.store.getState().offers).toEqual([]);
  });
});
