import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single choice, as a bordered row with a radio mark. */
export function OptionRow({
  title,
  subtitle,
  leading,
  trailing,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'muted'}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  text: { flex: 1 },
}));
