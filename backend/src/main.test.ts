import { openTemporarySchema } from '../../dev/server/storage';
import { startBackendInstance } from '../../dev/testing/backendInstance';
import { describeWithPostgres } from '../../dev/testing/describeBackends';

describeWithPostgres('the production entry point', () => {
  test('reports its health, and exits with status 0 on SIGTERM', async () => {
    const storage = await openTemporarySchema(process.env.DATABASE_URL);
    try {
      const { url, kill } = await startBackendInstance(storage.databaseUrl);
      const health = await fetch(`${url}/health`).then(
        response => response.json(),
        String,
      );
      expect([health, await kill('SIGTERM')]).toEqual([{ status: 'ok' }, 0]);
    } finally {
      await storage.close();
    }
  });
});
