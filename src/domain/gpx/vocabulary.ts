// GPX leaves the values of `type` and `sym` open. These are the words that other apps write.

import { type ActivityType, WAYPOINT_CATEGORIES, type WaypointCategory } from '../model';

export const GPX_TYPE_BY_ACTIVITY: Record<ActivityType, string> = {
  walk: 'walking',
  run: 'running',
  cycle: 'cycling',
  hike: 'hiking',
  ski: 'skiing',
  other: 'other',
};

/** Garmin's symbol names, which most apps and devices draw. */
export const GPX_SYMBOL_BY_CATEGORY: Record<WaypointCategory, string> = {
  view: 'Scenic Area',
  water: 'Drinking Water',
  shelter: 'Lodge',
  danger: 'Danger Area',
  other: 'Flag, Blue',
};

// The numbers are the activity codes of older Strava exports.
const ACTIVITY_PATTERNS: [RegExp, ActivityType][] = [
  [/motor/, 'other'],
  [/\bski|skiing|ski$|snowboard/, 'ski'],
  [/run|jog|^9$/, 'run'],
  [/cycl|bik(e|ing)|ride\b|mtb|^1$/, 'cycle'],
  [/hik(e|ing)|trek|mountaineering|^4$/, 'hike'],
  [/walk|^10$/, 'walk'],
  [/^other$|swim|rowing|kayak|canoe|paddl|skat(e|ing)|sail/, 'other'],
];

const CATEGORY_PATTERNS: [RegExp, WaypointCategory][] = [
  [/danger|hazard|alert|warning|skull/, 'danger'],
  [/view|scenic|summit|peak|overlook|lookout|waterfall/, 'view'],
  [/water|spring|fountain/, 'water'],
  [/shelter|lodg|\bhut\b|cabin|camp|refuge/, 'shelter'],
];

function findMatch<Value>(patterns: [RegExp, Value][], text: string): Value | null {
  const words = text.toLowerCase().replace(/_/g, ' ');
  return patterns.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

export function parseActivityType(type: string): ActivityType | null {
  return findMatch(ACTIVITY_PATTERNS, type);
}

export function parseWaypointCategory(type: string, symbol: string): WaypointCategory {
  const exactCategory = WAYPOINT_CATEGORIES.find((category) => category === type);
  return exactCategory ?? findMatch(CATEGORY_PATTERNS, `${type} ${symbol}`) ?? 'other';
}
