import fc from 'fast-check';
import Papa from 'papaparse';
import {
  buildSquare,
  importFiles,
} from '../../../../dev/testing/importFixtures';
import {
  buildField,
  buildJob,
  buildJobSnapshot,
  buildPath,
  buildPosition,
  buildTrack,
} from '../../../../dev/testing/records';
import { computeDestination, computeDistanceM } from '../../geodesy/geodesic';
import { createFileName } from '../names';
import { formatFieldGeoJson, formatTrackGeoJson } from './geoJsonWriters';
import { getPathLine, getSnapshotLine } from './pathLine';
import { formatPathCsv, formatPathJson } from './pathWriters';
import { formatSpreadsheetCsv } from './spreadsheetCsv';

function expectWithinMillimetre(actualPoints, expectedPoints) {
  expect(actualPoints).toHaveLength(expectedPoints.length);
  const errorsM = actualPoints.map((point, index) =>
    computeDistanceM(point, expectedPoints[index]),
  );
  expect(Math.max(...errorsM)).toBeLessThan(0.001);
}

const createNumberArbitrary = (min, max) =>
  fc.oneof(fc.integer({ min, max }), fc.double({ min, max, noNaN: true }));
const lineArbitrary = fc
  .tuple(
    fc.record({
      lat: createNumberArbitrary(-80, 80),
      lon: createNumberArbitrary(-180, 180),
    }),
    fc.array(createNumberArbitrary(0, 360), { minLength: 1, maxLength: 20 }),
  )
  .map(([start, headingsDeg]) => [
    start,
    ...headingsDeg.map((headingDeg, index) =>
      computeDestination(start, headingDeg, 7 * index + 1),
    ),
  ]);

test.each([
  ['a.json', formatPathJson],
  ['a.csv', formatPathCsv],
])('%s returns every coordinate within 1 mm', (fileName, formatPath) => {
  fc.assert(
    fc.property(lineArbitrary, points => {
      const text = formatPath(
        getPathLine(buildPath({ mode: 'curve', sourcePoints: points })),
      );
      expectWithinMillimetre(
        importFiles({ [fileName]: text }).paths[0].points,
        points,
      );
    }),
    { seed: 6 },
  );
});

test('a field returns with its obstacles, entrance and paths', () => {
  const field = buildField({
    obstacles: [buildSquare(5, 5, 4).reverse()],
    entrance: buildPosition(0, 3),
  });
  const paths = [
    buildPath(),
    buildPath({
      name: 'Whole field',
      mode: 'auto',
      polyline: buildSquare(2, 2, 20),
    }),
  ];
  const content = importFiles({
    'a.geojson': formatFieldGeoJson(field, paths),
  });
  expect(content).toMatchObject({
    fields: [{ name: field.name, entrance: field.entrance }],
    paths: [
      { name: 'AB line', replayAsRecorded: false },
      { name: 'Whole field', replayAsRecorded: true },
    ],
  });
  expectWithinMillimetre(content.fields[0].boundary, field.boundary);
  expectWithinMillimetre(content.fields[0].obstacles[0], field.obstacles[0]);
  paths.forEach((path, index) =>
    expectWithinMillimetre(content.paths[index].points, path.polyline),
  );
});

test('a track returns every point, and no line spans a gap', () => {
  const track = buildTrack(400);
  const { paths } = importFiles({
    'a.geojson': formatTrackGeoJson(buildJob(), track),
  });
  expect(paths.map(({ points }) => points.length)).toEqual([160, 160, 80]);
  expectWithinMillimetre(
    paths.flatMap(({ points }) => points),
    Array.from(track.lat, (lat, index) => ({ lat, lon: track.lon[index] })),
  );
});

test('the line of a generated job is its route', () => {
  const snapshot = buildJobSnapshot({ path: buildPath({ mode: 'auto' }) });
  expectWithinMillimetre(getSnapshotLine('A', snapshot).points, [
    buildPosition(15, 10),
    buildPosition(15, 90),
  ]);
});

test.each([
  '=1+1',
  '+81',
  '-2',
  '@SUM(A1)',
  ' =A1\nB',
  '＝1',
  '\tA',
  '3-15',
  '007',
])('%j stays text in a spreadsheet', text => {
  expect(
    Papa.parse(formatSpreadsheetCsv([[text, '北, "A"', { literal: '-1.5' }]]))
      .data[0],
  ).toEqual([`'${text}`, '北, "A"', '-1.5']);
});

test('a file name has no separators', () => {
  expect(createFileName('../北: 1/2', 'csv')).toBe('_._北_ 1_2.csv');
});
