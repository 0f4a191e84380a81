import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/api/errors';
import { spacing } from '../../../theme';
import { FormError } from '../../forms/FormError';
import { FormTextField } from '../../forms/FormTextField';
import type { FormFieldProps } from '../../forms/formField';
import { Button } from '../../ui/Button';

interface PreviewProps {
  previewLabel: string;
  preview: { isPending: boolean; error: Error | null; reset: () => void };
  onPreview: () => void;
}

/** A web address, with a button that has the server read it. */
export function FormUrlField<Values extends FieldValues, Output>({
  previewLabel,
  preview,
  onPreview,
  ...fieldProps
}: FormFieldProps<Values, Output, string> & PreviewProps) {
  const isOnline = useIsOnline();

  function startPreview() {
    Keyboard.dismiss();
    onPreview();
  }

  return (
    <View style={styles.group}>
      <FormTextField
        {...fieldProps}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        editable={!preview.isPending}
        onChange={preview.reset}
        onSubmitEditing={startPreview}
      />
      <Button
        variant="outline"
        icon={ScanSearch}
        label={previewLabel}
        isLoading={preview.isPending}
        disabled={!isOnline}
        onPress={startPreview}
      />
      {preview.error && <FormError message={getErrorMessage(preview.error)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
