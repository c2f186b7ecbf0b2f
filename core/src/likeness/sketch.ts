/** With one more number and the signature, a print takes 640 bytes. */
export const SKETCH_LENGTH = 187;

/** Each value goes to several places, so that any stretch of a sketch is a fair sample of all the values. */
const PLACES_PER_VALUE = 6;

/** MurmurHash3's mixing steps. */
function scrambled(bits: number): number {
  const once = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  return Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
}

/**
 * A fixed random projection of these vectors, end to end. It keeps distances to within about 5%.
 * Sketches made in another way cannot be compared, so a change here needs new analyser revisions.
 */
export function sketchOf(vectors: readonly Float32Array[]): Float32Array {
  const sketch = new Float32Array(SKETCH_LENGTH);
  let seed = 1;
  for (const vector of vectors) {
    for (let at = 0; at < vector.length; at++, seed++) {
      if (vector[at] === 0) continue;
      const share = vector[at]! / Math.sqrt(PLACES_PER_VALUE);
      for (let i = 0, random = seed; i < PLACES_PER_VALUE; i++) {
        random = scrambled(random);
        sketch[(random >>> 8) % SKETCH_LENGTH]! += random < 0 ? -share : share;
      }
    }
  }
  return sketch;
}
