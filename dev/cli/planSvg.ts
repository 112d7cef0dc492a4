import type {
  Point,
  Route,
  RouteSegment,
  SegmentKind,
} from '@furrowline/contracts';
import { createLocalPlane } from '../../src/domain/geodesy/localPlane';
import { computeBounds, simplifyPolyline } from '../../src/domain/geometry';
import type { PlanRequest } from '../../src/domain/planner';
import { projectField } from '../../src/domain/planner/projectField';
import { isWorkingKind } from '../../src/domain/planner/route/leg';

const SIZE_PX = 640;
const MARGIN_PX = 10;
const SEGMENT_COLORS: Record<SegmentKind, string> = {
  pass: '#1b7a3d',
  headland: '#0b7285',
  turn: '#3b4cca',
  transit: '#e8590c',
  manual: '#e03131',
};
const REVERSE_COLOR = '#d6249f';
const SWATH_COLOR = '#dcefd9';
const UNWORKED_COLOR = '#f3d9a4';

function formatPath(points: readonly Point[]): string {
  return `M${simplifyPolyline(points, 0.01)
    .map(({ x, y }) => `${x.toFixed(2)} ${(-y).toFixed(2)}`)
    .join(' ')}`;
}

/** Draws a route over its field, north up. A filled dot marks the start and a ring the end. */
export function renderPlanSvg(
  { field, vehicle }: PlanRequest,
  { origin, segments }: Route,
): string {
  const region = projectField(field, createLocalPlane(origin));
  const { minX, minY, maxX, maxY } = computeBounds(region[0]);
  const pixelM = Number(
    (Math.max(maxX - minX, maxY - minY) / SIZE_PX).toPrecision(3),
  );
  const marginM = MARGIN_PX * pixelM;
  const viewBox = [
    minX - marginM,
    -maxY - marginM,
    maxX - minX + 2 * marginM,
    maxY - minY + 2 * marginM,
  ];
  const outline = region.map(ring => `${formatPath(ring)}Z`).join('');
  const swaths = segments
    .filter(({ kind }) => isWorkingKind(kind))
    .map(({ points }) => formatPath(points));
  const renderSegment = ({ kind, reverse, points }: RouteSegment): string =>
    `<path d="${formatPath(points)}" stroke="${
      reverse ? REVERSE_COLOR : SEGMENT_COLORS[kind]
    }"${kind === 'manual' ? ` stroke-dasharray="${4 * pixelM}"` : ''}/>`;
  const renderMarker = ({ x, y }: Point, fill: string): string =>
    `<circle cx="${x.toFixed(2)}" cy="${(-y).toFixed(2)}" r="${
      4 * pixelM
    }" fill="${fill}" stroke="#000"/>`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${Math.round(
      viewBox[2] / pixelM,
    )}" height="${Math.round(viewBox[3] / pixelM)}"`,
    `viewBox="${viewBox
      .map(value => value.toFixed(2))
      .join(
        ' ',
      )}" fill="none" stroke-width="${pixelM}" stroke-linejoin="round">`,
    `<path d="${outline}" fill="${UNWORKED_COLOR}" fill-rule="evenodd"/>`,
    `<path d="${swaths.join('')}" stroke="${SWATH_COLOR}" stroke-width="${
      vehicle.implementWidthM + 0.02
    }"/>`,
    `<path d="${outline}" stroke="#555"/>`,
    ...segments.map(renderSegment),
    renderMarker(segments[0].points[0], '#000'),
    renderMarker(segments.at(-1)!.points.at(-1)!, '#fff'),
    '</svg>\n',
  ].join('\n');
}
