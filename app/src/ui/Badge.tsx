import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { space, useTheme, type ColorName } from './theme';

const TONES = {
  neutral: { ground: 'scrim', ink: 'onScrim' },
  accent: { ground: 'accent', ink: 'onAccent' },
  danger: { ground: 'danger', ink: 'onAccent' },
  quiet: { ground: 'fill', ink: 'text' },
} as const satisfies Record<string, { ground: ColorName; ink: ColorName }>;

export interface BadgeProps {
  icon: Glyph;
  label: string;
  tone?: keyof typeof TONES;
  style?: StyleProp<ViewStyle>;
}

/** A state, always as an icon and a word. */
export function Badge({ icon, label, tone = 'neutral', style }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }, style]}>
      <Icon icon={icon} size={13} color={ink} />
      <Text variant="caption" color={ink} isStrong>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: 12,
  },
});
