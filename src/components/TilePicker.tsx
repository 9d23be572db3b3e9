import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ChoiceProps } from './SegmentedControl';
import { Touchable } from './Touchable';

type TilePickerProps<Value extends string> = ChoiceProps<
  Value,
  { value: Value; label: string; icon: IconName }
> & {
  /** Fits up to six small tiles in one row, in place of three large ones a row. */
  isCompact?: boolean;
};

/** A single choice among tiles that have an icon over a label. */
export function TilePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: TilePickerProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, isCompact && styles.compact, isSelected && styles.selected]}
          >
            <Icon name={option.icon} size={isCompact ? 22 : 28} color={color} />
            <AppText variant={isCompact ? 'caption' : 'bodyStrong'} color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  compact: { flexBasis: '13%', paddingVertical: SPACING.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
