import { repairFieldRings } from '../boundary/repairFieldRings';
import { computeDistanceM } from '../geodesy/geodesic';
import type { Task } from '../tasks';
import { isZeroPosition } from './coordinates';
import type { CollectedPath, ItemCollector } from './ItemCollector';
import { computeSegmentLengthsM } from './lineGeometry';
import type {
  ImportContent,
  ImportedField,
  ImportedPath,
  SkippedItem,
} from './types';

const MIN_PATH_LENGTH_M = 0.01;
/** Longer than any A+ line, so more likely an outlier than a guidance line. */
export const LONG_SEGMENT_M = 5001;
/** A line whose ends are closer than this share of its length doubles back, and cannot be repeated. */
const MIN_REPEATABLE_CHORD_RATIO = 0.6;

/** Repairs the rings of `field`, with a notice, or returns why it is skipped. */
export function validateField(
  field: ImportedField,
): ImportedField | SkippedItem {
  const result = repairFieldRings(field);
  if (result.problem) {
    return field.boundary.length === 0
      ? { name: field.name, reason: 'empty' }
      : {
          name: field.name,
          reason: 'invalidBoundary',
          problemCode: result.problem.code,
        };
  }
  const notices = [...field.notices];
  if (field.landType) {
    notices.push('tracedParcel');
  }
  if (result.isBoundaryRepaired) {
    notices.push('boundaryRepaired');
  }
  if (result.areObstaclesRepaired) {
    notices.push('obstaclesRepaired');
  }
  return {
    ...field,
    boundary: result.boundary,
    obstacles: result.obstacles,
    notices,
  };
}

function validatePath(path: CollectedPath): ImportedPath | SkippedItem {
  const {
    id,
    name,
    points,
    parentId = null,
    swathEdge = null,
    notices = [],
  } = path;
  const segmentLengthsM =
    points.length > 1 ? computeSegmentLengthsM(points) : [];
  const lengthM = segmentLengthsM.reduce((sum, value) => sum + value, 0);
  if (lengthM < MIN_PATH_LENGTH_M) {
    return { name, reason: 'empty' };
  }
  const chordM = computeDistanceM(points[0], points[points.length - 1]);
  const hasLongSegment = segmentLengthsM.some(value => value > LONG_SEGMENT_M);
  if (hasLongSegment && points.some(isZeroPosition)) {
    return validatePath({
      ...path,
      points: points.filter(point => !isZeroPosition(point)),
      notices: [...notices, 'missingPositions'],
    });
  }
  return {
    id,
    name,
    points,
    lengthM,
    parentId,
    swathEdge,
    replayAsRecorded:
      path.replayAsRecorded ?? chordM < MIN_REPEATABLE_CHORD_RATIO * lengthM,
    notices: hasLongSegment ? [...notices, 'longSegment'] : notices,
  };
}

/** Turns what the parsers collected into valid fields and paths, and lists the rest as skipped. */
export function* validateItems(
  collectors: readonly ItemCollector[],
): Task<ImportContent> {
  const items = collectors.flatMap(({ fields, paths }) => [
    ...fields,
    ...paths,
  ]);
  const content: ImportContent = {
    fields: [],
    paths: [],
    skipped: collectors.flatMap(({ skipped }) => skipped),
  };
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    const result =
      'boundary' in item ? validateField(item) : validatePath(item);
    if ('reason' in result) {
      content.skipped.push(result);
    } else if ('boundary' in result) {
      content.fields.push(result);
    } else {
      content.paths.push(result);
    }
    yield (index + 1) / items.length;
  }
  return content;
}
