import { judgeFaces } from '@photo-cleaner/core/scoring/eyes';
import sharp, { type Sharp } from 'sharp';
import { expect, it, vi } from 'vitest';
import { measureFaces } from '../src/analyzer/faces/measureFaces';
import { drawFace, type FaceLook } from '../src/sample/drawFace';

const person = (look: FaceLook, x = 800, y = 500, width = 320, degrees = 0) =>
  `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${width / 100})">${drawFace(look)}</g>`;

const photoOf = (...things: string[]) =>
  sharp(
    Buffer.from(`<svg width="1600" height="1200"><path d="M0 0H1600V1200H0Z" fill="#8db8d6"/>${things.join('')}</svg>`),
  );

async function look(photo: Sharp) {
  const jpeg = await photo.jpeg({ quality: 90 }).toBuffer();
  const decode = async (side: number) => {
    const resized = sharp(jpeg).resize(side, side, { fit: 'inside', withoutEnlargement: true });
    const { data, info } = await resized.raw().toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  };
  const closer = vi.fn(decode);
  return { ...judgeFaces(await measureFaces(await decode(512), closer)), decodesAgain: closer.mock.calls.length };
}

it('starts the models without a word, and leaves no globals behind', async () => {
  const spies = (['log', 'warn', 'error'] as const).map((level) => vi.spyOn(console, level));
  await look(photoOf(person({ eyes: 'open' })));
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  expect(['self', 'importScripts'].filter((name) => name in globalThis)).toEqual([]);
});

it.each(['#f4cfb4', '#b97a52', '#7a4a30'])('tells open from closed eyes on skin of %s', async (skin) => {
  expect(await look(photoOf(person({ eyes: 'open', skin })))).toMatchObject({ eyesOpen: 1, decodesAgain: 0 });
  expect((await look(photoOf(person({ eyes: 'closed', skin })))).eyesOpen).toBeLessThan(0.2);
});

it.each(['#f4cfb4', '#4a2c1c'])('finds a dim face in black and white, on skin of %s', async (skin) => {
  const dim = photoOf(person({ eyes: 'closed', skin })).modulate({ saturation: 0, brightness: 0.6 });
  expect((await look(dim)).faces).toHaveLength(1);
});

it('judges a tilted head', async () => {
  expect((await look(photoOf(person({ eyes: 'open' }, 800, 500, 320, 25)))).eyesOpen).toBe(1);
  expect((await look(photoOf(person({ eyes: 'closed' }, 800, 500, 320, -25)))).eyesOpen).toBeLessThan(0.2);
});

it('points at the one who blinks in a crowd of 30, decoding again only once', async () => {
  const crowd = Array.from({ length: 30 }, (_, i) =>
    person({ eyes: i === 12 ? 'closed' : 'open' }, 125 + 150 * (i % 10), 400 + 180 * Math.floor(i / 10), 75),
  );
  const { faces, decodesAgain } = await look(photoOf(...crowd));
  const blinking = faces.filter(({ eyesOpen }) => eyesOpen !== null && eyesOpen < 0.3);
  expect(faces).toHaveLength(30);
  expect(blinking.map(({ box }) => [box.x + box.width / 2, box.y + box.height / 2])).toEqual([
    [expect.closeTo(425 / 1600, 1.5), expect.closeTo(580 / 1200, 1.5)],
  ]);
  expect(decodesAgain).toBe(1);
});

it('spends no second decode on a passer-by who blinks', async () => {
  const seen = await look(photoOf(person({ eyes: 'open' }), person({ eyes: 'closed' }, 300, 400, 100)));
  expect(seen).toMatchObject({ eyesOpen: 1, faces: [{ eyesOpen: 1 }], decodesAgain: 0 });
});

const smeared = (deviations: string) =>
  photoOf(
    `<filter id="smear" x="-0.3" width="1.6"><feGaussianBlur stdDeviation="${deviations}"/></filter>`,
    `<g filter="url(#smear)">${person({ eyes: 'closed' })}</g>`,
  );

it.each([
  ['sunglasses', () => photoOf(person({ eyes: 'sunglasses' }))],
  ['a face out of focus', () => smeared('16')],
  ['a shaken face', () => smeared('18 1')],
])('leaves the eyes unknown for %s', async (_, photo) => {
  expect((await look(photo())).faces).toMatchObject([{ eyesOpen: null }]);
});

it('shows that a face is cut off by the edge', async () => {
  const { faces } = await look(photoOf(person({ eyes: 'open' }, 110)));
  expect(faces[0]?.box.x).toBeLessThan(0);
});

it('sees no face in a house with two windows and a door', async () => {
  const house = `<path d="M550 900V450L800 250L1050 450V900Z" fill="#e3ac88"/>
    <path d="M620 520h110v70H620ZM870 520h110v70H870ZM740 740h120v160H740Z" fill="#24140f"/>`;
  expect(await look(photoOf(house))).toEqual({ eyesOpen: null, faces: [], decodesAgain: 0 });
});

it.each([
  [1, 1],
  [512, 2],
  [2, 512],
])('sees no face in a picture of %i by %i pixels', async (width, height) => {
  const { faces } = await look(sharp({ create: { width, height, channels: 3, background: 'tan' } }));
  expect(faces).toEqual([]);
});
