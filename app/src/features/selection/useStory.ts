import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Picker } from '@photo-cleaner/core/selection/picker';
import { chaptersOf, type Chapter } from '@photo-cleaner/core/trips/chapters';
import { useMemo } from 'react';

/** The days and places of a source. */
export interface Story {
  chapters: readonly Chapter[];
  chapterOf: (id: AssetId) => Chapter;
}

export function useStory(picker: Picker): Story {
  return useMemo(() => {
    const chapters = chaptersOf(picker.photos.map(({ photo }) => photo));
    const byPhoto = new Map(chapters.flatMap((chapter) => chapter.assetIds.map((id) => [id, chapter] as const)));
    return { chapters, chapterOf: (id) => byPhoto.get(id)! };
  }, [picker]);
}
