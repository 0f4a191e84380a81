import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldProps & { counter?: ReactNode }>) {
  const note = error ?? hint;

  return (
    <View style={styles.field}>
      <View style={[styles.inset, styles.labelRow]}>
        <Text variant="labelStrong">{label}</Text>
        {counter}
      </View>
      {children}
      {note && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          style={styles.inset}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
