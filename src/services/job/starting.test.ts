import { JobFixture } from '../../../dev/testing/JobFixture';
import { buildMachine, buildRectangle } from '../../../dev/testing/records';

async function createParkedJob(options?) {
  const fixture = await JobFixture.createReady(options);
  await fixture.moveToApproach();
  return fixture;
}

function changeGain({ database, machine }) {
  return database.machines.update(machine.id, {
    settings: {
      ...machine.settings,
      steeringGain: 1.2,
      syncedToTerminal: false,
    },
  });
}

describe('Start', () => {
  it('reports unmet conditions in order', async () => {
    const fixture = await JobFixture.createReady({
      machine: { calibrated: false },
    });
    const { terminal, device, database, machine, clock } = fixture;
    device.isBluetoothPermitted = false;
    fixture.simulator.setBluetoothEnabled(false);
    terminal.setFault('antenna');
    terminal.setFix('single');
    device.setBatteryPercent(5);
    const remedies = {
      notCalibrated: () =>
        database.machines.update(machine.id, { calibrated: true }),
      bluetoothDenied: () => (device.isBluetoothPermitted = true),
      terminalDisconnected: () => fixture.simulator.setBluetoothEnabled(true),
      terminalFault: () => terminal.setFault(null),
      noFix: () => terminal.setFix('float'),
      batteryCritical: () => device.setBatteryPercent(6),
      tooFarFromRoute: () => fixture.moveTo(15, 10, 90),
      notAligned: async () => {
        await fixture.moveTo(15, 10, 0);
        terminal.driveByHand(12, 0);
      },
      tooFast: () => terminal.takeWheel(),
    };

    for (const [blocker, applyRemedy] of Object.entries(remedies)) {
      await clock.advance(8000);
      expect(await fixture.tapStart()).toBe(blocker);
      expect(fixture.state).toMatchObject({ state: 'ready', blocker });
      await applyRemedy();
    }
    await clock.advance(8000);
    expect(terminal.isEngaged()).toBe(false);
    expect(await fixture.tapStart()).toBeNull();
    expect(fixture.state.state).toBe('running');
  });

  it('writes changed settings first', async () => {
    const fixture = await createParkedJob();
    await changeGain(fixture);
    await fixture.engage();

    const machine = await fixture.database.machines.get(fixture.machine.id);
    expect(machine.settings.syncedToTerminal).toBe(true);
    expect(fixture.terminal.getSnapshot().configuration.steeringGain).toBe(1.2);
  });

  it.each(['refuse', 'ignore'])(
    'keeps settings unsynced when the terminal is set to %s them',
    async commandMode => {
      const fixture = await createParkedJob();
      await changeGain(fixture);
      fixture.terminal.setCommandMode(commandMode);

      expect(await fixture.tapStart()).toBe('settingsRejected');
      const machine = await fixture.database.machines.get(fixture.machine.id);
      expect(machine.settings).toMatchObject({
        steeringGain: 1.2,
        syncedToTerminal: false,
      });
    },
  );

  it('asks before overwriting the settings of a shared terminal', async () => {
    const fixture = await createParkedJob();
    const { terminalId } = fixture.machine;
    await fixture.database.insertBatch({
      machines: [buildMachine({ terminalId })],
    });
    await changeGain(fixture);

    expect(await fixture.tapStart()).toBe('sharedTerminal');
    expect(fixture.terminal.getSnapshot().configuration.steeringGain).toBe(1);
    expect(
      await fixture.tapStart({ overwriteTerminalSettings: true }),
    ).toBeNull();
  });

  it('does not engage long after the tap', async () => {
    const fixture = await createParkedJob();
    await changeGain(fixture);
    fixture.terminal.setCommandMode('ignore');
    const result = fixture.controller.start();
    await fixture.clock.advance(5000);
    fixture.terminal.setCommandMode('acknowledge');

    expect(await fixture.clock.waitFor(result)).toBe('engageFailed');
    await fixture.clock.advance(5000);
    expect(fixture.terminal.isEngaged()).toBe(false);
  });

  it('does not engage after the device has slept since the tap', async () => {
    const fixture = await createParkedJob();
    const { clock, device } = fixture;
    const { getMonotonicTimeMs } = clock;
    let sleepTimeMs = null;
    // Only the relaunched app copies the clock that stops.
    clock.getMonotonicTimeMs = () => sleepTimeMs ?? getMonotonicTimeMs();
    fixture.killApp();
    await fixture.launchApp();
    clock.getMonotonicTimeMs = getMonotonicTimeMs;
    await fixture.controller.prepareJob(fixture.selection);
    await fixture.waitForGuidance();
    device.ports.permissions.requestPermission = () =>
      new Promise(resolve => clock.setTimeout(() => resolve(true), 10_000));

    sleepTimeMs = getMonotonicTimeMs();
    expect(await fixture.tapStart()).toBe('engageFailed');
    expect(fixture.terminal.isEngaged()).toBe(false);
  });

  it('sounds the alarm when a renamed field replaces the job during the upload', async () => {
    const fixture = await createParkedJob({
      linkConditions: { mtu: 23, writeLatencyMs: 30 },
    });
    fixture.controller.start();
    await fixture.clock.advance(40);
    await fixture.database.fields.update(fixture.field.id, { name: 'South' });
    await fixture.clock.advance(5000);

    expect(fixture.terminal.isEngaged()).toBe(false);
    expect(fixture.device.sounds).toEqual(['alarm']);
  });

  it.each(['pause', 'stop', 'closeJob'])(
    'is cancelled by %s during the upload',
    async method => {
      const fixture = await createParkedJob({
        linkConditions: { mtu: 23, writeLatencyMs: 30 },
      });
      const frameTypes = [];
      fixture.terminal.events.on('frame', frame => frameTypes.push(frame.type));
      const result = fixture.controller.start();
      await fixture.clock.advance(40);
      expect(fixture.state.isEngaging).toBe(true);
      fixture.controller[method]();

      expect(await fixture.clock.waitFor(result)).toBeNull();
      await fixture.clock.advance(5000);
      expect(frameTypes).not.toContain('engage');
      expect(await fixture.database.jobs.list()).toEqual([]);
    },
  );

  it('makes one job from a double tap', async () => {
    const fixture = await createParkedJob();
    fixture.controller.start();
    fixture.controller.start();
    await fixture.clock.advance(1000);
    expect(fixture.state.state).toBe('running');
    expect(await fixture.database.jobs.list()).toHaveLength(1);
  });
});

