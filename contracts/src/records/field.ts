import { z } from 'zod';
import {
  baseRecordSchema,
  latLonSchema,
  nameSchema,
  ringSchema,
} from './common';

export const fieldGeometrySchema = z.object({
  boundary: ringSchema,
  obstacles: z.array(ringSchema).max(500),
  entrance: latLonSchema.nullable(),
});
export type FieldGeometry = z.infer<typeof fieldGeometrySchema>;

export const fieldSchema = baseRecordSchema.extend({
  ...fieldGeometrySchema.shape,
  name: nameSchema,
  /** Geodesic area of the boundary less its obstacles. */
  areaHa: z.number().min(0),
  boundarySource: z.enum(['tapped', 'walked', 'driven', 'imported']),
  /** The user has been told that a boundary not driven with RTK can be metres off. */
  isAccuracyAcknowledged: z.boolean(),
});
export type Field = z.infer<typeof fieldSchema>;
