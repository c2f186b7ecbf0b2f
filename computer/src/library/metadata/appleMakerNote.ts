import { type Facts, liveIdIn } from './facts';

const SIGNATURE = 'Apple iOS';
const COUNT_AT = 14;
const ENTRIES_AT = 16;
const ENTRY_BYTES = 12;
const BURST_TAG = 0x0b;
const LIVE_TAG = 0x11;

/** The note is a big-endian TIFF directory whose offsets count from the note's own start. */
export function parseAppleMakerNote(note: Buffer): Pick<Facts, 'burstId' | 'liveId'> {
  if (note.length < ENTRIES_AT || note.toString('latin1', 0, SIGNATURE.length) !== SIGNATURE) return {};
  return { burstId: idUnder(BURST_TAG, note), liveId: liveIdIn(idUnder(LIVE_TAG, note) ?? '') };
}

function idUnder(tag: number, note: Buffer): string | undefined {
  const end = Math.min(note.length, ENTRIES_AT + note.readUInt16BE(COUNT_AT) * ENTRY_BYTES);
  for (let at = ENTRIES_AT; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
    if (note.readUInt16BE(at) !== tag) continue;
    const start = note.readUInt32BE(at + 8);
    return /^([\w-]{4,64})\0?$/.exec(note.toString('latin1', start, start + note.readUInt32BE(at + 4)))?.[1];
  }
  return undefined;
}
