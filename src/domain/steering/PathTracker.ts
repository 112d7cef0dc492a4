import type { Point } from '@furrowline/contracts';
import {
  computeDirectionRad,
  computeDistance,
  wrapAngleRad,
} from '../geometry/point';
import { clamp, type PlanePose } from './bicycleModel';
import type { Waypoint } from './routeWaypoints';

/** A corner is rounded over at most this distance on each side. */
const MAX_BLEND_M = 1;

/** The change of direction at one end of an edge, spread over `blendM` on each side. */
interface Corner {
  turnRad: number;
  blendM: number;
}

export interface Edge {
  start: Point;
  lengthM: number;
  directionRad: number;
  reverse: boolean;
  /** Null at a cusp and at either end of the path. */
  startCorner: Corner | null;
  endCorner: Corner | null;
}

export interface PathLocation {
  /** Negative before the start of the edge. */
  edgeDistanceM: number;
  /** `edgeDistanceM`, clamped to the edge. */
  progressM: number;
  /** Positive to the right of the travel direction. */
  crossTrackM: number;
  /** Positive when the machine travels to the left of the path's tangent. */
  headingErrorRad: number;
  reverse: boolean;
  isPastEnd: boolean;
}

function computeBlendRad(corner: Corner | null, distanceM: number): number {
  return corner
    ? (corner.turnRad / 2) * clamp(1 - distanceM / corner.blendM, 0, 1)
    : 0;
}

/** Returns the tangent of the smooth curve that `edge` is a chord of. */
function computeTangentRad(edge: Edge, distanceM: number): number {
  const { startCorner, endCorner, lengthM } = edge;
  // A short chord at a cusp continues the arc of its neighbour.
  const arcCorner = lengthM < MAX_BLEND_M ? startCorner ?? endCorner : null;
  return (
    edge.directionRad -
    computeBlendRad(startCorner ?? arcCorner, distanceM) +
    computeBlendRad(endCorner ?? arcCorner, lengthM - distanceM)
  );
}

/** Follows progress edge by edge, so that it stays on its branch where the path crosses itself. */
export class PathTracker {
  edgeIndex = 0;
  waypointCount = 0;
  private readonly edges: Edge[] = [];
  private lastWaypoint: Point | null = null;

  appendWaypoint(waypoint: Waypoint): void {
    const start = this.lastWaypoint;
    this.lastWaypoint = waypoint;
    this.waypointCount += 1;
    if (!start) {
      return;
    }
    const previous = this.edges[this.edges.length - 1];
    const edge: Edge = {
      start,
      lengthM: computeDistance(start, waypoint),
      directionRad: computeDirectionRad(start, waypoint),
      reverse: waypoint.reverse,
      startCorner: null,
      endCorner: null,
    };
    if (previous?.reverse === edge.reverse) {
      edge.startCorner = previous.endCorner = {
        turnRad: wrapAngleRad(edge.directionRad - previous.directionRad),
        blendM: clamp(
          Math.min(edge.lengthM, previous.lengthM) / 2,
          Number.EPSILON,
          MAX_BLEND_M,
        ),
      };
    }
    this.edges.push(edge);
  }

  /** Advances past the edges that `pose` has left behind, and projects it onto the current one. */
  locatePose(pose: PlanePose): PathLocation {
    for (; ; this.edgeIndex += 1) {
      const edge = this.edges[this.edgeIndex];
      const cos = Math.cos(edge.directionRad);
      const sin = Math.sin(edge.directionRad);
      const dx = pose.x - edge.start.x;
      const dy = pose.y - edge.start.y;
      const edgeDistanceM = dx * cos + dy * sin;
      const isPastEnd = edgeDistanceM >= edge.lengthM;
      if (!isPastEnd || this.edgeIndex === this.edges.length - 1) {
        const travelRad = pose.angleRad + (edge.reverse ? Math.PI : 0);
        return {
          edgeDistanceM,
          progressM: clamp(edgeDistanceM, 0, edge.lengthM),
          crossTrackM: dx * sin - dy * cos,
          headingErrorRad: wrapAngleRad(
            travelRad - computeTangentRad(edge, edgeDistanceM),
          ),
          reverse: edge.reverse,
          isPastEnd,
        };
      }
    }
  }

  /** Returns the mean leftward curvature of the `spanM` after `location`, up to the next cusp. */
  computeCurvature(location: PathLocation, spanM: number): number {
    let index = this.edgeIndex;
    let endDistanceM = location.edgeDistanceM + spanM;
    while (
      this.edges[index].endCorner &&
      endDistanceM > this.edges[index].lengthM
    ) {
      endDistanceM -= this.edges[index].lengthM;
      index += 1;
    }
    const lengthM =
      spanM - Math.max(0, endDistanceM - this.edges[index].lengthM);
    const turnRad = wrapAngleRad(
      computeTangentRad(this.edges[index], endDistanceM) -
        computeTangentRad(this.edges[this.edgeIndex], location.edgeDistanceM),
    );
    return lengthM > 0 ? turnRad / lengthM : 0;
  }

  /** Calls `visit` for each bend within `rangeM` ahead. A cusp or the end has infinite curvature. */
  visitCorners(
    location: PathLocation,
    rangeM: number,
    visit: (distanceM: number, curvature: number) => void,
  ): void {
    let distanceM = -location.edgeDistanceM;
    for (let index = this.edgeIndex; distanceM < rangeM; index += 1) {
      const { lengthM, endCorner } = this.edges[index];
      distanceM += lengthM;
      if (!endCorner) {
        visit(distanceM, Infinity);
        return;
      }
      visit(
        distanceM - 2 * endCorner.blendM,
        Math.abs(endCorner.turnRad) / (2 * endCorner.blendM),
      );
    }
  }
}
