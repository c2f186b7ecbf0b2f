import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Item } from './items';

const FIVE_STARS = `<?xml version="1.0" encoding="UTF-8"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description rdf:about="" xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:Rating="5"/>
  </rdf:RDF>
</x:xmpmeta>
`;

/** Tells other programs of a favorite. The mark is remembered anyway, so a read-only or full drive is no failure. */
export async function writeRatingSidecar(root: string, { main, sidecars }: Item): Promise<void> {
  if (sidecars.some(({ file }) => file.kind === 'xmp')) return;
  const path = join(root, `${main.path}.xmp`);
  try {
    await writeFile(path, FIVE_STARS, { flag: 'wx' });
  } catch (error) {
    const isHalfWritten = (error as NodeJS.ErrnoException).syscall !== 'open';
    if (isHalfWritten) await rm(path, { force: true });
  }
}
