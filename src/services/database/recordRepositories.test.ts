import {
  createNodeDatabaseOpener,
  openTestDatabase,
} from '../../../dev/testing/database';
import {
  buildField,
  buildJob,
  buildJobSnapshot,
  buildMachine,
  buildPath,
  buildTrack,
} from '../../../dev/testing/records';
import { injectStorageFault } from '../../../dev/testing/storageFault';
import { DuplicateMachineNameError, RecordNotFoundError } from './errors';

let database;
let isStorageFull;

beforeEach(async () => {
  isStorageFull = false;
  const openDatabase = injectStorageFault(
    createNodeDatabaseOpener(),
    () => isStorageFull,
  );
  database = await openTestDatabase({ openDatabase });
});
afterEach(() => database.close());

test('machine names are unique after normalisation, and deletion frees a name', async () => {
  const { machines } = database;
  const first = await machines.create(buildMachine({ name: 'Kubota 1' }));
  const second = await machines.create(buildMachine({ name: 'Yanmar' }));
  const name = ' ＫＵＢＯＴＡ　１';
  await expect(machines.create(buildMachine({ name }))).rejects.toThrow(
    DuplicateMachineNameError,
  );
  await expect(machines.update(second.id, { name })).rejects.toThrow(
    DuplicateMachineNameError,
  );

  await machines.delete(first.id);
  await machines.update(second.id, { name: 'Kubota 1' });
  expect(await machines.list()).toEqual([{ ...second, name: 'Kubota 1' }]);
  expect(await machines.get(first.id)).toEqual({
    ...first,
    deletedAt: expect.any(String),
  });
  await expect(machines.update(first.id, { name: 'A' })).rejects.toThrow(
    RecordNotFoundError,
  );
});

test('an invalid or failed write stores neither the record nor an outbox entry', async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await expect(
    database.fields.create(buildField({ name: ' ' })),
  ).rejects.toThrow(/name/);
  const paths = [buildPath({ polyline: [{ lat: NaN, lon: 0 }] })];
  await expect(
    database.insertBatch({ fields: [buildField()], paths }),
  ).rejects.toThrow(/lat/);
  const field = buildField();
  await expect(
    database.insertBatch({
      machines: [buildMachine()],
      fields: [field, field],
    }),
  ).rejects.toMatchObject({
    message: expect.stringContaining('UNIQUE'),
  });
  isStorageFull = true;
  await expect(database.fields.create(field)).rejects.toThrow(/full/);

  expect([
    await database.machines.list(),
    await database.fields.list(),
  ]).toEqual([[], []]);
  expect(await database.replica.listOutbox()).toEqual([]);
  expect(listener).not.toHaveBeenCalled();

  isStorageFull = false;
  await database.fields.create(field);
  expect(await database.replica.listOutbox()).toEqual([
    { resource: 'fields', id: field.id },
  ]);
  expect(listener.mock.calls).toEqual([['fields', new Set([field.id])]]);
});

test('simultaneous updates of different attributes both apply', async () => {
  const { id } = await database.fields.create(buildField());
  await Promise.all([
    database.fields.update(id, { name: "'; DROP TABLE fields; --" }),
    database.fields.update(id, { areaHa: 2, name: undefined }),
  ]);
  expect(await database.fields.get(id)).toMatchObject({
    name: "'; DROP TABLE fields; --",
    areaHa: 2,
  });
});

test('deleting a field deletes its paths and keeps its jobs', async () => {
  const fields = [buildField(), buildField()];
  const paths = [0, 1, 1].map(index =>
    buildPath({ fieldId: fields[index].id }),
  );
  const job = buildJob({ fieldId: fields[0].id, trackPointCount: 5 });
  const snapshot = buildJobSnapshot();
  await database.insertBatch({
    fields,
    paths,
    jobs: [{ job, snapshot, track: buildTrack(5) }],
  });

  await database.fields.delete(fields[0].id);
  expect(await database.paths.list()).toEqual(paths.slice(1));
  expect(await database.paths.countByField()).toEqual({ [fields[1].id]: 2 });
  expect(await database.jobs.list()).toEqual([job]);
  expect(await database.jobs.getSnapshot(job.id)).toEqual(snapshot);
});

test('jobs are filtered, paged newest first and totalled', async () => {
  const { machineId } = buildJob();
  const jobs = [1, 2, 3, 4].map(day =>
    buildJob({
      machineId,
      areaHa: day,
      startedAt: `2026-05-0${day}T00:00:00Z`,
    }),
  );
  const pausedJob = buildJob({ state: 'paused' });
  for (const job of [pausedJob, ...jobs]) {
    await database.jobs.create(job, buildJobSnapshot());
  }
  await database.jobs.delete(jobs[0].id);

  expect(
    await database.jobs.list({ machineId }, { offset: 1, limit: 5 }),
  ).toEqual([jobs[2], jobs[1]]);
  expect(await database.jobs.list({ fieldId: jobs[3].fieldId })).toEqual([
    jobs[3],
  ]);
  expect(await database.jobs.listUnfinished()).toEqual([pausedJob]);
  expect(
    await database.jobs.getTotals({
      startedFrom: '2026-05-02T00:00:00.000Z',
      startedBefore: '2026-05-04T00:00:00.000Z',
    }),
  ).toEqual({
    jobCount: 2,
    areaHa: 5,
    distanceWorkedM: 1800,
    durationMs: 2_400_000,
  });
});

test('local values and recordings stay out of the outbox', async () => {
  const { localValues, recordings } = database;
  await localValues.setJson('job_1', { offsetM: 0.1 });
  await localValues.setBytes('jobs', Uint8Array.of(0, 255));
  expect(await localValues.getJson('job_1')).toEqual({ offsetM: 0.1 });
  await localValues.deleteByPrefix('job_');
  expect(await localValues.getJson('job_1')).toBeNull();
  expect(await localValues.getBytes('jobs')).toEqual(Uint8Array.of(0, 255));

  const { boundary } = buildField();
  await Promise.all(
    boundary.map(point => recordings.appendPoint('edge', point)),
  );
  await recordings.appendPoint('curve', boundary[0]);
  await recordings.delete('curve');
  expect(await recordings.readPoints('edge')).toEqual(boundary);
  expect(await recordings.readPoints('curve')).toEqual([]);
  expect(await database.replica.listOutbox()).toEqual([]);
});

test('the field list follows each commit, and unchanged fields keep their identity', async () => {
  const { fields } = database;
  await database.insertBatch({
    fields: ['A', 'B', 'C'].map(name => buildField({ name })),
  });
  const [unchanged, renamed, deleted] = await fields.list();

  await Promise.all([
    fields.update(renamed.id, { name: 'D' }),
    fields.list(),
    fields.update(renamed.id, { name: 'E' }),
    fields.delete(deleted.id),
    fields.create(buildField({ name: 'F' })),
  ]);
  isStorageFull = true;
  await expect(fields.update(unchanged.id, { name: 'G' })).rejects.toThrow(
    /full/,
  );

  const list = await fields.list();
  expect(list.map(({ name }) => name)).toEqual(['A', 'E', 'F']);
  expect(list[0]).toBe(unchanged);
});
