import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value extends string, Option = { value: Value; label: string }> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant="bodyStrong" color={isSelected ? 'text' : 'muted'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.inset },
  target: { flex: 1, minHeight: SIZE.touchTarget, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.inner,
  },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: shadows.card },
}));
