import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Waypoint } from '../../domain/model';
import { type ColorName, RADIUS, SIZE } from '../../theme/tokens';
import { createStyleHook, useTheme } from '../../theme/useTheme';
import { WAYPOINT_APPEARANCE } from '../appearance';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

const PIN_HEAD_SIZE = 28;

interface DiscProps {
  label: string;
  color: ColorName;
  size: number;
  icon?: IconName;
  rotationDeg?: number;
}

/** A solid, ringed circle. Waypoints are light and pointed, so the two are never confused. */
export function Disc({ label, color, size, icon, rotationDeg = 0 }: DiscProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[color] }]}
    >
      {icon && (
        <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
          <Icon name={icon} size={Math.round(size * 0.56)} color="onTone" />
        </View>
      )}
    </View>
  );
}

export function AthleteSymbol({ courseDeg }: { courseDeg: number | null }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.athlete}>
      <View style={styles.halo} />
      <Disc
        label="Your position"
        color="primary"
        size={courseDeg === null ? 22 : 32}
        icon={courseDeg === null ? undefined : 'navigation'}
        rotationDeg={courseDeg ?? 0}
      />
    </View>
  );
}

export function DistanceSymbol({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.distance}>
      <AppText variant="caption" allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

interface ArrowSymbolProps {
  bearingDeg: number;
  color: ColorName;
}

export function ArrowSymbol({ bearingDeg, color }: ArrowSymbolProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={24} height={24} viewBox="-12 -12 24 24" aria-hidden>
      <Path
        d="M0 -8.5L7.5 6.5L0 4L-7.5 6.5Z"
        transform={`rotate(${bearingDeg})`}
        fill={colors[color]}
        stroke={colors.card}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface WaypointPinProps {
  waypoint: Waypoint;
  onPress?: (waypoint: Waypoint) => void;
}

export function WaypointPin({ waypoint, onPress }: WaypointPinProps): ReactElement {
  const styles = useStyles();
  const { icon, color, label } = WAYPOINT_APPEARANCE[waypoint.category];
  const name = `${waypoint.name}, ${label.toLowerCase()} waypoint`;
  const head = (
    <View style={styles.pinHead}>
      <View style={styles.pinIcon}>
        <Icon name={icon} size={16} color={color} />
      </View>
    </View>
  );
  return onPress ? (
    <Touchable label={name} onPress={() => onPress(waypoint)} style={styles.pin}>
      {head}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={name} style={styles.pin}>
      {head}
    </View>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createStyleHook(({ colors, shadows }) => ({
  disc: {
    ...CENTERED,
    borderRadius: RADIUS.full,
    borderWidth: 2.5,
    borderColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  athlete: { ...CENTERED, width: 54, height: 54, pointerEvents: 'none' },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
    opacity: 0.18,
  },
  distance: {
    ...CENTERED,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 3,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  pin: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    // The rotated corner of the head extends this far below its box.
    paddingBottom: (PIN_HEAD_SIZE * (Math.SQRT2 - 1)) / 2,
  },
  pinHead: {
    ...CENTERED,
    width: PIN_HEAD_SIZE,
    height: PIN_HEAD_SIZE,
    borderRadius: PIN_HEAD_SIZE / 2,
    borderBottomRightRadius: 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
    transform: [{ rotate: '45deg' }],
  },
  pinIcon: { transform: [{ rotate: '-45deg' }] },
}));
