import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { type ColorName, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { createStyleHook, useTheme } from '../../theme/useTheme';

interface HeadlineCardProps {
  title: string;
  subtitle: string;
  /** The content and the color of the circle before the text. */
  symbol: ReactNode;
  symbolColor: ColorName;
  backgroundColor?: ColorName;
}

/** The card at the top of the live map. */
export function HeadlineCard({
  title,
  subtitle,
  symbol,
  symbolColor,
  backgroundColor = 'card',
}: HeadlineCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.card, { backgroundColor: colors[backgroundColor] }]}>
      <View style={[styles.symbol, { backgroundColor: colors[symbolColor] }]}>{symbol}</View>
      <View style={styles.text}>
        <AppText variant="section" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="label" color="muted" maxFontSizeMultiplier={1.3}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    // A shadow does not show on a dark map.
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.card,
  },
  symbol: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  text: { flex: 1 },
}));
