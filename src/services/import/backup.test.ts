import { exportText, restoreText } from '../../../dev/testing/backupText';
import { openTestDatabase } from '../../../dev/testing/database';
import { createPickedFile } from '../../../dev/testing/pickedFile';
import {
  buildField,
  buildJob,
  buildJobSnapshot,
  buildMachine,
  buildPath,
  buildPosition,
  buildTrack,
} from '../../../dev/testing/records';
import { recordTrackPoints } from '../../../dev/testing/syncDevice';
import { TaskAbortedError } from '../../domain/tasks';
import { ApiError } from '../api/ApiError';
import { MAX_FAILED_DOWNLOAD_COUNT } from '../export/writeBackup';
import { readBackup } from './readBackup';

async function createAccount({ jobCount = 2, pointCount = 1500 } = {}) {
  const database = await openTestDatabase();
  const [machine, field] = [buildMachine(), buildField({ name: '北の田' })];
  const path = buildPath({ fieldId: field.id, previewMachineId: machine.id });
  const track = buildTrack(pointCount);
  const jobs = Array.from({ length: jobCount }, () => ({
    job: buildJob({
      machineId: machine.id,
      fieldId: field.id,
      pathId: path.id,
      note: '一行目\n二行目',
    }),
    snapshot: buildJobSnapshot(),
    track,
  }));
  await database.insertBatch({
    machines: [machine],
    fields: [field],
    paths: [path],
    jobs,
  });
  return { database, machine, field, path, job: jobs[0].job };
}

test('another account gets the same records, tombstones and tracks, beyond the import limits', async () => {
  const { database, machine, path } = await createAccount({
    jobCount: 26,
    pointCount: 20_000,
  });
  const polyline = Array.from({ length: 15_000 }, (_, index) =>
    buildPosition(1, index / 200),
  );
  await database.paths.update(path.id, { polyline });
  await database.machines.delete(machine.id);
  const { text } = await exportText(database);
  const otherDatabase = await openTestDatabase();
  await restoreText(otherDatabase, text);
  expect((await exportText(otherDatabase)).text).toBe(text);
  expect(await otherDatabase.jobs.list()).toHaveLength(26);
});

test('a restore duplicates nothing and keeps later edits and deletions', async () => {
  const { database, field, job } = await createAccount();
  const { text } = await exportText(database);
  await database.fields.update(field.id, { name: 'Renamed' });
  await database.jobs.delete(job.id);
  const expectedBackup = await exportText(database);
  await restoreText(database, text);
  expect(await exportText(database)).toEqual(expectedBackup);
});

test('deleted records come back on request, once, and linked to each other', async () => {
  const { database, field, job } = await createAccount({ jobCount: 1 });
  const { text } = await exportText(database);
  await database.fields.delete(field.id);
  await database.jobs.delete(job.id);
  await restoreText(database, text, { includeDeleted: true });
  await restoreText(database, text, { includeDeleted: true });

  const otherDatabase = await openTestDatabase();
  await restoreText(otherDatabase, (await exportText(database)).text);
  await restoreText(otherDatabase, text);
  for (const { fields, paths, jobs } of [database, otherDatabase]) {
    const restoredFields = await fields.list();
    const restoredPaths = await paths.list();
    expect(restoredFields).toMatchObject([{ name: '北の田' }]);
    expect(restoredPaths).toMatchObject([{ fieldId: restoredFields[0].id }]);
    expect(await jobs.list()).toMatchObject([
      { fieldId: restoredFields[0].id, pathId: restoredPaths[0].id },
    ]);
  }
});

test('a path whose field the backup holds as deleted is never added again', async () => {
  const { database, field, job } = await createAccount({ jobCount: 1 });
  await database.fields.delete(field.id);
  const path = await database.paths.create(buildPath({ fieldId: field.id }));
  await database.jobs.update(job.id, { pathId: path.id });
  const pathIds = await database.listIds('paths');
  const { text } = await exportText(database);
  await restoreText(database, text, { includeDeleted: true });
  expect(await database.listIds('paths')).toEqual(pathIds);
});

test('renames a machine whose name is taken, and interrupts a running job', async () => {
  const { database, job } = await createAccount({ jobCount: 1 });
  await database.jobs.update(job.id, { state: 'running' });
  const otherDatabase = await openTestDatabase();
  await otherDatabase.machines.create(buildMachine({ name: 'TRACTOR' }));
  await restoreText(otherDatabase, (await exportText(database)).text);
  expect(await otherDatabase.machines.list()).toMatchObject([
    { name: 'TRACTOR' },
    { name: 'Tractor (2)' },
  ]);
  expect(await otherDatabase.jobs.list()).toMatchObject([
    { state: 'interrupted' },
  ]);
});

