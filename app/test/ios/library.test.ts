import { describe, expect, it, jest } from '@jest/globals';
import { NOON } from '../../../test/fakes/photos';
import { launch, mmkvFiles, relaunch, settled } from './launch';
import { anAsset, phone, type Asset } from './standIns/phone';

const remainingIds = () => phone.assets.map(({ id }) => id);

async function listed(fields: Partial<Asset>) {
  const { library } = await launch({ assets: [anAsset('a', fields)] });
  return (await library.list()).photos[0]!;
}

describe('listing', () => {
  it('shows progress through a large library, and keeps videos apart', async () => {
    const assets = Array.from({ length: 1_200 }, (_, i) => anAsset(`p${i}`, { subtypes: i < 3 ? ['video'] : [] }));
    const { library } = await launch({ assets });
    const done: number[] = [];
    const { photos, videos } = await library.list((progress) => done.push(progress.done));
    expect([photos.length, videos.length]).toEqual([1_197, 3]);
    expect(done).toEqual([500, 1_000, 1_200]);
  });

  it('opens only the files of changed photos after a relaunch', async () => {
    await (await launch({ assets: [anAsset('a'), anAsset('b')] })).library.list();
    Object.assign(phone.assets[1]!, { modifiedAt: NOON + 1, byteSize: 3_000_000 });
    const { photos } = await (await relaunch()).library.list();
    expect(phone.log.filesRead).toEqual(['a', 'b', 'b']);
    expect(photos.map(({ byteSize }) => byteSize)).toEqual([2_000_000, 3_000_000]);
  });

  it.each(['{"fileNa', '{"modifiedAt":1}'])('reads a photo again whose cached facts are %s', async (damaged) => {
    const { library } = await launch({ assets: [anAsset('a', { modifiedAt: 1 })] });
    mmkvFiles.get('/outside-backups/file-facts')!.set('a', damaged);
    expect(await library.read(['a'])).toMatchObject([{ fileName: 'a.HEIC' }]);
  });

  it('still lists a device that is too full to cache anything', async () => {
    const { library } = await launch({ assets: [anAsset('a')] });
    jest.spyOn(mmkvFiles.get('/outside-backups/file-facts')!, 'set').mockImplementation(() => {
      throw new Error('Failed to set value');
    });
    expect((await library.list()).photos).toHaveLength(1);
  });

  it('does not pass for empty while the system has the library closed', async () => {
    const { library } = await launch({ assets: [anAsset('a')], isLibraryAvailable: false });
    await expect(library.list()).rejects.toThrow("Your photo library isn't available right now.");
  });

  it.each<[string, Partial<Asset>, number]>([
    ['its place', { location: { lat: 35.68, lon: 139.69 } }, 540],
    ['its place in summer', { location: { lat: 38.71, lon: -9.13 } }, 60],
    ['its place in winter', { location: { lat: 38.71, lon: -9.13 }, createdAt: Date.UTC(2024, 0, 9) }, 0],
    ["the camera's offset", { header: { cameraClock: '2024:05:10 09:30:00', cameraOffset: '-02:30' } }, -150],
    ["the device's zone, with nothing else to go by", { header: { cameraClock: null, cameraOffset: '   :  ' } }, -240],
  ])('dates a photo by %s', async (_, fields, utcOffset) => {
    expect(await listed(fields)).toMatchObject({ utcOffset });
  });

  it.each([
    { lat: 0, lon: 0 },
    { lat: -180, lon: -180 },
    { lat: NaN, lon: NaN },
  ])('takes %j for no place', async (location) => {
    expect((await listed({ location })).location).toBeNull();
  });

  it('denies a camera time only to a file that was read and has none', async () => {
    const header = { cameraClock: null, cameraOffset: null };
    expect((await listed({ header })).hasCameraTime).toBe(false);
    expect((await listed({ header: { ...header, cameraClock: '0000:00:00 00:00:00' } })).hasCameraTime).toBe(false);
    expect((await listed({ header, onDevice: 'thumbnail' })).hasCameraTime).toBe(true);
  });

  it('marks a size as an estimate where the system gives none', async () => {
    expect(await listed({ byteSize: null })).toMatchObject({ byteSize: 2_438_554, isByteSizeEstimated: true });
  });
});

describe('hashing', () => {
  it('covers every file of a photo in any order, and gives none for a photo in iCloud', async () => {
    const assets = [
      anAsset('live', { contents: ['still', 'video'] }),
      anAsset('twin', { contents: ['video', 'still'] }),
      anAsset('still'),
      anAsset('cloud', { contents: ['still'], onDevice: 'thumbnail' }),
    ];
    const [live, twin, still, cloud] = await (await launch({ assets })).library.hash(remainingIds());
    expect(twin).toBe(live);
    expect(still).not.toBe(live);
    expect(cloud).toBeNull();
  });
});

