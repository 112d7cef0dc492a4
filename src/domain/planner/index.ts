export {
  type ConnectionPlanner,
  createConnectionPlanner,
  type MachinePose,
} from './connections/connectionPlanner';
export {
  createFootprintContainment,
  type Footprint,
  type FootprintContainment,
} from './footprint/containment';
export { PlanningError, type PlanningErrorCode } from './PlanningError';
export { planRoute } from './planRoute';
export { findLargestRectangle } from './rectangle/largestRectangle';
export { createRectangle, isRectangleInsideField } from './rectangle/rectangle';
export type { PlanRequest, RoutePlan, RouteSummary } from './types';
export {
  computeSpacingM,
  createVehicleProfile,
  DEFAULT_REAR_OVERHANG_M,
} from './vehicleProfile';
export { estimateDurationMs } from './summary/duration';
