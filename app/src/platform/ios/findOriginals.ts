import { secondInQuarterHour } from '@photo-cleaner/core/grouping/captureTime';
import { hasSubtype, type AssetId, type PhotoRef } from '@photo-cleaner/core/model/photo';
import { DAY, HOUR } from '@photo-cleaner/core/model/time';
import { groupBy } from '@photo-cleaner/core/work/collections';
import type { AssetQuery, PhotoEngine } from '../../../modules/photo-engine/src/types';
import type { PhotoReader } from './photoReader';

/** A file with no offset may have been dated in another zone than the library's photo. */
const WIDEST_ZONE_GAP = 26 * HOUR;

/** Files of one day and size share a query. One with no camera time may have been saved on any date. */
function queryFor({ width, height, createdAt, hasCameraTime }: PhotoRef): AssetQuery {
  const midnight = Math.floor((hasCameraTime ? createdAt : Date.now()) / DAY) * DAY;
  const earliest = hasCameraTime ? midnight - WIDEST_ZONE_GAP : 0;
  return { width, height, earliest, latest: midnight + DAY + WIDEST_ZONE_GAP };
}

/** Without the extension, since Photos often hands over a HEIC as a JPEG. */
function stemOf({ fileName }: PhotoRef): string {
  return fileName.replace(/\.[^.]*$/, '').toLowerCase();
}

function originalAmong(candidates: readonly PhotoRef[], file: PhotoRef): PhotoRef | undefined {
  // An edited photo is handed over under the name of its rendering.
  const edited = candidates.filter(
    (photo) => hasSubtype(photo, 'edited') && Math.abs(photo.createdAt - file.createdAt) < 1000,
  );
  return candidates.find((photo) => stemOf(photo) === stemOf(file)) ?? (edited.length === 1 ? edited[0] : undefined);
}

/** The share extension receives files, not library photos. Gives the library's own photo for each file that has one. */
export async function findOriginals(
  files: readonly PhotoRef[],
  engine: PhotoEngine,
  readPhotos: PhotoReader,
): Promise<Map<AssetId, PhotoRef>> {
  const originals = new Map<AssetId, PhotoRef>();
  const claimed = new Set<AssetId>();
  for (const group of groupBy(files, (file) => JSON.stringify(queryFor(file))).values()) {
    const markOf = group[0]!.hasCameraTime ? secondInQuarterHour : (photo: PhotoRef) => photo.byteSize;
    const byMark = groupBy(await readPhotos(await engine.findAssetIds(queryFor(group[0]!))), markOf);
    for (const file of group) {
      const unclaimed = byMark.get(markOf(file))?.filter(({ assetId }) => !claimed.has(assetId));
      const original = originalAmong(unclaimed ?? [], file);
      if (!original) continue;
      originals.set(file.assetId, original);
      claimed.add(original.assetId);
    }
  }
  return originals;
}
