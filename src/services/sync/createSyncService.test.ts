// When cycles run, and how failures are reported.
import { createNodeDatabaseOpener } from '../../../dev/testing/database';
import {
  buildField,
  buildJob,
  buildJobSnapshot,
  buildPath,
} from '../../../dev/testing/records';
import { injectStorageFault } from '../../../dev/testing/storageFault';
import {
  buildJobParents,
  createInjectedClient,
  openSyncDevice,
  recordTrackPoints,
} from '../../../dev/testing/syncDevice';
import { createTestBackend } from '../../../dev/testing/testBackend';
import { createVirtualClock } from '../../../dev/testing/virtualClock';
import { ApiError } from '../api/ApiError';

const EMPTY_PAGE = { cursor: null, changes: [], nextSince: 0, hasMore: false };

function createError(code, status = null) {
  return new ApiError({ code, message: code }, status);
}

describe('scheduling', () => {
  let clock;
  let sendRequest;
  let device;

  beforeEach(async () => {
    clock = createVirtualClock();
    sendRequest = jest.fn(async () => EMPTY_PAGE);
    device = await openSyncDevice({ apiClient: { sendRequest }, clock });
  });
  afterEach(() => device.close());

  async function countRequests(durationMs) {
    await clock.advance(durationMs);
    return sendRequest.mock.calls.splice(0).length;
  }

  test('pulls on reconnect, on foreground and each minute, but not while offline', async () => {
    device.setForeground(true);
    expect(await countRequests(600_000)).toBe(0);
    device.setConnected(true);
    expect(await countRequests(1)).toBe(1);
    device.setForeground(true);
    expect(await countRequests(1)).toBe(1);
    expect(await countRequests(180_000)).toBe(3);
    device.setConnected(false);
    expect(await countRequests(600_000)).toBe(0);
  });

  test('counts an edit at once, and uploads it within a second', async () => {
    device.setConnected(true);
    await countRequests(1);
    await device.database.fields.create(buildField());
    await clock.advance(1);
    expect(device.sync.store.getState().unsentCount).toBe(1);
    await clock.advance(999);
    expect(sendRequest).toHaveBeenCalledWith(
      expect.objectContaining({ method: 'POST', path: '/fields' }),
    );
  });

  test('backs off up to five minutes, and recovers on reconnect', async () => {
    const timesMs = [];
    sendRequest.mockImplementation(async () => {
      timesMs.push(clock.getMonotonicTimeMs());
      throw createError('network');
    });
    device.setConnected(true);
    await clock.advanceUntil(() => timesMs.length === 12, 3600_000);
    timesMs.slice(1).forEach((timeMs, index) => {
      const limitMs = Math.min(2000 * 2 ** index, 300_000);
      expect(timeMs - timesMs[index]).toBeGreaterThan(limitMs / 2 - 1);
      expect(timeMs - timesMs[index]).toBeLessThan(limitMs + 1);
    });
    expect(device.sync.store.getState()).toMatchObject({
      failure: 'backend',
      lastSyncedAt: null,
    });
    expect(device.capturedErrors).toEqual([]);

    sendRequest.mockResolvedValue(EMPTY_PAGE);
    device.setConnected(true);
    await clock.advance(1);
    expect(device.sync.store.getState()).toMatchObject({
      failure: null,
      lastSyncedAt: expect.any(String),
    });
  });

  test('dispose aborts the pending request, and starts no other', async () => {
    sendRequest.mockImplementation(
      ({ signal }) =>
        new Promise((_resolve, reject) => {
          signal.addEventListener('abort', () =>
            reject(createError('cancelled')),
          );
        }),
    );
    device.setConnected(true);
    expect(await countRequests(1)).toBe(1);
    const queuedCycle = device.sync.synchronize();
    device.sync.dispose();
    await queuedCycle;
    device.setForeground(true);
    expect(await countRequests(600_000)).toBe(0);
  });
});

