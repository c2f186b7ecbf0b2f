import { BLURRY_BELOW } from '@photo-cleaner/core/cleanup/flaws';
import { isThumbnailEnough } from '@photo-cleaner/core/scoring/glance';
import { qualityOf } from '@photo-cleaner/core/scoring/quality';
import { describe, expect, it } from 'vitest';
import { disc, garden, person, print, SCENES } from './drawings';
import { faceAt, shoot } from './shoot';

const softGarden = { art: garden(), blur: 9 };
const sitter = person(500, 330, 240);
const portrait = { faces: [faceAt(500, 330, 240)] };

describe('sharpness', () => {
  it('falls with every step of blur, among sharp frames too', async () => {
    const frames = await Promise.all([0, 0.7, 1.2, 2, 3, 6].map((blur, i) => shoot([{ art: garden(7 * i), blur }])));
    frames.slice(1).forEach((frame, i) => {
      expect(frame.sharpness).toBeLessThan(frames[i]!.sharpness);
      expect(qualityOf(frame)).toBeLessThan(qualityOf(frames[i]!));
    });
    expect(frames[2]!.sharpness).toBeGreaterThan(BLURRY_BELOW.aggressive);
    expect(frames.at(-1)!.sharpness).toBeLessThan(BLURRY_BELOW.conservative);
  });

  it.each([0, 22, 90, 135])('finds a photo shaken at %i degrees', async (degrees) => {
    const { sharpness } = await shoot([{ art: garden(), shake: 26, degrees }]);
    expect(sharpness).toBeLessThan(BLURRY_BELOW.balanced);
  });

  it.each([
    ['bottom right', 740, 700],
    ['top left', 30, 30],
  ])('is not saved by a crisp date stamp at the %s', async (_, x, y) => {
    const { sharpness } = await shoot([{ art: garden(), shake: 26 }, print(x, y, 15, 2, 17, '#fb3')]);
    expect(sharpness).toBeLessThan(BLURRY_BELOW.balanced);
  });

  it.each([0, 6])('is about the same at any resolution, with a blur of %i', async (blur) => {
    const frames = await Promise.all([320, 480, 1024, 1600].map((side) => shoot([{ art: garden(), blur }], { side })));
    const scores = frames.map(({ sharpness }) => sharpness);
    expect(Math.max(...scores) - Math.min(...scores)).toBeLessThan(0.1);
  });
});

describe('a portrait', () => {
  it('is sharp when the face is, on a soft background', async () => {
    expect((await shoot([softGarden, sitter], portrait)).sharpness).toBeGreaterThan(0.5);
  });

  it('is sharp when a dark face is, in the shade', async () => {
    const { sharpness } = await shoot([garden(), person(500, 330, 240, '#4a2c1e')], { ...portrait, gain: 0.4 });
    expect(sharpness).toBeGreaterThan(0.5);
  });

  it('is blurry when the focus fell on the background', async () => {
    const { sharpness } = await shoot([garden(), { art: sitter, blur: 6 }], portrait);
    expect(sharpness).toBeLessThan(BLURRY_BELOW.balanced);
  });

  it('is not blurry when one of two people is sharp', async () => {
    const layers = [garden(), { art: person(320, 330, 220), blur: 6 }, person(720, 330, 200)];
    const { sharpness } = await shoot(layers, { faces: [faceAt(320, 330, 220), faceAt(720, 330, 200)] });
    expect(sharpness).toBeGreaterThan(0.5);
  });

  it('is not blurry when a soft face holds up something sharp', async () => {
    const medal = disc(760, 420, 130, '#eb4') + print(670, 340, 12, 6, 15, '#420');
    const { sharpness } = await shoot([{ art: garden() + sitter, blur: 7 }, medal], portrait);
    expect(sharpness).toBeGreaterThan(BLURRY_BELOW.aggressive);
  });

  it('with open eyes beats a slightly sharper blink', async () => {
    const blink = await shoot([garden() + sitter], { faces: [faceAt(500, 330, 240, 'closed')] });
    const open = await shoot([{ art: garden() + sitter, blur: 1 }], portrait);
    expect(open.sharpness).toBeLessThan(blink.sharpness);
    expect(qualityOf(open)).toBeGreaterThan(qualityOf(blink));
  });
});

describe('a glance at a thumbnail', () => {
  it.each([
    [true, 'a sharp scene', [garden()], {}],
    [true, 'open eyes', [garden() + sitter], portrait],
    [false, 'a slightly soft scene', [{ art: garden(), blur: 2.5 }], {}],
    [false, 'a nearly black frame', [garden()], { gain: 0.04 }],
    [false, 'fog', [SCENES.fog], {}],
    [false, 'a blink', [garden() + sitter], { faces: [faceAt(500, 330, 240, 'closed')] }],
    [false, 'eyes that it cannot make out', [garden() + sitter], { faces: [faceAt(500, 330, 240, 'untraced')] }],
  ])('is enough (%s) for %s', async (isEnough, _, layers, camera) => {
    expect(isThumbnailEnough(await shoot(layers, { ...camera, side: 320 }))).toBe(isEnough);
  });
});
