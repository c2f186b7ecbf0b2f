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
  };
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
