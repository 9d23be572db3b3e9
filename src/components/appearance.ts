import { ACTIVITY_TYPES, type ActivityType, type WaypointCategory } from '../domain/model';
import type { ColorName } from '../theme/tokens';
import type { IconName } from './Icon';

interface Appearance {
  label: string;
  icon: IconName;
}

export const ACTIVITY_APPEARANCE: Record<ActivityType, Appearance> = {
  walk: { label: 'Walk', icon: 'walk' },
  run: { label: 'Run', icon: 'run' },
  cycle: { label: 'Cycle', icon: 'bike' },
  hike: { label: 'Hike', icon: 'hiking' },
  ski: { label: 'Ski', icon: 'ski' },
  other: { label: 'Other', icon: 'compass-outline' },
};

export const ACTIVITY_OPTIONS = ACTIVITY_TYPES.map((value) => ({
  value,
  ...ACTIVITY_APPEARANCE[value],
}));

/** Tells whether athletes of `activityType` read speed, and not pace. */
export function isMeasuredBySpeed(activityType: ActivityType): boolean {
  return activityType === 'cycle' || activityType === 'ski';
}

export const WAYPOINT_APPEARANCE: Record<WaypointCategory, Appearance & { color: ColorName }> = {
  view: { label: 'View', icon: 'binoculars', color: 'gold' },
  water: { label: 'Water', icon: 'water', color: 'water' },
  shelter: { label: 'Shelter', icon: 'home-variant', color: 'success' },
  danger: { label: 'Danger', icon: 'alert', color: 'danger' },
  other: { label: 'Other', icon: 'star', color: 'muted' },
};
