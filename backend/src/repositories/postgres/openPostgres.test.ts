import { sql } from 'kysely';
import { openTemporarySchema } from '../../../../dev/server/storage';
import {
  describeWithPostgres,
  expectRefusal,
} from '../../../../dev/testing/describeBackends';
import { createTestBackend } from '../../../../dev/testing/testBackend';
import { openPostgres } from './openPostgres';

describeWithPostgres(
  'two instances that migrate an empty database at once',
  () => {
    let schema;
    let storages;

    beforeAll(async () => {
      schema = await openTemporarySchema(process.env.DATABASE_URL);
      const { rows } = await sql`SELECT current_schema()`.execute(
        schema.database,
      );
      const name = sql.id(rows[0].current_schema);
      await sql`DROP SCHEMA ${name} CASCADE; CREATE SCHEMA ${name}`.execute(
        schema.database,
      );
      storages = await Promise.all(
        [0, 1].map(() => openPostgres(schema.databaseUrl)),
      );
    });
    afterAll(async () => {
      await schema.close();
      await Promise.all(storages.map(storage => storage.close()));
    });

    test('share their rate limits', async () => {
      const backends = storages.map(storage => createTestBackend({ storage }));
      const { credentials } = await backends[0].registerAccount();
      const logIn = (index, password) =>
        backends[index % 2].sendRequest('POST', '/auth/login', {
          ...credentials,
          password,
        });
      await Promise.all(
        Array.from({ length: 10 }, (_, index) => logIn(index, 'wrong')),
      );
      for (const index of [0, 1]) {
        expectRefusal(
          await logIn(index, credentials.password),
          429,
          'rate_limited',
        );
      }
    });

    test('survive the loss of a database connection', async () => {
      const [{ database, repositories }] = storages;
      await expect(
        database
          .transaction()
          .execute(transaction =>
            sql`SELECT pg_terminate_backend(pg_backend_pid())`.execute(
              transaction,
            ),
          ),
      ).rejects.toThrow();
      await expect(repositories.checkConnection()).resolves.toBeDefined();
    });
  },
);
