import fc from 'fast-check';
import { computeHeadingDeltaDeg } from '../../src/domain/geodesy/angles';
import {
  computeDestination,
  computeDistanceM,
} from '../../src/domain/geodesy/geodesic';
import { createTerminalFixture } from '../testing/terminalFixture';

test('driveTo reaches any nearby pose within 10 cm and 3°', async () => {
  const angleDeg = fc.nat(23).map(index => index * 15);
  const property = fc.asyncProperty(
    angleDeg,
    fc.nat(12),
    angleDeg,
    async (bearingDeg, distanceM, headingDeg) => {
      const { clock, terminal } = await createTerminalFixture();
      const target = {
        ...computeDestination(terminal.getPose(), bearingDeg, distanceM),
        headingDeg,
      };
      await clock.waitFor(terminal.driveTo(target));
      const pose = terminal.getPose();
      expect(computeDistanceM(pose, target)).toBeLessThan(0.1);
      expect(
        Math.abs(computeHeadingDeltaDeg(pose.headingDeg, headingDeg)),
      ).toBeLessThan(3);
    },
  );
  await fc.assert(property, { seed: 1 });
});

test('5 m backwards reports reverse, and the heading does not flip', async () => {
  const { clock, terminal, service } = await createTerminalFixture();
  const statuses = [];
  service.events.on(
    'status',
    status => status.speedKmh > 0 && statuses.push(status),
  );
  await clock.waitFor(terminal.driveStraight(-5));
  expect(computeDistanceM(statuses[0], statuses.at(-1))).toBeCloseTo(5, 1);
  for (const { reverse, headingDeg } of statuses) {
    expect(reverse).toBe(true);
    expect(Math.abs(computeHeadingDeltaDeg(0, headingDeg))).toBeLessThan(1);
  }
});
