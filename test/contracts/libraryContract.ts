import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { PhotoLibrary } from '@photo-cleaner/core/ports';
import assert from 'node:assert/strict';
import type { It } from './contract';

/** A library of exactly three photos, none a favourite, of which two are identical files. */
export interface LibrarySubject {
  library: PhotoLibrary;
  twins: [AssetId, AssetId];
  other: AssetId;
  deleteElsewhere(id: AssetId): unknown;
  /** Unplugs the drive, or takes access away. */
  cutOff(): unknown;
}

const idsOf = (photos: readonly { assetId: AssetId }[]) => photos.map(({ assetId }) => assetId).sort();

export function libraryContract(it: It, make: () => LibrarySubject | Promise<LibrarySubject>) {
  it('lists each photo once, and reads it as it lists it', async () => {
    const { library, twins, other } = await make();
    const { photos } = await library.list();
    assert.deepEqual(idsOf(photos), [...twins, other].sort());
    for (const photo of photos) {
      assert.ok(photo.byteSize > 0 && photo.width > 0 && photo.height > 0 && photo.canDelete);
      assert.deepEqual(await library.read([photo.assetId]), [photo]);
    }
  });

  it('leaves out a photo that was deleted elsewhere, and an id that it never had', async () => {
    const { library, twins, other, deleteElsewhere } = await make();
    await library.list();
    await deleteElsewhere(other);
    assert.deepEqual(idsOf(await library.read([other, 'unknown', twins[0]])), [twins[0]]);
  });

  it('gives equal hashes to identical files only, and none for a photo that is not at hand', async () => {
    const { library, twins, other } = await make();
    const [first, second, third, unknown] = await library.hash([...twins, other, 'unknown']);
    assert.match(first ?? '', /^[0-9a-f]{64}$/);
    assert.equal(second, first);
    assert.notEqual(third, first);
    assert.equal(unknown, null);
  });

  it('makes a new album each time, holding just the photos given', async () => {
    const { library, twins, other } = await make();
    const first = await library.createAlbum('Best', [twins[0], other]);
    const second = await library.createAlbum('Best', [other]);
    await library.addToAlbum(second.id, [twins[1]]);
    const { photos, albums } = await library.list();
    const membersOf = ({ id }: { id: string }) => idsOf(photos.filter((photo) => photo.albumIds.includes(id)));
    assert.equal(photos.length, 3);
    assert.equal(albums.filter(({ id }) => id === first.id || id === second.id).length, 2);
    assert.deepEqual(membersOf(first), [twins[0], other].sort());
    assert.deepEqual(membersOf(second), [twins[1], other].sort());
  });

  it('marks only the given photos as favorites', async () => {
    const { library, other } = await make();
    await library.markFavorites([other]);
    assert.deepEqual(idsOf((await library.list()).photos.filter((photo) => photo.isFavorite)), [other]);
  });

  it('deletes only the given photos', async () => {
    const { library, twins, other } = await make();
    assert.deepEqual(await library.delete([twins[1]]), { kind: 'done' });
    assert.deepEqual(idsOf(await library.read([...twins, other])), [twins[0], other].sort());
  });

  it('does not pass for empty when it is out of reach', async () => {
    const { library, other, cutOff } = await make();
    await library.list();
    await cutOff();
    await assert.rejects(library.list());
    await assert.rejects(library.read([other]));
  });
}
