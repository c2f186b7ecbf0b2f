import { isSignature } from '../likeness/signature';
import type { JudgedPhoto } from '../model/analysis';
import type { Shot } from '../model/lookAlikes';
import type { PhotoRef } from '../model/photo';
import type { Work } from '../work/slices';
import { rankedByWhatTheyCarry } from './copyRank';
import { areSeparateCaptures, copyError } from './resaved';
import { SignatureIndex } from './signatureIndex';

const COMPARISONS_AT_ONCE = 64;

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

/** Takes the files that carry most first, so that every copy is compared with the very file that will be kept. */
export function* collapseCopies(photos: readonly JudgedPhoto[]): Work<Shot[]> {
  const shots: Shot[] = [];
  const byHash = new Map<string | null, CopySet>();
  const index = new SignatureIndex<CopySet>();
  let comparisons = 0;
  for (const judged of yield* rankedByWhatTheyCarry(photos)) {
    const { contentHash, signature } = judged.analysis;
    let set = byHash.get(contentHash);
    if (!set && isSignature(signature)) {
      const candidates = index.candidatesFor(judged);
      comparisons += candidates.length;
      set = closestOf(candidates, judged);
    }
    if (set) set.add(judged);
    else {
      set = new CopySet(judged);
      shots.push(set.shot);
      if (isSignature(signature)) index.add(judged, set);
    }
    if (contentHash !== null) byHash.set(contentHash, set);
    if (++comparisons >= COMPARISONS_AT_ONCE) {
      comparisons = 0;
      yield;
    }
  }
  return shots;
}
