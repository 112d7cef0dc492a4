import type { LatLon } from '@furrowline/contracts';
import { findAxisIndices } from '../axisNames';
import { createPosition, parsePosition, readPositions } from '../coordinates';
import { ImportError } from '../ImportError';
import type { ItemCollector } from '../ItemCollector';
import { checkPointCount } from '../limits';
import {
  checkFormatVersion,
  describeValue,
  isJsonObject,
  toOptionalBoolean,
  toScalarText,
  type JsonObject,
} from './jsonValue';

export const PATH_FORMAT_NAME = 'furrowline-path';
export const PATH_FORMAT_VERSION = 1;

export function readPositionObject(value: unknown): LatLon {
  if (isJsonObject(value)) {
    if (typeof value.lat === 'number' && typeof value.lon === 'number') {
      return createPosition(value.lat, value.lon);
    }
    const indices = findAxisIndices(Object.keys(value));
    if (indices) {
      const texts = Object.values(value).map(toScalarText);
      return parsePosition(texts[indices.lat], texts[indices.lon]);
    }
  }
  // A bare pair is refused too, because nothing gives its axis order.
  throw new ImportError('invalidPosition', { value: describeValue(value) });
}

/** Reads the app's path format, or a path record, whose points are in `polyline`. */
export function parsePathJson(
  document: JsonObject,
  collector: ItemCollector,
): void {
  const isOwnFormat = document.format === PATH_FORMAT_NAME;
  if (isOwnFormat) {
    checkFormatVersion(document.version, PATH_FORMAT_VERSION);
  }
  const values = document.points ?? document.polyline;
  if (!Array.isArray(values)) {
    throw isOwnFormat
      ? new ImportError('tooFewPoints', { value: 0 })
      : new ImportError('unsupportedFormat');
  }
  if (values.length < 2) {
    throw new ImportError('tooFewPoints', { value: values.length });
  }
  checkPointCount(values.length);
  const name = toScalarText(document.name);
  collector.addPath({
    name,
    points: readPositions(values, name, readPositionObject),
    replayAsRecorded: toOptionalBoolean(document.replayAsRecorded),
  });
}
