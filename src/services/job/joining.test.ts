import { monitorEdges } from '../../../dev/testing/edgeMonitor';
import { JobFixture } from '../../../dev/testing/JobFixture';
import { createRandomField } from '../../../dev/testing/randomPlans';
import { buildPosition, buildRectangle } from '../../../dev/testing/records';
import { createCalibratedMachine } from '../../../dev/testing/terminalFixture';

const EDGE_PASS_X = 1.2;
const JOIN_DURATION_MS = 18_000;

/** Parks the machine with the pass at `passX` selected. The passes run north, 2.4 m apart, from y = 1.5 to 77.4. */
async function createParkedJob(
  x,
  y,
  headingDeg,
  { passX = EDGE_PASS_X, ...settings } = {},
) {
  const fixture = await JobFixture.createReady({
    machine: createCalibratedMachine(undefined, settings),
    field: { boundary: buildRectangle(12, 80) },
    path: {
      pointA: buildPosition(EDGE_PASS_X, 10),
      pointB: buildPosition(EDGE_PASS_X, 50),
    },
  });
  await fixture.moveTo(passX, 20, 0);
  fixture.controller.selectPass(fixture.state.passNumber);
  await fixture.moveTo(x, y, (headingDeg + 360) % 360);
  return fixture;
}

describe('Start beside an edge', () => {
  it.each([
    [2.2, 20, -44, 'notAligned', { lookAheadM: 20 }],
    [2.7, 20, -44, 'notAligned', { lookAheadM: 8, steeringGain: 0.1 }],
    [1.2, 20, -44, 'notAligned', {}],
    [2.6, 71, 0, 'tooFarFromRoute', {}],
    [
      1.2,
      20,
      8,
      'settingsUnsuitable',
      { lookAheadM: 1, steeringGain: 2, wheelbaseM: 3 },
    ],
  ])(
    'is refused at (%d, %d), heading %d, with %s for settings %j',
    async (x, y, headingDeg, blocker, settings) => {
      const fixture = await createParkedJob(x, y, headingDeg, settings);
      expect(fixture.state.blocker).toBe(blocker);
      expect(await fixture.tapStart()).toBe(blocker);
      expect(fixture.terminal.isEngaged()).toBe(false);
    },
  );

  it.each([
    [1.65, -15, EDGE_PASS_X],
    [1.65, 15, EDGE_PASS_X],
    [0.75, -15, EDGE_PASS_X],
    [1.2, 44, EDGE_PASS_X],
    [3.6, -44, 3.6],
    [3.6, 44, 3.6],
  ])(
    'is accepted at x = %d, heading %d, with the rear at the end of the field',
    async (x, headingDeg, passX) => {
      const fixture = await createParkedJob(x, 1.5, headingDeg, { passX });
      expect(await fixture.tapStart()).toBeNull();
    },
  );

  it.each([
    [2.3, 20, 0],
    [2.3, 20, -25],
    [2.3, 20, 30],
    [3.2, 20, -44],
    [2.2, 63, 0],
  ])(
    'joins the pass inside the field from (%d, %d), heading %d',
    async (x, y, headingDeg) => {
      const fixture = await createParkedJob(x, y, headingDeg);
      const excursions = fixture.recordExcursions();
      await fixture.engage();
      await fixture.clock.advance(JOIN_DURATION_MS);

      expect(fixture.getPosition().x).toBeCloseTo(EDGE_PASS_X, 1);
      expect(excursions).toEqual([]);
    },
  );

  it.each([
    { lookAheadM: 8 },
    { lookAheadM: 20, steeringGain: 3, maxSpeedKmh: 12 },
    { lookAheadM: 2, steeringGain: 0.2 },
    { lookAheadM: 1, steeringGain: 2, maxSpeedKmh: 4 },
  ])('joins the pass inside the field with settings %j', async settings => {
    const fixture = await createParkedJob(2.6, 30, -20, settings);
    const edges = monitorEdges(fixture);
    await fixture.engage();
    await fixture.waitForDisengagement();

    expect(fixture.getPosition().x).toBeCloseTo(EDGE_PASS_X, 1);
    expect(edges.overshootM).toBeLessThan(0.1);
  });

  it('joins from the heading that the terminal reports once it has the calibration', async () => {
    const fixture = await createParkedJob(1.8, 10, 0, {
      lookAheadM: 12,
      steeringGain: 0.5,
    });
    const { clock, service, machine } = fixture;
    const calibration = { ...machine.calibration, headingBiasDeg: -6 };
    await clock.waitFor(
      service.writeConfiguration({ ...machine, calibration }),
    );
    await fixture.moveTo(1.8, 10, 356);
    const edges = monitorEdges(fixture);
    await fixture.engage();
    await fixture.waitForDisengagement();
    expect(edges.overshootM).toBeLessThan(0.1);
  });

  it('is refused with an alarm while the machine rolls towards the edge', async () => {
    const fixture = await createParkedJob(6, 20, -44, { lookAheadM: 8 });
    fixture.terminal.driveByHand(5, 0);
    await fixture.waitUntil(() => fixture.getPosition().x < 3.2);

    expect(await fixture.tapStart()).toBe('notAligned');
    expect(fixture.terminal.isEngaged()).toBe(false);
    expect(fixture.device.sounds).toEqual(['alarm']);
  });
});

