import { MAX_POINT_COUNT } from '@furrowline/contracts';
import { ImportError } from './ImportError';

const MAX_IMPORT_SIZE_MB = 50;
export const MAX_IMPORT_SIZE_BYTES = MAX_IMPORT_SIZE_MB * 1024 * 1024;

/** Throws unless the total `sizeBytes` of an import, after decompression, is within the limit. */
export function checkImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_SIZE_BYTES) {
    throw new ImportError('tooLarge', { limit: MAX_IMPORT_SIZE_MB });
  }
}

/** Throws unless the total `pointCount` of an import is within the limit. */
export function checkPointCount(pointCount: number): void {
  if (pointCount > MAX_POINT_COUNT) {
    throw new ImportError('tooManyPoints', {
      limit: MAX_POINT_COUNT.toLocaleString('en'),
    });
  }
}
