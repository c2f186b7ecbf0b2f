import SystemSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { sizes, useTheme } from '../../../ui/theme';
import type { SliderProps } from './sliderProps';

export function Slider({ label, value, spokenValue, onChange }: SliderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SystemSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: spokenValue }}
      minimumValue={0}
      maximumValue={100}
      step={1}
      value={value}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      style={{ flex: 1, height: sizes.touch }}
    />
  );
}
