import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { OptionRow } from '../../components/OptionRow';
import { SPACING } from '../../theme/tokens';
import { useSettingField } from './useSettingField';

const OPTIONS = [
  { mapStyle: 'standard', title: 'Standard', subtitle: 'Streets and paths', icon: 'map-outline' },
  { mapStyle: 'terrain', title: 'Terrain', subtitle: 'Trails and contour lines', icon: 'terrain' },
] as const;

export function MapStyleCard(): ReactElement {
  const { value, saveValue, error } = useSettingField('mapStyle');
  return (
    <Card title="Map style">
      <View role="radiogroup" aria-label="Map style" style={styles.options}>
        {OPTIONS.map(({ mapStyle, title, subtitle, icon }) => (
          <OptionRow
            key={mapStyle}
            title={title}
            subtitle={subtitle}
            leading={<Icon name={icon} color={mapStyle === value ? 'primary' : 'muted'} />}
            isSelected={mapStyle === value}
            onPress={() => saveValue(mapStyle)}
          />
        ))}
      </View>
      <ErrorBanner title="Map style not saved" error={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
