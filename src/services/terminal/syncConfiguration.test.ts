import { openTestDatabase } from '../../../dev/testing/database';
import {
  createTerminalFixture,
  engageOnRoute,
} from '../../../dev/testing/terminalFixture';
import { buildTestRoute } from '../../../dev/testing/testRoutes';
import { syncMachineConfiguration } from './syncConfiguration';

let fixture;
let database;
let machine;
let attemptTimesMs;

beforeEach(async () => {
  fixture = await createTerminalFixture();
  database = await openTestDatabase();
  machine = await database.machines.create({
    ...fixture.machine,
    settings: {
      ...fixture.machine.settings,
      steeringGain: 1.2,
      syncedToTerminal: false,
    },
  });
  const startTimeMs = fixture.clock.getMonotonicTimeMs();
  attemptTimesMs = [];
  fixture.terminal.events.on('frame', () =>
    attemptTimesMs.push(fixture.clock.getMonotonicTimeMs() - startTimeMs),
  );
});

afterEach(() => database.close());

async function readSettings() {
  return (await database.machines.get(machine.id)).settings;
}

test.each([
  ['acknowledge', true, [0]],
  ['refuse', false, [0]],
  ['ignore', false, [0, 2000, 4000, 6000]],
])(
  'mode %s keeps the values, with syncedToTerminal %s',
  async (mode, syncedToTerminal, expectedTimesMs) => {
    fixture.terminal.setCommandMode(mode);
    const outcome = syncMachineConfiguration(
      fixture.service,
      database,
      machine,
    );
    await fixture.clock.advance(8000);
    expect(await outcome).toBe(syncedToTerminal);
    expect(attemptTimesMs).toEqual(expectedTimesMs);
    expect(await readSettings()).toMatchObject({
      steeringGain: 1.2,
      syncedToTerminal,
    });
    expect(fixture.terminal.getSnapshot().configuration.steeringGain).toBe(
      syncedToTerminal ? 1.2 : 1,
    );
  },
);

test('an edit during the write stays unsynced', async () => {
  fixture.terminal.dropLink(1000);
  const outcome = syncMachineConfiguration(fixture.service, database, machine);
  await database.machines.update(machine.id, {
    settings: { ...machine.settings, steeringGain: 2 },
  });
  await fixture.clock.advance(2000);
  expect(await outcome).toBe(true);
  expect(await readSettings()).toMatchObject({
    steeringGain: 2,
    syncedToTerminal: false,
  });
});

test('an engaged terminal refuses a configuration', async () => {
  await engageOnRoute(fixture, buildTestRoute([{ lengthM: 50 }]));
  await expect(
    fixture.service.writeConfiguration(machine),
  ).rejects.toMatchObject({ code: 'engaged' });
});

test("a configuration never goes to another machine's terminal", async () => {
  await expect(
    fixture.service.writeConfiguration({ ...machine, terminalId: 'FL-1002' }),
  ).rejects.toMatchObject({
    code: 'notConnected',
  });
  expect(attemptTimesMs).toEqual([]);
});
