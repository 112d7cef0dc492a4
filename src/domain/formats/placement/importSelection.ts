import type { Field, LatLon } from '@furrowline/contracts';
import type { ImportContent, ImportedField, ImportedPath } from '../types';
import {
  computeFieldDistanceM,
  findNearestField,
  MAX_FIELD_DISTANCE_M,
} from './fieldProximity';

/** A file with more fields is a register, from which the user picks a few. */
const MAX_PRESELECTED_FIELD_COUNT = 50;
/** About 1 cm. */
const SAME_VERTEX_TOLERANCE_DEG = 1e-7;

/** A field that can receive a path: a saved one (string id), or one of the same import (number id). */
export interface TargetField {
  id: string | number;
  name: string;
  boundary: readonly LatLon[];
}

export interface PathPlacement {
  field: TargetField;
  /** The gap between the path and `field`, or null when it is too small to flag. */
  farDistanceM: number | null;
}

export function isAlreadySaved(
  { boundary }: ImportedField,
  savedFields: readonly Field[],
): boolean {
  return savedFields.some(
    saved =>
      saved.boundary.length === boundary.length &&
      saved.boundary.every(
        ({ lat, lon }, index) =>
          Math.hypot(lat - boundary[index].lat, lon - boundary[index].lon) <
          SAME_VERTEX_TOLERANCE_DEG,
      ),
  );
}

/** Returns whether `fields` are 筆ポリゴン parcels, which have no names and are chosen on the map. */
export function isParcelRegister(fields: readonly ImportedField[]): boolean {
  return fields.length > 1 && fields[0].landType !== null;
}

function isNearField(path: ImportedPath, field: TargetField): boolean {
  return computeFieldDistanceM(path.points, field) <= MAX_FIELD_DISTANCE_M;
}

/** Returns the ids of the items that start selected. `openField` is the field that the import was started from. */
export function selectInitialItems(
  { fields, paths }: ImportContent,
  savedFields: readonly Field[],
  openField: Field | undefined,
): Set<number> {
  let items: { id: number }[];
  if (openField && paths.length > 0) {
    const nearPaths = paths.filter(path => isNearField(path, openField));
    items = nearPaths.length > 0 ? nearPaths : paths;
  } else {
    const isRegister =
      fields.length > MAX_PRESELECTED_FIELD_COUNT || isParcelRegister(fields);
    items = [
      ...(isRegister
        ? []
        : fields.filter(field => !isAlreadySaved(field, savedFields))),
      ...paths,
    ];
  }
  return new Set(items.map(({ id }) => id));
}

/**
 * Places `path` in the first of `targets` that applies: the one with `chosenId`,
 * its parent in the file, a field of the same import that it lies in, the one
 * with `openFieldId`, or the nearest. Returns null when there are no targets.
 */
export function placePath(
  path: ImportedPath,
  targets: readonly TargetField[],
  {
    chosenId,
    openFieldId,
  }: { chosenId?: TargetField['id']; openFieldId?: string },
): PathPlacement | null {
  const findTarget = (targetId: unknown): TargetField | undefined =>
    targets.find(({ id }) => id === targetId);
  let field = findTarget(chosenId) ?? findTarget(path.parentId);
  if (!field) {
    const nearest = findNearestField(path.points, targets);
    const isInNewField =
      typeof nearest?.id === 'number' && isNearField(path, nearest);
    field = isInNewField ? nearest : findTarget(openFieldId) ?? nearest;
  }
  if (!field) {
    return null;
  }
  const distanceM = computeFieldDistanceM(path.points, field);
  return {
    field,
    farDistanceM: distanceM > MAX_FIELD_DISTANCE_M ? distanceM : null,
  };
}
