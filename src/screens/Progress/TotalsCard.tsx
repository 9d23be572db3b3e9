import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { formatCount } from '../../domain/format';
import { formatPeriod } from '../../domain/progress/periods';
import type { Metric } from '../../domain/progress/totals';
import { useToday } from '../../hooks/useToday';
import type { TotalsSeries } from '../../services/progress/ProgressService';
import { SPACING } from '../../theme/tokens';
import { MetricPicker } from './MetricPicker';
import { TotalsChart } from './TotalsChart';

interface TotalsCardProps {
  /** The page of periods that holds the selected one. */
  series: TotalsSeries;
  /** The selected period, counted back from the current one. */
  periodsAgo: number;
  onSelect: (periodsAgo: number) => void;
}

export function TotalsCard({ series, periodsAgo, onSelect }: TotalsCardProps): ReactElement {
  const today = useToday();
  const [metric, setMetric] = useState<Metric>('distanceM');

  const { unit, periods } = series;
  const selectedIndex = periods.length - 1 - (periodsAgo % periods.length);
  const selected = periods[selectedIndex];
  const hasEarlierSessions =
    series.hasEarlierSessions ||
    periods.slice(0, selectedIndex).some(({ sessionCount }) => sessionCount > 0);

  return (
    <Card>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.title}>
          <AppText variant="section" role="heading">
            {formatPeriod(selected.start, unit, today)}
          </AppText>
          <AppText variant="label" color="muted">
            {formatCount(selected.sessionCount, 'session')}
          </AppText>
        </View>
        <IconButton
          label={`Previous ${unit}`}
          icon="chevron-left"
          isDisabled={!hasEarlierSessions}
          onPress={() => onSelect(periodsAgo + 1)}
          isInset
        />
        <IconButton
          label={`Next ${unit}`}
          icon="chevron-right"
          isDisabled={periodsAgo === 0}
          onPress={() => onSelect(periodsAgo - 1)}
          isInset
        />
      </View>
      <MetricPicker totals={selected} value={metric} onChange={setMetric} />
      <TotalsChart
        series={series}
        metric={metric}
        selectedIndex={selectedIndex}
        onSelect={(index) => onSelect(periodsAgo + selectedIndex - index)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
