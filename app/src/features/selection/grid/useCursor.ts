import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Picker } from '@photo-cleaner/core/selection/picker';
import { inBatches, splitWhere } from '@photo-cleaner/core/work/collections';
import { useMemo, useState } from 'react';
import { cellBeside, type Move } from '../../../ui/workspace/moves';
import { isPhoto, type GridItem, type PhotoItem } from './gridItems';

/** A tile, or without its `kind` just a photo. */
export type Target = Pick<PhotoItem, 'assetId'> & Partial<Pick<PhotoItem, 'kind'>>;

/** The photo that the keys act on and the preview shows. */
export interface Cursor {
  tile: PhotoItem | undefined;
  /** The tile's photo, or a look-alike of it that was chosen in the preview. */
  assetId: AssetId | undefined;
  /** Null puts it back on the first tile. */
  place: (target: Target | null) => void;
}

/** The photo's own tile, or else one of its set, or else the next in time. It does not follow a cut to the end. */
export function tileFor(target: Target, items: readonly GridItem[], picker: Picker): PhotoItem | undefined {
  const tiles = items.filter(isPhoto);
  const inOrder = tiles.filter(({ kind }) => kind !== 'cut');
  const wanted = picker.find(target.assetId);
  return (
    tiles.find(({ assetId, kind }) => assetId === target.assetId && kind === target.kind) ??
    inOrder.find(({ assetId }) => assetId === target.assetId) ??
    inOrder.find(({ assetId }) => picker.find(assetId)!.set === wanted?.set) ??
    inOrder.find(({ assetId }) => picker.find(assetId)!.index >= (wanted?.index ?? 0)) ??
    inOrder.at(-1) ??
    tiles[0]
  );
}

export function tileBeside(tile: PhotoItem, move: Move, items: readonly GridItem[], columns: number): PhotoItem {
  const sections = splitWhere(items, (_, item) => !isPhoto(item));
  const rows = sections.flatMap((section) => inBatches(section.filter(isPhoto), columns));
  return cellBeside(tile, move, rows);
}

export function useCursor(items: readonly GridItem[], picker: Picker): Cursor {
  const [target, place] = useState<Target | null>(null);
  const tile = useMemo(() => (target ? tileFor(target, items, picker) : items.find(isPhoto)), [items, picker, target]);
  const isFrameOfTile =
    target && !target.kind && tile && picker.find(target.assetId)?.set === picker.find(tile.assetId)?.set;
  return { tile, assetId: (isFrameOfTile ? target : tile)?.assetId, place };
}
