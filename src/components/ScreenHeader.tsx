import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

interface StackHeaderProps extends HeaderProps {
  subtitle?: string;
  /** Shows a close button in place of the back button. */
  isDismissible?: boolean;
}

/** The centered title and back button of a pushed screen. */
export function StackHeader({
  title,
  subtitle,
  isDismissible = false,
  children,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          label={isDismissible ? 'Close' : 'Back'}
          icon={isDismissible ? 'close' : 'chevron-left'}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.stackTitle}>
        <AppText variant="section" role="heading" align="center" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="muted" align="center" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  tabTitle: { flex: 1 },
  stackTitle: { flexShrink: 1 },
  side: { flex: 1, minWidth: SIZE.touchTarget, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end', gap: SPACING.sm },
});
