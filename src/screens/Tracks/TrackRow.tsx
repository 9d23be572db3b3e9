import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ACTIVITY_APPEARANCE } from '../../components/appearance';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { Touchable } from '../../components/Touchable';
import { formatShortDate, getUtcOffsetMin } from '../../domain/dates';
import {
  formatCount,
  formatDistance,
  formatDuration,
  joinMeasure,
  keepTogether,
} from '../../domain/format';
import type { TrackSummary } from '../../domain/model';
import { isRecent } from '../../domain/progress/recency';
import { useUnits } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

const THUMBNAIL_SIZE = 76;

function describeSessionCount({ sessionCount, source }: TrackSummary): string {
  if (sessionCount > 0) return formatCount(sessionCount, 'session');
  return source === 'imported' ? 'imported' : 'no sessions';
}

export const TrackRow = memo(function TrackRow({ track }: { track: TrackSummary }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  const today = useToday();

  const activity = ACTIVITY_APPEARANCE[track.activityType];
  const details = [
    activity.label,
    joinMeasure(formatDistance(track.distanceM, units)),
    describeSessionCount(track),
  ];
  const utcOffsetMin = track.lastUtcOffsetMin ?? getUtcOffsetMin(track.lastActivityAt);
  const lastDate = formatShortDate({ t: track.lastActivityAt, utcOffsetMin }, today);
  const bestTime = track.bestTimeS === null ? null : formatDuration(track.bestTimeS);
  const isNewBest = track.hasNewBest && isRecent(track.lastActivityAt, today);
  const label = [
    track.name,
    ...details,
    bestTime === null ? 'no time yet' : `best time ${bestTime}`,
    ...(isNewBest ? ['new best'] : []),
    lastDate,
  ].join(', ');

  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('TrackDetail', { trackId: track.id })}
      style={styles.card}
    >
      <RouteThumbnail outline={track.outline} size={THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="section" numberOfLines={2} style={styles.fill}>
            {track.name}
          </AppText>
          <AppText variant="label" color="muted">
            {lastDate}
          </AppText>
        </View>
        <View style={styles.detailRow}>
          <Icon name={activity.icon} size={15} color="muted" />
          <AppText variant="label" color="muted" style={styles.fill}>
            {details.map(keepTogether).join(' · ')}
          </AppText>
        </View>
        <View style={styles.badgeRow}>
          {bestTime === null ? (
            <Badge label="No time yet" tone="neutral" />
          ) : (
            <Badge label={bestTime} tone="gold" icon="trophy" />
          )}
          {isNewBest && <Badge label="New best" tone="success" />}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginVertical: 5,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  text: { flex: 1, gap: 2 },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  badgeRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.xs },
}));
