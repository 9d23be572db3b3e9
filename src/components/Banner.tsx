import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../domain/errors';
import { RADIUS, SIZE, SPACING, type Tone, TONE_COLORS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_SIZE = 20;

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { solid, tint } = TONE_COLORS[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={solid} size={ICON_SIZE} />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={solid}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {message !== undefined && (
        <AppText variant="label" color="muted" style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

interface ErrorBannerProps {
  /** What failed, such as "Not saved". */
  title: string;
  error: unknown;
}

/** Shows the cause of a failed action. Renders nothing while `error` is null or undefined. */
export function ErrorBanner({ title, error }: ErrorBannerProps): ReactElement | null {
  if (error === null || error === undefined) return null;
  return <Banner tone="danger" icon="alert-circle" title={title} message={describeError(error)} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.control },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  message: {
    marginTop: -10,
    marginBottom: SPACING.md,
    marginLeft: ICON_SIZE + SPACING.sm,
    pointerEvents: 'none',
  },
});
