// Usage: npm run -s replay -- FILE [--race BEST_FILE]
// Records a GPX file or a JSON array of fixes as a run, and prints the saved session as JSON.

import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { UserFacingError } from '../../src/domain/errors';
import type { Fix, Session } from '../../src/domain/model';
import { parseGpxFile } from '../../src/services/transfer/parseGpxFile';
import { createInputFile } from '../fakes/createFakeFiles';
import { createMemoryApp, deliverFixes, type MemoryApp } from '../fakes/createMemoryApp';
import { saveRecording, startRecording } from '../simulation/driveRecorder';

interface RaceSample {
  elapsedS: number;
  progressM: number;
  timeDeltaS: number | null;
  isOffRoute: boolean;
}

async function readFixes(path: string): Promise<Fix[]> {
  const bytes = readFileSync(path);
  if (path.endsWith('.json')) return JSON.parse(bytes.toString()) as Fix[];
  const { tracks } = await parseGpxFile(createInputFile(basename(path), bytes));
  return tracks
    .flatMap(({ points }) => points)
    .flatMap(({ t, lat, lon, ele }) =>
      t === null ? [] : [{ t, lat, lon, ele, accuracyM: null, speedMps: null }],
    );
}

function getRaceSample({ services }: MemoryApp, elapsedS: number): RaceSample {
  const session = services.recorder.store.getState().recording?.session;
  return {
    elapsedS,
    progressM: session?.race?.progressM ?? 0,
    timeDeltaS: session?.race?.comparison?.timeDeltaS ?? null,
    isOffRoute: (session?.guidance?.offRouteM ?? null) !== null,
  };
}

async function recordFile(
  app: MemoryApp,
  path: string,
  trackId: string | null,
): Promise<{ session: Session; samples: RaceSample[] }> {
  const fixes = await readFixes(path);
  if (fixes.length === 0) throw new UserFacingError(`${basename(path)} has no timed points.`);
  await startRecording(app, fixes[0].t, trackId === null ? {} : { mode: 'race', trackId });
  const samples: RaceSample[] = [];
  for (const fix of fixes) {
    await deliverFixes(app, [fix]);
    samples.push(getRaceSample(app, (fix.t - fixes[0].t) / 1000));
  }
  return { session: await saveRecording(app), samples };
}

async function runReplay(): Promise<object> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { race: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error('Usage: replay FILE [--race BEST_FILE]');
  const app = await createMemoryApp();
  const best = values.race ? (await recordFile(app, values.race, null)).session : null;
  const { session, samples } = await recordFile(app, positionals[0], best?.trackId ?? null);
  const { isEligibleForBest } = session;
  return {
    ...session,
    race: best && { routeDistanceM: best.distanceM, isEligibleForBest, samples },
  };
}

runReplay().then(
  (result) => console.log(JSON.stringify(result)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
