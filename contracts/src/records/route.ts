import { z } from 'zod';
import { createPointListSchema, latLonSchema } from './common';

/** A position on a local tangent plane: x is metres east, y is metres north. */
export const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

export const segmentKindSchema = z.enum([
  'pass',
  'headland',
  'turn',
  'transit',
  'manual',
]);
export type SegmentKind = z.infer<typeof segmentKindSchema>;

export const routeSegmentSchema = z.object({
  kind: segmentKindSchema,
  reverse: z.boolean(),
  /** 1-based number of the pass or headland lap; 0 on a connection. */
  passNumber: z.int().min(0),
  /** Positions of the rear axle's centre, in travel order. */
  points: createPointListSchema(pointSchema, ({ x, y }) =>
    typeof x === 'number' && typeof y === 'number' && Number.isFinite(x + y)
      ? { x, y }
      : null,
  ).min(2),
});
export type RouteSegment = z.infer<typeof routeSegmentSchema>;

/** Segments in driving order, each starting where the previous one ends. */
export const routeSchema = z.object({
  /** Tangent point of the plane that the segments are expressed in. */
  origin: latLonSchema,
  segments: z.array(routeSegmentSchema),
});
export type Route = z.infer<typeof routeSchema>;

/** The dimensions of a machine with one implement, as the planner sees them. */
export const vehicleProfileSchema = z.object({
  implementWidthM: z.number().positive(),
  overlapM: z.number().min(0),
  turnRadiusM: z.number().positive(),
  frontOverhangM: z.number().min(0),
  rearOverhangM: z.number().min(0),
  allowReverse: z.boolean(),
  maxSpeedKmh: z.number().positive(),
});
export type VehicleProfile = z.infer<typeof vehicleProfileSchema>;
