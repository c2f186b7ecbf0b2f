import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../ui/theme';
import { ToolButton } from '../../ui/ToolButton';
import type { Tool } from '../../ui/tools';

/** A button that gives way to its opposite keeps the focus, since they are keyed by place. */
export function Tools({ actions }: { actions: readonly Tool[] }): ReactNode {
  return (
    <View style={styles.tools}>
      {actions.map((action, place) => (
        <ToolButton key={place} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
});
