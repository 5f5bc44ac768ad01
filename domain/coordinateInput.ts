import { round } from 'es-toolkit';

import { parseDecimal } from './numberInput';

/** Six decimals of a degree are about 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;
/** Between numbers with a decimal point, any comma is a separator. */
const POINT_PAIR_SEPARATOR_PATTERN = /[\s,;،]+/;
/** Otherwise a comma separates only before a space, because `21,54` is one number. */
const COMMA_PAIR_SEPARATOR_PATTERN = /,?[\s;،]+/;

/** Parses decimal degrees of any precision. Returns `null` unless `text` is one number. */
export function parseCoordinate(text: string): number | null {
  const degrees = parseDecimal(text.replace('−', '-'), Infinity);
  return degrees === null ? null : round(degrees, COORDINATE_DECIMAL_COUNT);
}

/** Parses a position as maps apps copy it, such as `21.54, 39.17`. It checks no range. */
export function parseCoordinatePair(text: string): { lat: number; lng: number } | null {
  const separatorPattern = text.includes('.')
    ? POINT_PAIR_SEPARATOR_PATTERN
    : COMMA_PAIR_SEPARATOR_PATTERN;
  const parts = text.replace(/[()]/g, '').trim().split(separatorPattern);
  const [lat = null, lng = null] = parts.map(parseCoordinate);
  return parts.length === 2 && lat !== null && lng !== null ? { lat, lng } : null;
}

/** Returns the text of a coordinate field, which is empty for `null`. */
export function formatCoordinate(degrees: number | null): string {
  return degrees === null ? '' : String(round(degrees, COORDINATE_DECIMAL_COUNT));
}
