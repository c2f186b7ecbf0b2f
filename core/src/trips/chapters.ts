import type { AssetId, PhotoRef } from '../model/photo';
import { localDay, type Day } from '../model/time';
import { cityAt } from './cities';

/** A run of photos from one day and one place. */
export interface Chapter {
  day: Day;
  place: string | null;
  assetIds: AssetId[];
}

/** Of photos in capture order. One without a place belongs with its neighbours of that day. */
export function chaptersOf(timeline: readonly PhotoRef[]): Chapter[] {
  const chapters: Chapter[] = [];
  let current: Chapter | undefined;
  for (const photo of timeline) {
    const day = localDay(photo);
    const place = photo.location && cityAt(photo.location);
    if (current?.day !== day || (place && current.place && place !== current.place)) {
      chapters.push((current = { day, place, assetIds: [] }));
    }
    current.place ??= place;
    current.assetIds.push(photo.assetId);
  }
  return chapters;
}
