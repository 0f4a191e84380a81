import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, COMPACT_FONT_SCALE, TOUCH_TARGET_SIZE } from '../../theme';
import { formatCount } from '../../utils/numbers';
import { Pressable, type PressableProps } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface CounterButtonProps extends PressableProps {
  count: number;
  color?: ColorName;
  /** The icon before the count. */
  children: ReactNode;
}

export function CounterButton({
  count,
  color = 'textMuted',
  children,
  ...props
}: CounterButtonProps) {
  return (
    <Pressable {...props} style={styles.button}>
      {children}
      <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatCount(count)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
