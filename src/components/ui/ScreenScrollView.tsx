import { type PropsWithChildren, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollToViewContext } from '../../context/ScrollToViewContext';
import { spacing } from '../../theme';

/** A screen's padded content, which stays clear of the keyboard and the home bar. */
export function ScreenScrollView({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - styles.content.paddingTop }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      // Leaves room for the hint or error under the focused field.
      bottomOffset={56}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <View
        ref={contentRef}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
