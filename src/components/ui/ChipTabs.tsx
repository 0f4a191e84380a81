import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useCenteredTab } from '../../hooks/useCenteredTab';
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
  const { scrollViewRef, recordTabLayout } = useCenteredTab(value);

  return (
    <ScrollView
      ref={scrollViewRef}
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
            onLayout={event => recordTabLayout(option.value, event)}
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
