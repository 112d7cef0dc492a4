import fc from 'fast-check';
import { LEFT_LOCK_DEG, RIGHT_LOCK_DEG } from '../../../dev/simulator/tractor';
import {
  createCalibratedMachine,
  createTerminalFixture,
} from '../../../dev/testing/terminalFixture';
import { toCalibrationSample } from '../../services/terminal/calibrationSample';
import { computeDestination } from '../geodesy/geodesic';
import { addSample, startStep } from './calibrationSession';
import { invalidateCalibration } from './invalidation';

/** Feeds noise-free samples at 1 m/s. */
function createDriver(step) {
  const driver = { session: startStep(step), driveStraight, skipSamples };
  let position = { lat: 35.8, lon: 127.1 };
  let timeMs = 0;
  function skipSamples(distanceM, courseDeg, durationMs) {
    position = computeDestination(position, courseDeg, distanceM);
    timeMs += durationMs;
  }
  function driveStraight(distanceM, courseDeg, overrides = {}) {
    for (let index = 0; index < distanceM * 10; index += 1) {
      position = computeDestination(position, courseDeg, 0.1);
      timeMs += 100;
      const sample = {
        ...position,
        timeMs,
        headingDeg: courseDeg,
        wheelAngleDeg: 0,
        speedKmh: 3.6,
        reverse: false,
        isPositionAccurate: true,
        ...overrides,
      };
      driver.session = addSample(driver.session, sample, 2);
    }
  }
  return driver;
}

test('recovers the hidden biases and limits within 0.2° from an unsteady driver', async () => {
  const createAngleArbitrary = max =>
    fc.integer({ min: -max * 10, max: max * 10 }).map(value => value / 10);
  const property = fc.asyncProperty(
    fc.record({
      steerCentreDeg: createAngleArbitrary(8),
      headingBiasDeg: createAngleArbitrary(8),
    }),
    createAngleArbitrary(180),
    fc.nat(),
    async (biases, headingDeg, seed) => {
      const { clock, terminal, service, machine } = await createTerminalFixture(
        {
          seed,
          definition: { biases, pose: { lat: 43.21, lon: 141.72, headingDeg } },
          linkConditions: { mtu: 23, lossRate: 0.03 },
        },
      );
      // A wrong earlier calibration must not affect the new one.
      Object.assign(machine.calibration, {
        steerCentreDeg: 3,
        headingBiasDeg: -4,
      });
      await clock.waitFor(service.writeConfiguration(machine));
      let session = startStep('steeringCentre');
      service.events.on('status', status => {
        session = addSample(session, toCalibrationSample(status, machine), 2);
      });

      for (let index = 0; index < 14; index += 1) {
        terminal.driveByHand(6, index % 2 ? 0.1 : -0.08);
        await clock.advance(1000);
      }
      session = startStep('headingBias', session.values);
      await clock.waitFor(terminal.driveStraight(50));
      await clock.waitFor(terminal.turnAround());
      await clock.waitFor(terminal.driveStraight(50));
      session = startStep('wheelLimits', session.values);
      for (const steering of [-0.5, -1, 1]) {
        terminal.driveByHand(0, steering);
        await clock.advance(4000);
      }

      const expected = {
        ...biases,
        leftLimitDeg: LEFT_LOCK_DEG,
        rightLimitDeg: RIGHT_LOCK_DEG,
      };
      for (const [name, expectedDeg] of Object.entries(expected)) {
        expect(Math.abs(session.values[name] - expectedDeg)).toBeLessThan(0.2);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

describe('heading bias', () => {
  test.each([
    ['cancels side slip, across north', 3, -1, { headingBiasDeg: 1 }, null],
    ['rejects runs that disagree', 5, -5, {}, 'inconsistent'],
    ['rejects an antenna mounted sideways', 90, 90, {}, 'outOfRange'],
    ['rejects an antenna mounted backwards', 179, 181, {}, 'outOfRange'],
  ])('%s', (_name, outboundErrorDeg, returnErrorDeg, values, failure) => {
    const driver = createDriver('headingBias');
    driver.driveStraight(51, 359, {
      headingDeg: (359 + outboundErrorDeg) % 360,
    });
    driver.driveStraight(51, 179, { headingDeg: 179 + returnErrorDeg });
    expect([driver.session.values, driver.session.failure]).toEqual([
      values,
      failure,
    ]);
  });

  test('ignores a sideways jump of the position', () => {
    const driver = createDriver('headingBias');
    driver.driveStraight(25, 0);
    driver.skipSamples(1, 90, 0);
    driver.driveStraight(26, 0);
    driver.driveStraight(51, 180);
    expect(driver.session.values.headingBiasDeg).toBeCloseTo(0, 2);
  });

  test('needs the return run', () => {
    const driver = createDriver('headingBias');
    driver.driveStraight(120, 0);
    driver.driveStraight(60, 90);
    expect(driver.session.values).toEqual({});
  });
});

test.each([
  ['a turn', { headingDeg: 30 }],
  ['reversing', { reverse: true }],
  ['a degraded fix', { isPositionAccurate: false }],
  ['a terminal restart', { timeMs: 0 }],
])('%s starts the run again', (_name, overrides) => {
  const driver = createDriver('steeringCentre');
  driver.driveStraight(15, 0, { wheelAngleDeg: 5 });
  driver.driveStraight(0.1, 0, overrides);
  driver.driveStraight(15, 0, { wheelAngleDeg: 2 });
  expect(driver.session.values).toEqual({});
  driver.driveStraight(6, 0, { wheelAngleDeg: 2 });
  expect(driver.session.values).toEqual({ steerCentreDeg: 2 });
});

test.each([
  [1, { steerCentreDeg: 2 }, null],
  [12, {}, 'inconsistent'],
])(
  'the steering centre ignores the wheel angle after each of %d link gaps',
  (gapCount, values, failure) => {
    const driver = createDriver('steeringCentre');
    driver.driveStraight(5, 0, { wheelAngleDeg: 2 });
    for (let index = 0; index < gapCount; index += 1) {
      driver.skipSamples(1, 0, 1000);
      driver.driveStraight(0.1, 0, { wheelAngleDeg: 12 });
    }
    driver.driveStraight(15, 0, { wheelAngleDeg: 2 });
    expect(driver.session.values).toEqual(values);
    expect(driver.session.failure).toBe(failure);
  },
);

test('a spike of the wheel sensor is not a limit', () => {
  const driver = createDriver('wheelLimits');
  driver.driveStraight(2, 0, { wheelAngleDeg: -40 });
  driver.driveStraight(0.3, 0, { wheelAngleDeg: -70 });
  expect(driver.session.values).toEqual({ leftLimitDeg: 40 });
});

test.each([
  [{ terminalId: 'FL-1002' }, false],
  [{ antennaOffsetXM: 0.1 }, false],
  [{ antennaOffsetYM: 0.1 }, false],
  [{ antennaOffsetZM: 0.1 }, false],
  [{ antennaOffsetXM: 0, name: 'Renamed', implementWidthM: 3 }, true],
])('after %j, calibrated is %s', (changes, expected) => {
  const machine = createCalibratedMachine();
  const edited = { ...machine, ...invalidateCalibration(machine, changes) };
  expect([edited.calibrated, edited.settings.syncedToTerminal]).toEqual([
    expected,
    expected,
  ]);
});
