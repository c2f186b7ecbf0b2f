import { parseOffset, parseWallTime } from '@photo-cleaner/core/model/cameraClock';
import { type Facts, isFavoriteRating } from './facts';

/** As an attribute or an element, under any prefix. */
function property(name: string): RegExp {
  return new RegExp(`[:<]${name}(?:\\s*=\\s*["']|(?:\\s[^<>]{0,200})?>)([^<"']{1,200})`, 'g');
}

const RATING = property('Rating');
const HOLDS_VIDEO = property('(?:MotionPhoto|MicroVideo)');
const TAKEN = property('DateTimeOriginal');
const CREATED = property('DateCreated');
const NOTE = /(?<=:)(title|description|subject|creator|rights|Rating|Label|Regions|PersonInImage)(?=[\s=>])/g;
const LIGHTROOM_CROP = property('HasCrop');
const LIGHTROOM_SLIDER = property('(?:(?:Exposure|Contrast|Highlights|Shadows|Whites|Blacks|Clarity)2012|Vibrance)');
const DARKTABLE_HISTORY = property('history_current_hash');
const DARKTABLE_DEFAULT_HISTORY = property('history_(?:basic|auto)_hash');

function valuesOf(pattern: RegExp, xmp: string): string[] {
  return Array.from(xmp.matchAll(pattern), (match) => match[1]!.trim());
}

function subtypeOf(xmp: string): Facts['subtype'] {
  if (/:UserComment[^/]{0,200}[>"]Screenshot[<"]/.test(xmp)) return 'screenshot';
  return valuesOf(HOLDS_VIDEO, xmp).includes('1') ? 'live' : undefined;
}

/** An XML parser would take longer than the rest of a listing, and lose the rating of a malformed packet. */
export function parseXmp(xmp: string): Facts {
  const taken = valuesOf(TAKEN, xmp)[0] ?? valuesOf(CREATED, xmp)[0] ?? '';
  return {
    isFavorite: valuesOf(RATING, xmp).map(parseFloat).some(isFavoriteRating),
    wallTime: parseWallTime(taken),
    utcOffset: parseOffset(taken),
    subtype: subtypeOf(xmp),
    noteCount: new Set(xmp.match(NOTE)).size,
  };
}

/** These editors write their settings for every photo that they import, so only a change from the defaults counts. */
export function holdsEdits(xmp: string): boolean {
  return (
    valuesOf(LIGHTROOM_CROP, xmp).includes('True') ||
    valuesOf(LIGHTROOM_SLIDER, xmp).some(Number) ||
    valuesOf(DARKTABLE_HISTORY, xmp).some((hash) => !valuesOf(DARKTABLE_DEFAULT_HISTORY, xmp).includes(hash))
  );
}

export const LONGEST_PACKET = 4_000_000;

/** Formats store their packets as plain text, so that they can be found without knowing the format. */
export function xmpPacketsIn(bytes: Buffer): string {
  let packets = '';
  for (let start = bytes.indexOf('<rdf:RDF'); start >= 0 && packets.length < LONGEST_PACKET;) {
    const close = bytes.indexOf('</rdf:RDF>', start);
    const end = Math.min(close < 0 ? bytes.length : close, start + LONGEST_PACKET);
    packets += bytes.toString('latin1', start, end);
    start = bytes.indexOf('<rdf:RDF', end);
  }
  return packets;
}
