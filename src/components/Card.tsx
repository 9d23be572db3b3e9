import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  /** Removes the spacing that `ListRow` children bring themselves. */
  isList?: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, accessory, isList, children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isList && styles.list, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
}));
