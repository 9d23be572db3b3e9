import { type ReactElement, useMemo } from 'react';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import type { ChartFrame } from '../../components/charts/chartFrame';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { ChartNotice } from '../../components/charts/ChartNotice';
import type { ChartLine } from '../../components/charts/ChartPlot';
import { ChartTouchArea } from '../../components/charts/ChartTouchArea';
import { LineChart } from '../../components/charts/LineChart';
import {
  type BestTimeHistory,
  computeBestTimeHistory,
  type SessionPoint,
} from '../../domain/charts/bestTimeHistory';
import { DATE_SCALE } from '../../domain/charts/dateScale';
import { RESULT_SCALE } from '../../domain/charts/scales';
import { formatCount, formatDuration, formatMargin } from '../../domain/format';
import type { Session } from '../../domain/model';
import { SIZE } from '../../theme/tokens';

const TITLE = 'Best time over time';
const TAP_RADIUS = SIZE.touchTarget / 2 + 6;
/** More sessions than this are drawn with small dots. */
const MAX_LARGE_DOT_COUNT = 40;

const LEGEND = [
  { label: 'Session', color: 'muted', stroke: 'none' },
  { label: 'Best so far', color: 'primary' },
] as const;

interface BestTimeCardProps {
  sessions: readonly Session[];
  onSessionPress: (session: Session) => void;
}

function createLines({ points, best, runningBest }: BestTimeHistory): ChartLine[] {
  const dotSize = points.length > MAX_LARGE_DOT_COUNT ? 5 : 8;
  return [
    { series: [runningBest], color: 'primary' },
    { series: [points], color: 'muted', stroke: 'none', dotSize },
    { series: [[best]], color: 'gold', stroke: 'none', dotSize: 12 },
  ];
}

function describeHistory({ points, best }: BestTimeHistory): string {
  const describePoint = ({ x, y }: SessionPoint): string =>
    `${formatDuration(y)} on ${DATE_SCALE.formatValue(x)}`;
  return `${TITLE}, ${formatCount(points.length, 'session')}. First ${describePoint(points[0])}, best ${describePoint(best)}.`;
}

function BestTimeChart({
  history,
  onSessionPress,
}: Pick<BestTimeCardProps, 'onSessionPress'> & { history: BestTimeHistory }): ReactElement {
  const lines = useMemo(() => createLines(history), [history]);

  function openNearestSession(frame: ChartFrame, left: number, top: number): void {
    const getOffset = ({ x, y }: SessionPoint): number =>
      Math.hypot(frame.toLeft(x) - left, frame.toTop(y) - top);
    const nearest = history.points.reduce((a, b) => (getOffset(b) < getOffset(a) ? b : a));
    if (getOffset(nearest) <= TAP_RADIUS) onSessionPress(nearest.session);
  }

  return (
    <LineChart
      summary={describeHistory(history)}
      lines={lines}
      xScale={DATE_SCALE}
      yScale={RESULT_SCALE}
      legend={<ChartLegend entries={LEGEND} />}
      renderOverlay={(frame) => (
        <ChartTouchArea name={TITLE} onTap={(left, top) => openNearestSession(frame, left, top)} />
      )}
    />
  );
}

/** The qualifying sessions of a track by date. A tap on a dot opens its session. */
export function BestTimeCard({ sessions, onSessionPress }: BestTimeCardProps): ReactElement {
  const history = useMemo(() => computeBestTimeHistory(sessions), [sessions]);
  if (history === null) {
    return (
      <Card title={TITLE}>
        <ChartNotice
          icon="timer-outline"
          title="No best time yet"
          message="Cover the route from start to finish to set one."
        />
      </Card>
    );
  }
  if (history.points.length === 1) {
    return (
      <Card title={TITLE}>
        <ChartNotice
          icon="trophy"
          tone="gold"
          title={`${formatDuration(history.best.y)} is the time to beat`}
          message="Complete this track again to see your progress here."
        />
      </Card>
    );
  }

  const gainS = history.points[0].y - history.best.y;
  return (
    <Card
      title={TITLE}
      accessory={gainS > 0 && <Badge tone="success" label={`${formatMargin(gainS)} faster`} />}
    >
      <BestTimeChart history={history} onSessionPress={onSessionPress} />
    </Card>
  );
}
