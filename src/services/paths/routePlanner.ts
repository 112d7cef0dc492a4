import {
  fieldGeometrySchema,
  pathDefinitionSchema,
  type Attributes,
} from '@furrowline/contracts';
import {
  planRoute,
  type PlanRequest,
  type RoutePlan,
} from '../../domain/planner';
import { runTask, type RunTaskOptions } from '../../domain/tasks';

export const CACHED_PLAN_COUNT = 4;

export interface RoutePlanner {
  /** Callers share the result, and must not mutate it. */
  getPlan(request: PlanRequest, options?: RunTaskOptions): Promise<RoutePlan>;
}

function listValues(attributes: Attributes, shape: object): unknown[] {
  return Object.keys(shape).map(name => attributes[name]);
}

/** Omits the attributes of a stored field or path that do not affect its route. */
function computeCacheKey({ field, path, vehicle }: PlanRequest): string {
  return JSON.stringify([
    listValues(field, fieldGeometrySchema.shape),
    listValues(path, pathDefinitionSchema.shape),
    vehicle,
  ]);
}

/** Caches the plans used last, so that the path editor, the field and Drive plan a route once. */
export function createRoutePlanner(): RoutePlanner {
  const plans = new Map<string, RoutePlan>();
  return {
    async getPlan(request, options) {
      const key = computeCacheKey(request);
      const plan =
        plans.get(key) ?? (await runTask(planRoute(request), options));
      // Insertion order is the order of use.
      plans.delete(key);
      plans.set(key, plan);
      [...plans.keys()]
        .slice(0, -CACHED_PLAN_COUNT)
        .forEach(staleKey => plans.delete(staleKey));
      return plan;
    },
  };
}
