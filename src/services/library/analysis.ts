// Runs the incremental domain functions over whole sessions, in time slices.

import {
  type Effort,
  findTimedEffort,
  getTotalEfforts,
  TIMED_EFFORT_KINDS,
} from '../../domain/efforts';
import type { RoutePoint, SessionStats, StatsOptions, TrackPoint } from '../../domain/model';
import type { AttemptResult } from '../../domain/race/RouteAttempt';
import { type RouteTimeline, TimelineBuilder } from '../../domain/race/RouteTimeline';
import { SampledRoute } from '../../domain/race/SampledRoute';
import type { Profile } from '../../domain/recording/ProfileSample';
import { StatsAccumulator } from '../../domain/recording/StatsAccumulator';
import { TimeSlicer } from '../TimeSlicer';

export interface SessionAnalysis {
  stats: SessionStats;
  profile: Profile;
}

export interface AttemptAnalysis {
  result: AttemptResult;
  timeline: RouteTimeline;
}

export async function analyzePoints(
  points: readonly TrackPoint[],
  options: StatsOptions,
  slicer = new TimeSlicer(),
): Promise<SessionAnalysis> {
  const accumulator = new StatsAccumulator(options);
  await slicer.forEach(points, (point) => accumulator.addPoint(point));
  return { stats: accumulator.getStats(), profile: accumulator.getProfile() };
}

export function analyzeAttempt(
  route: readonly RoutePoint[],
  profile: Profile,
  slicer = new TimeSlicer(),
): Promise<AttemptAnalysis> {
  return matchProfile(new SampledRoute(route), profile, slicer);
}

export async function matchProfile(
  route: SampledRoute,
  profile: Profile,
  slicer = new TimeSlicer(),
): Promise<AttemptAnalysis> {
  const builder = new TimelineBuilder(route);
  await slicer.forEach(profile, (sample) => builder.addSample(sample));
  return { result: builder.attempt.getResult(), timeline: builder.timeline };
}

export async function findEfforts(
  { stats, profile }: SessionAnalysis,
  slicer = new TimeSlicer(),
): Promise<Effort[]> {
  const efforts = getTotalEfforts(stats);
  for (const kind of TIMED_EFFORT_KINDS) {
    const effort = findTimedEffort(profile, kind);
    if (effort) efforts.push(effort);
    await slicer.yieldIfDue();
  }
  return efforts;
}
