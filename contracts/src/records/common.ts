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

/**
 * Returns the equivalent of `z.array(pointSchema)` that stops at the first
 * invalid point. Without a JIT, zod is too slow per element for long lists, so
 * `copyValidPoint` copies the points that pass its check, and zod parses the rest.
 */
export function createPointListSchema<T>(
  pointSchema: z.ZodType<T, T>,
  copyValidPoint: (point: Record<string, unknown>) => T | null,
): z.ZodArray<z.ZodType<T, T>> {
  const { type, properties, required } = z.toJSONSchema(pointSchema);
  const uncheckedPoint: z.ZodType<T, T> = z
    .any()
    .meta({ type, properties, required });
  return z
    .array(uncheckedPoint)
    .max(MAX_POINT_COUNT, { abort: true })
    .check(({ value: points, issues }) => {
      for (let index = 0; index < points.length; index++) {
        const point = copyValidPoint(points[index] ?? {});
        if (point) {
          points[index] = point;
          continue;
        }
        const result = pointSchema.safeParse(points[index]);
        if (!result.success) {
          const [{ message, path }] = result.error.issues;
          issues.push({
            code: 'custom',
            message,
            path: [index, ...path],
            input: points[index],
          });
          return;
        }
        points[index] = result.data;
      }
    });
}

export const polylineSchema = createPointListSchema(
  latLonSchema,
  ({ lat, lon }) =>
    typeof lat === 'number' &&
    typeof lon === 'number' &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180
      ? { lat, lon }
      : null,
);

/** An open ring in either winding: the last vertex does not repeat the first. */
export const ringSchema = polylineSchema.min(3);

/** Attributes of every account record. A non-null `deletedAt` is a tombstone. */
export const baseRecordSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type BaseRecord = z.infer<typeof baseRecordSchema>;
