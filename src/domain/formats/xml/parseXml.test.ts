import {
  buildIsoXmlLine,
  buildSquare,
  buildTaskData,
  getRefusal,
  importFiles,
  ISOXML_PARTFIELD,
  toTuples,
} from '../../../../dev/testing/importFixtures';
import { buildPosition } from '../../../../dev/testing/records';
import { computeFieldAreaM2, computeHeadingDeg } from '../../geodesy/geodesic';

const getAreaM2 = ({ boundary, obstacles }) =>
  computeFieldAreaM2(boundary, obstacles);
const buildKml = body =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
const buildFolder = (name, body) =>
  `<Folder><name>${name}</name>${body}</Folder>`;
const buildPlacemark = (name, body) =>
  `<Placemark><name>${name}</name>${body}</Placemark>`;
const buildLineString = text =>
  `<LineString><coordinates>${text}</coordinates></LineString>`;
const buildRing = (side, text) =>
  `<${side}BoundaryIs><LinearRing><coordinates>${text}</coordinates></LinearRing></${side}BoundaryIs>`;
const buildPolygon = (outer, ...holes) =>
  `<Polygon>${buildRing('outer', outer)}${holes.map(hole =>
    buildRing('inner', hole),
  )}</Polygon>`;
const formatSquare = (...dimensions) =>
  toTuples(buildSquare(...dimensions)).join(' ');

describe('KML', () => {
  test('reads an open ring with one tuple per line', () => {
    const polygon = buildPolygon(
      '\n141,43\n141.001,43\n141.001,43.001\n141,43.001\n',
    );
    const [field] = importFiles({
      'a.kml': buildKml(buildPlacemark('Paddy', polygon)),
    }).fields;
    expect(getAreaM2(field)).toBeCloseTo(9058.5, 1);
  });

  test('reads holes, tracks and spaced tuples under any namespace prefix', () => {
    const geometries = [
      buildPolygon(formatSquare(0, 0, 100), formatSquare(45, 45, 10)),
      buildLineString('141, 43, 5\t141.001 ,43,5'),
      '<gx:Track><gx:coord>141 43 0</gx:coord><gx:coord/><gx:coord>141 43.001 0</gx:coord></gx:Track>',
    ];
    const placemark = buildPlacemark(
      '<![CDATA[A & B]]>',
      `<MultiGeometry>${geometries.join('')}</MultiGeometry>`,
    );
    const { fields, paths } = importFiles({
      'a.kml': buildKml(buildFolder('Farm', placemark)).replace(
        /<(\/?)(\w+[ >])/g,
        '<$1k:$2',
      ),
    });
    expect(getAreaM2(fields[0])).toBeCloseTo(9900, 1);
    expect(paths).toMatchObject([
      {
        name: 'A & B',
        points: [
          { lat: 43, lon: 141 },
          { lat: 43, lon: 141.001 },
        ],
      },
      {
        points: [
          { lat: 43, lon: 141 },
          { lat: 43.001, lon: 141 },
        ],
      },
    ]);
  });

  test('reads every outer ring of a polygon, and its name from the attribute table', () => {
    const rings = [0, 200].map(eastM =>
      buildRing('outer', formatSquare(eastM, 0, 100)),
    );
    const body = `<ExtendedData><SchemaData><SimpleData name="圃場名">北</SimpleData></SchemaData></ExtendedData><Polygon>${rings.join(
      '',
    )}</Polygon>`;
    expect(
      importFiles({ 'a.kml': buildKml(buildPlacemark('', body)) }).fields,
    ).toMatchObject([{ name: '北' }, { name: '北' }]);
  });

  test('reads the holes and curves of an AgOpenGPS export, and not its coverage', () => {
    const line = buildPlacemark('Bend', buildLineString('139,37.8 139,37.801'));
    const rings = [formatSquare(0, 0, 100), formatSquare(45, 45, 10)].map(
      ring => buildPlacemark('', buildPolygon(ring)),
    );
    const body =
      buildFolder('Boundaries', rings.join('')) +
      buildFolder('AB_Lines', line) +
      buildFolder('Curve_Lines', line) +
      buildFolder('Sections', rings[1]);
    const { fields, paths, skipped } = importFiles({
      'Field.kml': buildKml(body),
    });
    expect(fields.map(getAreaM2)).toEqual([expect.closeTo(9900, 1)]);
    expect(paths).toMatchObject([{ swathEdge: { lateralOffsetM: 0 } }]);
    expect(skipped).toMatchObject([
      { reason: 'duplicate' },
      { reason: 'coverage' },
    ]);
  });

  test('decodes the encoding that the file declares', () => {
    const text = `<?xml version="1.0" encoding="Shift_JIS"?>${buildKml(
      buildPlacemark('\x93\x63', buildLineString('141,43 141,43.001')),
    )}`;
    expect(
      importFiles({ 'a.kml': Buffer.from(text, 'latin1') }).paths[0].name,
    ).toBe('田');
  });

  test.each([
    ['141,43 141,5,43,2', 'invalidPosition'],
    ['141,43 141.0O1,43', 'invalidLongitude'],
    ['141,43 43,141', 'swappedAxes'],
  ])('refuses the tuples %s', (text, code) => {
    expect(
      getRefusal({
        'a.kml': buildKml(buildPlacemark('AB', buildLineString(text))),
      }),
    ).toMatchObject({ code, itemName: 'AB', pointNumber: 2 });
  });
});

