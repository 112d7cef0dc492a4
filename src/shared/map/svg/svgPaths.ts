import type { Geometry, Position } from 'geojson';
import type { LineStyle, MapSource } from '../../../platform/ports/map';
import { projectToScreen, type MapViewport } from '../projection';

/** Returns the rings and lines of `geometry`. A point is a line of zero length, which a round cap draws. */
function getPolylines(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'MultiPoint':
      return geometry.coordinates.map(position => [position, position]);
    case 'MultiLineString':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      throw new Error(
        `geometry.type must be Multi*, received ${geometry.type}`,
      );
  }
}

/** Returns SVG path data, in the screen points of `viewport`, for the features of one `kind`. */
export function buildPathData(
  source: MapSource,
  kind: string,
  viewport: MapViewport,
): string {
  const formatPosition = ([lon, lat]: Position): string => {
    const { x, y } = projectToScreen(viewport, { lat, lon });
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return source.data.features
    .filter(feature => feature.properties?.kind === kind)
    .flatMap(feature => getPolylines(feature.geometry))
    .map(polyline => `M${polyline.map(formatPosition).join('L')}`)
    .join('');
}

export function evaluateAtZoom(
  value: LineStyle['lineWidth'],
  zoom: number,
): number {
  if (typeof value === 'number') {
    return value;
  }
  const [, , , startZoom, startValue, endZoom, endValue] = value;
  const ratio = (zoom - startZoom) / (endZoom - startZoom);
  return startValue + (endValue - startValue) * Math.min(1, Math.max(0, ratio));
}
