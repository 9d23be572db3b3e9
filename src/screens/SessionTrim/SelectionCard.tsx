import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { ChartFrame } from '../../components/charts/chartFrame';
import type { ChartLine } from '../../components/charts/ChartPlot';
import { ChartTouchArea } from '../../components/charts/ChartTouchArea';
import type { CursorStore } from '../../components/charts/DiagramCard';
import { LineChart } from '../../components/charts/LineChart';
import { computeSpeedByTime } from '../../domain/charts/profileSeries';
import { createSpeedScale, DURATION_SCALE } from '../../domain/charts/scales';
import {
  findNearestEdge,
  getTrimStepS,
  moveTrimEdge,
  type TrimEdge,
  type TrimSelection,
} from '../../domain/charts/trimSelection';
import { formatDuration } from '../../domain/format';
import type { Profile } from '../../domain/recording/ProfileSample';
import { useUnits } from '../../hooks/useSettings';
import { createStyleHook } from '../../theme/useTheme';
import { EdgeStepper } from './EdgeStepper';
import { TrimHandle } from './TrimHandle';

const PLOT_HEIGHT = 88;

interface SelectionCardProps {
  profile: Profile;
  durationS: number;
  /** Follows the edge that is being dragged. */
  cursor: CursorStore;
  selection: TrimSelection;
  /** Called after a step, a tap or the end of a drag. */
  onChange: (selection: TrimSelection) => void;
}

/** The speed over time, with a handle and step buttons for each edge of the kept part. */
export function SelectionCard({
  profile,
  durationS,
  cursor,
  selection,
  onChange,
}: SelectionCardProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const [dragged, setDragged] = useState<TrimSelection | null>(null);
  const { start, end } = dragged ?? selection;
  const speedScale = useMemo(() => createSpeedScale(units), [units]);
  const lines = useMemo(
    (): ChartLine[] => [
      { series: computeSpeedByTime(profile), color: 'primary', fillTo: 'bottom' },
    ],
    [profile],
  );

  function stepEdge(edge: TrimEdge, direction: number): void {
    const elapsedS = selection[edge] + direction * getTrimStepS(durationS);
    onChange(moveTrimEdge(selection, edge, elapsedS, durationS));
  }

  /** Moves the edge that is nearest to where the finger came down. */
  function dragEdge(elapsedS: number, originS: number): void {
    const edge = findNearestEdge(selection, originS);
    const moved = moveTrimEdge(selection, edge, elapsedS, durationS);
    setDragged(moved);
    cursor.setState(moved[edge]);
  }

  function dropEdge(elapsedS: number, originS: number): void {
    setDragged(null);
    cursor.setState(null);
    onChange(moveTrimEdge(selection, findNearestEdge(selection, originS), elapsedS, durationS));
  }

  function renderOverlay(frame: ChartFrame): ReactElement {
    return (
      <>
        <View style={[styles.removed, { left: 0, width: frame.toLeft(start) }]} />
        <View style={[styles.removed, { left: frame.toLeft(end), right: 0 }]} />
        <TrimHandle edge="start" elapsedS={start} left={frame.toLeft(start)} onStep={stepEdge} />
        <TrimHandle edge="end" elapsedS={end} left={frame.toLeft(end)} onStep={stepEdge} />
        <ChartTouchArea
          name="Trim"
          onTap={(left) => dropEdge(frame.toX(left), frame.toX(left))}
          onDrag={(left, startLeft) => dragEdge(frame.toX(left), frame.toX(startLeft))}
          onDragEnd={(left, startLeft) => dropEdge(frame.toX(left), frame.toX(startLeft))}
        />
      </>
    );
  }

  return (
    <Card>
      <LineChart
        summary={`Speed over ${formatDuration(durationS)} of elapsed time.`}
        lines={lines}
        xScale={DURATION_SCALE}
        yScale={speedScale}
        plotHeight={PLOT_HEIGHT}
        legend={
          <AppText variant="label" color="muted" align="right" style={styles.hint}>
            Drag the handles to cut
          </AppText>
        }
        renderOverlay={renderOverlay}
      />
      <EdgeStepper edge="start" elapsedS={start} removedS={start} onStep={stepEdge} />
      <EdgeStepper edge="end" elapsedS={end} removedS={durationS - end} onStep={stepEdge} />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  removed: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    backgroundColor: colors.inset,
    opacity: 0.72,
  },
  hint: { flex: 1 },
}));
