import type { LatLon } from '@furrowline/contracts';
import type {
  Feature,
  MultiLineString,
  MultiPoint,
  MultiPolygon,
  Position,
} from 'geojson';
import type {
  LineStyle,
  MapLayer,
  MapSlot,
  MapSource,
} from '../../../platform/ports/map';
import { MAP_COLORS } from '../../constants/theme';

/** 1e-8 degrees is about 1 mm; more digits only lengthen the serialised source. */
const COORDINATE_SCALE = 1e8;

type SceneFeature = Feature<MultiPoint | MultiLineString | MultiPolygon>;

export function toPosition({ lat, lon }: LatLon): Position {
  return [
    Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE,
    Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
  ];
}

export function toClosedRing(ring: readonly LatLon[]): Position[] {
  return [...ring, ring[0]].map(toPosition);
}

function createFeature(
  kind: string,
  geometry: SceneFeature['geometry'],
): SceneFeature {
  return { type: 'Feature', properties: { kind }, geometry };
}

export function createPoints(
  kind: string,
  coordinates: Position[],
): SceneFeature {
  return createFeature(kind, { type: 'MultiPoint', coordinates });
}

export function createLines(kind: string, lines: Position[][]): SceneFeature {
  return createFeature(kind, {
    type: 'MultiLineString',
    coordinates: lines.filter(line => line.length >= 2),
  });
}

export function createPolygons(
  kind: string,
  coordinates: Position[][][],
): SceneFeature {
  return createFeature(kind, { type: 'MultiPolygon', coordinates });
}

export function createSource(
  id: string,
  layers: readonly MapLayer[],
  features: SceneFeature[],
): MapSource {
  return {
    id,
    layers,
    data: {
      type: 'FeatureCollection',
      features: features.filter(
        ({ geometry }) => geometry.coordinates.length > 0,
      ),
    },
  };
}

export function createFillLayer(
  slot: MapSlot,
  kind: string,
  fillColor: string,
  fillOpacity: number,
): MapLayer {
  // Antialiasing draws a seam between adjacent translucent polygons.
  const style = { fillColor, fillOpacity, fillAntialias: false };
  return { type: 'fill', slot, kind, style };
}

export function createLineLayer(
  slot: MapSlot,
  kind: string,
  style: LineStyle,
): MapLayer {
  return { type: 'line', slot, kind, style };
}

export function createCircleLayer(
  kind: string,
  circleColor: string,
  circleRadius: number,
): MapLayer {
  return {
    type: 'circle',
    slot: 'highlight',
    kind,
    style: {
      circleColor,
      circleRadius,
      circleStrokeColor: MAP_COLORS.pass,
      circleStrokeWidth: 2,
    },
  };
}
