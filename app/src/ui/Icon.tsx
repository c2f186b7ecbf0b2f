import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from './theme';

/** Import each from `lucide-react-native/icons/NAME`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the words or the control around it carry the meaning. */
export function Icon({ icon: Drawing, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} strokeWidth={size > 32 ? 1.5 : 2} />
    </View>
  );
}
