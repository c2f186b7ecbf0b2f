import type { Survey } from '../analysis/survey';
import type { JudgedPhoto } from '../model/analysis';
import { photosIn, type LookAlikeSet } from '../model/lookAlikes';
import type { AssetId } from '../model/photo';
import type { Choice } from '../model/selection';
import { cached } from '../work/collections';
import { each, type Work } from '../work/slices';
import { momentsOf, type Moment } from './moments';
import { noveltyTable } from './novelty';
import { applyPins } from './pins';
import { storyOrder } from './storyOrder';
import { leadOf, tiersOf } from './tiers';
import { weightedOrder } from './weightedOrder';

const DIVERSITY_OF_MIX = { best: 0, balanced: 50, story: null } as const;
const COMPARED_ON_OPENING = 1_000;

export interface Candidate {
  judged: JudgedPhoto;
  set: LookAlikeSet;
  /** Its place in capture order. */
  index: number;
  /** Its place by quality alone, if it leads its set. */
  rank?: number;
  isBestOfItsMoment?: boolean;
}

/** Picks from one source, again and again. It keeps each order that it has worked out. */
export interface Picker {
  /** In capture order. */
  photos: readonly JudgedPhoto[];
  /** How many can be picked before look-alikes, screenshots or failed shots have to fill in. */
  distinctCount: number;
  find(id: AssetId): Candidate | undefined;
  /** In capture order. More than `size` only where the pinned-in photos outnumber it. */
  pick(choice: Choice): AssetId[];
  /** Optional work after which `pick` is quick for this choice, and for any choice among 1,000 photos. */
  prepare(choice: Choice): Work<void>;
  /** Optional work for idle time, which does the same for a larger source. */
  warmUp(): Work<void>;
}

/** The weight of novelty, from 0 to 100, or null for a story. */
export function diversityOf({ mix, diversity }: Pick<Choice, 'mix' | 'diversity'>): number | null {
  return diversity ?? DIVERSITY_OF_MIX[mix];
}

/** Can be walked many times, while its source is walked once, and no further than is asked. */
function replayable<Item>(source: Iterator<Item>): Iterable<Item> {
  const seen: Item[] = [];
  return {
    *[Symbol.iterator]() {
      for (let i = 0; ; i++) {
        if (i === seen.length) {
          const step = source.next();
          if (step.done) return;
          seen.push(step.value);
        }
        yield seen[i]!;
      }
    },
  };
}

export function* createPicker({ photos, sets }: Pick<Survey, 'photos' | 'sets'>): Work<Picker> {
  const { leads, runnersUp, lastResorts, copies } = yield* tiersOf(sets);
  const novelty = yield* noveltyTable(leads);
  const moments = yield* momentsOf(photos);
  const setOf = new Map<JudgedPhoto, LookAlikeSet>();
  yield* each(sets, (set) => photosIn(set).forEach((judged) => setOf.set(judged, set)));
  const candidates = new Map<AssetId, Candidate>();
  yield* each(photos, (judged, index) => {
    candidates.set(judged.photo.assetId, { judged, set: setOf.get(judged)!, index });
  });
  const momentsSeen = new Set<Moment | undefined>();
  yield* each(leads, (lead, rank) => {
    Object.assign(candidates.get(lead.photo.assetId)!, {
      rank,
      isBestOfItsMoment: !momentsSeen.has(moments.get(lead)),
    });
    momentsSeen.add(moments.get(lead));
  });
  const orders = new Map<number | null, Iterable<JudgedPhoto>>();

  function* wholeOrder(diversity: number | null): Generator<JudgedPhoto> {
    if (diversity === null) yield* storyOrder(leads, moments);
    else yield* diversity === 0 ? leads : weightedOrder(leads, novelty, diversity / 100);
    for (const tier of [runnersUp, lastResorts, copies]) yield* tier;
  }

  function orderFor(choice: Choice): Iterable<JudgedPhoto> {
    const diversity = diversityOf(choice);
    return cached(orders, diversity, () => replayable(wholeOrder(diversity)));
  }

  const present = (ids: readonly AssetId[]): Set<JudgedPhoto> =>
    new Set(ids.flatMap((id) => candidates.get(id)?.judged ?? []));

  return {
    photos,
    distinctCount: leads.length,
    find: (id) => candidates.get(id),
    pick(choice) {
      const pins = { pinnedIn: present(choice.pinnedIn), pinnedOut: present(choice.pinnedOut) };
      const chosen = applyPins(orderFor(choice), choice.size, pins, (judged) => leadOf(setOf.get(judged)!));
      const indexes = Uint32Array.from(chosen, ({ photo }) => candidates.get(photo.assetId)!.index).sort();
      return Array.from(indexes, (index) => photos[index]!.photo.assetId);
    },
    *prepare(choice) {
      yield* novelty.fill(COMPARED_ON_OPENING);
      const order = orderFor(choice)[Symbol.iterator]();
      for (let count = 0; count < choice.size && !order.next().done; count++) yield;
    },
    warmUp: () => novelty.fill(leads.length),
  };
}
