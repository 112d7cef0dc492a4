import { TrackFlag } from '@furrowline/contracts';
import { JobFixture } from '../../../dev/testing/JobFixture';
import { buildPosition } from '../../../dev/testing/records';

async function createMovingJob(options?) {
  const fixture = await JobFixture.createRunning(options);
  await fixture.clock.advance(5000);
  return fixture;
}

describe('link loss', () => {
  it.each([
    [2000, 'running'],
    [3100, 'interrupted'],
  ])(
    'leaves the job, after %d ms between statuses, %s',
    async (gapMs, expectedState) => {
      const fixture = await createMovingJob();
      fixture.terminal.dropLink(gapMs - 1);
      await fixture.clock.advance(gapMs + 2000);
      expect(fixture.state.state).toBe(expectedState);
    },
  );

  it('lets no track segment span a gap', async () => {
    const fixture = await createMovingJob();
    fixture.terminal.dropLink(1999);
    await fixture.clock.advance(4000);
    const { track } = await fixture.readStoredJob();
    const index = track.t.findIndex((t, i) => t - track.t[i - 1] > 1500);
    expect(track.flags[index]).toBe(TrackFlag.gap);
  });

  it('keeps the track, and steers again only after Resume', async () => {
    const fixture = await createMovingJob();
    const { track } = await fixture.readStoredJob();
    fixture.terminal.dropLink(5000);
    await fixture.waitForDisengagement();
    expect(fixture.state).toMatchObject({
      state: 'interrupted',
      pauseCause: 'linkLost',
      blocker: 'terminalDisconnected',
    });
    expect(await fixture.tapStart()).toBe('terminalDisconnected');

    await fixture.clock.advance(20_000);
    const stored = await fixture.readStoredJob();
    expect(stored.job.state).toBe('interrupted');
    expect(stored.track.lat.subarray(0, track.pointCount)).toEqual(track.lat);
    expect(fixture.terminal.isEngaged()).toBe(false);
    expect(fixture.state.blocker).toBeNull();
    expect(fixture.device.sounds).toEqual(['alarm']);

    await fixture.engage();
    expect(fixture.terminal.isEngaged()).toBe(true);
  });

  it('sounds the alarm when it hides that the terminal has engaged', async () => {
    const fixture = await JobFixture.createReady();
    const { terminal, clock } = fixture;
    await fixture.moveToApproach();
    const result = fixture.controller.start();
    await clock.advanceUntil(terminal.isEngaged);
    terminal.dropLink(6000);
    await clock.advance(10_000);

    expect(await result).toBe('engageFailed');
    expect(fixture.device.sounds).toEqual(['alarm']);
  });

  it('takes no status from before Pause as its confirmation', async () => {
    const fixture = await JobFixture.createReady();
    await fixture.moveToApproach();
    fixture.terminal.setCommandMode('ignore');
    fixture.controller.start();
    fixture.controller.pause();
    await fixture.clock.advance(2100);
    expect(fixture.state.isDisengageUnconfirmed).toBe(true);
  });

  it('tells the operator to take the wheel when Pause is not confirmed', async () => {
    const fixture = await createMovingJob();
    fixture.terminal.dropLink(4000);
    fixture.controller.pause();
    await fixture.clock.advance(2100);
    expect(fixture.state.isDisengageUnconfirmed).toBe(true);
    expect(fixture.device.sounds).toEqual(['alarm']);

    await fixture.clock.advance(5000);
    expect(fixture.state.isDisengageUnconfirmed).toBe(false);
  });
});

