import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { SPACING, type Tone } from '../theme/tokens';

interface IconHeadingProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

export function IconHeading({ title, subtitle, icon, tone }: IconHeadingProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconBadge icon={icon} tone={tone} size={52} />
      <View aria-live="polite" style={styles.text}>
        <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="label" color="muted">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
