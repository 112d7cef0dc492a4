import { z } from 'zod';

/** Upper bound on the vertices of one polyline or ring. */
export const MAX_POINT_COUNT = 500_000;
export const MAX_NAME_LENGTH = 40;

export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** A WGS84 position in degrees. */
export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

export const polylineSchema = z.array(latLonSchema).max(MAX_POINT_COUNT);

/** An open ring in either winding: the last vertex does not repeat the first. */
export const ringSchema = polylineSchema.min(3);

/** Attributes of every account record. A non-null `deletedAt` is a tombstone. */
export const baseRecordSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type BaseRecord = z.infer<typeof baseRecordSchema>;
