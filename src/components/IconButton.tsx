import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS, SIZE } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  /** Highlights a mode that the button has turned on. */
  isActive?: boolean;
  /** Stands out from a dark map. */
  isOnMap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A round button for headers and maps. */
export function IconButton({
  label,
  icon,
  onPress,
  isDisabled,
  isActive = false,
  isOnMap = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isOnMap && styles.onMap, isActive && styles.active, style]}
    >
      <Icon name={icon} color={isActive ? 'onTone' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  onMap: { backgroundColor: colors.raised },
  active: { backgroundColor: colors.ghost },
}));
