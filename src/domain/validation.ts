import { z } from 'zod';

import { UserFacingError } from './errors';
import { MAP_STYLES, UNIT_SYSTEMS, WAYPOINT_CATEGORIES } from './model';

export const MAX_TRACK_NAME_LENGTH = 80;
export const MAX_WAYPOINT_NAME_LENGTH = 60;
export const MIN_WEIGHT_KG = 30;
export const MAX_WEIGHT_KG = 250;
export const MIN_SAMPLE_INTERVAL_S = 1;
export const MAX_SAMPLE_INTERVAL_S = 10;

/** Returns a schema for a trimmed name of 1 to `maxLength` code points. */
function createNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .refine((name) => [...name].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

export const trackNameSchema = createNameSchema(MAX_TRACK_NAME_LENGTH);

export const waypointDetailsSchema = z.object({
  name: createNameSchema(MAX_WAYPOINT_NAME_LENGTH),
  category: z.enum(WAYPOINT_CATEGORIES),
  note: z.string().trim(),
});

export const settingsSchema = z.object({
  weightKg: z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG),
  units: z.enum(UNIT_SYSTEMS),
  sampleIntervalS: z.int().min(MIN_SAMPLE_INTERVAL_S).max(MAX_SAMPLE_INTERVAL_S),
  mapStyle: z.enum(MAP_STYLES),
  autoPause: z.boolean(),
  voiceCues: z.boolean(),
});

/** Returns the message of the first rule that `input` breaks, or undefined when it is valid. */
export function findValidationError(schema: z.ZodType, input: unknown): string | undefined {
  return schema.safeParse(input).error?.issues[0].message;
}

/** Returns the parsed `input`, or throws a `UserFacingError` for the first rule that it breaks. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserFacingError(result.error.issues[0].message);
  return result.data;
}
