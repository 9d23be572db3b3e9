import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/Divider';
import { Figure } from '../../components/Figure';
import {
  formatDistance,
  formatDuration,
  formatLength,
  formatNumber,
  formatPace,
  formatSpeed,
} from '../../domain/format';
import type { Session } from '../../domain/model';
import { useUnits } from '../../hooks/useSettings';
import { SPACING } from '../../theme/tokens';

export function SessionStatistics({ session }: { session: Session }): ReactElement {
  const units = useUnits();
  const hasElevation = session.maxEleM !== null;
  const mainFigures = {
    Distance: formatDistance(session.distanceM, units),
    'Moving time': formatDuration(session.movingTimeS),
    Pace: formatPace(session.avgSpeedMps, units),
  };
  const detailFigures = {
    'Avg speed': formatSpeed(session.avgSpeedMps, units),
    'Max speed': formatSpeed(session.maxSpeedMps, units),
    'Elapsed time': formatDuration(session.elapsedTimeS),
    Ascent: formatLength(hasElevation ? session.ascentM : null, units),
    Descent: formatLength(hasElevation ? session.descentM : null, units),
    Calories: { value: formatNumber(session.calories), unit: 'kcal' },
    Lowest: formatLength(session.minEleM, units),
    Highest: formatLength(session.maxEleM, units),
    Paused: formatDuration(Math.max(0, session.elapsedTimeS - session.movingTimeS)),
  };
  return (
    <>
      <View style={styles.grid}>
        {Object.entries(mainFigures).map(([label, measure]) => (
          <Figure key={label} label={label} measure={measure} style={styles.cell} />
        ))}
      </View>
      <Divider />
      <View style={styles.grid}>
        {Object.entries(detailFigures).map(([label, measure]) => (
          <Figure key={label} label={label} measure={measure} size="small" style={styles.cell} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  // A figure that needs more than its column wraps the row instead of being clipped.
  cell: { minWidth: '33.3%', paddingRight: SPACING.xs },
});
