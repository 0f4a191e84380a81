import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { radii, spacing, textVariants, TOUCH_TARGET_SIZE } from '../../../theme';
import type { DateTimePickerProps } from '../views';

const DISPLAY_FORMATS = { date: 'MMM d, yyyy', time: 'h:mm a' };

export function DateTimePicker({ mode, label, value, theme, onChange }: DateTimePickerProps) {
  const onValueChange = (_event: unknown, date: Date) => onChange(date);

  if (Platform.OS === 'ios') {
    return (
      <NativePicker
        accessibilityLabel={label}
        display="compact"
        mode={mode}
        value={value}
        accentColor={theme.colors.link}
        themeVariant={theme.isDark ? 'dark' : 'light'}
        onValueChange={onValueChange}
      />
    );
  }

  // Android has only a dialog.
  const text = format(value, DISPLAY_FORMATS[mode]);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      android_ripple={{ color: theme.colors.primaryTint }}
      onPress={() => DateTimePickerAndroid.open({ mode, value, onValueChange })}
      style={[styles.button, { backgroundColor: theme.colors.surfaceMuted }]}
    >
      <Text style={[textVariants.body, { color: theme.colors.text }]}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
});
