import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isMeasuredBySpeed } from '../../components/appearance';
import { Figure } from '../../components/Figure';
import { formatDistance, formatDuration, formatPace, formatSpeed } from '../../domain/format';
import type { ActivityType, SessionStats } from '../../domain/model';
import { useUnits } from '../../hooks/useSettings';
import { SPACING } from '../../theme/tokens';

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
      {isMeasuredBySpeed(activityType) ? (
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
