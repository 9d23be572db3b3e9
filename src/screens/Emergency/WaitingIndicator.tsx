import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { createStyleHook, useTheme } from '../../theme/useTheme';

/** Has the size of the button that it replaces, so that a double tap does not skip the wait. */
export function WaitingIndicator({ remainingS }: { remainingS: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.danger} />
      <AppText variant="bodyStrong" color="danger" style={styles.text}>
        The SMS opens within {remainingS} s
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.dangerTint,
  },
  text: { flexShrink: 1 },
}));
