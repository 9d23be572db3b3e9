import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../src/components/AppText';
import { Touchable } from '../../../src/components/Touchable';
import { RADIUS, SPACING } from '../../../src/theme/tokens';
import { createStyleHook } from '../../../src/theme/useTheme';

interface ChipProps {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  onPress: () => void;
}

export function Chip({ label, role = 'button', isChecked, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.chip, isChecked && styles.checkedChip]}
    >
      <AppText variant="labelStrong" color={isChecked ? 'onTone' : 'text'} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <AppText variant="label" color="muted" style={styles.rowLabel}>
        {label}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.inset,
  },
  checkedChip: { backgroundColor: colors.ghost },
  row: { flexDirection: 'row' },
  rowLabel: { width: 76, paddingVertical: 6 },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
}));
