import { type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import type { FormFieldProps } from './formField';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, string> & Omit<TextFieldProps, 'value'>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
      error={error?.message ?? props.error}
    />
  );
}
