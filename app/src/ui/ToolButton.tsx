import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, sizes, space, useTheme } from './theme';
import type { Tool } from './tools';
import { Touchable } from './Touchable';

/** An icon over its name, for a bar of several actions. */
export function ToolButton({ label, icon, onPress, isDisabled, isBusy }: Tool & { isBusy?: boolean }): ReactNode {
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
