import type { LatLon, Point } from '@furrowline/contracts';
import { toRadians } from '../../geodesy/angles';
import { computeDistanceM } from '../../geodesy/geodesic';
import { rotatePoints } from '../../geometry';
import { createPosition, parsePosition } from '../coordinates';
import { resolveNamedSystem } from '../coordinateSystem';
import { ImportError } from '../ImportError';
import type { ImportNotice } from '../types';
import type { LineReader } from './LineReader';

const UTM_NORTH_BASE_CODE = 32600;
const UTM_SOUTH_BASE_CODE = 32700;
const MAX_ORIGIN_MISMATCH_M = 5000;

interface FieldOrigin {
  /** The name in `Field.txt`, where it is not the constant that most versions write. */
  name: string;
  toLatLon: (point: Point) => LatLon;
  notices: ImportNotice[];
}

/** The plane of version 5 and later. Its longitude scale is that of the point's latitude, not the origin's. */
function createPlaneConverter(origin: LatLon): FieldOrigin['toLatLon'] {
  const originRad = toRadians(origin.lat);
  const metresPerLatDeg =
    111132.92 -
    559.82 * Math.cos(2 * originRad) +
    1.175 * Math.cos(4 * originRad) -
    0.0023 * Math.cos(6 * originRad);
  return ({ x, y }) => {
    const lat = origin.lat + y / metresPerLatDeg;
    const latRad = toRadians(lat);
    const metresPerLonDeg =
      111412.84 * Math.cos(latRad) -
      93.5 * Math.cos(3 * latRad) +
      0.118 * Math.cos(5 * latRad);
    return createPosition(lat, origin.lon + x / metresPerLonDeg);
  };
}

/** The plane of version 4: UTM less `offsets`, rotated by the grid convergence. */
function createUtmConverter(
  origin: LatLon,
  offsets: number[],
  convergenceRad: number,
): FieldOrigin['toLatLon'] {
  const [eastingM, northingM, zone] = offsets;
  const error = new ImportError('unknownCoordinateSystem', {
    name: `UTM ${offsets.join(', ')}`,
  });
  if (!(zone >= 1 && zone <= 60)) {
    throw error;
  }
  const baseCode =
    origin.lat < 0 && northingM > 0 ? UTM_SOUTH_BASE_CODE : UTM_NORTH_BASE_CODE;
  const { toLatLon } = resolveNamedSystem(`EPSG:${baseCode + zone}`);
  if (
    computeDistanceM(toLatLon(eastingM, northingM), origin) >
    MAX_ORIGIN_MISMATCH_M
  ) {
    throw error;
  }
  return point => {
    const [{ x, y }] = rotatePoints([point], convergenceRad);
    return toLatLon(x + eastingM, y + northingM);
  };
}

/** Reads `Field.txt`, which places the metres of the other files on the earth. */
export function readFieldOrigin(reader: LineReader): FieldOrigin {
  let name = '';
  let offsets = [0, 0];
  let convergenceRad = 0;
  for (
    let key = '';
    key !== 'startfix';
    key = reader.readLine().toLowerCase()
  ) {
    if (key === '$fielddir' && !reader.peekLine()?.startsWith('$')) {
      name = reader.readLine().replace(/^FieldNew$/, '');
    } else if (key === '$offsets') {
      offsets = reader
        .readLine()
        .split(',')
        .map(text => reader.parseNumber(text));
    } else if (key === 'convergence') {
      convergenceRad = reader.readNumber();
    }
  }
  const values = reader.readLine().split(',');
  const hasDecimalCommas = values.length === 4;
  if (values.length !== 2 && !hasDecimalCommas) {
    throw reader.createError();
  }
  const origin = hasDecimalCommas
    ? parsePosition(`${values[0]}.${values[1]}`, `${values[2]}.${values[3]}`)
    : parsePosition(values[0], values[1]);
  const isUtm = offsets[0] !== 0 || offsets[1] !== 0;
  return {
    name,
    toLatLon: isUtm
      ? createUtmConverter(origin, offsets, convergenceRad)
      : createPlaneConverter(origin),
    notices: hasDecimalCommas ? ['originRepaired'] : [],
  };
}
