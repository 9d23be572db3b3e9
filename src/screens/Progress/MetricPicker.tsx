import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure';
import { Touchable } from '../../components/Touchable';
import { joinMeasure } from '../../domain/format';
import { type Metric, METRIC_DISPLAYS, METRICS, type Totals } from '../../domain/progress/totals';
import { useUnits } from '../../hooks/useSettings';
import { SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

interface MetricPickerProps {
  totals: Totals;
  value: Metric;
  onChange: (metric: Metric) => void;
}

/** The totals of a period, as tabs that choose what the bars show. */
export function MetricPicker({ totals, value, onChange }: MetricPickerProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  return (
    <View role="radiogroup" aria-label="Bars show" style={styles.row}>
      {METRICS.map((metric) => {
        const { label, format } = METRIC_DISPLAYS[metric];
        const measure = format(totals[metric], units);
        const isSelected = metric === value;
        return (
          <Touchable
            key={metric}
            role="radio"
            label={`${label} ${joinMeasure(measure)}`}
            aria-checked={isSelected}
            onPress={() => onChange(metric)}
            style={styles.option}
          >
            <View aria-hidden>
              <Figure label={label} measure={measure} color={isSelected ? 'primary' : 'text'} />
            </View>
            <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, minWidth: '28%', gap: 6 },
  underline: { height: 1, marginVertical: 1, backgroundColor: colors.divider },
  selectedUnderline: {
    height: 3,
    marginVertical: 0,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
