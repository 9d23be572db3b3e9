import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Units } from '../../domain/model';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { type Camera, getMetersPerScreenPoint } from './camera';
import type { MapInsets } from './MapViewProps';
import { getScale } from './scale';

const MAX_FONT_SCALE = 1.3;

export function ScaleBar({ camera, units }: { camera: Camera; units: Units }): ReactElement {
  const styles = useStyles();
  const metersPerPoint = getMetersPerScreenPoint(camera);
  const { lengthM, label } = getScale(metersPerPoint, units);
  return (
    <View accessible role="img" aria-label={`Map scale, ${label}`} style={styles.scale}>
      <View style={styles.scaleBackground} />
      <View style={[styles.scaleLine, { width: lengthM / metersPerPoint }]} />
      <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

export function UnavailableNote(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name="cloud-off-outline" size={14} color="muted" />
      <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Map unavailable
      </AppText>
    </View>
  );
}

export function NoPositionNote({ insets }: { insets: MapInsets }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.placeholder, insets]}>
      <Icon name="satellite-variant" size={40} color="muted" />
      <AppText variant="labelStrong" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Your position will appear here
      </AppText>
    </View>
  );
}

interface RecenterButtonProps {
  isCentered: boolean;
  onPress: () => void;
}

export function RecenterButton({ isCentered, onPress }: RecenterButtonProps): ReactElement {
  const icon = isCentered ? 'crosshairs-gps' : 'crosshairs';
  return <IconButton label="Recenter map" icon={icon} onPress={onPress} isOnMap />;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
  },
  scaleBackground: {
    position: 'absolute',
    inset: 0,
    borderRadius: SPACING.xs,
    backgroundColor: colors.gridBackground,
    opacity: 0.85,
  },
  scaleLine: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.muted },
  placeholder: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
