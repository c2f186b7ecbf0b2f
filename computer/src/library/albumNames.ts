import { familyNameOf, isIgnoredFolder, stemOf } from './fileNames';
import type { Item } from './items';
import type { ReadFile } from './readFiles';

/** Of four bytes at most, which keeps a name under the 255 bytes that drives allow. */
const LONGEST_NAME_CHARACTERS = 60;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** One folder's name that every system takes and that a listing will find. */
export function folderNameFor(albumName: string): string {
  const plain = albumName
    .normalize()
    .replace(/[\p{Cc}\p{Cs}\s/\\:*?"<>|]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const name = [...plain]
    .slice(0, LONGEST_NAME_CHARACTERS)
    .join('')
    .replace(/[. ]+$/, '');
  if (name === '') return 'Album';
  return isIgnoredFolder(name) || RESERVED_ON_WINDOWS.test(name) ? `${name.replaceAll('.', ' ')} album` : name;
}

function numbered(name: string, stemLength: number, count: number): string {
  const at = Math.min(stemLength, stemOf(name).length);
  return count === 1 ? name : `${name.slice(0, at)} ${count}${name.slice(at)}`;
}

function namesOf({ main, media, sidecars }: Item, count: number): [string, ReadFile][] {
  return [...media, ...sidecars.map(({ file }) => file)].map((file) => {
    const extendsMainName = file.kind === 'xmp' || file.kind === 'json';
    return [numbered(file.name, extendsMainName ? stemOf(main.name).length : Infinity, count), file];
  });
}

/** Files by their name in one flat folder. Where names meet, all files of a photo take the same number. */
export function copyNamesOf(items: readonly Item[]): Map<string, ReadFile> {
  const copies = new Map<string, ReadFile>();
  const takenFamilies = new Set<string>();
  const lastCounts = new Map<string, number>();
  const isFree = ([name]: [string, ReadFile]): boolean => !takenFamilies.has(familyNameOf(name));
  for (const item of items) {
    let count = lastCounts.get(item.main.name) ?? 1;
    while (!namesOf(item, count).every(isFree)) count++;
    lastCounts.set(item.main.name, count);
    for (const [name, file] of namesOf(item, count)) {
      copies.set(name, file);
      takenFamilies.add(familyNameOf(name));
    }
  }
  return copies;
}
