import type { Point } from '@furrowline/contracts';
import {
  computeDistance,
  computePolylineLength,
  interpolatePoint,
} from '../../geometry';
import type { Task } from '../../tasks';
import type { Arc } from '../curves/curve';
import { filletVertices, joinFillets } from '../curves/fillet';

const SAMPLE_STEP_M = 0.5;
const POINTS_PER_STEP = 300;

function* resamplePolyline(points: readonly Point[]): Task<Point[]> {
  const lengthM = computePolylineLength(points);
  const stepCount = Math.ceil(lengthM / SAMPLE_STEP_M);
  const samples: Point[] = [];
  let distanceM = 0;
  for (let index = 1; index < points.length; index++) {
    const chordM = computeDistance(points[index - 1], points[index]);
    for (
      ;
      distanceM < chordM && samples.length < stepCount;
      distanceM += lengthM / stepCount
    ) {
      samples.push(
        interpolatePoint(points[index - 1], points[index], distanceM / chordM),
      );
      if (samples.length % POINTS_PER_STEP === 0) {
        yield 0;
      }
    }
    distanceM -= chordM;
  }
  samples.push(points[points.length - 1]);
  return samples;
}

/** Evaluates a weighted quadratic regression at `centreIndex`. Unlike an average, it does not shrink bends. */
function regressPoint(
  samples: readonly Point[],
  centreIndex: number,
  halfWindowCount: number,
): Point {
  const lastIndex = Math.min(samples.length - 1, centreIndex + halfWindowCount);
  const firstIndex = Math.max(0, centreIndex - halfWindowCount);
  if (lastIndex - firstIndex < 3) {
    return samples[centreIndex];
  }
  const weights: number[] = [];
  const moments = [0, 0, 0, 0, 0];
  for (let index = firstIndex; index <= lastIndex; index++) {
    const offset = index - centreIndex;
    let term = 1 - (offset / (halfWindowCount + 1)) ** 2;
    weights.push(term);
    for (let power = 0; power < moments.length; power++, term *= offset) {
      moments[power] += term;
    }
  }
  // The first row of the adjugate of the normal equations' matrix.
  const constant = moments[2] * moments[4] - moments[3] * moments[3];
  const linear = moments[2] * moments[3] - moments[1] * moments[4];
  const quadratic = moments[1] * moments[3] - moments[2] * moments[2];
  const determinant =
    moments[0] * constant + moments[1] * linear + moments[2] * quadratic;
  const point = { x: 0, y: 0 };
  for (let index = firstIndex; index <= lastIndex; index++) {
    const offset = index - centreIndex;
    const factor =
      (weights[index - firstIndex] *
        (constant + offset * (linear + offset * quadratic))) /
      determinant;
    point.x += factor * samples[index].x;
    point.y += factor * samples[index].y;
  }
  return point;
}

/** Returns a forward curve through `points`, without the detail that is shorter than about `halfWindowM`. */
export function* fitSmoothCurve(
  points: readonly Point[],
  halfWindowM: number,
): Task<Arc[]> {
  const samples = yield* resamplePolyline(points);
  const halfWindowCount = Math.round(halfWindowM / SAMPLE_STEP_M);
  const curve: Arc[] = [];
  let vertices: Point[] = [];
  for (let index = 0; index < samples.length; index++) {
    const point = regressPoint(samples, index, halfWindowCount);
    if (vertices.length === POINTS_PER_STEP) {
      // The curve is tangent to each edge at its midpoint, so it can be built in parts that meet there.
      const midpoint = interpolatePoint(
        vertices[vertices.length - 1],
        point,
        0.5,
      );
      curve.push(
        ...joinFillets(filletVertices([...vertices, midpoint], false)),
      );
      vertices = [midpoint];
      yield index / samples.length;
    }
    vertices.push(point);
  }
  return curve.concat(joinFillets(filletVertices(vertices, false)));
}