describe('deleting', () => {
  it('asks once, however many photos go', async () => {
    const { library } = await launch({ assets: Array.from({ length: 1_200 }, (_, i) => anAsset(`p${i}`)) });
    expect(await library.delete(remainingIds().slice(1))).toEqual({ kind: 'done' });
    expect(phone.log.deletePrompts).toBe(1);
    expect(remainingIds()).toEqual(['p0']);
  });

  it('takes a declined prompt for no error, and can be tried again', async () => {
    const { library } = await launch({ assets: [anAsset('a')], answer: 'decline' });
    expect(await library.delete(['a'])).toEqual({ kind: 'declined' });
    expect(remainingIds()).toEqual(['a']);
    phone.answer = 'allow';
    expect(await library.delete(['a'])).toEqual({ kind: 'done' });
  });

  it('deletes the rest where some photos are already gone, and asks nothing where all are', async () => {
    const { library } = await launch({ assets: [anAsset('a'), anAsset('b')] });
    expect(await library.delete(['gone', 'a'])).toEqual({ kind: 'done' });
    expect(await library.delete(['gone', 'a'])).toEqual({ kind: 'done' });
    expect(remainingIds()).toEqual(['b']);
    expect(phone.log.deletePrompts).toBe(1);
  });

  it.each<[string, Partial<Asset>]>([
    ['the frame that stands for a burst, which would take the kept frames along', { representsBurst: true }],
    ['a frame that the user selected in Photos', { isBurstPick: true }],
    ['a photo synced from a computer', { allowsDelete: false }],
  ])('never offers or deletes %s', async (_, fields) => {
    const assets = [anAsset('locked', { burstId: 'burst', ...fields }), anAsset('kept', { burstId: 'burst' })];
    const { library } = await launch({ assets });
    expect((await library.list()).photos.map(({ canDelete }) => canDelete)).toEqual([false, true]);
    expect(await library.delete(['locked'])).toMatchObject({ kind: 'failed' });
    expect(remainingIds()).toEqual(['locked', 'kept']);
  });

  it("gives a sentence, not the system's error, when it fails", async () => {
    const { library } = await launch({ assets: [anAsset('a')], hasSpace: false });
    const cause = "Photos couldn't finish that. Check that the device has free space, then try again.";
    expect(await library.delete(['a'])).toEqual({ kind: 'failed', cause });
  });
});

describe('limited access', () => {
  const limited = () =>
    launch({ access: 'limited', assets: [anAsset('chosen'), anAsset('other', { isChosen: false })] });

  it('shows the chosen photos alone', async () => {
    const { library, access } = await limited();
    expect(await access.current()).toBe('limited');
    expect((await library.list()).photos).toMatchObject([{ assetId: 'chosen' }]);
    expect(await library.read(['chosen', 'other'])).toMatchObject([{ assetId: 'chosen' }]);
  });

  it('says why it cannot save an album', async () => {
    await expect((await limited()).library.createAlbum('Best', ['chosen'])).rejects.toThrow('Albums need full access');
    expect(phone.albums).toEqual([]);
  });

  it('knows that a photo it deleted is gone', async () => {
    const { library } = await limited();
    await library.delete(['chosen']);
    expect(await library.read(['chosen'])).toEqual([]);
  });

  it('does not take narrowed access for the answer to a deletion that was cut off', async () => {
    const { library } = await launch({ assets: [anAsset('a', { isChosen: false })], answer: 'none' });
    void library.delete(['a']);
    await settled();
    phone.access = 'limited';
    await expect((await relaunch()).library.read(['a'])).rejects.toThrow(
      "can't tell whether these photos were deleted",
    );
    phone.access = 'full';
    expect(await (await relaunch()).library.read(['a'])).toHaveLength(1);
  });
});

describe('access and changes', () => {
  it.each(['full', 'limited', 'denied'] as const)('reports the answer %s', async (accessAnswer) => {
    const { access } = await launch({ access: 'undetermined', accessAnswer });
    expect(await access.current()).toBe('undetermined');
    expect(await access.request()).toBe(accessAnswer);
  });

  it("watches the library only once access is given, since watching brings up the system's question", async () => {
    const { access, onLibraryChange } = await launch({ access: 'undetermined' });
    const listener = jest.fn();
    const stop = onLibraryChange(listener);
    await settled();
    expect(phone.changeListeners.size).toBe(0);
    await access.request();
    await settled();
    phone.changeListeners.forEach((report) => report());
    expect(listener).toHaveBeenCalledTimes(1);
    stop();
    expect(phone.changeListeners.size).toBe(0);
  });
});
