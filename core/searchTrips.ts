import { formatDate, formatKm, formatMonth } from './format';
import type { Language } from './model/fields';
import type { Trip } from './model/trip';
import { routeText } from './places/routeText';
import { searchKey } from './places/searchPlaces';
import { tripStart } from './time/wallTime';
import { vocabulary } from './vocabulary';

/**
 * Prepares a search over what a trip says: route, companion, note, plate, road types, date and km.
 * Each typed word has to begin one of those words, in any spelling that the place search reads.
 */
export function tripSearch<T extends Trip>(
  trips: readonly T[],
  companionNames: ReadonlyMap<string, string>,
  language: Language,
): (query: string) => readonly T[] {
  const words = vocabulary[language];
  const keyOf = (trip: Trip) => {
    const { date } = tripStart(trip);
    const texts = [
      routeText(trip),
      companionNames.get(trip.companionId),
      trip.note,
      trip.plate,
      trip.conditions,
      words.source[trip.source],
      ...trip.roadTypes.map((type) => words.roadType[type]),
      formatDate(date, language),
      formatMonth(date, language),
      `${formatKm(trip.distanceKm, language)} km`,
    ];
    return searchKey(texts.join(' '));
  };
  // Made on the first search, so that opening History does not pay for them.
  let index: { trip: T; key: string }[] | undefined;
  return (query) => {
    // Parts that were typed without a space, as in `12.05.` or `42,5`, have to follow each other.
    const starts = query.split(/\s+/).flatMap((word) => searchKey(word).trimEnd() || []);
    if (starts.length === 0) return trips;
    index ??= trips.map((trip) => ({ trip, key: keyOf(trip) }));
    return index
      .filter(({ key }) => starts.every((start) => key.includes(start)))
      .map(({ trip }) => trip);
  };
}
