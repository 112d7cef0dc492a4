import { z } from 'zod';

const replicaIdSchema = z.string().regex(/^[0-9a-f]{1,32}$/);
const groupNameSchema = z
  .string()
  .regex(/^[0-9A-Za-z]{1,40}(\.[0-9a-z-]{1,36})?$/);

/** The counter of the last edit by each replica, that is, each device database. */
const versionVectorSchema = z.record(replicaIdSchema, z.int().positive());
export type VersionVector = z.infer<typeof versionVectorSchema>;

/**
 * Version vectors by attribute group. The entry `id` is the record's creation,
 * and stands for every group that has no entry.
 */
export const recordVectorsSchema = z.record(
  groupNameSchema,
  versionVectorSchema,
);
export type RecordVectors = z.infer<typeof recordVectorsSchema>;

export type VectorOrder = 'equal' | 'older' | 'newer' | 'concurrent';

export function getGroupVector(
  vectors: RecordVectors,
  group: string,
): VersionVector {
  return vectors[group] ?? vectors.id ?? {};
}

function hasUnseenEdit(vector: VersionVector, other: VersionVector): boolean {
  return Object.keys(vector).some(
    replicaId => vector[replicaId] > (other[replicaId] ?? 0),
  );
}

/** Returns how `vector` relates to `other`. */
export function compareVectors(
  vector: VersionVector,
  other: VersionVector,
): VectorOrder {
  if (hasUnseenEdit(vector, other)) {
    return hasUnseenEdit(other, vector) ? 'concurrent' : 'newer';
  }
  return hasUnseenEdit(other, vector) ? 'older' : 'equal';
}

/**
 * Returns `vectors` after an edit of `groups` by `replicaId`. Counters are at
 * least `timeMs`, so a database restored from a device backup never reuses one.
 */
export function advanceVectors(
  vectors: RecordVectors,
  groups: string[],
  replicaId: string,
  timeMs: number,
): RecordVectors {
  const advanced = { ...vectors };
  for (const group of groups) {
    const vector = getGroupVector(vectors, group);
    const counter = Math.max((vector[replicaId] ?? 0) + 1, Math.floor(timeMs));
    advanced[group] = { ...vector, [replicaId]: counter };
  }
  return advanced;
}

/** Returns the smallest vector that has seen every edit of both. */
export function joinVectors(
  vector: VersionVector,
  other: VersionVector,
): VersionVector {
  const joined = { ...vector };
  for (const [replicaId, counter] of Object.entries(other)) {
    joined[replicaId] = Math.max(counter, vector[replicaId] ?? 0);
  }
  return joined;
}

export function compareGroupVectors(
  group: string,
  vectors: RecordVectors,
  otherVectors: RecordVectors,
): VectorOrder {
  return compareVectors(
    getGroupVector(vectors, group),
    getGroupVector(otherVectors, group),
  );
}
