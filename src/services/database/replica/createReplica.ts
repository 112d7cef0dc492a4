import {
  RESOURCES,
  type ChangesPage,
  type RecordResponse,
  type Resource,
} from '@furrowline/contracts';
import { readChunks } from '../jobContent';
import type { SqlStore, Transaction } from '../sqlStore';
import { applyRemoteRecords, removeFromOutbox } from './applyRemoteRecords';
import { resolveNameConflict } from './conflicts';
import type { RecordKey, Replica } from './Replica';
import {
  readRevisedSnapshot,
  saveMissingContents,
  sealTracks,
} from './replicaContent';
import {
  getUploadStep,
  readReplicaRecord,
  readReplicaRecords,
} from './replicaRecords';
import { readReplicaStatus } from './replicaStatus';

function saveCursor(transaction: Transaction, cursor: string | null): void {
  transaction.addStatement('UPDATE sync_state SET cursor = ?', [cursor]);
}

async function applyPage(
  transaction: Transaction,
  resource: Resource,
  { changes, cursor, nextSince }: ChangesPage,
): Promise<void> {
  await applyRemoteRecords(transaction, resource, changes);
  saveCursor(transaction, cursor);
  transaction.addStatement('REPLACE INTO pulled_versions VALUES (?, ?)', [
    resource,
    nextSince,
  ]);
}

async function applyResponse(
  transaction: Transaction,
  resource: Resource,
  response: RecordResponse,
): Promise<boolean> {
  const settledIds = await applyRemoteRecords(transaction, resource, [
    response,
  ]);
  saveCursor(transaction, response.cursor);
  // When no other write came in between, the next pull need not return this one.
  transaction.addStatement(
    'UPDATE pulled_versions SET version = ? WHERE version = ?',
    [response.version, response.version - 1],
  );
  return settledIds.length > 0;
}

function resetRemoteState(transaction: Transaction): void {
  saveCursor(transaction, null);
  transaction.addStatement('DELETE FROM pulled_versions');
  for (const resource of RESOURCES) {
    transaction.addStatement(
      `UPDATE ${resource} SET version = NULL, remote_state = NULL`,
    );
    transaction.addStatement(
      `REPLACE INTO outbox SELECT ?, id, NULL FROM ${resource}`,
      [resource],
    );
  }
}

async function settleEntry(
  transaction: Transaction,
  key: RecordKey,
): Promise<void> {
  const local = await readReplicaRecord(transaction, key);
  if (!local || !getUploadStep(key.resource, local)) {
    removeFromOutbox(transaction, key.resource, [key.id]);
  }
}

export function createReplica(store: SqlStore): Replica {
  function wrapInTransaction<Arguments extends unknown[], Result>(
    task: (
      transaction: Transaction,
      ...args: Arguments
    ) => Promise<Result> | Result,
  ): (...args: Arguments) => Promise<Result> {
    return (...args) =>
      store.runTransaction(transaction => task(transaction, ...args));
  }

  return {
    async getCursor() {
      const [state] = await store.select<{ cursor: string | null }>(
        'SELECT cursor FROM sync_state',
      );
      return state.cursor;
    },
    async getPulledVersion(resource) {
      const [row] = await store.select<{ version: number }>(
        'SELECT version FROM pulled_versions WHERE resource = ?',
        [resource],
      );
      return row?.version ?? 0;
    },
    readRecord: key => readReplicaRecord(store, key),
    readJobs: ids => readReplicaRecords(store, 'jobs', ids),
    applyPage: wrapInTransaction(applyPage),
    applyResponse: wrapInTransaction(applyResponse),
    resetRemoteState: wrapInTransaction(resetRemoteState),

    sealTracks: wrapInTransaction(sealTracks),
    async listOutbox() {
      const keys = await store.select<RecordKey>(
        'SELECT resource, record_id AS id FROM outbox WHERE rejection_code IS NULL ORDER BY rowid',
      );
      return RESOURCES.flatMap(resource =>
        keys.filter(key => key.resource === resource),
      );
    },
    settleEntry: wrapInTransaction(settleEntry),
    rejectEntry: ({ resource, id }, code) =>
      store.commitStatement(
        'UPDATE outbox SET rejection_code = ? WHERE resource = ? AND record_id = ?',
        [code, resource, id],
      ),
    requeueRejectedEntries: () =>
      store.commitStatement('UPDATE outbox SET rejection_code = NULL'),
    resolveNameConflict: wrapInTransaction(resolveNameConflict),

    readSnapshot: wrapInTransaction(readRevisedSnapshot),
    readChunks: (jobId, from, limit) => readChunks(store, jobId, from, limit),
    saveContents: wrapInTransaction(saveMissingContents),

    readStatus: () => readReplicaStatus(store),
    markSynced: wrapInTransaction(({ addStatement, timestamp }) =>
      addStatement('UPDATE sync_state SET last_synced_at = ?', [timestamp]),
    ),
    dismissConflict: id =>
      store.commitStatement('DELETE FROM sync_conflicts WHERE record_id = ?', [
        id,
      ]),
    subscribeToLocalEdits(listener) {
      store.events.on('localEdit', listener);
      return () => store.events.off('localEdit', listener);
    },
  };
}
