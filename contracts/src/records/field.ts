import { z } from 'zod';
import {
  baseRecordSchema,
  latLonSchema,
  nameSchema,
  ringSchema,
} from './common';

/** Upper bound on the vertices of a boundary and its obstacles together. */
export const MAX_FIELD_VERTEX_COUNT = 50_000;
export const MAX_OBSTACLE_COUNT = 500;

export const fieldGeometrySchema = z.object({
  boundary: ringSchema,
  obstacles: z.array(ringSchema).max(MAX_OBSTACLE_COUNT),
  entrance: latLonSchema.nullable(),
});
export type FieldGeometry = z.infer<typeof fieldGeometrySchema>;

export const fieldSchema = baseRecordSchema.extend({
  ...fieldGeometrySchema.shape,
  name: nameSchema,
  /** Geodesic area of the boundary less its obstacles. */
  areaHa: z.number().min(0),
  boundarySource: z.enum(['tapped', 'walked', 'driven', 'imported']),
  /** The boundary was driven with an RTK fix, or the user has been told that it can be metres off. */
  isAccuracyAcknowledged: z.boolean(),
});
export type Field = z.infer<typeof fieldSchema>;
