import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { describeTrack } from '../../domain/describeTrack';
import { formatProximity } from '../../domain/format';
import { useDiscardRecording } from '../../hooks/useRecorder';
import { useRecorderControls } from '../../hooks/useRecorderControls';
import { useUnits } from '../../hooks/useSettings';
import type { RecordingView } from '../../services/recorder/RecordingView';
import { SPACING } from '../../theme/tokens';

interface ApproachPanelProps {
  recording: RecordingView;
  onCancelled: () => void;
}

/** Shown on the way to the start of a race, before there is a session. */
export function ApproachPanel({ recording, onCancelled }: ApproachPanelProps): ReactElement {
  const units = useUnits();
  const { startSession } = useRecorderControls();
  const cancellation = useDiscardRecording(onCancelled);
  const { approach, target } = recording;
  return (
    <>
      <View style={styles.text}>
        <AppText variant="heading" role="heading" align="center">
          {approach
            ? `${formatProximity(approach.remainingM, units)} to the start`
            : 'Finding your position'}
        </AppText>
        <AppText color="muted" align="center">
          The race begins when you get there.
        </AppText>
      </View>
      {target && (
        <ListRow
          leading={<RouteThumbnail outline={target.track.outline} size={48} />}
          title={target.track.name}
          subtitle={describeTrack(target.track, units)}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="secondary"
          isBusy={cancellation.isPending}
          ignoresDoubleTap
          onPress={() => cancellation.mutate()}
          style={styles.cancel}
        />
        <Button
          label="Start anyway"
          icon="play"
          ignoresDoubleTap
          onPress={startSession}
          style={styles.start}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs, paddingTop: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  cancel: { flex: 1 },
  start: { flex: 2 },
});
