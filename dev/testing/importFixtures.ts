// Builders of small files in the formats that the importer reads.
import type { LatLon } from '@furrowline/contracts';
import { ImportError } from '../../src/domain/formats/ImportError';
import { parseFiles } from '../../src/domain/formats/parseFiles';
import {
  DEFAULT_IMPORT_OPTIONS,
  type ImportContent,
  type ImportOptions,
} from '../../src/domain/formats/types';
import { runTaskSync } from '../../src/domain/tasks';
import { buildPosition } from './records';

export type FileContents = Record<string, string | Uint8Array>;

export function importFiles(
  contents: FileContents,
  options: Partial<ImportOptions> = {},
): ImportContent {
  const files = Object.entries(contents).map(([path, content]) => ({
    path,
    bytes: new Uint8Array(Buffer.from(content)),
  }));
  return runTaskSync(
    parseFiles(files, { ...DEFAULT_IMPORT_OPTIONS, ...options }),
  );
}

/** Returns the code, parameters and location of the refusal of `contents` in one object. */
export function getRefusal(
  contents: FileContents,
  options?: Partial<ImportOptions>,
): object {
  try {
    return { acceptedContent: importFiles(contents, options) };
  } catch (error) {
    if (error instanceof ImportError) {
      return { code: error.code, ...error.parameters, ...error.location };
    }
    throw error;
  }
}

/** Returns an anticlockwise square whose south-west corner is `eastM` and `northM` from the test origin. */
export function buildSquare(
  eastM: number,
  northM: number,
  sideM: number,
): LatLon[] {
  return [
    buildPosition(eastM, northM),
    buildPosition(eastM + sideM, northM),
    buildPosition(eastM + sideM, northM + sideM),
    buildPosition(eastM, northM + sideM),
  ];
}

export function buildCsv(points: readonly LatLon[]): string {
  return [
    'lat,lon',
    ...points.map(({ lat, lon }) => `${lat.toFixed(9)},${lon.toFixed(9)}`),
  ].join('\n');
}

export function toTuples(points: readonly LatLon[]): number[][] {
  return points.map(({ lat, lon }) => [
    Number(lon.toFixed(9)),
    Number(lat.toFixed(9)),
  ]);
}

/** Returns 筆ポリゴン GeoJSON of seven-sided parcels, 25 m across, on a 30 m grid. */
export function buildParcelGeoJson(
  parcelCount: number,
  extraProperties: object = {},
): string {
  const columnCount = Math.ceil(Math.sqrt(parcelCount));
  const features = Array.from({ length: parcelCount }, (_, index) => {
    const [eastM, northM] = [
      30 * (index % columnCount),
      30 * Math.floor(index / columnCount),
    ];
    const ring = [
      ...buildSquare(eastM, northM, 25),
      ...[18, 12, 6].map(y => buildPosition(eastM - (y % 4), northM + y)),
    ];
    return {
      type: 'Feature',
      geometry: {
        type: 'Polygon',
        crs: { type: 'name', properties: { name: 'EPSG:6668' } },
        coordinates: [toTuples([...ring, ring[0]])],
      },
      properties: {
        polygon_uuid: `${index
          .toString(16)
          .padStart(4, '0')}0000-0000-4000-8000-000000000000`,
        land_type: index % 2 === 0 ? 100 : 200,
        ...extraProperties,
      },
    };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function buildIsoXmlLine(
  type: number,
  points: readonly LatLon[],
  name = '',
): string {
  const elements = points.map(
    ({ lat, lon }) => `<PNT A="2" C="${lat}" D="${lon}"/>`,
  );
  return `<LSG A="${type}" B="${name}">${elements.join('\n')}</LSG>`;
}

export function buildTaskData(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<ISO11783_TaskData VersionMajor="4">${body}</ISO11783_TaskData>`;
}

/** A 100 m square with a 10 m square hole, and an AB line that points at the hole. */
export const ISOXML_PARTFIELD = `<PFD A="PFD1" C="Square">
<PLN A="1">${buildIsoXmlLine(1, buildSquare(0, 0, 100))}${buildIsoXmlLine(
  2,
  buildSquare(45, 45, 10),
)}</PLN>
<GGP A="GGP1"><GPN A="GPN1" B="Centre line" C="1">${buildIsoXmlLine(5, [
  buildPosition(50, 5),
  buildPosition(50, 30),
])}</GPN></GGP>
</PFD>`;

/** A 500 m square at the origin 43.8, 143.9 with a 10 m square hole, an AB line and a curve. */
export const AGOPENGPS_FILES = {
  'Field.txt':
    '2026-April-01\n$FieldDir\nFieldNew\n$Offsets\n0,0\nConvergence\n0\nStartFix\n43.8,143.9\n',
  'Boundary.txt':
    '$Boundary\nFalse\n4\n500,500,0\n500,0,0\n0,0,0\n0,500,0\nFalse\nFalse\n4\n50,50,0\n60,50,0\n60,60,0\n50,60,0\n',
  'TrackLines.txt':
    '$TrackLines\nNorth\n0\n10,0\n10,100\n0.2\n2\nTrue\n0\nBend\n0\n20,0\n30,100\n0\n4\nTrue\n3\n20,0,0\n22,50,0\n30,100,0\n',
};
