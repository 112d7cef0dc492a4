import fc from 'fast-check';
import { createRandomRequest } from '../../../dev/testing/randomPlans';
import { planAuditedRoute } from '../../../dev/testing/routeAudit';
import { createFootprintContainment, PlanningError, planRoute } from '.';

const RUN_COUNT = 15;

it.each(['auto', 'rectangle', 'straight', 'aplus', 'curve', 'memory'])(
  'keeps %s routes contained, continuous and within the turning radius on random fields',
  mode => {
    const property = fc.property(fc.noShrink(fc.nat()), seed => {
      const request = createRandomRequest(seed, mode);
      let route;
      try {
        route = planAuditedRoute(request).route;
      } catch (error) {
        fc.pre(!(error instanceof PlanningError));
        throw error;
      }
      const { containsPolyline } = createFootprintContainment(
        request.field,
        route.origin,
        request.vehicle,
      );
      const driven = route.segments.filter(({ kind }) => kind !== 'manual');
      expect(driven.length).toBeGreaterThan(0);
      expect(
        driven.filter(
          ({ points, reverse }) => !containsPolyline(points, reverse),
        ),
      ).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: RUN_COUNT, maxSkipsPerRun: 1 });
  },
);

it('yields its progress in many steps', () => {
  const progress = [...planRoute(createRandomRequest(5, 'auto'))];
  expect(progress.length).toBeGreaterThan(100);
  expect(Math.min(...progress)).toBe(0);
  expect(Math.max(...progress)).toBeGreaterThan(0.95);
  expect(Math.max(...progress)).toBeLessThanOrEqual(1);
});
