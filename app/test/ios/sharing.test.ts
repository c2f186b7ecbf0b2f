import { describe, expect, it } from '@jest/globals';
import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import { DAY, HOUR } from '@photo-cleaner/core/model/time';
import { NOON } from '../../../test/fakes/photos';
import { launch, openFromShareSheet, relaunch, settled } from './launch';
import { anAsset, phone, type Asset } from './standIns/phone';

const AT_NOON = { cameraClock: '2024:05:10 13:00:00', cameraOffset: '+01:00' };
const UNDATED = { cameraClock: null, cameraOffset: null };

const aFile = (fileName: string, fields: Partial<Asset> = {}) =>
  anAsset(fileName, { fileName, header: AT_NOON, ...fields });
const inboxOf = (...files: Asset[]) => Object.fromEntries(files.map((file, i) => [`file:///${i}`, file]));
const idsOf = (photos: PhotoRef[]) => photos.map(({ assetId }) => assetId);

async function launchListening(state: Partial<typeof phone>) {
  const platform = await launch(state);
  const shares: Promise<PhotoRef[]>[] = [];
  platform.onSharedPhotos((photos) => shares.push(photos));
  await settled();
  return { ...platform, shares };
}

describe('photos shared to the app', () => {
  it("arrive from a cold start as the library's own photos, and leave no copies behind", async () => {
    const assets = Array.from({ length: 9 }, (_, i) => anAsset(`IMG_${i}`, { createdAt: NOON + 100 * i }));
    const shared = assets.slice(1).map(({ id }) => id);
    const { shares } = await launchListening({ assets, inbox: inboxOf(...shared.map((id) => aFile(`${id}.jpeg`))) });
    expect(idsOf(await shares[0]!)).toEqual(shared);
    expect(phone.assets).toHaveLength(9);
    expect(phone.inbox).toEqual({});
  });

  it('arrive once while the app is running', async () => {
    const { shares } = await launchListening({ assets: [anAsset('a')] });
    phone.inbox = inboxOf(aFile('a.HEIC'));
    await openFromShareSheet();
    await openFromShareSheet();
    expect((await Promise.all(shares)).map(idsOf)).toEqual([['a']]);
  });

  it('wait until access is given', async () => {
    const state = { access: 'undetermined' as const, assets: [anAsset('a')], inbox: inboxOf(aFile('a.HEIC')) };
    const { shares, access } = await launchListening(state);
    expect(shares).toEqual([]);
    await access.request();
    await settled();
    expect(idsOf(await shares[0]!)).toEqual(['a']);
  });

  it.each<[string, Asset, Partial<Asset>]>([
    [
      'was dated in another zone',
      aFile('a.jpg', { header: { ...AT_NOON, cameraOffset: null } }),
      { createdAt: NOON - 8 * HOUR },
    ],
    ['is an edit under another name', aFile('FullSizeRender.heic'), { subtypes: ['edited'] }],
    ['has no camera time', aFile('a.png', { header: UNDATED }), { createdAt: NOON - 400 * DAY }],
  ])('are matched where the file %s', async (_, file, fields) => {
    const { shares } = await launchListening({ assets: [anAsset('a', fields)], inbox: inboxOf(file) });
    expect(idsOf(await shares[0]!)).toEqual(['a']);
  });

  it.each<[string, Partial<Asset>]>([
    ['name', { fileName: 'b.HEIC' }],
    ['second', { createdAt: NOON + 1_000 }],
    ['week', { createdAt: NOON + 7 * DAY }],
    ['size', { width: 2_016 }],
  ])('are not taken for a photo of another %s', async (_, fields) => {
    const { shares } = await launchListening({ assets: [anAsset('a', fields)], inbox: inboxOf(aFile('a.HEIC')) });
    expect(idsOf(await shares[0]!)).toEqual([expect.stringMatching(/^shared-/)]);
  });

  it('stay two where two identical copies are shared', async () => {
    const assets = [anAsset('a'), anAsset('copy', { fileName: 'a.HEIC' })];
    const { shares } = await launchListening({ assets, inbox: inboxOf(aFile('a.HEIC'), aFile('a.HEIC')) });
    expect(idsOf(await shares[0]!)).toEqual(['a', 'copy']);
  });
});

describe('a shared file that is not in the library', () => {
  async function sharedIds(access: 'full' | 'limited') {
    return idsOf(await (await launchListening({ access, inbox: inboxOf(aFile('mail.jpg')) })).shares[0]!);
  }

  it('is read and analysed after a relaunch, but never listed or deleted', async () => {
    const ids = await sharedIds('full');
    const { library, analyzer } = await relaunch();
    expect(await library.read(ids)).toMatchObject([{ createdAt: NOON, utcOffset: 60, canDelete: false }]);
    expect(await analyzer.analyze(ids[0]!, 'close')).toMatchObject({ preview: 'full' });
    expect((await library.list()).photos).toEqual([]);
  });

  it('joins the library once, however often it is saved or marked', async () => {
    const ids = await sharedIds('full');
    const album = await (await relaunch()).library.createAlbum('Best', ids);
    const { library } = await relaunch();
    await library.markFavorites(ids);
    expect((await library.list()).photos).toMatchObject([
      { fileName: 'mail.jpg', isFavorite: true, albumIds: [album.id] },
    ]);
  });

  it('is not added under limited access, where the library may hold it unseen', async () => {
    const ids = await sharedIds('limited');
    await expect((await relaunch()).library.markFavorites(ids)).rejects.toThrow('Allow full access');
    expect(phone.assets.filter(({ isInLibrary }) => isInLibrary)).toEqual([]);
  });
});

describe('sharing a selection', () => {
  it('hands all the photos to one sheet', async () => {
    const { share } = await launch({ assets: [anAsset('a'), anAsset('b')] });
    expect(await share(['a', 'b'], 'Best')).toBe('shared');
    expect(phone.log.shared).toEqual(['file:///a.HEIC', 'file:///b.HEIC']);
  });

  it('takes a closed sheet for no error', async () => {
    const { share } = await launch({ assets: [anAsset('a')], answer: 'decline' });
    expect(await share(['a'], 'Best')).toBe('cancelled');
  });

  it('shares nothing, and names another way, where a photo is only in iCloud', async () => {
    const { share } = await launch({ assets: [anAsset('a'), anAsset('b', { onDevice: 'thumbnail' })] });
    await expect(share(['a', 'b'], 'Best')).rejects.toThrow('Save them as an album');
    expect(phone.log.shared).toEqual([]);
  });
});
