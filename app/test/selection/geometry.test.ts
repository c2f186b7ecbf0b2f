import { describe, expect, it } from '@jest/globals';
import { detentOf, DETENTS_PER_TURN, detentsUpTo } from '../../src/features/selection/dial/detents';
import { fitIn, isStackedLarger, magnifiedAt, panned, WHOLE } from '../../src/features/viewer/zoomGeometry';

describe('the dial', () => {
  it('clicks at every size up to 100, and rests in the middle of a stop', () => {
    const detents = detentsUpTo(100);
    expect([...new Set(detents)]).toEqual(Array.from({ length: 100 }, (_, i) => i + 1));
    const rest = detentOf(20, detents);
    expect(detents.slice(rest - 2, rest + 3)).toEqual([19, 20, 20, 20, 21]);
  });

  it.each([1, 10, 137, 5_000])('ends at exactly %i photos, within seven turns', (total) => {
    const detents = detentsUpTo(total);
    expect(detents.at(-1)).toBe(total);
    expect(detents.length).toBeLessThan(7 * DETENTS_PER_TURN);
  });
});

describe('the viewer', () => {
  const landscape = { width: 4000, height: 3000 };
  const fit = fitIn({ width: 400, height: 300 }, landscape);

  it('zooms about the finger', () => {
    expect(magnifiedAt(WHOLE, 2, { x: 100, y: 150 }, fit)).toEqual({ scale: 2, x: 0.375, y: 0.5 });
  });

  it('pans no further than the edge of the photo', () => {
    expect(panned({ ...WHOLE, scale: 2 }, { x: 9999, y: -9999 }, fit)).toEqual({ scale: 2, x: 0.25, y: 0.75 });
  });

  it('stacks two frames only where that shows them larger', () => {
    expect(isStackedLarger({ width: 390, height: 650 }, landscape, 40)).toBe(true);
    expect(isStackedLarger({ width: 1180, height: 650 }, landscape, 40)).toBe(false);
    expect(isStackedLarger({ width: 1180, height: 650 }, { width: 8000, height: 2000 }, 40)).toBe(true);
  });
});
