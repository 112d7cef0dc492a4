import type { Point } from '@furrowline/contracts';
import { computePolylineLength } from '../geometry';
import { scaleProgress, type Task } from '../tasks';
import { toAngleRad, toHeadingDeg } from './curves/heading';
import { planAuto } from './modes/autoMode';
import { getReferenceLine, planLine, projectLine } from './modes/lineModes';
import { planRectangle } from './modes/rectangleMode';
import { isGeneratedMode } from './pathKinds';
import { PlanningError } from './PlanningError';
import { isRectangleInsideField } from './rectangle/rectangle';
import type { Itinerary } from './route/leg';
import { buildSegments } from './route/segments';
import { createStoredPolyline } from './route/storedPolyline';
import { summarizeRoute } from './summary/summarize';
import type { PlanRequest, RoutePlan } from './types';
import { createWorkspace, type Workspace } from './workspace';

function getRectangleCorners(
  { field, path }: PlanRequest,
  workspace: Workspace,
): Point[] {
  const corners = path.sourcePoints;
  if (corners.length !== 4) {
    throw new PlanningError(
      'missingPoints',
      `sourcePoints must have 4 corners, received ${corners.length}`,
    );
  }
  if (!isRectangleInsideField(corners, field)) {
    throw new PlanningError(
      'rectangleExceedsField',
      'sourcePoints must enclose an area inside field.boundary',
    );
  }
  return corners.map(workspace.plane.toPoint);
}

function planItinerary(
  request: PlanRequest,
  referencePoints: Point[],
  workspace: Workspace,
): Task<Itinerary> {
  const { mode, options } = request.path;
  switch (mode) {
    case 'auto':
      return planAuto(workspace, {
        ...options,
        directionRad:
          options.passHeadingDeg === null
            ? null
            : toAngleRad(options.passHeadingDeg),
      });
    case 'rectangle':
      return planRectangle(
        getRectangleCorners(request, workspace),
        workspace,
        options,
      );
    default:
      return planLine(referencePoints, request.path, workspace);
  }
}

/** Derives the route of a path for a vehicle, deterministically. Throws `PlanningError` when there is none. */
export function* planRoute(request: PlanRequest): Task<RoutePlan> {
  const { field, path, vehicle } = request;
  const hasReference = !isGeneratedMode(path.mode);
  const referenceLine = hasReference ? getReferenceLine(path) : [];
  const workspace = yield* createWorkspace(field, field.boundary[0], vehicle);
  const referencePoints = hasReference
    ? yield* projectLine(referenceLine, workspace)
    : [];
  const itinerary = yield* scaleProgress(
    planItinerary(request, referencePoints, workspace),
    0.02,
    0.85,
  );
  const segments = yield* scaleProgress(
    buildSegments(itinerary.legs),
    0.85,
    0.9,
  );
  const summary = yield* scaleProgress(
    summarizeRoute(segments, itinerary, workspace),
    0.9,
    0.97,
  );
  const storedParts = hasReference
    ? [referencePoints]
    : segments.map(({ points }) => points);
  return {
    route: { origin: workspace.plane.origin, segments },
    referenceLine,
    polyline: yield* scaleProgress(
      createStoredPolyline(storedParts, workspace.plane),
      0.97,
      1,
    ),
    spacingM: workspace.spacingM,
    passHeadingDeg:
      itinerary.passDirectionRad === null
        ? null
        : toHeadingDeg(itinerary.passDirectionRad),
    headlandWidthM: itinerary.headlandWidthM,
    summary: {
      referenceLengthM: hasReference
        ? computePolylineLength(referencePoints)
        : null,
      ...summary,
    },
  };
}
