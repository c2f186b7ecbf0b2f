import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { hasSubtype, type Album, type AlbumId, type AssetId, type PhotoRef } from '@photo-cleaner/core/model/photo';
import type { DeleteAnswer, Listing, OnProgress, PhotoLibrary, Storage } from '@photo-cleaner/core/ports';
import { addTo } from '@photo-cleaner/core/work/collections';
import { messageOf } from '@photo-cleaner/core/work/errors';
import type { AlbumRecord, PhotoEngine } from '../../../modules/photo-engine/src/types';
import { isGranted, photoAccess } from './access';
import { rethrowAsSentence } from './engineErrors';
import { canDelete, type PhotoReader } from './photoReader';

const UNANSWERED_DELETION = 'unanswered-deletion';

const NO_ACCESS = 'The app has no access to your photos. Allow it in Settings.';
const ALBUMS_NEED_FULL_ACCESS = 'Albums need full access to your photos. Allow it in Settings.';
const IMPORT_NEEDS_FULL_ACCESS =
  "Some of these photos aren't among those that the app may see. Allow full access in Settings.";
const CANNOT_TELL =
  "With limited access the app can't tell whether these photos were deleted. Allow full access in Settings.";
const UNDELETABLE =
  "Some of these photos can't be deleted here: they stand for a burst, or were synced from a computer.";

async function requireAccess(): Promise<'full' | 'limited'> {
  const access = await photoAccess.current();
  if (!isGranted(access)) throw new Error(NO_ACCESS);
  return access;
}

async function requireFullAccess(refusal: string): Promise<void> {
  if ((await requireAccess()) === 'limited') throw new Error(refusal);
}

function inAlbums(albums: readonly AlbumRecord[], photos: readonly PhotoRef[]): PhotoRef[] {
  const albumsByPhoto = new Map<AssetId, AlbumId[]>();
  for (const album of albums) for (const assetId of album.assetIds) addTo(albumsByPhoto, assetId, album.id);
  return photos.map((photo) => {
    const albumIds = albumsByPhoto.get(photo.assetId);
    return albumIds ? { ...photo, albumIds } : photo;
  });
}

export function createLibrary(engine: PhotoEngine, readPhotos: PhotoReader, notes: Storage): PhotoLibrary {
  async function albumsInReach(): Promise<AlbumRecord[]> {
    return (await requireAccess()) === 'full' ? engine.listAlbums() : [];
  }

  async function list(onProgress?: OnProgress): Promise<Listing> {
    const albums = await albumsInReach();
    const all = inAlbums(albums, await readPhotos(await engine.listAssetIds(), onProgress));
    return {
      photos: all.filter((photo) => !hasSubtype(photo, 'video')),
      videos: all.filter((photo) => hasSubtype(photo, 'video')),
      albums: albums.map(({ id, name }) => ({ id, name })),
      skipped: [],
    };
  }

  /**
   * A photo outside limited access is left out like a deleted one, which spares it and its look-alikes. That
   * would mislead only where a deletion was cut off, since its absence would then be taken for the answer.
   */
  async function read(ids: readonly AssetId[]): Promise<PhotoRef[]> {
    const photos = inAlbums(await albumsInReach(), await readPhotos(ids));
    const inDoubt = new Set((await notes.read(UNANSWERED_DELETION))?.split('\n'));
    for (const { assetId } of photos) inDoubt.delete(assetId);
    if (ids.some((id) => inDoubt.has(id))) await requireFullAccess(CANNOT_TELL);
    return photos;
  }

  async function hash(ids: readonly AssetId[]): Promise<(string | null)[]> {
    await requireAccess();
    const digestsById = new Map((await engine.digestFiles(ids)).map(({ id, digests }) => [id, digests]));
    return ids.map((id) => {
      const digests = digestsById.get(id);
      return digests ? bytesToHex(sha256(utf8ToBytes(digests.sort().join()))) : null;
    });
  }

  /** Only library photos can join an album or be favourites, so a shared file is added to the library, once. */
  async function libraryCopyOf(sharedId: AssetId): Promise<AssetId> {
    // The library may well hold the photo already, out of sight.
    await requireFullAccess(IMPORT_NEEDS_FULL_ACCESS);
    const earlierCopy = await notes.read(sharedId);
    if (earlierCopy && (await engine.readAssets([earlierCopy])).length > 0) return earlierCopy;
    const copy = await engine.importSharedFile(sharedId);
    await notes.write(sharedId, copy);
    return copy;
  }

  async function inLibrary(ids: readonly AssetId[]): Promise<AssetId[]> {
    const copies = new Map<AssetId, AssetId>();
    for (const { id, isInLibrary } of await engine.readAssets(ids)) {
      if (!isInLibrary) copies.set(id, await libraryCopyOf(id));
    }
    return ids.map((id) => copies.get(id) ?? id);
  }

  async function createAlbum(name: string, ids: readonly AssetId[]): Promise<Album> {
    await requireFullAccess(ALBUMS_NEED_FULL_ACCESS);
    return { id: await engine.createAlbum(name, await inLibrary(ids)), name };
  }

  async function addToAlbum(albumId: AlbumId, ids: readonly AssetId[]): Promise<void> {
    await requireFullAccess(ALBUMS_NEED_FULL_ACCESS);
    await engine.addToAlbum(albumId, await inLibrary(ids));
  }

  async function markFavorites(ids: readonly AssetId[]): Promise<void> {
    await requireAccess();
    await engine.markFavorites(await inLibrary(ids));
  }

  async function deleteWithOnePrompt(ids: readonly AssetId[], onProgress?: OnProgress): Promise<DeleteAnswer> {
    await requireAccess();
    const assets = await engine.readAssets(ids);
    if (!assets.every(canDelete)) return { kind: 'failed', cause: UNDELETABLE };
    if (assets.length > 0) {
      const present = assets.map(({ id }) => id);
      await notes.write(UNANSWERED_DELETION, present.join('\n'));
      const isDeleted = await engine.deleteAssets(present).finally(() => notes.remove(UNANSWERED_DELETION));
      if (!isDeleted) return { kind: 'declined' };
    }
    onProgress?.({ done: ids.length, total: ids.length });
    return { kind: 'done' };
  }

  return {
    list: (onProgress) => list(onProgress).catch(rethrowAsSentence),
    read: (ids) => read(ids).catch(rethrowAsSentence),
    hash: (ids) => hash(ids).catch(rethrowAsSentence),
    createAlbum: (name, ids) => createAlbum(name, ids).catch(rethrowAsSentence),
    addToAlbum: (albumId, ids) => addToAlbum(albumId, ids).catch(rethrowAsSentence),
    markFavorites: (ids) => markFavorites(ids).catch(rethrowAsSentence),
    delete: (ids, onProgress) =>
      deleteWithOnePrompt(ids, onProgress)
        .catch(rethrowAsSentence)
        .catch((error: unknown) => ({ kind: 'failed', cause: messageOf(error) })),
  };
}
