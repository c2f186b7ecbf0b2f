import type { JudgedPhoto } from '../model/analysis';

export interface Pins {
  pinnedIn: ReadonlySet<JudgedPhoto>;
  pinnedOut: ReadonlySet<JudgedPhoto>;
}

type LeadOf = (judged: JudgedPhoto) => JudgedPhoto | undefined;

/** The order without the pinned-in photos. One of those stands for its set, whose lead takes its place in line. */
function* waitingLine(order: Iterable<JudgedPhoto>, { pinnedIn }: Pins, leadOf: LeadOf): Generator<JudgedPhoto> {
  const pinsAhead = new Map<JudgedPhoto, number>();
  for (const pinned of pinnedIn) {
    const lead = leadOf(pinned);
    if (lead && !pinnedIn.has(lead)) pinsAhead.set(lead, (pinsAhead.get(lead) ?? 0) + 1);
  }
  for (const judged of order) {
    if (!pinnedIn.has(judged)) {
      if (!pinsAhead.has(judged)) yield judged;
      continue;
    }
    const lead = leadOf(judged);
    const ahead = lead && pinsAhead.get(lead);
    if (ahead === 1) yield lead!;
    else if (ahead) pinsAhead.set(lead, ahead - 1);
  }
}

/** The pinned-in photos, then the start of the order, up to `size` in all. */
export function applyPins(order: Iterable<JudgedPhoto>, size: number, pins: Pins, leadOf: LeadOf): JudgedPhoto[] {
  const chosen = [...pins.pinnedIn];
  const freeSlots = size - chosen.length;
  const likeACutPhoto: JudgedPhoto[] = [];
  let place = 0;
  for (const judged of freeSlots > 0 ? waitingLine(order, pins, leadOf) : []) {
    const replacesACut = ++place > freeSlots;
    if (pins.pinnedOut.has(judged)) continue;
    // Whoever cuts a photo does not want the same picture back in its place.
    if (replacesACut && pins.pinnedOut.has(leadOf(judged) ?? judged)) likeACutPhoto.push(judged);
    else if (chosen.push(judged) === size) break;
  }
  return chosen.concat(likeACutPhoto.slice(0, size - chosen.length));
}
