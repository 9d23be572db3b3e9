import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '../../components/Figure';
import { formatDistance, formatDuration, formatPace, formatSpeed } from '../../domain/format';
import type { ActivityType, SessionStats } from '../../domain/model';
import { useUnits } from '../../hooks/useSettings';
import { SPACING } from '../../theme/tokens';

/** The activities whose athletes think in speed and not in pace. */
const SPEED_ACTIVITIES: readonly ActivityType[] = ['cycle', 'ski'];

interface SummaryFiguresProps {
  stats: SessionStats;
  activityType: ActivityType;
}

export function SummaryFigures({ stats, activityType }: SummaryFiguresProps): ReactElement {
  const units = useUnits();
  return (
    <View style={styles.row}>
      <Figure label="Distance" measure={formatDistance(stats.distanceM, units)} isCentered />
      <Figure label="Moving time" measure={formatDuration(stats.movingTimeS)} isCentered />
      {SPEED_ACTIVITIES.includes(activityType) ? (
        <Figure label="Speed" measure={formatSpeed(stats.avgSpeedMps, units)} isCentered />
      ) : (
        <Figure label="Pace" measure={formatPace(stats.avgSpeedMps, units)} isCentered />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