describe('a ready job', () => {
  function waitForState({ controller }, predicate) {
    return new Promise(resolve =>
      controller.store.subscribe(state => predicate(state) && resolve(state)),
    );
  }

  it('is planned again when its field changes', async () => {
    const fixture = await JobFixture.createReady();
    const { passCount, job } = fixture.state;
    const replanned = waitForState(
      fixture,
      state => state.job && state.job !== job,
    );
    await fixture.database.fields.update(fixture.field.id, {
      boundary: buildRectangle(54, 100),
    });
    expect((await replanned).passCount).toBe(passCount + 10);
  });

  it('is closed when its path is deleted', async () => {
    const fixture = await JobFixture.createReady();
    await fixture.database.paths.delete(fixture.path.id);
    await fixture.clock.advance(100);
    expect(fixture.state).toMatchObject({ job: null, loadProgress: null });
  });

  it('is the last of several selections', async () => {
    const { controller, selection } = await JobFixture.createReady();
    await Promise.all([
      controller.prepareJob({ ...selection, pathId: selection.machineId }),
      controller.prepareJob(selection),
    ]);
    expect(controller.store.getState().job).toMatchObject(selection);
  });

  it('cannot replace a running job', async () => {
    const { controller, selection } = await JobFixture.createRunning();
    await expect(controller.prepareJob(selection)).rejects.toThrow('running');
    controller.closeJob();
    expect(controller.store.getState().state).toBe('running');
  });
});
