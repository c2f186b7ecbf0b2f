import { NEAR_DISTANCE } from '../likeness/distance';
import type { JudgedPhoto } from '../model/analysis';
import { hasSubtype } from '../model/photo';
import { MINUTE } from '../model/time';
import type { Distance } from '../ports';
import { each, sorted, type Work } from '../work/slices';
import { bestFirst, type Entrant } from './shotRank';

type NearSet = [best: Entrant, ...others: Entrant[]];

const NEAR_MS = 10 * MINUTE;

/** A shoot is cut into stretches of this many shots, each with the sets whose best lies in it. */
const STRETCH = 8;
/** With more shots than this within ten minutes on one side, comparing all with all would take quadratic time. */
const CROWD = 640;
/** In a crowd, a shot is compared with about this many sets, the nearest in capture order. */
const SETS_IN_A_CROWD = 8;
const COMPARISONS_AT_ONCE = 12;

/** Screenshots, pages and dark or blank frames look alike while holding different things. */
export function canBeARetake({ photo, analysis }: JudgedPhoto): boolean {
  return analysis.content === 'scene' && !hasSubtype(photo, 'screenshot');
}

/** Shots in capture order, with no pause of over ten minutes, and the sets that they have formed so far. */
class Shoot {
  private readonly stretches: NearSet[][];

  constructor(private readonly entrants: readonly Entrant[]) {
    this.stretches = Array.from({ length: Math.ceil(entrants.length / STRETCH) }, () => []);
  }

  add(position: number, set: NearSet): void {
    this.stretches[Math.floor(position / STRETCH)]!.push(set);
  }

  /** The sets whose best was taken within ten minutes of the shot at this position. */
  setsAround(position: number): NearSet[] {
    const { entrants, stretches } = this;
    const { time } = entrants[position]!;
    const isInTime = (entrant: Entrant): boolean => Math.abs(entrant.time - time) <= NEAR_MS;
    const reaches = (at: number): boolean => at >= 0 && at < entrants.length && isInTime(entrants[at]!);
    const isCrowded = reaches(position - CROWD) || reaches(position + CROWD);

    const home = Math.floor(position / STRETCH);
    const sets = stretches[home]!.slice();
    for (let step = 1; step <= CROWD / STRETCH; step++) {
      const goesBack = reaches((home - step + 1) * STRETCH - 1);
      const goesOn = reaches((home + step) * STRETCH);
      if (goesBack) sets.push(...stretches[home - step]!);
      if (goesOn) sets.push(...stretches[home + step]!);
      if (!(goesBack || goesOn) || (isCrowded && sets.length >= SETS_IN_A_CROWD)) break;
    }
    return sets.filter((set) => isInTime(set[0]));
  }
}

/** Takes shots best first. Each joins the set whose best it is most like, or starts one, so likeness never chains. */
function* addSetsOfShoot(entrants: readonly Entrant[], distance: Distance, sets: NearSet[]): Work<void> {
  const shoot = new Shoot(entrants);
  const positions: number[] = [];
  yield* each(entrants, (_, position) => positions.push(position));
  let steps = 0;
  for (const position of yield* sorted(positions, (a, b) => bestFirst(entrants[a]!, entrants[b]!))) {
    const entrant = entrants[position]!;
    let nearest: NearSet | undefined;
    let least = NEAR_DISTANCE;
    for (const set of shoot.setsAround(position)) {
      const gap = distance(set[0].shot.original.analysis, entrant.shot.original.analysis, least);
      if (gap < least) {
        nearest = set;
        least = gap;
      }
      if (++steps % COMPARISONS_AT_ONCE === 0) yield;
    }
    if (nearest) nearest.push(entrant);
    else {
      const set: NearSet = [entrant];
      sets.push(set);
      shoot.add(position, set);
    }
    if (++steps % COMPARISONS_AT_ONCE === 0) yield;
  }
}

/** From shots in capture order. A shot that is like no other is a set of one. */
export function* nearSets(entrants: readonly Entrant[], distance: Distance): Work<NearSet[]> {
  const sets: NearSet[] = [];
  for (let start = 0, end = 1; end <= entrants.length; end++) {
    if (end < entrants.length && entrants[end]!.time - entrants[end - 1]!.time <= NEAR_MS) continue;
    yield* addSetsOfShoot(entrants.slice(start, end), distance, sets);
    start = end;
  }
  return sets;
}
