import type { JudgedPhoto } from '../model/analysis';
import type { Shot } from '../model/lookAlikes';
import type { PhotoRef } from '../model/photo';
import { cached } from '../work/collections';
import { each, type Work } from '../work/slices';
import { rankedByWhatTheyCarry } from './copyRank';
import { areSeparateCaptures, copyError } from './resaved';
import { SignatureIndex } from './signatureIndex';

const COMPARISONS_AT_ONCE = 128;
const NO_COPIES: readonly JudgedPhoto[] = [];

class CopySet {
  readonly shot: { original: JudgedPhoto; copies: JudgedPhoto[] };
  /** The copies that say when they were taken, one for each way of saying it. The original may not say. */
  private witnesses: readonly PhotoRef[] = [];

  constructor(original: JudgedPhoto) {
    this.shot = { original, copies: [] };
  }

  add(copy: JudgedPhoto): void {
    this.shot.copies.push(copy);
    const { hasCameraTime, createdAt, utcOffset, burstId } = copy.photo;
    const saysTheSame = (known: PhotoRef): boolean =>
      known.createdAt === createdAt && known.utcOffset === utcOffset && known.burstId === burstId;
    if ((hasCameraTime || burstId !== null) && !this.witnesses.some(saysTheSame)) {
      this.witnesses = [...this.witnesses, copy.photo];
    }
  }

  errorOf(judged: JudgedPhoto): number {
    if (this.witnesses.some((witness) => areSeparateCaptures(witness, judged.photo))) return Infinity;
    return copyError(this.shot.original, judged);
  }
}

function closestOf(candidates: readonly CopySet[], judged: JudgedPhoto): CopySet | undefined {
  let closest: CopySet | undefined;
  let least = Infinity;
  for (const set of candidates) {
    const error = set.errorOf(judged);
    if (error < least) {
      closest = set;
      least = error;
    }
  }
  return closest;
}

/** `each`, for a `visit` that says how many other files it had to look at. */
function* eachCompared(photos: readonly JudgedPhoto[], visit: (judged: JudgedPhoto) => number): Work<void> {
  let comparisons = 0;
  for (const judged of photos) {
    comparisons += 1 + visit(judged);
    if (comparisons < COMPARISONS_AT_ONCE) continue;
    comparisons = 0;
    yield;
  }
}

/** The files that share a hash or a place in the index with another. Most do not, and need no ranking. */
function* suspectsAmong(photos: readonly JudgedPhoto[]): Work<Set<JudgedPhoto>> {
  const suspects = new Set<JudgedPhoto>();
  const byHash = new Map<string, JudgedPhoto>();
  const index = new SignatureIndex();
  yield* eachCompared(photos, (judged) => {
    const { contentHash } = judged.analysis;
    const twin = contentHash === null ? judged : cached(byHash, contentHash, () => judged);
    if (twin !== judged) suspects.add(twin).add(judged);
    const candidates = index.candidatesFor(judged);
    for (const candidate of candidates) suspects.add(candidate).add(judged);
    index.add(judged);
    return candidates.length;
  });
  return suspects;
}

/** Takes the files that carry most first, so that every copy is compared with the very file that will be kept. */
function* setsByOriginal(photos: readonly JudgedPhoto[]): Work<Map<JudgedPhoto, CopySet>> {
  const sets = new Map<JudgedPhoto, CopySet>();
  const byHash = new Map<string | null, CopySet>();
  const index = new SignatureIndex();
  yield* eachCompared(yield* rankedByWhatTheyCarry(photos), (judged) => {
    const { contentHash } = judged.analysis;
    const candidates = byHash.has(contentHash) ? [] : index.candidatesFor(judged).map((kept) => sets.get(kept)!);
    let set = byHash.get(contentHash) ?? closestOf(candidates, judged);
    if (set) set.add(judged);
    else {
      sets.set(judged, (set = new CopySet(judged)));
      index.add(judged);
    }
    if (contentHash !== null) byHash.set(contentHash, set);
    return candidates.length;
  });
  return sets;
}

/** The shots come in the order that their originals have in `photos`. */
export function* collapseCopies(photos: readonly JudgedPhoto[]): Work<Shot[]> {
  const suspects = yield* suspectsAmong(photos);
  const sets = yield* setsByOriginal([...suspects]);
  const shots: Shot[] = [];
  yield* each(photos, (judged) => {
    const shot = suspects.has(judged) ? sets.get(judged)?.shot : { original: judged, copies: NO_COPIES };
    if (shot) shots.push(shot);
  });
  return shots;
}
