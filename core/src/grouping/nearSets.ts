import { NEAR_DISTANCE } from '../likeness/distance';
import type { Shot } from '../model/lookAlikes';
import { inCaptureOrder } from '../model/photo';
import type { Distance } from '../ports';
import { each, sorted, type Work } from '../work/slices';
import { NEAR_MS } from './retakes';

export type Shots = [Shot, ...Shot[]];

/** The timeline is cut into stretches of this many shots, each with the sets whose best lies in it. */
const STRETCH = 16;
/** With more shots than this within ten minutes on one side, comparing all with all would take quadratic time. */
const CROWD = 640;
/** In a crowd, a shot is compared with about this many sets, the nearest in capture order. */
const SETS_IN_A_CROWD = 16;
const COMPARISONS_AT_ONCE = 16;

class Timeline {
  private readonly stretches: (Shots[] | undefined)[];

  constructor(private readonly times: Float64Array) {
    this.stretches = new Array<undefined>(Math.ceil(times.length / STRETCH)).fill(undefined);
  }

  add(position: number, set: Shots): void {
    (this.stretches[Math.floor(position / STRETCH)] ??= []).push(set);
  }

  /** The sets whose best was taken within ten minutes of the shot at this position. */
  setsAround(position: number): Shots[] {
    const { times } = this;
    const time = times[position]!;
    const isInTime = (at: number): boolean => at >= 0 && at < times.length && Math.abs(times[at]! - time) <= NEAR_MS;
    const sets: Shots[] = [];
    const collect = (stretch: number): void =>
      this.stretches[stretch]?.forEach((set) => {
        if (Math.abs(set[0].original.photo.createdAt - time) <= NEAR_MS) sets.push(set);
      });

    const isCrowded = isInTime(position - CROWD) || isInTime(position + CROWD);
    const home = Math.floor(position / STRETCH);
    collect(home);
    for (let step = 1; step <= CROWD / STRETCH; step++) {
      const goesBack = isInTime((home - step + 1) * STRETCH - 1);
      const goesOn = isInTime((home + step) * STRETCH);
      if (goesBack) collect(home - step);
      if (goesOn) collect(home + step);
      if (!(goesBack || goesOn) || (isCrowded && sets.length >= SETS_IN_A_CROWD)) break;
    }
    return sets;
  }
}

/** Takes shots best first. Each joins the set whose best it is most like, or starts one, so likeness never chains. */
export function* nearSets(ranked: readonly Shot[], distance: Distance): Work<Shots[]> {
  const ranks: number[] = [];
  yield* each(ranked, (_, rank) => ranks.push(rank));
  const inTime = yield* sorted(ranks, (a, b) => inCaptureOrder(ranked[a]!.original.photo, ranked[b]!.original.photo));
  const positions = new Uint32Array(ranked.length);
  const times = new Float64Array(ranked.length);
  yield* each(inTime, (rank, position) => {
    positions[rank] = position;
    times[position] = ranked[rank]!.original.photo.createdAt;
  });

  const timeline = new Timeline(times);
  const sets: Shots[] = [];
  let steps = 0;
  for (let rank = 0; rank < ranked.length; rank++) {
    const shot = ranked[rank]!;
    let nearest: Shots | undefined;
    let least = NEAR_DISTANCE;
    for (const set of timeline.setsAround(positions[rank]!)) {
      const gap = distance(set[0].original.analysis, shot.original.analysis);
      if (gap < least) {
        nearest = set;
        least = gap;
      }
      if (++steps % COMPARISONS_AT_ONCE === 0) yield;
    }
    if (nearest) nearest.push(shot);
    else {
      const set: Shots = [shot];
      sets.push(set);
      timeline.add(positions[rank]!, set);
    }
    if (++steps % COMPARISONS_AT_ONCE === 0) yield;
  }
  return sets;
}
