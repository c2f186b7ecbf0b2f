import type { ByteCache } from '@photo-cleaner/core/ports';
import { join } from 'node:path';
import { type FileState, type NamedFile, stateOf } from './diskFile';
import { cachedFacts, factsOfFailure } from './factsCache';
import type { Facts } from './metadata/facts';
import { readPictureFacts } from './metadata/picture';
import { parseTakeoutSidecar, parseXmpSidecar, readSidecarText } from './metadata/sidecar';
import { readVideoFacts } from './metadata/video';

export interface ReadFile extends NamedFile {
  state: FileState;
  facts: Facts;
}

export interface Disk {
  root: string;
  cache: ByteCache;
}

const UNKNOWN_STATE: FileState = { size: 0, modifiedAt: 0, changedAt: 0, identity: '', hasHardLinks: false };

async function readFacts(path: string, { kind, state }: ReadFile): Promise<Facts> {
  switch (kind) {
    case 'picture':
    case 'raw':
      return readPictureFacts(path, state.size, kind === 'raw');
    case 'video':
      return readVideoFacts(path, state.size);
    case 'xmp':
      return parseXmpSidecar(await readSidecarText(path));
    case 'json':
      return parseTakeoutSidecar(await readSidecarText(path));
    case 'aae':
      return {};
  }
}

/** By path. A file that can't be read has facts that say why. */
export async function readFiles({ root, cache }: Disk, named: readonly NamedFile[]): Promise<Map<string, ReadFile>> {
  const files = await Promise.all(
    named.map(({ path, name, kind, isSymlink }) =>
      stateOf(join(root, path)).then(
        (state): ReadFile => ({ path, name, kind, isSymlink, state, facts: {} }),
        (error): ReadFile => ({ path, name, kind, isSymlink, state: UNKNOWN_STATE, facts: factsOfFailure(error) }),
      ),
    ),
  );
  const present = files.filter(({ facts }) => !facts.problem);
  const facts = await cachedFacts(cache, 'file', present, (file) => readFacts(join(root, file.path), file));
  present.forEach((file, i) => (file.facts = facts[i]!));
  return new Map(files.map((file) => [file.path, file]));
}

/** Asks the decoder for the size of those pictures whose metadata gave none. */
export async function addMissingSizes({ root, cache }: Disk, files: readonly ReadFile[]): Promise<void> {
  const unsized = files.filter(({ facts }) => facts.format && !facts.width);
  const sizes = await cachedFacts(cache, 'size', unsized, async ({ path, facts }) => {
    // The decoders take longer to load than most listings take.
    const { displaySize } = await import('../images/displaySize');
    return displaySize({ path: join(root, path), format: facts.format! });
  });
  unsized.forEach((file, i) => Object.assign(file.facts, sizes[i]));
}
