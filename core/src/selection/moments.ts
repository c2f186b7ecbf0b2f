import type { JudgedPhoto } from '../model/analysis';
import { HOUR } from '../model/time';
import { kmBetween, positionOf, type Position } from '../trips/geo';
import { each, type Work } from '../work/slices';

const NEW_MOMENT = { gap: 2 * HOUR, moveKm: 1 };

export interface Moment {
  startsAt: number;
  /** The last known place by the end of the moment. */
  position: Position | null;
}

/** The moment of each photo, given in capture order. */
export function* momentsOf(timeline: readonly JudgedPhoto[]): Work<Map<JudgedPhoto, Moment>> {
  const moments = new Map<JudgedPhoto, Moment>();
  let moment: Moment = { startsAt: -Infinity, position: null };
  let lastAt = -Infinity;
  yield* each(timeline, (judged) => {
    const { createdAt, location } = judged.photo;
    const position = location ? positionOf(location) : moment.position;
    const hasMoved = position && moment.position && kmBetween(position, moment.position) >= NEW_MOMENT.moveKm;
    if (hasMoved || createdAt - lastAt >= NEW_MOMENT.gap) moment = { startsAt: createdAt, position };
    moment.position = position;
    lastAt = createdAt;
    moments.set(judged, moment);
  });
  return moments;
}
