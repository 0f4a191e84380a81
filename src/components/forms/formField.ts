import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { FieldProps } from './Field';

/** Binds a control to the react-hook-form field `name`, which holds a Value. */
export interface FormFieldProps<Values extends FieldValues, Output, Value> extends Omit<
  FieldProps,
  'focusRef'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}
