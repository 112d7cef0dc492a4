import {
  getRefusal,
  importFiles,
} from '../../../../dev/testing/importFixtures';

const EXPECTED_POINTS = [
  { lat: 43.06, lon: 141.35 },
  { lat: 43.061, lon: 141.351 },
];

function readPoints(content, options?) {
  return importFiles({ 'path.csv': content }, options).paths[0].points.map(
    ({ lat, lon }) => ({
      lat: Number(lat.toFixed(9)),
      lon: Number(lon.toFixed(9)),
    }),
  );
}

test.each([
  ['no header', '43.06,141.35\n43.061,141.351'],
  ['longitude first', 'Longitude,LAT\n141.35,43.06\n141.351,43.061\n'],
  [
    'extra columns',
    'id,lng,note,lat\n1,141.35,"a, b\nc",43.06\n2,141.351,,43.061',
  ],
  ['Japanese names', '経度（度）,緯度（度）\n141.35,43.06\n141.351,43.061'],
  ['Korean names', '경도,위도\n141.35,43.06\n141.351,43.061'],
  [
    'decorated names',
    'Lat RMS,GPSLongitude,latitude_deg,Plate\n1,141.35,43.06,x\n1,141.351,43.061,x',
  ],
  [
    'a title and blank rows',
    'North field, 2024\n\nlat,lon\n43.06,141.35\n,\n43.061,141.351\n\n',
  ],
  [
    'a title and no header',
    '[2024 North field],\n43.06,141.35\n43.061,141.351',
  ],
  [
    'semicolons and decimal commas',
    'sep=;\nlat;lon\n43,06;141,35\n43,061;141,351',
  ],
  ['quoted decimal commas', '"43,06","141,35"\n"43,061","141,351"'],
  [
    'units and an average',
    'id,lat,lon\n,[deg],[deg]\n1,43.06,141.35\n2,43.061,141.351\n平均,43.0605,141.3505',
  ],
  ['tabs', 'lat\tlon\n43.06\t141.35\n43,061\t141,351'],
  ['spaces', 'lat lon\n43.06  141.35\n43.061 141.351'],
  ['pairs pasted into one cell', '"43.06, 141.35"\n"43.061, 141.351"'],
  [
    'full-width characters',
    'ｌａｔ，ｌｏｎ\n４３．０６，１４１．３５\n43.061,１４１．３５１',
  ],
  [
    'a byte order mark and CRLF',
    '\ufefflat,lon\r\n43.06,141.35\r\n43.061,141.351\r\n\x1a',
  ],
  ['mixed line endings', 'lat,lon\r43.06,141.35\n43.061,141.351\r\n'],
  [
    'UTF-16',
    Buffer.from(
      '\ufefflat\tlon\r\n43.06\t141.35\r\n43.061\t141.351',
      'utf16le',
    ),
  ],
  [
    'padding and text guards',
    'lat , lon\n 43.06 , "141.35"\n="43.061",\'141.351',
  ],
  ['hemispheres', 'N43.06,141.35°E\n北緯43.061,東経141.351'],
  ['minutes and seconds', '43°03\'36"N,141度21分\n43 3.66,141:21:03.6'],
  ['a leading counter', '1,43.06,141.35\n2,43.061,141.351'],
  ['a leading line number', '1,43.06,141.35\n1,43.061,141.351'],
  ['a leading name', 'A,43.06,141.35\nB,43.061,141.351'],
  [
    'an unlabelled note and comments',
    'lat,lon\n43.06,141.35,start\n# turn\n43.061,141.351',
  ],
  [
    'longitude, latitude and altitude',
    '141.35,43.06,12.5\n141.351,43.061,12.5',
  ],
  [
    'the notations of surveyors',
    '43-03-36.0,141°21′00″.0\n43度3分39秒6,141-21-03.6',
  ],
  [
    'columns for degrees, minutes and seconds',
    '위도_도,위도_분,위도_초,경도_도,경도_분,경도_초\n43,3,36,141,21,0\n43,3,39.6,141,21,3.6',
  ],
  [
    'merged header cells over those columns',
    '点名,緯度,,,経度,,\n,度,分,秒,度,分,秒\nA,43,3,36,141,21,0\nB,43,3,39.6,141,21,3.6',
  ],
  ['those columns and no header', '1 43 3 36 141 21 0\n2 43 3 39.6 141 21 3.6'],
  [
    'columns for degrees and minutes',
    '43,3.6,N,141,21,E\n43,3.66,N,141,21.06,E',
  ],
  [
    'both notations',
    '緯度(度分秒),経度(度分秒),緯度(10進),経度(10進)\n430336,1412100,43.06,141.35\n430339.6,1412103.6,43.061,141.351',
  ],
  ['a leading time of day', '10:30:01,43.06,141.35\n10:30:02,43.061,141.351'],
  ['a date in three columns', '2026,5,1,43.06,141.35\n2026,5,1,43.061,141.351'],
  ['a line number before the longitude', '1,141.35,43.06\n1,141.351,43.061'],
  ['blank columns', ',北圃場\n,43.06,,141.35\n,43.061,,141.351'],
  [
    'a title that names the axes',
    '緯度、経度の一覧\n経度,緯度\n141.35,43.06\n141.351,43.061',
  ],
  ['Korean X and Y', '좌표(X),좌표(Y)\n141.35,43.06\n141.351,43.061'],
  [
    'indented summaries and a footnote',
    ',No,緯度,経度\n,1,43.06,141.35\n,2,43.061,141.351\n,平均値,43.0605,141.3505\n,最大,43.061,141.351\n※世界測地系',
  ],
  [
    'a field name for each point',
    'field,lat,lon\nA,43.06,141.35\nB,43.061,141.351',
  ],
])('reads a file with %s', (_name, content) => {
  expect(readPoints(content)).toEqual(EXPECTED_POINTS);
});

