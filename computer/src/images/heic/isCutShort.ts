const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const LENGTH_FOLLOWS = 1;

/** The thumbnail comes first and survives a copy that stopped halfway, so it cannot vouch for the picture. */
export function isCutShort(file: Buffer): boolean {
  for (let at = 0; at + LONG_HEADER_BYTES <= file.length;) {
    const stated = file.readUInt32BE(at);
    const length = stated === LENGTH_FOLLOWS ? Number(file.readBigUInt64BE(at + HEADER_BYTES)) : stated;
    if (length < HEADER_BYTES) return false;
    // Samsung appends data that is no box, so only the picture data's own length counts.
    if (at + length > file.length) return file.toString('latin1', at + 4, at + HEADER_BYTES) === 'mdat';
    at += length;
  }
  return false;
}
