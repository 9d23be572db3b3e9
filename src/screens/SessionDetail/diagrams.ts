// The diagrams of a session. Their shared cursor is the elapsed time in the first session.

import type { ChartNoticeProps } from '../../components/charts/ChartNotice';
import type { ChartLine } from '../../components/charts/ChartPlot';
import type { Diagram } from '../../components/charts/DiagramCard';
import { findDistanceM, findElapsedS, getElapsedTimeS } from '../../domain/charts/profileSeries';
import {
  createDistanceScale,
  createElevationScale,
  createSpeedScale,
  DURATION_SCALE,
  LEAD_SCALE,
} from '../../domain/charts/scales';
import { type Series, splitBySign } from '../../domain/charts/series';
import { computeSplits, computeTimeDevelopment } from '../../domain/charts/splits';
import { computeTimeGain } from '../../domain/charts/timeGain';
import { formatLength, joinMeasure } from '../../domain/format';
import { interpolateField } from '../../domain/interpolation';
import type { Session, Units } from '../../domain/model';
import type { RouteTimeline } from '../../domain/race/RouteTimeline';
import { UNIT_SETS } from '../../domain/units';
import type { DiagramData } from '../../services/library/diagramData';

/** More splits than this are too close together for dots. */
const MAX_DOTTED_SPLIT_COUNT = 25;

const NO_DISTANCE_NOTICE: ChartNoticeProps = {
  icon: 'map-marker-distance',
  title: 'Nothing to draw',
  message: 'This session stayed in one place.',
};

export const TIME_GAIN_TITLE = 'Where you gained time';

export interface ChartedSession extends DiagramData {
  session: Session;
  label: string;
}

/** Returns a line and a legend entry for each session. The compared one is dashed, on top. */
function overlaySessions(
  sessions: readonly ChartedSession[],
  getSeries: (charted: ChartedSession) => Series,
  formatSummary: (session: Session) => string,
  ownStyle: Partial<ChartLine> = {},
): Pick<Diagram, 'lines' | 'entries'> {
  const entries = sessions.map((charted, index) => ({
    ...(index === 0
      ? ({ ...ownStyle, color: 'primary' } as const)
      : ({ color: 'ghost', stroke: 'dashed' } as const)),
    series: charted.session.distanceM > 0 ? getSeries(charted) : [],
    label: charted.label,
    value: formatSummary(charted.session),
  }));
  return { lines: entries, entries };
}

/** `sessions` holds the session on screen and, while comparing, the compared one. */
export function createSessionDiagrams(
  sessions: readonly ChartedSession[],
  units: Units,
): Diagram[] {
  const { profile, session } = sessions[0];
  const distanceScale = createDistanceScale(units);
  const speedScale = createSpeedScale(units);
  const overDistance = {
    xScale: distanceScale,
    emptyNotice: NO_DISTANCE_NOTICE,
    toX: (elapsedS: number) => findDistanceM(profile, elapsedS),
    toPosition: (distanceM: number) => findElapsedS(profile, distanceM),
  };
  const getSplitMarks = (charted: ChartedSession): Series[number] =>
    computeTimeDevelopment(computeSplits(charted.profile, UNIT_SETS[units].distance.sizeSi));
  const ownMarks = getSplitMarks(sessions[0]);

  function findNearestMarkM(elapsedS: number): number {
    const distanceM = findDistanceM(profile, elapsedS);
    return ownMarks.reduce((a, b) =>
      Math.abs(b.x - distanceM) < Math.abs(a.x - distanceM) ? b : a,
    ).x;
  }

  const elevation: Diagram = {
    ...overDistance,
    title: 'Elevation profile',
    caption: 'Total ascent',
    yScale: createElevationScale(units),
    ...overlaySessions(
      sessions,
      (charted) => charted.elevation,
      ({ ascentM, maxEleM }) => joinMeasure(formatLength(maxEleM === null ? null : ascentM, units)),
      { fillTo: 'bottom' },
    ),
  };
  if (session.distanceM > 0) {
    elevation.emptyNotice = {
      icon: 'image-filter-hdr',
      title: 'No elevation data',
      message: 'This session was recorded without heights.',
    };
  }

  return [
    elevation,
    {
      ...overDistance,
      title: 'Speed',
      caption: 'Average',
      yScale: speedScale,
      ...overlaySessions(
        sessions,
        (charted) => charted.speed,
        ({ avgSpeedMps }) => speedScale.formatValue(avgSpeedMps),
      ),
    },
    {
      title: 'Distance over time',
      caption: 'Total',
      xScale: DURATION_SCALE,
      yScale: distanceScale,
      emptyNotice: NO_DISTANCE_NOTICE,
      toX: (elapsedS) => elapsedS,
      toPosition: (elapsedS) => Math.min(elapsedS, getElapsedTimeS(profile)),
      ...overlaySessions(
        sessions,
        (charted) => charted.distanceByTime,
        ({ distanceM }) => distanceScale.formatValue(distanceM),
      ),
    },
    {
      ...overDistance,
      title: 'Time development',
      caption: 'Moving time',
      yScale: DURATION_SCALE,
      toX: findNearestMarkM,
      ...overlaySessions(
        sessions,
        (charted) => [getSplitMarks(charted)],
        ({ movingTimeS }) => DURATION_SCALE.formatValue(movingTimeS),
        ownMarks.length <= MAX_DOTTED_SPLIT_COUNT ? { dotSize: 7 } : {},
      ),
    },
  ];
}

export function createTimeGainDiagram(
  own: RouteTimeline,
  compared: RouteTimeline,
  comparedLabel: string,
  units: Units,
): Diagram {
  const gain = computeTimeGain(own, compared);
  const { positive, negative } = gain ? splitBySign(gain) : { positive: [], negative: [] };
  const finalLeadS = gain?.at(-1)?.y ?? 0;
  return {
    title: TIME_GAIN_TITLE,
    caption: 'At the end',
    footnote: 'Your lead at each place on the route. It rises where you were faster.',
    xScale: createDistanceScale(units),
    yScale: LEAD_SCALE,
    lines: [
      { series: negative, color: 'primary', fillTo: 'zero' },
      { series: positive, color: 'success', fillTo: 'zero' },
    ],
    entries: [
      {
        series: gain ? [gain] : [],
        label: `vs ${comparedLabel}`,
        value: LEAD_SCALE.formatValue(finalLeadS),
      },
    ],
    emptyNotice: {
      icon: 'source-branch',
      title: 'No shared stretch',
      message: 'These two sessions did not follow the same part of the route.',
    },
    toX: (elapsedS) => interpolateField(own, 'elapsedS', 'progressM', elapsedS),
    toPosition: (progressM) => interpolateField(own, 'progressM', 'elapsedS', progressM),
  };
}
