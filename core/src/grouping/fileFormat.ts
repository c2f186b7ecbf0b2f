import type { PhotoRef } from '../model/photo';

const OTHER_SPELLINGS = new Map([
  ['jpeg', 'jpg'],
  ['heif', 'heic'],
  ['hif', 'heic'],
  ['tiff', 'tif'],
]);

export function formatOf({ fileName }: PhotoRef): string {
  const dot = fileName.lastIndexOf('.');
  const extension = dot < 0 ? '' : fileName.slice(dot + 1).toLowerCase();
  return OTHER_SPELLINGS.get(extension) ?? extension;
}
