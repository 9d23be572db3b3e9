import { describeError } from '../../domain/errors';
import { formatCount } from '../../domain/format';
import { GpxFileError } from '../../domain/gpx/GpxDocument';
import type { TimingFault } from '../../domain/gpx/SessionPointBuilder';
import type { ImportedFile, ImportedTrack } from '../../services/transfer/GpxImporter';
import type { FileResult, ImportState } from '../../services/transfer/ImportQueue';

const MAX_QUOTE_LENGTH = 40;

const TIMING_FAULT_CAUSES: Record<TimingFault, string> = {
  untimed: 'the file has no times',
  partlyTimed: 'too many points have no time',
  invalidDates: 'the recording device’s clock was not set',
  unordered: 'the times are out of order',
  noDuration: 'no time passes between its points',
  longGap: 'its points are more than a month apart',
  tooFast: 'the times give impossible speeds',
};

export interface TrackItem {
  kind: 'track';
  imported: ImportedTrack;
  notes: string[];
  /** The name of the track that took over this one's session. */
  mergedIntoName: string | null;
}

type ItemContent =
  | TrackItem
  | { kind: 'failed'; title: string; reason: string }
  | { kind: 'cancelled' | 'importing' | 'waiting' };

export type ListItem = ItemContent & { key: string; fileName: string };

function getTrackNotes({ timingFault, unreadableTime, isDuplicate }: ImportedTrack): string[] {
  if (isDuplicate) return ['You already have this session, so Progress counts it once.'];
  if (timingFault === null) return [];
  const cause =
    unreadableTime === null
      ? TIMING_FAULT_CAUSES[timingFault]
      : `times such as “${unreadableTime.slice(0, MAX_QUOTE_LENGTH)}” are not in the form 2026-06-01T08:00:00Z`;
  return [`Saved as a route without a time, because ${cause}.`];
}

function getFileNotes({ invalidPointCount, invalidElevationCount }: ImportedFile): string[] {
  const notes: string[] = [];
  if (invalidPointCount > 0) {
    notes.push(`Skipped ${formatCount(invalidPointCount, 'point')} with invalid coordinates.`);
  }
  if (invalidElevationCount > 0) {
    notes.push(`Ignored ${formatCount(invalidElevationCount, 'invalid elevation')}.`);
  }
  return notes;
}

function getContents(result: FileResult, targetNameById: Map<string, string>): ItemContent[] {
  if (result.status === 'cancelled') return [{ kind: 'cancelled' }];
  if (result.status === 'failed') {
    const { error } = result;
    const { title, reason } =
      error instanceof GpxFileError
        ? error
        : { title: 'Not imported', reason: describeError(error) };
    return [{ kind: 'failed', title, reason }];
  }
  return result.tracks.map((imported, index) => ({
    kind: 'track',
    imported,
    notes: [...getTrackNotes(imported), ...(index === 0 ? getFileNotes(result) : [])],
    mergedIntoName: targetNameById.get(imported.track.id) ?? null,
  }));
}

/** Returns one item per imported track and per other file. At the end, failures come first. */
export function createListItems({
  phase,
  fileNames,
  results,
  mergedGroups,
}: ImportState): ListItem[] {
  const targetNameById = new Map(
    mergedGroups.flatMap(({ target, repeats }) =>
      repeats.map(({ id }) => [id, target.name] as const),
    ),
  );
  const items = fileNames.flatMap((fileName, fileIndex): ListItem[] => {
    const contents: ItemContent[] =
      fileIndex < results.length
        ? getContents(results[fileIndex], targetNameById)
        : [{ kind: fileIndex === results.length ? 'importing' : 'waiting' }];
    return contents.map((content, index) => ({
      ...content,
      fileName,
      key: `${fileIndex}:${index}`,
    }));
  });
  if (phase !== 'finished') return items;
  return [
    ...items.filter(({ kind }) => kind === 'failed'),
    ...items.filter(({ kind }) => kind !== 'failed'),
  ];
}
