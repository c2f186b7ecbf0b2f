import type { AlbumId, AssetId } from '@photo-cleaner/core/model/photo';
import type { Storage } from '@photo-cleaner/core/ports';
import { documents } from '@photo-cleaner/core/storage/documents';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

const Favorites = z.array(z.string());
const Membership = z.object({ albumId: z.string(), ids: z.array(z.string()) });

export type Membership = z.infer<typeof Membership>;

/** What the user said about photos, where the folder has no place for it. */
export interface Marks {
  favorites(): Promise<Set<AssetId>>;
  addFavorites(ids: readonly AssetId[]): Promise<void>;
  memberships(): Promise<Membership[]>;
  addToAlbum(albumId: AlbumId, ids: readonly AssetId[]): Promise<void>;
}

/** Each addition is a document of its own, so that two programs at once never overwrite each other's. */
export function marksIn(storage: Storage): Marks {
  const favorites = documents(storage, 'favorites', Favorites);
  const memberships = documents(storage, 'membership', Membership);
  return {
    favorites: async () => new Set((await favorites.all()).flat()),
    addFavorites: (ids) => favorites.put(randomUUID(), [...ids]),
    memberships: () => memberships.all(),
    addToAlbum: (albumId, ids) => memberships.put(randomUUID(), { albumId, ids: [...ids] }),
  };
}
