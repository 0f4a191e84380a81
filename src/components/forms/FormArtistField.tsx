import { type FieldValues, useController } from 'react-hook-form';
import { ArtistField } from '../catalog/ArtistField';
import type { FormFieldProps } from './formField';

/** Its value is one artist id, or '' before one is chosen. */
export function FormArtistField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, string>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <ArtistField
      {...props}
      focusRef={ref}
      error={error?.message}
      maximumCount={1}
      artistIds={value ? [value] : []}
      onChange={([artistId = '']) => onChange(artistId)}
    />
  );
}

/** Its value is a list of artist ids. */
export function FormArtistListField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output, string[]> & { maximumCount: number }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <ArtistField
      {...props}
      focusRef={ref}
      error={error?.message}
      artistIds={value}
      onChange={onChange}
    />
  );
}
