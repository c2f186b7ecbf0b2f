import { copyFile, utimes, writeFile } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { newFolder, smallPhoto } from './folder';

// Numbers files as NTFS does, with more digits than a double holds.
vi.mock('node:fs', async (original) => {
  const fs = await original();
  const numbers = [];
  const stat = (path, ...rest) =>
    fs.stat(path, ...rest.slice(0, -1), (error, stats) => {
      if (!numbers.includes(path)) numbers.push(path);
      const ino = (1n << 60n) + BigInt(numbers.indexOf(path));
      rest.at(-1)(error, stats && { ...stats, ino: typeof stats.ino === 'bigint' ? ino : Number(ino) });
    });
  return { ...fs, stat };
});

it('does not take a copy for a link where the system gives files very long numbers', async () => {
  const folder = await newFolder();
  const savedAt = new Date('2020-01-01');
  await copyFile(await folder.photo('a.jpg', { savedAt }), folder.at('b.jpg'));
  await utimes(folder.at('b.jpg'), savedAt, savedAt);
  expect(await folder.ids()).toEqual(['a.jpg', 'b.jpg']);
});

it.runIf(process.platform === 'linux')('says that a name is not UTF-8, and not that the file is missing', async () => {
  const folder = await newFolder();
  await writeFile(Buffer.concat([Buffer.from(folder.at('caf')), Buffer.from('é.jpg', 'latin1')]), await smallPhoto());
  await folder.photo('\uFFFD.jpg');
  expect(await folder.causes()).toEqual({ 'caf\uFFFD.jpg': expect.stringContaining('Rename it') });
  expect(await folder.ids()).toEqual(['\uFFFD.jpg']);
});

it.each([
  ['crs:HasCrop="True"', ['edited']],
  ['crs:Exposure2012="+0.35"', ['edited']],
  ['crs:HasCrop="False" crs:Exposure2012="0.00" crs:Sharpness="40"', []],
  ['darktable:history_auto_hash="aa" darktable:history_current_hash="bb"', ['edited']],
  ['darktable:history_auto_hash="aa" darktable:history_current_hash="aa"', []],
])('takes a photo whose sidecar says %s for %j', async (settings, mediaSubtype) => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  await folder.file('a.xmp', `<rdf:RDF><rdf:Description ${settings}/></rdf:RDF>`);
  expect(await folder.listed('a.jpg')).toMatchObject({ mediaSubtype });
});
