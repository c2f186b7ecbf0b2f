import type { Kernel, Sharp } from 'sharp';
import { loadSharp } from '../images/loadSharp';
import { withExif } from '../images/writeTiff';
import { Canvas, type Scene, type Staging } from './art/canvas';
import { LIGHTS } from './art/light';
import { cameraExif } from './cameraExif';
import type { Frame } from './frames';
import type { Take } from './outing';

export interface SampleFile {
  path: string;
  bytes: Buffer;
  savedAt: number;
}

const SHAKE: Kernel = { width: 31, height: 3, kernel: Array.from({ length: 93 }, (_, i) => Number(i >= 31 && i < 62)) };

const OUTCOMES: Record<Take, (picture: Sharp) => Sharp> = {
  sharp: (picture) => picture,
  soft: (picture) => picture.blur(1.3),
  shaken: (picture) => picture.blur(5).convolve(SHAKE),
  dark: (picture) => picture.linear(0.04, 0),
};

const FIVE_STARS = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:Rating="5"/></rdf:RDF></x:xmpmeta>`;

const PHONE_SCREEN = { width: 828, height: 1792 };
const MESSAGE_SIDE = 1024;
const SENT_AFTER_MS = 3_600_000;

async function drawn(scene: Scene, staging: Staging): Promise<Sharp> {
  const sharp = await loadSharp();
  const canvas = new Canvas(staging);
  scene(canvas);
  return sharp(Buffer.from(canvas.toSvg())).flatten();
}

/** The camera's file, followed by any copy that was made of it. */
export async function developed(frame: Frame, number: number): Promise<SampleFile[]> {
  const sharp = await loadSharp();
  const picture = OUTCOMES[frame.take](await drawn(frame.scene, frame.staging));
  if (frame.later === 'favorite') picture.withXmp(FIVE_STARS);
  const jpeg = await picture.jpeg({ quality: 94, optimiseCoding: false }).toBuffer();
  const stem = `${frame.album}/IMG_${number}`;
  const original = { path: `${stem}.jpg`, bytes: withExif(jpeg, cameraExif(frame)), savedAt: frame.takenAt };
  const savedAt = frame.takenAt + SENT_AFTER_MS;
  if (frame.later === 'copied') return [original, { path: `${stem} copy.jpg`, bytes: original.bytes, savedAt }];
  if (frame.later !== 'resaved') return [original];
  const bytes = await sharp(jpeg).resize(MESSAGE_SIDE, MESSAGE_SIDE, { fit: 'inside' }).jpeg().toBuffer();
  return [original, { path: `${stem} shared.jpg`, bytes, savedAt }];
}

export async function screenshot(scene: Scene, time: string): Promise<SampleFile[]> {
  const picture = await drawn(scene, { seed: 1, size: PHONE_SCREEN, light: LIGHTS.noon, variation: 0, moment: 0 });
  const path = `Screenshots/Screenshot ${time.replace('T', ' at ').replaceAll(':', '.')}.png`;
  return [{ path, bytes: await picture.png().toBuffer(), savedAt: Date.parse(time) }];
}
