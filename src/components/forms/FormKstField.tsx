import { type FieldValues, useController } from 'react-hook-form';
import { formatDateTime } from '../../utils/dates';
import { convertFromKst, convertToKst } from '../../utils/koreanTime';
import { DateInput, DateTimeFrame, TimeInput } from './DateTimeInputs';
import { Field } from './Field';
import type { FormFieldProps } from './formField';

/** Its value is a UTC timestamp, which the editor enters as a date and time in Korea. */
export function FormKstField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FormFieldProps<Values, Output, string>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const wallClock = convertToKst(value);

  return (
    <Field
      label={`${label} (KST)`}
      hint={`${formatDateTime(value)} your time`}
      focusRef={ref}
      error={error?.message}
    >
      <DateTimeFrame>
        <DateInput
          label={`${label} date`}
          value={wallClock.date}
          onChange={date => onChange(convertFromKst({ ...wallClock, date }))}
        />
        <TimeInput
          label={`${label} time`}
          value={wallClock.time}
          onChange={time => onChange(convertFromKst({ ...wallClock, time }))}
        />
      </DateTimeFrame>
    </Field>
  );
}
