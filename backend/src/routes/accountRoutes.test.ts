import { randomUUID } from 'node:crypto';
import { encodeTrackChunks, packTrackChunks } from '@furrowline/contracts';
import { sql } from 'kysely';
import { createMemoryState } from '../../../dev/server/memory/MemoryState';
import {
  openMemoryStorage,
  openTemporarySchema,
} from '../../../dev/server/storage';
import {
  describeBackends,
  describeWithPostgres,
  expectRefusal,
} from '../../../dev/testing/describeBackends';
import { postFarmRecords } from '../../../dev/testing/recordRequests';
import { buildJobSnapshot, buildTrack } from '../../../dev/testing/records';
import { createTestBackend } from '../../../dev/testing/testBackend';

function deleteAccount(user, password = user.credentials.password) {
  return user.sendRequest('POST', '/account/deletion', { password });
}

async function registerFarm(backend) {
  const user = await backend.registerAccount();
  const { jobs: job } = await postFarmRecords(user.sendRequest);
  for (const [method, url, body] of [
    [
      'PUT',
      `/jobs/${job.id}/snapshot`,
      { revision: 1, snapshot: buildJobSnapshot() },
    ],
    [
      'POST',
      `/jobs/${job.id}/track`,
      packTrackChunks(encodeTrackChunks(buildTrack(10))),
    ],
  ]) {
    expect((await user.sendRequest(method, url, body)).statusCode).toBeLessThan(
      300,
    );
  }
  return user;
}

describeBackends('account deletion', backend => {
  test("another account's password deletes neither account", async () => {
    const [user, other] = [
      await registerFarm(backend),
      await registerFarm(backend),
    ];
    const response = await deleteAccount(user, other.credentials.password);
    expectRefusal(response, 403, 'wrong_password');
    for (const { sendRequest } of [user, other]) {
      expect((await sendRequest('GET', '/fields')).body).toContain('boundary');
    }
  });

  test('the status tells a deleted account from a lost one', async () => {
    const getStatus = async accountId =>
      (
        await backend.sendRequest('POST', '/auth/account-status', { accountId })
      ).json();
    const user = await backend.registerAccount();
    expect(await getStatus(user.account.id)).toEqual({ status: 'active' });
    await deleteAccount(user);
    await backend.repositories.accounts.deleteAccount(user.account.id);
    expect(await getStatus(user.account.id)).toEqual({ status: 'deleted' });
    expect(await getStatus(randomUUID())).toEqual({ status: 'lost' });
  });

  test('deletion ends the tokens, frees the email and spares other accounts', async () => {
    const [user, other] = [
      await registerFarm(backend),
      await registerFarm(backend),
    ];
    expect((await deleteAccount(user)).statusCode).toBe(204);
    expectRefusal(
      await user.sendRequest('GET', '/fields'),
      401,
      'invalid_token',
    );
    const { refreshToken, credentials } = user;
    const refreshResponse = await backend.sendRequest('POST', '/auth/refresh', {
      refreshToken,
    });
    expectRefusal(refreshResponse, 401, 'account_not_found');
    const registration = await backend.sendRequest(
      'POST',
      '/auth/register',
      credentials,
    );
    expect(registration.json().account.id).not.toBe(user.account.id);
    expect((await other.sendRequest('GET', '/fields')).body).toContain(
      'boundary',
    );
  });
});

test('deletion leaves only the account id in the fake server', async () => {
  const state = createMemoryState();
  const backend = createTestBackend({ storage: openMemoryStorage(state) });
  const user = await registerFarm(backend);
  await deleteAccount(user);
  expect(state).toEqual({
    ...createMemoryState(),
    deletedAccountIds: new Set([user.account.id]),
  });
});

describeWithPostgres('stored rows', () => {
  async function dumpTables(database) {
    const { rows: tables } = await sql`
      SELECT tablename FROM pg_tables WHERE schemaname = current_schema()
        AND tablename <> 'deleted_accounts'
    `.execute(database);
    return JSON.stringify(
      await Promise.all(
        tables.map(({ tablename }) =>
          database.selectFrom(tablename).selectAll().execute(),
        ),
      ),
    );
  }

  test('hold no secret, and only the id of a deleted account', async () => {
    const storage = await openTemporarySchema(process.env.DATABASE_URL);
    const backend = createTestBackend({ storage });
    try {
      const user = await registerFarm(backend);
      const dump = await dumpTables(storage.database);
      expect(dump).toContain(user.account.id);
      expect(dump).not.toContain(user.credentials.password);
      expect(dump).not.toContain(user.refreshToken.split('.').at(-1));
      await deleteAccount(user);
      expect(await dumpTables(storage.database)).not.toContain(user.account.id);
    } finally {
      await backend.close();
    }
  });
});
