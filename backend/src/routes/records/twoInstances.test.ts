import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { openTemporarySchema } from '../../../../dev/server/storage';
import { startBackendInstance } from '../../../../dev/testing/backendInstance';
import { describeWithPostgres } from '../../../../dev/testing/describeBackends';
import {
  buildJob,
  buildJobSnapshot,
  buildTrack,
} from '../../../../dev/testing/records';
import {
  buildJobParents,
  openSyncDevice,
} from '../../../../dev/testing/syncDevice';
import { createApiClient } from '../../../../src/services/api/createApiClient';

describeWithPostgres('two instances on one database', () => {
  let storage;
  let instances = [];

  beforeAll(async () => {
    storage = await openTemporarySchema(process.env.DATABASE_URL);
    instances = await Promise.all(
      [0, 1].map(() => startBackendInstance(storage.databaseUrl)),
    );
  });
  afterAll(async () => {
    await Promise.all(instances.map(instance => instance.kill()));
    await storage.close();
  });

  /** Kills the first instance while PostgreSQL is running the request's write. */
  function killDuringRequest(sendRequest) {
    return storage.database.transaction().execute(async transaction => {
      await sql`LOCK account_writes IN SHARE MODE`.execute(transaction);
      const failure = sendRequest().catch(error => error);
      const blockedLocks = sql`SELECT 1 FROM pg_locks WHERE relation = 'account_writes'::regclass AND NOT granted`;
      while ((await blockedLocks.execute(transaction)).rows.length === 0) {
        await sleep(10);
      }
      await instances[0].kill();
      throw await failure;
    });
  }

  test('killing one during a track upload loses nothing', async () => {
    const clients = instances.map(({ url }) =>
      createApiClient({ baseUrl: url }),
    );
    const { accessToken } = await clients[0].sendRequest({
      method: 'POST',
      path: '/auth/register',
      body: { email: 'owner@example.com', password: randomUUID() },
    });
    let uploadCount = 0;
    function sendRequest(request) {
      const client = clients[uploadCount < 2 ? 0 : 1];
      const sendToInstance = () =>
        client.sendRequest({ ...request, accessToken });
      const isUpload = request.body instanceof Uint8Array;
      return isUpload && ++uploadCount === 2
        ? killDuringRequest(sendToInstance)
        : sendToInstance();
    }
    const tablet = await openSyncDevice({ apiClient: { sendRequest } });
    const phone = await openSyncDevice({ apiClient: { sendRequest } });
    const { batch, ids } = buildJobParents();
    const job = buildJob(ids);
    const track = buildTrack(20_000);
    await tablet.database.insertBatch({
      ...batch,
      jobs: [{ job, snapshot: buildJobSnapshot(), track }],
    });

    await tablet.sync.synchronize();
    expect(tablet.sync.store.getState()).toMatchObject({
      failure: 'backend',
      unsentCount: 1,
    });
    await tablet.synchronize();
    await phone.synchronize();
    await phone.sync.downloadJobs(job.id);

    // Three requests hold the track, and at most the interrupted one is repeated.
    expect(uploadCount).toBeLessThanOrEqual(4);
    expect(tablet.sync.store.getState().unsentCount).toBe(0);
    expect((await phone.database.tracks.readTrack(job.id)).t.join()).toBe(
      track.t.join(),
    );
    await Promise.all([tablet.close(), phone.close()]);
  });
});
