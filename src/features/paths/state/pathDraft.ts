import {
  DEFAULT_PATH_OPTIONS,
  type LatLon,
  type PathDefinition,
  type PathMode,
  type PathOptions,
} from '@furrowline/contracts';
import { computeDestination } from '../../../domain/geodesy/geodesic';
import { createRectangle } from '../../../domain/planner';

/** Number of points that the user places on the map in each mode. */
export const CONTROL_POINT_COUNTS: Record<PathMode, number> = {
  straight: 2,
  aplus: 1,
  rectangle: 3,
  curve: 0,
  memory: 0,
  auto: 0,
  imported: 0,
};

export const CONTROL_POINT_NAMES = ['A', 'B', 'C'];

export function isRecordedMode(mode: PathMode): boolean {
  return mode === 'curve' || mode === 'memory';
}

export interface PathDraft {
  /** A, B and, for a rectangle, the corner C next to B; as many as are placed so far. */
  controlPoints: LatLon[];
  /** The recorded or imported line. */
  line: LatLon[];
  options: PathOptions;
}

export interface APlusValues {
  headingDeg: number;
  lengthM: number;
}

export function createPathDraft(path: PathDefinition | null): PathDraft {
  if (!path) {
    return { controlPoints: [], line: [], options: DEFAULT_PATH_OPTIONS };
  }
  const { mode, pointA, pointB, sourcePoints, options } = path;
  const isRectangle = mode === 'rectangle';
  return {
    controlPoints: (isRectangle ? sourcePoints : [pointA, pointB])
      .filter(point => point !== null)
      .slice(0, CONTROL_POINT_COUNTS[mode]),
    line: isRectangle ? [] : sourcePoints,
    options,
  };
}

/** Returns the definition of `draft`, or null while it is incomplete. `aPlus` is null while its inputs are invalid. */
export function buildPathDefinition(
  mode: PathMode,
  { controlPoints, line, options }: PathDraft,
  aPlus: APlusValues | null,
): PathDefinition | null {
  if (controlPoints.length < CONTROL_POINT_COUNTS[mode]) {
    return null;
  }
  const [pointA, pointB, pointC] = controlPoints;
  const base: PathDefinition = {
    mode,
    options,
    pointA: null,
    pointB: null,
    headingDeg: null,
    lengthM: null,
    sourcePoints: [],
  };
  switch (mode) {
    case 'auto':
      return base;
    case 'straight':
      return { ...base, pointA, pointB };
    case 'aplus':
      return (
        aPlus && {
          ...base,
          ...aPlus,
          pointA,
          pointB: computeDestination(pointA, aPlus.headingDeg, aPlus.lengthM),
        }
      );
    case 'rectangle':
      return { ...base, sourcePoints: createRectangle(pointA, pointB, pointC) };
    default:
      return line.length < 2
        ? null
        : {
            ...base,
            pointA: line[0],
            pointB: line.at(-1)!,
            sourcePoints: line,
          };
  }
}
