import ExifReader, { type ExpandedTags } from 'exifreader';
import type { ImageFile } from '../../images/imageFile';
import { checkByteSize } from '../../images/limits';
import { exifFacts, type LooseTags } from './exif';
import type { Facts } from './facts';
import { compressedXmpOf } from './pngXmp';
import { exifPartsOfRaw } from './rawContainers';
import { readEnds, readRange } from './readRange';
import { parseXmp, xmpPacketsIn } from './xmp';

const SHORT_HEAD_BYTES = 64 * 1024;
const LONG_HEAD_BYTES = 1024 * 1024;
const MOST_BYTES_READ = 24 * 1024 * 1024;
const END_BYTES = 4 * 1024 * 1024;
const HELD_WHOLE = ['jpeg', 'webp', 'avif'] as const;

interface Header {
  bytes: Buffer;
  tags: ExpandedTags;
}

/** No tags at all where the format is unknown. */
function headerIn(bytes: Buffer): Header {
  const excludeTags = {
    xmp: true,
    icc: true,
    mpf: true,
    photoshop: true,
    makerNotes: true,
    thumbnail: true,
    composite: true,
  };
  try {
    return {
      bytes,
      tags: ExifReader.load(bytes, { expanded: true, includeOffsets: true, computed: true, excludeTags }),
    };
  } catch {
    return { bytes, tags: {} };
  }
}

function typeOf({ tags }: Header): string {
  return tags.file?.FileType?.value ?? 'unknown';
}

function isRawTiff({ bytes, tags }: Header): boolean {
  const { DNGVersion, SubfileType } = (tags.exif ?? {}) as LooseTags;
  const startsWithPreview = SubfileType?.value === 1;
  return DNGVersion !== undefined || startsWithPreview || bytes.toString('latin1', 8, 11) === 'CR\x02';
}

function formatOf(header: Header, isNamedRaw: boolean): ImageFile['format'] | undefined {
  const type = typeOf(header);
  if (type === 'heic') return 'heic';
  if (type === 'tiff') return isNamedRaw || isRawTiff(header) ? 'raw' : 'standard';
  if (['jpeg', 'png', 'webp', 'avif'].includes(type)) return 'standard';
  return isNamedRaw || exifPartsOfRaw(header.bytes) ? 'raw' : undefined;
}

/** Most files have all their metadata in the first few KB. PNG, WebP, TIFF and some HEIC may have it anywhere. */
async function completed(start: Header, path: string, size: number): Promise<Header> {
  const isComplete = ({ bytes, tags }: Header): boolean =>
    bytes.length >= size || tags.metadataRange?.complete === true;
  if (isComplete(start)) return start;
  if (typeOf(start) === 'jpeg') {
    const longer = headerIn(await readRange(path, 0, LONG_HEAD_BYTES));
    if (isComplete(longer)) return longer;
  }
  const isReadInOrder = ['jpeg', 'png'].includes(typeOf(start));
  if (size <= MOST_BYTES_READ || isReadInOrder)
    return headerIn(await readRange(path, 0, Math.min(size, MOST_BYTES_READ)));
  const { bytes, tags } = headerIn(await readEnds(path, size, END_BYTES));
  return { tags, bytes: Buffer.concat([bytes.subarray(0, END_BYTES), bytes.subarray(-END_BYTES)]) };
}

async function rawHeader(path: string): Promise<Header> {
  const bytes = await readRange(path, 0, LONG_HEAD_BYTES);
  const parts = (exifPartsOfRaw(bytes) ?? [bytes]).map((part) => headerIn(part).tags);
  return { bytes, tags: { exif: Object.assign({}, ...parts.map(({ exif }) => exif)), gps: parts[0]?.gps } };
}

function displayedSize(header: Header): Pick<Facts, 'width' | 'height'> {
  const { file, pngFile, exif } = header.tags;
  const width = (pngFile ?? file)?.['Image Width']?.value;
  const height = (pngFile ?? file)?.['Image Height']?.value;
  const isHeif = ['heic', 'avif'].includes(typeOf(header));
  const mayBeCropped = isHeif && header.bytes.includes('clap');
  if (!width || !height || mayBeCropped) return {};
  // These are turned by their container. Their EXIF orientation only repeats that.
  const isTurned = isHeif
    ? [90, 270].includes(Number(file?.Rotation?.value))
    : [5, 6, 7, 8].includes(Number(exif?.Orientation?.value));
  return isTurned ? { width: height, height: width } : { width, height };
}

async function xmpOf(header: Header): Promise<string> {
  return xmpPacketsIn(header.bytes) || (typeOf(header) === 'png' ? compressedXmpOf(header.bytes) : '');
}

/** Without a size where only the decoder can tell it. */
export async function readPictureFacts(path: string, size: number, isNamedRaw: boolean): Promise<Facts> {
  const start = headerIn(await readRange(path, 0, Math.min(size, SHORT_HEAD_BYTES)));
  const format = formatOf(start, isNamedRaw);
  checkByteSize(size, HELD_WHOLE.find((type) => type === typeOf(start)) ?? format ?? 'standard');
  if (!format) return { problem: 'The file is not a picture in a supported format.' };
  const header = await (format === 'raw' ? rawHeader(path) : completed(start, path, size));
  return { format, ...displayedSize(header), ...exifFacts(header.tags, parseXmp(await xmpOf(header))) };
}
