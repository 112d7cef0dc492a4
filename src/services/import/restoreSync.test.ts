// Restores on two devices of one account, and the backend's real routes.
import { exportText, restoreText } from '../../../dev/testing/backupText';
import { openTestDatabase } from '../../../dev/testing/database';
import { createPickedFile } from '../../../dev/testing/pickedFile';
import {
  buildField,
  buildJob,
  buildJobSnapshot,
  buildRectangle,
} from '../../../dev/testing/records';
import {
  buildJobParents,
  createInjectedClient,
  openSyncDevice,
  recordTrackPoints,
} from '../../../dev/testing/syncDevice';
import { createTestBackend } from '../../../dev/testing/testBackend';
import { planRestore } from './planRestore';
import { readBackup } from './readBackup';

let tablet;
let phone;
let sendRequest;
let ids;

beforeEach(async () => {
  const backend = createTestBackend();
  const { accessToken } = await backend.registerAccount();
  const apiClient = createInjectedClient(backend.server, accessToken);
  sendRequest = jest.fn(apiClient.sendRequest);
  tablet = await openSyncDevice({ apiClient });
  phone = await openSyncDevice({ apiClient: { sendRequest } });
});

async function insertParents(database) {
  const parents = buildJobParents();
  ids = parents.ids;
  await database.insertBatch(parents.batch);
}

async function synchronizeInOrder(...devices) {
  for (const device of devices) {
    await device.synchronize();
  }
}

/** Runs the tablet's cycle between the phone's next pull and its uploads. */
function interleaveTabletCycle() {
  sendRequest.mockImplementationOnce(async request => {
    const emptyPage = await sendRequest(request);
    await tablet.synchronize();
    return emptyPage;
  });
}

async function startJob(database, pointCount) {
  await insertParents(database);
  const { id } = await database.jobs.create(
    buildJob({ ...ids, state: 'paused', endedAt: null }),
    buildJobSnapshot(),
  );
  await recordTrackPoints(database, id, pointCount);
  return id;
}

async function completeJob(database, id, pointCount) {
  await recordTrackPoints(database, id, pointCount);
  await database.jobs.update(id, {
    state: 'completed',
    endedAt: '2026-05-01T00:00:00.000Z',
  });
}

async function readJob({ jobs, tracks }, id) {
  return Promise.all([
    jobs.get(id),
    jobs.getSnapshot(id),
    tracks.readTrack(id),
  ]);
}

async function expectJobOnBothDevices(id, expectedJob) {
  await synchronizeInOrder(phone, tablet, phone);
  for (const { database, sync } of [tablet, phone]) {
    await sync.downloadJobs(id);
    expect(await readJob(database, id)).toEqual(expectedJob);
    expect(sync.store.getState().unsentCount).toBe(0);
  }
}

test('an offline restore reverts nothing that only the backend has', async () => {
  const { database } = tablet;
  const jobId = await startJob(database, 0);
  const { text } = await exportText(database);
  await completeJob(database, jobId, 5);
  await database.machines.update(ids.machineId, { implementWidthM: 2 });
  await tablet.synchronize();

  await restoreText(phone.database, text);
  for (const device of [phone, tablet]) {
    await device.synchronize();
    expect(await device.database.machines.list()).toMatchObject([
      { implementWidthM: 2 },
    ]);
    expect(await device.database.jobs.list()).toMatchObject([
      { state: 'completed', trackPointCount: 5 },
    ]);
  }
});

test('concurrent restores of different boundaries converge', async () => {
  await tablet.database.fields.create(buildField());
  await tablet.synchronize();
  await phone.synchronize();
  const database = await openTestDatabase();
  await insertParents(database);
  await restoreText(tablet.database, (await exportText(database)).text);
  await database.fields.update(ids.fieldId, {
    boundary: buildRectangle(7, 9),
  });
  await restoreText(phone.database, (await exportText(database)).text);
  interleaveTabletCycle();
  await synchronizeInOrder(phone, phone, tablet);
  expect(new Set(await phone.database.fields.list())).toEqual(
    new Set(await tablet.database.fields.list()),
  );
});