describe('a disengagement that the operator did not ask for', () => {
  it.each([
    ['manualOverride', ({ terminal }) => terminal.takeWheel()],
    ['fixLost', ({ terminal }) => terminal.setFix('single')],
    ['fixLost', ({ terminal }) => terminal.setFix('none')],
    ['terminalFault', ({ terminal }) => terminal.setFault('steeringMotor')],
    ['overspeed', ({ terminal }) => terminal.setThrottle(9)],
    ['terminalDisengaged', ({ terminal }) => terminal.restart()],
    ['batteryCritical', ({ device }) => device.setBatteryPercent(5)],
    ['storageFailed', ({ device }) => (device.isStorageFull = true)],
  ])('pauses with cause %s and one alarm', async (pauseCause, injectFault) => {
    const fixture = await createMovingJob();
    fixture.device.setBatteryPercent(10);
    fixture.device.sounds.length = 0;
    injectFault(fixture);
    await fixture.clock.advance(10_000);

    expect(fixture.state).toMatchObject({ state: 'paused', pauseCause });
    expect(fixture.terminal.isEngaged()).toBe(false);
    expect(fixture.device.sounds).toEqual(['alarm']);
  });

  it.each([
    [500, 'command', ['alarm']],
    [4000, 'heartbeatTimeout', []],
  ])(
    'by a relaunch after %d ms has reason %s, and the app sounds %j',
    async (delayMs, disengageReason, sounds) => {
      const fixture = await createMovingJob();
      fixture.killApp();
      fixture.device.sounds.length = 0;
      await fixture.clock.advance(delayMs);
      await fixture.launchApp();
      await fixture.clock.advance(5000);

      expect(fixture.terminal.getReport()).toMatchObject({ disengageReason });
      expect(fixture.device.sounds).toEqual(sounds);
    },
  );

  it('pauses when the terminal refuses a nudged route', async () => {
    const fixture = await createMovingJob();
    jest
      .spyOn(fixture.service, 'uploadRoute')
      .mockRejectedValue(new Error('refused'));
    fixture.controller.nudgeRoute(0.1);
    await fixture.clock.advance(500);
    expect(fixture.state.pauseCause).toBe('guidanceFailed');
    expect(fixture.terminal.isEngaged()).toBe(false);
  });
});

describe('an edit during steering', () => {
  /** Adds an obstacle 20 m ahead, which begins `rightM` to the right of the machine. */
  function addObstacle(fixture, rightM) {
    const { x, y } = fixture.getPosition();
    const obstacle = [
      buildPosition(x + rightM, y + 20),
      buildPosition(x + rightM + 0.2, y + 20),
      buildPosition(x + rightM, y + 21),
    ];
    return fixture.database.fields.update(fixture.field.id, {
      obstacles: [obstacle],
    });
  }

  function updateMachine({ database, machine }, changes) {
    return database.machines.update(machine.id, changes);
  }

  it.each([
    ['an obstacle on the pass', fixture => addObstacle(fixture, 0)],
    [
      'an obstacle on the nudged pass only',
      async fixture => {
        fixture.controller.nudgeRoute(1);
        await fixture.clock.advance(200);
        await addObstacle(fixture, 1.7);
      },
    ],
    [
      'a wider implement',
      fixture => updateMachine(fixture, { implementWidthM: 3 }),
    ],
    [
      'a cleared calibration',
      fixture => updateMachine(fixture, { calibrated: false }),
    ],
    [
      'a deleted machine',
      ({ database, machine }) => database.machines.delete(machine.id),
    ],
  ])('pauses at once, with one alarm, for %s', async (_, editRecords) => {
    const fixture = await createMovingJob();
    await editRecords(fixture);
    await fixture.clock.advance(100);

    expect(fixture.state.pauseCause).toBe('recordsChanged');
    expect(fixture.terminal.isEngaged()).toBe(false);
    expect(fixture.device.sounds).toEqual(['alarm']);
  });

  it('leaves the job running when the route and the configuration still hold', async () => {
    const fixture = await createMovingJob();
    await addObstacle(fixture, 1.7);
    await updateMachine(fixture, { name: 'Renamed' });
    await fixture.database.paths.delete(fixture.path.id);
    await fixture.clock.advance(1000);
    expect(fixture.state.state).toBe('running');
  });
});

describe('a fix that changes 30 times in 10 s', () => {
  it.each([
    [['float', 'fixed'], 'running', 'cue'],
    [['single', 'fixed'], 'paused', 'alarm'],
    [['float', 'single', 'fixed'], 'paused', 'alarm'],
  ])(
    'through %j gives one sound and a steady warning',
    async (fixes, state, sound) => {
      const fixture = await createMovingJob();
      const warnings = [];
      const blockers = [];
      fixture.controller.store.subscribe((next, previous) => {
        if (next.isFixDegraded !== previous.isFixDegraded) {
          warnings.push(next.isFixDegraded);
        }
        if (next.blocker !== previous.blocker) {
          blockers.push(next.blocker);
        }
      });
      for (let index = 0; index < 30; index++) {
        fixture.terminal.setFix(fixes[index % fixes.length]);
        await fixture.clock.advance(333);
      }
      expect(warnings).toEqual([true]);
      expect(blockers).toEqual(state === 'paused' ? ['noFix'] : []);

      await fixture.clock.advance(6000);
      expect(warnings).toEqual([true, false]);
      expect(fixture.state.state).toBe(state);
      expect(fixture.device.sounds).toEqual([sound]);
    },
  );
});

