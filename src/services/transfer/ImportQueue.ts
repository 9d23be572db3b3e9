import { createStore } from 'zustand/vanilla';

import { CancellationError } from '../../domain/errors';
import type { GpxTrack } from '../../domain/gpx/GpxDocument';
import type { ActivityType, Coordinate } from '../../domain/model';
import { createOutline } from '../../domain/polyline';
import type { Files, InputFile } from '../adapters';
import type { RepeatGroup, RepeatService } from '../library/RepeatService';
import type { GpxImporter, ImportedFile } from './GpxImporter';

export type FileResult = { fileName: string } & (
  | ({ status: 'imported' } & ImportedFile)
  | { status: 'failed'; error: unknown }
  | { status: 'cancelled' }
);

export interface ActivityQuestion {
  trackName: string;
  outline: Coordinate[];
}

export interface ActivityAnswer {
  activityType: ActivityType;
  appliesToRemainingFiles: boolean;
}

export interface ImportState {
  phase: 'importing' | 'findingRepeats' | 'finished';
  fileNames: string[];
  /** One result for each of the first files of `fileNames`. */
  results: FileResult[];
  /** Progress within the current file, in whole percent. */
  filePercent: number;
  /** Set while the import waits for `answerQuestion`. */
  question: ActivityQuestion | null;
  /** The repeats that the user has neither merged nor dismissed. */
  offers: RepeatGroup[];
  mergedGroups: RepeatGroup[];
  /** A failure outside any one file: the picker, or the search for repeats. */
  error: unknown;
}

const INITIAL_STATE: ImportState = {
  phase: 'finished',
  fileNames: [],
  results: [],
  filePercent: 0,
  question: null,
  offers: [],
  mergedGroups: [],
  error: null,
};

/** Imports files one after another, and holds the state that the Import screen shows. */
export class ImportQueue {
  readonly store = createStore<ImportState>(() => INITIAL_STATE);

  private pendingFiles: InputFile[] = [];
  private controller = new AbortController();
  private completion = Promise.resolve();
  private defaultActivityType: ActivityType | null = null;
  private resolveQuestion: ((answer: ActivityAnswer) => void) | null = null;

  constructor(
    private readonly importer: GpxImporter,
    private readonly repeats: RepeatService,
    private readonly files: Files,
  ) {}

  /** Opens the file picker. Resolves to null after a failure, which `store` then holds as `error`. */
  async pickFiles(): Promise<InputFile[] | null> {
    try {
      return await this.files.pickFiles({ allowsMultiple: true });
    } catch (error) {
      this.store.setState((state) => ({ ...(state.phase === 'finished' && INITIAL_STATE), error }));
      return null;
    }
  }

  /** Starts an import, or extends the running one. Resolves when it has finished. */
  importFiles(files: readonly InputFile[]): Promise<void> {
    const { phase, fileNames } = this.store.getState();
    const newNames = files.map(({ name }) => name);
    if (phase === 'finished') {
      this.pendingFiles = [...files];
      this.controller = new AbortController();
      this.defaultActivityType = null;
      this.store.setState({ ...INITIAL_STATE, phase: 'importing', fileNames: newNames });
      this.completion = this.drainQueue().catch((error: unknown) =>
        this.store.setState({ phase: 'finished', error }),
      );
    } else {
      this.pendingFiles.push(...files);
      this.store.setState({ fileNames: [...fileNames, ...newNames] });
    }
    return this.completion;
  }

  answerQuestion(answer: ActivityAnswer): void {
    this.resolveQuestion?.(answer);
  }

  /** Skips the current and the remaining files. Files that are already imported stay. */
  cancelImport(): void {
    this.controller.abort();
  }

  async mergeGroup(group: RepeatGroup): Promise<void> {
    await this.repeats.mergeGroup(group);
    this.dismissGroup(group);
    this.store.setState(({ mergedGroups }) => ({ mergedGroups: [...mergedGroups, group] }));
  }

  dismissGroup(group: RepeatGroup): void {
    this.store.setState(({ offers }) => ({ offers: offers.filter((offer) => offer !== group) }));
  }

  private async drainQueue(): Promise<void> {
    do {
      for (let file = this.pendingFiles.shift(); file; file = this.pendingFiles.shift()) {
        this.store.setState({ phase: 'importing' });
        const result = await this.importFile(file);
        this.store.setState(({ results }) => ({ results: [...results, result], filePercent: 0 }));
      }
      if (!this.controller.signal.aborted) await this.findRepeats();
    } while (this.pendingFiles.length > 0);
    this.store.setState({ phase: 'finished' });
  }

  private async importFile(file: InputFile): Promise<FileResult> {
    const fileName = file.name;
    const { signal } = this.controller;
    try {
      if (signal.aborted) return { fileName, status: 'cancelled' };
      const imported = await this.importer.importFile(file, {
        signal,
        chooseActivityType: (track) => this.askActivityType(track),
        onProgress: (fraction) => {
          const filePercent = Math.floor(fraction * 100);
          if (filePercent > this.store.getState().filePercent) this.store.setState({ filePercent });
        },
      });
      return { fileName, status: 'imported', ...imported };
    } catch (error) {
      if (error instanceof CancellationError) return { fileName, status: 'cancelled' };
      return { fileName, status: 'failed', error };
    } finally {
      file.release();
    }
  }

  private async askActivityType({ name, points }: GpxTrack): Promise<ActivityType> {
    if (this.defaultActivityType !== null) return this.defaultActivityType;
    const reply = new Promise<ActivityAnswer>((resolve) => (this.resolveQuestion = resolve));
    this.store.setState({ question: { trackName: name, outline: createOutline(points) } });
    const answer = await this.raceCancellation(reply);
    this.store.setState({ question: null });
    if (answer === null) throw new CancellationError('The activity question was cancelled.');
    if (answer.appliesToRemainingFiles) this.defaultActivityType = answer.activityType;
    return answer.activityType;
  }

  private async findRepeats(): Promise<void> {
    this.store.setState({ phase: 'findingRepeats' });
    // Oldest first, so that the first run of a route names its track. A copy of a session that the
    // library already has is not offered, because its track would then list that session twice.
    const trackIds = this.store
      .getState()
      .results.flatMap((result) => (result.status === 'imported' ? result.tracks : []))
      .flatMap(({ track, session, isDuplicate }) =>
        session && !isDuplicate ? [{ id: track.id, startedAt: session.startedAt }] : [],
      )
      .sort((a, b) => a.startedAt - b.startedAt)
      .map(({ id }) => id);
    this.store.setState({
      offers: (await this.raceCancellation(this.repeats.findGroups(trackIds))) ?? [],
    });
  }

  /** Resolves to the result of `work`, or to null as soon as the import is cancelled. */
  private raceCancellation<Result>(work: Promise<Result>): Promise<Result | null> {
    const { signal } = this.controller;
    const cancellation = new Promise<null>((resolve) => {
      if (signal.aborted) resolve(null);
      signal.addEventListener('abort', () => resolve(null));
    });
    return Promise.race([cancellation, work]);
  }
}
