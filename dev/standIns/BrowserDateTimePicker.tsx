import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { DateTimePickerProps } from '../../src/services/adapters/views';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  theme,
  onChange,
}: DateTimePickerProps) {
  function handleChange(text: string) {
    const date = parse(text, INPUT_FORMATS[mode], value);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={format(value, INPUT_FORMATS[mode])}
      onChange={event => handleChange(event.target.value)}
      style={{
        height: 44,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        font: '15px Roboto_400Regular',
        color: theme.colors.text,
        background: theme.colors.surfaceMuted,
        colorScheme: theme.isDark ? 'dark' : 'light',
      }}
    />
  );
}
