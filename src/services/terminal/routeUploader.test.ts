import {
  createTerminalFixture,
  engageOnRoute,
} from '../../../dev/testing/terminalFixture';
import { buildTestRoute } from '../../../dev/testing/testRoutes';
import { createLocalPlane } from '../../domain/geodesy/localPlane';

const SLOW_LINK = { mtu: 23, writeLatencyMs: 30 };
const ROUTE_START = { segmentIndex: 0, distanceM: 0 };

function getTruePoint({ terminal }, route) {
  return createLocalPlane(route.origin).toPoint(terminal.getPose());
}

async function driveToDisengagement({ clock, service }) {
  await clock.advanceUntil(
    () => !service.store.getState().status.engaged,
    900_000,
  );
  return service.store.getState().status;
}

test('a route of 200,000 waypoints engages within 2 s of simulated time at MTU 23', async () => {
  const fixture = await createTerminalFixture({ linkConditions: SLOW_LINK });
  const { clock, service } = fixture;
  const startTimeMs = clock.getMonotonicTimeMs();
  await engageOnRoute(
    fixture,
    buildTestRoute([{ lengthM: 100_000, radiusM: 500 }]),
  );
  expect(clock.getMonotonicTimeMs() - startTimeMs).toBeLessThan(2000);
  // Disengage waits for one packet of the window in progress, and no more.
  await clock.waitFor(service.disengage(), 2 * SLOW_LINK.writeLatencyMs);
});

test.each([1, 2, 3])(
  'windows keep ahead at 15 km/h on a slow, faulty link (seed %d)',
  async seed => {
    const fixture = await createTerminalFixture({
      seed,
      settings: { maxSpeedKmh: 15 },
      linkConditions: {
        ...SLOW_LINK,
        lossRate: 0.05,
        duplicateRate: 0.05,
        corruptRate: 0.02,
        delayRate: 0.05,
      },
    });
    const timesMs = [];
    fixture.service.events.on('status', status => timesMs.push(status.timeMs));
    await engageOnRoute(
      fixture,
      buildTestRoute([{ lengthM: 400, radiusM: 80 }]),
    );
    const status = await driveToDisengagement(fixture);
    expect(status.disengageReason).toBe('routeEnd');
    expect(status.routeProgress.distanceM).toBeCloseTo(400, 1);
    expect(timesMs).toEqual(
      [...new Set(timesMs)].sort((first, second) => first - second),
    );
  },
);

test('the terminal disengages at the end of what it holds', async () => {
  const fixture = await createTerminalFixture();
  await engageOnRoute(fixture, buildTestRoute([{ lengthM: 400, radiusM: 80 }]));
  fixture.terminal.setCommandMode('ignore');
  expect((await driveToDisengagement(fixture)).disengageReason).toBe(
    'routeUnderrun',
  );
});

test('an upload starts inside a segment and ends before a manual one', async () => {
  const fixture = await createTerminalFixture();
  const route = buildTestRoute(
    [10, 55, 5, 20].map(lengthM => ({ lengthM })),
    { x: 0, y: -37.4 },
  );
  route.segments[2].kind = 'manual';
  await engageOnRoute(fixture, route, { segmentIndex: 1, distanceM: 26 });
  expect(fixture.service.store.getState().status.routeProgress).toEqual({
    segmentIndex: 1,
    distanceM: expect.closeTo(27.4, 1),
  });
  expect(await driveToDisengagement(fixture)).toMatchObject({
    disengageReason: 'routeEnd',
    routeProgress: { segmentIndex: 1, distanceM: expect.closeTo(55, 6) },
  });
});

test('a new revision takes over while engaged, unless it is too far away', async () => {
  const fixture = await createTerminalFixture({ linkConditions: SLOW_LINK });
  const { clock, service } = fixture;
  const [route, nudgedRoute, distantRoute] = [0, 0.1, 3].map(x =>
    buildTestRoute([{ lengthM: 50 }], { x, y: 0 }),
  );
  await engageOnRoute(fixture, route);
  const routeRevision = await clock.waitFor(
    service.uploadRoute(nudgedRoute, ROUTE_START),
  );
  await expect(
    clock.waitFor(service.uploadRoute(distantRoute, ROUTE_START)),
  ).rejects.toMatchObject({ code: 'offRoute' });
  expect(await driveToDisengagement(fixture)).toMatchObject({
    routeRevision,
    disengageReason: 'routeEnd',
  });
  expect(Math.abs(getTruePoint(fixture, route).x - 0.1)).toBeLessThan(0.02);
});

test('a lateral step between segments does not skew the next pass', async () => {
  const fixture = await createTerminalFixture();
  const route = buildTestRoute([{ lengthM: 10 }]);
  route.segments.push(
    ...buildTestRoute([{ lengthM: 200 }], { x: 0.3, y: 10 }).segments,
  );
  await engageOnRoute(fixture, route);
  await fixture.clock.advanceUntil(() => getTruePoint(fixture, route).y > 18);
  expect(Math.abs(getTruePoint(fixture, route).x - 0.3)).toBeLessThan(0.025);
});
