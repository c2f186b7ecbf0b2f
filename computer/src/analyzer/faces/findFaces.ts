import { LEAST_CONFIDENCE } from '@photo-cleaner/core/scoring/eyes';
import type { Point } from '@photo-cleaner/core/scoring/faceMeasurement';
import { sumOf } from '@photo-cleaner/core/work/collections';
import { longerSideOf } from '../../images/size';
import type { RgbImage } from '../rgbImage';
import { detectFaces, isSameFace, type Detection } from './detectFaces';
import { fitMesh, MARGIN, type Mesh } from './mesh';
import { regionAt } from './region';

export interface FoundFace extends Detection {
  mesh: Mesh;
  confidence: number;
}

const MOST_CANDIDATES = 40;
const GROUP_FACES_BELOW = 0.12;
const HALF_WITH_OVERLAP = 0.56;

/** The mesh gives real faces a logit of 15 to 35, and little else over 12. The detector speaks up for profiles. */
function confidenceOf(detection: Detection, mesh: Mesh): number {
  return 1 / (1 + Math.exp(13 - mesh.logit - 5 * Math.max(0, detection.logit)));
}

/** The left and right of the frame, at the height of the faces found so far. */
function besideFaces(faces: readonly Detection[], width: number, side: number): Point[] {
  const y = sumOf(faces, ({ centre }) => centre.y) / faces.length;
  return [side / 2, width - side / 2].map((x) => ({ x, y }));
}

/** The faces that the detector and the mesh agree on. */
export async function findFaces(image: RgbImage): Promise<FoundFace[]> {
  const faces: FoundFace[] = [];
  const search = async (middle: Point, side: number): Promise<void> => {
    for (const detection of (await detectFaces(image, middle, side)).slice(0, MOST_CANDIDATES)) {
      if (faces.some((face) => isSameFace(face, detection))) continue;
      const { centre, size, angle } = detection;
      const mesh = await fitMesh(image, regionAt(centre, MARGIN * size, MARGIN * size, angle), 'colour');
      const confidence = confidenceOf(detection, mesh);
      if (confidence >= LEAST_CONFIDENCE) faces.push({ ...detection, mesh, confidence });
    }
  };

  const whole = longerSideOf(image);
  await search({ x: image.width / 2, y: image.height / 2 }, whole);
  // One small face suggests others that were too small to find.
  if (faces.some(({ size }) => size < GROUP_FACES_BELOW * whole)) {
    const side = HALF_WITH_OVERLAP * whole;
    for (const middle of besideFaces(faces, image.width, side)) await search(middle, side);
  }
  return faces;
}
