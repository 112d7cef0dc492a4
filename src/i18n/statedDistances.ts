import { MAX_FIELD_EXTENT_M } from '../domain/boundary/validateFieldRings';
import { HEADING_LINE_LENGTH_M } from '../domain/formats/lineGeometry';
import { LONG_SEGMENT_M } from '../domain/formats/validateItems';
import { MIN_PASS_LENGTH_M } from '../domain/planner/footprint/clipCurve';
import { MAX_CURVED_LENGTH_M } from '../domain/planner/limits';
import {
  formatNumber,
  selectUnit,
  type UnitPreferences,
} from '../domain/units/units';

/** Constants that any text can state in the user's units, as `{{name, distance}}`. */
export const STATED_DISTANCES = {
  maxFieldExtentM: MAX_FIELD_EXTENT_M,
  maxCurvedLengthM: MAX_CURVED_LENGTH_M,
  minLineLengthM: Math.ceil(MIN_PASS_LENGTH_M),
  headingLineLengthM: HEADING_LINE_LENGTH_M,
  longSegmentM: LONG_SEGMENT_M,
  tokyoDatumShiftM: 400,
};

export function formatStatedDistance(
  distanceM: number,
  unitSystem: UnitPreferences['unitSystem'],
): string {
  const unit = selectUnit(
    'distance',
    { unitSystem, areaUnit: 'hectare' },
    distanceM,
  );
  const fractionDigits = distanceM < 10 * unit.size ? 1 : 0;
  return (
    formatNumber(distanceM, { ...unit, fractionDigits, isTrimmed: true }) +
    unit.suffix
  );
}
