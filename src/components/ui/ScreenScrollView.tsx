import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** A screen's padded content, which stays clear of the keyboard and the home bar. */
export function ScreenScrollView({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      // Leaves room for the error and the counter under the focused field.
      bottomOffset={56}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
