import type { ReactElement } from 'react';

import { useAlertActions } from '../hooks/useEmergencyAlert';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Opens the emergency alert. It is opaque, so that it can also float over a map. */
export function SosButton(): ReactElement {
  const styles = useStyles();
  const { openAlert } = useAlertActions();
  return (
    <Touchable
      label="SOS"
      accessibilityHint="Prepares an emergency SMS with your location"
      hitSlop={SPACING.xs}
      onPress={openAlert}
      style={styles.pill}
    >
      <Icon name="alert-octagon-outline" size={18} color="danger" />
      <AppText variant="bodyStrong" color="danger" maxFontSizeMultiplier={1.3}>
        SOS
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  pill: {
    height: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.danger,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
