import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionRow } from '../../../components/OptionRow';
import { formatDuration, formatProximity } from '../../../domain/format';
import { useUnits } from '../../../hooks/useSettings';
import type { TrackOption } from '../../../services/recorder/savePreview';
import { SPACING } from '../../../theme/tokens';

interface FinishChoiceProps {
  whole: TrackOption;
  atFinish: TrackOption;
  endsAtFinish: boolean;
  onChange: (endsAtFinish: boolean) => void;
}

export function FinishChoice({
  whole,
  atFinish,
  endsAtFinish,
  onChange,
}: FinishChoiceProps): ReactElement {
  const units = useUnits();
  const overrun = formatProximity(
    whole.draft.session.distanceM - atFinish.draft.session.distanceM,
    units,
  );
  return (
    <View role="radiogroup" style={styles.group}>
      <OptionRow
        title="End at the finish line"
        subtitle={`${formatDuration(atFinish.result.movingTimeS)} · drops the last ${overrun}`}
        isSelected={endsAtFinish}
        onPress={() => onChange(true)}
      />
      <OptionRow
        title="Keep everything"
        subtitle={`${formatDuration(whole.result.movingTimeS)} · with ${overrun} after the finish`}
        isSelected={!endsAtFinish}
        onPress={() => onChange(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
