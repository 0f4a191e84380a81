import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  type ColorName,
  fontScaleLimits,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimits[variant] ?? MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      // Unlike View, the native Text does not translate aria-live.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      {...props}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
