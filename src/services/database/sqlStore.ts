import {
  advanceVectors,
  type RecordVectors,
  type Resource,
} from '@furrowline/contracts';
import { EventEmitter } from 'eventemitter3';
import type { Clock } from '../../platform/ports/common';
import type {
  SqlConnection,
  SqlStatement,
  SqlValue,
} from '../../platform/ports/database';
import type { ValueTableName } from './AccountDatabase';
import { createTaskQueue, type TaskPriority } from './taskQueue';

export interface SqlReader {
  select<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Buffers statements until its task ends, so `select` does not see them. */
export interface Transaction extends SqlReader {
  /** The start of the transaction, as an ISO timestamp. */
  timestamp: string;
  /** Values whose subscribers are notified after the commit. */
  writtenValues: SqlStoreEvents['valueWrite'][];
  /** Set by a task that changes how data is stored, but not what a reader sees. */
  isSilent: boolean;
  /** Emits `localEdit` after the commit. `stampCreation` and `stampEdit` set it. */
  hasLocalEdit: boolean;
  addStatement(sql: string, parameters?: SqlValue[]): void;
  /** Notifies the subscribers of `resource` after the commit. */
  markChanged(resource: Resource, id: string): void;
  /** Returns the vectors of a record that this device creates. */
  stampCreation(): RecordVectors;
  /** Returns `vectors` after an edit of `groups` on this device. */
  stampEdit(
    recordId: string,
    vectors: RecordVectors,
    groups: string[],
  ): RecordVectors;
}

export type LocalEditKind = 'record' | 'trackPoint';

interface SqlStoreEvents {
  change: [resource: Resource, ids: Set<string>];
  valueWrite: [table: ValueTableName, key: string];
  /** This device has committed something that the backend lacks. */
  localEdit: [kind: LocalEditKind];
}

export interface SqlStore extends SqlReader {
  events: EventEmitter<SqlStoreEvents>;
  /** Runs `task` while nothing else writes, then commits its statements atomically. */
  runTransaction<T>(
    task: (transaction: Transaction) => Promise<T> | T,
    priority?: TaskPriority,
  ): Promise<T>;
  commitStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Closes the connection after the queued transactions. */
  close(): Promise<void>;
}

export function createSqlStore(
  connection: SqlConnection,
  clock: Clock,
  replicaId: string,
): SqlStore {
  const queue = createTaskQueue();
  const events = new EventEmitter<SqlStoreEvents>();
  let closePromise: Promise<void> | undefined;

  function select<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return connection.execute(sql, parameters) as Promise<Row[]>;
  }

  async function executeTransaction<T>(
    task: (transaction: Transaction) => Promise<T> | T,
  ): Promise<T> {
    const timeMs = clock.getWallTimeMs();
    const statements: SqlStatement[] = [];
    const changedIds = new Map<Resource, Set<string>>();
    const transaction: Transaction = {
      select,
      isSilent: false,
      hasLocalEdit: false,
      writtenValues: [],
      timestamp: new Date(timeMs).toISOString(),
      addStatement(sql, parameters = []) {
        statements.push([sql, parameters]);
      },
      markChanged(resource, id) {
        const ids = changedIds.get(resource) ?? new Set();
        changedIds.set(resource, ids.add(id));
      },
      stampCreation() {
        transaction.hasLocalEdit = true;
        return advanceVectors({}, ['id'], replicaId, timeMs);
      },
      stampEdit(recordId, vectors, groups) {
        transaction.hasLocalEdit = true;
        // A restored record lacks this replica's earlier counters, so it counts under an id of its own.
        const counterId = vectors.id
          ? replicaId
          : replicaId + recordId.slice(0, 8);
        return advanceVectors(vectors, groups, counterId, timeMs);
      },
    };
    const result = await task(transaction);
    if (statements.length === 1) {
      await connection.execute(...statements[0]);
    } else if (statements.length > 1) {
      await connection.executeBatch(statements);
    }
    if (!transaction.isSilent) {
      changedIds.forEach((ids, resource) =>
        events.emit('change', resource, ids),
      );
      transaction.writtenValues.forEach(value =>
        events.emit('valueWrite', ...value),
      );
      if (transaction.hasLocalEdit) {
        events.emit('localEdit', 'record');
      }
    }
    return result;
  }

  const runTransaction: SqlStore['runTransaction'] = (task, priority) =>
    queue.enqueue(() => executeTransaction(task), priority);

  return {
    events,
    select,
    runTransaction,
    commitStatement: (sql, parameters) =>
      runTransaction(transaction => transaction.addStatement(sql, parameters)),
    close: () => (closePromise ??= queue.enqueue(() => connection.close())),
  };
}
