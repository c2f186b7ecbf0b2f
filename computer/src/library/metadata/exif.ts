import { offsetBetween, parseOffset, parseWallTime } from '@photo-cleaner/core/model/cameraClock';
import type { MediaSubtype } from '@photo-cleaner/core/model/photo';
import { placeAt } from '@photo-cleaner/core/model/place';
import type { ExpandedTags } from 'exifreader';
import { parseAppleMakerNote } from './appleMakerNote';
import { type Facts, isFavoriteRating } from './facts';

const CAMERA_TAGS = [
  'Make',
  'Model',
  'LensModel',
  'DateTimeOriginal',
  'OffsetTimeOriginal',
  'ExposureTime',
  'FNumber',
  'ISOSpeedRatings',
  'FocalLength',
  'GPSLatitude',
  'MakerNote',
];
const NOTE_TAGS = ['ImageDescription', 'Artist', 'Copyright', 'UserComment', 'XPTitle', 'XPComment', 'XPKeywords'];
const IPTC_NOTE_TAGS = ['Object Name', 'Headline', 'Caption/Abstract', 'Keywords', 'By-line', 'Copyright Notice'];

/** Apple's values of the CustomRendered tag. */
const RENDERINGS: Record<number, MediaSubtype> = { 2: 'hdr', 3: 'hdr', 6: 'panorama', 7: 'portrait', 8: 'portrait' };

/** A file may give any tag any type, whatever the standard says. */
export type LooseTags = Record<string, { value?: unknown; computed?: unknown } | undefined>;

function countIn(tags: object, names: readonly string[]): number {
  return names.filter((name) => name in tags).length;
}

function textOf(tags: LooseTags, name: string): string {
  const value = tags[name]?.value;
  return Array.isArray(value) && typeof value[0] === 'string' ? value[0].trim() : '';
}

function bytesOf(tags: LooseTags, name: string): Buffer {
  const value = tags[name]?.value;
  return Array.isArray(value) || value instanceof Uint8Array
    ? Buffer.from(new Uint8Array(value).buffer)
    : Buffer.alloc(0);
}

function timeOf(tags: LooseTags, which: 'Original' | 'Digitized'): Pick<Facts, 'wallTime' | 'utcOffset'> | undefined {
  const wallTime = parseWallTime(`${textOf(tags, `DateTime${which}`)}.${textOf(tags, `SubSecTime${which}`)}`);
  if (wallTime === undefined) return undefined;
  const stated = parseOffset(textOf(tags, `OffsetTime${which}`));
  return { wallTime, utcOffset: stated ?? offsetBetween(wallTime, gpsInstantOf(tags)) };
}

function gpsInstantOf(tags: LooseTags): number | undefined {
  const midnight = parseWallTime(`${textOf(tags, 'GPSDateStamp')} 00:00`);
  const time = tags.GPSTimeStamp?.computed;
  if (midnight === undefined || !Array.isArray(time)) return undefined;
  return midnight + (time[0] * 3600 + time[1] * 60 + Number(time[2])) * 1000;
}

/** The EXIF data's facts, with those of the file's XMP where EXIF is silent. */
export function exifFacts({ exif, gps, iptc = {} }: ExpandedTags, xmp: Facts): Facts {
  const tags = (exif ?? {}) as LooseTags;
  const isScreenshot = bytesOf(tags, 'UserComment').includes('Screenshot');
  return {
    ...xmp,
    ...(timeOf(tags, 'Original') ?? timeOf(tags, 'Digitized')),
    ...placeAt(gps?.Latitude, gps?.Longitude),
    ...parseAppleMakerNote(bytesOf(tags, 'MakerNote')),
    metadataCount: countIn(tags, CAMERA_TAGS),
    noteCount: countIn(tags, NOTE_TAGS) + countIn(iptc, IPTC_NOTE_TAGS) + (xmp.noteCount ?? 0),
    isFavorite: xmp.isFavorite || isFavoriteRating(Number(tags.Rating?.value)),
    subtype: isScreenshot ? 'screenshot' : (xmp.subtype ?? RENDERINGS[Number(tags.CustomRendered?.value)]),
  };
}
