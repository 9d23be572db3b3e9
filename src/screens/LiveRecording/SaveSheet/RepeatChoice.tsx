import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { OptionRow } from '../../../components/OptionRow';
import { RouteThumbnail } from '../../../components/RouteThumbnail';
import { describeTrack } from '../../../domain/describeTrack';
import type { TrackSummary } from '../../../domain/model';
import { useUnits } from '../../../hooks/useSettings';
import { SPACING } from '../../../theme/tokens';

interface RepeatChoiceProps {
  track: TrackSummary;
  joinsTrack: boolean;
  onChange: (joinsTrack: boolean) => void;
}

export function RepeatChoice({ track, joinsTrack, onChange }: RepeatChoiceProps): ReactElement {
  const units = useUnits();
  return (
    <View role="radiogroup" style={styles.group}>
      <AppText variant="bodyStrong">This looks like {track.name}. Add it as a session?</AppText>
      <OptionRow
        title="Add as a session"
        subtitle={describeTrack(track, units)}
        leading={<RouteThumbnail outline={track.outline} size={40} />}
        isSelected={joinsTrack}
        onPress={() => onChange(true)}
      />
      <OptionRow
        title="Save as a new track"
        leading={<IconBadge icon="plus" />}
        isSelected={!joinsTrack}
        onPress={() => onChange(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
