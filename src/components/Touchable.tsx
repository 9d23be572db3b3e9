import { type ReactElement, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { detectDoubleTap } from './detectDoubleTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  /** The name that screen readers announce. */
  label: string;
  /** For a control that appears under the finger, where a second tap would be costly. */
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a required label, and pressed and disabled states. */
export function Touchable({
  label,
  ignoresDoubleTap = false,
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isDoubleTapRef = useRef(false);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={({ nativeEvent }) => {
        isDoubleTapRef.current = detectDoubleTap(nativeEvent);
      }}
      onPress={(event) => {
        if (!(ignoresDoubleTap && isDoubleTapRef.current)) onPress?.(event);
        // A screen reader presses without `onPressIn`.
        isDoubleTapRef.current = false;
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.5 },
});
