import { SIGNATURE_LENGTH } from '../likeness/signature';
import type { JudgedPhoto } from '../model/analysis';
import type { Shot } from '../model/lookAlikes';
import { addTo } from '../work/collections';
import { each, sorted, type Work } from '../work/slices';
import { byWhatTheyCarry } from './copyRank';
import { areResavedCopies, areSeparateCaptures } from './resaved';
import { SignatureIndex } from './signatureIndex';

export function* collapseCopies(photos: readonly JudgedPhoto[]): Work<Shot[]> {
  const shots: { original: JudgedPhoto; copies: JudgedPhoto[] }[] = [];
  const byHash = new Map<string | null, typeof shots>();
  const index = new SignatureIndex<(typeof shots)[number]>();
  yield* each(yield* sorted(photos, (a, b) => byWhatTheyCarry(a.photo, b.photo)), (judged) => {
    const { contentHash, signature } = judged.analysis;
    const isSigned = signature.length === SIGNATURE_LENGTH;
    let shot =
      byHash.get(contentHash)?.[0] ??
      (isSigned ? index.candidatesFor(judged) : []).find(
        ({ original, copies }) =>
          areResavedCopies(original, judged) && !copies.some(({ photo }) => areSeparateCaptures(photo, judged.photo)),
      );
    if (shot) shot.copies.push(judged);
    else {
      shots.push((shot = { original: judged, copies: [] }));
      if (isSigned) index.add(judged, shot);
    }
    if (contentHash !== null) addTo(byHash, contentHash, shot);
  });
  return shots;
}
