import {
  buildParcelGeoJson,
  buildSquare,
  getRefusal,
  importFiles,
  toTuples,
} from '../../../../dev/testing/importFixtures';
import { computeFieldAreaM2 } from '../../geodesy/geodesic';

const SQUARE = toTuples(buildSquare(0, 0, 100));

function toFile(document) {
  return { 'data.json': JSON.stringify(document) };
}

function buildLine(crsName, [x, y]) {
  return toFile({
    type: 'LineString',
    crs: { type: 'name', properties: { name: crsName } },
    coordinates: [
      [x, y],
      [x + 1, y],
    ],
  });
}

test('reads the path format, and lists of named coordinates', () => {
  const points = buildSquare(0, 0, 10);
  const document = {
    format: 'furrowline-path',
    version: 1,
    name: 'Ridge',
    replayAsRecorded: false,
    points,
  };
  expect(importFiles(toFile(document)).paths).toMatchObject([
    { name: 'Ridge', replayAsRecorded: false, points },
  ]);
  const list = points.map(({ lat, lon }) => ({
    lng: String(lon),
    Latitude: lat,
  }));
  expect(importFiles(toFile(list)).paths).toMatchObject([
    { name: 'data', replayAsRecorded: true, points },
  ]);
});

test.each([
  [
    { format: 'furrowline-path', version: 2, points: [] },
    { code: 'newerVersion' },
  ],
  [{ points: [{ lat: 43, lon: 141 }] }, { code: 'tooFewPoints' }],
  [
    {
      points: [
        { lat: 43, lon: 141 },
        { lat: null, lon: 141 },
      ],
    },
    { code: 'missingLatitude', pointNumber: 2 },
  ],
  [
    [
      [43, 41],
      [43, 42],
    ],
    { code: 'invalidPosition', pointNumber: 1 },
  ],
  [
    {
      type: 'LineString',
      coordinates: [
        [43, 141],
        [43.1, 141],
      ],
    },
    { code: 'swappedAxes' },
  ],
  [
    {
      type: 'LineString',
      coordinates: [
        [141, 43],
        [null, 43],
      ],
    },
    { code: 'invalidPosition', pointNumber: 2 },
  ],
  [
    { type: 'LineString', coordinates: [[52000, -7300]] },
    { code: 'projectedCoordinates' },
  ],
  [{ type: 'Topology' }, { code: 'unsupportedFormat' }],
  [{ type: 'FeatureCollection', features: [] }, { code: 'nothingToImport' }],
])('refuses %j', (document, expectedRefusal) => {
  expect(getRefusal(toFile(document))).toMatchObject(expectedRefusal);
});

test('reads every part of multi-geometries, and lists what it skips', () => {
  const bowTie = [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]];
  const features = Object.entries({
    parts: {
      type: 'MultiPolygon',
      coordinates: [[SQUARE], [toTuples(buildSquare(200, 0, 50))]],
    },
    nested: {
      type: 'GeometryCollection',
      geometries: [{ type: 'MultiLineString', coordinates: [SQUARE, []] }],
    },
    gate: { type: 'Point', coordinates: SQUARE[0] },
    absent: null,
    crossed: { type: 'Polygon', coordinates: [bowTie] },
  }).map(([name, geometry]) => ({
    type: 'Feature',
    properties: { 圃場名: name },
    geometry,
  }));
  expect(importFiles(toFile({ features }))).toMatchObject({
    fields: [{ name: 'parts' }, { name: 'parts' }],
    paths: [{ name: 'nested' }],
    skipped: [
      { name: 'gate', reason: 'marker' },
      { name: 'absent', reason: 'empty' },
      { name: 'crossed', problemCode: 'selfIntersection' },
      { name: 'nested', reason: 'empty' },
    ],
  });
});

test('clips an obstacle that crosses the boundary, with a notice', () => {
  const coordinates = [SQUARE, toTuples(buildSquare(95, 40, 10))];
  const [{ boundary, obstacles, notices }] = importFiles(
    toFile({ type: 'Polygon', coordinates }),
  ).fields;
  expect(computeFieldAreaM2(boundary, obstacles)).toBeCloseTo(9950, 0);
  expect(notices).toEqual(['obstaclesRepaired']);
});

test.each([
  [
    'separate fields',
    [
      SQUARE,
      toTuples(buildSquare(200, 0, 50)),
      toTuples(buildSquare(210, 10, 10)),
    ],
    [10_000, 2400],
  ],
  [
    'adjacent fields',
    [SQUARE, toTuples(buildSquare(100, 0, 100))],
    [10_000, 10_000],
  ],
  [
    'a hole before its boundary',
    [toTuples(buildSquare(45, 45, 10)), SQUARE],
    [9900],
  ],
])(
  'reads a polygon whose rings are %s',
  (_name, coordinates, expectedAreasM2) => {
    const { fields } = importFiles(toFile({ type: 'Polygon', coordinates }));
    expect(
      fields.map(({ boundary, obstacles }) =>
        computeFieldAreaM2(boundary, obstacles),
      ),
    ).toEqual(expectedAreasM2.map(areaM2 => expect.closeTo(areaM2, 0)));
  },
);

test('skips a field across the antimeridian', () => {
  const ring = [
    [179.999, -16.8],
    [-179.999, -16.8],
    [-179.999, -16.799],
  ];
  expect(
    importFiles(toFile({ type: 'Polygon', coordinates: [ring] })),
  ).toMatchObject({
    fields: [],
    skipped: [{ problemCode: 'crossesAntimeridian' }],
  });
});

test('reads parcels with their land use', () => {
  expect(
    importFiles({ 'parcels.json': buildParcelGeoJson(2) }).fields,
  ).toMatchObject([
    { landType: 'paddy', notices: ['tracedParcel'] },
    { landType: 'upland' },
  ]);
});

test.each([
  ['urn:ogc:def:crs:EPSG::6677', [0, 0], 36, 139 + 50 / 60],
  ['EPSG:2454', [0, 0], 44, 142.25],
  ['EPSG:5179', [1_000_000, 2_000_000], 38, 127.5],
  ['EPSG:5186', [200_000, 600_000], 38, 127],
  ['EPSG:32654', [500_000, 0], 0, 141],
  ['urn:ogc:def:crs:OGC:1.3:CRS84', [141, 43], 43, 141],
])('converts the origin of %s', (crsName, origin, lat, lon) => {
  expect(importFiles(buildLine(crsName, origin)).paths[0].points[0]).toEqual({
    lat: expect.closeTo(lat, 8),
    lon: expect.closeTo(lon, 8),
  });
});

test.each([
  ['EPSG:4301', 'tokyoDatum'],
  ['urn:ogc:def:crs:EPSG::30169', 'tokyoDatum'],
  ['EPSG:5174', 'tokyoDatum'],
  ['EPSG:27700', 'unknownCoordinateSystem'],
])('refuses %s by name', (name, code) => {
  expect(getRefusal(buildLine(name, [141, 43]))).toMatchObject({ code, name });
});
