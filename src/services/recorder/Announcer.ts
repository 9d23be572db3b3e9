import { describeCue } from '../../domain/cues/describeCue';
import { type Cue, INITIAL_CUE_MEMORY, selectCues } from '../../domain/cues/selectCues';
import type { LiveSnapshot } from '../../domain/recording/LiveSession';
import type { Profile } from '../../domain/recording/ProfileSample';
import { UNIT_SETS } from '../../domain/units';
import type { Adapters, HapticKind } from '../adapters';
import type { SettingsService } from '../SettingsService';

const HAPTICS_BY_CUE: Partial<Record<Cue['kind'], HapticKind>> = {
  start: 'impact',
  offRoute: 'warning',
  finish: 'success',
  backAtStart: 'success',
};

/** Speaks the cues of one recording and plays their haptics. */
export class Announcer {
  isMuted = false;
  private memory = INITIAL_CUE_MEMORY;

  constructor(
    private readonly adapters: Pick<Adapters, 'speech' | 'haptics'>,
    private readonly settings: SettingsService,
  ) {}

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    if (isMuted) this.adapters.speech.stop();
  }

  /** Returns the cues for the changes since the last call, and never returns them again. */
  takeCues(snapshot: LiveSnapshot, profile: Profile): Cue[] {
    const splitLengthM = UNIT_SETS[this.settings.store.getState().units].distance.sizeSi;
    const { cues, memory } = selectCues(this.memory, { snapshot, profile, splitLengthM });
    this.memory = memory;
    return cues;
  }

  announceCues(cues: readonly Cue[]): void {
    for (const { kind } of cues) {
      const haptic = HAPTICS_BY_CUE[kind];
      if (haptic) this.adapters.haptics.play(haptic);
    }
    const { units, voiceCues } = this.settings.store.getState();
    if (cues.length === 0 || this.isMuted || !voiceCues) return;
    this.adapters.speech.speak(cues.map((cue) => describeCue(cue, units)).join(' '));
  }
}
