import { type StyleProp, View, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../context/ThemeContext';
import { useCenteredTab } from '../../hooks/useCenteredTab';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import type { SelectionProps } from '../../types/options';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedTabsProps<Value extends string> extends SelectionProps<Value> {
  style?: StyleProp<ViewStyle>;
}

/** Segments share the width, and scroll when their labels do not fit. */
export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  const { scrollViewRef, recordTabLayout } = useCenteredTab(value);

  return (
    <View style={[styles.frame, style]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
              onPress={() => onChange(option.value)}
              onLayout={event => recordTabLayout(option.value, event)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segments: { flexGrow: 1, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primary },
}));
