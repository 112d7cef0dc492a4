import { z } from 'zod';
import {
  baseRecordSchema,
  idSchema,
  latLonSchema,
  nameSchema,
  polylineSchema,
} from './common';

export const pathModeSchema = z.enum([
  'straight',
  'aplus',
  'curve',
  'memory',
  'auto',
  'rectangle',
  'imported',
]);
export type PathMode = z.infer<typeof pathModeSchema>;

/** Degrees clockwise from true north. */
export const headingSchema = z.number().min(0).max(359.9);
export const aPlusLengthSchema = z.number().min(1).max(5000);

export const pathOptionsSchema = z.object({
  /** Reference-line modes: plans `turn` segments in place of `manual` ones. */
  automaticTurns: z.boolean(),
  /** `auto`: heading of the passes; null lets the planner choose. */
  passHeadingDeg: headingSchema.nullable(),
  /** Headland width in laps; null selects the fewest in which the turns fit. */
  headlandLapCount: z.int().min(1).max(20).nullable(),
  /** `auto`: works the headland laps after the passes. */
  workHeadland: z.boolean(),
  /** `imported`: drives the line once, as recorded, without repeating it. */
  replayAsRecorded: z.boolean(),
});
export type PathOptions = z.infer<typeof pathOptionsSchema>;

export const DEFAULT_PATH_OPTIONS: PathOptions = {
  automaticTurns: false,
  passHeadingDeg: null,
  headlandLapCount: null,
  workHeadland: true,
  replayAsRecorded: false,
};

/** Everything that the planner needs to derive a route for any machine. */
export const pathDefinitionSchema = z.object({
  mode: pathModeSchema,
  pointA: latLonSchema.nullable(),
  pointB: latLonSchema.nullable(),
  headingDeg: headingSchema.nullable(),
  lengthM: aPlusLengthSchema.nullable(),
  /** The recorded or imported line, or a rectangle's four corners; otherwise empty. */
  sourcePoints: polylineSchema,
  options: pathOptionsSchema,
});
export type PathDefinition = z.infer<typeof pathDefinitionSchema>;

export const pathSchema = baseRecordSchema.extend({
  ...pathDefinitionSchema.shape,
  fieldId: idSchema,
  name: nameSchema,
  /** The reference line, or the generated route, as last previewed. */
  polyline: polylineSchema,
  spacingM: z.number().positive(),
  /** The machine and work preset that `polyline` and `spacingM` were previewed for. */
  previewMachineId: idSchema.nullable(),
  previewPresetId: idSchema.nullable(),
  /** Origin of an imported path, such as its file name. */
  source: z.string().max(255).nullable(),
});
export type Path = z.infer<typeof pathSchema>;
