import type {
  FieldGeometry,
  LatLon,
  Point,
  VehicleProfile,
} from '@furrowline/contracts';
import { createLocalPlane, type LocalPlane } from '../geodesy/localPlane';
import { computeBounds, type Region } from '../geometry';
import type { Task } from '../tasks';
import { computeDimensions, type Dimensions } from './footprint/dimensions';
import { createEdgeIndex, type EdgeIndex } from './footprint/edgeIndex';
import { createFreeSpace, type FreeSpace } from './footprint/freeSpace';
import { createOutline, type Outline } from './headland/outline';
import { assertFieldExtent } from './limits';
import { PlanningError } from './PlanningError';
import { projectField } from './projectField';
import { computeSpacingM } from './vehicleProfile';

/** A field and a vehicle in the route's plane: the input of every planning stage. */
export interface Workspace extends Dimensions {
  vehicle: VehicleProfile;
  spacingM: number;
  plane: LocalPlane;
  region: Region;
  /** The area to be worked, from which the headland is measured. */
  outline: Outline;
  entrance: Point | null;
  edgeIndex: EdgeIndex;
  freeSpace: FreeSpace;
}

export function* createWorkspace(
  field: FieldGeometry,
  origin: LatLon,
  vehicle: VehicleProfile,
): Task<Workspace> {
  const spacingM = computeSpacingM(vehicle);
  if (!(spacingM > 0)) {
    throw new PlanningError(
      'overlapTooLarge',
      `spacingM must be positive, received ${spacingM}`,
    );
  }
  const plane = createLocalPlane(origin);
  const region = projectField(field, plane);
  const { minX, minY, maxX, maxY } = computeBounds(region[0]);
  assertFieldExtent(Math.max(maxX - minX, maxY - minY));
  yield 0;
  const edgeIndex = createEdgeIndex(region);
  const dimensions = computeDimensions(vehicle);
  return {
    ...dimensions,
    vehicle,
    spacingM,
    plane,
    region,
    outline: yield* createOutline(region),
    entrance: field.entrance && plane.toPoint(field.entrance),
    edgeIndex,
    freeSpace: createFreeSpace(edgeIndex, dimensions),
  };
}
