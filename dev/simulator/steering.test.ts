import { driveRoute } from '../testing/routeDriving';
import { createTerminalFixture } from '../testing/terminalFixture';
import { buildTestRoute } from '../testing/testRoutes';

function createTurns(radiusM) {
  const arc = (turnCount, side) => ({
    lengthM: 2 * Math.PI * radiusM * turnCount,
    radiusM: side * radiusM,
  });
  return {
    'U turn': [arc(0.5, 1)],
    'bulb turn': [arc(1 / 6, -1), arc(5 / 6, 1), arc(1 / 6, -1)],
    'three-point turn': [arc(1 / 6, 1), arc(-1 / 6, -1), arc(1 / 6, 1)],
    'switchback turn': [arc(0.25, 1), { lengthM: -4 }, arc(0.25, 1)],
  };
}

describe('a straight pass', () => {
  const route = buildTestRoute([{ lengthM: 100 }]);

  test.each([1, 6, 15])(
    'has a mean error within 2.5 cm at %d km/h',
    async maxSpeedKmh => {
      const fixture = await createTerminalFixture({
        seed: maxSpeedKmh,
        settings: { maxSpeedKmh },
      });
      const result = await driveRoute(fixture, route);
      expect(result.reason).toBe('routeEnd');
      expect(result.meanErrorCm).toBeLessThan(2.5);
      expect(Math.max(...result.statuses.map(status => status.speedKmh))).toBe(
        maxSpeedKmh,
      );
    },
  );

  test.each(['steerCentreDeg', 'headingBiasDeg'])(
    'is worse with a wrong %s',
    async name => {
      const fixture = await createTerminalFixture();
      fixture.machine.calibration[name] = 0;
      await fixture.clock.waitFor(
        fixture.service.writeConfiguration(fixture.machine),
      );
      expect((await driveRoute(fixture, route)).meanErrorCm).toBeGreaterThan(5);
    },
  );

  test.each([-42, 0, 42])('is acquired from 2.4 m at %d°', async headingDeg => {
    const fixture = await createTerminalFixture();
    fixture.terminal.setPose({ ...fixture.terminal.getPose(), headingDeg });
    await fixture.clock.advance(100);
    const result = await driveRoute(
      fixture,
      buildTestRoute([{ lengthM: 40 }], { x: -2.4, y: 0 }),
    );
    expect(result.reason).toBe('routeEnd');
    expect(Math.max(...result.errorsCm.slice(-100))).toBeLessThan(4);
  });

  test.each([{ steeringGain: 0.2 }, { lookAheadM: 10 }])(
    'is approached more gently with settings %j',
    async settings => {
      const offsetRoute = buildTestRoute([{ lengthM: 5 }], { x: -1, y: 0 });
      const standard = await driveRoute(
        await createTerminalFixture(),
        offsetRoute,
      );
      const gentle = await driveRoute(
        await createTerminalFixture({ settings }),
        offsetRoute,
      );
      expect(gentle.endErrorM).toBeGreaterThan(2 * standard.endErrorM);
    },
  );
});

describe.each([
  { minTurnRadiusM: 2.5, wheelbaseM: 1.8, maxSpeedKmh: 4 },
  { minTurnRadiusM: 3.5, wheelbaseM: 2, maxSpeedKmh: 6 },
  { minTurnRadiusM: 6, wheelbaseM: 2.8, maxSpeedKmh: 15 },
])('radius $minTurnRadiusM m at $maxSpeedKmh km/h', settings => {
  test.each(Object.entries(createTurns(settings.minTurnRadiusM)))(
    'follows a %s within 5 cm',
    async (_name, pieces) => {
      const result = await driveRoute(
        await createTerminalFixture({ settings }),
        buildTestRoute([{ lengthM: 20 }, ...pieces, { lengthM: 15 }]),
      );
      expect(result.reason).toBe('routeEnd');
      expect(result.maxErrorCm).toBeLessThan(5);
      expect(result.endErrorM).toBeLessThan(0.05);
      expect(result.statuses.some(status => status.reverse)).toBe(
        pieces.some(piece => piece.lengthM < 0),
      );
    },
  );
});

test('progress stays on the current branch of a figure eight', async () => {
  const lengthM = 1.5 * Math.PI * 8;
  const { origin, segments } = buildTestRoute([
    { lengthM: 16 },
    { lengthM, radiusM: 8 },
    { lengthM: 16 },
    { lengthM, radiusM: -8 },
    { lengthM: 16 },
  ]);
  const points = segments.flatMap(segment => segment.points);
  const { statuses, reason } = await driveRoute(await createTerminalFixture(), {
    origin,
    segments: [{ ...segments[0], points }],
  });
  const distancesM = statuses.map(status => status.routeProgress.distanceM);
  const stepsM = distancesM
    .slice(1)
    .map((value, index) => Math.abs(value - distancesM[index]));
  expect(reason).toBe('routeEnd');
  expect(Math.max(...stepsM)).toBeLessThan(0.25);
  expect(distancesM.at(-1)).toBeCloseTo(48 + 2 * lengthM, 1);
});
