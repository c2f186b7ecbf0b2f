import type { PhotoScores } from '@photo-cleaner/core/model/analysis';
import type { Look, Unanalysable } from '@photo-cleaner/core/ports';
import { Cancelled } from '@photo-cleaner/core/work/slices';
import type { ImageFile } from '../images/imageFile';
import { loadSharp } from '../images/loadSharp';
import { openImage } from '../images/openImage';
import { fromRgb } from '../images/pixels';
import { usableThumbnail } from '../images/thumbnail';
import { analyzeImage } from './analyzeImage';
import { loadModel } from './faces/models';
import { unanalysable } from './unanalysable';

const JPEG_QUALITY = 84;
/** A grid of slightly soft HEIC thumbnails at once is better than a sharp one at a second a photo. */
const ENOUGH_OF_THE_SIDE = 0.6;

export interface AnalyzeTask {
  file: ImageFile;
  look: Look;
  /** One shared byte. Ending a thread in the middle of native code is not safe, so tasks give up by themselves. */
  cancelled: Uint8Array;
}

export interface RenderTask {
  file: ImageFile;
  longerSide: number;
}

/** The pool's first task, so that a worker that cannot load is not taken for a bad photo. */
export function ready(): void {}

export async function warmUp(): Promise<void> {
  await loadSharp();
  await loadModel('detector');
}

export async function analyze({ file, look, cancelled }: AnalyzeTask): Promise<PhotoScores | Unanalysable> {
  try {
    if (Atomics.load(cancelled, 0)) throw new Cancelled();
    return await analyzeImage(await openImage(file), look);
  } catch (error) {
    return unanalysable(error);
  }
}

export async function render({ file, longerSide }: RenderTask): Promise<Uint8Array> {
  try {
    const image = await openImage(file);
    const thumbnail = await usableThumbnail(image, longerSide, longerSide * ENOUGH_OF_THE_SIDE);
    const pixels = await fromRgb(thumbnail ?? (await image.decode(longerSide)));
    return await pixels.jpeg({ quality: JPEG_QUALITY }).toBuffer();
  } catch (error) {
    throw new Error(unanalysable(error).cause);
  }
}
