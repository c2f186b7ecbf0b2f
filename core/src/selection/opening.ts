import { newId } from '../model/ids';
import type { Mix } from '../model/options';
import type { PhotoRef } from '../model/photo';
import type { Selection, Source } from '../model/selection';
import { takenBetween } from '../model/time';
import type { PhotoLibrary } from '../ports';
import { suggestName } from '../trips/names';
import { outOfReach } from './edits';
import type { Picker } from './picker';

export const NO_PHOTOS = 'No photos here.';
export const SIZE_STOPS = { post: 10, story: 20, book: 60 } as const;

/** `listed` gives the library's photos. It is not called for a source that names its own. */
export async function photosOf(
  source: Source,
  library: PhotoLibrary,
  listed: () => Promise<readonly PhotoRef[]>,
): Promise<PhotoRef[]> {
  switch (source.type) {
    case 'album':
      return (await listed()).filter((photo) => photo.albumIds.includes(source.albumId));
    case 'range':
      return (await listed()).filter(takenBetween(source.from, source.to));
    default:
      return library.read(source.assetIds);
  }
}

/** The picker must hold a photo. */
export function newSelection(source: Source, picker: Picker, mix: Mix): Selection {
  const now = Date.now();
  const size = Math.max(1, Math.min(SIZE_STOPS.story, picker.distinctCount));
  const choice = { size, mix, diversity: null, pinnedIn: [], pinnedOut: [] };
  const name = suggestName(picker.photos.map(({ photo }) => photo));
  const resultIds = picker.pick(choice);
  return { id: newId(now), name, source, ...choice, resultIds, savedAlbumId: null, createdAt: now, updatedAt: now };
}

export interface Reopened {
  selection: Selection;
  /** Deleted, or taken out of the source, elsewhere. */
  droppedCount: number;
  /** Hidden by limited access, or unreadable for now. They are back when they can be read. */
  hiddenCount: number;
}

/** Brings a saved selection up to date with what its source holds now. */
export function reopenSelection(
  saved: Selection,
  picker: Picker,
  { sourcePhotos, hasFullAccess }: { sourcePhotos: readonly PhotoRef[]; hasFullAccess: boolean },
): Reopened {
  const listed = new Set(sourcePhotos.map((photo) => photo.assetId));
  // A source that is wholly gone is more likely unplugged than deleted.
  const isAbsenceFinal = hasFullAccess && listed.size > 0;
  const missing = outOfReach(saved, picker);
  const hidden = missing.filter((id) => !isAbsenceFinal || listed.has(id));
  return {
    selection: { ...saved, resultIds: [...picker.pick(saved), ...hidden] },
    droppedCount: missing.length - hidden.length,
    hiddenCount: hidden.length,
  };
}
