import { type ComponentProps, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Figure } from '../../components/Figure';
import type { Measure } from '../../domain/format';
import { SPACING } from '../../theme/tokens';

interface FigureGridProps extends Pick<ComponentProps<typeof Figure>, 'size'> {
  measuresByLabel: Record<string, Measure | string>;
}

/** Figures in three columns, or in two when large text or a long value would crowd them. */
export function FigureGrid({ measuresByLabel, size }: FigureGridProps): ReactElement {
  const [gridWidth, setGridWidth] = useState(Infinity);
  const [maxFigureWidth, setMaxFigureWidth] = useState(0);
  const needsTwoColumns = maxFigureWidth + SPACING.xs > gridWidth / 3;

  function handleFigureLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setMaxFigureWidth((width) => Math.max(width, layout.width));
  }

  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setGridWidth(layout.width)}
    >
      {Object.entries(measuresByLabel).map(([label, measure]) => (
        <View key={label} style={[styles.cell, needsTwoColumns && styles.wideCell]}>
          <View onLayout={handleFigureLayout}>
            <Figure label={label} measure={measure} size={size} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { width: '33.3%', flexDirection: 'row' },
  wideCell: { width: '50%' },
});
