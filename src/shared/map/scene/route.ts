import type { Point, Route, RouteSegment } from '@furrowline/contracts';
import type { Position } from 'geojson';
import { createLocalPlane } from '../../../domain/geodesy/localPlane';
import type {
  LineStyle,
  MapLayer,
  MapSource,
} from '../../../platform/ports/map';
import { MAP_COLORS } from '../../constants/theme';
import { createDensityScale, type DensityScale } from './density';
import {
  createCircleLayer,
  createLineLayer,
  createLines,
  createPoints,
  createSource,
  toPosition,
} from './features';

/** Arrow dimensions, as multiples of the pass spacing. */
const ARROW_SIZE_RATIO = 0.28;
const ARROW_INTERVAL_RATIO = 20;
const MAX_ARROWS_PER_SEGMENT = 5;

const LINE_KINDS = ['work', 'connection', 'manual', 'reverse'] as const;

export interface RouteSourceOptions {
  /** Distance between passes, which sizes the arrows and thins dense lines. */
  spacingM: number;
  /** Dims the route, as for the repeats of a reference line. */
  isFaint?: boolean;
  id?: string;
}

function getLineKind({
  kind,
  reverse,
}: RouteSegment): (typeof LINE_KINDS)[number] {
  if (kind === 'manual') {
    return 'manual';
  }
  if (reverse) {
    return 'reverse';
  }
  return kind === 'pass' || kind === 'headland' ? 'work' : 'connection';
}

function createLayers(scale: DensityScale, opacity: number): MapLayer[] {
  const createLayer = (
    kind: string,
    lineColor: string,
    overrides?: Partial<LineStyle>,
  ): MapLayer =>
    createLineLayer('route', kind, {
      lineColor,
      lineWidth: scale(0.5, 1.6),
      lineOpacity: opacity,
      ...overrides,
    });
  return [
    createLayer('connection', MAP_COLORS.connection),
    createLayer('manual', MAP_COLORS.connection, { lineDasharray: [3, 3] }),
    createLayer('reverse', MAP_COLORS.reverse),
    createLayer('work', MAP_COLORS.pass),
    createLayer('arrow', MAP_COLORS.pass, {
      lineOpacity: scale(0, opacity),
    }),
    createCircleLayer('start', MAP_COLORS.coverage, 6),
  ];
}

/** Returns evenly spaced chevrons that point in the travel direction of `points`. */
function createArrows(points: readonly Point[], spacingM: number): Point[][] {
  const edgeLengthsM = points
    .slice(1)
    .map(({ x, y }, index) =>
      Math.hypot(x - points[index].x, y - points[index].y),
    );
  const lengthM = edgeLengthsM.reduce((sum, edgeM) => sum + edgeM, 0);
  if (lengthM < 2 * spacingM) {
    return [];
  }
  const arrowCount = Math.min(
    MAX_ARROWS_PER_SEGMENT,
    Math.ceil(lengthM / (ARROW_INTERVAL_RATIO * spacingM)),
  );
  const sizeM = ARROW_SIZE_RATIO * spacingM;
  const arrows: Point[][] = [];
  let offsetM = lengthM / arrowCount / 2;
  edgeLengthsM.forEach((edgeM, index) => {
    const start = points[index];
    for (; offsetM < edgeM; offsetM += lengthM / arrowCount) {
      const dx = (points[index + 1].x - start.x) / edgeM;
      const dy = (points[index + 1].y - start.y) / edgeM;
      const x = start.x + dx * offsetM;
      const y = start.y + dy * offsetM;
      arrows.push([
        { x: x - (1.4 * dx + dy) * sizeM, y: y - (1.4 * dy - dx) * sizeM },
        { x, y },
        { x: x - (1.4 * dx - dy) * sizeM, y: y - (1.4 * dy + dx) * sizeM },
      ]);
    }
    offsetM -= edgeM;
  });
  return arrows;
}

/** Builds passes with direction arrows, turns, dashed manual connections, reverse segments and the start. */
export function buildRouteSource(
  { origin, segments }: Route,
  { spacingM, isFaint = false, id = 'route' }: RouteSourceOptions,
): MapSource {
  const plane = createLocalPlane(origin);
  const toLine = (points: readonly Point[]): Position[] =>
    points.map(point => toPosition(plane.toLatLon(point)));
  const getPolylines = (kind: string): Point[][] =>
    segments
      .filter(segment => getLineKind(segment) === kind)
      .map(segment => segment.points);
  const arrows = getPolylines('work').flatMap(points =>
    createArrows(points, spacingM),
  );
  const scale = createDensityScale(origin.lat, spacingM);
  return createSource(id, createLayers(scale, isFaint ? 0.45 : 0.9), [
    ...LINE_KINDS.map(kind =>
      createLines(kind, getPolylines(kind).map(toLine)),
    ),
    createLines('arrow', arrows.map(toLine)),
    createPoints('start', toLine(segments[0]?.points.slice(0, 1) ?? [])),
  ]);
}
