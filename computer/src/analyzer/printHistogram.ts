/** A histogram of several axes that shares each sample between the nearest bins, so that nothing jumps at a border. */
export class SoftHistogram {
  private readonly bins: Float32Array;
  private readonly corners: Int32Array;
  private readonly shares: Float64Array;

  constructor(private readonly sizes: readonly number[]) {
    this.bins = new Float32Array(sizes.reduce((product, size) => product * size));
    this.corners = new Int32Array(2 ** sizes.length);
    this.shares = new Float64Array(2 ** sizes.length);
  }

  /** On each axis 0 is the first bin and 1 the last. A place beyond the last wraps round to the first. */
  add(places: readonly number[], weight: number): void {
    const { bins, corners, shares, sizes } = this;
    corners[0] = 0;
    shares[0] = weight;
    for (let axis = 0, count = 1; axis < sizes.length; axis++, count *= 2) {
      const size = sizes[axis]!;
      const place = places[axis]! * (size - 1);
      const below = Math.floor(place);
      const above = below + 1 < size ? below + 1 : 0;
      for (let i = 0; i < count; i++) {
        corners[count + i] = corners[i]! * size + above;
        corners[i] = corners[i]! * size + below;
        shares[count + i] = shares[i]! * (place - below);
        shares[i]! -= shares[count + i]!;
      }
    }
    for (let i = 0; i < corners.length; i++) bins[corners[i]!]! += shares[i]!;
  }

  /** What each bin is worth, at unit length. */
  toVector(worthOf: (count: number) => number): Float32Array {
    const vector = new Float32Array(this.bins.length);
    let energy = 0;
    for (let i = 0; i < vector.length; i++) {
      if (this.bins[i]! > 0) energy += (vector[i] = worthOf(this.bins[i]!)) ** 2;
    }
    const length = Math.sqrt(energy) || 1;
    for (let i = 0; i < vector.length; i++) vector[i]! /= length;
    return vector;
  }
}
