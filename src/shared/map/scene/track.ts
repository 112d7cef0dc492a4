import { TrackFlag, type Point, type Track } from '@furrowline/contracts';
import type { Position } from 'geojson';
import { createLocalPlane } from '../../../domain/geodesy/localPlane';
import { simplifyPolyline } from '../../../domain/geometry';
import type { MapScene, MapSource } from '../../../platform/ports/map';
import { MAP_COLORS } from '../../constants/theme';
import { createDensityScale } from './density';
import {
  createFillLayer,
  createLineLayer,
  createLines,
  createPolygons,
  createSource,
  toPosition,
} from './features';
import { buildSwathRings } from './swath';

const SIMPLIFY_TOLERANCE_M = 0.06;
/** The direction of a shorter edge is position noise, which would swing the swath. */
const MIN_EDGE_M = 0.3;
/** Points that are simplified together, and the most that an update rebuilds. */
const CHUNK_POINT_COUNT = 128;
/** Points after which a source is sealed and never sent again. */
const BLOCK_POINT_COUNT = 64 * CHUNK_POINT_COUNT;
const SCALE_STEP_DEG = 1e-5;

type TrackColumns = Pick<Track, 'pointCount' | 'lat' | 'lon' | 'flags'>;

interface TrackShapes {
  widthM: number;
  lines: Position[][];
  swaths: Position[][][];
}

/** Appends the shapes of points `firstIndex..lastIndex`, which have no gap and one working state. */
function appendRun(
  shapes: TrackShapes,
  { lat, lon, flags }: TrackColumns,
  firstIndex: number,
  lastIndex: number,
): void {
  // A run is short, so a linear projection is exact enough and needs no trigonometry per point.
  const origin = { lat: lat[firstIndex], lon: lon[firstIndex] };
  const step = createLocalPlane(origin).toPoint({
    lat: origin.lat + SCALE_STEP_DEG,
    lon: origin.lon + SCALE_STEP_DEG,
  });
  const scaleX = step.x / SCALE_STEP_DEG;
  const scaleY = step.y / SCALE_STEP_DEG;
  const unproject = ({ x, y }: Point): Position =>
    toPosition({ lat: y / scaleY, lon: x / scaleX });

  let last = { x: origin.lon * scaleX, y: origin.lat * scaleY };
  const points = [last];
  for (let index = firstIndex + 1; index <= lastIndex; index++) {
    const point = { x: lon[index] * scaleX, y: lat[index] * scaleY };
    if ((point.x - last.x) ** 2 + (point.y - last.y) ** 2 >= MIN_EDGE_M ** 2) {
      points.push((last = point));
    } else if (index === lastIndex && points.length > 1) {
      // The next run starts at this point.
      points[points.length - 1] = point;
    }
  }
  if (points.length < 2) {
    return;
  }
  const line = simplifyPolyline(points, SIMPLIFY_TOLERANCE_M);
  shapes.lines.push(line.map(unproject));
  if (flags[lastIndex] & TrackFlag.working) {
    for (const ring of buildSwathRings(line, shapes.widthM)) {
      shapes.swaths.push([ring.map(unproject)]);
    }
  }
}

/** Appends the shapes of the segments that end at points `startIndex..endIndex - 1`. */
function appendRange(
  shapes: TrackShapes,
  track: TrackColumns,
  startIndex: number,
  endIndex: number,
): TrackShapes {
  const { flags } = track;
  let index = Math.max(1, startIndex);
  while (index < endIndex) {
    const firstIndex = index - 1;
    const runFlags = flags[index];
    const limitIndex = Math.min(endIndex, index + CHUNK_POINT_COUNT);
    while (index < limitIndex && flags[index] === runFlags) {
      index++;
    }
    if (!(runFlags & TrackFlag.gap)) {
      appendRun(shapes, track, firstIndex, index - 1);
    }
  }
  return shapes;
}

function createShapes(widthM: number): TrackShapes {
  return { widthM, lines: [], swaths: [] };
}

function createTrackSource(id: string, shapes: TrackShapes): MapSource {
  // Whole degrees keep the layers equal from one update to the next.
  const latDeg = Math.round(shapes.lines[0]?.[0][1] ?? 0);
  const scale = createDensityScale(latDeg, shapes.widthM);
  const layers = [
    createFillLayer('coverage', 'swath', MAP_COLORS.coverage, 0.45),
    createLineLayer('track', 'track', {
      lineColor: MAP_COLORS.track,
      lineWidth: scale(0.5, 1.6),
      lineOpacity: scale(0.15, 1),
    }),
  ];
  return createSource(id, layers, [
    // One feature each: renderers limit the rings of a single polygon feature.
    ...shapes.swaths.map(swath => createPolygons('swath', [swath])),
    createLines('track', shapes.lines),
  ]);
}

/** Builds a finished track with its coverage. */
export function buildTrackSource(
  track: TrackColumns,
  implementWidthM: number,
  id = 'track',
): MapSource {
  return createTrackSource(
    id,
    appendRange(createShapes(implementWidthM), track, 0, track.pointCount),
  );
}

/**
 * Returns a function that builds the track and coverage of one growing track.
 * Older points stay in sources whose identity is stable, so the bytes sent to
 * the map per update do not depend on the length of the job.
 */
export function createLiveTrackBuilder(
  implementWidthM: number,
): (track: TrackColumns) => MapScene {
  const blocks: MapSource[] = [];
  let openBlockShapes = createShapes(implementWidthM);
  let chunkedCount = 0;

  return function buildLiveTrack(track) {
    const { pointCount } = track;
    const tailIndex = pointCount - (pointCount % CHUNK_POINT_COUNT);
    while (chunkedCount < tailIndex) {
      const blockIndex = Math.floor(chunkedCount / BLOCK_POINT_COUNT);
      const blockEndIndex = (blockIndex + 1) * BLOCK_POINT_COUNT;
      const endIndex = Math.min(tailIndex, blockEndIndex);
      blocks[blockIndex] = createTrackSource(
        `track${blockIndex}`,
        appendRange(openBlockShapes, track, chunkedCount, endIndex),
      );
      chunkedCount = endIndex;
      if (endIndex === blockEndIndex) {
        openBlockShapes = createShapes(implementWidthM);
      }
    }
    const tail = createTrackSource(
      'track',
      appendRange(createShapes(implementWidthM), track, tailIndex, pointCount),
    );
    return [...blocks, tail];
  };
}
