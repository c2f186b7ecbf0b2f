import { useState, type ReactNode } from 'react';
import type { DateFieldProps } from './DateField';
import { typeStyles } from './Text';
import { radius, sizes, space, useTheme } from './theme';

// A year is typed digit by digit, so the input passes through the years 2, 20 and 202.
const EARLIEST = '1800-01-01';
const LATEST = '9999-12-31';

export function DatePicker({ label, value, onChange, max = LATEST }: DateFieldProps): ReactNode {
  const { colors } = useTheme();
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      required
      min={EARLIEST}
      max={max}
      value={halfTyped ?? value}
      onChange={({ target }) => {
        setHalfTyped(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setHalfTyped(null)}
      style={{
        minHeight: sizes.touch,
        padding: `0 ${space.md}px`,
        border: 0,
        borderRadius: radius.small,
        background: colors.fill,
        color: colors.text,
        fontFamily: 'inherit',
        fontSize: typeStyles.body.fontSize,
      }}
    />
  );
}
