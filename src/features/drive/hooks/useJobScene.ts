import type { FieldGeometry } from '@furrowline/contracts';
import { useMemo } from 'react';
import { createLocalPlane } from '../../../domain/geodesy/localPlane';
import { computeSpacingM } from '../../../domain/planner';
import { useFields } from '../../../shared/hooks/useRecords';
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
  plannedField: FieldGeometry | null,
): MapScreenProps['scene'] {
  const fieldId = useDriveState(({ job }) => job?.fieldId);
  // The stored field also has the obstacles that were added after planning.
  const field =
    useFields().data?.find(({ id }) => id === fieldId) ?? plannedField;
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
