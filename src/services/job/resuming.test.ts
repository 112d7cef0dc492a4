import { JobFixture } from '../../../dev/testing/JobFixture';
import { buildPosition, buildRectangle } from '../../../dev/testing/records';

const OTHER_DEVICE_ID = '00000000-0000-4000-8000-000000000003';

/** Returns a running job with its first pass worked and half of its second. */
async function createJobInProgress() {
  const fixture = await JobFixture.createRunning();
  await fixture.waitForDisengagement();
  await fixture.moveToApproach();
  await fixture.engage();
  await fixture.clock.advance(30_000);
  return fixture;
}

describe('after a restart', () => {
  it('a killed job is interrupted on the same pass with the same coverage', async () => {
    const fixture = await createJobInProgress();
    const { job, passNumber, workedPassNumbers, progress } = fixture.state;
    fixture.killApp();
    await fixture.clock.advance(3100);
    expect(fixture.terminal.isEngaged()).toBe(false);

    await fixture.launchApp();
    expect(fixture.state).toMatchObject({
      job: { id: job.id },
      state: 'interrupted',
      pauseCause: 'appRestarted',
      passNumber,
      workedPassNumbers,
      progress,
    });
    expect((await fixture.readStoredJob()).job.state).toBe('interrupted');

    await fixture.waitForGuidance();
    await fixture.engage();
    await fixture.waitForDisengagement();
    expect(fixture.state.workedPassNumbers).toEqual([1, 2]);
  });

  it('guidance leads back to where the work ended', async () => {
    const fixture = await createJobInProgress();
    const { x, y } = fixture.getPosition();
    await fixture.controller.dispose();
    fixture.killApp();
    await fixture.moveTo(-200, 0, 0);
    await fixture.launchApp();
    await fixture.waitForGuidance();
    expect(fixture.state.state).toBe('paused');

    await fixture.moveToApproach();
    expect(fixture.getPosition().x).toBeCloseTo(x, 1);
    expect(fixture.getPosition().y).toBeCloseTo(y, 0);
  });

  it('coverage restored from a checkpoint equals the live one', async () => {
    const { settings } = new JobFixture().machine;
    const fixture = await JobFixture.createRunning({
      field: { boundary: buildRectangle(30, 2000) },
      machine: { settings: { ...settings, maxSpeedKmh: 10 } },
    });
    const setBytes = jest.spyOn(fixture.database.localValues, 'setBytes');
    fixture.killApp();
    await fixture.launchApp();
    await fixture.clock.advance(4000);
    await fixture.engage();
    await fixture.waitUntil(state => state.progress.distanceWorkedM > 1800);
    const { areaHa } = fixture.state.progress;
    fixture.killApp();
    await fixture.launchApp();

    expect(setBytes).toHaveBeenCalledTimes(1);
    expect(fixture.state.progress.areaHa).toBe(areaHa);
  });

  it('a finished job is not opened', async () => {
    const fixture = await JobFixture.createRunning();
    fixture.controller.stop();
    await fixture.clock.advance(100);
    fixture.killApp();
    await fixture.launchApp();
    expect(fixture.state).toMatchObject({ job: null, loadProgress: null });
  });
});

describe('continuing a job as a new one', () => {
  it.each([
    ['a finished job', async fixture => fixture.controller.stop()],
    [
      "another device's job",
      fixture => {
        fixture.killApp();
        return fixture.launchApp(OTHER_DEVICE_ID);
      },
    ],
  ])(
    'inherits the coverage of %s and leaves it unchanged',
    async (_, endJob) => {
      const fixture = await createJobInProgress();
      const jobId = fixture.state.job.id;
      await endJob(fixture);
      await fixture.controller.continueJob(jobId);
      const original = await fixture.database.jobs.get(jobId);
      expect(fixture.state).toMatchObject({
        state: 'ready',
        workedPassNumbers: [1],
        progress: { areaHa: 0, coveredAreaHa: original.areaHa },
      });
      expect(fixture.controller.getTracks()).toHaveLength(2);

      await fixture.clock.advance(5000);
      await fixture.engage();
      await fixture.waitForDisengagement();

      const { job } = await fixture.readStoredJob();
      expect(job.continuedJobId).toBe(jobId);
      expect(fixture.state.workedPassNumbers).toEqual([1, 2]);
      expect(job.areaHa + original.areaHa).toBeCloseTo(
        fixture.state.progress.coveredAreaHa,
        9,
      );
      expect(await fixture.database.jobs.get(jobId)).toEqual(original);
    },
  );
});

