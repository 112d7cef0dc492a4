import type { FieldGeometry } from '@furrowline/contracts';
import { useMemo } from 'react';
import { createLocalPlane } from '../../../domain/geodesy/localPlane';
import { computeSpacingM } from '../../../domain/planner';
import {
  buildFieldSource,
  buildLinesSource,
  buildRouteSource,
  type MapScreenProps,
} from '../../../shared/map';
import { isFinished } from '../utils/isFinished';
import { useDriveState } from './useDriveState';

/** Builds the parts of the Drive map that do not change with each status. */
export function useJobScene(
  field: FieldGeometry | null,
): MapScreenProps['scene'] {
  const route = useDriveState(state => state.route);
  const activeSegment = useDriveState(drive =>
    isFinished(drive.state) ? null : drive.activeSegment,
  );
  const spacingM = useDriveState(
    ({ job }) => job && computeSpacingM(job.snapshot.vehicle),
  );
  return [
    useMemo(() => field && buildFieldSource(field), [field]),
    useMemo(
      () => (route && spacingM ? buildRouteSource(route, { spacingM }) : null),
      [route, spacingM],
    ),
    useMemo(
      () =>
        route &&
        activeSegment &&
        buildLinesSource('activePass', [
          activeSegment.points.map(createLocalPlane(route.origin).toLatLon),
        ]),
      [route, activeSegment],
    ),
  ];
}