test('a second restore completes one that failed between batches', async () => {
  const { text } = await exportText((await createAccount()).database);
  const database = await openTestDatabase();
  const insertBatch = jest
    .fn()
    .mockImplementationOnce(database.insertBatch)
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(
    restoreText({ ...database, insertBatch }, text, { maxBatchLength: 1 }),
  ).rejects.toThrow('SQLITE_FULL');
  await restoreText(database, `\ufeff${text.replace(/\n/g, '\r\n')}`);
  expect((await exportText(database)).text).toBe(text);
});

test.each([
  ['cut inside a line', text => text.slice(0, -200), 'damagedFile'],
  ['cut after a line', text => text.replace(/.*\n$/, ''), 'damagedFile'],
  [
    'missing a line',
    text => text.replace(/.*"type":"field".*\n/, ''),
    'damagedFile',
  ],
  [
    'invalid',
    text => text.replace('"implementWidthM":3', '"implementWidthM":-3'),
    'damagedFile',
  ],
  ['newer', text => text.replace('"version":1', '"version":2'), 'newerVersion'],
])('a backup that is %s restores nothing', async (_name, changeText, code) => {
  const { text } = await exportText((await createAccount()).database);
  const database = await openTestDatabase();
  await expect(restoreText(database, changeText(text))).rejects.toMatchObject({
    code,
  });
  expect(await database.machines.list()).toEqual([]);
});

test('keeps and counts a job whose track is incomplete', async () => {
  const { database, job } = await createAccount();
  await database.jobs.update(job.id, { trackPointCount: 2000 });
  const { text, incompleteJobCount } = await exportText(database, async () => {
    throw new ApiError({ code: 'network', message: 'No response' });
  });
  expect(incompleteJobCount).toBe(1);
  expect(
    (await readBackup(createPickedFile('a.jsonl', text))).jobs,
  ).toHaveLength(2);
});

test('an export stops downloading from an unreachable backend, and keeps every local job', async () => {
  const jobCount = 3 * MAX_FAILED_DOWNLOAD_COUNT;
  const { database } = await createAccount({ jobCount, pointCount: 2 });
  const downloadJobs = jest.fn(() =>
    Promise.reject(new ApiError({ code: 'network', message: 'Timeout' })),
  );
  expect(await exportText(database, downloadJobs)).toEqual(
    await exportText(database),
  );
  expect(downloadJobs).toHaveBeenCalledTimes(MAX_FAILED_DOWNLOAD_COUNT);
});

test('an export downloads every job over a link that drops every other request', async () => {
  const { database } = await createAccount({ jobCount: 45, pointCount: 2 });
  const downloadedIds = [];
  let requestCount = 0;
  await exportText(database, async (...jobIds) => {
    if (requestCount++ % 2 === 0) {
      throw new ApiError({ code: 'network', message: 'No response' });
    }
    downloadedIds.push(...jobIds);
  });
  expect(new Set(downloadedIds).size).toBe(45);
});

test('cancelling an export does not wait for a pending download', async () => {
  const { database } = await createAccount();
  const controller = new AbortController();
  const downloadJobs = () => new Promise(() => controller.abort());
  await expect(
    exportText(database, downloadJobs, controller.signal),
  ).rejects.toThrow(TaskAbortedError);
});

test('a backup holds unsealed points and a large snapshot', async () => {
  const { database, job } = await createAccount({
    jobCount: 45,
    pointCount: 2,
  });
  const snapshot = buildJobSnapshot();
  snapshot.route.segments[0].points = Array.from(
    { length: 30_000 },
    (_, y) => ({ x: 0, y }),
  );
  await database.jobs.replaceSnapshot(job.id, snapshot);
  await recordTrackPoints(database, job.id, 3);
  const otherDatabase = await openTestDatabase();
  await restoreText(otherDatabase, (await exportText(database)).text);
  expect(await otherDatabase.jobs.getSnapshot(job.id)).toEqual(snapshot);
  expect(await otherDatabase.tracks.readTrack(job.id)).toEqual({
    ...(await database.tracks.readTrack(job.id)),
    pointCount: 5,
  });
});
