import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { migrateDatabase } from '../../migrations/migrateDatabase';
import type { Repositories } from '../Repositories';
import { createAccountRepository } from './accountRepository';
import { createCatalogRepository } from './catalogRepository';
import type { Database } from './Database';
import { createRecordRepository } from './recordRepository';
import { createSessionRepository } from './sessionRepository';

const CONNECTION_TIMEOUT_MS = 5000;
/** Releases the row locks of an instance that hangs or disconnects in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export interface PostgresStorage {
  database: Database;
  repositories: Repositories;
  close(): Promise<void>;
}

/** Rejects with a one-line message, free of the password, when the database is unreachable. */
export async function connectPool(databaseUrl: string): Promise<Pool> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A lost connection rejects its queries and is replaced by the pool. It also
  // emits these events, which end the process when they have no listener.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`,
    );
  }
}

/** Connects to `databaseUrl` and applies pending migrations. */
export async function openPostgres(
  databaseUrl: string,
): Promise<PostgresStorage> {
  const pool = await connectPool(databaseUrl);
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool }),
  });
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return {
    database,
    repositories: {
      accounts: createAccountRepository(database),
      catalogs: createCatalogRepository(database),
      records: createRecordRepository(database),
      sessions: createSessionRepository(database),
      createRateLimitStore: options =>
        new RateLimiterPostgres({
          ...options,
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
        }),
      checkConnection: () => pool.query('SELECT 1'),
    },
    close: () => database.destroy(),
  };
}
