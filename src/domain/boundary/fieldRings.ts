import type { FieldGeometry, LatLon } from '@furrowline/contracts';
import {
  computeFieldAreaM2,
  SQUARE_METRES_PER_HECTARE,
} from '../geodesy/geodesic';
import { createLocalPlane } from '../geodesy/localPlane';
import { computeRegionArea, createRegion } from '../geometry';

/** About 0.1 mm. */
const DUPLICATE_TOLERANCE_DEG = 1e-9;

export type FieldRings = Pick<FieldGeometry, 'boundary' | 'obstacles'>;

function isSamePosition(first: LatLon, second: LatLon): boolean {
  return (
    Math.abs(first.lat - second.lat) < DUPLICATE_TOLERANCE_DEG &&
    Math.abs(first.lon - second.lon) < DUPLICATE_TOLERANCE_DEG
  );
}

function removeDuplicateVertices(ring: readonly LatLon[]): LatLon[] {
  const vertices = ring.filter(
    (vertex, index) => index === 0 || !isSamePosition(vertex, ring[index - 1]),
  );
  const isClosed =
    vertices.length > 1 &&
    isSamePosition(vertices[0], vertices[vertices.length - 1]);
  return isClosed ? vertices.slice(0, -1) : vertices;
}

/** Removes consecutive duplicate vertices, and a closing vertex that repeats the first. */
export function normalizeFieldRings(rings: FieldRings): FieldRings {
  return {
    boundary: removeDuplicateVertices(rings.boundary),
    obstacles: rings.obstacles.map(removeDuplicateVertices),
  };
}

export function countFieldVertices({
  boundary,
  obstacles,
}: FieldRings): number {
  return obstacles.reduce(
    (count, ring) => count + ring.length,
    boundary.length,
  );
}

/** Returns `Field.areaHa` for valid `rings`. */
export function computeFieldAreaHa(rings: FieldRings): number {
  return (
    computeFieldAreaM2(rings.boundary, rings.obstacles) /
    SQUARE_METRES_PER_HECTARE
  );
}

/** Returns the area on the tangent plane, which is fast enough for each edit and within 0.001% of the geodesic area. */
export function estimateFieldAreaHa({
  boundary,
  obstacles,
}: FieldRings): number {
  const { toPoint } = createLocalPlane(boundary[0]);
  const region = createRegion(
    boundary.map(toPoint),
    obstacles.map(ring => ring.map(toPoint)),
  );
  return computeRegionArea(region) / SQUARE_METRES_PER_HECTARE;
}
