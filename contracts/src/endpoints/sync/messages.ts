import { z } from 'zod';
import { idSchema, timestampSchema } from '../../records/common';
import { jobSnapshotSchema } from '../../records/job';
import { recordVectorsSchema } from './versionVectors';

export const MAX_PAGE_RECORD_COUNT = 500;

const MAX_INT32 = 2 ** 31 - 1;

/** Codes of the error responses that a device acts on. */
export const SyncErrorCode = {
  duplicateName: 'duplicate_name',
  geometryConflict: 'geometry_conflict',
  unknownCursor: 'unknown_cursor',
  unknownReference: 'unknown_reference',
} as const;

const cursorSchema = z
  .string()
  .regex(/^\d{1,9}\.[0-9a-f]{16}$/)
  .describe('The version and the random id of a write to the account');

export const cursorQuerySchema = z.object({ cursor: cursorSchema.optional() });

const offsetSchema = z.coerce.number().int().min(0).max(MAX_INT32).default(0);

export const changesQuerySchema = cursorQuerySchema.extend({
  since: offsetSchema,
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_RECORD_COUNT)
    .default(MAX_PAGE_RECORD_COUNT),
});

export const trackQuerySchema = cursorQuerySchema.extend({
  from: offsetSchema,
});

/** How much of a job's snapshot and track is held. Both are 0 for other records. */
const contentStateSchema = z.object({
  snapshotRevision: z.int(),
  pointCount: z.int(),
});
export type ContentState = z.infer<typeof contentStateSchema>;

/** A record as the backend holds it. A device keeps attributes that it does not know. */
export const remoteRecordSchema = contentStateSchema.extend({
  version: z.int(),
  vectors: recordVectorsSchema,
  record: z.looseObject({
    id: idSchema,
    deletedAt: timestampSchema.nullable(),
  }),
});
export type RemoteRecord = z.infer<typeof remoteRecordSchema>;

export const recordResponseSchema = remoteRecordSchema.extend({
  cursor: cursorSchema,
});
export type RecordResponse = z.infer<typeof recordResponseSchema>;

export const changesPageSchema = z.object({
  /** Null until the account's first write. */
  cursor: cursorSchema.nullable(),
  changes: z.array(remoteRecordSchema),
  /** The `since` of the next request. On the last page, it is the account's latest version. */
  nextSince: z.int(),
  hasMore: z.boolean(),
});
export type ChangesPage = z.infer<typeof changesPageSchema>;

export const revisedSnapshotSchema = z.object({
  revision: z.int().min(1).max(MAX_INT32),
  snapshot: jobSnapshotSchema,
});
export type RevisedSnapshot = z.infer<typeof revisedSnapshotSchema>;

export const MAX_CONTENT_JOB_COUNT = 50;

export const contentRequestSchema = z.object({
  jobIds: z.array(idSchema).min(1).max(MAX_CONTENT_JOB_COUNT),
});

/** One entry for each of the first `jobIds`, in their order. */
export const contentPageSchema = z
  .array(
    z.object({
      snapshot: revisedSnapshotSchema.optional(),
      track: z.string().describe('The first track chunks, in base64'),
    }),
  )
  .min(1);
export type ContentPage = z.infer<typeof contentPageSchema>;
