import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ErrorBanner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../theme/useTheme';
import { useSettingField } from './useSettingField';

interface SwitchRowProps {
  name: 'autoPause' | 'voiceCues';
  title: string;
  subtitle: string;
}

export function SwitchRow({ name, title, subtitle }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { value, saveValue, error } = useSettingField(name);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <Switch
            aria-label={title}
            value={value}
            onValueChange={saveValue}
            hitSlop={12}
            trackColor={{ false: colors.muted, true: colors.ghost }}
            thumbColor={colors.card}
            ios_backgroundColor={colors.muted}
          />
        }
      />
      <ErrorBanner title={`${title} not saved`} error={error} />
    </>
  );
}