test.each([
  ['Shift_JIS', '8c6f93782c88dc9378'],
  ['EUC-KR', 'b0e6b5b52cc0a7b5b5'],
])('reads a %s header only in that encoding', (encoding, headerHex) => {
  const content = Buffer.concat([
    Buffer.from(headerHex, 'hex'),
    Buffer.from('\n141.35,43.06\n141.351,43.061'),
  ]);
  expect(readPoints(content, { encoding })).toEqual(EXPECTED_POINTS);
  expect(getRefusal({ 'path.csv': content })).toMatchObject({
    code: 'wrongEncoding',
  });
});

test('applies hemispheres in cells and in their own columns', () => {
  expect(readPoints('S34.5,58.4 W\n-34.51,−58.4')[0]).toEqual({
    lat: -34.5,
    lon: -58.4,
  });
  expect(
    readPoints('lat,N/S,lon,E/W\n34.5,S,58.4,W\n34.51,S,58.4,W')[0],
  ).toEqual({ lat: -34.5, lon: -58.4 });
});

test('reads a path for each name in a field column', () => {
  const content =
    '圃場名,緯度,経度\n北,43.06,141.35\n北,43.061,141.351\n南,43.05,141.35\n,43.051,141.35';
  expect(importFiles({ 'path.csv': content }).paths).toMatchObject([
    { name: '北', points: EXPECTED_POINTS },
    { name: '南', points: [{ lat: 43.05 }, { lat: 43.051 }] },
  ]);
});

test('finds unlabelled coordinates after a measurement', () => {
  expect(
    readPoints('12.51,43.061234,141.351234\n12.52,43.061834,141.351334')[0],
  ).toEqual({ lat: 43.061234, lon: 141.351234 });
});

test('names the encoding as the cause of an unreadable degree sign', () => {
  const content = Buffer.from(
    'lat,lon\n43.06\x81\x8b,141.35\n43.061\x81\x8b,141.351',
    'latin1',
  );
  expect(getRefusal({ 'path.csv': content })).toMatchObject({
    code: 'wrongEncoding',
  });
  expect(readPoints(content, { encoding: 'Shift_JIS' })).toEqual(
    EXPECTED_POINTS,
  );
});

test('accepts whole degrees among fractional ones', () => {
  expect(
    readPoints('lat,lon,alt,speed\n43,141,10,5\n43.001,141,10,5')[0],
  ).toEqual({ lat: 43, lon: 141 });
});

test.each([
  ['141.35,43.06\n141.351,43.061', 'axesSwapped'],
  ['X,Y\n43.06,141.35\n43.061,141.351', 'columnsAssumed'],
  ['43.06,141.35\n4.3061,141.351', 'longSegment'],
])('%j carries the notice %s', (content, notice) => {
  expect(importFiles({ 'path.csv': content }).paths[0]).toMatchObject({
    notices: [notice],
    points: [EXPECTED_POINTS[0], {}],
  });
});

