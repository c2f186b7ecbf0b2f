import { printDistance } from '../likeness/distance';
import type { JudgedPhoto } from '../model/analysis';
import type { Work } from '../work/slices';

/** Photos this far apart have nothing in common, and one that is farther still is no more novel. */
const WHOLLY_NEW_AT = 0.8;
/** A table of all pairs takes this many bytes, squared. */
const MOST_TABLED = 2_500;
const UNKNOWN = 0;
const LEVELS = 255;

/** How unlike the candidates are, by their indexes. It remembers each pair, so that the slider need not measure again. */
export interface NoveltyTable {
  /** From 0 to 1: the distance from this candidate to the nearest of `chosen`, starting at its index `from`. */
  against(candidate: number, chosen: readonly number[], from: number): number;
  fill(): Work<void>;
}

export function noveltyTable(candidates: readonly JudgedPhoto[]): NoveltyTable {
  const prints = candidates.map(({ analysis }) => analysis.featurePrint);
  const tabled = Math.min(prints.length, MOST_TABLED);
  const levels = new Uint8Array(tabled * tabled);

  function measure(a: number, b: number): number {
    const level = Math.max(1, Math.round(LEVELS * Math.min(1, printDistance(prints[a]!, prints[b]!) / WHOLLY_NEW_AT)));
    if (a < tabled && b < tabled) levels[a * tabled + b] = levels[b * tabled + a] = level;
    return level;
  }

  return {
    against(candidate, chosen, from) {
      const known = levels.subarray(candidate * tabled, (candidate + 1) * tabled);
      let nearest = LEVELS;
      for (let i = from, end = chosen.length; i < end; i++) {
        const level = known[chosen[i]!] || measure(candidate, chosen[i]!);
        if (level < nearest) nearest = level;
      }
      return nearest / LEVELS;
    },
    *fill() {
      for (let a = 1; a < tabled; a++) {
        for (let b = 0; b < a; b++) if (levels[a * tabled + b] === UNKNOWN) measure(a, b);
        yield;
      }
    },
  };
}
