import { keeperIn, proposalsButTheKeeper } from '@photo-cleaner/core/cleanup/chosenKeepers';
import type { Verdict } from '@photo-cleaner/core/cleanup/decisions';
import type { Section } from '@photo-cleaner/core/model/options';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { ReviewItem, ReviewSet } from '@photo-cleaner/core/model/review';
import type { Direction } from '@photo-cleaner/core/work/trail';
import type { Tool } from '../../ui/tools';
import type { History } from '../../ui/workspace/history';
import type { Shown } from '../viewer/types';
import { isExtra } from './sections';
import { BADGES, captionOf, standingOf } from './standing';
import { chooseKeeper, mark, retrace } from './state/choices';
import type { Marks, Place } from './state/marks';
import { strings } from './strings';
import type { Reviewer } from './useReviewer';

export interface SectionSets {
  section: Section;
  sets: readonly ReviewSet[];
}

/** Keep, then Delete. One that would change nothing is disabled. */
export type Verdicts = readonly [Tool, Tool];

const EFFECTS = { keep: { from: 'marked', to: 'kept' }, delete: { from: 'kept', to: 'marked' } } as const;

const everyPhoto = (set: ReviewSet): readonly ReviewItem[] => set.items;

/** The photo that a set opens on, so that a proposal is seen beside its keeper. */
export function leadOf({ items }: ReviewSet): AssetId {
  return (items.find((item) => item.proposal) ?? items[0]!).assetId;
}

function verdictOn(
  sets: readonly ReviewSet[],
  itemsOf: (set: ReviewSet) => readonly ReviewItem[],
  verdict: Verdict,
  reviewer: Reviewer,
): Omit<Tool, 'label'> {
  const { from, to } = EFFECTS[verdict];
  const changes = (item: ReviewItem): boolean => standingOf(item, reviewer) === from;
  return {
    icon: BADGES[to].icon,
    isDisabled: !sets.some((set) => itemsOf(set).some(changes)),
    onPress() {
      const items = sets.flatMap((set) => itemsOf(set));
      const first = items.find(changes);
      if (first) reviewer.dispatch(mark(items, verdict, first.assetId));
    },
  };
}

export function photoVerdicts({ set, item }: Place, reviewer: Reviewer): Verdicts {
  return [
    { ...verdictOn([set], () => [item], 'keep', reviewer), label: strings.keepThis, keys: ['k'] },
    { ...verdictOn([set], () => [item], 'delete', reviewer), label: strings.deleteThis, keys: ['x'] },
  ];
}

export function setVerdicts(set: ReviewSet, reviewer: Reviewer): Verdicts {
  return [
    { ...verdictOn([set], everyPhoto, 'keep', reviewer), label: strings.keepAll, keys: ['Shift+k'] },
    { ...verdictOn([set], everyPhoto, 'delete', reviewer), label: strings.deleteAll, keys: ['Shift+x'] },
  ];
}

/** Only these can have a proposal left to mark, which spares every tap a walk through the whole section. */
function setsWithKeeps(section: Section, { sweep, places }: Marks): ReviewSet[] {
  const sets = new Set<ReviewSet>();
  for (const id of sweep.userKeptIds) {
    const set = places.get(id)?.set;
    if (set?.section === section) sets.add(set);
  }
  return [...sets];
}

export function sectionVerdicts({ section, sets }: SectionSets, reviewer: Reviewer): Verdicts {
  const deletion = isExtra(section)
    ? { ...verdictOn(sets, everyPhoto, 'delete', reviewer), label: strings.deleteAll }
    : {
        ...verdictOn(
          setsWithKeeps(section, reviewer),
          (set) => proposalsButTheKeeper(set, reviewer),
          'delete',
          reviewer,
        ),
        label: strings.markProposed,
      };
  return [
    { ...verdictOn(sets, everyPhoto, 'keep', reviewer), label: strings.keepAll, keys: ['Shift+a'] },
    { ...deletion, keys: ['Shift+d'] },
  ];
}

/** Each step goes to the photo where the choice was made, so that the user sees what came back. */
export function historyOf({ trail, places, dispatch }: Reviewer, show: (id: AssetId) => void): History {
  return {
    can: { undo: trail.undo.length > 0, redo: trail.redo.length > 0 },
    retrace(direction: Direction): void {
      const step = trail[direction].at(-1);
      dispatch(retrace(direction));
      if (step && places.has(step.at)) show(step.at);
    },
  };
}

/** A photo of the review, in the terms of the viewer and the preview. */
export function shownOf(place: Place, reviewer: Reviewer): Shown {
  const { set } = place;
  return {
    assetId: place.item.assetId,
    frames: set.items.map((item) => ({
      assetId: item.assetId,
      badge: BADGES[standingOf(item, reviewer)],
      caption: captionOf({ set, item }, reviewer),
    })),
    keeperId: keeperIn(set, reviewer)?.assetId,
    onMakeKeeper: (id) => reviewer.dispatch(chooseKeeper(reviewer.places.get(id)!)),
    actions: photoVerdicts(place, reviewer).filter(({ isDisabled }) => !isDisabled),
    strictness: reviewer.sweep.strictness,
  };
}
