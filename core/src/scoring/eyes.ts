import type { Face } from '../model/analysis';
import type { FaceMeasurement, Point } from './faceMeasurement';

const LEAST_CONFIDENCE = 0.5;
const MAIN_SHARE_OF_LARGEST = 0.5;
const LEAST_WIDTH_IN_PIXELS = 48;
const PROFILE_FROM_DEGREES = 45;
const GAP = { shut: 0.06, open: 0.26 } as const;

function lidGap(outline: readonly Point[]): number {
  const width = Math.max(...outline.flatMap((a) => outline.map((b) => Math.hypot(a.x - b.x, a.y - b.y))));
  const area = outline.reduce((sum, a, i) => sum + a.x * outline.at(i - 1)!.y - a.y * outline.at(i - 1)!.x, 0) / 2;
  return (1.5 * Math.abs(area)) / width ** 2;
}

function eyesOpenOf(face: FaceMeasurement): number | null {
  if (face.eyes.length === 0 || face.widthInPixels < LEAST_WIDTH_IN_PIXELS) return null;
  if (Math.abs(face.yaw) > PROFILE_FROM_DEGREES) return null;
  const gap = Math.max(...face.eyes.map(({ outline }) => lidGap(outline)));
  return Math.min(1, Math.max(0, (gap - GAP.shut) / (GAP.open - GAP.shut)));
}

export function judgeFaces(measured: readonly FaceMeasurement[]): { eyesOpen: number | null; faces: Face[] } {
  const sure = measured.filter(({ confidence }) => confidence >= LEAST_CONFIDENCE);
  const largest = Math.max(...sure.map(({ box }) => box.width));
  const faces = sure
    .filter(({ box }) => box.width >= MAIN_SHARE_OF_LARGEST * largest)
    .map((face) => ({ box: face.box, eyesOpen: eyesOpenOf(face) }));
  const known = faces.flatMap(({ eyesOpen }) => eyesOpen ?? []);
  return { eyesOpen: known.length > 0 ? Math.min(...known) : null, faces };
}
