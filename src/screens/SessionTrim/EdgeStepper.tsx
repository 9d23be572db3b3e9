import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { TrimEdge } from '../../domain/charts/trimSelection';
import { formatDuration, formatMargin } from '../../domain/format';
import { SPACING } from '../../theme/tokens';
import { EDGE_LABELS } from './TrimHandle';

interface EdgeStepperProps {
  edge: TrimEdge;
  elapsedS: number;
  /** The time that is cut off beyond this edge. */
  removedS: number;
  /** `direction` is 1 for later and -1 for earlier. */
  onStep: (edge: TrimEdge, direction: number) => void;
}

export function EdgeStepper({ edge, elapsedS, removedS, onStep }: EdgeStepperProps): ReactElement {
  const label = EDGE_LABELS[edge];
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="label" color={removedS > 0 ? 'primary' : 'muted'} numberOfLines={1}>
          {removedS > 0 ? `Cuts ${formatMargin(removedS)}` : 'Unchanged'}
        </AppText>
      </View>
      <IconButton
        label={`${label} earlier`}
        icon="minus"
        isDisabled={edge === 'start' && removedS === 0}
        onPress={() => onStep(edge, -1)}
        isInset
      />
      <AppText variant="section" align="center" maxFontSizeMultiplier={1.3} style={styles.time}>
        {formatDuration(elapsedS)}
      </AppText>
      <IconButton
        label={`${label} later`}
        icon="plus"
        isDisabled={edge === 'end' && removedS === 0}
        onPress={() => onStep(edge, 1)}
        isInset
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
  time: { minWidth: 76, fontVariant: ['tabular-nums'] },
});
