import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { useIsRecording } from '../../hooks/useRecorder';
import { SPACING } from '../../theme/tokens';
import { IntervalRow } from './IntervalRow';
import { SwitchRow } from './SwitchRow';

export function RecordingCard(): ReactElement {
  const isRecording = useIsRecording();
  return (
    <Card title="Recording" style={styles.card}>
      <SwitchRow
        name="autoPause"
        title="Auto-pause"
        subtitle={
          isRecording
            ? 'A change applies from your next activity'
            : 'Leaves stops out of your moving time'
        }
      />
      <Divider />
      <SwitchRow name="voiceCues" title="Voice cues" subtitle="Speaks splits and race updates" />
      <Divider />
      <IntervalRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
});
