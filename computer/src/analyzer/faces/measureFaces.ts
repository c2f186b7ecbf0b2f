import { doubtfulFaces } from '@photo-cleaner/core/scoring/eyes';
import { EYE_SQUARE_SIDE, visibilityIn } from '@photo-cleaner/core/scoring/eyeVisibility';
import { distanceBetween, type FaceMeasurement, type Point } from '@photo-cleaner/core/scoring/faceMeasurement';
import { longerSideOf } from '../../images/size';
import type { RgbImage } from '../rgbImage';
import { boxAround, detectInWhole, type Detection } from './detectFaces';
import { findFaces, type FoundFace } from './findFaces';
import { fitMesh, poseOf, regionAround } from './mesh';
import { angleOf, midpoint, mirrored, regionAt, scaled, type Region } from './region';
import { sample } from './sample';
import { traceEyes, type Outlines } from './traceEyes';

/** The mesh sees a face at 128 pixels, so more would add nothing. */
const FACE_PIXELS = { enough: 80, wanted: 128 } as const;
const LARGEST_CLOSER_SIDE = 2048;
const LEAST_LOGIT_TO_TRACE = 10;

function tracingOf(image: RgbImage, outlines: Outlines): Pick<FaceMeasurement, 'eyes' | 'visibility'> {
  const [left, right] = [outlines[0][0]!, outlines[1][0]!];
  const side = distanceBetween(left, right);
  const square = sample(image, regionAt(midpoint(left, right), side, side, angleOf(left, right)), EYE_SQUARE_SIDE);
  return { eyes: outlines.map((outline) => ({ outline })), visibility: visibilityIn(square) };
}

async function firstLook(image: RgbImage, face: FoundFace): Promise<FaceMeasurement> {
  const { size, mesh, confidence } = face;
  const box = boxAround(face, image);
  return { box, widthInPixels: size, confidence, ...poseOf(mesh), ...tracingOf(image, await traceEyes(mesh)) };
}

/** In grey, where eye shadow looks less like an iris, and averaged with the mirror image, which errs differently. */
async function carefulLook(image: RgbImage, region: Region): Promise<Partial<FaceMeasurement>> {
  const mesh = await fitMesh(image, region, 'grey');
  if (mesh.logit < LEAST_LOGIT_TO_TRACE) return { eyes: [] };
  const [left, right] = await traceEyes(mesh);
  const [rightAgain, leftAgain] = await traceEyes(await fitMesh(image, mirrored(region), 'grey'));
  const mean = (a: Point[], b: Point[]): Point[] => a.map((point, i) => midpoint(point, b[i]!));
  return { ...poseOf(mesh), ...tracingOf(image, [mean(left, leftAgain), mean(right, rightAgain)]) };
}

/** `closer` decodes the photo again. It is asked at most once, for a small main face whose eyes are in doubt. */
export async function measureFaces(
  preview: RgbImage,
  closer: (longerSide: number) => Promise<RgbImage>,
  candidates?: readonly Detection[],
): Promise<FaceMeasurement[]> {
  const found = await findFaces(preview, candidates ?? (await detectInWhole(preview)));
  const faces: FaceMeasurement[] = [];
  for (const face of found) faces.push(await firstLook(preview, face));

  const doubtful = doubtfulFaces(faces);
  const smallest = Math.min(...doubtful.map(({ widthInPixels }) => widthInPixels));
  const wantedSide = Math.round((longerSideOf(preview) * FACE_PIXELS.wanted) / smallest);
  const image = smallest < FACE_PIXELS.enough ? await closer(Math.min(wantedSide, LARGEST_CLOSER_SIDE)) : preview;
  const zoom = longerSideOf(image) / longerSideOf(preview);

  for (const face of doubtful) {
    const region = scaled(regionAround(found[faces.indexOf(face)]!.mesh), zoom);
    Object.assign(face, await carefulLook(image, region), { widthInPixels: face.widthInPixels * zoom });
  }
  return faces;
}
