// The order of versions that come from a backup file, which holds no vectors.
import type { Attributes } from './attributes';
import { joinVectors, type RecordVectors } from './versionVectors';

/** Returns vectors without an edit. A tombstone's are marked, to distinguish it from a later deletion. */
export function createRestoredVectors(record: Attributes): RecordVectors {
  return record.deletedAt ? { restoredTombstone: {} } : {};
}

/** Such a tombstone only satisfies references, and deletes no stored record. */
export function isRestoredTombstone(vectors: RecordVectors): boolean {
  return 'restoredTombstone' in vectors;
}

/** Returns `vectors` with the edits of a restored record ordered after its creation in `otherVectors`. */
export function inheritCreation(
  vectors: RecordVectors,
  otherVectors: RecordVectors,
): RecordVectors {
  if (vectors.id || !otherVectors.id) {
    return vectors;
  }
  return Object.fromEntries(
    Object.entries(vectors).map(([group, vector]) => [
      group,
      joinVectors(vector, otherVectors.id),
    ]),
  );
}

/** Whether `job` has more points than `other`, or as many and has ended. False for other records. */
export function isProgressAhead(job: Attributes, other: Attributes): boolean {
  return job.trackPointCount === other.trackPointCount
    ? Boolean(job.endedAt) && other.endedAt === null
    : Number(job.trackPointCount) > Number(other.trackPointCount);
}
