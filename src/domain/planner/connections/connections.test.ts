import fc from 'fast-check';
import {
  buildBox,
  buildFieldGeometry,
  buildPlanRequest,
  TEST_TRACTOR,
} from '../../../../dev/testing/planRequests';
import { TEST_ORIGIN } from '../../../../dev/testing/records';
import { auditRoute } from '../../../../dev/testing/routeAudit';
import { computeDistance, wrapAngleRad } from '../../geometry';
import { computeEndPose } from '../curves/curve';
import { computeUTurnLengthM } from '../objectives/connectionCost';
import { createConnectionPlanner } from './connectionPlanner';
import { expandManoeuvre, listManoeuvres } from './manoeuvres';

const createDecimals = (min, max) =>
  fc.integer({ min: 100 * min, max: 100 * max }).map(value => value / 100);
const START = { x: 0, y: 0, angleRad: 0 };

it('ends every manoeuvre at its target pose, and reverses only when allowed', () => {
  const poses = fc.record({
    x: createDecimals(-20, 20),
    y: createDecimals(1, 20),
    angleRad: createDecimals(-7, 7),
  });
  const property = fc.property(poses, fc.boolean(), (end, allowReverse) => {
    const manoeuvres = listManoeuvres(START, end, {
      turnRadiusM: 3.5,
      allowReverse,
    });
    expect(manoeuvres.length).toBeGreaterThan(1);
    for (const manoeuvre of manoeuvres) {
      const curve = expandManoeuvre(START, manoeuvre, 3.5);
      const pose = computeEndPose(curve);
      expect(
        computeDistance(pose, end) +
          Math.abs(wrapAngleRad(pose.angleRad - end.angleRad)),
      ).toBeLessThan(1e-4);
      expect(allowReverse || curve.every(arc => arc.lengthM > 0)).toBe(true);
    }
  });
  fc.assert(property, { seed: 1 });
});

it('computes the length of the shortest forward U-turn in closed form', () => {
  const property = fc.property(
    createDecimals(0, 15),
    createDecimals(0, 15),
    (y, x) => {
      const manoeuvres = listManoeuvres(
        START,
        { x, y, angleRad: Math.PI },
        { turnRadiusM: 3.5, allowReverse: false },
      );
      expect(computeUTurnLengthM(y, x, 3.5)).toBeCloseTo(
        Math.min(...manoeuvres.map(({ costM }) => costM)),
        4,
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

describe('a connection during a job', () => {
  const field = buildFieldGeometry(buildBox(0, 0, 30, 100));
  const planConnection = createConnectionPlanner(
    field,
    TEST_ORIGIN,
    TEST_TRACTOR,
  );
  const planTurnAt = y =>
    planConnection(
      { position: { x: 8, y }, headingDeg: 0 },
      { position: { x: 20, y }, headingDeg: 180 },
    );

  it('is a turn where the headland has room', () => {
    const segments = planTurnAt(93);
    expect(segments.map(({ kind }) => kind)).toEqual(['turn']);
    expect(
      auditRoute(buildPlanRequest(field), { origin: TEST_ORIGIN, segments }),
    ).toEqual([]);
  });

  it.each([95.2, 150])(
    'is manual at northing %d m, where the front overhang would be outside',
    y => {
      expect(planTurnAt(y).map(({ kind }) => kind)).toEqual(['manual']);
    },
  );
});
