import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { CONTENTS, PREVIEWS, type Face, type PhotoAnalysis, type PhotoScores } from '../model/analysis';
import type { PhotoRef } from '../model/photo';
import type { Unanalysable } from '../ports';
import { isFailed, qualityOf } from '../scoring/quality';

// A fixed layout rather than a general serialiser: a phone reads 100,000 of these with no JIT, and the
// print and signature stay views of the cached bytes.
const AT = {
  layout: 0,
  isAnalysed: 1,
  revision: 2,
  modifiedAt: 4,
  byteSize: 12,
  cause: 20,
  analyzedAt: 20,
  sharpness: 28,
  eyesOpen: 30,
  framing: 32,
  exposure: 34,
  content: 36,
  preview: 37,
  printLength: 38,
  signatureLength: 40,
  hashLength: 42,
  print: 43,
} as const;
const LAYOUT = 1;
const FACE_BYTES = 10;
const NO_FACES: readonly Face[] = [];
const STEPS = 10_000;
const UNKNOWN = -32_768;

export type Finding = PhotoAnalysis | Unanalysable;

export function isAnalysed<Scores extends PhotoScores>(result: Scores | Unanalysable): result is Scores {
  return !('cause' in result);
}

/** Scores are rounded as the cache holds them, so that a second scan gives the first one's verdicts. */
export function analysisOf(
  { assetId, modifiedAt }: PhotoRef,
  scores: PhotoScores,
  analyzedAt: number,
  contentHash: string | null,
): PhotoAnalysis {
  const analysis: PhotoAnalysis = {
    assetId,
    modifiedAt,
    analyzedAt,
    contentHash,
    sharpness: rounded(scores.sharpness),
    eyesOpen: scores.eyesOpen === null ? null : rounded(scores.eyesOpen),
    framing: rounded(scores.framing),
    exposure: rounded(scores.exposure),
    content: scores.content,
    preview: scores.preview,
    faces: scores.faces,
    featurePrint: scores.featurePrint,
    signature: scores.signature,
    quality: 0,
    failed: false,
  };
  analysis.quality = qualityOf(analysis);
  analysis.failed = analysis.preview !== 'tooSmall' && isFailed(analysis);
  return analysis;
}

function rounded(score: number): number {
  return Math.round(score * STEPS) / STEPS;
}

function setFraction(view: DataView, at: number, value: number | null): void {
  view.setInt16(at, value === null ? UNKNOWN : Math.round(value * STEPS));
}

function fractionAt(view: DataView, at: number): number {
  return view.getInt16(at) / STEPS;
}

function eyesAt(view: DataView, at: number): number | null {
  return view.getInt16(at) === UNKNOWN ? null : fractionAt(view, at);
}

function analysisBytes(analysis: PhotoAnalysis): Uint8Array {
  const { featurePrint, signature, faces } = analysis;
  const hash = hexToBytes(analysis.contentHash ?? '');
  const hashAt = AT.print + featurePrint.length + signature.length;
  const facesAt = hashAt + hash.length;
  const bytes = new Uint8Array(facesAt + faces.length * FACE_BYTES);
  const view = new DataView(bytes.buffer);
  bytes[AT.isAnalysed] = 1;
  view.setFloat64(AT.analyzedAt, analysis.analyzedAt);
  for (const name of ['sharpness', 'eyesOpen', 'framing', 'exposure'] as const) {
    setFraction(view, AT[name], analysis[name]);
  }
  bytes[AT.content] = CONTENTS.indexOf(analysis.content);
  bytes[AT.preview] = PREVIEWS.indexOf(analysis.preview);
  view.setUint16(AT.printLength, featurePrint.length);
  view.setUint16(AT.signatureLength, signature.length);
  bytes[AT.hashLength] = hash.length;
  bytes.set(featurePrint, AT.print);
  bytes.set(signature, AT.print + featurePrint.length);
  bytes.set(hash, hashAt);
  faces
    .flatMap(({ box, eyesOpen }) => [box.x, box.y, box.width, box.height, eyesOpen])
    .forEach((value, i) => setFraction(view, facesAt + 2 * i, value));
  return bytes;
}

function causeBytes({ cause }: Unanalysable): Uint8Array {
  return Uint8Array.of(...new Uint8Array(AT.cause), ...new TextEncoder().encode(cause));
}

export function encodeRecord(photo: PhotoRef, finding: Finding, revision: number): Uint8Array {
  const bytes = isAnalysed(finding) ? analysisBytes(finding) : causeBytes(finding);
  const view = new DataView(bytes.buffer);
  bytes[AT.layout] = LAYOUT;
  view.setUint16(AT.revision, revision);
  view.setFloat64(AT.modifiedAt, photo.modifiedAt);
  view.setFloat64(AT.byteSize, photo.byteSize);
  return bytes;
}

function faceAt(view: DataView, at: number): Face {
  const [x, y] = [fractionAt(view, at), fractionAt(view, at + 2)];
  const box = { x, y, width: fractionAt(view, at + 4), height: fractionAt(view, at + 6) };
  return { box, eyesOpen: eyesAt(view, at + 8) };
}

function facesFrom(view: DataView, start: number): readonly Face[] {
  const length = Math.floor((view.byteLength - start) / FACE_BYTES);
  return length === 0 ? NO_FACES : Array.from({ length }, (_, i) => faceAt(view, start + i * FACE_BYTES));
}

/** Null where the record is stale: the photo or the analyser has changed since. */
export function decodeRecord(photo: PhotoRef, bytes: Uint8Array, revision: number): Finding | null {
  if (bytes.length < AT.cause || bytes[AT.layout] !== LAYOUT) return null;
  const { buffer, byteOffset } = bytes;
  const view = new DataView(buffer, byteOffset, bytes.length);
  if (view.getUint16(AT.revision) !== revision) return null;
  if (view.getFloat64(AT.modifiedAt) !== photo.modifiedAt || view.getFloat64(AT.byteSize) !== photo.byteSize)
    return null;
  if (!bytes[AT.isAnalysed]) return { cause: new TextDecoder().decode(bytes.subarray(AT.cause)), isLasting: true };
  if (bytes.length < AT.print) return null;

  const signatureAt = AT.print + view.getUint16(AT.printLength);
  const hashAt = signatureAt + view.getUint16(AT.signatureLength);
  const facesAt = hashAt + view.getUint8(AT.hashLength);
  const content = CONTENTS[view.getUint8(AT.content)];
  const preview = PREVIEWS[view.getUint8(AT.preview)];
  if (facesAt > bytes.length || !content || !preview) return null;

  const scores: PhotoScores = {
    sharpness: fractionAt(view, AT.sharpness),
    eyesOpen: eyesAt(view, AT.eyesOpen),
    framing: fractionAt(view, AT.framing),
    exposure: fractionAt(view, AT.exposure),
    content,
    preview,
    faces: facesFrom(view, facesAt),
    featurePrint: new Int8Array(buffer, byteOffset + AT.print, signatureAt - AT.print),
    signature: new Uint8Array(buffer, byteOffset + signatureAt, hashAt - signatureAt),
  };
  const contentHash = facesAt > hashAt ? bytesToHex(bytes.subarray(hashAt, facesAt)) : null;
  return analysisOf(photo, scores, view.getFloat64(AT.analyzedAt), contentHash);
}
