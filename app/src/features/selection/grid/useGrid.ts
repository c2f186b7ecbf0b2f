import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type RefObject } from 'react';
import type { Move } from '../../../ui/workspace/moves';
import type { Picks } from '../useEditor';
import type { Story } from '../useStory';
import { gridItems, type GridItem } from './gridItems';
import { tileBeside, tileFor, useCursor, type Cursor, type Target } from './useCursor';
import { useGridView, type GridView } from './useGridView';

export interface GridControl {
  list: RefObject<FlashListRef<GridItem> | null>;
  items: readonly GridItem[];
  columns: number;
  view: GridView;
  cursor: Cursor;
  /** The arrow keys moved the cursor last, so its tile holds the focus. */
  isKeyed: boolean;
  leaveKeys: () => void;
  /** Puts the cursor at or near a photo, and scrolls to it. */
  reveal: (target: Target, where?: 'top' | 'inView') => void;
  move: (move: Move) => void;
}

export function useGrid({ selection, picker, chosen }: Picks, story: Story, columns: number): GridControl {
  const list = useRef<FlashListRef<GridItem>>(null);
  const view = useGridView();
  const items = useMemo(
    () => gridItems({ selection, picker, chosen }, story, view),
    [selection, picker, chosen, story, view],
  );
  const cursor = useCursor(items, picker);
  const [isKeyed, setIsKeyed] = useState(false);

  function scrollTo(index: number, where: 'top' | 'inView'): void {
    const grid = list.current;
    const tile = grid?.getLayout(index);
    if (!grid || !tile) return;
    const start = (items[index - 1]?.kind === 'heading' && grid.getLayout(index - 1)) || tile;
    const atTop = grid.getFirstItemOffset() + start.y;
    const atBottom = grid.getFirstItemOffset() + tile.y + tile.height - grid.getWindowSize().height;
    const nearest = Math.min(atTop, Math.max(atBottom, grid.getAbsoluteLastScrollOffset()));
    grid.scrollToOffset({ offset: where === 'top' ? atTop : nearest, animated: false });
  }

  function reveal(target: Target, where: 'top' | 'inView' = 'inView'): void {
    const tile = tileFor(target, items, picker);
    if (!tile) return;
    cursor.place(tile);
    scrollTo(items.indexOf(tile), where);
  }

  return {
    list,
    items,
    columns,
    view: {
      ...view,
      toggle(option) {
        view.toggle(option);
        if (option !== 'others') return;
        cursor.place(null);
        list.current?.scrollToOffset({ offset: 0, animated: false });
      },
    },
    cursor,
    isKeyed,
    leaveKeys: () => setIsKeyed(false),
    reveal,
    move(move) {
      setIsKeyed(true);
      if (cursor.tile) reveal(tileBeside(cursor.tile, move, items, columns));
    },
  };
}
