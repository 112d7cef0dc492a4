import type { LatLon } from '@furrowline/contracts';
import proj4, { type Converter } from 'proj4';
import { createPosition } from './coordinates';
import { ImportError } from './ImportError';
import {
  findProjection,
  isGeographicCode,
  isJgd2000Code,
  isTokyoDatumCode,
} from './epsgCodes';
import type { ImportNotice } from './types';

export interface CoordinateSystem {
  /** `x` is the easting or longitude, and `y` the northing or latitude. */
  toLatLon: (x: number, y: number) => LatLon;
  notices: ImportNotice[];
}

export const WGS84: CoordinateSystem = {
  toLatLon: (x, y) => createPosition(y, x),
  notices: [],
};

const WGS84_SEMI_MAJOR_AXIS_M = 6378137;

function createConverter(
  definition: string,
  name: string,
): CoordinateSystem['toLatLon'] {
  let converter: Converter;
  try {
    converter = proj4(definition, 'WGS84');
  } catch {
    throw new ImportError('unknownCoordinateSystem', { name });
  }
  return (x, y) => {
    const point = Number.isFinite(x + y) ? converter.forward({ x, y }) : null;
    return createPosition(point?.y ?? NaN, point?.x ?? NaN);
  };
}

/** Resolves a name such as `EPSG:6668` or `urn:ogc:def:crs:OGC:1.3:CRS84`, or refuses it by name. */
export function resolveNamedSystem(name: string): CoordinateSystem {
  if (/CRS:?84h?$|^WGS[ _-]?84$|^JGD2011$/i.test(name.trim())) {
    return WGS84;
  }
  const code = Number(/EPSG\b.*?(\d{4,6})\s*$/i.exec(name)?.[1]);
  if (isTokyoDatumCode(code) || /tokyo/i.test(name)) {
    throw new ImportError('tokyoDatum', { name });
  }
  const notices: ImportNotice[] = isJgd2000Code(code) ? ['jgd2000'] : [];
  if (isGeographicCode(code)) {
    return { ...WGS84, notices };
  }
  const definition = findProjection(code);
  if (!definition) {
    throw new ImportError('unknownCoordinateSystem', { name });
  }
  return { toLatLon: createConverter(definition, name), notices };
}

/** Resolves the well-known text of a `.prj` file, or refuses it by name. */
export function resolveWktSystem(wkt: string): CoordinateSystem {
  const name = /"([^"]+)"/.exec(wkt)?.[1] ?? wkt;
  // Korean 1985 is a realisation of the Tokyo Datum.
  if (/DATUM\s*\[\s*"[^"]*(tokyo|korean[^"]*1985)/i.test(wkt)) {
    throw new ImportError('tokyoDatum', { name });
  }
  // A datum on another ellipsoid needs a shift grid to be accurate within metres.
  const semiMajorAxisM = Number(
    /(?:SPHEROID|ELLIPSOID)\s*\[\s*"[^"]*"\s*,\s*([\d.]+)/i.exec(wkt)?.[1],
  );
  if (semiMajorAxisM !== WGS84_SEMI_MAJOR_AXIS_M) {
    throw new ImportError('unknownCoordinateSystem', { name });
  }
  const isInDegrees = /^GEOGC/i.test(wkt) && /degree/i.test(wkt);
  return {
    toLatLon: isInDegrees ? WGS84.toLatLon : createConverter(wkt, name),
    notices: /JGD[ _]?2000/i.test(wkt) ? ['jgd2000'] : [],
  };
}
