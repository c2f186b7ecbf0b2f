import { join } from 'node:path';
import { ensureSampleLibrary } from '../../sample/sampleLibrary';
import { dataFolders } from '../../workspace';
import { withProgressBar } from '../progressBar';

/** Draws the sample library unless it is there, and gives its folder. */
export async function sampleFolder(dataDir: string | undefined): Promise<string> {
  const folder = join(dataFolders(dataDir).data, 'Sample library');
  await withProgressBar((bar) =>
    ensureSampleLibrary(folder, (progress) => bar.show('Drawing sample photos', progress)),
  );
  return folder;
}
