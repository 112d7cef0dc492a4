/// <reference types="jest" />
import type { LightMyRequestResponse } from 'fastify';
import { openMemoryStorage, openTemporarySchema } from '../server/storage';
import {
  createTestBackend,
  type TestBackend,
  type TestBackendOptions,
} from './testBackend';

const { DATABASE_URL = '' } = process.env;

/** `describe`, skipped without `DATABASE_URL`. */
export const describeWithPostgres = DATABASE_URL ? describe : describe.skip;

const STORAGE_KINDS = [
  ['fake server', describe, async () => openMemoryStorage()],
  ['PostgreSQL', describeWithPostgres, () => openTemporarySchema(DATABASE_URL)],
] as const;

/**
 * Runs one contract suite against the fake server and against PostgreSQL.
 * `backend` is populated in `beforeAll`: read its properties inside tests.
 */
export function describeBackends(
  title: string,
  defineTests: (backend: TestBackend) => void,
  getOptions: () => TestBackendOptions = () => ({}),
): void {
  for (const [storageName, describeSuite, openStorage] of STORAGE_KINDS) {
    describeSuite(`${title} (${storageName})`, () => {
      const backend = {} as TestBackend;
      beforeAll(async () => {
        const storage = await openStorage();
        Object.assign(backend, createTestBackend({ ...getOptions(), storage }));
      });
      afterAll(() => backend.close());
      defineTests(backend);
    });
  }
}

/** Asserts an error response whose message contains `cause`. */
export function expectRefusal(
  response: LightMyRequestResponse,
  statusCode: number,
  code: string,
  cause = '',
): void {
  expect({ statusCode: response.statusCode, ...response.json() }).toMatchObject(
    {
      statusCode,
      code,
      message: expect.stringContaining(cause),
    },
  );
}
