import { deserialize, serialize } from 'node:v8';
import { createMemoryState } from '../../../dev/server/memory/MemoryState';
import { openMemoryStorage } from '../../../dev/server/storage';
import {
  buildJob,
  buildJobSnapshot,
  buildTrack,
} from '../../../dev/testing/records';
import {
  buildJobParents,
  createInjectedClient,
  openSyncDevice,
} from '../../../dev/testing/syncDevice';
import { createTestBackend } from '../../../dev/testing/testBackend';
import { ApiError } from '../api/ApiError';

const JOB_COUNT = 12;

const serverState = createMemoryState();
const backend = createTestBackend({ storage: openMemoryStorage(serverState) });
let accountId;
let client;
let sendRequest;
let device;
let jobs;

beforeEach(async () => {
  const { accessToken, account } = await backend.registerAccount();
  accountId = account.id;
  client = createInjectedClient(backend.server, accessToken);
  sendRequest = jest.fn(client.sendRequest);
  device = await openSyncDevice({ apiClient: { sendRequest } });
  const { batch, ids } = buildJobParents();
  await device.database.insertBatch(batch);
  await device.synchronize();
  jobs = Array.from({ length: JOB_COUNT }, () => ({
    job: buildJob(ids),
    snapshot: buildJobSnapshot(),
    track: buildTrack(3),
  }));
  await device.database.insertBatch({ jobs });
});
afterEach(() => device.close());
afterAll(() => backend.close());

async function countCompleteRemoteJobs() {
  const { changes } = await client.sendRequest({
    method: 'GET',
    path: '/jobs',
  });
  return changes.filter(
    job => job.snapshotRevision === 1 && job.pointCount === 3,
  ).length;
}

test('five uploads are in flight, and none is repeated', async () => {
  const inFlightCounts = [];
  let inFlightCount = 0;
  sendRequest.mockImplementation(request => {
    inFlightCount++;
    if (request.method !== 'GET') {
      inFlightCounts.push(inFlightCount);
    }
    return client.sendRequest(request).finally(() => inFlightCount--);
  });
  await device.synchronize();
  expect(Math.max(...inFlightCounts)).toBe(5);
  expect(inFlightCounts).toHaveLength(3 * JOB_COUNT);
  expect(await countCompleteRemoteJobs()).toBe(JOB_COUNT);
});

test('a backend restore between concurrent uploads loses no track', async () => {
  let dump;
  let trackCount = 0;
  sendRequest.mockImplementation(async request => {
    if (request.path.endsWith('/track')) {
      dump ??= serialize(serverState.records.get(accountId));
      if (++trackCount === JOB_COUNT) {
        serverState.records.set(accountId, deserialize(dump));
      }
    }
    return client.sendRequest(request);
  });
  await device.synchronize();
  expect(trackCount).toBeGreaterThan(JOB_COUNT);
  expect(await countCompleteRemoteJobs()).toBe(JOB_COUNT);
});

test.each([
  [413, { failure: null, rejectedEntries: [{ code: 'injected' }] }],
  [500, { failure: 'backend', waitingCounts: { jobs: 1 } }],
])(
  'a job that fails with status %i blocks no other',
  async (status, expectedState) => {
    sendRequest.mockImplementation(request =>
      request.path.includes(jobs[0].job.id)
        ? Promise.reject(
            new ApiError({ code: 'injected', message: '' }, status),
          )
        : client.sendRequest(request),
    );
    await device.sync.synchronize();
    expect(device.sync.store.getState()).toMatchObject(expectedState);
    expect(await countCompleteRemoteJobs()).toBe(JOB_COUNT - 1);
  },
);
