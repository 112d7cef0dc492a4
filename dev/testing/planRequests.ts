import {
  DEFAULT_PATH_OPTIONS,
  type FieldGeometry,
  type LatLon,
  type PathDefinition,
  type PathOptions,
  type VehicleProfile,
} from '@furrowline/contracts';
import type { PlanRequest } from '../../src/domain/planner';
import { buildPosition } from './records';

/** Metres east and north of the test origin. */
export type Coordinates = readonly (readonly number[])[];

export const TEST_TRACTOR: VehicleProfile = {
  implementWidthM: 2.4,
  overlapM: 0.1,
  turnRadiusM: 3.5,
  frontOverhangM: 2.5,
  rearOverhangM: 1.2,
  allowReverse: false,
  maxSpeedKmh: 6,
};

export function buildPositions(coordinates: Coordinates): LatLon[] {
  return coordinates.map(([eastM, northM]) => buildPosition(eastM, northM));
}

export function buildBox(
  westM: number,
  southM: number,
  eastM: number,
  northM: number,
): Coordinates {
  return [
    [westM, southM],
    [eastM, southM],
    [eastM, northM],
    [westM, northM],
  ];
}

export function buildFieldGeometry(
  boundary: Coordinates,
  obstacles: Coordinates[] = [],
): FieldGeometry {
  return {
    boundary: buildPositions(boundary),
    obstacles: obstacles.map(buildPositions),
    entrance: null,
  };
}

export function buildPlanRequest(
  field: FieldGeometry,
  path: Partial<Omit<PathDefinition, 'options'>> & {
    options?: Partial<PathOptions>;
  } = {},
  vehicle: Partial<VehicleProfile> = {},
): PlanRequest {
  return {
    field,
    path: {
      mode: 'auto',
      pointA: null,
      pointB: null,
      headingDeg: null,
      lengthM: null,
      sourcePoints: [],
      ...path,
      options: { ...DEFAULT_PATH_OPTIONS, ...path.options },
    },
    vehicle: { ...TEST_TRACTOR, ...vehicle },
  };
}

/** Records a drive from `[eastM, northM, angleRad]` every 0.5 m. Each move is `[lengthM, radiusM]`, negative for reverse and right. */
export function recordDrive(
  start: readonly number[],
  moves: Coordinates,
  getNoiseM = (): number => 0,
): LatLon[] {
  let [x, y, angleRad] = start;
  const coordinates = [[x, y]];
  for (const [lengthM, radiusM = Infinity] of moves) {
    const stepCount = Math.ceil(Math.abs(lengthM) / 0.5);
    const stepM = lengthM / stepCount;
    for (let step = 0; step < stepCount; step++) {
      x += stepM * Math.cos(angleRad + stepM / radiusM / 2);
      y += stepM * Math.sin(angleRad + stepM / radiusM / 2);
      angleRad += stepM / radiusM;
      coordinates.push([x + getNoiseM(), y + getNoiseM()]);
    }
  }
  return buildPositions(coordinates);
}
