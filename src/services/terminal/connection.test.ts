import { createSimulator } from '../../../dev/simulator/createSimulator';
import {
  createTerminalFixture,
  engageOnRoute,
} from '../../../dev/testing/terminalFixture';
import { buildTestRoute } from '../../../dev/testing/testRoutes';
import { createVirtualClock } from '../../../dev/testing/virtualClock';
import { createTerminalService } from './createTerminalService';

const route = buildTestRoute([{ lengthM: 500 }]);

function createDisconnectedService() {
  const clock = createVirtualClock();
  const simulator = createSimulator({ clock });
  const service = createTerminalService({ link: simulator.link, clock });
  return { clock, simulator, service, getState: service.store.getState };
}

function observeLinkLoss({ store }) {
  const onLinkLost = jest.fn();
  store.subscribe(
    ({ status }, previous) => previous.status && !status && onLinkLost(),
  );
  return onLinkLost;
}

async function createEngagedFixture() {
  const fixture = await createTerminalFixture();
  const onLinkLost = observeLinkLoss(fixture.service);
  await engageOnRoute(fixture, route);
  return { ...fixture, onLinkLost };
}

test('switches terminals while a pairing scan continues', async () => {
  const { clock, service, getState } = createDisconnectedService();
  const terminalIds = new Set();
  service.scan(({ terminalId }) => terminalIds.add(terminalId), jest.fn());
  const superseded = service.connect('FL-1001').catch(error => error.code);
  await clock.waitFor(service.connect('FL-1002'));
  terminalIds.clear();
  await clock.advance(1000);
  expect(await superseded).toBe('cancelled');
  expect(getState().status.terminalId).toBe('FL-1002');
  expect([...terminalIds]).toEqual(['FL-1001', 'FL-1003']);
});

test('keeps trying until Bluetooth is on and the bonding button is pressed', async () => {
  const { clock, simulator, service, getState } = createDisconnectedService();
  simulator.setBluetoothEnabled(false);
  await expect(clock.waitFor(service.connect('FL-1003'))).rejects.toMatchObject(
    { code: 'notConnected' },
  );
  expect(getState().connectionError).toBe('bluetoothOff');
  simulator.setBluetoothEnabled(true);
  await clock.advance(2000);
  expect(getState().connectionError).toBe('bondingRequired');
  simulator.terminal.pressBondingButton();
  await clock.advance(2000);
  expect(getState()).toMatchObject({
    connectionState: 'connected',
    connectionError: null,
  });
});

test('takes no status from a terminal with another identity', async () => {
  const { clock, simulator, service } = createDisconnectedService();
  const { connect } = simulator.link;
  simulator.link.connect = () => connect('device-FL-1002');
  await expect(clock.waitFor(service.connect('FL-1001'))).rejects.toMatchObject(
    { code: 'notConnected' },
  );
});

test('scans at most five times in 30 s for an absent terminal, and finds it after an hour', async () => {
  const { clock, simulator, terminal, service } = await createTerminalFixture();
  const { scan } = simulator.link;
  const scanTimesMs = [];
  simulator.link.scan = (...listeners) => {
    scanTimesMs.push(clock.getMonotonicTimeMs());
    return scan(...listeners);
  };
  terminal.dropLink(3_600_000);
  await clock.advance(3_625_000);
  const spansMs = scanTimesMs
    .slice(5)
    .map((timeMs, index) => timeMs - scanTimesMs[index]);
  expect(spansMs.length).toBeGreaterThan(0);
  expect(Math.min(...spansMs)).toBeGreaterThan(30_000);
  expect(service.store.getState().connectionState).toBe('connected');
});

test.each([
  [2000, true],
  [3100, false],
  [20_000, false],
])(
  'after a gap of %d ms the link returns, with engaged %s',
  async (gapMs, isEngaged) => {
    const { clock, terminal, service, onLinkLost } =
      await createEngagedFixture();
    terminal.dropLink(gapMs);
    await clock.advance(gapMs + 1500);
    expect(onLinkLost).toHaveBeenCalledTimes(isEngaged ? 0 : 1);
    expect(service.store.getState().status.engaged).toBe(isEngaged);
  },
);

test('a disconnect event alone is not link loss', async () => {
  const { clock, terminal, onLinkLost } = await createEngagedFixture();
  terminal.closeConnection();
  await clock.advance(10_000);
  expect(onLinkLost).not.toHaveBeenCalled();
  expect(terminal.isEngaged()).toBe(true);
});

test('heartbeats and link loss need no timer', async () => {
  const fixture = await createTerminalFixture();
  const { clock, simulator, terminal } = fixture;
  fixture.service.dispose();
  const service = createTerminalService({
    link: simulator.link,
    clock: { ...clock, setTimeout: () => () => {} },
  });
  const onLinkLost = observeLinkLoss(service);
  await clock.waitFor(service.connect(terminal.terminalId));
  await engageOnRoute({ ...fixture, service }, route);
  await clock.advance(10_000);
  expect(terminal.isEngaged()).toBe(true);
  terminal.dropLink(4000);
  await clock.advance(4500);
  expect(onLinkLost).toHaveBeenCalledTimes(1);
  expect(service.store.getState().status.engaged).toBe(false);
});

test('a restarted terminal keeps its configuration and stays disengaged', async () => {
  const { clock, terminal, service } = await createEngagedFixture();
  const { configurationHash } = terminal.getReport();
  await clock.advance(20_000);
  terminal.restart();
  await clock.advance(1000);
  expect(service.store.getState().status).toMatchObject({
    disengageReason: 'boot',
    configurationHash,
    routeProgress: null,
  });
});

test('does not leave an engaged terminal for another', async () => {
  const { service } = await createEngagedFixture();
  await expect(service.connect('FL-1002')).rejects.toMatchObject({
    code: 'engaged',
  });
});

test('disconnecting during an attempt leaves no connection', async () => {
  const { clock, simulator, service } = createDisconnectedService();
  const outcome = service.connect('FL-1001').catch(error => error.code);
  await clock.advance(220);
  service.disconnect();
  await clock.advance(20_000);
  expect([await outcome, simulator.terminal.isConnected()]).toEqual([
    'cancelled',
    false,
  ]);
});