describe('the crossing alarm', () => {
  it('sounds when a wrong steering centre takes the implement 20 cm over the edge', async () => {
    const fixture = await createParkedJob(EDGE_PASS_X, 5, 0);
    const { id, calibration } = fixture.machine;
    await fixture.database.machines.update(id, {
      calibration: {
        ...calibration,
        steerCentreDeg: calibration.steerCentreDeg - 5,
      },
    });
    const edges = monitorEdges(fixture);
    await fixture.engage();
    await fixture.clock.advance(JOIN_DURATION_MS);

    expect(edges.overshootM).toBeCloseTo(0.23, 1);
    expect(edges.silentOvershootM).toBeLessThan(0.17);
    expect(fixture.state.guidance.predictedCrossing).toBe('boundary');
    expect(fixture.device.sounds).toEqual(['alarm']);
  });

  it('sounds again after a quick Pause and Resume', async () => {
    const fixture = await createParkedJob(EDGE_PASS_X, 68, 0);
    await fixture.engage();
    await fixture.waitUntil(state => state.guidance.predictedCrossing);
    fixture.controller.pause();
    await fixture.clock.advance(300);
    await fixture.engage();
    await fixture.waitForDisengagement();
    expect(fixture.device.sounds.filter(name => name === 'alarm')).toHaveLength(
      2,
    );
  });

  it('is silent for a machine that drives away from an edge under its implement', async () => {
    const fixture = await createParkedJob(3.6, 1.1, 10, { passX: 3.6 });
    await fixture.engage();
    await fixture.clock.advance(5000);
    expect(fixture.device.sounds).toEqual([]);
  });
});

describe('a nudge beside an edge', () => {
  it.each([0.6, 1.2])(
    'of %d m, and its reset, stay inside the field',
    async offsetM => {
      const fixture = await createParkedJob(EDGE_PASS_X, 5, 0);
      const excursions = fixture.recordExcursions();
      await fixture.engage();
      fixture.controller.nudgeRoute(offsetM);
      await fixture.clock.advance(JOIN_DURATION_MS);
      expect(fixture.getPosition().x).toBeCloseTo(EDGE_PASS_X + offsetM, 1);

      fixture.controller.resetNudge();
      await fixture.clock.advance(JOIN_DURATION_MS);
      const { x, y } = fixture.getPosition();
      expect(x).toBeCloseTo(EDGE_PASS_X, 1);
      expect(y + fixture.state.guidance.distanceToSegmentEndM).toBeCloseTo(
        77.4,
        0,
      );
      expect(excursions).toEqual([]);
    },
  );

  it('is reset from the next pass when too little of this one remains', async () => {
    const fixture = await createParkedJob(1.8, 69, 0);
    const excursions = fixture.recordExcursions();
    fixture.controller.nudgeRoute(0.6);
    await fixture.engage();
    fixture.controller.resetNudge();
    await fixture.waitForDisengagement();
    expect(fixture.getPosition().x).toBeCloseTo(1.8, 1);
    expect(excursions).toEqual([]);

    await fixture.moveToApproach();
    expect(fixture.getPosition().x).toBeCloseTo(3.6, 1);
  });
});

it.each([
  { steeringGain: 5, lookAheadM: 1, maxSpeedKmh: 15 },
  { steeringGain: 2.6, lookAheadM: 2.7, maxSpeedKmh: 14 },
])(
  'does not weave along an edge with the throttle held and settings %j',
  async settings => {
    const fixture = await createParkedJob(EDGE_PASS_X, 5, 0, settings);
    const edges = monitorEdges(fixture);
    fixture.terminal.setThrottle(settings.maxSpeedKmh);
    expect(await fixture.tapStart()).toBeNull();
    await fixture.waitForDisengagement();
    expect(fixture.state.pauseCause).toBe('endOfPass');
    expect(edges.overshootM).toBeLessThan(0.1);
  },
);

it.each([
  { steeringGain: 0.1, lookAheadM: 20, maxSpeedKmh: 4 },
  { steeringGain: 0.4, lookAheadM: 13, maxSpeedKmh: 12 },
])(
  'drives the outermost lap inside the field with settings %j',
  async settings => {
    const fixture = await JobFixture.createReady({
      machine: createCalibratedMachine(undefined, settings),
      field: createRandomField(49),
      path: { mode: 'auto' },
    });
    fixture.controller.selectPass(fixture.state.passCount);
    await fixture.moveTo(-500, -500, 0);
    await fixture.moveToApproach();
    const edges = monitorEdges(fixture);
    await fixture.engage();
    await fixture.waitUntil(
      state => state.state !== 'running' || state.workedPassNumbers.length > 0,
    );

    expect(edges.overshootM).toBeLessThan(0.1);
    expect(fixture.state.workedPassNumbers).toEqual([fixture.state.passCount]);
  },
);