test.each([
  ['lat,lon\n43.06,141.35\nabc,141.35', 'invalidLatitude', 3],
  [
    'Title\n\nlat,lon,note\n43.06,141.35,"a\nb"\n\n43.07,',
    'missingLongitude',
    6,
  ],
  ['43.O6,141.35\n43.07,141.35\n43.08,141.35', 'invalidLatitude', 1],
  ['4e.06,14l.35\n43.07,141.35\n43.08,141.35', 'invalidLatitude', 1],
  ['abc,141.35\n43.07,141.35\n43.08,141.35', 'invalidLatitude', 1],
  ['lat,lon\n43.06,141.35\n#N/A,#N/A', 'invalidLatitude', 3],
  ['abc,def\n43.07,141.35\n43.08,141.35', 'columnsNotFound', 1],
  ['43.06.141.35\n43.07,141.35\n43.08,141.35', 'invalidLatitude', 1],
  ['43.06\n43.07,141.35\n43.08,141.35', 'missingLongitude', 1],
  ['0x2b,141.35\n43.07,141.35', 'invalidLatitude', 1],
  ["43°61',141.35\n43.07,141.35", 'invalidLatitude', 1],
  ['43,06,141,35\n43,07,141,36', 'splitDecimal', 1],
  ['43,06,141,35\n43.07,141.36\n43.08,141.36', 'splitDecimal', 1],
  ['lat,lon\n43.05,141.35\n43,06,141,35', 'splitDecimal', 3],
  ['lat,lon,alt,speed\n43.05,141.35,1,2\n43,06,141,35', 'splitDecimal', 3],
  ['id,lat,lon\n1,43,06,141,35\n2,43,07,141,35', 'splitDecimal', 2],
  ['lat,lon\n43.05,141.35\n43.06,141,35', 'splitDecimal', 3],
  [
    'name,alt,lat,lon\na,12.5,43.06,141.35\na,b,12.5,43.07,141.35',
    'extraCells',
    3,
  ],
  ['43.06,141.35\n141.35,43.06', 'swappedAxes', 2],
  ['43.06,141.35\n93.06,141.35', 'latitudeOutOfRange', 2],
  ['43.06,141.35\n43.06,1413.5', 'longitudeOutOfRange', 2],
  ['X,Y\n-104000.5,-73000.2\n-104010.5,-73000.2', 'projectedCoordinates', 2],
  ['Easting,Northing\n10,20\n11,21', 'projectedCoordinates', 1],
  [
    '緯度(日本測地系),経度(日本測地系)\n43.06,141.35\n43.07,141.35',
    'tokyoDatum',
    1,
  ],
  ['lat,lon,note\n43.06,141.35,"open\n43.07,141.35,x', 'unbalancedQuote', 2],
  [
    '緯度(度分秒),経度(度分秒)\n43.0336,141.21\n43.03396,141.21036',
    'packedDegrees',
    2,
  ],
  ['430336.0,1412100.0\n430339.6,1412103.6', 'packedDegrees', 1],
  [
    '010200,4303.6,N,14121.0,E,4,12,0.60\n010201,4303.66,N,14121.06,E,4,12,0.61',
    'packedDegrees',
    1,
  ],
  ['lat,,,lon,,\n43,3,36,141,21,0\n43,,39.6,141,21,3.6', 'invalidLatitude', 3],
  [
    '1,-104000.5,-73000.2,12.5,0.01\n2,-104010.5,-73000.2,12.51,0.02',
    'projectedCoordinates',
    1,
  ],
  ['12.51,43.06,141.35\n12.52,43.061,141.351', 'ambiguousColumns', 1],
  ['X(m),Y(m)\n1.5,2\n20.5,3.1', 'projectedCoordinates', 1],
  ['lat,lon\n0,0\n43.06,141.35\n43.07,141.35', 'zeroPosition', 2],
  ['lat,lon,datum\n43.06,141.35,Tokyo\n43.07,141.35,Tokyo', 'tokyoDatum', 2],
  ['위도(Bessel),경도(Bessel)\n36.1,127.1\n36.11,127.1', 'tokyoDatum', 1],
  ['43.06,141.35\n43.07,141.35\n※日本測地系', 'tokyoDatum', 3],
  [
    '緯度,経度,終点緯度,終点経度\n43.06,141.35,43.061,141.35\n43.07,141.36,43.071,141.36',
    'ambiguousColumns',
    1,
  ],
])('rejects %j with %s in row %i', (content, code, rowNumber) => {
  expect(getRefusal({ 'path.csv': content })).toMatchObject({
    code,
    rowNumber,
    fileName: 'path.csv',
  });
});

test.each([
  ['', 'emptyFile'],
  ['$GNGGA,010200.00,4303.6,N,14121.0,E,4,12,0.6*5A', 'unsupportedFormat'],
  ['lat,lon\n', 'tooFewPoints'],
  ['lat,lon\n43.06,141.35\n43.06,141.35', 'tooFewPoints'],
])('rejects %j with %s', (content, code) => {
  expect(getRefusal({ 'path.csv': content })).toMatchObject({ code });
});

test('numbers rows across chunks that end inside quoted cells', () => {
  const content = `lat,lon,note\n${'43.06,141.35,"a\nb\nc"\n\n'.repeat(
    10_000,
  )}43.06,x`;
  expect(getRefusal({ 'path.csv': content })).toMatchObject({
    rowNumber: 20_002,
  });
});

test('refuses more rows than the point limit', () => {
  expect(
    getRefusal({ 'path.csv': '43.1,141.1\n'.repeat(502_000) }),
  ).toMatchObject({ code: 'tooManyPoints' });
});
