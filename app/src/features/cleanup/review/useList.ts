import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import { cellBeside, type Move } from '../../../ui/workspace/moves';
import { leadOf } from '../actions';
import type { Marks, Place } from '../state/marks';
import { outlineOf, type ListRow, type Outline, type SectionRow } from './rows';

/** The photo that the keys act on and the preview shows. */
export interface Cursor {
  assetId: AssetId;
  isKeyed: boolean;
}

export interface ListControl extends Outline {
  view: RefObject<FlashListRef<ListRow> | null>;
  isUnfolded: boolean;
  toggleFold: () => void;
  cursor: Cursor;
  current: Place;
  point: (assetId: AssetId) => void;
  /** Also scrolls to the photo, and gives it the focus. */
  reveal: (assetId: AssetId) => void;
  /** True once for each reveal, so that a tile which scrolls back into view does not take the focus again. */
  claimFocus: () => boolean;
  move: (move: Move) => void;
  moveBySet: (by: number) => void;
  goTo: (section: SectionRow) => void;
}

const placesIn = (row: ListRow | undefined): readonly Place[] => (row?.kind === 'photos' ? row.places : []);

function rowOf(assetId: AssetId, rows: readonly ListRow[]): number {
  return rows.findIndex((row) => placesIn(row).some(({ item }) => item.assetId === assetId));
}

function placeBeside(place: Place, move: Move, rows: readonly ListRow[]): Place {
  const grid = rows.map(placesIn).filter((places) => places.length > 0);
  return cellBeside(place, move, grid);
}

export function useList({ sets, places }: Marks, columns: number): ListControl {
  const view = useRef<FlashListRef<ListRow>>(null);
  const wantsFocus = useRef(false);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const outline = useMemo(() => outlineOf(sets, places, columns, isUnfolded), [sets, places, columns, isUnfolded]);
  const start = useMemo(() => ({ assetId: leadOf(outline.sets[0] ?? sets[0]!), isKeyed: false }), [outline, sets]);
  const [placed, setPlaced] = useState<Cursor>();
  const cursor = placed && places.has(placed.assetId) ? placed : start;
  const current = places.get(cursor.assetId)!;

  function reveal(assetId: AssetId, isKeyed = false): void {
    const index = rowOf(assetId, outline.rows);
    wantsFocus.current = index >= 0;
    setPlaced({ assetId, isKeyed });
    const visible = view.current?.computeVisibleIndices();
    if (index < 0 || !visible || (index > visible.startIndex && index < visible.endIndex)) return;
    void view.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  return {
    ...outline,
    view,
    isUnfolded,
    toggleFold: () => setIsUnfolded(!isUnfolded),
    cursor,
    current,
    point: useCallback((assetId: AssetId) => setPlaced({ assetId, isKeyed: false }), []),
    reveal,
    claimFocus: useCallback(() => {
      const isWanted = wantsFocus.current;
      wantsFocus.current = false;
      return isWanted;
    }, []),
    move: (move) => reveal(placeBeside(current, move, outline.rows).item.assetId, true),
    moveBySet: (by) => reveal(leadOf(outline.sets[outline.sets.indexOf(current.set) + by] ?? current.set), true),
    goTo(heading) {
      const first = outline.sets.find((set) => set.section === heading.section) ?? heading.sets[0]!;
      setPlaced({ assetId: leadOf(first), isKeyed: false });
      void view.current?.scrollToIndex({ index: outline.rows.indexOf(heading) });
    },
  };
}
