import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';
import {
  connectPool,
  openPostgres,
  type PostgresStorage,
} from '../../backend/src/repositories/postgres/openPostgres';
import type { Repositories } from '../../backend/src/repositories/Repositories';
import { createMemoryRepositories } from './memory/createMemoryRepositories';
import { createMemoryState, type MemoryState } from './memory/MemoryState';

const SAVE_DELAY_MS = 500;

export interface Storage {
  repositories: Repositories;
  /** Called after each request that may have changed data. */
  scheduleSave?(): void;
  close(): Promise<void>;
}

export function openMemoryStorage(state?: MemoryState): Storage {
  return {
    repositories: createMemoryRepositories(state),
    close: async () => {},
  };
}

/** In-memory repositories that are loaded from and saved to `filePath`. */
export function openFileStorage(filePath: string): Storage {
  const state: MemoryState = {
    ...createMemoryState(),
    ...(fs.existsSync(filePath) && deserialize(fs.readFileSync(filePath))),
  };
  let pendingSave: Promise<void> | null = null;

  function saveState(): void {
    pendingSave = null;
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(`${filePath}.tmp`, serialize(state));
    fs.renameSync(`${filePath}.tmp`, filePath);
  }

  return {
    repositories: createMemoryRepositories(state),
    scheduleSave() {
      pendingSave ??= sleep(SAVE_DELAY_MS).then(saveState);
    },
    close: async () => saveState(),
  };
}

/**
 * Migrates a new schema in the database at `serverUrl`, and drops it on `close`.
 * `initialSql` runs in it before the migrations.
 * The returned `databaseUrl` lets further instances share that schema.
 */
export async function openTemporarySchema(
  serverUrl: string,
  initialSql = '',
): Promise<PostgresStorage & { databaseUrl: string }> {
  const schemaName = `temporary_${randomBytes(8).toString('hex')}`;
  const adminPool = await connectPool(serverUrl);
  await adminPool.query(
    `CREATE SCHEMA ${schemaName}; SET LOCAL search_path = ${schemaName}; ${initialSql}`,
  );
  const url = new URL(serverUrl);
  url.searchParams.set('options', `-csearch_path=${schemaName}`);
  const storage = await openPostgres(url.href);
  return {
    ...storage,
    databaseUrl: url.href,
    async close() {
      await storage.close();
      await adminPool.query(`DROP SCHEMA ${schemaName} CASCADE`);
      await adminPool.end();
    },
  };
}
