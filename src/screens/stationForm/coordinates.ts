import { convertToHalfWidth, parseNumberInput } from '../../format/numberInput';

export interface Coordinates {
  lat: number;
  lon: number;
}

export type Axis = keyof Coordinates;

export const COORDINATE_LIMITS: Record<Axis, number> = { lat: 90, lon: 180 };

const HEMISPHERE_SIGNS: Record<Axis, Record<string, number>> = {
  lat: { N: 1, S: -1 },
  lon: { E: 1, W: -1 },
};
const DEGREES = /^([+-]?[\d.,]+)\s*°?\s*([NSEW])?$/;
const DEGREES_PAIR = /^([+-]?\d+\.\d+°?\s*[NS]?)[\s,;]+([+-]?\d+\.\d+°?\s*[EW]?)$/;

const normalizeText = (text: string) => convertToHalfWidth(text).trim().toUpperCase();

/** Parses decimal degrees such as `27.99`, `27,990` or `27.99° N`. Returns null out of range. */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const [, digits = '', hemisphere] = DEGREES.exec(normalizeText(text)) ?? [];
  // No coordinate reaches 1,000, so a comma is always a decimal separator.
  const degrees = parseNumberInput(digits.replace(',', '.'));
  if (degrees === null || Math.abs(degrees) > COORDINATE_LIMITS[axis]) return null;
  if (hemisphere === undefined) return degrees;
  const sign = HEMISPHERE_SIGNS[axis][hemisphere];
  return sign === undefined || degrees < 0 ? null : sign * degrees;
}

export function parseCoordinates(latText: string, lonText: string): Coordinates | null {
  const lat = parseCoordinate(latText, 'lat');
  const lon = parseCoordinate(lonText, 'lon');
  return lat === null || lon === null ? null : { lat, lon };
}

/** Parses `latitude, longitude` as map applications copy it. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const [, latText = '', lonText = ''] = DEGREES_PAIR.exec(normalizeText(text)) ?? [];
  return parseCoordinates(latText, lonText);
}

/** Five decimals resolve about one metre. */
export function formatCoordinate(degrees: number): string {
  return String(Number(degrees.toFixed(5)));
}