test.each([
  ['before', true],
  ['after', false],
])(
  'a backup with a longer track completes a job that is pulled %s the restore',
  async (_order, isPulledFirst) => {
    const database = await openTestDatabase();
    const id = await startJob(database, 5);
    await restoreText(tablet.database, (await exportText(database)).text);
    await synchronizeInOrder(tablet, isPulledFirst ? phone : tablet);
    await completeJob(database, id, 5);
    const { text } = await exportText(database);
    const backup = await readBackup(createPickedFile('backup.jsonl', text));
    const planJobs = async () =>
      (await planRestore(phone.database, backup, false)).jobs;

    expect(await planJobs()).toMatchObject({ addedCount: 1, presentCount: 0 });
    await restoreText(phone.database, text);
    await expectJobOnBothDevices(id, await readJob(database, id));
    expect(await planJobs()).toMatchObject({ addedCount: 0, presentCount: 1 });
  },
);

test('a backup supplies the snapshot and track that a lost device never uploaded', async () => {
  const lostDevice = await openSyncDevice({
    apiClient: {
      sendRequest: request =>
        request.path.endsWith('/snapshot')
          ? Promise.reject(new Error('Injected'))
          : sendRequest(request),
    },
  });
  const id = await startJob(lostDevice.database, 5);
  await lostDevice.sync.synchronize();
  await phone.synchronize();
  await restoreText(
    phone.database,
    (
      await exportText(lostDevice.database)
    ).text,
  );
  await expectJobOnBothDevices(id, await readJob(lostDevice.database, id));
});

test.each([0, 3])(
  'a restored track does not revert a job that ended %i points later',
  async pointCount => {
    const { database } = tablet;
    const id = await startJob(database, 2);
    await synchronizeInOrder(tablet, phone);
    await recordTrackPoints(database, id, 3);
    await restoreText(phone.database, (await exportText(database)).text);
    await completeJob(database, id, pointCount);
    const expectedJob = await readJob(database, id);
    await synchronizeInOrder(tablet, phone);
    expect(await phone.database.jobs.get(id)).toEqual(expectedJob[0]);
    await expectJobOnBothDevices(id, expectedJob);
  },
);

test.each([
  ['pull', () => tablet.synchronize()],
  ['upload', interleaveTabletCycle],
])(
  'a restored tombstone deletes no live record during the %s',
  async (_step, uploadLiveRecord) => {
    const database = await openTestDatabase();
    await startJob(database, 0);
    await restoreText(tablet.database, (await exportText(database)).text);
    await database.fields.delete(ids.fieldId);
    await restoreText(phone.database, (await exportText(database)).text);
    await uploadLiveRecord();
    for (const device of [phone, tablet]) {
      await device.synchronize();
      expect(await device.database.fields.list()).toHaveLength(1);
      expect(await device.database.paths.list()).toHaveLength(1);
    }
  },
);

test('edits after a restore survive the first upload of the original', async () => {
  await insertParents(tablet.database);
  await restoreText(phone.database, (await exportText(tablet.database)).text);
  const changes = { name: 'Edited', boundary: buildRectangle(7, 9) };
  await phone.database.fields.update(ids.fieldId, changes);
  await synchronizeInOrder(phone, tablet, phone);
  for (const { database } of [tablet, phone]) {
    expect(await database.fields.list()).toMatchObject([changes]);
  }
});

test('an edit of a restored conflict copy survives when the clock has not advanced', async () => {
  const saveBoundary = ({ database }, id, widthM) =>
    database.fields.update(id, { boundary: buildRectangle(widthM, 9) });
  await insertParents(tablet.database);
  await synchronizeInOrder(tablet, phone);
  await saveBoundary(tablet, ids.fieldId, 5);
  await saveBoundary(phone, ids.fieldId, 6);
  await synchronizeInOrder(tablet, phone);
  await restoreText(tablet.database, (await exportText(phone.database)).text);
  const [{ id }] = phone.sync.store.getState().conflicts;
  const editedCopy = await saveBoundary(tablet, id, 7);
  await synchronizeInOrder(tablet, phone);
  expect(await phone.database.fields.get(id)).toEqual(editedCopy);
});
