import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { RecordingBar } from '../components/RecordingBar';
import { Touchable } from '../components/Touchable';
import { SIZE, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Tracks: 'sign-direction',
  Progress: 'chart-timeline-variant',
  Settings: 'cog-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <RecordingBar style={styles.recordingBar} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[name as keyof TabParamList]} size={26} color={color} />
              <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  bar: { backgroundColor: colors.card, boxShadow: shadows.floating },
  recordingBar: { marginTop: SPACING.sm, marginHorizontal: SPACING.sm },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: SIZE.button,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
}));
