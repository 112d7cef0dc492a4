import {
  buildSquare,
  getRefusal,
  importFiles,
  toTuples,
} from '../../../../dev/testing/importFixtures';
import {
  buildDbf,
  buildGeographicWkt,
  buildShp,
  ShapeType,
} from '../../../../dev/testing/shapefileFixtures';
import { computeFieldAreaM2 } from '../../geodesy/geodesic';

function buildRing(eastM, northM, sideM) {
  const tuples = toTuples(buildSquare(eastM, northM, sideM));
  return [...tuples, tuples[0]];
}

const SHP = buildShp(ShapeType.polygonZ, [
  [
    buildRing(95, 40, 10),
    buildRing(0, 0, 100).reverse(),
    buildRing(200, 0, 20).reverse(),
  ],
]);
const FILES = { 'a.shp': SHP, 'A.PRJ': buildGeographicWkt('JGD_2011') };

test('groups rings by winding, and keeps a hole that crosses its boundary', () => {
  const areasM2 = importFiles(FILES).fields.map(({ boundary, obstacles }) =>
    computeFieldAreaM2(boundary, obstacles),
  );
  expect(areasM2).toEqual([expect.closeTo(9950, 0), expect.closeTo(400, 1)]);
});

test('decodes names by the code page file, or else by the selected encoding', () => {
  const contents = {
    ...FILES,
    'a.dbf': buildDbf([Buffer.from('9363', 'hex')]),
  };
  expect(importFiles({ ...contents, 'a.cpg': '932' }).fields[0].name).toBe(
    '田',
  );
  expect(importFiles(contents, { encoding: 'Shift_JIS' }).fields[0].name).toBe(
    '田',
  );
});

test('converts Japan Plane Rectangular coordinates', () => {
  const wkt = `PROJCS["JGD_2000_Japan_Zone_12",${buildGeographicWkt(
    'JGD_2000',
  )},PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",0.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",142.25],PARAMETER["Scale_Factor",0.9999],PARAMETER["Latitude_Of_Origin",44.0],UNIT["Meter",1.0]]`;
  const shp = buildShp(ShapeType.polyline, [
    [
      [
        [0, 0],
        [99.99, 0],
      ],
    ],
  ]);
  expect(importFiles({ 'a.shp': shp, 'a.prj': wkt }).paths).toMatchObject([
    {
      points: [
        { lat: expect.closeTo(44, 8), lon: expect.closeTo(142.25, 8) },
        { lat: expect.closeTo(44, 7) },
      ],
      lengthM: expect.closeTo(100, 3),
      notices: ['jgd2000'],
    },
  ]);
});

test.each([
  [
    {
      'A.PRJ': buildGeographicWkt('Tokyo', '"Bessel_1841",6377397.155,299.15'),
    },
    { code: 'tokyoDatum', name: 'GCS_Tokyo' },
  ],
  [
    { 'A.PRJ': buildGeographicWkt('OSGB_1936', '"Airy",6377563.396,299.32') },
    { code: 'unknownCoordinateSystem', name: 'GCS_OSGB_1936' },
  ],
  [
    {
      'A.PRJ': `PROJCS["Site",${buildGeographicWkt(
        'JGD_2011',
      )},PROJECTION["Other"]]`,
    },
    { code: 'unknownCoordinateSystem', name: 'Site' },
  ],
  [{ 'A.PRJ': '' }, { code: 'missingProjection', name: 'a.prj' }],
  [
    { 'a.shp': SHP.subarray(0, -16) },
    { code: 'damagedFile', fileName: 'a.shp' },
  ],
])('refuses an unusable shapefile (%#)', (overrides, expectedRefusal) => {
  expect(getRefusal({ ...FILES, ...overrides })).toMatchObject(expectedRefusal);
});

test('reads the shapes when their attribute table does not match', () => {
  expect(importFiles({ ...FILES, 'a.dbf': buildDbf([]) })).toMatchObject({
    fields: [{ name: 'a' }, { name: 'a' }],
    skipped: [{ name: 'a.dbf', reason: 'unreadableNames' }],
  });
});

test('reads degrees without a projection file only on request', () => {
  expect(
    importFiles({ 'a.shp': SHP }, { assumeWgs84: true }).fields,
  ).toHaveLength(2);
});
