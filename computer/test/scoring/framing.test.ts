import { qualityOf } from '@photo-cleaner/core/scoring/quality';
import { describe, expect, it } from 'vitest';
import { disc, garden, person, print, SCENES } from './drawings';
import { faceAt, shoot } from './shoot';

const portraitAt = (x: number, y: number) => shoot([garden() + person(x, y, 200)], { faces: [faceAt(x, y, 200)] });
const balloonAt = (x: number, y: number) =>
  shoot([SCENES.sky + disc(x, y, 110, '#d33') + print(x - 70, y - 65, 10, 5, 14, '#fe8')]);

describe('framing', () => {
  it.each([
    ['side', 40, 330],
    ['top', 500, 60],
    ['bottom', 500, 730],
  ])('makes a face cut off at the %s lose to the same shot well framed', async (_, x, y) => {
    const [cut, whole] = await Promise.all([portraitAt(x, y), portraitAt(500, 330)]);
    expect(cut.framing).toBeLessThan(whole.framing - 0.4);
    expect(qualityOf(cut)).toBeLessThan(qualityOf(whole));
  });

  it('notices one cut-off face in a group', async () => {
    const groupAt = (xs: number[]) => shoot([garden()], { faces: xs.map((x) => faceAt(x, 330, 140)) });
    const [cut, whole] = await Promise.all([groupAt([400, 700, 1000]), groupAt([212, 512, 812])]);
    expect(cut.framing).toBeLessThan(whole.framing - 0.4);
  });

  it.each([
    ['right', 930, 384],
    ['top', 512, 90],
  ])('makes a subject jammed against the %s edge lose to the same shot well framed', async (_, x, y) => {
    const [jammed, clear] = await Promise.all([balloonAt(x, y), balloonAt(512, 384)]);
    expect(jammed.framing).toBeLessThan(clear.framing - 0.15);
    expect(qualityOf(jammed)).toBeLessThan(qualityOf(clear));
  });

  it('likes a subject on a third as much as one in the middle', async () => {
    expect((await balloonAt(341, 256)).framing).toBe((await balloonAt(512, 384)).framing);
    expect((await portraitAt(683, 256)).framing).toBe((await portraitAt(512, 384)).framing);
  });
});
