import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Units } from '../../../domain/model';
import { useTheme } from '../../../theme/useTheme';
import type { Region } from '../camera';
import { LINE_STYLES, type LineStyle } from '../lineStyles';
import type { MapRendererProps } from '../MapRenderer';
import type { MapScene } from '../useMapScene';
import type { WorldLine } from '../WorldLine';
import { projectToScreen, useAnimatedCamera } from './animatedCamera';
import { createGridPath, createSvgPath, getLineBox } from './paths';

interface CasedLineProps {
  lines: readonly WorldLine[];
  region: Region;
  lineStyle: LineStyle;
}

function CasedLine({ lines, region, lineStyle }: CasedLineProps): ReactElement | null {
  const { colors } = useTheme();
  const path = useMemo(() => createSvgPath(lines, region), [lines, region]);
  if (path === '') return null;
  const { color, width, casingWidth, dashPattern } = lineStyle;
  const shape = { d: path, fill: 'none', strokeLinejoin: 'round' } as const;
  return (
    <>
      {/* The casing has no cap, which would cut into the line that this one continues. */}
      {casingWidth > 0 && <Path {...shape} stroke={colors.card} strokeWidth={casingWidth} />}
      <Path
        {...shape}
        stroke={colors[color]}
        strokeWidth={width}
        strokeDasharray={dashPattern}
        strokeLinecap="round"
      />
    </>
  );
}

interface StaticLayerProps extends Pick<
  MapScene,
  'region' | 'backgroundLines' | 'routeLines' | 'trailLines'
> {
  routeStyle: LineStyle;
  units: Units;
}

const StaticLayer = memo(function StaticLayer(props: StaticLayerProps): ReactElement {
  const { colors } = useTheme();
  const { region } = props;
  return (
    <Svg width={region.width} height={region.height}>
      <Path d={createGridPath(region, props.units)} stroke={colors.gridLine} fill="none" />
      <CasedLine lines={props.backgroundLines} region={region} lineStyle={LINE_STYLES.background} />
      <CasedLine lines={props.routeLines} region={region} lineStyle={props.routeStyle} />
      <CasedLine lines={props.trailLines} region={region} lineStyle={LINE_STYLES.own} />
    </Svg>
  );
});

/** A native SVG view redraws a bitmap of its whole size, so the live tail has a small one. */
function TailLayer({ line, region }: { line: WorldLine; region: Region }): ReactElement | null {
  const box = getLineBox(line, region, LINE_STYLES.own.casingWidth);
  if (box === null) return null;
  const { left, top, width, height } = box;
  return (
    <View style={[styles.layer, box]}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        <CasedLine lines={[line]} region={region} lineStyle={LINE_STYLES.own} />
      </Svg>
    </View>
  );
}

/** Draws the scene's region once and follows the camera by a transform. */
export function GridLayers({
  content,
  scene,
}: Pick<MapRendererProps, 'content' | 'scene'>): ReactElement {
  const camera = useAnimatedCamera();
  const { region } = scene;
  const { width, height } = region;
  const transformStyle = useAnimatedStyle(() => {
    const center = projectToScreen(region, camera);
    return {
      transform: [
        { translateX: center.x - width / 2 },
        { translateY: center.y - height / 2 },
        { scale: 2 ** (camera.zoom.get() - region.zoom) },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.layer, { width, height }, transformStyle]}>
      <StaticLayer
        region={region}
        backgroundLines={scene.backgroundLines}
        routeLines={scene.routeLines}
        trailLines={scene.trailLines}
        routeStyle={LINE_STYLES[content.routeRole ?? 'own']}
        units={content.units}
      />
      {scene.tailLines.map((line, index) => (
        <TailLayer key={index} line={line} region={region} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
