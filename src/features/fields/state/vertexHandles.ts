import type { LatLon } from '@furrowline/contracts';
import { computeDistance } from '../../../domain/geometry';
import {
  projectToScreen,
  type MapViewport,
} from '../../../shared/map/projection';

/** A longer ring has handles only around its selected vertex. */
export const MAX_HANDLE_COUNT = 30;
/** On-screen distances, in points, below which handles would cover one another. */
const MIN_HANDLE_SPACING = 32;
const MIN_SPLITTABLE_EDGE_LENGTH = 80;

export interface VertexHandle {
  /** What dragging it does: an `insertVertex` handle is the midpoint of the edge before `index`. */
  type: 'moveVertex' | 'insertVertex';
  index: number;
  position: LatLon;
}

/** Returns the handles of `ring`, in drawing order. */
export function listVertexHandles(
  ring: readonly LatLon[],
  selectedIndex: number | null,
  isAppending: boolean,
  viewport: MapViewport,
): VertexHandle[] {
  const measureSpacing = (first: number, second: number): number =>
    computeDistance(
      projectToScreen(viewport, ring[first]),
      projectToScreen(viewport, ring[second % ring.length]),
    );
  let indices: number[] = [];
  if (ring.length <= MAX_HANDLE_COUNT) {
    indices = [...ring.keys()];
  } else if (selectedIndex !== null) {
    indices = [selectedIndex];
    for (const direction of [-1, 1]) {
      let previousIndex = selectedIndex;
      for (let step = 1; step < MAX_HANDLE_COUNT / 2; step++) {
        const index =
          (selectedIndex + direction * step + ring.length) % ring.length;
        if (measureSpacing(previousIndex, index) >= MIN_HANDLE_SPACING) {
          indices.unshift(index);
          previousIndex = index;
        }
      }
    }
  }
  // While a ring is drawn, a handle on its closing edge would take the next tap.
  const edgeCount = ring.length - (isAppending || ring.length < 3 ? 1 : 0);
  const midpoints = indices
    .filter(
      index =>
        index < edgeCount &&
        measureSpacing(index, index + 1) >= MIN_SPLITTABLE_EDGE_LENGTH,
    )
    .map((index): VertexHandle => {
      const [start, end] = [ring[index], ring[(index + 1) % ring.length]];
      return {
        type: 'insertVertex',
        index: index + 1,
        position: {
          lat: (start.lat + end.lat) / 2,
          lon: (start.lon + end.lon) / 2,
        },
      };
    });
  return midpoints.concat(
    indices.map(index => ({
      type: 'moveVertex',
      index,
      position: ring[index],
    })),
  );
}

/** Returns the two edges that would meet at `position` if `handle` were dropped there. */
export function getDraggedEdges(
  ring: readonly LatLon[],
  { type, index }: VertexHandle,
  position: LatLon,
): LatLon[] {
  const nextIndex = index + (type === 'moveVertex' ? 1 : 0);
  return [ring.at(index - 1)!, position, ring[nextIndex % ring.length]];
}
