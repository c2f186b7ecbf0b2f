import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, sizes, space, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'fill', ink: 'accent' },
  plain: { ground: null, ink: 'accent' },
  danger: { ground: 'danger', ink: 'onAccent' },
} as const satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

/** What a notice, an empty state or a dialog offers. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface CommonProps extends Action {
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface ButtonProps extends CommonProps {
  icon?: Glyph;
  size?: 'large' | 'small';
}

function Capsule({
  variant = 'primary',
  icon,
  iconSize,
  isDisabled,
  isBusy,
  style,
  children,
  ...action
}: CommonProps & { icon?: Glyph; iconSize: number; children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { ground, ink } = VARIANTS[variant];
  return (
    <Touchable
      {...action}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.capsule, ground && { backgroundColor: colors[ground] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !isBusy && <Icon icon={icon} size={iconSize} color={ink} />}
      {children}
    </Touchable>
  );
}

export function Button({ label, variant = 'primary', size = 'large', style, ...props }: ButtonProps): ReactNode {
  const isLarge = size === 'large';
  return (
    <Capsule {...props} label={label} variant={variant} iconSize={isLarge ? 20 : 18} style={[styles[size], style]}>
      <Text variant={isLarge ? 'headline' : 'detail'} color={VARIANTS[variant].ink} isStrong isCentered>
        {label}
      </Text>
    </Capsule>
  );
}

export function IconButton({ variant = 'plain', ...props }: CommonProps & { icon: Glyph }): ReactNode {
  return <Capsule {...props} variant={variant} iconSize={22} />;
}

const styles = StyleSheet.create({
  capsule: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.capsule,
  },
  large: { minHeight: 50, paddingHorizontal: space.xl, paddingVertical: space.sm },
  small: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: 6 },
});
