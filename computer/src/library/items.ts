import { compareText } from '@photo-cleaner/core/model/photo';
import type { OnProgress } from '@photo-cleaner/core/ports';
import { inBatches } from '@photo-cleaner/core/work/collections';
import type { Family } from './families';
import { isAppleEdit } from './fileNames';
import { pairUp } from './pairing';
import { addMissingSizes, type Disk, type ReadFile, readFiles } from './readFiles';

export interface Sidecar {
  file: ReadFile;
  describes: readonly string[];
}

/** The files of one photo or video. */
export interface Item {
  /** Its path is the id. */
  main: ReadFile;
  shown: ReadFile;
  /** Pictures and videos, `main` first. */
  media: ReadFile[];
  /** Also those that it shares with other items. */
  sidecars: Sidecar[];
  /** The same photo at other paths. */
  links: Item[];
}

const FAMILIES_AT_ONCE = 500;

function itemsOf(family: Family, files: ReadonlyMap<string, ReadFile>): Item[] {
  const sidecars = family.sidecars
    .map(({ file, describes }) => ({ file: files.get(file.path)!, describes }))
    .filter(({ file }) => !file.facts.isForeign);
  return pairUp(family.media.map(({ path }) => files.get(path)!)).map((media) => ({
    main: media[0],
    shown: media.find(({ kind, name }) => kind === 'picture' && isAppleEdit(name)) ?? media[0],
    media,
    sidecars: sidecars.filter(({ describes }) => media.some(({ path }) => describes.includes(path))),
    links: [],
  }));
}

function realAndWholeFirst(a: Item, b: Item): number {
  return (
    Number(a.main.isSymlink) - Number(b.main.isSymlink) ||
    b.media.length - a.media.length ||
    compareText(a.main.path, b.main.path)
  );
}

function joinLinks(items: Item[]): Item[] {
  const owners = new Map<string, Item>();
  return items.sort(realAndWholeFirst).filter((item) => {
    const owner = owners.get(item.main.state.identity);
    if (owner) owner.links.push(item);
    else for (const { state, path } of item.media) owners.set(state.identity || path, item);
    return !owner;
  });
}

export async function readItems(disk: Disk, families: readonly Family[], onProgress?: OnProgress): Promise<Item[]> {
  const items: Item[] = [];
  let done = 0;
  for (const batch of inBatches(families, FAMILIES_AT_ONCE)) {
    const named = batch.flatMap(({ media, sidecars }) => [...media, ...sidecars.map(({ file }) => file)]);
    const files = await readFiles(disk, named);
    const found = batch.flatMap((family) => itemsOf(family, files));
    await addMissingSizes(
      disk,
      found.map(({ shown }) => shown),
    );
    items.push(...found);
    done += batch.length;
    onProgress?.({ done, total: families.length });
  }
  return joinLinks(items);
}

export function withLinks(item: Item): Item[] {
  return [item, ...item.links];
}

/** Its sidecars that describe nothing but pictures and videos that pass the test. */
export function sidecarsOnlyOf(item: Item, isIncluded: (path: string) => boolean): ReadFile[] {
  return item.sidecars.filter(({ describes }) => describes.every(isIncluded)).map(({ file }) => file);
}

/** Without the sidecars that it shares. */
export function ownFiles(item: Item): ReadFile[] {
  return [...item.media, ...sidecarsOnlyOf(item, (path) => item.media.some((file) => file.path === path))];
}

function sidecarProblemOf(item: Item): string | undefined {
  for (const { sidecars } of withLinks(item)) {
    const broken = sidecars.find(({ file }) => file.facts.problem)?.file;
    if (broken) return `The sidecar ${broken.name} may mark a favorite, but can't be used. ${broken.facts.problem}`;
  }
  return undefined;
}

export function whyUndeletable(item: Item): string | undefined {
  // A symbolic link names a photo only where the file itself is not in the library.
  return item.main.isSymlink ? `${item.main.path} is a link to a file outside the folder.` : sidecarProblemOf(item);
}

export function whySkipped(item: Item): string | undefined {
  return item.shown.facts.problem ?? sidecarProblemOf(item);
}
