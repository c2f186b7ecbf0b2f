import type { JudgedPhoto } from '../model/analysis';
import { kmBetween } from '../trips/geo';
import { groupBy } from '../work/collections';
import type { Moment } from './moments';

/** After this many moments the whole trip is covered, and the rest go by quality alone. */
const MOMENTS_SPREAD = 200;

/** Each moment as a point in time and space, both scaled to the extent of the whole trip. */
function pointsOf(moments: readonly Moment[]): Float64Array {
  const origin = moments.find((moment) => moment.position)?.position ?? [0, 0, 0];
  const times = moments.map((moment) => moment.startsAt);
  const span = Math.max(1, times.reduce((a, b) => Math.max(a, b)) - times.reduce((a, b) => Math.min(a, b)));
  const extent = moments.reduce((km, { position }) => Math.max(km, kmBetween(origin, position ?? origin)), 1);
  return Float64Array.from(
    moments.flatMap(({ startsAt, position }) => [startsAt / span, ...(position ?? origin).map((km) => km / extent)]),
  );
}

/** From the first moment on, always the one farthest from those before, so that any prefix spans the trip. */
function* spreadOut(moments: readonly Moment[]): Generator<Moment> {
  const points = pointsOf(moments);
  const gaps = new Float64Array(moments.length).fill(Infinity);
  const TAKEN = -1;
  let next = 0;
  for (let count = 0; count < Math.min(moments.length, MOMENTS_SPREAD); count++) {
    yield moments[next]!;
    gaps[next] = TAKEN;
    const [t = 0, x = 0, y = 0, z = 0] = points.subarray(4 * next);
    for (let i = 0, at = 0; i < gaps.length; i++, at += 4) {
      const dt = points[at]! - t,
        dx = points[at + 1]! - x,
        dy = points[at + 2]! - y,
        dz = points[at + 3]! - z;
      const gap = dt * dt + dx * dx + dy * dy + dz * dz;
      if (gap < gaps[i]!) gaps[i] = gap;
      if (gaps[i]! > gaps[next]!) next = i;
    }
  }
  yield* moments.filter((_, i) => gaps[i] !== TAKEN);
}

/** Round-robin across moments, of candidates given best first. */
export function* storyOrder(
  candidates: readonly JudgedPhoto[],
  moments: ReadonlyMap<JudgedPhoto, Moment>,
): Generator<JudgedPhoto> {
  if (candidates.length === 0) return;
  const byMoment = groupBy(candidates, (judged) => moments.get(judged)!);
  let rotation: JudgedPhoto[][] = [];
  for (const moment of spreadOut([...byMoment.keys()])) {
    const photos = byMoment.get(moment)!;
    rotation.push(photos);
    yield photos[0]!;
  }
  for (let round = 1; rotation.length > 0; round++) {
    rotation = rotation.filter((photos) => photos.length > round);
    for (const photos of rotation) yield photos[round]!;
  }
}
