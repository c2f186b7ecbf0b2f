import type { FaceMeasurement } from '@photo-cleaner/core/scoring/faceMeasurement';
import { score } from '@photo-cleaner/core/scoring/score';
import sharp from 'sharp';
import { measurePixels, PREVIEW_SIDE } from '../../src/analyzer/pixelPass';
import type { RgbImage } from '../../src/analyzer/rgbImage';
import { salientBoxOf } from '../../src/analyzer/saliency';
import { seededRandom } from '../support/photoFiles';

/** `blur` is a Gaussian's sigma and `shake` a streak's length, in the drawing's units. */
export type Layer = string | { art: string; blur?: number; shake?: number; degrees?: number };

interface Camera {
  /** The file's longer side in pixels. */
  side?: number;
  /** The most grey levels that noise adds or takes. */
  noise?: number;
  gain?: number;
  faces?: FaceMeasurement[];
}

function streak(length: number, degrees: number) {
  const [right, down] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180)) as [number, number];
  const reach = (share: number) => Math.max(1, Math.ceil(Math.abs(share * length) / 2));
  const [width, height] = [2 * reach(right) + 1, 2 * reach(down) + 1];
  const kernel = new Array<number>(width * height).fill(0);
  for (let t = -length / 2; t <= length / 2; t += 0.25) {
    kernel[Math.round(reach(down) + t * down) * width + Math.round(reach(right) + t * right)]!++;
  }
  return { width, height, kernel };
}

export function scoresOf(image: RgbImage, faces: FaceMeasurement[] = []) {
  const pixels = measurePixels(image);
  return score({ preview: 'full', pixels, faces, salientBox: salientBoxOf(pixels), featurePrint: new Int8Array() });
}

/** Scores a photo of the layers, the first at the back. */
export async function shoot(layers: Layer[], { side = 1024, noise = 2, gain = 1, faces }: Camera = {}) {
  const raw = { width: side, height: side * 0.75, channels: 4 } as const;
  const [back, ...front] = await Promise.all(
    layers.map((layer) => {
      const {
        art,
        blur,
        shake,
        degrees = 0,
      }: Exclude<Layer, string> = typeof layer === 'string' ? { art: layer } : layer;
      const svg = `<svg width="${raw.width}" height="${raw.height}" viewBox="0 0 1024 768">${art}</svg>`;
      const picture = sharp(Buffer.from(svg));
      if (blur) picture.blur({ sigma: (blur * side) / 1024, minAmplitude: 0.02, precision: 'float' });
      if (shake) picture.convolve(streak((shake * side) / 1024, degrees));
      return picture.raw().toBuffer();
    }),
  );
  const photo = await sharp(back, { raw })
    .composite(front.map((input) => ({ input, raw })))
    .toBuffer();
  const { data, info } = await sharp(photo, { raw })
    .resize(Math.min(side, PREVIEW_SIDE))
    .removeAlpha()
    .toBuffer({ resolveWithObject: true });
  const random = seededRandom(1);
  const exposed = Uint8ClampedArray.from(data).map((level) => gain * level + noise * (random() - random()));
  return scoresOf({ data: new Uint8Array(exposed.buffer), width: info.width, height: info.height }, faces);
}

/** What a platform would report of `person(x, y, size)`. */
export function faceAt(
  x: number,
  y: number,
  size: number,
  eyes: 'open' | 'closed' | 'untraced' = 'open',
): FaceMeasurement {
  const eyeAt = (centre: number) => ({
    outline: Array.from({ length: 16 }, (_, i) => ({
      x: centre + 0.11 * size * Math.cos((i * Math.PI) / 8),
      y: y + (eyes === 'open' ? 0.05 : 0.002) * size * Math.sin((i * Math.PI) / 8),
    })),
  });
  return {
    box: { x: (x - size / 2) / 1024, y: (y - size / 2) / 768, width: size / 1024, height: size / 768 },
    widthInPixels: size,
    confidence: 1,
    yaw: 0,
    pitch: 0,
    eyes: eyes === 'untraced' ? [] : [x - 0.21 * size, x + 0.21 * size].map(eyeAt),
  };
}
