import type { Box } from '@photo-cleaner/core/model/analysis';
import { judgeFaces } from '@photo-cleaner/core/scoring/eyes';
import type { FaceMeasurement } from '@photo-cleaner/core/scoring/faceMeasurement';
import { areWideOpen } from '@photo-cleaner/core/scoring/glance';
import type { Thumbnail } from '../../images/thumbnail';
import { boxAround, detectInWhole } from '../faces/detectFaces';
import { measureFaces } from '../faces/measureFaces';
import { PREVIEW_SIDE } from '../pixelPass';

function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Decodes the pieces under whatever may be a face, unless the thumbnail shows each to be one with its eyes wide open. */
export async function glanceAtFaces(thumbnail: Thumbnail): Promise<FaceMeasurement[]> {
  const candidates = await detectInWhole(thumbnail);
  let faces = await measureFaces(thumbnail, async () => thumbnail, candidates);
  const judged = judgeFaces(faces).faces;
  const likely = candidates.filter(({ isFaint }) => !isFaint).map((candidate) => boxAround(candidate, thumbnail));
  if (areWideOpen(judged) && likely.every((box) => judged.some((face) => overlap(face.box, box)))) return faces;

  // A look at some faces can bring up others beside them.
  for (let decoded = 0; ;) {
    likely.push(...faces.map(({ box }) => box));
    const pieces = thumbnail.pieces.filter((piece) => likely.some((box) => overlap(piece, box)));
    if (pieces.length === decoded) return faces;
    decoded = pieces.length;
    const closer = (side: number): ReturnType<Thumbnail['enlarged']> => thumbnail.enlarged(side, pieces);
    faces = await measureFaces(await closer(PREVIEW_SIDE), closer);
  }
}
