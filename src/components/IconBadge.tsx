import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone, TONE_COLORS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconBadge({ icon, tone = 'neutral', size = 40 }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { solid, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[tint] }]}>
      <Icon name={icon} color={solid} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
