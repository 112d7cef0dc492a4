import type { LineStyle } from '../../../platform/ports/map';
import { computeMetresPerPoint } from '../projection';

/** On-screen distances between adjacent passes, in points. */
const DENSE_SPACING = 2;
const SPARSE_SPACING = 16;

export type DensityScale = (
  denseValue: number,
  sparseValue: number,
) => LineStyle['lineWidth'];

/** Returns a function that varies a style with zoom, so that lines `spacingM` apart do not merge. */
export function createDensityScale(
  latDeg: number,
  spacingM: number,
): DensityScale {
  const getZoom = (screenSpacing: number): number =>
    Math.log2((screenSpacing * computeMetresPerPoint(latDeg, 0)) / spacingM);
  return (denseValue, sparseValue) => [
    'interpolate',
    ['linear'],
    ['zoom'],
    getZoom(DENSE_SPACING),
    denseValue,
    getZoom(SPARSE_SPACING),
    sparseValue,
  ];
}
