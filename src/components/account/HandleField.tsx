import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type FieldValues, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { handleSchema, useHandleStatus } from '../../hooks/account/useHandleStatus';
import { accountMessages } from '../../services/api/errors/accountMessages';
import { commonMessages } from '../../services/api/errors/commonMessages';
import type { HandleStatus } from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import { spacing } from '../../theme';
import { FormTextField } from '../forms/FormTextField';
import type { FormFieldProps } from '../forms/formField';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ERROR_BY_STATUS: Partial<Record<HandleStatus, string>> = {
  taken: accountMessages.handle_taken,
  reserved: accountMessages.handle_reserved,
  blocked_term: commonMessages.blocked_term,
};

interface HandleFieldProps<Values extends FieldValues, Output> extends Pick<
  FormFieldProps<Values, Output, string>,
  'control' | 'name'
> {
  /** The account's handle, which needs no check. */
  currentHandle?: string | null;
}

/** A text field that checks the handle's availability as the user types. */
export function HandleField<Values extends FieldValues, Output>({
  control,
  name,
  currentHandle,
}: HandleFieldProps<Values, Output>) {
  const text = useWatch({ control, name });
  const { data: validHandle = null, error: parseError } = handleSchema.safeParse(text);
  // Every handle is too short at first, so that error waits for the form's validation.
  const typingError = parseError?.issues.find(issue => issue.code !== 'too_small')?.message;
  const status = useHandleStatus(validHandle === currentHandle ? null : validHandle);

  return (
    <View>
      <FormTextField
        control={control}
        name={name}
        label="Handle"
        placeholder="your_handle"
        hint={`${LIMITS.handleMinimumLength}–${LIMITS.handleLength} lowercase letters, numbers or underscores`}
        error={typingError ?? (status && ERROR_BY_STATUS[status])}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="done"
      />
      <View aria-live="polite" style={styles.availability}>
        {status === 'available' && (
          <>
            <Icon icon={CircleCheck} size={15} color="success" />
            <Text variant="labelStrong" color="success">
              Available
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  availability: {
    position: 'absolute',
    top: 0,
    right: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
