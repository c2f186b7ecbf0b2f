import { largestOf, type Size } from '../size';
import { PHOTOMETRIC_RGB, TAG } from '../tiffTags';

export interface RawHeader {
  /** As in EXIF, from 1 to 8. */
  orientation: number;
  /** Of the largest picture that the header describes, before it is turned. */
  size: Size;
  /** Whether the first picture is plain RGB, which any TIFF reader can show. */
  startsWithRgb: boolean;
}

type Directory = Map<number, number[]>;

const INTEGER_BYTES: Partial<Record<number, number>> = { 3: 2, 4: 4, 13: 4 };
const MOST_VALUES = 8;
const ENTRY_BYTES = 12;
const PANASONIC_TAG = { width: 2, height: 3 } as const;
const CR3_TIFF_BOX = 'CMT1';

function tiffIn(head: Buffer): Buffer | null {
  const isCr3 = head.toString('latin1', 4, 12) === 'ftypcrx ';
  const tiff = isCr3 ? head.subarray(head.indexOf(CR3_TIFF_BOX) + CR3_TIFF_BOX.length) : head;
  // Only the byte order is checked, since Olympus and Panasonic follow it with numbers of their own.
  return ['II', 'MM'].includes(tiff.toString('latin1', 0, 2)) ? tiff : null;
}

/** Zero past the end, so that a wild offset reads as an empty directory. */
function integerAt(tiff: Buffer, at: number, bytes: number): number {
  if (at + bytes > tiff.length) return 0;
  return tiff[0] === 0x49 ? tiff.readUIntLE(at, bytes) : tiff.readUIntBE(at, bytes);
}

function directoryAt(tiff: Buffer, start: number): Directory {
  const directory: Directory = new Map();
  const end = Math.min(start + integerAt(tiff, start, 2) * ENTRY_BYTES, tiff.length);
  for (let entry = start + 2; entry < end; entry += ENTRY_BYTES) {
    const bytes = INTEGER_BYTES[integerAt(tiff, entry + 2, 2)];
    if (!bytes) continue;
    const count = integerAt(tiff, entry + 4, 4);
    const at = count * bytes <= 4 ? entry + 8 : integerAt(tiff, entry + 8, 4);
    const values = Array.from({ length: Math.min(count, MOST_VALUES) }, (_, i) =>
      integerAt(tiff, at + i * bytes, bytes),
    );
    directory.set(integerAt(tiff, entry, 2), values);
  }
  return directory;
}

function sizeIn(directory: Directory): Size {
  const side = (name: keyof Size): number => (directory.get(TAG[name]) ?? directory.get(PANASONIC_TAG[name]))?.[0] ?? 0;
  return { width: side('width'), height: side('height') };
}

/** Null for a RAW that is not laid out as a TIFF, such as Fujifilm's, whose preview says how it is turned. */
export function rawHeaderIn(head: Buffer): RawHeader | null {
  const tiff = tiffIn(head);
  if (!tiff) return null;
  const first = directoryAt(tiff, integerAt(tiff, 4, 4));
  const others = (first.get(TAG.subDirectories) ?? []).map((start) => directoryAt(tiff, start));
  const orientation = first.get(TAG.orientation)?.[0] ?? 1;
  return {
    orientation: orientation >= 1 && orientation <= 8 ? orientation : 1,
    size: largestOf([first, ...others].map(sizeIn))!,
    startsWithRgb: first.get(TAG.photometric)?.[0] === PHOTOMETRIC_RGB,
  };
}
