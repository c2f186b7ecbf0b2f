export type TiffValue =
  | string
  | Buffer
  | { shorts: readonly number[] }
  | { long: number }
  | { rationals: readonly number[] }
  | { offsetOf: Buffer }
  | { directory: TiffDirectory };

export type TiffDirectory = Readonly<Record<number, TiffValue>>;

const TYPE = { text: 2, short: 3, long: 4, rational: 5, bytes: 7 } as const;
const ENTRY_BYTES = 12;
const DENOMINATOR = 10_000;
const HEADER = Buffer.from('MM\0*\0\0\0\x08', 'latin1');

interface Field {
  type: number;
  count: number;
  bytes: Buffer;
}

export function integers(values: readonly number[], width: 2 | 4): Buffer {
  const bytes = Buffer.alloc(values.length * width);
  values.forEach((value, i) => bytes.writeUIntBE(value, i * width, width));
  return bytes;
}

function fieldOf(value: TiffValue, offset: number): Field {
  if (typeof value === 'string') return { ...fieldOf(Buffer.from(`${value}\0`), offset), type: TYPE.text };
  if (Buffer.isBuffer(value)) return { type: TYPE.bytes, count: value.length, bytes: value };
  if ('shorts' in value) return { type: TYPE.short, count: value.shorts.length, bytes: integers(value.shorts, 2) };
  if ('long' in value) return { type: TYPE.long, count: 1, bytes: integers([value.long], 4) };
  if ('directory' in value) return { type: TYPE.long, count: 1, bytes: writeDirectory(value.directory, offset) };
  // The padding keeps even a single pixel from fitting inside its entry.
  if ('offsetOf' in value)
    return { type: TYPE.long, count: 1, bytes: Buffer.concat([value.offsetOf, Buffer.alloc(4)]) };
  const fractions = value.rationals.flatMap((number) => [Math.round(number * DENOMINATOR), DENOMINATOR]);
  return { type: TYPE.rational, count: value.rationals.length, bytes: integers(fractions, 4) };
}

/** A big-endian directory followed by its values, to be placed `start` bytes from where offsets count. */
export function writeDirectory(directory: TiffDirectory, start: number): Buffer {
  const tags = Object.entries(directory);
  const values: Buffer[] = [];
  let offset = start + 2 + tags.length * ENTRY_BYTES + 4;
  const entries = tags.map(([tag, value]) => {
    const { type, count, bytes } = fieldOf(value, offset);
    const fits = bytes.length <= 4;
    const entry = [integers([Number(tag), type], 2), integers([count], 4), fits ? bytes : integers([offset], 4)];
    if (!fits) {
      values.push(bytes, Buffer.alloc(bytes.length % 2));
      offset += bytes.length + (bytes.length % 2);
    }
    return Buffer.concat(entry, ENTRY_BYTES);
  });
  return Buffer.concat([integers([tags.length], 2), ...entries, integers([0], 4), ...values]);
}

/** For what sharp cannot do: give bare pixels a colour profile, or a finished JPEG an orientation or a maker note. */
export function writeTiff(directory: TiffDirectory): Buffer {
  return Buffer.concat([HEADER, writeDirectory(directory, HEADER.length)]);
}

/** The same JPEG, not compressed again, with `exif` in place of its own. */
export function withExif(jpeg: Buffer, exif: TiffDirectory): Buffer {
  let rest = 2;
  while (['JFIF', 'Exif'].includes(jpeg.toString('latin1', rest + 4, rest + 8)))
    rest += 2 + jpeg.readUInt16BE(rest + 2);
  const body = Buffer.concat([Buffer.from('Exif\0\0'), writeTiff(exif)]);
  return Buffer.concat([integers([0xffd8, 0xffe1, body.length + 2], 2), body, jpeg.subarray(rest)]);
}
