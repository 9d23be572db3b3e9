import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ErrorBanner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/useTheme';
import { useSettingField } from './useSettingField';

interface SwitchRowProps {
  name: 'autoPause' | 'voiceCues';
  title: string;
  subtitle: string;
}

/** The whole row is the control, which is easier to hit than the switch. */
export function SwitchRow({ name, title, subtitle }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { value, saveValue, error } = useSettingField(name);
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        trackColor={{ false: colors.muted, true: colors.ghost }}
        thumbColor={colors.card}
        ios_backgroundColor={colors.muted}
      />
    </View>
  );
  return (
    <>
      <Touchable
        role="switch"
        label={title}
        accessibilityHint={subtitle}
        aria-checked={value}
        onPress={() => saveValue(!value)}
      >
        <ListRow title={title} subtitle={subtitle} trailing={indicator} />
      </Touchable>
      <ErrorBanner title={`${title} not saved`} error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
