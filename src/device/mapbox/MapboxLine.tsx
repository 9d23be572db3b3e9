import { LineLayer, ShapeSource } from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';

import type { LineStyle } from '../../components/map/lineStyles';
import type { WorldLine } from '../../components/map/WorldLine';
import { useTheme } from '../../theme/useTheme';
import { toFeatureCollection } from './geoJson';

interface MapboxLineProps {
  id: string;
  lines: readonly WorldLine[];
  lineStyle: LineStyle;
}

/** Memoized, because `ShapeSource` serializes its whole shape on every render. */
export const MapboxLine = memo(function MapboxLine({
  id,
  lines,
  lineStyle: { color, width, casingWidth, dashPattern },
}: MapboxLineProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ShapeSource id={id} shape={toFeatureCollection(lines)}>
      <LineLayer
        id={`${id}-casing`}
        style={{ lineColor: colors.card, lineWidth: casingWidth, lineJoin: 'round' }}
      />
      <LineLayer
        id={`${id}-line`}
        style={{
          lineColor: colors[color],
          lineWidth: width,
          lineJoin: 'round',
          lineCap: 'round',
          // Mapbox measures dashes in line widths.
          ...(dashPattern && { lineDasharray: dashPattern.map((length) => length / width) }),
        }}
      />
    </ShapeSource>
  );
});
