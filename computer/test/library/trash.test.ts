import type { Progress } from '@photo-cleaner/core/ports';
import { promises as disk, existsSync, mkdtempSync } from 'node:fs';
import { link, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { takeoutJson, writeAnyFile, xmpRated } from '../support/photoFiles';
import { movie, tiffHeader } from './appleFiles';
import { newFolder, smallPhoto, TAKEN } from './folder';

// The trash package reads these once, when it is first used.
const home = mkdtempSync(join(tmpdir(), 'photo-cleaner-home-'));
vi.stubEnv('HOME', home);
vi.stubEnv('XDG_DATA_HOME', home);
const trash = join(home, 'Trash');

afterEach(async () => {
  vi.restoreAllMocks();
  await rm(trash, { recursive: true, force: true });
});
afterAll(() => rm(home, { recursive: true }));

/** The names under which the system would restore what is in the trash. */
async function trashed() {
  const names = await readdir(join(trash, 'files'));
  const notes = await Promise.all(names.map((name) => readFile(join(trash, 'info', `${name}.trashinfo`), 'utf8')));
  return notes.map((note) => basename(decodeURI(/^Path=(.*)$/m.exec(note)![1]!))).sort();
}

// Only Linux lets a test have a trash of its own.
describe.runIf(process.platform === 'linux')('deleting', () => {
  it('moves a photo to the trash whole, and nothing that only looks related', async () => {
    const folder = await newFolder();
    await folder.photo('a[1].jpg', { taken: TAKEN });
    await folder.file('a[1].dng', tiffHeader({ taken: TAKEN }));
    await folder.file('a[1].mov', movie());
    await folder.file('a[1].dng.xmp', xmpRated(1));
    await folder.file('a[1].jpg.json', takeoutJson());
    await folder.file('a[1].mp4', movie({ seconds: 600 }));
    await folder.photo('a1.jpg');
    expect(await folder.library.delete(['a[1].jpg'])).toEqual({ kind: 'done' });
    expect(await trashed()).toEqual(['a[1].dng', 'a[1].dng.xmp', 'a[1].jpg', 'a[1].jpg.json', 'a[1].mov']);
    expect(await folder.namesIn()).toEqual(['a1.jpg', 'a[1].mp4']);
    expect(await folder.library.imageFile('a[1].jpg')).toBeNull();
  });

  it('leaves a shared sidecar until its last photo goes, and then reads the empty folder as empty', async () => {
    const folder = await newFolder();
    await folder.photo('a.jpg');
    await folder.photo('a-edited.jpg');
    await folder.file('a.jpg.json', takeoutJson());
    await folder.library.list();
    await folder.library.delete(['a.jpg']);
    expect(await folder.namesIn()).toEqual(['a-edited.jpg', 'a.jpg.json']);
    await folder.library.delete(['a-edited.jpg']);
    expect(await folder.namesIn()).toEqual([]);
    expect(await folder.reopen().read(['a-edited.jpg'])).toEqual([]);
  });

  it("takes a photo's other names with it", async () => {
    const folder = await newFolder();
    await link(await folder.photo('a.jpg'), folder.at('b.jpg'));
    await symlink(folder.at('a.jpg'), folder.at('c.jpg'));
    await folder.library.delete(await folder.ids());
    expect(await trashed()).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  });

  it('never takes a file outside the folder, or a photo whose sidecar is damaged', async () => {
    const folder = await newFolder();
    const outside = await folder.photo('../outside.jpg');
    await symlink(outside, folder.at('link.jpg'));
    await symlink(folder.at('..'), folder.at('up'));
    await folder.photo('a.jpg');
    await folder.file('a.xmp', '<x:xmpm');
    const answer = await folder.library.delete(['link.jpg', 'a.jpg', '../outside.jpg', 'up/outside.jpg', outside, '']);
    expect(answer).toEqual({ kind: 'failed', cause: 'link.jpg is a link to a file outside the folder.' });
    expect(await folder.namesIn()).toEqual(['a.jpg', 'a.xmp', 'link.jpg', 'up']);
    expect(existsSync(outside)).toBe(true);
  });

  it('deletes nothing where there is no trash, and says so', async () => {
    const folder = await newFolder();
    await folder.photo('a.jpg');
    await writeAnyFile(trash, 'not a folder');
    expect(await folder.library.delete(['a.jpg'])).toEqual({
      kind: 'failed',
      cause: expect.stringContaining('trash is missing'),
    });
    expect(await folder.namesIn()).toEqual(['a.jpg']);
  });

  it('deletes many with progress, and leaves whole the one that the system will not move', async () => {
    const folder = await newFolder();
    const bytes = await smallPhoto({ taken: TAKEN });
    for (let i = 0; i < 120; i++) await folder.file(`${i}.jpg`, bytes);
    await folder.file('0.mov', movie());
    const { rename } = disk;
    vi.spyOn(disk, 'rename').mockImplementation((from, to) =>
      from === folder.at('0.jpg') ? Promise.reject(new Error('it is locked')) : rename(from, to),
    );
    const steps: Progress[] = [];
    const answer = await folder.library.delete(await folder.ids(), (step) => steps.push(step));
    expect(answer).toEqual({ kind: 'failed', cause: expect.stringContaining('0.jpg: it is locked.') });
    expect(await folder.namesIn()).toEqual(['0.jpg', '0.mov']);
    expect(await trashed()).toHaveLength(119);
    expect(steps.length).toBeGreaterThan(1);
    expect(steps.at(-1)).toEqual({ done: 119, total: 120 });
  });
});
