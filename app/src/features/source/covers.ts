import { hasSubtype, type PhotoRef } from '@photo-cleaner/core/model/photo';
import { each, type Work } from '@photo-cleaner/core/work/slices';

/** Covers are needed before any analysis. Dark and blurred photos compress well, so a larger file is the safer guess. */
function betterCover(cover: PhotoRef | undefined, photo: PhotoRef): PhotoRef {
  if (!cover) return photo;
  const lead =
    Number(hasSubtype(cover, 'screenshot')) - Number(hasSubtype(photo, 'screenshot')) ||
    Number(photo.isFavorite) - Number(cover.isFavorite) ||
    photo.byteSize - cover.byteSize;
  return lead > 0 ? photo : cover;
}

/** One cover for each of `count` equal stretches of the photos, or all of them where there are fewer. */
export function* coversOf(photos: readonly PhotoRef[], count: number): Work<PhotoRef[]> {
  const covers: PhotoRef[] = [];
  const stretches = Math.min(count, photos.length);
  yield* each(photos, (photo, index) => {
    const stretch = Math.floor((index * stretches) / photos.length);
    covers[stretch] = betterCover(covers[stretch], photo);
  });
  return covers;
}
