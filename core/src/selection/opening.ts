import { newId } from '../model/ids';
import type { Mix } from '../model/options';
import type { AssetId, PhotoRef } from '../model/photo';
import type { Choice, Selection, Source } from '../model/selection';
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
  return 'assetIds' in source ? library.read(source.assetIds) : (await listed()).filter(isIn(source));
}

export function firstChoice(picker: Picker, mix: Mix): Choice {
  const size = Math.max(1, Math.min(SIZE_STOPS.story, picker.distinctCount));
  return { size, mix, diversity: null, pinnedIn: [], pinnedOut: [] };
}

/** The picker must hold a photo. */
export function newSelection(source: Source, picker: Picker, mix: Mix): Selection {
  const now = Date.now();
  const choice = firstChoice(picker, mix);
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

interface Circumstances {
  library: PhotoLibrary;
  sourcePhotos: readonly PhotoRef[];
  hasFullAccess: boolean;
}

function isIn(source: Source): (photo: PhotoRef) => boolean {
  if (source.type === 'album') return (photo) => photo.albumIds.includes(source.albumId);
  return source.type === 'range' ? takenBetween(source.from, source.to) : () => true;
}

async function onlyHidden(
  missing: AssetId[],
  source: Source,
  { library, sourcePhotos, hasFullAccess }: Circumstances,
): Promise<AssetId[]> {
  // A source that is wholly gone is more likely unplugged than deleted.
  if (missing.length === 0 || !hasFullAccess || sourcePhotos.length === 0) return missing;
  return library.read(missing).then(
    (photos) => photos.filter(isIn(source)).map((photo) => photo.assetId),
    () => missing,
  );
}

/** Brings a saved selection up to date. It drops a photo only where the library can tell that it is gone. */
export async function reopenSelection(
  saved: Selection,
  picker: Picker,
  circumstances: Circumstances,
): Promise<Reopened> {
  const missing = outOfReach(saved, picker);
  const hidden = await onlyHidden(missing, saved.source, circumstances);
  return {
    selection: { ...saved, resultIds: [...picker.pick(saved), ...hidden] },
    droppedCount: missing.length - hidden.length,
    hiddenCount: hidden.length,
  };
}
