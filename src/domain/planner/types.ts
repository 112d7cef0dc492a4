import type {
  FieldGeometry,
  LatLon,
  PathDefinition,
  Route,
  VehicleProfile,
} from '@furrowline/contracts';

export interface PlanRequest {
  field: FieldGeometry;
  path: PathDefinition;
  vehicle: VehicleProfile;
}

export interface RouteSummary {
  /** Length of the reference line; null for `auto` and `rectangle` paths. */
  referenceLengthM: number | null;
  /** Length of every segment except `manual` ones. */
  totalLengthM: number;
  /** Number of passes, without headland laps. */
  passCount: number;
  passLengthM: number;
  /** Number of headland laps that the route works. */
  headlandLapCount: number;
  manualConnectionCount: number;
  /** Share of the field's area under passes and headland laps, within 0..1. */
  coverageRatio: number;
  estimatedDurationMs: number;
}

export interface RoutePlan {
  route: Route;
  /** The line that the passes repeat or replay; empty for `auto` and `rectangle` paths. */
  referenceLine: LatLon[];
  /** The value of `Path.polyline`: the reference line or the route, simplified. */
  polyline: LatLon[];
  spacingM: number;
  /** Heading of straight passes, clockwise from true north; null for curved ones. */
  passHeadingDeg: number | null;
  /** Width of the strip that the passes leave for turning. */
  headlandWidthM: number;
  summary: RouteSummary;
}
