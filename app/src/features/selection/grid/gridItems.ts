import { photosIn } from '@photo-cleaner/core/model/lookAlikes';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import { dayText } from '@photo-cleaner/core/model/time';
import { groupBy } from '@photo-cleaner/core/work/collections';
import { strings } from '../strings';
import type { Picks } from '../useEditor';
import type { Story } from '../useStory';
import type { GridView } from './useGridView';

export interface HeadingItem {
  kind: 'heading';
  key: string;
  title: string;
  detail: string;
}

export interface PhotoItem {
  /** A `lookAlike` follows the chosen photo of its set, and a `cut` one is listed after all the chosen. */
  kind: 'photo' | 'lookAlike' | 'cut';
  key: string;
  assetId: AssetId;
}

export type GridItem = HeadingItem | PhotoItem;

export function isPhoto(item: GridItem): item is PhotoItem {
  return item.kind !== 'heading';
}

function itemOf(kind: PhotoItem['kind'], assetId: AssetId): PhotoItem {
  return { kind, assetId, key: `${kind === 'cut' ? kind : 'photo'}:${assetId}` };
}

export function gridItems({ selection, picker, chosen }: Picks, story: Story, view: GridView): GridItem[] {
  const listed = new Set(chosen);

  function withLookAlikes(assetId: AssetId): PhotoItem[] {
    const setIds = photosIn(picker.find(assetId)!.set).map(({ photo }) => photo.assetId);
    const behind = setIds.filter((id) => !listed.has(id));
    for (const id of behind) listed.add(id);
    return [itemOf('photo', assetId), ...behind.map((id) => itemOf('lookAlike', id))];
  }

  function sectioned(ids: readonly AssetId[], itemsOf: (id: AssetId) => PhotoItem | PhotoItem[]): GridItem[] {
    if (!view.shows('sections')) return ids.flatMap(itemsOf);
    return [...groupBy(ids, story.chapterOf)].flatMap(([{ day, place, assetIds }, inChapter]) => {
      const detail = [place && dayText(day), strings.photos(inChapter.length)].filter(Boolean).join(' · ');
      const heading: HeadingItem = {
        kind: 'heading',
        key: `chapter:${assetIds[0]}`,
        title: place ?? dayText(day),
        detail,
      };
      return [heading, ...inChapter.flatMap(itemsOf)];
    });
  }

  const alone = (id: AssetId): PhotoItem => itemOf('photo', id);
  if (view.shows('others')) {
    return sectioned(
      picker.photos.map(({ photo }) => photo.assetId).filter((id) => !chosen.has(id)),
      alone,
    );
  }

  const firstOfEachSet = view.shows('groups') ? [...groupBy(chosen, (id) => picker.find(id)!.set).values()] : [];
  const expanded = new Set(firstOfEachSet.map(([first]) => first));
  const items = sectioned([...chosen], (id) => (expanded.has(id) ? withLookAlikes(id) : alone(id)));
  const cutIds = selection.pinnedOut.filter((id) => picker.find(id) && !listed.has(id));
  if (cutIds.length === 0) return items;
  const heading: HeadingItem = {
    kind: 'heading',
    key: 'cut',
    title: strings.states.cut,
    detail: strings.photos(cutIds.length),
  };
  return [...items, heading, ...cutIds.map((id) => itemOf('cut', id))];
}
