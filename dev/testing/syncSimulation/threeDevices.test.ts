// Three devices and the backend's real routes, under seeded histories of edits and faults.
import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';
import fc from 'fast-check';
import { createSessionClient } from '../../../src/services/auth/sessionClient';
import { createMemoryState } from '../../server/memory/MemoryState';
import { openMemoryStorage } from '../../server/storage';
import { exportText, restoreText } from '../backupText';
import { buildTrack } from '../records';
import {
  buildJobParents,
  createInjectedClient,
  openSyncDevice,
} from '../syncDevice';
import { createTestBackend } from '../testBackend';
import { createVirtualClock } from '../virtualClock';
import { openUnreliableDevice, REQUEST_FAULTS } from './unreliableDevice';
import { getGeometryKey, USER_ACTIONS } from './userActions';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 200);
const STEP_COUNT = Number(process.env.SYNC_STEP_COUNT ?? 20);
const DEVICE_IDS = [randomUUID(), randomUUID(), randomUUID()];
/** The devices' clocks are years apart. */
const CLOCK_YEARS = [2026, 2019, 2031];

// Half of the actions apply to the first record, which makes them collide.
const targetArbitraries = {
  deviceIndex: fc.nat(2),
  choice: fc.oneof(fc.constant(0), fc.nat(11)),
};
const userStepArbitrary = fc.record({
  ...targetArbitraries,
  kind: fc.constantFrom(
    ...Object.keys(USER_ACTIONS),
    ...[
      'editBoundary',
      'editBoundary',
      'editPath',
      'startJob',
      'recordPoints',
      'renameMachine',
      'addPreset',
    ],
  ),
});
const requestEventArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constant(null) },
  { weight: 2, arbitrary: fc.constantFrom(...REQUEST_FAULTS) },
  userStepArbitrary,
  userStepArbitrary.map(step => ({ ...step, isSyncedAtOnce: true })),
);
const syncStepArbitrary = fc.record({
  ...targetArbitraries,
  kind: fc.constant('synchronize'),
  events: fc.array(requestEventArbitrary, { maxLength: 8 }),
});
const environmentStepArbitrary = fc.record({
  ...targetArbitraries,
  kind: fc.constantFrom(
    'dumpBackend',
    'restoreBackend',
    'exportBackup',
    'expireTokens',
    'deliverDelayed',
    'openJob',
  ),
});
// Restores an earlier export, or a new one of another device.
const restoreStepArbitrary = fc.record({
  ...targetArbitraries,
  kind: fc.constant('restoreBackup'),
  isSyncedAtOnce: fc.boolean(),
});
const historyArbitrary = fc.array(
  fc.oneof(
    { weight: 7, arbitrary: userStepArbitrary },
    { weight: 3, arbitrary: syncStepArbitrary },
    { weight: 2, arbitrary: environmentStepArbitrary },
    { weight: 1, arbitrary: restoreStepArbitrary },
  ),
  { minLength: STEP_COUNT, maxLength: STEP_COUNT },
);

const serverState = createMemoryState();
const backend = createTestBackend({ storage: openMemoryStorage(serverState) });
const errorCounts = {};
const apiClients = [];

beforeAll(async () => {
  const { credentials, account } = await backend.registerAccount();
  const injectedClient = createInjectedClient(backend.server);
  const sendRequest = request =>
    injectedClient.sendRequest(request).catch(error => {
      errorCounts[error.code] = (errorCounts[error.code] ?? 0) + 1;
      throw error;
    });
  while (apiClients.length < DEVICE_IDS.length) {
    const tokens = (
      await backend.sendRequest('POST', '/auth/login', credentials)
    ).json();
    apiClients.push(
      createSessionClient({
        accountId: account.id,
        apiClient: { sendRequest },
        clock: createVirtualClock(),
        storage: { loadTokens: async () => tokens, saveTokens: async () => {} },
      }),
    );
  }
});
afterAll(() => backend.close());

async function createSimulation() {
  serverState.records.clear();
  const delayedRequests = [];
  const devices = await Promise.all(
    apiClients.map((apiClient, index) => {
      const clock = createVirtualClock(Date.UTC(CLOCK_YEARS[index], 0));
      return openUnreliableDevice({ apiClient, clock, delayedRequests });
    }),
  );
  const backendDump = serialize(serverState.records);
  const { batch, ids } = buildJobParents();
  await devices[0].app.database.insertBatch(batch);
  for (const device of devices) {
    await device.app.synchronize();
  }
  const expected = {
    machineIds: [ids.machineId],
    presets: [],
    recordIdByGeometry: new Map(
      [...batch.fields, ...batch.paths].map(record => [
        getGeometryKey(record),
        record.id,
      ]),
    ),
    jobs: new Map(),
    deletedIds: new Set(),
  };
  return {
    devices,
    delayedRequests,
    backendDump,
    backupTexts: [],
    expected,
    stepCount: 0,
  };
}

