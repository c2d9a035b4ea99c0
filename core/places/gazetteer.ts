import type { Place } from '../model/fields';
import { GAZETTEER_ROWS } from './gazetteerData';

interface GazetteerEntry {
  place: Place;
  /** The English or local name of a place that is listed in German. */
  otherName?: string;
}

let entries: GazetteerEntry[] | undefined;

/** Most important first. Read on first use. */
export const gazetteer = (): readonly GazetteerEntry[] =>
  (entries ??= GAZETTEER_ROWS.split('\n').map((row) => {
    const [name = '', lat, lon, otherName] = row.split('|');
    return { place: { name, lat: Number(lat), lon: Number(lon) }, otherName };
  }));
