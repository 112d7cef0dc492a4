import type { Task } from '../../tasks';
import { ImportError } from '../ImportError';
import type { ItemCollector } from '../ItemCollector';
import { isJsonObject, parseJsonText } from './jsonValue';
import { isGeoJsonObject, parseGeoJson } from './parseGeoJson';
import { parsePathJson } from './pathJson';

/** Reads GeoJSON or a JSON path. A top-level array holds features or points. */
export function* parseJson(text: string, collector: ItemCollector): Task<void> {
  let document = parseJsonText(text);
  if (Array.isArray(document)) {
    document = isGeoJsonObject(document[0])
      ? { features: document }
      : { points: document };
  }
  if (!isJsonObject(document)) {
    throw new ImportError('unsupportedFormat');
  }
  if (isGeoJsonObject(document)) {
    yield* parseGeoJson(document, collector);
  } else {
    parsePathJson(document, collector);
  }
}
