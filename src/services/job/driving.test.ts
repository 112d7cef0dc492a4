import { TrackFlag } from '@furrowline/contracts';
import { JobFixture } from '../../../dev/testing/JobFixture';
import { buildPosition, buildRectangle } from '../../../dev/testing/records';
import { computeDistanceM } from '../../domain/geodesy/geodesic';

/** Four passes of a 2.4 m implement, at x = 2.2, 4.6, 7 and 9.4. */
const SMALL_PADDY = {
  field: { boundary: buildRectangle(11.6, 60) },
  path: { pointA: buildPosition(2.2, 10), pointB: buildPosition(2.2, 50) },
};

function getPosition(track, index) {
  return { lat: track.lat[index], lon: track.lon[index] };
}

describe('a job with manual turns', () => {
  it('stores nothing until it starts, and points to the start', async () => {
    const fixture = await JobFixture.createReady(SMALL_PADDY);
    fixture.controller.nudgeRoute(0.1);
    await fixture.moveTo(-27.7, 0, 0);

    expect(await fixture.tapStart()).toBe('tooFarFromRoute');
    const { approach } = fixture.state.guidance;
    expect(approach.distanceM).toBeCloseTo(30, 0);
    expect(approach.relativeBearingDeg).toBeCloseTo(90, -1);
    await fixture.controller.dispose();
    expect(await fixture.database.jobs.list()).toEqual([]);
  });

  it('runs to completed with its metrics, sounds and breadcrumbs', async () => {
    const fixture = await JobFixture.createRunning(SMALL_PADDY);
    const { device } = fixture;
    await fixture.waitForDisengagement();
    expect(fixture.state).toMatchObject({
      state: 'paused',
      pauseCause: 'endOfPass',
      passNumber: 2,
      passCount: 4,
    });
    expect(device.keepAwakeCount).toBe(1);
    expect(device.isForegroundServiceRunning).toBe(true);
    await fixture.clock.advance(600_000);

    expect(await fixture.driveToCompletion()).toBe(3);

    const { job, track } = await fixture.readStoredJob();
    const expectedDistanceM = 4 * (60 - 2 * fixture.machine.frontOverhangM);
    expect(job.state).toBe('completed');
    expect(job.endedAt).not.toBeNull();
    expect(job.trackPointCount).toBe(track.pointCount);
    expect(job.distanceWorkedM / expectedDistanceM).toBeCloseTo(1, 2);
    expect(job.areaHa / ((expectedDistanceM * 2.4) / 1e4)).toBeCloseTo(1, 1);
    expect(job.avgErrorCm).toBeGreaterThan(0);
    expect(job.avgErrorCm).toBeLessThan(2.5);
    expect(job.durationMs).toBeGreaterThan(expectedDistanceM * 600);
    expect(job.durationMs).toBeLessThan(expectedDistanceM * 700);
    expect(fixture.state.progress.remainingTimeMs).toBe(0);
    expect(device.keepAwakeCount).toBe(0);
    expect(device.isForegroundServiceRunning).toBe(false);
    expect(device.breadcrumbs.slice(0, 2)).toEqual([
      { from: 'ready', to: 'running', cause: null },
      { from: 'running', to: 'paused', cause: 'endOfPass' },
    ]);
    expect(device.errors).toEqual([]);
  });

  it.each([
    [1, 1000, 0.3],
    [6, 400, 0.7],
  ])(
    'at %d km/h saves a point at least every %d ms and %d m',
    async (maxSpeedKmh, maxIntervalMs, maxStepM) => {
      const { settings } = new JobFixture().machine;
      const fixture = await JobFixture.createRunning({
        machine: { settings: { ...settings, maxSpeedKmh } },
      });
      await fixture.clock.advance(20_000);

      const { track } = await fixture.readStoredJob();
      expect(track.pointCount).toBeGreaterThanOrEqual(20);
      for (let index = 10; index < track.pointCount; index++) {
        expect(track.t[index] - track.t[index - 1]).toBeLessThanOrEqual(
          maxIntervalMs,
        );
        expect(
          computeDistanceM(
            getPosition(track, index - 1),
            getPosition(track, index),
          ),
        ).toBeLessThan(maxStepM + 0.02);
      }
    },
  );

  it('leaves what is driven during a pause out of the track', async () => {
    const fixture = await JobFixture.createRunning(SMALL_PADDY);
    await fixture.waitUntil(state => state.progress.distanceWorkedM > 10);
    fixture.controller.pause();
    await fixture.moveTo(2.2, 30, 0);
    await fixture.engage();
    await fixture.clock.advance(100);
    fixture.controller.stop();

    const { job, track } = await fixture.readStoredJob();
    expect(job.state).toBe('stopped');
    expect(job.distanceWorkedM).toBeLessThan(11);
    expect(track.flags.filter(flags => flags & TrackFlag.gap)).toHaveLength(2);
    expect(fixture.terminal.isEngaged()).toBe(false);
  });

  it('takes passes in any order and direction, entered late and left early', async () => {
    const fixture = await JobFixture.createReady(SMALL_PADDY);
    const entries = [
      { x: 7.6, y: 52, headingDeg: 170, lineX: 7 },
      { x: 2.9, y: 8, headingDeg: 350, lineX: 2.2 },
      // Nearer to the worked pass at x = 7 than to the unworked one.
      { x: 7.8, y: 52, headingDeg: 175, lineX: 9.4 },
      { x: 6.2, y: 8, headingDeg: 345, lineX: 4.6 },
    ];
    const outcomes = [];
    for (const { x, y, headingDeg, lineX } of entries) {
      await fixture.moveTo(x, y, headingDeg);
      await fixture.engage();
      await fixture.waitUntil(
        state => state.guidance.distanceToSegmentEndM < 6,
      );
      expect(fixture.getPosition().x).toBeCloseTo(lineX, 1);
      fixture.terminal.takeWheel();
      await fixture.waitForDisengagement();
      outcomes.push(fixture.state.pauseCause ?? fixture.state.state);
    }
    expect(outcomes).toEqual([
      'endOfPass',
      'endOfPass',
      'endOfPass',
      'completed',
    ]);
  });

  it('does not cut across the boundary to reach a pass', async () => {
    const boundary = [
      buildPosition(0, 0),
      buildPosition(11.6, 0),
      buildPosition(11.6, 90),
      buildPosition(0, 30),
    ];
    const fixture = await JobFixture.createReady({
      ...SMALL_PADDY,
      field: { boundary },
    });
    await fixture.moveTo(2.2, 4, 0);
    await fixture.engage();
    await fixture.waitForDisengagement();
    await fixture.clock.advance(1000);

    expect(await fixture.tapStart()).toBe('tooFarFromRoute');
  });

  it('does not count a pass that was only half driven', async () => {
    const fixture = await JobFixture.createReady(SMALL_PADDY);
    await fixture.moveTo(2.2, 30, 0);
    await fixture.engage();
    await fixture.waitForDisengagement();
    expect(fixture.state.workedPassNumbers).toEqual([]);

    await fixture.moveTo(2.2, 31, 180);
    await fixture.engage();
    await fixture.waitForDisengagement();
    expect(fixture.state.workedPassNumbers).toEqual([1]);
  });

  it('resumes the same pass after a pause just before its end', async () => {
    const fixture = await JobFixture.createRunning(SMALL_PADDY);
    await fixture.waitUntil(state => state.guidance.distanceToSegmentEndM < 12);
    fixture.controller.pause();
    await fixture.moveTo(2.8, fixture.getPosition().y, 0);
    await fixture.engage();
    expect(fixture.state.passNumber).toBe(1);
  });

  it('skips a pass, and resumes on a selected one', async () => {
    const fixture = await JobFixture.createRunning(SMALL_PADDY);
    fixture.controller.skipPass();
    await fixture.waitForDisengagement();
    expect(fixture.state).toMatchObject({
      skippedPassNumbers: [2],
      passNumber: 3,
    });

    fixture.controller.selectPass(4);
    await fixture.moveTo(7.2, 55, 180);
    await fixture.engage();
    expect(fixture.state.passNumber).toBe(4);
    await fixture.driveToCompletion();
    expect(fixture.state.workedPassNumbers).toEqual([1, 3, 4]);
  });

  it('keeps the pass and its direction while reversing 5 m at heading 0°', async () => {
    const fixture = await JobFixture.createReady(SMALL_PADDY);
    await fixture.moveTo(4.9, 30, 0);
    const { passNumber, activeSegment } = fixture.state;
    fixture.terminal.driveStraight(-5);
    await fixture.clock.advance(1500);

    expect(fixture.service.store.getState().status.reverse).toBe(true);
    expect(fixture.state.passNumber).toBe(passNumber);
    expect(fixture.state.activeSegment).toBe(activeSegment);
    expect(fixture.state.guidance.crossTrackCm).toBeCloseTo(30, -1);
  });

  it('announces the end of the pass, then the boundary 3 s ahead', async () => {
    const fixture = await JobFixture.createRunning(SMALL_PADDY);
    await fixture.waitUntil(state => state.guidance.cue !== null);
    expect(fixture.state.guidance.cue.kind).toBe('endOfPass');
    expect(fixture.state.guidance.cue.distanceM).toBeCloseTo(10, 0);

    await fixture.waitUntil(state => state.guidance.predictedCrossing !== null);
    const clearanceM =
      60 - fixture.getPosition().y - fixture.machine.frontOverhangM;
    expect(fixture.state.guidance.predictedCrossing).toBe('boundary');
    expect(clearanceM / (6 / 3.6)).toBeGreaterThan(2.9);
    expect(clearanceM / (6 / 3.6)).toBeLessThan(3.2);
    expect(fixture.device.sounds).toEqual(['cue', 'alarm']);
  });

  it('raises the alarm for an obstacle beyond the end of a pass', async () => {
    const obstacle = [
      buildPosition(2, 30),
      buildPosition(3, 30),
      buildPosition(3, 31),
    ];
    const fixture = await JobFixture.createReady({
      ...SMALL_PADDY,
      field: { ...SMALL_PADDY.field, obstacles: [obstacle] },
    });
    await fixture.moveTo(2.2, 5, 0);
    await fixture.engage();
    await fixture.waitUntil(state => state.guidance.predictedCrossing !== null);
    expect(fixture.state.guidance.predictedCrossing).toBe('obstacle');
    expect(fixture.getPosition().y).toBeLessThan(23);
  });

  it('is completed by Stop when the last pass ended during a link loss', async () => {
    const fixture = await JobFixture.createRunning(SMALL_PADDY);
    [2, 3, 4].forEach(() => fixture.controller.skipPass());
    await fixture.waitUntil(state => state.guidance.distanceToSegmentEndM < 1);
    fixture.terminal.dropLink(5000);
    await fixture.clock.advance(10_000);
    expect(await fixture.tapStart()).toBe('tooFarFromRoute');

    fixture.controller.stop();
    expect((await fixture.readStoredJob()).job.state).toBe('completed');
  });

  it('records the last steered error at the end of a pass', async () => {
    const fixture = await JobFixture.createReady(SMALL_PADDY);
    await fixture.moveTo(2.5, 55.5, 0);
    await fixture.engage();
    await fixture.waitForDisengagement();
    const { track } = await fixture.readStoredJob();
    expect(track.crossTrackCm.at(-1)).toBeGreaterThan(1);
  });

  it('lets the device sleep after half an hour of pause', async () => {
    const fixture = await JobFixture.createRunning();
    fixture.controller.pause();
    fixture.simulator.dispose();
    await fixture.clock.advance(31 * 60_000);
    expect(fixture.device.keepAwakeCount).toBe(0);
    expect(fixture.device.isForegroundServiceRunning).toBe(false);
  });
});

