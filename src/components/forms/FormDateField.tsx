import { format } from 'date-fns/format';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { DateInput, DateTimeFrame } from './DateTimeInputs';
import { Field } from './Field';
import type { FormFieldProps } from './formField';

/** Its value is yyyy-MM-dd, or null when isOptional. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional = false,
  ...fieldProps
}: FormFieldProps<Values, Output, string | null> & { isOptional?: boolean }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const lowercaseLabel = fieldProps.label.toLowerCase();

  return (
    <Field {...fieldProps} focusRef={ref} error={error?.message}>
      <DateTimeFrame>
        {value ? (
          <DateInput label={fieldProps.label} value={value} onChange={onChange} />
        ) : (
          <Button
            variant="plain"
            icon={CalendarPlus}
            label={`Add ${lowercaseLabel}`}
            onPress={() => onChange(format(new Date(), 'yyyy-MM-dd'))}
            style={styles.addButton}
          />
        )}
        {isOptional && value && (
          <IconButton
            icon={X}
            label={`Remove ${lowercaseLabel}`}
            iconSize={18}
            color="textMuted"
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        )}
      </DateTimeFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  addButton: { marginLeft: spacing.sm },
  removeButton: { marginLeft: 'auto' },
});
