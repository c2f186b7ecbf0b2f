import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { List, type ListProps } from './List';

const FIRST_ITEMS = 200;

interface LongListProps<Item> extends Omit<ListProps<Item>, 'horizontal' | 'onLoad' | 'onScroll'> {
  data: readonly Item[];
}

/**
 * A list that can be scrolled far in one move. FlashList guesses 200 points a row and corrects only the next 250
 * rows, which leaves a blank stretch after shorter ones. So most items wait until some have been measured, and a
 * scroll that still lands on nothing moves to the item that it aimed at.
 */
export function LongList<Item>({ data, ref, ...props }: LongListProps<Item>): ReactNode {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const [isMeasured, setIsMeasured] = useState(false);
  const items = useMemo(() => (isMeasured ? data : data.slice(0, FIRST_ITEMS)), [data, isMeasured]);

  function leaveBlankStretch({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visible = listRef.current?.computeVisibleIndices();
    if (!visible || visible.endIndex < 0 || visible.startIndex <= visible.endIndex) return;
    const index = Math.floor((items.length * nativeEvent.contentOffset.y) / nativeEvent.contentSize.height);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return <List {...props} ref={listRef} data={items} onLoad={() => setIsMeasured(true)} onScroll={leaveBlankStretch} />;
}
