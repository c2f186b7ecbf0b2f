import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { analyzerContract } from '../../../test/contracts/analyzerContract';
import { libraryContract } from '../../../test/contracts/libraryContract';
import { cacheContract, storageContract } from '../../../test/contracts/storageContract';
import { fileCache } from '../../src/storage/fileCache';
import { fileStorage } from '../../src/storage/fileStorage';
import { dataFolders, openWorkspace } from '../../src/workspace';
import { photoBytes, writeAnyFile, writePhoto } from '../support/photoFiles';
import { aTestComputer, filesIn, writeTrip } from '../support/smallLibrary';

async function aWorkspace() {
  const { photos, dataDir, env } = aTestComputer();
  vi.stubEnv('XDG_DATA_HOME', env.XDG_DATA_HOME);
  await writeTrip(photos, { days: 2 });
  const workspace = await openWorkspace(photos, dataFolders(dataDir), expect.unreachable);
  onTestFinished(workspace.analyzer.close);
  return workspace;
}

describe('the folder library', () => {
  libraryContract(it, async () => {
    const { library, root } = await aWorkspace();
    return {
      library,
      twins: ['day1.jpg', 'day1 copy.jpg'],
      other: 'day2.jpg',
      deleteElsewhere: (id) => rmSync(join(root, id)),
      cutOff: () => renameSync(root, `${root} unplugged`),
    };
  });
});

describe("the computer's analyser", () => {
  analyzerContract(it, async () => {
    const { analyzer, root } = await aWorkspace();
    await writePhoto(join(root, 'retake.jpg'), { scene: 1, blur: 2 });
    await writeAnyFile(join(root, 'cut.jpg'), (await photoBytes()).subarray(0, 9000));
    return { analyzer, retakes: ['day1.jpg', 'retake.jpg'], unlike: 'day2.jpg', broken: 'cut.jpg' };
  });
});

describe('storage in files', () => storageContract(it, () => fileStorage(aTestComputer().dataDir)));

describe('the cache in files', () => {
  cacheContract(it, () => fileCache(aTestComputer().dataDir, expect.unreachable));

  it('keeps what two programs wrote at once, through the merging of their files', async () => {
    const { dataDir } = aTestComputer();
    const open = () => fileCache(dataDir, expect.unreachable);
    const [writers, keys] = [[open(), open()], Array.from({ length: 60 }, (_, i) => String(i))];
    for (const key of keys) await writers[+key % 2].putMany([[key, Uint8Array.of(+key)]]);
    for (const reader of [open(), open()]) expect((await reader.getMany(keys)).map(String)).toEqual(keys);
    expect(Object.keys(filesIn(dataDir))).toHaveLength(1);
  });
});
