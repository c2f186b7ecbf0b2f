import { wantedIds } from '@photo-cleaner/core/cleanup/keeps';
import type { AlbumId, AssetId } from '@photo-cleaner/core/model/photo';
import type { Storage } from '@photo-cleaner/core/ports';
import { documents, type Documents } from '@photo-cleaner/core/storage/documents';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import * as z from 'zod';
import { libraryPathOf } from './folders';

const Favorites = z.array(z.string());
const Membership = z.object({ albumId: z.string(), ids: z.array(z.string()) });

export type Membership = z.infer<typeof Membership>;

/** A folder around this one or inside it, which the user has also opened. What they chose there holds here. */
export interface Relative {
  root: string;
  storage: Storage;
}

/** What the user said about photos, where the folder has no place for it. */
export interface Marks {
  favorites(): Promise<Set<AssetId>>;
  /** Kept in a cleanup, or held in a selection, of a relative. */
  wantedElsewhere(): Promise<AssetId[]>;
  addFavorites(ids: readonly AssetId[]): Promise<void>;
  memberships(): Promise<Membership[]>;
  addToAlbum(albumId: AlbumId, ids: readonly AssetId[]): Promise<void>;
}

const favoritesIn = (storage: Storage): Documents<AssetId[]> => documents(storage, 'favorites', Favorites);
const allFavorites = async (storage: Storage): Promise<AssetId[]> => (await favoritesIn(storage).all()).flat();

/** Each addition is a document of its own, so that two programs at once never overwrite each other's. */
export function marksIn(root: string, storage: Storage, relatives: () => Promise<Relative[]>): Marks {
  const memberships = documents(storage, 'membership', Membership);

  async function fromRelatives(idsIn: (storage: Storage) => Promise<Iterable<AssetId>>): Promise<AssetId[]> {
    const paths = await Promise.all(
      (await relatives()).map(async (other) => Array.from(await idsIn(other.storage), (id) => join(other.root, id))),
    );
    return paths.flat().flatMap((path) => libraryPathOf(root, path) ?? []);
  }

  return {
    favorites: async () => new Set([...(await allFavorites(storage)), ...(await fromRelatives(allFavorites))]),
    wantedElsewhere: () => fromRelatives(wantedIds),
    addFavorites: (ids) => favoritesIn(storage).put(randomUUID(), [...ids]),
    memberships: () => memberships.all(),
    addToAlbum: (albumId, ids) => memberships.put(randomUUID(), { albumId, ids: [...ids] }),
  };
}
