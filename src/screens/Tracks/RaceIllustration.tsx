import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { RADIUS } from '../../theme/tokens';
import { createStyleHook, useTheme } from '../../theme/useTheme';

const WIDTH = 250;
const HEIGHT = 200;
const GRID_PATH =
  'M30 0V200M78 0V200M126 0V200M174 0V200M222 0V200M0 20H250M0 68H250M0 116H250M0 164H250';
const COVERED_PATH =
  'M91 170C74 166 70 156 69 142S54 124 44 112 22 84 24 70 44 48 56 37 78 22 96 24 118 26 126 38 140 56 163 52';
const REMAINING_PATH =
  'M163 52C186 48 206 46 216 60S228 92 225 110 218 146 200 152 178 160 162 164 140 160 126 168 102 176 91 170';

/** An athlete ahead of the ghost, halfway around a loop. */
export function RaceIllustration(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.map}>
      <Svg width={WIDTH} height={HEIGHT} fill="none" strokeLinecap="round">
        <Path d={GRID_PATH} stroke={colors.gridLine} />
        <Path d={REMAINING_PATH} stroke={colors.ghost} strokeWidth={3} strokeDasharray="2 8" />
        <Path d={COVERED_PATH} stroke={colors.primary} strokeWidth={5} />
        <Circle cx={91} cy={170} r={6} fill={colors.text} stroke={colors.card} strokeWidth={2} />
      </Svg>
      <View style={[styles.marker, styles.ghost]}>
        <Icon name="ghost" size={16} color="onTone" />
      </View>
      <View style={[styles.marker, styles.athlete]}>
        <Icon name="run" size={20} color="onTone" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  map: {
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.gridBackground,
  },
  marker: {
    position: 'absolute',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.card,
    boxShadow: shadows.floating,
  },
  ghost: { left: 102, top: 13, width: 30, backgroundColor: colors.ghost },
  athlete: { left: 145, top: 34, width: 36, backgroundColor: colors.primary },
}));
