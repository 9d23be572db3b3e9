import { memo, type ReactElement } from 'react';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';

import { createLocalPlane, type PlanePoint } from '../domain/geodesy';
import type { Coordinate } from '../domain/model';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const DRAWN_FRACTION = 0.7;

function fitOutline(outline: readonly Coordinate[], size: number): PlanePoint[] {
  const points = outline.map(createLocalPlane(outline[0]).project);
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  const scale = (size * DRAWN_FRACTION) / Math.max(maxX - minX, maxY - minY, 1);
  return points.map(({ x, y }) => ({
    x: size / 2 + (x - (minX + maxX) / 2) * scale,
    y: size / 2 - (y - (minY + maxY) / 2) * scale,
  }));
}

interface RouteThumbnailProps {
  outline: readonly Coordinate[];
  size: number;
}

export const RouteThumbnail = memo(function RouteThumbnail({
  outline,
  size,
}: RouteThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const points = fitOutline(outline, size);
  return (
    <Svg width={size} height={size} aria-hidden>
      <Rect width={size} height={size} rx={RADIUS.inner} fill={colors.gridBackground} />
      <Polyline
        points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={points[0].x}
        cy={points[0].y}
        r={4}
        fill={colors.text}
        stroke={colors.card}
        strokeWidth={1.5}
      />
    </Svg>
  );
});
