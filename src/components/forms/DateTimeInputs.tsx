import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { parseTime } from '../../utils/koreanTime';

interface InputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** Its value is yyyy-MM-dd. */
export function DateInput({ label, value, onChange }: InputProps) {
  const { DateTimePicker } = useAdapters();
  return (
    <DateTimePicker
      mode="date"
      label={label}
      theme={useTheme()}
      value={parseISO(value)}
      onChange={date => onChange(format(date, 'yyyy-MM-dd'))}
    />
  );
}

/** Its value is HH:mm. */
export function TimeInput({ label, value, onChange }: InputProps) {
  const { DateTimePicker } = useAdapters();
  return (
    <DateTimePicker
      mode="time"
      label={label}
      theme={useTheme()}
      value={parseTime(value)}
      onChange={date => onChange(format(date, 'HH:mm'))}
    />
  );
}

/** Frames date and time inputs like a text field. */
export function DateTimeFrame({ children }: PropsWithChildren) {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: 54,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
}));
