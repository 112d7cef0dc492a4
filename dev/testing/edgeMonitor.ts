import type { Point } from '@furrowline/contracts';
import { createLocalPlane } from '../../src/domain/geodesy/localPlane';
import { movePoint } from '../../src/domain/geometry';
import { toAngleRad } from '../../src/domain/planner/curves/heading';
import { createEdgeIndex } from '../../src/domain/planner/footprint/edgeIndex';
import { projectField } from '../../src/domain/planner/projectField';
import type { JobFixture } from './JobFixture';
import { TEST_ORIGIN } from './records';

const SIDE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
/** A warning that was shown this recently has announced an overshoot. */
const WARNING_VALIDITY_MS = 3000;

/** An overshoot is how much further over an edge the steered machine gets than it has been. */
export interface EdgeOutcome {
  overshootM: number;
  /** The largest overshoot without a warning. */
  silentOvershootM: number;
}

/** Follows the simulator's true pose from now on, by points on the footprint's outline. */
export function monitorEdges(fixture: JobFixture): EdgeOutcome {
  const { terminal, clock, field } = fixture;
  const { implementWidthM, frontOverhangM, rearOverhangM } =
    fixture.state.job!.snapshot.vehicle;
  const edgeIndex = createEdgeIndex(
    projectField(field, createLocalPlane(TEST_ORIGIN)),
  );
  const outcome = { overshootM: 0, silentOvershootM: 0 };
  let minOverlapM = Infinity;
  let warningTimeMs = -Infinity;

  function listOutlinePoints(): Point[] {
    const forwardRad = toAngleRad(terminal.getPose().headingDeg);
    const axle = fixture.getPosition();
    return SIDE_FRACTIONS.flatMap(fraction => {
      const aheadM = fraction * (frontOverhangM + rearOverhangM);
      const centre = movePoint(axle, forwardRad, aheadM - rearOverhangM);
      return [-0.5, 0.5].map(side =>
        movePoint(centre, forwardRad + Math.PI / 2, side * implementWidthM),
      );
    });
  }

  terminal.events.on('report', ({ engaged }) => {
    if (!engaged) {
      minOverlapM = Infinity;
      return;
    }
    const overlapM = Math.max(
      ...listOutlinePoints().map(point =>
        edgeIndex.containsPoint(point)
          ? 0
          : edgeIndex.measureClearance(point, 10),
      ),
    );
    const timeMs = clock.getMonotonicTimeMs();
    if (fixture.state.guidance?.predictedCrossing) {
      warningTimeMs = timeMs;
    }
    minOverlapM = Math.min(minOverlapM, overlapM);
    const overshootM = overlapM - minOverlapM;
    outcome.overshootM = Math.max(outcome.overshootM, overshootM);
    if (timeMs - warningTimeMs > WARNING_VALIDITY_MS) {
      outcome.silentOvershootM = Math.max(outcome.silentOvershootM, overshootM);
    }
  });
  return outcome;
}
