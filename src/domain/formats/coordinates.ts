import type { LatLon } from '@furrowline/contracts';
import { ImportError, locateError } from './ImportError';

export type Axis = keyof LatLon;

const PLAIN_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const SEXAGESIMAL =
  /^([\d.]+)(?:[°度도d:\s]+(?:([\d.]+)(?:['′’分분m:\s]+(?:([\d.]+)["”'′’秒초\s]*)?)?)?)?$/i;
const HEMISPHERES = {
  lat: { any: /^(?:[ns]|北緯|南緯|북위|남위)|[ns]$/i, negative: /[s南남]/i },
  lon: { any: /^(?:[ew]|東経|西経|동경|서경)|[ew]$/i, negative: /[w西서]/i },
};
const MAX_COORDINATE_LENGTH = 64;
/** A pair beyond this magnitude is in metres, not in mistyped degrees. */
const MIN_PROJECTED_MAGNITUDE = 1000;

/** Parses a number as programs write it. Returns NaN for anything else, blank text included. */
export function parseDecimal(text: string | undefined): number {
  return text !== undefined && PLAIN_NUMBER.test(text.trim())
    ? Number(text)
    : NaN;
}

function parseSexagesimal(text: string): number {
  const match = SEXAGESIMAL.exec(text);
  if (!match) {
    return parseDecimal(text);
  }
  const parts = match.slice(1).filter(Boolean).map(parseDecimal);
  const isValid = parts.every(
    (part, index) =>
      (index === 0 || part <= 60) &&
      (index === parts.length - 1 || Number.isInteger(part)),
  );
  return isValid
    ? parts.reduce((sum, part, index) => sum + part / 60 ** index, 0)
    : NaN;
}

/**
 * Parses degrees as people and spreadsheets write them: full-width, with a
 * decimal comma, a hemisphere of `axis`, or minutes and seconds. Returns NaN for
 * anything else.
 */
export function parseDegrees(text: string, axis: Axis): number {
  // A fraction rules out the blank and hexadecimal text that `Number` also accepts.
  const plainValue = Number(text.replace(',', '.'));
  if (Math.abs(plainValue % 1) > 0) {
    return plainValue;
  }
  if (text.trim().length > MAX_COORDINATE_LENGTH) {
    return NaN;
  }
  const normalizedText = text
    .replace(/[º˚]/, '°')
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .trim()
    .replace(/^=?(["'])(.*)\1$/, '$2')
    .replace(/^'/, '')
    .replace(/^[−ー–‐]/, '-')
    .replace(/[,。]/, '.')
    // Surveyors write `43-03-36.5`, `43°03′36″.5` and `43度3分36秒5`.
    .replace(/(\d)-(\d+)-(\d+\.)/, '$1 $2 $3')
    .replace(/(?:′′|["”秒초])\.?(?=\d)/, '.');
  const hemisphere = HEMISPHERES[axis].any.exec(normalizedText)?.[0];
  const magnitudeText = normalizedText
    .replace(hemisphere ? HEMISPHERES[axis].any : /^[+-]/, '')
    .trim();
  const isNegative = hemisphere
    ? HEMISPHERES[axis].negative.test(hemisphere)
    : normalizedText.startsWith('-');
  // In `43d03m36s` the final letter could mean seconds or south.
  if (/^[+-]/.test(magnitudeText) || /m[\s\d.]+s$/i.test(normalizedText)) {
    return NaN;
  }
  return (isNegative ? -1 : 1) * parseSexagesimal(magnitudeText);
}

export function isValidPosition(lat: number, lon: number): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
}

/** Receivers and loggers write `0,0` while they have no fix. */
export function isZeroPosition({ lat, lon }: LatLon): boolean {
  return lat === 0 && lon === 0;
}

/** Returns the position, or throws the most likely reason why it is out of range. */
export function createPosition(lat: number, lon: number): LatLon {
  if (isValidPosition(lat, lon)) {
    return { lat, lon };
  }
  if (!Number.isFinite(lat + lon)) {
    throw new ImportError('invalidPosition', { value: `${lat}, ${lon}` });
  }
  if (Math.min(Math.abs(lat), Math.abs(lon)) > MIN_PROJECTED_MAGNITUDE) {
    throw new ImportError('projectedCoordinates', { value: `${lat}, ${lon}` });
  }
  if (isValidPosition(lon, lat)) {
    throw new ImportError('swappedAxes', { value: lat });
  }
  throw Math.abs(lat) > 90
    ? new ImportError('latitudeOutOfRange', { value: lat })
    : new ImportError('longitudeOutOfRange', { value: lon });
}

/** Returns whether the values have the digits of `ddmm.m, dddmm.m` or `ddmmss.s, dddmmss.s`. */
function isPackedPosition(lat: number, lon: number): boolean {
  return /^[1-8]\d([0-5]\d 1[0-7]\d|([0-5]\d){2} 1[0-7]\d[0-5]\d)[0-5]\d$/.test(
    `${Math.trunc(lat)} ${Math.trunc(lon)}`,
  );
}

export function parsePosition(latText = '', lonText = ''): LatLon {
  const lat = parseDegrees(latText, 'lat');
  const lon = parseDegrees(lonText, 'lon');
  if (Number.isNaN(lat)) {
    const value = latText.trim();
    throw new ImportError(value ? 'invalidLatitude' : 'missingLatitude', {
      value,
    });
  }
  if (Number.isNaN(lon)) {
    const value = lonText.trim();
    throw new ImportError(value ? 'invalidLongitude' : 'missingLongitude', {
      value,
    });
  }
  if (lon > MIN_PROJECTED_MAGNITUDE && isPackedPosition(lat, lon)) {
    throw new ImportError('packedDegrees', { value: `${lat}, ${lon}` });
  }
  return createPosition(lat, lon);
}

/** Converts each of `values`, and locates a refusal by `itemName` and point number. */
export function readPositions<T>(
  values: readonly T[],
  itemName: string,
  readPosition: (value: T) => LatLon,
): LatLon[] {
  const positions: LatLon[] = [];
  try {
    for (const value of values) {
      positions.push(readPosition(value));
    }
  } catch (error) {
    throw locateError(error, { itemName, pointNumber: positions.length + 1 });
  }
  return positions;
}
