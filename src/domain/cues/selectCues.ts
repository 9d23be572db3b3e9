import { findMovingTimeS } from '../charts/profileSeries';
import type { RaceResult } from '../race/raceStatus';
import type { LiveSnapshot } from '../recording/LiveSession';
import type { Profile } from '../recording/ProfileSample';

/** The lead changes only when the other side is this far in front. */
const LEAD_HYSTERESIS_S = 5;

type Lead = 'ahead' | 'behind';

export type Cue =
  | { kind: 'split'; splitNumber: number; splitTimeS: number; timeDeltaS: number | null }
  | { kind: 'lead'; lead: Lead }
  | { kind: 'finish'; result: RaceResult | null }
  | { kind: 'start' | 'offRoute' | 'backOnRoute' | 'autoPause' | 'autoResume' | 'backAtStart' };

/** What the athlete has been told so far. */
export interface CueMemory {
  distanceM: number;
  lead: Lead | null;
  isAutoPaused: boolean;
  isOffRoute: boolean;
  isFinished: boolean;
}

export const INITIAL_CUE_MEMORY: CueMemory = {
  distanceM: 0,
  lead: null,
  isAutoPaused: false,
  isOffRoute: false,
  isFinished: false,
};

export interface CueInput {
  snapshot: LiveSnapshot;
  profile: Profile;
  splitLengthM: number;
}

function getLead(previousLead: Lead | null, timeDeltaS: number | null): Lead | null {
  if (timeDeltaS === null || Math.abs(timeDeltaS) < LEAD_HYSTERESIS_S) return previousLead;
  return timeDeltaS > 0 ? 'ahead' : 'behind';
}

function getSplitTimeS(profile: Profile, splitNumber: number, splitLengthM: number): number {
  const endM = splitNumber * splitLengthM;
  return findMovingTimeS(profile, endM) - findMovingTimeS(profile, endM - splitLengthM);
}

/** Decides what to say about the changes since `previous`. Of several splits, only the last counts. */
export function selectCues(
  previous: CueMemory,
  { snapshot, profile, splitLengthM }: CueInput,
): { cues: Cue[]; memory: CueMemory } {
  const { stats, guidance, race, isAutoPaused } = snapshot;
  const isBacktracking = snapshot.backtrackRoute !== null;
  const isRacing = race !== null && race.result === null && !isBacktracking;
  const timeDeltaS = isRacing ? (race.comparison?.timeDeltaS ?? null) : null;
  const memory: CueMemory = {
    distanceM: stats.distanceM,
    lead: getLead(previous.lead, timeDeltaS),
    isAutoPaused,
    isOffRoute: guidance !== null && guidance.offRouteM !== null,
    isFinished: guidance?.isFinished ?? false,
  };

  const cues: Cue[] = [];
  if (isAutoPaused !== previous.isAutoPaused) {
    cues.push({ kind: isAutoPaused ? 'autoPause' : 'autoResume' });
  }
  if (memory.isOffRoute !== previous.isOffRoute) {
    cues.push({ kind: memory.isOffRoute ? 'offRoute' : 'backOnRoute' });
  }
  const splitNumber = Math.floor(stats.distanceM / splitLengthM);
  if (splitNumber > Math.floor(previous.distanceM / splitLengthM)) {
    const splitTimeS = getSplitTimeS(profile, splitNumber, splitLengthM);
    cues.push({ kind: 'split', splitNumber, splitTimeS, timeDeltaS });
  } else if (memory.lead !== null && memory.lead !== previous.lead) {
    cues.push({ kind: 'lead', lead: memory.lead });
  }
  if (memory.isFinished && !previous.isFinished) {
    cues.push(
      isBacktracking ? { kind: 'backAtStart' } : { kind: 'finish', result: race?.result ?? null },
    );
  }
  return { cues, memory };
}
