import type { ReactElement } from 'react';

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
  /** Lies flat inside a card. */
  isInset?: boolean;
}

/** A round button for headers and maps. */
export function IconButton({
  label,
  icon,
  onPress,
  isDisabled,
  isActive = false,
  isOnMap = false,
  isInset = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        isOnMap && styles.onMap,
        isInset && styles.inset,
        isActive && styles.active,
      ]}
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
  inset: { backgroundColor: colors.inset, boxShadow: [] },
  active: { backgroundColor: colors.ghost },
}));
