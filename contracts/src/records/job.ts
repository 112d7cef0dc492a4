import { z } from 'zod';
import {
  baseRecordSchema,
  idSchema,
  latLonSchema,
  nameSchema,
  timestampSchema,
} from './common';
import { fieldGeometrySchema } from './field';
import { workTypeSchema } from './machine';
import { pathDefinitionSchema } from './path';
import { routeSchema, vehicleProfileSchema } from './route';

export const MAX_OUTLINE_POINT_COUNT = 32;

export const jobStateSchema = z.enum([
  'ready',
  'running',
  'paused',
  'stopped',
  'completed',
  'interrupted',
]);
export type JobState = z.infer<typeof jobStateSchema>;

/** A job's summary. Its snapshot and track are stored and transferred separately. */
export const jobSchema = baseRecordSchema.extend({
  machineId: idSchema,
  fieldId: idSchema,
  pathId: idSchema,
  presetId: idSchema.nullable(),
  /** The device that started the job, and the only one that writes its state and track. */
  deviceId: idSchema,
  /** The job whose coverage this one inherits. */
  continuedJobId: idSchema.nullable(),
  state: jobStateSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  distanceWorkedM: z.number().min(0),
  areaHa: z.number().min(0),
  avgErrorCm: z.number().min(0),
  /** Time spent in state `running`. */
  durationMs: z.number().min(0),
  trackPointCount: z.int().min(0),
  workType: workTypeSchema.nullable(),
  note: z.string().max(2000),
  machineName: nameSchema,
  fieldName: nameSchema,
  pathName: nameSchema,
  implementWidthM: z.number().positive(),
  /** Simplified boundary for list thumbnails. */
  outline: z.array(latLonSchema).max(MAX_OUTLINE_POINT_COUNT),
});
export type Job = z.infer<typeof jobSchema>;

/** The geometry that a job was driven with, unaffected by later edits and deletions. */
export const jobSnapshotSchema = z.object({
  field: fieldGeometrySchema,
  path: pathDefinitionSchema,
  vehicle: vehicleProfileSchema,
  route: routeSchema,
});
export type JobSnapshot = z.infer<typeof jobSnapshotSchema>;
