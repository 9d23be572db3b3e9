import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import type { RaceStatus } from '../../domain/race/raceStatus';
import { RADIUS } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

const GHOST_SIZE = 20;

/** The athlete's progress as a bar, with the ghost as a marker on it. */
export function RaceProgressBar({ race }: { race: RaceStatus | null }): ReactElement {
  const styles = useStyles();
  const toPercent = (distanceM: number): number =>
    race?.lengthM ? Math.min(100, (100 * distanceM) / race.lengthM) : 0;
  const percent = toPercent(race?.progressM ?? 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Route progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      {race?.comparison && (
        <View style={[styles.ghost, { left: `${toPercent(race.comparison.ghostProgressM)}%` }]}>
          <Icon name="ghost" size={12} color="onTone" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { height: GHOST_SIZE, justifyContent: 'center' },
  track: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.card },
  fill: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.primary },
  ghost: {
    position: 'absolute',
    width: GHOST_SIZE,
    height: GHOST_SIZE,
    marginLeft: -GHOST_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.ghost,
  },
}));
