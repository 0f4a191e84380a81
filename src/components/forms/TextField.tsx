import { useState } from 'react';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { TextInput, type TextInputProps } from '../ui/TextInput';
import { Field, type FieldProps } from './Field';
import { LengthCounter } from './LengthCounter';

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  maximumLength?: number;
}

export function TextField({
  label,
  hint,
  error,
  maximumLength,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = maximumLength && (
    <LengthCounter text={props.value} maximumLength={maximumLength} />
  );

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <TextInput
        aria-label={label}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 132, lineHeight: 22, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
