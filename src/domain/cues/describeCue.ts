import { formatCount } from '../format';
import type { Units } from '../model';
import type { RaceResult } from '../race/raceStatus';
import type { Cue } from './selectCues';

const SPLIT_NAMES: Record<Units, string> = { metric: 'Kilometer', imperial: 'Mile' };

const FIXED_TEXTS = {
  start: 'You are at the start. Your race has begun.',
  offRoute: 'You are off route.',
  backOnRoute: 'Back on route.',
  autoPause: 'Paused.',
  autoResume: 'Resumed.',
  backAtStart: 'You are back at the start.',
};

/** Spells out the units, because speech engines read "4:05" as a time of day. */
function describeDuration(durationS: number): string {
  const totalS = Math.round(Math.abs(durationS));
  const parts = [
    { count: Math.floor(totalS / 3600), noun: 'hour' },
    { count: Math.floor(totalS / 60) % 60, noun: 'minute' },
    { count: totalS % 60, noun: 'second' },
  ].filter(({ count }) => count > 0);
  return parts.map(({ count, noun }) => formatCount(count, noun)).join(' ') || '0 seconds';
}

function describeTimeDelta(timeDeltaS: number): string {
  if (Math.round(timeDeltaS) === 0) return 'Level with your best.';
  return `${describeDuration(timeDeltaS)} ${timeDeltaS > 0 ? 'ahead' : 'behind'}.`;
}

function describeOutcome({ attempt, marginS }: RaceResult): string {
  if (!attempt.isEligibleForBest) return 'This one does not count as a best time.';
  if (marginS === null) return 'Your first time on this track.';
  if (marginS === 0) return 'Equal to your best.';
  const margin = describeDuration(marginS);
  return marginS > 0 ? `A new best, by ${margin}.` : `${margin} slower than your best.`;
}

export function describeCue(cue: Cue, units: Units): string {
  switch (cue.kind) {
    case 'split': {
      const split = `${SPLIT_NAMES[units]} ${cue.splitNumber} in ${describeDuration(cue.splitTimeS)}.`;
      return cue.timeDeltaS === null ? split : `${split} ${describeTimeDelta(cue.timeDeltaS)}`;
    }
    case 'lead':
      return cue.lead === 'ahead' ? 'You are ahead of your best.' : 'You are behind your best.';
    case 'finish':
      if (cue.result === null) return 'You have reached the end of the route.';
      return `Finished in ${describeDuration(cue.result.movingTimeS)}. ${describeOutcome(cue.result)}`;
    default:
      return FIXED_TEXTS[cue.kind];
  }
}
