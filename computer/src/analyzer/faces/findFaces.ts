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
const SURE_FROM_LOGIT = { detector: 1, mesh: 25 } as const;
const LEAST_LEAD_OF_UPRIGHT = 3;
const CLOSE_UP = { belowMeshLogit: 15, facesAcross: 4, leastLogit: -0.25 } as const;

/** The mesh gives real faces a logit of 15 to 35, and little else over 12. The detector speaks up for profiles. */
function confidenceOf(detection: Detection, mesh: Mesh): number {
  return 1 / (1 + Math.exp(13 - mesh.logit - 5 * Math.max(0, detection.logit)));
}

function meshAt(image: RgbImage, { centre, size }: Detection, angle: number): Promise<Mesh> {
  return fitMesh(image, regionAt(centre, MARGIN * size, MARGIN * size, angle), 'colour');
}

/** A round, spotted thing is as much a face upside down, and a chance pattern is none when it is framed anew. */
async function isIllusion(image: RgbImage, detection: Detection, mesh: Mesh): Promise<boolean> {
  if (detection.logit >= SURE_FROM_LOGIT.detector || mesh.logit >= SURE_FROM_LOGIT.mesh) return false;
  const upsideDown = await meshAt(image, detection, detection.angle + Math.PI);
  if (mesh.logit - upsideDown.logit < LEAST_LEAD_OF_UPRIGHT) return true;
  if (mesh.logit >= CLOSE_UP.belowMeshLogit) return false;
  const closeUp = await detectFaces(image, detection.centre, CLOSE_UP.facesAcross * detection.size);
  return !closeUp.some((again) => again.logit >= CLOSE_UP.leastLogit && isSameFace(again, detection));
}

/** The left and right of the frame, at the height of the faces found so far. */
function besideFaces(faces: readonly Detection[], width: number, side: number): Point[] {
  const y = sumOf(faces, ({ centre }) => centre.y) / faces.length;
  return [side / 2, width - side / 2].map((x) => ({ x, y }));
}

/** The faces that the detector and the mesh agree on. */
export async function findFaces(image: RgbImage, inWhole: readonly Detection[]): Promise<FoundFace[]> {
  const faces: FoundFace[] = [];
  const check = async (candidates: readonly Detection[]): Promise<void> => {
    for (const detection of candidates.slice(0, MOST_CANDIDATES)) {
      if (faces.some((face) => isSameFace(face, detection))) continue;
      const mesh = await meshAt(image, detection, detection.angle);
      const confidence = confidenceOf(detection, mesh);
      const isFace = confidence >= LEAST_CONFIDENCE && !(await isIllusion(image, detection, mesh));
      if (isFace) faces.push({ ...detection, mesh, confidence });
      // The rest are fainter still.
      else if (detection.isFaint) return;
    }
  };

  const whole = longerSideOf(image);
  await check(inWhole);
  // One small face suggests others that were too small to find.
  if (faces.some(({ size }) => size < GROUP_FACES_BELOW * whole)) {
    const side = HALF_WITH_OVERLAP * whole;
    for (const middle of besideFaces(faces, image.width, side)) await check(await detectFaces(image, middle, side));
  }
  return faces;
}
