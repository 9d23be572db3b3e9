import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_APPEARANCE } from '../../components/appearance';
import { Figure, FigureRow } from '../../components/Figure';
import { formatDistance, formatDuration, formatLength, NO_VALUE } from '../../domain/format';
import type { TrackSummary } from '../../domain/model';
import { useUnits } from '../../hooks/useSettings';
import { SPACING } from '../../theme/tokens';

interface TrackFiguresProps {
  track: TrackSummary;
  hasElevation: boolean;
}

/** Four figures in a row, or in two equal columns when the row is too narrow. */
export function TrackFigures({ track, hasElevation }: TrackFiguresProps): ReactElement {
  const units = useUnits();
  const [isWrapped, setIsWrapped] = useState(false);
  const pairStyle = [styles.pair, isWrapped && styles.wrappedPair];
  const figureStyle = [styles.figure, isWrapped && styles.wrappedFigure];

  const activity = ACTIVITY_APPEARANCE[track.activityType].label;
  const distance = formatDistance(track.distanceM, units);
  const ascent = formatLength(hasElevation ? track.ascentM : null, units);
  const bestTime = track.bestTimeS === null ? NO_VALUE : formatDuration(track.bestTimeS);

  return (
    <FigureRow>
      <View style={pairStyle}>
        <Figure label={activity} measure={distance} style={figureStyle} />
        <Figure label="Ascent" measure={ascent} style={figureStyle} />
      </View>
      <View
        style={pairStyle}
        onLayout={({ nativeEvent }) => setIsWrapped(nativeEvent.layout.y > 0)}
      >
        <Figure label="Best time" measure={bestTime} style={figureStyle} />
        <Figure label="Sessions" measure={String(track.sessionCount)} style={figureStyle} />
      </View>
    </FigureRow>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, flexDirection: 'row', gap: SPACING.md },
  wrappedPair: { width: '100%' },
  figure: { flexGrow: 1 },
  wrappedFigure: { flexBasis: 0 },
});