describe('a paused job whose records change', () => {
  async function createPausedJob() {
    const fixture = await createJobInProgress();
    fixture.controller.pause();
    await fixture.clock.advance(2000);
    return fixture;
  }

  it('resumes when the field has only grown', async () => {
    const fixture = await createPausedJob();
    await fixture.database.fields.update(fixture.field.id, {
      boundary: buildRectangle(40, 110),
    });
    expect(await fixture.tapStart()).toBeNull();
  });

  it('is replanned, keeping its coverage, when the field has shrunk', async () => {
    const fixture = await createPausedJob();
    const { job, progress } = fixture.state;
    const boundary = buildRectangle(30, 99);
    await fixture.database.fields.update(fixture.field.id, { boundary });
    expect(await fixture.tapStart()).toBe('routeOutdated');

    await fixture.controller.replanRoute();
    expect(fixture.state).toMatchObject({
      job: { id: job.id },
      state: 'paused',
      workedPassNumbers: [1],
    });
    expect(fixture.state.progress.areaHa / progress.areaHa).toBeCloseTo(1, 1);
    const snapshot = await fixture.database.jobs.getSnapshot(job.id);
    expect(snapshot.field.boundary).toEqual(boundary);
    expect(await fixture.tapStart()).toBeNull();
  });

  it('keeps a nudged pass worked through replanning', async () => {
    const fixture = await JobFixture.createRunning();
    fixture.controller.nudgeRoute(0.6);
    await fixture.waitForDisengagement();
    const { lateralOffsetM } = fixture.state;
    await fixture.controller.replanRoute();

    expect(fixture.state.workedPassNumbers).toEqual([1]);
    expect(fixture.state.lateralOffsetM).toBe(lateralOffsetM);
  });

  it('does not steer a worked pass through a new obstacle', async () => {
    const fixture = await createPausedJob();
    const { x } = fixture.state.route.segments[0].points[0];
    const obstacle = [
      buildPosition(x, 50),
      buildPosition(x + 0.5, 50),
      buildPosition(x, 51),
    ];
    await fixture.database.fields.update(fixture.field.id, {
      obstacles: [obstacle],
    });
    await fixture.moveTo(x, 10, 0);

    expect(await fixture.tapStart()).toBe('routeOutdated');
  });

  it('stays open when no route fits any more', async () => {
    const fixture = await createPausedJob();
    await fixture.database.fields.update(fixture.field.id, {
      boundary: buildRectangle(1, 100),
    });
    await fixture.clock.advance(100);
    await expect(fixture.controller.replanRoute()).rejects.toMatchObject({
      name: 'PlanningError',
    });
    expect(fixture.state).toMatchObject({
      state: 'paused',
      blocker: 'routeOutdated',
    });
  });

  it('continues as a new job when the implement width has changed', async () => {
    const fixture = await createPausedJob();
    const { job, progress } = fixture.state;
    await fixture.database.machines.update(job.machineId, {
      implementWidthM: 3,
    });
    expect(await fixture.tapStart()).toBe('routeOutdated');

    await fixture.controller.replanRoute();
    expect(fixture.state.state).toBe('ready');
    expect(fixture.state.progress.coveredAreaHa / progress.areaHa).toBeCloseTo(
      1,
      2,
    );
    expect(await fixture.database.jobs.get(job.id)).toMatchObject({
      state: 'stopped',
      implementWidthM: 2.4,
    });
  });

  it('can only be stopped once its machine is deleted', async () => {
    const fixture = await createPausedJob();
    await fixture.database.machines.delete(fixture.machine.id);
    expect(await fixture.tapStart()).toBe('machineDeleted');
    fixture.controller.stop();
    expect((await fixture.readStoredJob()).job.state).toBe('stopped');
  });
});

it('ends steering when the running job is deleted', async () => {
  const fixture = await JobFixture.createRunning();
  await fixture.clock.advance(2000);
  await fixture.database.jobs.delete(fixture.state.job.id);
  await fixture.clock.advance(2000);
  expect(fixture.state).toMatchObject({ job: null, isStorageFailing: false });
  expect(fixture.terminal.isEngaged()).toBe(false);
  expect(fixture.device.sounds).toEqual(['alarm']);
});
