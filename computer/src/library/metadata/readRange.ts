import { open } from 'node:fs/promises';

async function readInto(target: Buffer, path: string, start: number): Promise<Buffer> {
  const file = await open(path);
  try {
    return target.subarray(0, (await file.read(target, 0, target.length, start)).bytesRead);
  } finally {
    await file.close();
  }
}

/** Fewer bytes where the file ends first. */
export function readRange(path: string, start: number, length: number): Promise<Buffer> {
  return readInto(Buffer.allocUnsafe(length), path, start);
}

/** The file with all but `length` bytes at each end left as zeros, which take no memory. */
export async function readEnds(path: string, size: number, length: number): Promise<Buffer> {
  const bytes = Buffer.alloc(size);
  for (const start of [0, size - length]) await readInto(bytes.subarray(start, start + length), path, start);
  return bytes;
}
