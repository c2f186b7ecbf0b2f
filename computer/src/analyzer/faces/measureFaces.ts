import type { FaceMeasurement } from '@photo-cleaner/core/scoring/faceMeasurement';
import type { RgbImage } from '../rgbImage';
import { detectFaces } from './detectFaces';
import { regionAt, scaled } from './region';
import { fitMesh, MARGIN, poseOf, regionAround, traceEyes } from './traceFace';

export async function measureFaces(
  preview: RgbImage,
  closer: (longerSide: number) => Promise<RgbImage>,
): Promise<FaceMeasurement[]> {
  const { width, height } = preview;
  const side = Math.max(width, height);
  const faces = [];
  for (const face of await detectFaces(preview, regionAt({ x: width / 2, y: height / 2 }, side, side, 0))) {
    const mesh = await fitMesh(preview, regionAt(face.centre, MARGIN * face.size, MARGIN * face.size, face.angle));
    if (mesh.logit > 0) faces.push({ ...face, region: regionAround(mesh) });
  }
  const smallest = Math.min(...faces.map(({ size }) => size));
  const image = smallest < 100 ? await closer(Math.min(2048, Math.round((side * 128) / smallest))) : preview;
  const zoom = image.width / width;
  const measured: FaceMeasurement[] = [];
  for (const { centre, size, region } of faces) {
    const mesh = await fitMesh(image, scaled(region, zoom));
    measured.push({
      box: {
        x: (centre.x - size / 2) / width,
        y: (centre.y - size / 2) / height,
        width: size / width,
        height: size / height,
      },
      widthInPixels: size * zoom,
      confidence: 1 / (1 + Math.exp(10 - mesh.logit)),
      ...poseOf(mesh),
      eyes: (await traceEyes(mesh)).map(({ outline }) => ({ outline })),
    });
  }
  return measured;
}
