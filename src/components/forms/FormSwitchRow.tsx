import { type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from '../ui/SwitchRow';
import type { FormFieldProps } from './formField';

/** A row for a ListGroup. */
export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output, boolean>) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <SwitchRow label={label} description={hint} isOn={value} onPress={() => onChange(!value)} />
  );
}
