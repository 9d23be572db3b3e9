import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { formatAccuracy } from '../../domain/format';
import type { Fix } from '../../domain/model';
import { isUsableFix } from '../../domain/recording/FixFilter';
import { useUnits } from '../../hooks/useSettings';

export function GpsBadge({ fix }: { fix: Fix | null }): ReactElement {
  const units = useUnits();
  return (
    <View style={styles.container}>
      {fix && isUsableFix(fix) ? (
        <Badge
          tone="success"
          icon="crosshairs-gps"
          label={`GPS ready${formatAccuracy(fix, units)}`}
        />
      ) : (
        <Badge tone="gold" icon="crosshairs-question" label="Looking for GPS" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
