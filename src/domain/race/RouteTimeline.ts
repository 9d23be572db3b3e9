import type { Coordinate } from '../model';
import type { ProfileSample } from '../recording/ProfileSample';
import { RouteAttempt } from './RouteAttempt';
import type { SampledRoute } from './SampledRoute';

export interface TimelineSample extends Coordinate {
  progressM: number;
  elapsedS: number;
  movingTimeS: number;
}

/** When a session was where along a route, up to its finish. No field decreases. */
export type RouteTimeline = readonly TimelineSample[];

/** Runs an attempt over a stored session and keeps its progress after each sample. */
export class TimelineBuilder {
  readonly attempt: RouteAttempt;
  readonly timeline: TimelineSample[] = [];
  private startT: number | null = null;

  constructor(route: SampledRoute) {
    this.attempt = new RouteAttempt(route);
  }

  addSample(sample: ProfileSample): void {
    const { attempt, timeline } = this;
    if (attempt.finish) return;
    attempt.addSample(sample);
    this.startT ??= sample.t;

    const { t, movingTimeS } = attempt.finish ?? sample;
    const elapsedS = (t - this.startT) / 1000;
    // A finish is dated at the closest approach, which can precede the latest samples.
    while (timeline.length > 0 && timeline[timeline.length - 1].elapsedS > elapsedS) timeline.pop();
    const { lat, lon } = attempt.finish ? attempt.route.end : sample;
    timeline.push({ lat, lon, progressM: attempt.progressM, elapsedS, movingTimeS });

    // The matcher's latest estimate is its best, so it overrules earlier ones that ran ahead.
    for (let index = timeline.length - 2; timeline[index]?.progressM > attempt.progressM; index--) {
      timeline[index].progressM = attempt.progressM;
    }
  }
}
