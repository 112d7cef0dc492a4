import type { LatLon } from '@furrowline/contracts';
import type { LineStyle, MapSource } from '../../../platform/ports/map';
import { MAP_COLORS } from '../../constants/theme';
import {
  createCircleLayer,
  createFillLayer,
  createLineLayer,
  createLines,
  createPoints,
  createPolygons,
  createSource,
  toClosedRing,
  toPosition,
} from './features';

const LINE_STYLES = {
  /** A reference line, a recording or the active pass. */
  active: { lineColor: MAP_COLORS.activePass, lineWidth: 3.5 },
  /** A construction line, such as a rectangle or the way to the start. */
  guide: {
    lineColor: MAP_COLORS.activePass,
    lineWidth: 2,
    lineDasharray: [2, 2],
  },
  faint: { lineColor: MAP_COLORS.pass, lineWidth: 1.5, lineOpacity: 0.6 },
  invalid: { lineColor: MAP_COLORS.obstacle, lineWidth: 3.5 },
} satisfies Record<string, LineStyle>;

type Polyline = readonly LatLon[];
type MapColorName = keyof typeof MAP_COLORS;

export function buildLinesSource(
  id: string,
  lines: readonly Polyline[],
  styleName: keyof typeof LINE_STYLES = 'active',
): MapSource {
  const slot = styleName === 'faint' ? 'route' : 'highlight';
  const coordinates = lines.map(line => line.map(toPosition));
  return createSource(
    id,
    [createLineLayer(slot, styleName, LINE_STYLES[styleName])],
    [createLines(styleName, coordinates)],
  );
}

/** Builds translucent polygons, each an outer ring followed by its holes. */
export function buildAreasSource(
  id: string,
  polygons: readonly (readonly Polyline[])[],
  color: MapColorName,
): MapSource {
  const coordinates = polygons.map(rings => rings.map(toClosedRing));
  return createSource(
    id,
    [createFillLayer('coverage', color, MAP_COLORS[color], 0.35)],
    [createPolygons(color, coordinates)],
  );
}

/** Builds dots for any number of positions, such as dealers. */
export function buildPointsSource(
  id: string,
  positions: readonly LatLon[],
  color: MapColorName = 'marker',
  radius = 7,
): MapSource {
  return createSource(
    id,
    [createCircleLayer(color, MAP_COLORS[color], radius)],
    [createPoints(color, positions.map(toPosition))],
  );
}
