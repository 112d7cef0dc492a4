import {
  fieldGeometrySchema,
  nameSchema,
  polylineSchema,
} from '@furrowline/contracts';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import {
  AGOPENGPS_FILES,
  buildCsv,
  buildParcelGeoJson,
  buildSquare,
  buildTaskData,
  getRefusal,
  ISOXML_PARTFIELD,
  toTuples,
} from '../../../dev/testing/importFixtures';
import {
  buildDbf,
  buildGeographicWkt,
  buildShp,
  ShapeType,
} from '../../../dev/testing/shapefileFixtures';
import { validateFieldRings } from '../boundary/validateFieldRings';

const RUN_OPTIONS = {
  seed: 6,
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 300),
};
const SQUARE = buildSquare(0, 0, 100);
const TUPLES = toTuples(SQUARE);
const KML = `<kml><Placemark><name>田</name><LinearRing><coordinates>${TUPLES.join(
  ' ',
)}</coordinates></LinearRing></Placemark></kml>`;

const SAMPLES = {
  CSV: { 'a.csv': buildCsv(SQUARE) },
  JSON: {
    'a.json': JSON.stringify({
      format: 'furrowline-path',
      version: 1,
      name: 'A',
      points: SQUARE,
    }),
  },
  GeoJSON: { 'a.json': buildParcelGeoJson(2) },
  KML: { 'a.kml': KML },
  KMZ: {
    'a.kmz': zipSync(
      { 'doc.kml': new Uint8Array(strToU8(KML)) },
      { mtime: '2026-04-01' },
    ),
  },
  GPX: {
    'a.gpx': `<gpx><rte>${SQUARE.map(
      ({ lat, lon }) => `<rtept lat="${lat}" lon="${lon}"/>`,
    ).join('')}</rte></gpx>`,
  },
  ISOXML: { 'TASKDATA.XML': buildTaskData(ISOXML_PARTFIELD) },
  AgOpenGPS: AGOPENGPS_FILES,
  shapefile: {
    'a.shp': buildShp(ShapeType.polygon, [
      [TUPLES, toTuples(buildSquare(5, 5, 9)).reverse()],
    ]),
    'a.dbf': buildDbf([Buffer.from('A')]),
    'a.prj': buildGeographicWkt('JGD_2011'),
  },
};

const mutationArbitrary = fc.record({
  fileIndex: fc.nat(),
  offset: fc.noBias(fc.nat()),
  removedCount: fc.constantFrom(0, 1, 1, 1, 4, 30, Infinity),
  insertion: fc.oneof(
    fc.uint8Array({ maxLength: 1 }),
    fc.constantFrom(
      '',
      '9',
      '-',
      ',',
      '"',
      '\n',
      '<',
      '[',
      'null',
      'e999',
      '.',
    ),
  ),
});

function applyMutation(
  contents,
  { fileIndex, offset, removedCount, insertion },
) {
  const paths = Object.keys(contents);
  const path = paths[fileIndex % paths.length];
  const bytes = Buffer.from(contents[path]);
  const start = offset % (bytes.length + 1);
  return {
    ...contents,
    [path]: Buffer.concat([
      bytes.subarray(0, start),
      Buffer.from(insertion),
      bytes.subarray(start + removedCount),
    ]),
  };
}

test.each(Object.entries(SAMPLES))(
  'a truncated or mutated %s file gives a refusal or valid items',
  (_format, sample) => {
    expect(getRefusal(sample)).toHaveProperty('acceptedContent');
    fc.assert(
      fc.property(
        fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }),
        mutations => {
          const { fields = [], paths = [] } =
            getRefusal(mutations.reduce(applyMutation, sample))
              .acceptedContent ?? {};
          for (const field of fields) {
            nameSchema.parse(field.name);
            expect(
              validateFieldRings(fieldGeometrySchema.parse(field)),
            ).toBeNull();
          }
          for (const { name, points, lengthM } of paths) {
            nameSchema.parse(name);
            polylineSchema.min(2).parse(points);
            expect(lengthM).toBeGreaterThan(0);
          }
        },
      ),
      RUN_OPTIONS,
    );
  },
);
