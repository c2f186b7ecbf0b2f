import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ComponentProps, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'CellRendererComponent'> {
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** The web reports a size a moment late, to the handler of the place that the cell had then, which may be gone. */
function Cell({ onLayout, ...props }: ComponentProps<typeof View>): ReactNode {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  });
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}

/** A FlashList whose data may shrink: a bare one throws when it hears of a place past the end. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  return <FlashList {...props} CellRendererComponent={Cell} />;
}
