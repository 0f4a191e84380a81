import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../theme';
import type { SelectionProps } from '../../types/options';
import { Chip } from './Chip';

/** A scrolling row of chips that keeps the selected one centred. children follow the chips. */
export function ChipTabs<Value extends string>({
  options,
  value,
  onChange,
  children,
}: PropsWithChildren<SelectionProps<Value>>) {
  const scrollView = useRef<ScrollView>(null);
  const [centerByValue, setCenterByValue] = useState<Record<string, number>>({});
  const { width } = useWindowDimensions();
  const scrollOffset = Math.max((centerByValue[value] ?? 0) + spacing.lg - width / 2, 0);

  useEffect(() => {
    scrollView.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  function recordCenter(chipValue: Value, layout: LayoutRectangle) {
    setCenterByValue(centers => ({ ...centers, [chipValue]: layout.x + layout.width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.content]}
    >
      <View role="tablist" style={styles.row}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={event => recordCenter(option.value, event.nativeEvent.layout)}
          />
        ))}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: 5 },
  row: { flexDirection: 'row', gap: spacing.sm },
});
