import type { Place } from '../model/fields';
import { gazetteer } from './gazetteer';

export const MAX_PLACE_RESULTS = 8;

const POSTCODE = /^\s*(A-)?\d{4,5}\s+/i;

/** One spelling for "St. Pölten", "sankt poelten" and "Sankt Polten", with a space on both sides of every word. */
function searchKey(text: string): string {
  const words = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\bst /g, 'sankt ')
    .replace(/\bwr /g, 'wiener ');
  return ` ${words.trim()} `;
}

let index: { key: string; place: Place }[] | undefined;

const searchIndex = () =>
  (index ??= gazetteer().flatMap(({ place, otherName }) =>
    (otherName ? [place.name, otherName] : [place.name]).map((name) => ({
      key: searchKey(name),
      place,
    })),
  ));

/** The places in which every typed word begins a word: the best match first and, among equal matches, the more important place. */
export function searchPlaces(query: string): Place[] {
  const typed = searchKey(query.replace(POSTCODE, ''));
  if (typed.trim() === '') return [];
  const wordStarts = typed
    .trim()
    .split(' ')
    .map((word) => ` ${word}`);
  const looseness = (key: string) =>
    [key === typed, key.startsWith(typed), key.startsWith(typed.trimEnd()), true].indexOf(true);
  const matches = searchIndex()
    .filter(({ key }) => wordStarts.every((start) => key.includes(start)))
    .map(({ key, place }, rank) => ({ place, rank, looseness: looseness(key) }))
    .sort((a, b) => a.looseness - b.looseness || a.rank - b.rank);
  return [...new Set(matches.map(({ place }) => place))].slice(0, MAX_PLACE_RESULTS);
}
