import type { Album, AssetId, PhotoRef } from '@photo-cleaner/core/model/photo';
import type { DeleteAnswer, PhotoLibrary } from '@photo-cleaner/core/ports';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export interface FakeLibrary extends PhotoLibrary {
  /** Change these to play what happens in other apps. */
  photos: Map<AssetId, PhotoRef>;
  albums: Album[];
  isReachable: boolean;
  /** Plays the system: which of the photos go, and what it answers. */
  onDelete: (ids: readonly AssetId[]) => { removed: readonly AssetId[]; answer: DeleteAnswer };
  change(id: AssetId, fields: Partial<PhotoRef>): void;
}

/** `contents` names the bytes of photos that are identical files; any other photo is unique. */
export function fakeLibrary(
  initial: readonly PhotoRef[],
  { albums = [], contents = {} }: { albums?: Album[]; contents?: Record<AssetId, string> } = {},
): FakeLibrary {
  function reachable(): Map<AssetId, PhotoRef> {
    if (!library.isReachable) throw new Error('The library is out of reach.');
    return library.photos;
  }
  const isVideo = (photo: PhotoRef) => photo.mediaSubtype.includes('video');

  const library: FakeLibrary = {
    photos: new Map(initial.map((photo) => [photo.assetId, photo])),
    albums: [...albums],
    isReachable: true,
    onDelete: (ids) => ({ removed: ids, answer: { kind: 'done' } }),
    change(id, fields) {
      const photo = library.photos.get(id);
      if (photo) library.photos.set(id, { ...photo, ...fields });
    },
    async list() {
      const all = [...reachable().values()];
      return {
        photos: all.filter((photo) => !isVideo(photo)),
        videos: all.filter(isVideo),
        albums: [...library.albums],
        skipped: [],
      };
    },
    read: async (ids) => {
      const photos = reachable();
      return ids.flatMap((id) => photos.get(id) ?? []);
    },
    hash: async (ids) =>
      ids.map((id) => (reachable().has(id) ? bytesToHex(sha256(utf8ToBytes(contents[id] ?? id))) : null)),
    async createAlbum(name, ids) {
      const album = { id: `album-${library.albums.length + 1}`, name };
      await library.addToAlbum(album.id, ids);
      library.albums.push(album);
      return album;
    },
    async addToAlbum(albumId, ids) {
      for (const { assetId, albumIds } of await library.read(ids)) {
        library.change(assetId, { albumIds: [...new Set([...albumIds, albumId])] });
      }
    },
    async markFavorites(ids) {
      for (const { assetId } of await library.read(ids)) library.change(assetId, { isFavorite: true });
    },
    async delete(ids, onProgress) {
      const photos = reachable();
      const { removed, answer } = library.onDelete(ids);
      for (const id of removed) photos.delete(id);
      onProgress?.({ done: removed.length, total: ids.length });
      return answer;
    },
  };
  return library;
}
