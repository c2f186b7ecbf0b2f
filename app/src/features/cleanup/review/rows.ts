import { certaintyOf } from '@photo-cleaner/core/cleanup/reviewSummary';
import type { ReviewSet } from '@photo-cleaner/core/model/review';
import { groupBy, inBatches, sumOf } from '@photo-cleaner/core/work/collections';
import type { SectionSets } from '../actions';
import type { Marks, Place } from '../state/marks';

export interface SectionRow extends SectionSets {
  kind: 'section';
  key: string;
  count: number;
  bytes: number;
}

export type ListRow =
  | SectionRow
  | { kind: 'sure'; key: string; sets: readonly ReviewSet[]; copies: number }
  | { kind: 'set'; key: string; set: ReviewSet }
  | { kind: 'photos'; key: string; places: readonly Place[] };

/** A review laid out flat, so that one list recycles all of it, even a burst of thousands. */
export interface Outline {
  rows: ListRow[];
  sections: SectionRow[];
  /** The sets and the photos that are not folded away, in order. */
  sets: ReviewSet[];
  places: Place[];
}

export function outlineOf(sets: Marks['sets'], places: Marks['places'], columns: number, isUnfolded: boolean): Outline {
  const outline: Outline = { rows: [], sections: [], sets: [], places: [] };

  function addGrid(gridSets: readonly ReviewSet[]): void {
    for (const set of gridSets) outline.sets.push(set);
    const shown = gridSets.flatMap(({ items }) => items.map(({ assetId }) => places.get(assetId)!));
    for (const row of inBatches(shown, columns)) {
      outline.places.push(...row);
      outline.rows.push({ kind: 'photos', key: `photos ${row[0]!.item.assetId}`, places: row });
    }
  }

  function addSet(set: ReviewSet): void {
    outline.rows.push({ kind: 'set', key: `set ${set.id}`, set });
    addGrid([set]);
  }

  for (const [section, inSection] of groupBy(sets, (set) => set.section)) {
    const count = sumOf(inSection, ({ items }) => items.length);
    const bytes = sumOf(inSection, ({ items }) => sumOf(items, (item) => item.byteSize));
    const heading: SectionRow = { kind: 'section', key: section, section, sets: inSection, count, bytes };
    outline.sections.push(heading);
    outline.rows.push(heading);

    const parts = groupBy(inSection, (set) => (set.isAlone ? 'alone' : certaintyOf(set)));
    parts.get('closeCall')?.forEach(addSet);
    addGrid(parts.get('alone') ?? []);
    parts.get('clear')?.forEach(addSet);
    const sure = parts.get('sure');
    if (!sure) continue;
    const copies = sumOf(sure, ({ items }) => items.filter((item) => item.proposal).length);
    outline.rows.push({ kind: 'sure', key: `sure ${section}`, sets: sure, copies });
    if (isUnfolded) sure.forEach(addSet);
  }
  return outline;
}
