import { expect, it } from 'vitest';
import { NEAR_DISTANCE, wholePrintDistance } from '../../src/likeness/distance';
import { fromVisionPrint, visionDistance } from '../../src/likeness/visionPrint';
import { noise, signatureOfPicture } from './support';

function direction(seed: number) {
  const values = noise(seed, 768).map((value) => value - 0.5);
  const length = Math.hypot(...values);
  return values.map((value) => value / length);
}

/** A photo of this picture whose Vision print lies `gap` from that of the first photo. */
function photoAt(gap: number, picture: number) {
  const away = direction(10 + picture);
  const values = Float32Array.from(direction(1), (value, i) => value + gap * away[i]!);
  return { featurePrint: fromVisionPrint(values), signature: signatureOfPicture(picture) };
}

const gapBetween = wholePrintDistance({ estimate: Infinity, gap: Infinity });

it.each([0.2, 0.35, 0.7, 1.2])("keeps Vision's distance of %d to within 15%", (gap) => {
  for (let picture = 1; picture <= 10; picture++) {
    const kept = gapBetween(photoAt(0, 1).featurePrint, photoAt(gap, picture).featurePrint);
    expect(Math.abs(kept / gap - 1)).toBeLessThan(0.15);
  }
});

it.each([
  ['groups a retake', 0.25, 1, true],
  ['groups a shaken retake whose print has drifted', 0.45, 1, true],
  ['keeps apart another view of the same subject', 0.28, 2, false],
  ['keeps apart another subject in the same layout', 0.8, 1, false],
])('%s on the phone', (_, gap, picture, isNear) => {
  expect(visionDistance(photoAt(0, 1), photoAt(gap, picture)) < NEAR_DISTANCE).toBe(isNear);
});
