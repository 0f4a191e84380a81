import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsUploadingImage } from '../../hooks/media/useImageUpload';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/api/errors';
import { spacing } from '../../theme';
import { HeaderButton } from '../ui/HeaderButton';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { FormError } from './FormError';

interface FormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  submitLabel?: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Its mutation sets meta.hasInlineError, because the screen shows the failure. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** False while the form waits for something, such as an upload. */
  canSubmit?: boolean;
  /** Closes the screen without the discard confirmation, for example after its record is deleted. */
  shouldClose?: boolean;
}

/** A form that closes after a successful submit, and keeps its input after a failed one. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  submitLabel = 'Save',
  form,
  onSubmit,
  canSubmit = true,
  shouldClose = false,
  children,
}: FormScreenProps<Values, Output>) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // A FormImageField has no value until its upload ends.
  const isUploadingImage = useIsUploadingImage('editorial');
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  const isFinished = isSubmitSuccessful || shouldClose;

  useDiscardConfirmation(isDirty && !isFinished);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const submitForm = form.handleSubmit(async values => {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <Screen
      title={title}
      offlineMessage="Offline – reconnect to finish"
      actions={
        <HeaderButton
          label={submitLabel}
          isLoading={isSubmitting}
          disabled={!isOnline || isUploadingImage || !canSubmit}
          onPress={() => submitForm()}
        />
      }
    >
      {errors.root?.message && (
        <View style={styles.error}>
          <FormError message={errors.root.message} />
        </View>
      )}
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
