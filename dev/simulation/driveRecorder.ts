// Operates the recorder as the screens do, for tests, tools and benchmarks.

import type { Fix, Session } from '../../src/domain/model';
import type { RecordingPlan } from '../../src/domain/recording/RecordingPlan';
import type { SessionView } from '../../src/services/recorder/RecordingView';
import { deliverFixes, type MemoryApp } from '../fakes/createMemoryApp';

export const FREE_RUN: RecordingPlan = {
  activityType: 'run',
  mode: 'free',
  trackId: null,
  isReversed: false,
};

/** Starts a session at `startMs`. A race starts as after "Start anyway". */
export async function startRecording(
  { adapters, services }: MemoryApp,
  startMs: number,
  plan: Partial<RecordingPlan> = {},
): Promise<void> {
  adapters.clock.setNow(startMs);
  await services.recorder.start({ ...FREE_RUN, ...plan });
  await services.recorder.startSession();
}

/** Starts a session at the first of `fixes` and delivers them all. */
export async function recordFixes(
  app: MemoryApp,
  fixes: readonly Fix[],
  plan: Partial<RecordingPlan> = {},
): Promise<void> {
  await startRecording(app, fixes[0].t, plan);
  await deliverFixes(app, fixes);
}

/** Saves the whole recording on the raced or navigated track, or else as a new track. */
export async function saveRecording({ services }: MemoryApp, name = 'Replay'): Promise<Session> {
  const preview = await services.recorder.getSavePreview();
  if (preview === null) throw new Error('Nothing was recorded.');
  const { draft, onTrack, isRecognized } = preview;
  await services.recorder.save({
    ...(onTrack && !isRecognized ? onTrack : { name, draft }),
    note: '',
  });
  const session = await services.sessions.getSession(draft.session.id);
  if (session === null) throw new Error(`Session ${draft.session.id} was not stored.`);
  return session;
}

export function getSessionView({ services }: MemoryApp): SessionView {
  const session = services.recorder.store.getState().recording?.session;
  if (!session) throw new Error('No session is active.');
  return session;
}