describe('failures', () => {
  const backend = createTestBackend();
  const [faultyField, otherField] = [
    buildField({ name: 'Faulty' }),
    buildField(),
  ];
  const path = buildPath({ fieldId: faultyField.id });
  let account;
  let device;
  let answerFaultyField;
  let isStorageFull;

  beforeEach(async () => {
    account = await backend.registerAccount();
    answerFaultyField = null;
    isStorageFull = false;
    const client = createInjectedClient(backend.server, account.accessToken);
    const sendRequest = request =>
      answerFaultyField && request.body?.record.id === faultyField.id
        ? answerFaultyField()
        : client.sendRequest(request);
    const openDatabase = injectStorageFault(
      createNodeDatabaseOpener(),
      () => isStorageFull,
    );
    device = await openSyncDevice({ apiClient: { sendRequest }, openDatabase });
    await device.database.insertBatch({
      fields: [faultyField, otherField],
      paths: [path],
    });
  });
  afterEach(() => device.close());
  afterAll(() => backend.close());

  async function listRemoteFieldIds() {
    const { changes } = (await account.sendRequest('GET', '/fields')).json();
    return changes.map(({ record }) => record.id);
  }

  test('a rejected entry is set aside until a retry, and blocks no other', async () => {
    answerFaultyField = jest
      .fn()
      .mockRejectedValue(createError('body_too_large', 413));
    await device.synchronize();
    await device.synchronize();
    expect(answerFaultyField).toHaveBeenCalledTimes(1);
    expect(await listRemoteFieldIds()).toEqual([otherField.id]);
    expect(device.sync.store.getState()).toMatchObject({
      unsentCount: 2,
      rejectedEntries: [
        { id: faultyField.id, name: 'Faulty', code: 'body_too_large' },
        { id: path.id, code: 'unknown_reference' },
      ],
    });

    answerFaultyField = null;
    await device.sync.retryRejectedEntries();
    expect(device.sync.store.getState().unsentCount).toBe(0);
  });

  test('editing a rejected record sends it again, and then the records that refer to it', async () => {
    answerFaultyField = () =>
      Promise.reject(createError('body_too_large', 413));
    await device.synchronize();
    answerFaultyField = null;
    await device.database.fields.update(faultyField.id, { name: 'Edited' });
    await device.synchronize();
    await device.synchronize();
    expect(device.sync.store.getState().unsentCount).toBe(0);
  });

  test.each([
    ['internal_error', 500],
    ['network', null],
  ])(
    'an entry that fails with %s stays queued, and blocks no other',
    async (code, status) => {
      answerFaultyField = () => Promise.reject(createError(code, status));
      await device.sync.synchronize();
      expect(await listRemoteFieldIds()).toEqual([otherField.id]);
      expect(device.sync.store.getState()).toMatchObject({
        failure: 'backend',
        waitingCounts: { fields: 1, paths: 1 },
        rejectedEntries: [],
      });
    },
  );

  test('a response of another shape does not acknowledge an entry', async () => {
    answerFaultyField = async () => ({ status: 'ok' });
    await device.sync.synchronize();
    expect(device.sync.store.getState()).toMatchObject({
      failure: 'backend',
      unsentCount: 3,
    });
  });

  test('a track point recorded after a cycle counts as unsent', async () => {
    const { database, sync } = device;
    const { batch, ids } = buildJobParents();
    await database.insertBatch(batch);
    const { id } = await database.jobs.create(
      buildJob(ids),
      buildJobSnapshot(),
    );
    await device.synchronize();
    expect(sync.store.getState().unsentCount).toBe(0);
    const nextState = new Promise(resolve => sync.store.subscribe(resolve));
    await recordTrackPoints(database, id, 1);
    expect(await nextState).toMatchObject({ unsentCount: 1 });
  });

  test('full storage is reported, and loses nothing', async () => {
    isStorageFull = true;
    await device.sync.synchronize();
    expect(device.sync.store.getState()).toMatchObject({
      failure: 'device',
      unsentCount: 3,
    });
    isStorageFull = false;
    await device.synchronize();
    expect(await listRemoteFieldIds()).toEqual([faultyField.id, otherField.id]);
  });
});
