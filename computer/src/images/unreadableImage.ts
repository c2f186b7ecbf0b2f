import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';

/** The fault is in the file's bytes, so the same file would fail again. The message is a sentence for the user. */
export class UnreadableImage extends Error {
  constructor(message = 'The file is damaged or cut short.') {
    super(message);
  }
}

const MOST_BYTES_REREAD = 64e6;

/** Decoders report a failing disk and a damaged file alike. Reading the file tells which it was. */
export async function decoding<Result>(path: string, decode: () => Promise<Result>): Promise<Result> {
  try {
    return await decode();
  } catch {
    await finished(createReadStream(path, { end: MOST_BYTES_REREAD }).resume());
    throw new UnreadableImage();
  }
}
