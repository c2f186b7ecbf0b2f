import { BLURRY_BELOW } from '@photo-cleaner/core/cleanup/flaws';
import { isFailed } from '@photo-cleaner/core/scoring/quality';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../support/photoFiles';
import { disc, garden, glow, ground, print, SCENES } from './drawings';
import { faceAt, scoresOf, shoot } from './shoot';

describe('a failed photo', () => {
  it.each([
    ['a lens cap', 'nearBlack', ground('#040404'), {}],
    ['a noisy black frame', 'nearBlack', ground('#0c0c0c'), { noise: 16 }],
    ['a scene with almost no light', 'nearBlack', garden(), { gain: 0.05 }],
    ['a pocket', 'pocket', ground('#1a1512') + glow(900, 100, 600, '#6a5545'), { noise: 8 }],
    ['a pocket with light leaking in', 'nearBlack', ground('#050404') + glow(1024, 700, 260, '#dcb'), { noise: 6 }],
    ['a finger on the lens', 'pocket', ground('#701008') + glow(300, 300, 700, '#f04a20'), {}],
    ['a white frame', 'blownOut', ground('#fff', '#f8f8f4'), {}],
    ['a scene with far too much light', 'blownOut', garden(), { gain: 6 }],
  ])('is found in %s', async (_, content, art, camera) => {
    const scores = await shoot([art], camera);
    expect(scores.content).toBe(content);
    expect(isFailed(scores)).toBe(true);
  });

  it.each([
    ['a plain sky', SCENES.sky],
    ['soft clouds', SCENES.clouds],
    ['the sky at dusk', SCENES.dusk],
    ['the moon through a soft lens', { art: SCENES.moon, blur: 3 }],
    ['a far moon in a corner', SCENES.farMoon],
    ['faint stars', SCENES.stars],
    ['fireworks', SCENES.fireworks],
    ['a street at night', SCENES.nightStreet],
    ['snow', SCENES.snow],
    ['trees in fog', { art: SCENES.fog, blur: 4 }],
    ['a silhouette at sunset', SCENES.silhouette],
    ['a pale thing on a white ground', ground('#fff') + disc(512, 384, 170, '#fd6')],
    ['a scan with one line of faint print', ground('#fff') + print(100, 100, 40, 1, 10, '#777')],
  ])('is not found, nor blur, in %s', async (_, layer) => {
    const scores = await shoot([layer]);
    expect(isFailed(scores)).toBe(false);
    expect(scores.sharpness).toBeGreaterThanOrEqual(BLURRY_BELOW.aggressive);
  });
});

describe('what a frame holds', () => {
  it.each([
    ['letter', 'page'],
    ['receipt', 'page'],
    ['sky', 'blank'],
    ['snow', 'scene'],
    ['fog', 'scene'],
    ['moon', 'scene'],
    ['fireworks', 'scene'],
  ] as const)('takes the %s for a %s', async (name, content) => {
    expect((await shoot([SCENES[name]])).content).toBe(content);
  });
});

it('prefers a well exposed shot to the same one too dark or too bright', async () => {
  const [dark, right, bright] = await Promise.all([0.3, 1, 2.6].map((gain) => shoot([garden()], { gain })));
  expect(right!.exposure).toBeGreaterThan(Math.max(dark!.exposure, bright!.exposure) + 0.2);
});

it('scores a picture of any shape from 0 to 1', () => {
  const length = fc.oneof(fc.integer({ min: 1, max: 40 }), fc.constant(512));
  const pictures = fc.record({ width: length, height: length, levels: fc.nat(255), hasFace: fc.boolean() });
  fc.assert(
    fc.property(pictures, ({ width, height, levels, hasFace }) => {
      const random = seededRandom(levels);
      const data = new Uint8Array(3 * width * height).map(() => levels * random());
      const { sharpness, framing, exposure } = scoresOf({ data, width, height }, hasFace ? [faceAt(90, 300, 400)] : []);
      return [sharpness, framing, exposure].every((value) => value >= 0 && value <= 1);
    }),
    { seed: 1, numRuns: 150, examples: [[{ width: 1, height: 1, levels: 0, hasFace: false }]] },
  );
});
