import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure';
import { Touchable } from '../../components/Touchable';
import {
  formatDistance,
  formatDuration,
  formatLength,
  formatPace,
  formatSpeed,
  joinMeasure,
} from '../../domain/format';
import type { LiveTimes } from '../../domain/recording/liveTimes';
import { useUnits } from '../../hooks/useSettings';
import type { SessionView } from '../../services/recorder/RecordingView';
import { SIZE, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

/** A smaller difference between elapsed and moving time is rounding. */
const MIN_PAUSED_S = 2;

interface LiveFiguresProps {
  session: SessionView;
  times: LiveTimes;
  eleM: number | null;
  isCompact: boolean;
}

export function LiveFigures({ session, times, eleM, isCompact }: LiveFiguresProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const [showsPace, setShowsPace] = useState(false);

  const { stats } = session;
  const formatRate = showsPace ? formatPace : formatSpeed;
  const current = formatRate(session.speedMps, units);
  const average = formatRate(stats.avgSpeedMps, units);
  const rateUnit = showsPace ? `min${current.unit}` : current.unit;
  const hasPaused = times.elapsedS - times.movingS >= MIN_PAUSED_S;
  const size = isCompact ? 'medium' : 'large';

  return (
    <View style={{ gap: isCompact ? SPACING.xs : SPACING.sm }}>
      <View style={styles.mainRow}>
        <Figure
          label={hasPaused ? `Moving · ${formatDuration(times.elapsedS)} elapsed` : 'Time'}
          measure={formatDuration(times.movingS)}
          color={session.isPaused || session.isAutoPaused ? 'muted' : 'text'}
          size={size}
          isCentered
          style={styles.mainFigure}
        />
        <View style={styles.divider} />
        <Figure
          label="Distance"
          measure={formatDistance(stats.distanceM, units)}
          size={size}
          isCentered
          style={styles.mainFigure}
        />
      </View>
      <View style={styles.detailRow}>
        <Touchable
          label={`${showsPace ? 'Pace' : 'Speed'} ${joinMeasure(current)}, average ${joinMeasure(average)}`}
          accessibilityHint={showsPace ? 'Shows speed' : 'Shows pace'}
          onPress={() => setShowsPace(!showsPace)}
          style={styles.rates}
        >
          <Figure label={rateUnit} measure={current.value} size="small" isCentered />
          <Figure label="Avg" measure={average.value} size="small" isCentered />
        </Touchable>
        <Figure
          label="Elevation"
          measure={formatLength(eleM, units)}
          size="small"
          isCentered
          style={styles.detail}
        />
        <Figure
          label="Ascent"
          measure={formatLength(stats.ascentM, units)}
          size="small"
          isCentered
          style={styles.detail}
        />
        <Figure
          label="kcal"
          measure={String(stats.calories)}
          size="small"
          isCentered
          style={styles.detail}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  mainRow: { flexDirection: 'row', alignItems: 'center' },
  mainFigure: { flexGrow: 1, minWidth: '32%' },
  divider: {
    width: 1,
    height: '60%',
    marginHorizontal: SPACING.xs,
    backgroundColor: colors.divider,
  },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  rates: {
    flexGrow: 2,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: SPACING.xs,
  },
  detail: { flexGrow: 1 },
}));
