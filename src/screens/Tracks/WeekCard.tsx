import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Figure, FigureRow } from '../../components/Figure';
import { formatCount, NO_VALUE } from '../../domain/format';
import { getCurrentWeekDays } from '../../domain/progress/periods';
import {
  METRIC_DISPLAYS,
  METRICS,
  type PeriodTotals,
  sumMetric,
} from '../../domain/progress/totals';
import { useTotals } from '../../hooks/useProgress';
import { useUnits } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

const MAX_BAR_HEIGHT = 22;
const MIN_ACTIVE_BAR_HEIGHT = 6;

/** One bar for the distance of each day, from Monday. */
function DayBars({ days }: { days: readonly PeriodTotals[] }): ReactElement {
  const styles = useStyles();
  const maxDistanceM = Math.max(1, ...days.map((day) => day.distanceM));
  const activeDayCount = days.filter((day) => day.sessionCount > 0).length;
  return (
    <View
      accessible
      role="img"
      aria-label={`Active on ${formatCount(activeDayCount, 'day')}`}
      style={styles.bars}
    >
      {days.map(({ start, distanceM, sessionCount }) => {
        const height = Math.max(MIN_ACTIVE_BAR_HEIGHT, (MAX_BAR_HEIGHT * distanceM) / maxDistanceM);
        return (
          <View key={start} style={[styles.bar, sessionCount > 0 && [styles.active, { height }]]} />
        );
      })}
    </View>
  );
}

export function WeekCard(): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const totalsQuery = useTotals(getCurrentWeekDays(useToday()));
  const days = totalsQuery.data?.periods;
  return (
    <Card title="This week" accessory={days && <DayBars days={days} />} style={styles.card}>
      <FigureRow>
        {METRICS.map((metric) => {
          const { label, format } = METRIC_DISPLAYS[metric];
          const measure = days ? format(sumMetric(days, metric), units) : NO_VALUE;
          return <Figure key={metric} label={label} measure={measure} style={styles.figure} />;
        })}
      </FigureRow>
      <ErrorBanner title="This week did not load" error={totalsQuery.error} />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: SPACING.sm },
  figure: { flexGrow: 1 },
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  bar: { width: 7, height: 3, borderRadius: 3, backgroundColor: colors.divider },
  active: { backgroundColor: colors.primary },
}));
