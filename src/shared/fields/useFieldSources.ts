import type { FieldGeometry } from '@furrowline/contracts';
import { useMemo } from 'react';
import type { RoutePlan } from '../../domain/planner';
import type { MapSource } from '../../platform/ports/map';
import { buildFieldSource, buildLinesSource, buildRouteSource } from '../map';

function buildPlanSources({
  route,
  referenceLine,
  spacingM,
}: RoutePlan): MapSource[] {
  return [
    buildRouteSource(route, { spacingM, isFaint: referenceLine.length > 0 }),
    buildLinesSource('referenceLine', [referenceLine]),
  ];
}

/** Returns the map sources of `field` and `plan`. The repeats of a reference line are faint. */
export function useFieldSources(
  field: FieldGeometry,
  plan: RoutePlan | null,
): MapSource[] {
  return [
    useMemo(() => buildFieldSource(field), [field]),
    ...useMemo(() => (plan ? buildPlanSources(plan) : []), [plan]),
  ];
}
