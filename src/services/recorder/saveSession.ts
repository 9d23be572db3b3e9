import { parseInput, trackNameSchema } from '../../domain/validation';
import type { Adapters } from '../adapters';
import { createTrackDraftFromSession, type SessionDraft } from '../library/drafts';
import type { RecordingWriter } from './RecordingWriter';
import type { TrackOption } from './savePreview';

/** Saves a draft of a `SavePreview` as a new track named `name`, or on an existing track. */
export type SaveRequest = { note: string } & (TrackOption | { name: string; draft: SessionDraft });

export async function saveSession(
  writer: RecordingWriter,
  { system, clock }: Pick<Adapters, 'system' | 'clock'>,
  request: SaveRequest,
): Promise<void> {
  const note = request.note.trim();
  const { draft } = request;
  if ('track' in request) {
    const trackId = request.track.id;
    const { isEligibleForBest } = request.result.attempt;
    const session = { ...draft.session, trackId, note, isEligibleForBest };
    return writer.save(trackId, { ...draft, session }, null);
  }

  const name = parseInput(trackNameSchema, request.name);
  const trackId = system.createUuid();
  const session = { ...draft.session, trackId, note, isEligibleForBest: true, isRace: false };
  const track = createTrackDraftFromSession(
    {
      id: trackId,
      name,
      activityType: session.activityType,
      createdAt: clock.now(),
      source: 'recorded',
    },
    draft,
  );
  return writer.save(trackId, { ...draft, session }, track);
}
