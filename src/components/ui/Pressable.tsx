import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A button by default, which dims while it is pressed or disabled. */
export function Pressable({ style, pressedStyle = styles.pressed, ...props }: PressableProps) {
  return (
    <NativePressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
