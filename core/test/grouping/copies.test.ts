import { describe, expect, it } from 'vitest';
import { aJudgedPhoto, NOON, type FixedScores } from '../../../test/fakes/photos';
import { QUARTERS } from '../../src/likeness/signature';
import type { PhotoRef } from '../../src/model/photo';
import { DAY, HOUR } from '../../src/model/time';
import { noise, outline, setsOf, signatureOfPicture } from './support';

type Fields = Partial<PhotoRef>;

const signature = signatureOfPicture(1);
const file = (id: string, fields: Fields = {}, scores: FixedScores = {}) =>
  aJudgedPhoto(id, fields, { signature, ...scores });

const SMALL: Fields = { width: 1280, height: 960, byteSize: 200_000 };
const SENT: Fields = { ...SMALL, hasCameraTime: false, metadataCount: 0, createdAt: NOON + 90 * DAY };

describe('which copy is kept', () => {
  it.each<[string, Fields, Fields]>([
    ['a favorite over an edit', { isFavorite: true }, { mediaSubtype: ['edited'] }],
    ['an edit over a Live Photo', { mediaSubtype: ['edited'] }, { mediaSubtype: ['live'] }],
    ['a Live Photo over its still', { mediaSubtype: ['live'] }, { metadataCount: 9 }],
    ['a RAW pair over its JPEG', { mediaSubtype: ['raw'] }, { metadataCount: 9 }],
    ['pixels over a caption', {}, { ...SMALL, noteCount: 1 }],
    [
      'a plain name over a deeper folder',
      { albumIds: ['Trip'], fileName: 'a.jpg', noteCount: 0, byteSize: 3e6 },
      { albumIds: ['Old', 'Old/More'], fileName: 'a (1).jpg' },
    ],
    ['camera metadata over pixels', SMALL, { metadataCount: 1 }],
    ['pixels over albums', {}, { ...SMALL, albumIds: ['trip'] }],
    ['a HEIC over its larger export', { fileName: 'z.HEIC' }, { byteSize: 5e6, albumIds: ['exports'] }],
    ['albums over age', { ...SENT, albumIds: ['trip'] }, { ...SENT, createdAt: NOON }],
    ['age over a plain name', { ...SENT, createdAt: NOON, fileName: 'a long name.jpg' }, SENT],
    ['the plainer name', { fileName: 'IMG_1.jpg' }, { fileName: 'IMG_1 (1).jpg' }],
  ])('keeps %s', (_, keptFields, copyFields) => {
    const [kept, copy] = [file('kept', keptFields, { scene: 'one' }), file('copy', copyFields, { scene: 'one' })];
    expect(outline(copy, kept)).toEqual(['kept=copy']);
  });

  it('keeps the original over a sharpened export that scores higher', () => {
    expect(outline(file('export', SENT, { sharpness: 1 }), file('original'))).toEqual(['original=export']);
  });
});

