import type { Point } from '@photo-cleaner/core/scoring/faceMeasurement';
import { MARGIN, type Mesh } from './mesh';
import { runModel } from './models';
import { angleOf, boundsOf, pointIn, regionAt, scaled } from './region';
import { sample } from './sample';

/** The eyes on the left and right of what the mesh saw, each from its outer corner along the lower lid and back. */
export type Outlines = [Point[], Point[]];

const FEATURES_SIDE = 48;
const INPUT_SIDE = 16;
const OUTPUT_SIDE = 64;
const AROUND_THE_LIDS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 15, 14, 13, 12, 11, 10, 9];

/** The mesh's landmarks at each eye's corners, and around its socket from cheek to brow. */
const LANDMARKS = {
  leftEye: {
    corners: [33, 133],
    socket: [35, 124, 143, 111, 117, 118, 119, 120, 121, 128, 245, 156, 70, 63, 105, 66, 107, 55, 193],
  },
  rightEye: {
    corners: [362, 263],
    socket: [265, 353, 372, 340, 346, 347, 348, 349, 350, 357, 465, 383, 300, 293, 334, 296, 336, 285, 417],
  },
} as const;

async function traceEye({ region, landmarks, features }: Mesh, eye: keyof typeof LANDMARKS): Promise<Point[]> {
  const { corners, socket } = LANDMARKS[eye];
  const angle = angleOf(landmarks[corners[0]]!, landmarks[corners[1]]!);
  const rim = socket.map((index) => landmarks[index]!);
  const { centre, width, height } = boundsOf(rim, angle);
  const around = regionAt(centre, MARGIN * width, MARGIN * height, angle);

  // Inside the network a cell lies at its corner, in the layer as in the crop. `sample` puts it at its centre.
  const inLayer = scaled(around, FEATURES_SIDE);
  const start = pointIn(inLayer, -0.5 / INPUT_SIDE, -0.5 / INPUT_SIDE);
  const layer = { data: features, width: FEATURES_SIDE, height: FEATURES_SIDE };
  const input = sample(layer, { ...inLayer, corner: { x: start.x + 0.5, y: start.y + 0.5 } }, INPUT_SIDE);

  const [values] = await runModel<[Float32Array]>(eye, input);
  return AROUND_THE_LIDS.map((index) => {
    const { x, y } = pointIn(around, values[2 * index]! / OUTPUT_SIDE, values[2 * index + 1]! / OUTPUT_SIDE);
    return pointIn(region, x, y);
  });
}

export async function traceEyes(mesh: Mesh): Promise<Outlines> {
  return [await traceEye(mesh, 'leftEye'), await traceEye(mesh, 'rightEye')];
}
