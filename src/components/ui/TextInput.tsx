import type { Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { brandColors, fonts, MAX_FONT_SCALE } from '../../theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A text input in the theme's font and colours, without a frame. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();

  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.link}
      selectionHandleColor={colors.link}
      // iOS derives the caret and a translucent highlight from it; Android paints it as it is.
      selectionColor={Platform.select({ ios: colors.link, android: brandColors.textSelection })}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.regular, fontSize: 16 },
});
