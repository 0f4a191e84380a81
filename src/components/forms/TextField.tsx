import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { TextInput, type TextInputProps } from '../ui/TextInput';
import { Field, type FieldProps } from './Field';
import { LengthCounter } from './LengthCounter';

const LINE_HEIGHT = 22;
const BORDER_WIDTH = 1;

// The keyboard stays open while the focus moves.
const NEXT_KEY_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export interface TextFieldProps extends Omit<FieldProps, 'focusRef'>, TextInputProps {
  value: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  maximumLength?: number;
  /** The height of a multiline field before it grows with its text. */
  minimumLineCount?: number;
}

/** With enterKeyHint="next", the return key moves to the screen's next text input. */
export function TextField({
  label,
  hint,
  error,
  maximumLength,
  minimumLineCount = 5,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const minHeight = minimumLineCount * LINE_HEIGHT + 2 * (spacing.md + BORDER_WIDTH);
  const counter = maximumLength !== undefined && (
    <LengthCounter text={props.value} maximumLength={maximumLength} />
  );

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...(props.enterKeyHint === 'next' && NEXT_KEY_PROPS)}
        {...props}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && [styles.multiline, { minHeight }],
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
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  multiline: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
