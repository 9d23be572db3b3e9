import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Touchable } from '../../components/Touchable';
import { computeEnclosingTicks } from '../../domain/charts/ticks';
import { joinMeasure } from '../../domain/format';
import { formatPeriod, formatPeriodTick, type PeriodUnit } from '../../domain/progress/periods';
import { type Metric, METRIC_DISPLAYS } from '../../domain/progress/totals';
import { useUnits } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import type { TotalsSeries } from '../../services/progress/ProgressService';
import { SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

const PLOT_HEIGHT = 136;
const MIN_BAR_HEIGHT = 3;
const MAX_TICK_INTERVAL_COUNT = 4;
const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 20;
/** Every nth bar has a label, counted back from the last. */
const LABEL_STRIDES: Record<PeriodUnit, number> = { day: 1, week: 3, month: 2, year: 1 };

function TickLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3} numberOfLines={1}>
      {text}
    </AppText>
  );
}

interface TotalsChartProps {
  series: TotalsSeries;
  metric: Metric;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function TotalsChart({
  series: { unit, periods },
  metric,
  selectedIndex,
  onSelect,
}: TotalsChartProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const today = useToday();
  const { label, format, getUnit } = METRIC_DISPLAYS[metric];
  const { symbol, sizeSi } = getUnit(units);
  const values = periods.map((period) => period[metric] / sizeSi);
  const ticks = computeEnclosingTicks(0, Math.max(1, ...values), MAX_TICK_INTERVAL_COUNT);
  const maxTick = ticks[ticks.length - 1];

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {ticks.map((tick) => (
          <View key={tick} style={styles.valueLabel}>
            <TickLabel text={tick === maxTick ? `${tick} ${symbol}` : String(tick)} />
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label={`${label} by ${unit}`} style={styles.plot}>
        <View style={styles.gridLines}>
          {ticks.map((tick) => (
            <Divider key={tick} />
          ))}
        </View>
        {periods.map(({ start, [metric]: value }, index) => {
          const isSelected = index === selectedIndex;
          const height = Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * values[index]) / maxTick);
          return (
            <Touchable
              key={start}
              role="radio"
              label={`${formatPeriod(start, unit, today)}, ${joinMeasure(format(value, units))}`}
              aria-checked={isSelected}
              onPress={() => onSelect(index)}
              style={styles.column}
            >
              {(value > 0 || isSelected) && (
                <View style={[styles.bar, { height }, isSelected && styles.selectedBar]} />
              )}
              {(periods.length - 1 - index) % LABEL_STRIDES[unit] === 0 && (
                <View style={styles.periodLabel}>
                  <TickLabel text={formatPeriodTick(start, unit)} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chart: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.md,
    marginBottom: LABEL_HEIGHT,
  },
  valueAxis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    // Centers the first and the last label on their grid lines.
    marginVertical: -LABEL_HEIGHT / 2,
  },
  valueLabel: { height: LABEL_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1, flexDirection: 'row' },
  gridLines: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '70%',
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.primary,
    opacity: 0.45,
  },
  selectedBar: { opacity: 1 },
  periodLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT + 6,
    width: LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
}));
