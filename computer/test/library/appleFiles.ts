import { smallPhoto } from './folder';

const text = (value: string) => Buffer.from(value, 'latin1');

function numbers(bytes: 2 | 4, ...values: number[]) {
  const buffer = Buffer.alloc(bytes * values.length);
  values.forEach((value, i) => buffer.writeUIntBE(value, i * bytes, bytes));
  return buffer;
}

/** A big-endian TIFF directory that will stand at `start`, followed by its values. */
function directory(start: number, entries: [tag: number, type: number, value: Buffer][]) {
  let valueAt = start + 2 + entries.length * 12 + 4;
  const rows = entries.map(([tag, type, value]) => {
    valueAt += value.length;
    return Buffer.concat([numbers(2, tag, type), numbers(4, value.length, valueAt - value.length)]);
  });
  return Buffer.concat([numbers(2, entries.length), ...rows, numbers(4, 0), ...entries.map(([, , value]) => value)]);
}

interface Shot {
  taken?: string;
  burstId?: string;
  liveId?: string;
}

export function appleMakerNote({ burstId = 'none', liveId = 'none' }: Shot) {
  const ids = directory(14, [
    [0x0b, 2, text(`${burstId}\0`)],
    [0x11, 2, text(`${liveId}\0`)],
  ]);
  return Buffer.concat([text('Apple iOS\0\0\x01MM'), ids]);
}

/** The start of a RAW file, or the EXIF data of a JPEG. */
export function tiffHeader({ taken = '2024-05-01T10:00:00', ...ids }: Shot) {
  const pointerToExif = Buffer.concat([numbers(2, 1, 0x8769, 4), numbers(4, 1, 26, 0)]);
  const exif = directory(26, [
    [0x9003, 2, text(`${taken.replaceAll('-', ':').replace('T', ' ')}\0`)],
    [0x927c, 7, appleMakerNote(ids)],
  ]);
  return Buffer.concat([text('MM\0*'), numbers(4, 8), pointerToExif, exif]);
}

export async function iPhoneJpeg(shot: Shot) {
  const jpeg = await smallPhoto();
  const exif = Buffer.concat([text('Exif\0\0'), tiffHeader(shot)]);
  return Buffer.concat([jpeg.subarray(0, 2), numbers(2, 0xffe1, exif.length + 2), exif, jpeg.subarray(2)]);
}

export function box(type: string, ...content: Buffer[]) {
  const body = Buffer.concat(content);
  return Buffer.concat([numbers(4, body.length + 8), text(type), body]);
}

/** The boxes of a QuickTime file, with no frames. `taken` is UTC. */
export function movie({ taken = '2024-05-01T09:00:00', seconds = 2, liveId }: Shot & { seconds?: number } = {}) {
  const created = Date.parse(`${taken}Z`) / 1000 + 2_082_844_800;
  const header = box('mvhd', numbers(4, 0, created, created, 600, seconds * 600), Buffer.alloc(80));
  const keys = box('keys', text('com.apple.quicktime.content.identifier'));
  const meta = liveId ? [box('meta', keys, box('ilst', text(liveId)))] : [];
  return Buffer.concat([
    box('ftyp', text('qt  \0\0\0\0')),
    box('mdat', Buffer.alloc(40)),
    box('moov', header, ...meta),
  ]);
}
