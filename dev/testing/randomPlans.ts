import type {
  FieldGeometry,
  PathMode,
  VehicleProfile,
} from '@furrowline/contracts';
import {
  computeSignedArea,
  createRegion,
  listBoundsCorners,
  type Ring,
  rotatePoints,
  splitRegion,
  subtractRegion,
  uniteRegions,
} from '../../src/domain/geometry';
import {
  findLargestRectangle,
  type PlanRequest,
} from '../../src/domain/planner';
import { runTaskSync } from '../../src/domain/tasks';
import { createRandom } from '../simulator/random';
import {
  buildFieldGeometry,
  buildPlanRequest,
  recordDrive,
} from './planRequests';
import { buildPosition } from './records';

export type Sampler = (min: number, max: number) => number;

export function createSampler(seed: number): Sampler {
  const { nextUniform } = createRandom(seed);
  return (min, max) => min + (max - min) * nextUniform();
}

function createStar(
  sample: Sampler,
  radiusM: number,
  roughness: number,
  centreX = 0,
  centreY = 0,
): Ring {
  const vertexCount = Math.floor(sample(2, 5) ** 2);
  const aspectRatio = sample(0.4, 1);
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * (index + sample(0.25, 0.75))) / vertexCount;
    const distanceM = radiusM * sample(1 - roughness, 1);
    return {
      x: centreX + distanceM * Math.cos(angleRad),
      y: centreY + aspectRatio * distanceM * Math.sin(angleRad),
    };
  });
}

function createBlock(sample: Sampler, sizeM: number): Ring {
  const [minX, minY, maxX, maxY] = [-1, -1, 1, 1].map(
    sign => sign * (6 + sizeM * sample(0, 1) ** 2),
  );
  return rotatePoints(
    listBoundsCorners({ minX, minY, maxX, maxY }),
    sample(-0.05, 0.05),
  );
}

/** Returns a star-shaped or blocky field of up to about 3 ha around the test origin, at any angle, sometimes with obstacles. */
export function createRandomField(seed: number): FieldGeometry {
  const sample = createSampler(seed);
  const sizeM = sample(30, 110);
  const shape =
    sample(0, 1) < 0.5
      ? createRegion(createStar(sample, sizeM, sample(0, 0.5)))
      : uniteRegions(
          Array.from({ length: sample(1, 4) }, () =>
            createBlock(sample, sizeM),
          ),
        );
  const obstacles = Array.from({ length: Math.max(0, sample(-3, 4)) }, () =>
    createStar(
      sample,
      sample(0.5, 7),
      0.4,
      sample(-sizeM, sizeM) / 2,
      sample(-sizeM, sizeM) / 3,
    ),
  );
  const angleRad = sample(0, 2 * Math.PI);
  const [boundary, ...holes] = splitRegion(subtractRegion(shape, obstacles))
    .pop()!
    .filter(ring => Math.abs(computeSignedArea(ring)) > 0.1)
    .map(ring => rotatePoints(ring, angleRad).map(({ x, y }) => [x, y]));
  return buildFieldGeometry(boundary, holes);
}

function createRandomVehicle(sample: Sampler): VehicleProfile {
  return {
    implementWidthM: sample(0, 1) < 0.8 ? sample(1.6, 3) : sample(3, 12),
    overlapM: sample(0, 0.3),
    turnRadiusM: sample(2.5, 5.5),
    frontOverhangM: sample(1, 3.5),
    rearOverhangM: sample(0.2, 3),
    allowReverse: sample(0, 1) < 0.3,
    maxSpeedKmh: 6,
  };
}

/** Returns a random field, vehicle and path of `mode`, with automatic turns. */
export function createRandomRequest(seed: number, mode: PathMode): PlanRequest {
  const sample = createSampler(~seed);
  const field = createRandomField(seed);
  const vehicle = createRandomVehicle(sample);
  const sampleRadiusM = (): number =>
    Math.sign(sample(-1, 1)) * sample(1.7, 6) ** 2;
  const moves = Array.from({ length: 3 }, sampleRadiusM).flatMap(radiusM => [
    [sample(4, 15)],
    [Math.abs(radiusM) * sample(0.1, mode === 'memory' ? 3 : 0.7), radiusM],
    [sample(0, 1) < 0.2 ? -3 : 3],
  ]);
  const sourcePoints =
    mode === 'rectangle'
      ? runTaskSync(findLargestRectangle(field))
      : recordDrive([sample(-4, 4), sample(-4, 4), sample(0, 7)], moves, () =>
          sample(-0.02, 0.02),
        );
  return buildPlanRequest(
    { ...field, entrance: sample(0, 1) < 0.5 ? field.boundary[1] : null },
    {
      mode,
      pointA: buildPosition(sample(-5, 5), sample(-5, 5)),
      pointB: field.boundary[0],
      headingDeg: sample(0, 359),
      lengthM: sample(10, 150),
      sourcePoints,
      options: { automaticTurns: true, workHeadland: sample(0, 1) < 0.8 },
    },
    vehicle,
  );
}
