import type { Units } from '../../domain/model';
import { UNIT_SETS } from '../../domain/units';

/** In screen points. */
const MAX_SCALE_WIDTH = 100;
const ROUND_MULTIPLIERS = [10, 5, 2, 1];

export interface Scale {
  lengthM: number;
  label: string;
}

/** Returns the largest of 1, 2, 5, 10, 20, … that does not exceed `value`. */
export function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * (ROUND_MULTIPLIERS.find((factor) => factor * magnitude <= value) ?? 1);
}

/** Returns the round length that the scale bar and one grid cell show. */
export function getScale(metersPerScreenPoint: number, units: Units): Scale {
  const { distance, length } = UNIT_SETS[units];
  const maxLengthM = MAX_SCALE_WIDTH * metersPerScreenPoint;
  const { symbol, sizeSi } = maxLengthM >= distance.sizeSi ? distance : length;
  const value = floorToRoundNumber(maxLengthM / sizeSi);
  return { lengthM: value * sizeSi, label: `${value} ${symbol}` };
}
