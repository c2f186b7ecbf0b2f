import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';
import { xmpRated } from '../support/photoFiles';
import { box, iPhoneJpeg, movie, tiffHeader } from './appleFiles';
import { LIVE_ID, newFolder, smallPhoto, TAKEN } from './folder';

it('lists, sizes and hashes a Live Photo whole', async () => {
  const folder = await newFolder();
  const [still, video] = [
    await iPhoneJpeg({ liveId: LIVE_ID }),
    movie({ liveId: LIVE_ID, taken: '2025-01-01T00:20:00' }),
  ];
  await folder.file('a.jpg', still);
  await folder.file('A.MOV', video);
  await folder.file('still.jpg', still);
  expect(await folder.library.list()).toMatchObject({
    photos: [
      { assetId: 'a.jpg', mediaSubtype: ['live'], byteSize: still.length + video.length },
      { assetId: 'still.jpg', mediaSubtype: [], byteSize: still.length },
    ],
    videos: [],
  });
  expect(await folder.library.hash(['a.jpg', 'still.jpg'])).toEqual([
    createHash('sha256').update(still).update(video).digest('hex'),
    createHash('sha256').update(still).digest('hex'),
  ]);
});

it('joins a Live Photo whose ids were stripped by its length and time', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg', { taken: TAKEN });
  await folder.file('a.mp4', movie());
  expect(await folder.partsOf('a.jpg')).toEqual(['a.jpg', 'a.mp4']);
});

it.each([
  ['a long film', movie({ seconds: 90 })],
  ['a clip from another day', movie({ taken: '2024-06-01T09:00:00' })],
  ["another Live Photo's video", movie({ liveId: LIVE_ID.replace('6', '7') })],
])('keeps apart %s that only shares the name', async (_, video) => {
  const folder = await newFolder();
  await folder.file('a.jpg', await iPhoneJpeg({ liveId: LIVE_ID }));
  await folder.file('a.mov', video);
  const { videos } = await folder.library.list();
  expect(videos).toMatchObject([{ assetId: 'a.mov', byteSize: video.length, mediaSubtype: ['video'] }]);
  expect(await folder.library.read(['a.mov'])).toEqual(videos);
  expect(await folder.partsOf('a.jpg')).toEqual(['a.jpg']);
});

async function rawFile(extension: string, taken: string) {
  const jpeg = await smallPhoto({ taken });
  const tiff = jpeg.subarray(jpeg.indexOf('II*\0'));
  const fujiHeader = Buffer.from(`${'FUJIFILMCCD-RAW'.padEnd(84)}\0\0\0\x58`);
  return {
    dng: Buffer.concat([tiffHeader({ taken }), await smallPhoto()]),
    orf: Buffer.concat([Buffer.from('IIRO'), tiff.subarray(4)]),
    raf: Buffer.concat([fujiHeader, jpeg]),
    cr3: Buffer.concat([box('ftyp', Buffer.from('crx \0\0\0\x01')), box('CMT2', tiff)]),
  }[extension]!;
}

it.each(['dng', 'orf', 'raf', 'cr3'])(
  'joins a JPEG with its .%s, but not with one from another day',
  async (ending) => {
    const folder = await newFolder();
    await folder.photo('a.jpg', { taken: TAKEN });
    await folder.file(`a.${ending}`, await rawFile(ending, TAKEN), new Date('2020-01-01'));
    await folder.photo('b.jpg', { taken: TAKEN });
    await folder.file(`b.${ending}`, await rawFile(ending, '2019-03-03T10:00:00'));
    expect((await folder.listed('a.jpg')).mediaSubtype).toEqual(['raw']);
    expect(await folder.partsOf('a.jpg')).toEqual(['a.jpg', `a.${ending}`]);
    expect(await folder.library.imageFile('a.jpg')).toEqual({
      path: folder.at('a.jpg'),
      format: 'standard',
      pixels: 64 * 48,
    });
    expect(await folder.library.read([`a.${ending}`])).toEqual([]);
    expect(await folder.partsOf('b.jpg')).toEqual(['b.jpg']);
  },
);

it('shows a lone RAW file through its preview, and skips one that has none', async () => {
  const folder = await newFolder();
  await folder.file('a.dng', await rawFile('dng', TAKEN));
  await folder.file('b.dng', tiffHeader({}));
  expect((await folder.library.list()).photos).toMatchObject([{ assetId: 'a.dng', width: 64, mediaSubtype: ['raw'] }]);
  expect(await folder.library.imageFile('a.dng')).toMatchObject({ format: 'raw' });
  expect(await folder.causes()).toEqual({ 'b.dng': expect.stringContaining('no preview') });
});

it("shows the edit of an Apple pair, under the original's name", async () => {
  const folder = await newFolder();
  await folder.photo('IMG_0001.JPG', { taken: TAKEN });
  await folder.photo('IMG_E0001.JPG', { taken: TAKEN, width: 48 });
  await folder.file('IMG_0001.AAE', '<plist/>');
  await folder.file('IMG_O0001.AAE', '<plist/>');
  expect((await folder.library.list()).photos).toMatchObject([
    { assetId: 'IMG_0001.JPG', width: 48, mediaSubtype: ['edited'] },
  ]);
  expect(await folder.library.imageFile('IMG_0001.JPG')).toMatchObject({ path: folder.at('IMG_E0001.JPG') });
  expect(await folder.partsOf('IMG_0001.JPG')).toEqual([
    'IMG_0001.JPG',
    'IMG_E0001.JPG',
    'IMG_0001.AAE',
    'IMG_O0001.AAE',
  ]);
});

it('keeps two formats of one picture as two photos, and counts a shared sidecar for neither', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg', { taken: TAKEN });
  await folder.photo('a.png', { taken: TAKEN, format: 'png' });
  await folder.file('a.xmp', xmpRated(2));
  expect(await folder.ids()).toEqual(['a.jpg', 'a.png']);
  expect(await folder.partsOf('a.jpg')).toEqual(['a.jpg']);
});

it("leaves out another program's JSON file of the same name", async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  await folder.file('a.json', '{"labels": ["cat"]}');
  expect(await folder.partsOf('a.jpg')).toEqual(['a.jpg']);
});
