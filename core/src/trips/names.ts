import { compareText, type PhotoRef } from '../model/photo';
import { dayRangeText, daySpan, monthText } from '../model/time';
import { groupBy } from '../work/collections';
import { cityAt } from './cities';

/** "Lisbon, May 2024" after the city with the most photos, or else the dates. There must be a photo. */
export function suggestName(photos: readonly PhotoRef[]): string {
  const byCity = groupBy(photos, ({ location }) => (location && cityAt(location)) ?? '');
  byCity.delete('');
  const [main] = [...byCity].sort(([a, inA], [b, inB]) => inB.length - inA.length || compareText(a, b));
  const { from, to } = daySpan(main?.[1] ?? photos);
  return main ? `${main[0]}, ${monthText(from)}` : dayRangeText(from, to);
}
