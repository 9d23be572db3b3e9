import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ACTIVITY_APPEARANCE } from '../../components/appearance';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { ActivityType } from '../../domain/model';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

interface ActivityFilterProps {
  types: readonly ActivityType[];
  /** Null selects all types. */
  value: ActivityType | null;
  onChange: (value: ActivityType | null) => void;
}

export function ActivityFilter({ types, value, onChange }: ActivityFilterProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Activity"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {[null, ...types].map((type) => {
        const label = type === null ? 'All' : ACTIVITY_APPEARANCE[type].label;
        const isSelected = type === value;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="labelStrong" color={isSelected ? 'background' : 'muted'}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The chips scroll through the screen's margins.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  row: { gap: 6, paddingHorizontal: SPACING.lg },
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.inset,
  },
  selectedChip: { backgroundColor: colors.text },
}));
