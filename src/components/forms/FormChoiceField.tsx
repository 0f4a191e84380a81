import { type FieldValues, useController } from 'react-hook-form';
import type { Option } from '../../types/options';
import { ChoiceField } from './ChoiceField';
import type { FormFieldProps } from './formField';

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, string> & { options: readonly Option<string>[] }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <ChoiceField<string>
      {...props}
      value={value}
      focusRef={ref}
      error={error?.message}
      onChange={onChange}
    />
  );
}