async function runStep(simulation, step) {
  const { kind, deviceIndex, choice, events = [] } = step;
  const device = simulation.devices[deviceIndex];
  const { database, sync } = device.app;
  if (kind === 'synchronize') {
    if (!device.isSyncing) {
      await device.synchronize(
        events.map(event =>
          event?.kind ? () => runStep(simulation, event) : event,
        ),
      );
    }
  } else if (kind === 'dumpBackend') {
    simulation.backendDump = serialize(serverState.records);
  } else if (kind === 'restoreBackend') {
    serverState.records.clear();
    deserialize(simulation.backendDump).forEach((records, id) =>
      serverState.records.set(id, records),
    );
    simulation.delayedRequests.length = 0;
  } else if (kind === 'exportBackup') {
    simulation.backupTexts.unshift((await exportText(database)).text);
  } else if (kind === 'restoreBackup') {
    const { backupTexts, devices } = simulation;
    const sourceIndex =
      (deviceIndex + 1 + (simulation.stepCount % 2)) % devices.length;
    await runStep(simulation, {
      kind: 'exportBackup',
      deviceIndex: sourceIndex,
    });
    await restoreText(database, backupTexts[choice % backupTexts.length]);
  } else if (kind === 'expireTokens') {
    backend.advanceTime(3600_000);
  } else if (kind === 'deliverDelayed') {
    for (const sendRequest of simulation.delayedRequests.splice(0).reverse()) {
      await sendRequest();
    }
  } else if (kind === 'openJob') {
    await sync.downloadJobs(
      ...(await database.jobs.list()).map(({ id }) => id),
    );
  } else {
    const { expected } = simulation;
    const deviceId = DEVICE_IDS[deviceIndex];
    const serialNumber = ++simulation.stepCount;
    await USER_ACTIONS[kind]({
      database,
      deviceId,
      expected,
      choice,
      serialNumber,
    });
  }
  if (step.isSyncedAtOnce) {
    await runStep(simulation, { kind: 'synchronize', deviceIndex });
  }
}

async function synchronizeUntilIdle({ devices }) {
  const getWriteCount = () =>
    [...serverState.records.values()][0]?.writeLog.length;
  for (let index = 0, idleCount = 0; idleCount < devices.length; index++) {
    expect(index).toBeLessThan(30);
    const { app } = devices[index % devices.length];
    const writeCount = getWriteCount();
    await app.synchronize();
    idleCount = getWriteCount() === writeCount ? idleCount + 1 : 0;
  }
}

async function readAccount({ database, sync }) {
  const account = {};
  for (const resource of ['machines', 'fields', 'paths', 'jobs']) {
    const records = await database[resource].list();
    account[resource] = records.sort((a, b) => a.id.localeCompare(b.id));
  }
  for (const job of account.jobs) {
    await sync.downloadJobs(job.id);
    job.geometry = getGeometryKey(
      (await database.jobs.getSnapshot(job.id)).field,
    );
    job.pointTimes = [...(await database.tracks.readTrack(job.id)).t];
  }
  return account;
}

async function expectNothingLost(account, expected, database) {
  const isKept = id => !expected.deletedIds.has(id);
  const getIds = records => records.map(record => record.id);
  expect(getIds(account.machines)).toEqual(
    expected.machineIds.filter(isKept).sort(),
  );
  for (const { id, presets } of account.machines) {
    expect(getIds(presets).sort()).toEqual(
      getIds(
        expected.presets.filter(({ machineId }) => machineId === id),
      ).sort(),
    );
  }
  expect(getIds(account.jobs)).toEqual(
    [...expected.jobs.keys()].filter(isKept).sort(),
  );
  for (const job of account.jobs) {
    const { pointCount, geometry, endedAt } = expected.jobs.get(job.id);
    const pointTimes = [...buildTrack(pointCount).t];
    expect(job).toMatchObject({
      endedAt,
      geometry,
      pointTimes,
      trackPointCount: pointCount,
    });
  }

  const records = [...account.fields, ...account.paths];
  const geometries = records.map(getGeometryKey);
  expect(getIds(records).every(isKept)).toBe(true);
  for (const [geometry, id] of expected.recordIdByGeometry) {
    if (isKept(id) && isKept((await database.paths.get(id))?.fieldId)) {
      expect(geometries).toContain(geometry);
    }
  }
  expect(geometries).toEqual([...new Set(geometries)]);
}

test(
  `${HISTORY_COUNT} histories converge, and lose or duplicate nothing`,
  async () => {
    let conflictCount = 0;
    const property = fc.asyncProperty(historyArbitrary, async history => {
      const simulation = await createSimulation();
      for (const step of history) {
        await runStep(simulation, step);
      }
      await synchronizeUntilIdle(simulation);

      const newDevice = await openSyncDevice({ apiClient: apiClients[0] });
      await newDevice.synchronize();
      const account = await readAccount(newDevice);
      await expectNothingLost(account, simulation.expected, newDevice.database);
      for (const { app } of simulation.devices) {
        expect(await readAccount(app)).toEqual(account);
        expect(app.sync.store.getState().unsentCount).toBe(0);
        conflictCount += app.sync.store.getState().conflicts.length;
      }
      await Promise.all(
        [newDevice, ...simulation.devices].map(device => device.close()),
      );
    });
    await fc.assert(property, {
      seed: 1,
      numRuns: HISTORY_COUNT,
      unbiased: true,
      endOnFailure: true,
    });

    // The histories must reach every recovery path.
    expect(conflictCount).toBeGreaterThan(HISTORY_COUNT / 2);
    expect(Object.keys(errorCounts)).toEqual(
      expect.arrayContaining([
        'duplicate_name',
        'geometry_conflict',
        'invalid_token',
        'unknown_cursor',
      ]),
    );
  },
  HISTORY_COUNT * STEP_COUNT * 50,
);
