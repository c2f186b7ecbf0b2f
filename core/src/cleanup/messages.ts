import { countText } from '../model/amounts';
import { groupBy } from '../work/collections';
import type { Spared, SpareCause } from './recheck';

export const TIDY = 'Your library looks tidy.';
export const NOTHING_REMOVED = "Couldn't delete photos. Nothing was removed.";
export const OUTCOME_UNKNOWN = "Couldn't check which photos were deleted. They are counted once the library is back.";

const SPARE_CAUSES: Record<SpareCause, string> = {
  gone: 'deleted elsewhere',
  favorite: 'marked as favorite',
  changed: 'changed',
  wanted: 'kept elsewhere or added to a selection',
  keeperLost: 'whose keeper changed or is gone',
};

export function sparedText(spared: readonly Spared[]): string {
  const causes = [...groupBy(spared, ({ cause }) => cause)].map(
    ([cause, { length }]) => `${length} ${SPARE_CAUSES[cause]}`,
  );
  return `Your library changed, so ${countText(spared.length, 'photo')} came off the list: ${causes.join(', ')}.`;
}

export function failureText(went: number, stayed: number): string {
  return went === 0
    ? NOTHING_REMOVED
    : `Deleted ${countText(went, 'photo')}, but couldn't delete ${countText(stayed, 'other')}.`;
}

export function interruptedText(went: number, stayed: number): string {
  const result =
    went === 0 ? 'Nothing was removed.' : `It had deleted ${went} of ${countText(went + stayed, 'photo')}.`;
  return `Your last cleanup was interrupted. ${result}`;
}
