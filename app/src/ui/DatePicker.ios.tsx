import { deviceDay, type Day } from '@photo-cleaner/core/model/time';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import type { DateFieldProps } from './DateField';
import { useTheme } from './theme';

/** A change of the clocks can skip midnight, but never noon. */
function noonOf(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function DatePicker({ label, value, onChange, max }: DateFieldProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="compact"
      value={noonOf(value)}
      maximumDate={max === undefined ? undefined : noonOf(max)}
      onValueChange={(_, date) => onChange(deviceDay(date.getTime()))}
      accentColor={colors.accent}
      themeVariant={scheme}
    />
  );
}