test('GPX segments are separate paths', () => {
  const buildPoints = tag =>
    `<${tag} lat="43" lon="141"/><${tag} lon="141" lat="43.001"><ele>5</ele></${tag}>`;
  const segment = `<trkseg>${buildPoints('trkpt')}</trkseg>`;
  const text = `<gpx><wpt lat="43" lon="141"/><rte>${buildPoints(
    'rtept',
  )}</rte><trk><name>Day</name>${segment}<trkseg/>${segment}</trk></gpx>`;
  expect(importFiles({ 'log.gpx': text })).toMatchObject({
    paths: ['log', 'Day', 'Day'].map(name => ({
      name,
      lengthM: expect.closeTo(111.09, 2),
    })),
    skipped: [{ reason: 'marker' }, { reason: 'empty' }],
  });
});

test('GPX points logged without a fix are omitted, with a notice', () => {
  const noFix = '<trkpt lat="0.0" lon="0.0"/>';
  const start = '<trkpt lat="43" lon="141"/>';
  const end = '<trkpt lat="43.001" lon="141"/>';
  const text = `<gpx><trk><trkseg>${noFix}${start}${noFix}${end}</trkseg><trkseg>${start}${noFix}</trkseg></trk></gpx>`;
  expect(importFiles({ 'log.gpx': text })).toMatchObject({
    paths: [
      {
        lengthM: expect.closeTo(111.09, 2),
        replayAsRecorded: false,
        notices: ['missingPositions'],
      },
    ],
    skipped: [{ reason: 'empty' }],
  });
});

describe('ISOXML', () => {
  test('subtracts a hole, and links the pattern to its field', () => {
    const { fields, paths } = importFiles({
      'TASKDATA.XML': buildTaskData(ISOXML_PARTFIELD),
    });
    expect(getAreaM2(fields[0])).toBeCloseTo(9900, 1);
    expect(paths).toMatchObject([
      { name: 'Centre line', parentId: fields[0].id },
    ]);
  });

  test('reads version 3 guidance, and holes in polygons of their own', () => {
    const body = `<PFD A="PFD1" C="Old">
      <PLN A="1">${buildIsoXmlLine(2, buildSquare(10, 10, 10))}</PLN>
      <PLN A="1">${buildIsoXmlLine(1, buildSquare(0, 0, 100))}</PLN>
      <PLN A="6">${buildIsoXmlLine(1, buildSquare(50, 50, 20))}</PLN>
      ${buildIsoXmlLine(
        5,
        buildSquare(5, 5, 50).slice(0, 2),
        'AB',
      )}</PFD><PFD A="PFD2" C="Bare"/>`;
    const { fields, paths, skipped } = importFiles({
      'TASKDATA.XML': buildTaskData(body),
    });
    expect(fields.map(getAreaM2)).toEqual([expect.closeTo(9500, 1)]);
    expect(paths).toMatchObject([
      { name: 'AB', lengthM: expect.closeTo(50, 3) },
    ]);
    expect(skipped).toEqual([{ name: 'Bare', reason: 'noBoundary' }]);
  });

  test('draws an A+ pattern along its heading, and skips pivots and empty patterns', () => {
    const point = buildIsoXmlLine(5, [buildPosition(0, 0)]);
    const body = `<PFD A="PFD1"><GGP B="Group"><GPN C="2" G="47.5">${point}</GPN><GPN C="4">${point}</GPN><GPN C="3"/></GGP></PFD>`;
    const { paths, skipped } = importFiles({
      'TASKDATA.XML': buildTaskData(body),
    });
    expect(paths).toMatchObject([{ name: 'Group', notices: ['headingLine'] }]);
    expect(computeHeadingDeg(...paths[0].points)).toBeCloseTo(47.5, 6);
    expect(skipped.map(({ reason }) => reason)).toEqual([
      'noBoundary',
      'pivot',
      'empty',
    ]);
  });

  test('needs the external files that hold fields', () => {
    const taskData = {
      'TASKDATA/TASKDATA.XML': buildTaskData(
        '<XFR A="PFD00000"/><XFR A="CTR00000"/>',
      ),
    };
    expect(getRefusal(taskData)).toMatchObject({
      code: 'missingFile',
      name: 'PFD00000.XML',
    });
    const externalFiles = {
      'TASKDATA/pfd00000.xml': `<XFC>${ISOXML_PARTFIELD}</XFC>`,
      'TASKDATA/TLG00001.BIN': '\0',
    };
    expect(importFiles({ ...taskData, ...externalFiles })).toMatchObject({
      fields: [{ name: 'Square' }],
      skipped: [],
    });
  });

  test('refuses a file that is cut at any length', () => {
    const text = buildTaskData(ISOXML_PARTFIELD);
    for (let length = 0; length < text.length - 1; length++) {
      expect(
        getRefusal({ 'TASKDATA.XML': text.slice(0, length) }),
      ).toHaveProperty('code');
    }
  });
});
