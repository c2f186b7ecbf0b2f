import type { Distance } from '../ports';
import { CHANCE_ALIGNMENT } from './alignment';
import { checkedByAlignment, NEAR_DISTANCE, printFrom, wholePrintDistance } from './distance';

/** Beyond this, the estimate is not wrong enough to hide a retake. */
const WORTH_ALIGNING_BELOW = 0.65;
/** Above anything that unrelated photos were seen to reach. */
const SURE_ALIGNMENT = 12;
/** Vision's print drifts when a frame is shaken, so pictures that surely line up may be this far apart. */
const SHAKEN_GAP = 0.55;

const gapWorthAligning = wholePrintDistance({ estimate: WORTH_ALIGNING_BELOW, gap: SHAKEN_GAP });

/** From revision 2 of Vision's feature print: 768 numbers, of unit length. Its distances are kept as they are. */
export function fromVisionPrint(values: Float32Array): Int8Array {
  return printFrom([values], { scale: 1, plainness: 0 });
}

/** Vision tells what a photo shows, so two views of one subject must also line up to be tries at the same shot. */
export const visionDistance: Distance = (a, b) => {
  const gap = gapWorthAligning(a.featurePrint, b.featurePrint);
  if (gap === Infinity) return gap;
  return checkedByAlignment(gap, a, b, gap < NEAR_DISTANCE ? CHANCE_ALIGNMENT : SURE_ALIGNMENT);
};
