import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { getTextLength } from '../../utils/textLength';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { TextInput, type TextInputProps } from '../ui/TextInput';
import { LengthCounter } from './LengthCounter';

const COUNTER_THRESHOLD_RATIO = 0.9;

interface SendFieldProps extends TextInputProps {
  value: string;
  /** A counter appears when value is near it. */
  maximumLength: number;
  sendButton: Pick<IconButtonProps, 'label' | 'disabled' | 'onPress'>;
  /** A control before the input. */
  leading?: ReactNode;
}

/** The growing input and send button of comments and chats. */
export function SendField({ maximumLength, sendButton, leading, ...props }: SendFieldProps) {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      {getTextLength(props.value) > maximumLength * COUNTER_THRESHOLD_RATIO && (
        <View style={styles.counter}>
          <LengthCounter text={props.value} maximumLength={maximumLength} />
        </View>
      )}
      <View style={styles.row}>
        {leading}
        <TextInput
          multiline
          numberOfLines={props.value ? undefined : 1}
          {...props}
          style={styles.input}
        />
        <IconButton icon={Send} variant="primary" iconSize={19} {...sendButton} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  counter: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 120,
    paddingVertical: 11,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
}));
