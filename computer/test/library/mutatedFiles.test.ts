import { parseOffset, parseWallTime } from '@photo-cleaner/core/model/cameraClock';
import type { Listing } from '@photo-cleaner/core/ports';
import { expect, it } from 'vitest';
import { parseAppleMakerNote } from '../../src/library/metadata/appleMakerNote';
import { exifPartsOfRaw } from '../../src/library/metadata/rawContainers';
import { parseTakeoutSidecar, parseXmpSidecar } from '../../src/library/metadata/sidecar';
import { seededRandom, takeoutJson, xmpRated } from '../support/photoFiles';
import { appleMakerNote, box, iPhoneJpeg, movie } from './appleFiles';
import { LIVE_ID, newFolder, smallPhoto, TAKEN } from './folder';

/** Each has a few of its first `reach` bytes changed, and one in four is also cut short. */
function mutantsOf(original: string | Buffer, count: number, reach = Infinity) {
  const random = seededRandom(original.length);
  const upTo = (limit: number) => Math.floor(random() * limit);
  return Array.from({ length: count }, () => {
    const bytes = Buffer.from(original);
    for (let changes = 1 + upTo(6); changes > 0; changes--) {
      bytes[upTo(Math.min(bytes.length, reach))] = [0, 0xff, upTo(13), 0x30 + upTo(10), upTo(256)][upTo(5)]!;
    }
    return upTo(4) === 0 ? bytes.subarray(0, upTo(bytes.length)) : bytes;
  });
}

const isSoundTime = (time = 0) => Math.abs(new Date(time).getUTCFullYear() - 2000) <= 1000;

function expectSound({ photos, videos, skipped }: Listing, fileCount: number) {
  expect(photos.length + videos.length + skipped.length).toBe(fileCount);
  for (const { createdAt, utcOffset, location } of [...photos, ...videos]) {
    expect(createdAt).toSatisfy(isSoundTime);
    expect(Math.abs(utcOffset)).toBeLessThan(15 * 60);
    expect(Math.abs(location?.lat ?? 0)).toBeLessThanOrEqual(90);
  }
  for (const { width, height } of photos) expect(width * height).toBeGreaterThan(0);
  for (const { cause } of skipped) expect(cause).toMatch(/^Th(e|is) .*\.$/);
}

const tagged = { taken: TAKEN, gps: { lat: 38.7, lon: -9.1 }, gpsTime: '2024-05-01T09:00:00', rating: 5 };

it.each([
  ['JPEG', () => smallPhoto(tagged)],
  ['PNG', () => smallPhoto({ ...tagged, format: 'png' })],
  ['iPhone JPEG', () => iPhoneJpeg({ liveId: LIVE_ID })],
])('lists a damaged %s with sound values, or skips it with a sentence', async (_, make) => {
  const folder = await newFolder();
  const mutants = mutantsOf(await make(), 150, 700);
  await Promise.all(mutants.map((bytes, i) => folder.file(`${i}.jpg`, bytes)));
  expectSound(await folder.library.list(), mutants.length);
});

it('lists every damaged video', async () => {
  const folder = await newFolder();
  const mutants = mutantsOf(movie({ liveId: LIVE_ID }), 300);
  await Promise.all(mutants.map((bytes, i) => folder.file(`${i}.mov`, bytes)));
  const listing = await folder.library.list();
  expect(listing.skipped).toEqual([]);
  expectSound(listing, mutants.length);
});

it('gets a plain id or none from a damaged maker note', () => {
  for (const note of mutantsOf(appleMakerNote({ burstId: LIVE_ID, liveId: LIVE_ID }), 3000)) {
    expect(parseAppleMakerNote(note).burstId ?? 'none').toMatch(/^[\w-]{4,64}$/);
  }
});

it('gets a real time or none from a damaged date', () => {
  for (const text of mutantsOf('2024:05:01 10:00:00.25+05:45', 3000).map(String)) {
    expect(parseWallTime(text)).toSatisfy(isSoundTime);
    expect(Math.abs(parseOffset(text) ?? 0)).toBeLessThan(15 * 60);
  }
});

it('does not fail on a damaged RAW header', () => {
  const canon = Buffer.concat([box('ftyp', Buffer.from('crx ')), box('CMT1', Buffer.from('II*\0'))]);
  for (const head of ['FUJIFILMCCD-RAW'.padEnd(90), 'IIRO\x08\0\0\0', canon].flatMap((one) => mutantsOf(one, 500))) {
    expect(() => exifPartsOfRaw(head)).not.toThrow();
  }
});

it.each([
  ['XMP', xmpRated(5), ':Rating="5"', parseXmpSidecar],
  ['Takeout', takeoutJson({ isStarred: true, lat: 38.7, lon: -9.1 }), '"favorited":true', parseTakeoutSidecar],
])('never loses the favorite that a damaged %s sidecar holds', (_, original, mark, parse) => {
  const cutOff = Array.from(original, (_, length) => original.slice(0, length));
  for (const text of [...cutOff, ...mutantsOf(original, 3000).map(String)]) {
    const { isFavorite, problem, instant, lat = 0 } = parse(text);
    expect(instant).toSatisfy(isSoundTime);
    expect(Math.abs(lat)).toBeLessThanOrEqual(90);
    if (text.includes(mark) || original.startsWith(text)) expect(isFavorite || problem).toBeTruthy();
  }
});
