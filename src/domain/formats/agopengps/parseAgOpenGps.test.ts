import {
  AGOPENGPS_FILES,
  getRefusal,
  importFiles,
} from '../../../../dev/testing/importFixtures';
import { computeDistanceM, computeHeadingDeg } from '../../geodesy/geodesic';

const FIELD_TEXT = AGOPENGPS_FILES['Field.txt'];

test('scales longitude by the latitude of each point', () => {
  const { fields, paths } = importFiles(AGOPENGPS_FILES);
  expect(fields[0].boundary[0]).toEqual({
    lat: expect.closeTo(43.804500114, 9),
    lon: expect.closeTo(143.906213568, 9),
  });
  expect(fields[0].obstacles).toHaveLength(1);
  expect(paths).toMatchObject([
    {
      name: 'North',
      parentId: fields[0].id,
      swathEdge: { lateralOffsetM: 0.2 },
    },
    { name: 'Bend', points: [{}, {}, {}] },
  ]);
});

test('names each field after its directory, and imports no line twice', () => {
  const members = {
    ...AGOPENGPS_FILES,
    'ABLines.txt': 'North,0,10,0',
    'Field.kml': '<kml/>',
    'Sections.txt': '3',
  };
  const contents = ['East', 'West'].flatMap(name =>
    Object.entries(members).map(([fileName, text]) => [
      `Fields/${name}/${fileName.toUpperCase()}`,
      text,
    ]),
  );
  expect(importFiles(Object.fromEntries(contents))).toMatchObject({
    fields: [{ name: 'East' }, { name: 'West' }],
    paths: [{}, {}, {}, {}],
    skipped: [],
  });
});

test('reads the older line files, whose lines are pass centres', () => {
  const { paths } = importFiles({
    'Field.txt': FIELD_TEXT,
    'ABLines.txt': 'AB 90,0°,90,0,0\r\n',
    'CurveLines.txt': '$CurveLines\r\n\r\n0.5\r\n2\r\n0,0,0\r\n0,30,0\r\n',
    'RecPath.txt': '$RecPath\n2\n0,0,0,5,True\n0,40,0,5,False',
  });
  expect(paths).toMatchObject([
    { name: 'AB 90,0°', swathEdge: null, notices: ['headingLine'] },
    { lengthM: expect.closeTo(30, 2), swathEdge: null },
    { lengthM: expect.closeTo(40, 2), replayAsRecorded: true },
  ]);
  expect(computeHeadingDeg(...paths[0].points)).toBeCloseTo(90, 2);
});

test('repairs an origin with decimal commas, with a notice', () => {
  const [field] = importFiles({
    ...AGOPENGPS_FILES,
    'Field.txt': FIELD_TEXT.replace('43.8,143.9', '43,8,143,9'),
  }).fields;
  expect(field.boundary[2]).toEqual({ lat: 43.8, lon: 143.9 });
  expect(field.notices).toEqual(['originRepaired']);
});

test('converts the UTM plane of version 4', () => {
  const text = FIELD_TEXT.replace('0,0', '500000,4760815,54').replace(
    '43.8,143.9',
    '43,141',
  );
  const [field] = importFiles({ ...AGOPENGPS_FILES, 'Field.txt': text }).fields;
  expect(
    computeDistanceM(field.boundary[2], { lat: 43, lon: 141 }),
  ).toBeLessThan(1);
  expect(computeDistanceM(field.boundary[2], field.boundary[3])).toBeCloseTo(
    500 / 0.9996,
    2,
  );
  expect(
    getRefusal({ ...AGOPENGPS_FILES, 'Field.txt': text.replace(',54', ',53') }),
  ).toMatchObject({ code: 'unknownCoordinateSystem' });
});

test.each([
  [
    { 'Boundary.txt': AGOPENGPS_FILES['Boundary.txt'] },
    { code: 'missingFile', name: 'Field.txt' },
  ],
  [
    { 'Field.txt': FIELD_TEXT, 'Boundary.txt': '$Boundary\n3\n0,0,0\n' },
    { code: 'damagedFile' },
  ],
  [
    { 'Field.txt': FIELD_TEXT, 'Boundary.txt': '$Boundary\n3\n1,5,2,5,0\n' },
    { code: 'invalidValue', fileName: 'Boundary.txt', rowNumber: 3 },
  ],
])(
  'refuses an incomplete or ambiguous directory (%#)',
  (contents, expectedRefusal) => {
    expect(getRefusal(contents)).toMatchObject(expectedRefusal);
  },
);
