import { DEGREE_FRACTION_DIGITS, roundDegrees } from '../../geodesy/angles';
import { PATH_FORMAT_NAME, PATH_FORMAT_VERSION } from '../json/pathJson';
import type { PathLine } from './pathLine';

export function formatPathJson({
  name,
  replayAsRecorded,
  points,
}: PathLine): string {
  const document = {
    format: PATH_FORMAT_NAME,
    version: PATH_FORMAT_VERSION,
    name,
    replayAsRecorded,
    points: points.map(({ lat, lon }) => ({
      lat: roundDegrees(lat),
      lon: roundDegrees(lon),
    })),
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}

export function formatPathCsv({ points }: PathLine): string {
  const rows = points.map(
    ({ lat, lon }) =>
      `${lat.toFixed(DEGREE_FRACTION_DIGITS)},${lon.toFixed(
        DEGREE_FRACTION_DIGITS,
      )}\r\n`,
  );
  return `lat,lon\r\n${rows.join('')}`;
}
