import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Action } from '../../ui/Button';
import { Icon, type Glyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, sizes, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ToolButtonProps extends Action {
  icon: Glyph;
  isDisabled?: boolean;
  isBusy?: boolean;
}

/** An icon over its name, for a bar of several actions. */
export function ToolButton({ label, icon, onPress, isDisabled, isBusy }: ToolButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled || isBusy} aria-busy={isBusy} style={styles.tool}>
      {isBusy ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Icon icon={icon} color="accent" />}
      <Text variant="caption" color="accent" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    minWidth: 56,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
  },
});
