type CodeRange = [first: number, last: number];

/** Geographic systems that agree with WGS84 to within plate motion. */
const GEOGRAPHIC_CODES = [
  4326, 4979, 6668, 6667, 6697, 4612, 4737, 4166, 4490, 4258, 4619, 4269, 6318,
  4617, 4674, 4283, 7844, 4167,
];

/** The Tokyo Datum and Korean 1985, with their projections. */
const TOKYO_DATUM_RANGES: CodeRange[] = [
  [4301, 4301],
  [30161, 30179],
  [3092, 3096],
  [4162, 4162],
  [2096, 2098],
  [5167, 5178],
];

const JGD2000_RANGES: CodeRange[] = [
  [4612, 4612],
  [2443, 2461],
  [3097, 3101],
];

/** Origins of the Japan Plane Rectangular zones I to XIX. */
const JAPAN_PLANE_ORIGINS: [
  latDeg: number,
  lonDeg: number,
  lonMinutes: number,
][] = [
  [33, 129, 30],
  [33, 131, 0],
  [36, 132, 10],
  [33, 133, 30],
  [36, 134, 20],
  [36, 136, 0],
  [36, 137, 10],
  [36, 138, 30],
  [36, 139, 50],
  [40, 140, 50],
  [44, 140, 15],
  [44, 142, 15],
  [44, 144, 15],
  [26, 142, 0],
  [26, 127, 30],
  [26, 124, 0],
  [26, 131, 0],
  [20, 136, 0],
  [26, 154, 0],
];
/** Zone I in JGD2011 and in JGD2000. */
const JAPAN_PLANE_FIRST_CODES = [6669, 2443];

const KOREA_BELTS: Record<
  number,
  [lonDeg: number, falseNorthingM: number] | undefined
> = {
  5180: [125, 500_000],
  5181: [127, 500_000],
  5182: [127, 550_000],
  5183: [129, 500_000],
  5184: [131, 500_000],
  5185: [125, 600_000],
  5186: [127, 600_000],
  5187: [129, 600_000],
  5188: [131, 600_000],
};

const UTM_SERIES: { range: CodeRange; firstZone: number; isSouth?: boolean }[] =
  [
    { range: [32601, 32660], firstZone: 1 },
    { range: [32701, 32760], firstZone: 1, isSouth: true },
    { range: [25828, 25837], firstZone: 28 },
    { range: [6688, 6692], firstZone: 51 },
    { range: [3097, 3101], firstZone: 51 },
  ];

const TRANSVERSE_MERCATOR = '+proj=tmerc +ellps=GRS80';
const OTHER_PROJECTIONS: Record<number, string | undefined> = {
  3857: 'EPSG:3857',
  5179: `${TRANSVERSE_MERCATOR} +lat_0=38 +lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000`,
};

function isInRange(code: number, [first, last]: CodeRange): boolean {
  return code >= first && code <= last;
}

export function isGeographicCode(code: number): boolean {
  return GEOGRAPHIC_CODES.includes(code);
}

export function isTokyoDatumCode(code: number): boolean {
  return TOKYO_DATUM_RANGES.some(range => isInRange(code, range));
}

export function isJgd2000Code(code: number): boolean {
  return JGD2000_RANGES.some(range => isInRange(code, range));
}

/** Returns the PROJ definition of the projected system with EPSG `code`, where it is supported. */
export function findProjection(code: number): string | undefined {
  const planeOrigin = JAPAN_PLANE_FIRST_CODES.map(
    firstCode => JAPAN_PLANE_ORIGINS[code - firstCode],
  ).find(Boolean);
  if (planeOrigin) {
    const [latDeg, wholeLonDeg, lonMinutes] = planeOrigin;
    const lonDeg = wholeLonDeg + lonMinutes / 60;
    return `${TRANSVERSE_MERCATOR} +lat_0=${latDeg} +lon_0=${lonDeg} +k=0.9999 +x_0=0 +y_0=0`;
  }
  const belt = KOREA_BELTS[code];
  if (belt) {
    return `${TRANSVERSE_MERCATOR} +lat_0=38 +lon_0=${belt[0]} +k=1 +x_0=200000 +y_0=${belt[1]}`;
  }
  const series = UTM_SERIES.find(({ range }) => isInRange(code, range));
  if (series) {
    const zone = series.firstZone + code - series.range[0];
    return `+proj=utm +ellps=WGS84 +zone=${zone}${
      series.isSouth ? ' +south' : ''
    }`;
  }
  return OTHER_PROJECTIONS[code];
}
