import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './Button';
import { Thumbnail, type ShownPhoto } from './Thumbnail';
import { Touchable, type TouchableProps } from './Touchable';

export interface PhotoTileProps extends Omit<TouchableProps, 'onLongPress'> {
  photo: ShownPhoto;
  /** About how many points wide it is drawn. It is a square as wide as its parent, unless `style` says otherwise. */
  size: number;
  /** A right click does the same. */
  onLongPress?: () => void;
  /** What a screen reader offers in place of gestures. */
  actions?: readonly Action[];
}

/** A photo that can be tapped. Its children, such as badges, lie over its foot. */
export function PhotoTile({ photo, size, onLongPress, actions, style, children, ...props }: PhotoTileProps): ReactNode {
  const rightClick = onLongPress && {
    onContextMenu(event: { preventDefault(): void }): void {
      event.preventDefault();
      onLongPress();
    },
  };
  return (
    <Touchable
      onLongPress={onLongPress && (() => onLongPress())}
      {...rightClick}
      accessibilityActions={actions?.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions?.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
      {...props}
      style={[styles.tile, style]}
    >
      <Thumbnail photo={photo} size={size} style={styles.photo} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  // Beneath the browser's focus ring.
  photo: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: -1 },
});
