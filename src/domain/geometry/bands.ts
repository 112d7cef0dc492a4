import { type Interval, mergeIntervals, subtractIntervals } from './intervals';
import type { Region } from './polygon';

/** Equally spaced horizontal bands; band `index` is centred on `firstY + index * spacingM`. */
export interface BandLayout {
  firstY: number;
  spacingM: number;
  count: number;
  halfWidthM: number;
}

export interface Band {
  y: number;
  /** The x coordinates at which the region's edges cross the centre line, unsorted. */
  crossings: number[];
  /** The x range of each edge's part within the band, unsorted. */
  edgeRanges: Interval[];
}

/** Intersects the edges of `region` with every band in one sweep. */
export function scanBands(region: Region, layout: BandLayout): Band[] {
  const { firstY, spacingM, count, halfWidthM } = layout;
  const bands: Band[] = [];
  for (let index = 0; index < count; index++) {
    bands.push({ y: firstY + index * spacingM, crossings: [], edgeRanges: [] });
  }
  for (const ring of region) {
    ring.forEach((point, pointIndex) => {
      const next = ring[(pointIndex + 1) % ring.length];
      const low = point.y < next.y ? point : next;
      const high = low === point ? next : point;
      const slope = (high.x - low.x) / (high.y - low.y);
      const firstIndex = Math.max(
        0,
        Math.ceil((low.y - halfWidthM - firstY) / spacingM - 1e-9),
      );
      const lastIndex = Math.min(
        count - 1,
        Math.floor((high.y + halfWidthM - firstY) / spacingM + 1e-9),
      );
      for (let index = firstIndex; index <= lastIndex; index++) {
        const { y, crossings, edgeRanges } = bands[index];
        if (low.y <= y && high.y > y) {
          crossings.push(low.x + (y - low.y) * slope);
        }
        if (
          halfWidthM > 0 &&
          low.y < y + halfWidthM &&
          high.y > y - halfWidthM
        ) {
          const lowX =
            low.y >= y - halfWidthM
              ? low.x
              : low.x + (y - halfWidthM - low.y) * slope;
          const highX =
            high.y <= y + halfWidthM
              ? high.x
              : low.x + (y + halfWidthM - low.y) * slope;
          edgeRanges.push(
            lowX < highX
              ? { start: lowX, end: highX }
              : { start: highX, end: lowX },
          );
        }
      }
    });
  }
  return bands;
}

/** Returns the x ranges over which the centre line of `band` is inside the region. */
export function findCentreIntervals(band: Band): Interval[] {
  const { crossings } = band;
  if (crossings.length === 2) {
    // The usual case, which is much faster without a sort.
    return [
      {
        start: Math.min(crossings[0], crossings[1]),
        end: Math.max(crossings[0], crossings[1]),
      },
    ];
  }
  crossings.sort((first, second) => first - second);
  const intervals: Interval[] = [];
  for (let index = 1; index < crossings.length; index += 2) {
    intervals.push({ start: crossings[index - 1], end: crossings[index] });
  }
  return intervals;
}

/** Returns the x ranges over which the whole width of `band` is inside the region. */
export function findInsideIntervals(band: Band): Interval[] {
  return subtractIntervals(
    findCentreIntervals(band),
    mergeIntervals(band.edgeRanges),
  );
}

/** Returns the x ranges over which any part of the width of `band` is inside the region. */
export function findTouchingIntervals(band: Band): Interval[] {
  const { crossings, edgeRanges } = band;
  if (crossings.length === 2 && edgeRanges.length === 2) {
    return [
      {
        start: Math.min(edgeRanges[0].start, edgeRanges[1].start),
        end: Math.max(edgeRanges[0].end, edgeRanges[1].end),
      },
    ];
  }
  return mergeIntervals(findCentreIntervals(band).concat(edgeRanges), 1e-6);
}
