import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { type ThemePreference, useThemeStore } from '../../stores/themeStore';
import { COMPACT_FONT_SCALE, radii, spacing, type ThemeName, themes } from '../../theme';
import type { Option } from '../../types/options';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const THEME_OPTIONS: (Option<ThemePreference> & { previews: ThemeName[] })[] = [
  { value: 'system', label: 'System', previews: ['light', 'dark'] },
  { value: 'light', label: 'Light', previews: ['light'] },
  { value: 'dark', label: 'Dark', previews: ['dark'] },
  { value: 'black', label: 'Black', previews: ['black'] },
];

function ThemePreview({ themeName }: { themeName: ThemeName }) {
  const styles = useStyles();
  const { background, border, primary, surface } = themes[themeName].colors;

  return (
    <View style={[styles.preview, { backgroundColor: background }]}>
      <View style={[styles.previewChip, { backgroundColor: primary }]} />
      <View style={[styles.previewCard, { backgroundColor: surface, borderColor: border }]} />
      <View style={[styles.previewCard, { backgroundColor: surface, borderColor: border }]} />
    </View>
  );
}

export function ThemePicker() {
  const styles = useStyles();
  const preference = useThemeStore(state => state.preference);

  return (
    <View role="radiogroup" aria-label="Theme" style={styles.options}>
      {THEME_OPTIONS.map(({ value, label, previews }) => {
        const isSelected = value === preference;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => useThemeStore.setState({ preference: value })}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.frame}>
                {previews.map(themeName => (
                  <ThemePreview key={themeName} themeName={themeName} />
                ))}
              </View>
            </View>
            <Text
              variant={isSelected ? 'labelStrong' : 'label'}
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: spacing.xs, padding: spacing.md },
  option: { flex: 1, gap: spacing.xs },
  ring: { padding: 2, borderRadius: radii.lg, borderWidth: 2, borderColor: colors.surface },
  selectedRing: { borderColor: colors.primary },
  frame: {
    height: 76,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  preview: { flex: 1, gap: spacing.xs, padding: 7 },
  previewChip: { width: '50%', height: 7, borderRadius: radii.pill },
  previewCard: { flex: 1, borderRadius: 6, borderWidth: 1 },
}));