describe('what is a copy', () => {
  const copiesAmong = (...photos: ReturnType<typeof file>[]) =>
    setsOf(photos).flatMap(({ shots }) => shots.flatMap(({ copies }) => copies.map(({ photo }) => photo.assetId)));
  const original = file('original', { createdAt: NOON + 420, utcOffset: 120 });

  it.each<[string, Fields]>([
    ['all its metadata', SENT],
    ['its sub-seconds', { ...SMALL, utcOffset: 120 }],
    ['its offset', { ...SMALL, createdAt: NOON + 2 * HOUR + 420 }],
  ])('finds an export that lost %s', (_, fields) => {
    expect(copiesAmong(original, file('export', fields))).toEqual(['export']);
  });

  it('suspects an export where a thumbnail is only roughly like it, but not where the picture is', () => {
    const rough = { signature: signature.map((level, i) => (i < QUARTERS ? level + 2 : level)), sharpness: 0.4 };
    const sent = file('export', SENT);
    expect(copiesAmong(file('heic', {}, { ...rough, preview: 'glance' }), sent)).toEqual(['export']);
    expect(copiesAmong(file('heic', {}, rough), sent)).toEqual([]);
  });

  it.each<[string, Fields, FixedScores]>([
    ['taken a second later', { ...SMALL, createdAt: NOON + 1420, utcOffset: 120 }, {}],
    ['taken later in the same second', { ...SMALL, createdAt: NOON + 720, utcOffset: 120 }, {}],
    ['of another shape', { ...SENT, height: 940 }, {}],
    ['that is much softer', SENT, { sharpness: 0.3 }],
  ])('does not take a photo %s for one', (_, fields, scores) => {
    expect(copiesAmong(original, file('other', fields, scores))).toEqual([]);
  });

  it('does not take tripod shots of one second for copies', () => {
    expect(copiesAmong(file('a'), file('b', { byteSize: 2_040_000 }))).toEqual([]);
  });

  it('does not take frames of a burst for copies', () => {
    expect(copiesAmong(file('a', { burstId: 'x' }), file('b', { burstId: 'x', byteSize: 1e6 }))).toEqual([]);
  });

  it('does not give up a sent photo with open eyes for a blink', () => {
    expect(copiesAmong(file('blink', {}, { eyesOpen: 0.1 }), file('sent', SENT, { eyesOpen: 0.9 }))).toEqual([]);
  });

  it('does not join two captures through a favorite copy that has no date', () => {
    const later = file('b', { createdAt: NOON + 5000 });
    expect(copiesAmong(file('sent', { ...SENT, isFavorite: true }), file('a'), later)).toEqual(['a']);
  });

  it.each<[string, Fields, FixedScores]>([
    ['screenshots', { mediaSubtype: ['screenshot'] }, {}],
    ['scanned pages', { hasCameraTime: false }, { content: 'page' }],
    ['nearly black frames', {}, { content: 'nearBlack' }],
    ['blank frames', {}, { content: 'blank' }],
    ['photos with no signature', {}, { signature: new Uint8Array() }],
  ])('does not take %s that look alike for copies', (_, fields, scores) => {
    expect(copiesAmong(file('a', fields, scores), file('b', { ...SENT, ...fields }, scores))).toEqual([]);
  });

  it('finds the sent copy of a photographed page', () => {
    expect(copiesAmong(file('a', {}, { content: 'page' }), file('b', SENT, { content: 'page' }))).toEqual(['b']);
  });

  it.each<[string, number, Fields]>([
    ['night photos', 200, {}],
    ['screenshots', 300, { mediaSubtype: ['screenshot'] }],
  ])('finds a sent copy among hundreds of %s of the same brightness', (_, count, fields) => {
    const dark = (seed: number) => ({
      signature: Uint8Array.from(noise(seed, signature.length), (value) => 40 * value).fill(20, 0, QUARTERS),
    });
    const others = Array.from({ length: count }, (_, i) =>
      file(`other ${i}`, { ...fields, createdAt: NOON - (i + 1) * DAY }, dark(i + 1)),
    );
    expect(copiesAmong(...others, file('last', {}, dark(0)), file('sent', SENT, dark(0)))).toEqual(['sent']);
  });

  it('finds identical files whatever they show', () => {
    const screenshot = (id: string) => aJudgedPhoto(id, { mediaSubtype: ['screenshot'] }, { contentHash: 'same' });
    expect(copiesAmong(screenshot('b'), screenshot('a'))).toEqual(['b']);
  });

  it('finds a copy that came out one level brighter or darker, at any brightness', () => {
    for (let level = 0; level < 8; level++) {
      const [dark, light] = [level, level + 1].map((lift) => ({
        signature: signature.map((value) => (value >> 1) + lift),
      }));
      expect(copiesAmong(file('a', {}, dark), file('b', SENT, light))).toEqual(['b']);
      expect(copiesAmong(file('a', {}, light), file('b', SENT, dark))).toEqual(['b']);
    }
  });
});
