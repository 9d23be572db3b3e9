import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorBanner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MAX_SAMPLE_INTERVAL_S, MIN_SAMPLE_INTERVAL_S } from '../../domain/validation';
import { RADIUS } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { useSettingField } from './useSettingField';

export function IntervalRow(): ReactElement {
  const styles = useStyles();
  const { value, saveValue, error } = useSettingField('sampleIntervalS');
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        label="Shorter GPS interval"
        icon="minus"
        isDisabled={value <= MIN_SAMPLE_INTERVAL_S}
        onPress={() => saveValue(value - 1)}
        isInset
      />
      <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
        {value} s
      </AppText>
      <IconButton
        label="Longer GPS interval"
        icon="plus"
        isDisabled={value >= MAX_SAMPLE_INTERVAL_S}
        onPress={() => saveValue(value + 1)}
        isInset
      />
    </View>
  );
  return (
    <>
      <ListRow title="GPS interval" subtitle="Shorter is more precise" trailing={stepper} />
      <ErrorBanner title="GPS interval not saved" error={error} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.inset,
  },
  value: { minWidth: 32 },
}));
