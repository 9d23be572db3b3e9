import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatDate, formatTimeOfDay, getStartTime } from '../../domain/dates';
import { formatDuration, formatSigned } from '../../domain/format';
import type { Session, TrackSummary } from '../../domain/model';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/tokens';

function describeDifference(session: Session, bestTimeS: number | null): string {
  if (!session.isEligibleForBest || bestTimeS === null) return 'Not counted';
  return formatSigned(session.movingTimeS - bestTimeS, formatDuration);
}

interface SessionRowProps {
  session: Session;
  track: TrackSummary;
}

export function SessionRow({ session, track }: SessionRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const startTime = getStartTime(session);
  const date = formatDate(startTime, today);
  const movingTime = formatDuration(session.movingTimeS);
  const isBest = session.id === track.bestSessionId;

  const labelParts = ['Session', date, movingTime];
  if (isBest) labelParts.push('best time');
  if (!session.isEligibleForBest) labelParts.push('not counted');

  return (
    <ListRow
      label={labelParts.join(', ')}
      title={date}
      subtitle={formatTimeOfDay(startTime) + (session.isRace ? ' · Race' : '')}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      trailing={
        <View style={styles.trailing}>
          <View style={styles.result}>
            {isBest ? (
              <Badge label="Best" tone="gold" icon="trophy" />
            ) : (
              <AppText variant="label" color="muted" style={styles.digits}>
                {describeDifference(session, track.bestTimeS)}
              </AppText>
            )}
            <AppText variant="section" style={styles.digits}>
              {movingTime}
            </AppText>
          </View>
          <Icon name="chevron-right" color="muted" size={20} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '62%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  result: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
