import type { Field, Machine, Path } from '@furrowline/contracts';
import { EventEmitter } from 'eventemitter3';
import type { FastifyInstance } from 'fastify';
import type { ApiClient } from '../../src/platform/ports/apiClient';
import type { Clock } from '../../src/platform/ports/common';
import type { OpenDatabase } from '../../src/platform/ports/database';
import type { Connectivity } from '../../src/platform/ports/device';
import { ApiError } from '../../src/services/api/ApiError';
import type { AccountDatabase } from '../../src/services/database/AccountDatabase';
import { createSyncService } from '../../src/services/sync/createSyncService';
import type { SyncService } from '../../src/services/sync/SyncService';
import { createNodeDatabaseOpener, openTestDatabase } from './database';
import {
  buildField,
  buildMachine,
  buildPath,
  buildTrackPoint,
} from './records';
import { createVirtualClock } from './virtualClock';

export interface SyncDevice {
  database: AccountDatabase;
  sync: SyncService;
  /** What the sync service gave the crash reporter. */
  capturedErrors: unknown[];
  setConnected(isConnected: boolean): void;
  setForeground(isForeground: boolean): void;
  /** Runs one cycle, and throws when it fails. */
  synchronize(): Promise<void>;
  close(): Promise<void>;
}

/** An `ApiClient` that injects requests into `server`, without a socket. */
export function createInjectedClient(
  server: FastifyInstance,
  defaultAccessToken?: string,
): ApiClient {
  return {
    async sendRequest({ method, path, query = {}, body, ...options }) {
      const isBinary = body instanceof Uint8Array;
      const response = await server.inject({
        method,
        url: path,
        query: JSON.parse(JSON.stringify(query)),
        payload: isBinary ? Buffer.from(body) : (body as object | undefined),
        headers: {
          authorization: `Bearer ${options.accessToken ?? defaultAccessToken}`,
          ...(isBinary && { 'content-type': 'application/octet-stream' }),
        },
      });
      if (response.statusCode >= 400) {
        throw new ApiError(response.json(), response.statusCode);
      }
      return options.responseType === 'binary'
        ? new Uint8Array(response.rawPayload)
        : JSON.parse(response.body);
    },
  };
}

/** A database and its sync service. It starts no cycle until it is connected or asked to. */
export async function openSyncDevice({
  apiClient,
  clock = createVirtualClock(),
  openDatabase = createNodeDatabaseOpener(),
}: {
  apiClient: ApiClient;
  clock?: Clock;
  openDatabase?: OpenDatabase;
}): Promise<SyncDevice> {
  const events = new EventEmitter();
  const capturedErrors: unknown[] = [];
  const createPort = (event: string): Connectivity => ({
    subscribe(listener) {
      events.on(event, listener);
      return () => events.off(event, listener);
    },
  });
  const database = await openTestDatabase({ clock, openDatabase });
  const sync = createSyncService({
    database,
    apiClient,
    clock,
    connectivity: createPort('connectivity'),
    appLifecycle: createPort('lifecycle'),
    crashReporter: { captureError: error => capturedErrors.push(error) },
  });
  events.emit('connectivity', false);
  return {
    database,
    sync,
    capturedErrors,
    setConnected: isConnected => events.emit('connectivity', isConnected),
    setForeground: isForeground => events.emit('lifecycle', isForeground),
    async synchronize() {
      await sync.synchronize();
      const { failure } = sync.store.getState();
      if (failure) {
        throw capturedErrors.at(-1) ?? new Error(`Sync failure: ${failure}`);
      }
    },
    close() {
      sync.dispose();
      return database.close();
    },
  };
}

/** Returns a batch of one machine, field and path, with the ids by which a job refers to them. */
export function buildJobParents(): {
  batch: { machines: Machine[]; fields: Field[]; paths: Path[] };
  ids: { machineId: string; fieldId: string; pathId: string };
} {
  const [machine, field] = [buildMachine(), buildField()];
  const path = buildPath({ fieldId: field.id });
  return {
    batch: { machines: [machine], fields: [field], paths: [path] },
    ids: { machineId: machine.id, fieldId: field.id, pathId: path.id },
  };
}

/** Appends the next `pointCount` points of `buildTrackPoint` to a job, one commit each. */
export async function recordTrackPoints(
  { jobs, tracks }: AccountDatabase,
  jobId: string,
  pointCount: number,
): Promise<void> {
  const start = (await jobs.get(jobId))?.trackPointCount ?? 0;
  for (let index = start; index < start + pointCount; index++) {
    await tracks.appendPoint(jobId, buildTrackPoint(index), {
      distanceWorkedM: index / 2,
      areaHa: index / 1000,
      avgErrorCm: 1.5,
      durationMs: index * 300,
    });
  }
}
