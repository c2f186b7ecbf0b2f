import { countText } from '@photo-cleaner/core/model/amounts';
import type { AlbumId, AssetId, PhotoRef } from '@photo-cleaner/core/model/photo';
import type { Source } from '@photo-cleaner/core/model/selection';
import { dayRangeText, daySpan, type Day } from '@photo-cleaner/core/model/time';
import type { Listing } from '@photo-cleaner/core/ports';
import { findTrips } from '@photo-cleaner/core/trips/findTrips';
import { addTo } from '@photo-cleaner/core/work/collections';
import { each, type Work } from '@photo-cleaner/core/work/slices';
import { coversOf } from './covers';
import { strings } from './strings';

/** A source, as the picker shows it. */
export interface Offer {
  key: string;
  name: string;
  details: string[];
  covers: PhotoRef[];
  source: Source;
}

export interface Days {
  from: Day;
  to: Day;
}

export interface Offers {
  /** Null for an empty library. */
  span: Days | null;
  album: Offer[];
  trip: Offer[];
}

function* offerOf(key: string, name: string, source: Source, photos: readonly PhotoRef[]): Work<Offer> {
  const covers = yield* coversOf(photos, source.type === 'album' ? 1 : 3);
  const dates = source.type === 'trip' ? [dayRangeText(source.from, source.to)] : [];
  // A trip with no place is already named after its dates.
  const details = [...dates.filter((text) => text !== name), countText(photos.length, 'photo')];
  yield;
  return { key, name, source, covers, details };
}

export function* offersOf({ photos, albums }: Listing): Work<Offers> {
  if (photos.length === 0) return { span: null, album: [], trip: [] };
  const byAlbum = new Map<AlbumId, PhotoRef[]>();
  const byId = new Map<AssetId, PhotoRef>();
  yield* each(photos, (photo) => {
    byId.set(photo.assetId, photo);
    for (const albumId of photo.albumIds) addTo(byAlbum, albumId, photo);
  });

  const span = daySpan(photos);
  const album = [yield* offerOf('all', strings.allPhotos, { type: 'range', ...span }, photos)];
  for (const { id, name } of albums) {
    album.push(yield* offerOf(`album ${id}`, name, { type: 'album', albumId: id }, byAlbum.get(id) ?? []));
  }
  const trip: Offer[] = [];
  for (const { name, ...found } of yield* findTrips(photos)) {
    const taken = found.assetIds.map((id) => byId.get(id)!);
    trip.push(yield* offerOf(`trip ${found.assetIds[0]}`, name, { type: 'trip', ...found }, taken));
  }
  return { span, album, trip };
}
