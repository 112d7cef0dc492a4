import {
  createTerminalFixture,
  engageOnRoute,
} from '../../../dev/testing/terminalFixture';
import { buildTestRoute } from '../../../dev/testing/testRoutes';
import { computeConfigurationHash } from './configuration';
import { createTerminalService } from './createTerminalService';

const route = buildTestRoute([{ lengthM: 500 }]);

async function prepareRequest({ clock, service, machine }) {
  return {
    routeRevision: await clock.waitFor(
      service.uploadRoute(route, { segmentIndex: 0, distanceM: 0 }),
    ),
    engageToken: service.store.getState().status.engageToken,
    configurationHash: computeConfigurationHash(machine),
  };
}

function getErrorCode(promise) {
  return promise.then(
    () => null,
    error => error.code,
  );
}

test.each([
  ['noFix', ({ terminal }) => terminal.setFix('single')],
  ['fault', ({ terminal }) => terminal.setFault('antenna')],
  ['tooFast', ({ terminal }) => terminal.driveByHand(9, 0)],
  [
    'offRoute',
    ({ terminal }) =>
      terminal.setPose({ ...terminal.getPose(), headingDeg: 50 }),
  ],
  [
    'offRoute',
    ({ terminal, clock }) => clock.waitFor(terminal.driveStraight(-6)),
  ],
  [
    'notCalibrated',
    ({ service, machine }) =>
      service.writeConfiguration(Object.assign(machine, { calibrated: false })),
  ],
  [
    'configurationMismatch',
    ({ machine }) => (machine.settings.steeringGain = 2),
  ],
])('engaging is refused with %s', async (code, arrange) => {
  const fixture = await createTerminalFixture();
  await arrange(fixture);
  await fixture.clock.advance(3000);
  expect(await getErrorCode(engageOnRoute(fixture, route))).toBe(code);
  expect(fixture.terminal.isEngaged()).toBe(false);
});

test.each([
  ['command', ({ service }) => service.disengage()],
  ['manualOverride', ({ terminal }) => terminal.takeWheel()],
  ['fixLost', ({ terminal }) => terminal.setFix('none')],
  ['fault', ({ terminal }) => terminal.setFault('steeringMotor')],
])('after %s only a new tap engages', async (reason, interrupt) => {
  const fixture = await createTerminalFixture();
  const { clock, terminal, service } = fixture;
  const request = await prepareRequest(fixture);
  await clock.waitFor(service.engage(request));
  await interrupt(fixture);
  await clock.advance(100);
  terminal.setFix('fixed');
  terminal.setFault(null);
  await clock.advance(5000);
  expect(service.store.getState().status.disengageReason).toBe(reason);
  expect(await getErrorCode(service.engage(request))).toBe('staleToken');
  await engageOnRoute(fixture, route);
  expect(terminal.isEngaged()).toBe(true);
});

test('an unanswered disengage rejects, and steering still ends within 3 s', async () => {
  const fixture = await createTerminalFixture();
  const { clock, terminal, service } = fixture;
  const request = await prepareRequest(fixture);
  await clock.waitFor(service.engage(request));
  await clock.advance(1000);
  terminal.setCommandMode('ignore');
  const outcome = getErrorCode(service.disengage());
  expect(await getErrorCode(service.engage(request))).toBe('engaged');
  await clock.advance(3000);
  expect([await outcome, terminal.getReport().disengageReason]).toEqual([
    'timeout',
    'heartbeatTimeout',
  ]);
});

test('disengage overtakes an engage in the queue', async () => {
  const fixture = await createTerminalFixture({
    linkConditions: { mtu: 23, writeLatencyMs: 30 },
  });
  const { clock, terminal, service } = fixture;
  const outcome = getErrorCode(service.engage(await prepareRequest(fixture)));
  await clock.waitFor(service.disengage());
  await clock.advance(5000);
  expect([await outcome, terminal.getReport().disengageReason]).toEqual([
    'cancelled',
    'boot',
  ]);
});

test('an engage that arrives after 2 s has expired', async () => {
  const fixture = await createTerminalFixture();
  const { clock, terminal, service } = fixture;
  const request = await prepareRequest(fixture);
  terminal.dropLink(2050);
  await clock.advance(2050);
  expect(await getErrorCode(service.engage(request))).toBe('expired');
});

test('a restarted app disengages a terminal that is still steering', async () => {
  const fixture = await createTerminalFixture();
  const { clock, simulator, terminal } = fixture;
  await engageOnRoute(fixture, route);
  fixture.service.dispose();
  const service = createTerminalService({ link: simulator.link, clock });
  await clock.waitFor(service.connect(terminal.terminalId));
  expect(terminal.getReport().disengageReason).toBe('command');
});

test('the terminal disengages more than 2 km/h above maxSpeedKmh, and stays so after slowing', async () => {
  const fixture = await createTerminalFixture({ settings: { maxSpeedKmh: 6 } });
  const { clock, terminal, service } = fixture;
  await engageOnRoute(fixture, route);
  terminal.setThrottle(7.9);
  await clock.advance(5000);
  expect(service.store.getState().status).toMatchObject({
    speedKmh: 7.9,
    engaged: true,
  });

  terminal.setThrottle(8.1);
  await clock.advance(200);
  expect(terminal.isEngaged()).toBe(false);
  await clock.advance(5000);
  expect(service.store.getState().status).toMatchObject({
    speedKmh: 0,
    disengageReason: 'speedLimit',
  });
});

test.each([
  ['crossTrackLimit', 8],
  ['directionLimit', 1],
])(
  'the terminal stops at its %s on a bend that the machine cannot take',
  async (reason, radiusM) => {
    const fixture = await createTerminalFixture();
    const { clock, terminal, service, machine } = fixture;
    machine.calibration.leftLimitDeg = 10;
    await service.writeConfiguration(machine);
    await engageOnRoute(
      fixture,
      buildTestRoute([
        { lengthM: 5 },
        { lengthM: radiusM, radiusM: radiusM / 3 },
        { lengthM: 20 },
      ]),
    );
    await clock.advanceUntil(() => !terminal.isEngaged());
    expect(terminal.getReport().disengageReason).toBe(reason);
  },
);
