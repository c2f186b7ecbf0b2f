import { fakeLibrary } from '../../../test/fakes/fakeLibrary';
import { fixtureAnalyzer, type ScoreFixture } from '../../../test/fakes/fixtureAnalyzer';
import { memoryCache, memoryStorage } from '../../../test/fakes/memory';
import { aPhoto, NOON } from '../../../test/fakes/photos';
import { survey } from '../../src/analysis/survey';
import { findClutter } from '../../src/cleanup/findClutter';
import { CATEGORIES } from '../../src/model/options';
import type { PhotoRef } from '../../src/model/photo';
import type { OpenSweep, SweepSetup } from '../../src/model/sweep';
import { createPicker } from '../../src/selection/picker';
import { NO_LIMITS } from '../../src/tier/limits';
import { atOnce } from '../../src/work/slices';

/** Photos with the same `bytes` are identical files. */
export type Sketch = Partial<PhotoRef> & { scores?: ScoreFixture[string]; bytes?: string };

/** Core's ports over a fake library of these photos, a second apart unless they say otherwise. */
export function aWorld(sketches: Record<string, Sketch>) {
  const entries = Object.entries(sketches);
  const fixture: ScoreFixture = Object.fromEntries(entries.map(([id, { scores = {} }]) => [id, scores]));
  const contents = Object.fromEntries(entries.map(([id, { bytes = id }]) => [id, bytes]));
  const photos = entries.map(([id, { scores, bytes, ...fields }], i) =>
    aPhoto(id, { createdAt: NOON + i * 1000, ...fields }),
  );
  const ports = {
    library: fakeLibrary(photos, { contents }),
    analyzer: fixtureAnalyzer(fixture),
    cache: memoryCache(),
    storage: memoryStorage(),
  };

  const sweep = (setup: Partial<SweepSetup> = {}, limits = NO_LIMITS) =>
    findClutter(
      { scope: 'all', fromDate: null, strictness: 'aggressive', categories: [...CATEGORIES], ...setup },
      ports,
      { limits },
    );
  const picker = async () => atOnce(createPicker(await survey((await ports.library.list()).photos, ports)));
  return { ...ports, fixture, sweep, picker };
}

export type World = ReturnType<typeof aWorld>;

/** Tries at one shot, named `scene1` and so on, each less sharp than the one before. */
export function retakes(scene: string, count: number, fields: Sketch = {}): Record<string, Sketch> {
  const tries = Array.from({ length: count }, (_, i) => [
    `${scene}${i + 1}`,
    { ...fields, scores: { scene, sharpness: 0.95 - i * 0.06 } },
  ]);
  return Object.fromEntries(tries);
}

export const itemsOf = ({ review }: OpenSweep) => review.sets.flatMap((set) => set.items);

export function proposalsOf(open: OpenSweep) {
  return Object.fromEntries(
    itemsOf(open).flatMap(({ assetId, proposal }) => (proposal ? [[assetId, proposal] as const] : [])),
  );
}