describe('low battery', () => {
  it('notifies once at 20% while points keep saving', async () => {
    const fixture = await createMovingJob();
    const before = await fixture.readStoredJob();
    fixture.device.setBatteryPercent(20);
    await fixture.clock.advance(2000);
    fixture.device.setBatteryPercent(6);
    fixture.device.setBatteryPercent(null);
    await fixture.clock.advance(2000);

    const after = await fixture.readStoredJob();
    expect(after.job.state).toBe('running');
    expect(after.track.pointCount).toBeGreaterThan(before.track.pointCount + 8);
    expect(fixture.device.notifications).toHaveLength(1);
  });
});

describe('full storage', () => {
  async function expectEveryPointStored(fixture) {
    const [recorded] = fixture.controller.getTracks();
    const { track } = await fixture.readStoredJob();
    expect(track.lat).toEqual(recorded.lat.subarray(0, recorded.pointCount));
  }

  it('keeps unwritten points, and commits them when there is room', async () => {
    const fixture = await createMovingJob();
    fixture.device.isStorageFull = true;
    await fixture.clock.advance(10_000);
    expect(await fixture.tapStart()).toBe('storageFailed');
    expect((await fixture.readStoredJob()).track.pointCount).toBeLessThan(
      fixture.controller.getTracks()[0].pointCount,
    );
    expect(fixture.device.errors).toHaveLength(1);

    fixture.device.isStorageFull = false;
    await fixture.waitUntil(state => !state.isStorageFailing);
    await expectEveryPointStored(fixture);
    expect(fixture.state.state).toBe('paused');
  });

  it('stores a job that started and stopped on a full disk', async () => {
    const fixture = await JobFixture.createReady();
    await fixture.moveToApproach();
    fixture.device.isStorageFull = true;
    await fixture.tapStart();
    await fixture.clock.advance(500);
    expect(fixture.state.pauseCause).toBe('storageFailed');
    fixture.controller.stop();

    fixture.device.isStorageFull = false;
    await fixture.clock.advance(1100);
    expect((await fixture.readStoredJob()).job.state).toBe('stopped');
    await expectEveryPointStored(fixture);
  });
});

it('pauses the job and flushes its writes on dispose', async () => {
  const fixture = await createMovingJob();
  const jobId = fixture.state.job.id;
  const { lat } = fixture.service.store.getState().status;
  await fixture.controller.dispose();

  const track = await fixture.database.tracks.readTrack(jobId);
  expect(track.lat.at(-1)).toBeCloseTo(lat, 7);
  expect((await fixture.database.jobs.get(jobId)).state).toBe('paused');
  expect(fixture.terminal.isEngaged()).toBe(false);
  expect(fixture.device.keepAwakeCount).toBe(0);
});

it('gets the disengage command through a busy link before dispose resolves', async () => {
  const { clock, controller, service, terminal } = await createMovingJob({
    linkConditions: { mtu: 23, writeLatencyMs: 30 },
  });
  await clock.waitFor(controller.dispose());
  service.dispose();
  expect(terminal.getReport().disengageReason).toBe('command');
});

it('keeps its points and duration when the wall clock jumps', async () => {
  const fixture = await JobFixture.createReady();
  const { clock } = fixture;
  const { getWallTimeMs } = clock;
  let jumpMs = 0;
  clock.getWallTimeMs = () => getWallTimeMs() + jumpMs;
  fixture.killApp();
  await fixture.launchApp();
  await fixture.controller.prepareJob(fixture.selection);
  await fixture.waitForGuidance();
  await fixture.moveToApproach();
  await fixture.engage();
  for (jumpMs of [0, 86_400_000, -86_400_000]) {
    await clock.advance(5000);
  }
  fixture.controller.stop();

  const { job, track } = await fixture.readStoredJob();
  expect(track.t.at(-1)).toBeLessThan(track.t[0]);
  expect(track.flags.filter(flags => flags & TrackFlag.gap)).toHaveLength(1);
  expect(job).toMatchObject({ state: 'stopped', durationMs: 15_000 });
});
