import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, TYPOGRAPHY } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** Large variants are legible already, so they follow the system text size less far. */
const LARGE_VARIANTS: readonly TextVariant[] = ['display', 'title', 'figure'];

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
