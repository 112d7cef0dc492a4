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
])('rejects %j with %s in row %i', (content, code, rowNumber) => {
  expect(getRefusal({ 'path.csv': content })).toMatchObject({
    code,
    rowNumber,
    fileName: 'path.csv',
  });
});

test.each([
  ['', 'emptyFile'],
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
