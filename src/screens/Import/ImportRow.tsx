import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ACTIVITY_APPEARANCE } from '../../components/appearance';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { formatShortDate, getStartTime } from '../../domain/dates';
import { formatDistance, formatDuration, joinMeasure, keepTogether } from '../../domain/format';
import { useUnits } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { useTrack } from '../../hooks/useTracks';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { ListItem, TrackItem } from './listItems';

const LEADING_SIZE = 52;
const STATUS_LABELS = { cancelled: 'Cancelled', importing: 'Importing…', waiting: 'Waiting' };

export function ImportRow({ item }: { item: ListItem }): ReactElement {
  return (
    <Card style={styles.card}>
      {item.kind === 'track' ? <TrackContent item={item} /> : <FileContent item={item} />}
    </Card>
  );
}

function FileContent({ item }: { item: Exclude<ListItem, TrackItem> }): ReactElement {
  const { colors } = useTheme();
  if (item.kind === 'failed') {
    return (
      <>
        <ListRow
          title={item.title}
          titleColor="danger"
          subtitle={item.reason}
          leading={<IconBadge icon="alert-circle-outline" tone="danger" size={LEADING_SIZE} />}
        />
        <Note icon="file-outline" text={item.fileName} />
      </>
    );
  }
  return (
    <ListRow
      title={item.fileName}
      subtitle={STATUS_LABELS[item.kind]}
      leading={<IconBadge icon="file-outline" size={LEADING_SIZE} />}
      trailing={item.kind === 'importing' && <ActivityIndicator color={colors.primary} />}
    />
  );
}

function TrackContent({ item }: { item: TrackItem }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const today = useToday();
  const { track, session } = item.imported;
  // The track can be renamed, deleted or merged while this list is open.
  const currentTrack = useTrack(track.id).data;

  const details = [
    ACTIVITY_APPEARANCE[track.activityType].label,
    joinMeasure(formatDistance(track.distanceM, units)),
  ];
  if (session) {
    details.push(
      formatDuration(session.movingTimeS),
      formatShortDate(getStartTime(session), today),
    );
  }
  const openTrack = (): void => navigation.navigate('TrackDetail', { trackId: track.id });
  return (
    <>
      <ListRow
        title={(currentTrack ?? track).name}
        subtitle={details.map(keepTogether).join(' · ')}
        leading={<RouteThumbnail outline={track.outline} size={LEADING_SIZE} />}
        onPress={currentTrack === null ? undefined : openTrack}
      />
      {item.mergedIntoName !== null && (
        <Note icon="check" text={`Now a session of ${item.mergedIntoName}.`} />
      )}
      {item.notes.map((note) => (
        <Note key={note} icon="information-outline" text={note} />
      ))}
    </>
  );
}

function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color="muted" />
      <AppText variant="label" color="muted" style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs, marginBottom: SPACING.sm },
  note: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.sm },
  noteText: { flex: 1 },
});
