import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../services/api/limits';
import { spacing } from '../../theme';
import type { SelectionProps } from '../../types/options';
import { SearchField } from '../ui/SearchField';
import { SegmentedTabs } from '../ui/SegmentedTabs';

export interface EditorToolbarProps<Tab extends string> {
  tabs?: SelectionProps<Tab>;
  search?: { label: string; value: string; onChangeText: (text: string) => void };
}

/** The search field and the tabs that stay above an editor's list. */
export function EditorToolbar<Tab extends string>({ tabs, search }: EditorToolbarProps<Tab>) {
  if (!tabs && !search) return null;
  return (
    <View style={styles.toolbar}>
      {search && <SearchField maxLength={LIMITS.searchQueryLength} {...search} />}
      {tabs && <SegmentedTabs {...tabs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
