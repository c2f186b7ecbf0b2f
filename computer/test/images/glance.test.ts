import { expect, it, vi } from 'vitest';
import { analyzeImage } from '../../src/analyzer/analyzeImage';
import { decodeTile } from '../../src/images/heic/tiles';
import { openImage } from '../../src/images/openImage';
import { fileOf, heicFixture } from './quarters';

vi.mock('../../src/images/heic/tiles', { spy: true });

async function looksAt(name: string) {
  const file = await fileOf(await heicFixture(name), 'heic');
  const close = await analyzeImage(await openImage(file), 'close');
  vi.mocked(decodeTile).mockClear();
  const quick = await analyzeImage(await openImage(file), 'quick');
  return { close, quick, tilesDecoded: vi.mocked(decodeTile).mock.calls.length };
}

it('sees that a HEIC is sharp, and a small face has its eyes open, from a few of its 48 tiles', async () => {
  const { quick, close, tilesDecoded } = await looksAt('tiled-with-small-face');
  expect(quick).toMatchObject({ preview: 'glance', eyesOpen: 1 });
  expect(Math.abs(quick.sharpness - close.sharpness)).toBeLessThan(0.2);
  expect(tilesDecoded).toBeLessThan(8);
});

it('finds a blink that is too small for the thumbnail', async () => {
  expect((await looksAt('tiled-with-small-blink')).quick).toMatchObject({ preview: 'full', eyesOpen: 0 });
});

it.each(['soft-with-crisp-thumbnail', 'tiled-soft-with-crisp-thumbnail'])('finds the blur in %s', async (name) => {
  const { quick, close } = await looksAt(name);
  expect(quick).toEqual(close);
  expect(quick.sharpness).toBeLessThan(0.2);
});
