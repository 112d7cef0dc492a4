import type { FieldGeometry } from '@furrowline/contracts';
import type { LocalPlane } from '../geodesy/localPlane';
import { createRegion, type Region } from '../geometry';

export type FieldOutline = Pick<FieldGeometry, 'boundary' | 'obstacles'>;

export function projectField(field: FieldOutline, plane: LocalPlane): Region {
  return createRegion(
    field.boundary.map(plane.toPoint),
    field.obstacles.map(obstacle => obstacle.map(plane.toPoint)),
  );
}
