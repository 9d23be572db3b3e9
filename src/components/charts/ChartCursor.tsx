import type { ReactElement } from 'react';
import { View } from 'react-native';

import { interpolateSeries } from '../../domain/charts/series';
import { RADIUS } from '../../theme/tokens';
import { createStyleHook, useTheme } from '../../theme/useTheme';
import type { ChartFrame } from './chartFrame';
import type { ChartLine } from './ChartPlot';

const DOT_SIZE = 13;

interface ChartCursorProps {
  frame: ChartFrame;
  lines: readonly ChartLine[];
  x: number;
}

/** A vertical rule at `x`, with a dot on each line that has a value there, the first on top. */
export function ChartCursor({ frame, lines, x }: ChartCursorProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.cursor, { transform: [{ translateX: frame.toLeft(x) }] }]}>
      <View style={styles.rule} />
      {[...lines].reverse().map(({ series, color }, index) => {
        const y = interpolateSeries(series, x);
        if (y === null) return null;
        const dotStyle = { top: frame.toTop(y) - DOT_SIZE / 2, backgroundColor: colors[color] };
        return <View key={index} style={[styles.dot, dotStyle]} />;
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  rule: { flex: 1, width: 1, backgroundColor: colors.muted },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
