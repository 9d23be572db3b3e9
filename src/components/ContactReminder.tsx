import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useEmergencyContact } from '../hooks/useEmergencyContact';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Leads to the Emergency contact screen while SOS has no number. */
export function ContactReminder(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { status } = useEmergencyContact();
  if (status === 'loading' || status === 'ready') return null;

  const text =
    status === 'notSet'
      ? 'Add an emergency contact for SOS'
      : 'Enter your emergency contact’s number again';
  return (
    <Touchable
      label={text}
      onPress={() => navigation.navigate('EmergencyContact')}
      style={styles.row}
    >
      <Icon name="shield-account-outline" size={20} color="muted" />
      <AppText variant="label" color="muted" style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  text: { flex: 1 },
}));
