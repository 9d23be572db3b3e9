import { z } from 'zod';

import type { Units } from './model';
import { UNIT_SETS } from './units';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './validation';

const DECIMAL_PATTERN = /^\d+([.,]\d*)?$/;

function convertFromKg(weightKg: number, units: Units): number {
  return Math.round((weightKg / UNIT_SETS[units].weight.sizeSi) * 10) / 10;
}

/** Formats `weightKg` for the weight field, with at most one decimal and no unit. */
export function formatWeightInput(weightKg: number, units: Units): string {
  return String(convertFromKg(weightKg, units));
}

/**
 * Returns a schema from the text of the weight field to kilograms. Its bounds are the SI bounds as
 * the field shows them, so every stored weight is valid input in both unit systems.
 */
export function createWeightSchema(units: Units): z.ZodType<number, string> {
  const { symbol, sizeSi } = UNIT_SETS[units].weight;
  const min = convertFromKg(MIN_WEIGHT_KG, units);
  const max = convertFromKg(MAX_WEIGHT_KG, units);
  const message = `Enter a weight from ${min} to ${max} ${symbol}.`;
  return z
    .string()
    .trim()
    .regex(DECIMAL_PATTERN, message)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number(message).min(min, message).max(max, message))
    .transform((weight) => Math.min(MAX_WEIGHT_KG, Math.max(MIN_WEIGHT_KG, weight * sizeSi)));
}
