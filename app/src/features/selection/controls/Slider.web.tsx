import type { ReactNode } from 'react';
import { sizes, useTheme } from '../../../ui/theme';
import type { SliderProps } from './sliderProps';

export function Slider({ label, value, spokenValue, onChange }: SliderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={spokenValue}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: sizes.touch, margin: 0, accentColor: colors.accent }}
    />
  );
}
