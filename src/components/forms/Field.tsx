import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ScrollToViewContext } from '../../context/ScrollToViewContext';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /**
   * react-hook-form focuses the first invalid field through its `field.ref`. A field without a text
   * input passes that ref here, and scrolls into view instead.
   */
  focusRef?: Ref<{ focus: () => void }>;
}

/** A form control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  focusRef,
  counter,
  children,
}: PropsWithChildren<FieldProps & { counter?: ReactNode }>) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const message = error ?? hint;

  useImperativeHandle(focusRef, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} style={styles.field}>
      <View style={[styles.inset, styles.labelRow]}>
        <Text variant="labelStrong" style={styles.label}>
          {label}
        </Text>
        {counter}
      </View>
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          style={styles.inset}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
});