describe('nudge', () => {
  it('stays 10 cm east after turning round and restarting the app', async () => {
    const fixture = await JobFixture.createRunning(SMALL_PADDY);
    fixture.controller.nudgeRoute(0.1);
    await fixture.waitForDisengagement();
    expect(fixture.getPosition().x).toBeCloseTo(2.3, 1);

    await fixture.moveTo(4.6, 55, 180);
    fixture.killApp();
    await fixture.launchApp();
    await fixture.waitForGuidance();
    await fixture.engage();
    await fixture.clock.advance(20_000);

    expect(fixture.state.lateralOffsetM).toBe(-0.1);
    expect(fixture.getPosition().x).toBeCloseTo(4.7, 1);
    expect(await fixture.database.paths.get(fixture.path.id)).toEqual(
      fixture.path,
    );
  });

  it('adds up rapid taps on a slow link, and resets', async () => {
    const fixture = await JobFixture.createRunning({
      ...SMALL_PADDY,
      linkConditions: { mtu: 23, writeLatencyMs: 30 },
    });
    for (let tapCount = 0; tapCount < 30; tapCount++) {
      fixture.controller.nudgeRoute(0.01);
      await fixture.clock.advance(40);
    }
    await fixture.clock.advance(12_000);
    expect(fixture.getPosition().x).toBeCloseTo(2.5, 1);

    fixture.controller.resetNudge();
    await fixture.clock.advance(12_000);
    expect(fixture.state.state).toBe('running');
    expect(fixture.getPosition().x).toBeCloseTo(2.2, 1);
  });

  it('moves the line under the machine', async () => {
    const fixture = await JobFixture.createReady(SMALL_PADDY);
    await fixture.moveTo(5.3, 40, 180);
    fixture.controller.moveRouteToMachine();

    expect(fixture.state.lateralOffsetM).toBeCloseTo(-0.7, 1);
    expect(fixture.state.guidance.crossTrackCm).toBeCloseTo(0, 3);
  });

  it('moves the line by at most one implement width', async () => {
    const fixture = await JobFixture.createReady(SMALL_PADDY);
    await fixture.moveTo(2.2, 30, 0);
    fixture.controller.selectPass(fixture.state.passNumber);
    for (const x of [4.2, 6.2]) {
      await fixture.moveTo(x, 30, 0);
      fixture.controller.moveRouteToMachine();
    }
    expect(fixture.state.lateralOffsetM).toBe(2.4);
  });

  it('shortens a pass that meets the boundary at an angle', async () => {
    const boundary = [
      buildPosition(0, 0),
      buildPosition(11.6, 10),
      buildPosition(11.6, 50),
      buildPosition(0, 60),
    ];
    const fixture = await JobFixture.createReady({
      ...SMALL_PADDY,
      field: { boundary },
    });
    await fixture.moveTo(4.6, 20, 0);
    const [start, end] = fixture.state.activeSegment.points;
    fixture.controller.nudgeRoute(0.5);

    const [nudgedStart, nudgedEnd] = fixture.state.activeSegment.points;
    expect(nudgedStart.x - start.x).toBeCloseTo(0.5, 3);
    expect(nudgedEnd.y - end.y).toBeCloseTo(-0.4, 1);
  });

  it('is clamped on the outer pass alone', async () => {
    const fixture = await JobFixture.createRunning(SMALL_PADDY);
    for (let tapCount = 0; tapCount < 13; tapCount++) {
      fixture.controller.nudgeRoute(-0.1);
      await fixture.clock.advance(1000);
    }
    expect(fixture.state.isNudgeClamped).toBe(true);
    await fixture.waitForDisengagement();
    expect(fixture.getPosition().x).toBeCloseTo(1.2, 1);

    await fixture.moveToApproach();
    expect(fixture.state.isNudgeClamped).toBe(false);
    expect(fixture.getPosition().x).toBeCloseTo(3.3, 2);
  });
});
