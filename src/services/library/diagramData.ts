import { ElevationSeriesBuilder } from '../../domain/charts/ElevationSeriesBuilder';
import { computeDistanceByTime, computeSpeedByDistance } from '../../domain/charts/profileSeries';
import type { Series } from '../../domain/charts/series';
import type { RoutePoint, Session } from '../../domain/model';
import { Odometer } from '../../domain/recording/Odometer';
import type { Profile } from '../../domain/recording/ProfileSample';
import { TimeSlicer } from '../TimeSlicer';

/** The profile of a session and the series that do not depend on the display units. */
export interface DiagramData {
  profile: Profile;
  elevation: Series;
  speed: Series;
  distanceByTime: Series;
}

export async function computeDiagramData(session: Session, profile: Profile): Promise<DiagramData> {
  const slicer = new TimeSlicer();
  const builder = new ElevationSeriesBuilder();
  await slicer.forEach(profile, (sample) => builder.addPoint(sample, sample.distanceM));
  const speed = computeSpeedByDistance(profile, session.maxSpeedMps);
  await slicer.yieldIfDue();
  const distanceByTime = computeDistanceByTime(profile);
  return { profile, elevation: builder.finishSeries(), speed, distanceByTime };
}

export async function computeRouteElevation(route: readonly RoutePoint[]): Promise<Series> {
  const odometer = new Odometer();
  const builder = new ElevationSeriesBuilder();
  await new TimeSlicer().forEach(route, (point) => {
    if (odometer.addPoint(point)) builder.addPoint(point, odometer.distanceM);
  });
  return builder.finishSeries();
}
