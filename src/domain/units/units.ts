export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const AREA_UNIT_NAMES = [
  'hectare',
  'are',
  'squareMetre',
  'tan',
  'pyeong',
  'acre',
] as const;

export interface UnitPreferences {
  unitSystem: (typeof UNIT_SYSTEMS)[number];
  areaUnit: (typeof AREA_UNIT_NAMES)[number];
}

/**
 * A kind of value, and its stored unit: `dimension` (m; a machine's size),
 * `length` (m; a path), `distance` (m; shown in km or miles when long),
 * `offset` (cm), `speed` (km/h), `area` (ha), `angle` (degrees), `ratio` (0..1),
 * `fileSize` (bytes) and `scalar` (none).
 */
export type Quantity = keyof typeof METRIC_UNITS | 'area';

export interface Unit {
  /** Appended to the number, with a leading space where one is due. */
  suffix: string;
  /** Size of this unit in the quantity's stored unit. */
  size: number;
  fractionDigits: number;
  /** Omits trailing zeros of the fraction. */
  isTrimmed?: boolean;
}

const FOOT_M = 0.3048;
const MILE_M = 1609.344;
// One pyeong (tsubo) is 400/121 m², and one tan is 300 of them.
const PYEONG_HA = 400 / 121 / 10_000;

export const AREA_UNITS: Record<UnitPreferences['areaUnit'], Unit> = {
  hectare: { suffix: ' ha', size: 1, fractionDigits: 2 },
  are: { suffix: ' a', size: 0.01, fractionDigits: 1 },
  squareMetre: { suffix: ' m²', size: 0.0001, fractionDigits: 0 },
  tan: { suffix: ' 反', size: 300 * PYEONG_HA, fractionDigits: 2 },
  pyeong: { suffix: ' 평', size: PYEONG_HA, fractionDigits: 0 },
  acre: { suffix: ' ac', size: 0.40468564224, fractionDigits: 2 },
};

const METRIC_UNITS = {
  dimension: { suffix: ' m', size: 1, fractionDigits: 2, isTrimmed: true },
  length: { suffix: ' m', size: 1, fractionDigits: 1, isTrimmed: true },
  distance: { suffix: ' m', size: 1, fractionDigits: 0 },
  offset: { suffix: ' cm', size: 1, fractionDigits: 1, isTrimmed: true },
  speed: { suffix: ' km/h', size: 1, fractionDigits: 1 },
  angle: { suffix: '°', size: 1, fractionDigits: 1 },
  ratio: { suffix: '%', size: 0.01, fractionDigits: 0 },
  fileSize: { suffix: ' MB', size: 1e6, fractionDigits: 1, isTrimmed: true },
  scalar: { suffix: '', size: 1, fractionDigits: 2, isTrimmed: true },
} satisfies Record<string, Unit>;

const UNITS_BY_SYSTEM = {
  metric: METRIC_UNITS,
  imperial: {
    ...METRIC_UNITS,
    dimension: { ...METRIC_UNITS.dimension, suffix: ' ft', size: FOOT_M },
    length: { ...METRIC_UNITS.length, suffix: ' ft', size: FOOT_M },
    distance: { ...METRIC_UNITS.distance, suffix: ' ft', size: FOOT_M },
    offset: { ...METRIC_UNITS.offset, suffix: ' in', size: 2.54 },
    speed: { ...METRIC_UNITS.speed, suffix: ' mph', size: MILE_M / 1000 },
  },
};

const LONG_DISTANCE_UNITS = {
  metric: { suffix: ' km', size: 1000, fractionDigits: 2 },
  imperial: { suffix: ' mi', size: MILE_M, fractionDigits: 2 },
};

export function selectUnit(
  quantity: Quantity,
  { unitSystem, areaUnit }: UnitPreferences,
  value = 0,
): Unit {
  if (quantity === 'area') {
    return AREA_UNITS[areaUnit];
  }
  const longDistanceUnit = LONG_DISTANCE_UNITS[unitSystem];
  if (quantity !== 'distance' || value < longDistanceUnit.size) {
    return UNITS_BY_SYSTEM[unitSystem][quantity];
  }
  return value < 100 * longDistanceUnit.size
    ? longDistanceUnit
    : { ...longDistanceUnit, fractionDigits: 0 };
}

/** Formats a stored `value` in `unit`, with the separators that all three languages share. */
export function formatNumber(value: number, unit: Unit): string {
  // Adding 0 turns a rounded -0 into 0.
  const rounded = Number((value / unit.size).toFixed(unit.fractionDigits)) + 0;
  const text = unit.isTrimmed
    ? String(rounded)
    : rounded.toFixed(unit.fractionDigits);
  return text.replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}
