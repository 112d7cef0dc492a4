import { QueryObserver } from '@tanstack/react-query';
import { openTestDatabase } from '../../dev/testing/database';
import { buildJob, buildJobSnapshot } from '../../dev/testing/records';
import { createQueryClient } from './createQueryClient';

let database;
let queryClient;
let frameCallbacks;
let job;

function observeQuery(queryKey, readData) {
  const queryFn = jest.fn(readData);
  const observer = new QueryObserver(queryClient, { queryKey, queryFn });
  const unsubscribe = observer.subscribe(() => {});
  return {
    queryFn,
    unsubscribe,
    getData: () => observer.getCurrentResult().data,
  };
}

const flushTasks = () => jest.advanceTimersByTimeAsync(10);

async function drawFrame() {
  await flushTasks();
  frameCallbacks.splice(0).forEach(callback => callback());
  await flushTasks();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  frameCallbacks = [];
  global.requestAnimationFrame = callback => frameCallbacks.push(callback);
  database = await openTestDatabase();
  job = await database.jobs.create(buildJob({ note: '' }), buildJobSnapshot());
  queryClient = createQueryClient(database, { captureError: jest.fn() });
});

afterEach(async () => {
  jest.useRealTimers();
  await database.close();
});

test('an edited record is read before the next frame, and its list after it', async () => {
  const list = observeQuery(['jobs', 'list'], () => database.jobs.list());
  const record = observeQuery(['jobs', 'record', job.id], () =>
    database.jobs.get(job.id),
  );
  await flushTasks();
  await database.jobs.update(job.id, { note: 'Wet' });
  await flushTasks();
  expect([record.getData().note, list.getData()[0].note]).toEqual(['Wet', '']);
  await drawFrame();
  expect(list.getData()[0].note).toBe('Wet');
});

test('a list is refreshed when the editor closes during the read of its record', async () => {
  const list = observeQuery(['jobs', 'list'], () => database.jobs.list());
  const record = observeQuery(['jobs', 'record', job.id], () =>
    database.jobs.get(job.id),
  );
  await flushTasks();
  await database.jobs.update(job.id, { note: 'Wet' });
  record.unsubscribe();
  await drawFrame();
  expect(list.getData()[0].note).toBe('Wet');
});

test('a list does not wait for a download', async () => {
  const list = observeQuery(['jobs', 'list'], () => database.jobs.list());
  observeQuery(['jobs', 'download', job.id], () => new Promise(() => {}));
  await flushTasks();
  await database.jobs.update(job.id, { note: 'Wet' });
  await drawFrame();
  await drawFrame();
  expect(list.getData()[0].note).toBe('Wet');
});

test('a snapshot is read again when it is replaced, but not when its job is annotated', async () => {
  const { queryFn } = observeQuery(['snapshots', 'value', job.id], () =>
    database.jobs.getSnapshot(job.id),
  );
  await flushTasks();
  await database.jobs.update(job.id, { note: 'Wet' });
  await drawFrame();
  expect(queryFn).toHaveBeenCalledTimes(1);
  await database.jobs.replaceSnapshot(job.id, buildJobSnapshot());
  await drawFrame();
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a local value is read again only when its own key is written', async () => {
  const { localValues } = database;
  const value = observeQuery(['localValues', 'value', 'first'], () =>
    localValues.getJson('first'),
  );
  await flushTasks();
  await localValues.setJson('second', 2);
  await localValues.setJson('first', 1);
  await drawFrame();
  expect(value.getData()).toBe(1);
  expect(value.queryFn).toHaveBeenCalledTimes(2);
});
