import { compareText, type PhotoRef } from '../model/photo';
import { DAY, dayRangeText, daySpan, monthText } from '../model/time';
import { groupBy } from '../work/collections';
import { cityAt } from './cities';

const LONGEST_TRIP = 92 * DAY;

/** "Lisbon, May 2024" after the city with the most photos, or else the dates. There must be a photo. */
export function suggestName(photos: readonly PhotoRef[]): string {
  const byCity = groupBy(photos, ({ location }) => (location && cityAt(location)) ?? '');
  byCity.delete('');
  const [city, takenThere] =
    [...byCity].sort(([a, inA], [b, inB]) => inB.length - inA.length || compareText(a, b))[0] ?? [];
  const { from, to } = daySpan(photos);
  // Years of photos from many places are no one city's.
  const fits =
    takenThere && (Date.parse(to) - Date.parse(from) <= LONGEST_TRIP || takenThere.length > photos.length / 2);
  return fits ? `${city}, ${monthText(daySpan(takenThere).from)}` : dayRangeText(from, to);
}
