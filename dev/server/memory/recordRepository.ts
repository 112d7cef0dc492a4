import {
  getChunkEnd,
  type RevisedSnapshot,
  type TrackChunk,
} from '@furrowline/contracts';
import type {
  RecordReader,
  RecordRepository,
  RecordWrite,
  RecordWriter,
  WriteStamp,
} from '../../../backend/src/repositories/RecordRepository';
import { createTaskQueue } from '../../../src/services/database/taskQueue';

/** The records of one account. It is structured-cloneable. */
export interface AccountRecords {
  writeLog: WriteStamp[];
  /** The latest write of each `resource/id`, in version order. */
  records: Map<string, RecordWrite>;
  snapshots: Map<string, RevisedSnapshot>;
  chunks: Map<string, TrackChunk[]>;
}

function createRecordReader(account: AccountRecords): RecordReader {
  const { writeLog, records, snapshots, chunks } = account;
  return {
    findLatestWrite: async () => writeLog.at(-1),
    findWrite: async version => writeLog[version - 1],
    findRecord: async (resource, id) =>
      records.get(`${resource}/${id}`)?.stored,
    hasRecord: async (resource, id) => records.has(`${resource}/${id}`),
    hasUniqueKey: async uniqueKey =>
      [...records.values()].some(write => write.uniqueKey === uniqueKey),
    async listChanges(resource, range) {
      const candidates = [...records.values()]
        .filter(write => write.resource === resource)
        .map(write => write.stored)
        .filter(({ version }) => version > range.sinceVersion)
        .filter(({ version }) => version <= range.untilVersion);
      let byteOffset = 0;
      const changes = candidates
        .slice(0, range.maxRecordCount)
        .filter(({ record }) => {
          const isWithinPage = byteOffset < range.targetByteCount;
          byteOffset += JSON.stringify(record).length;
          return isWithinPage;
        });
      return { changes, hasMore: changes.length < candidates.length };
    },
    findSnapshot: async jobId => snapshots.get(jobId),
    listChunks: async (jobId, from, limit) =>
      (chunks.get(jobId) ?? [])
        .filter(chunk => getChunkEnd(chunk) > from)
        .slice(0, limit),
  };
}

function createRecordWriter(account: AccountRecords): RecordWriter {
  const { writeLog, records, snapshots, chunks } = account;
  return {
    async saveRecord(write) {
      const key = `${write.resource}/${write.stored.record.id}`;
      records.delete(key);
      records.set(key, write);
      writeLog.push({ version: write.stored.version, writeId: write.writeId });
    },
    async saveSnapshot(jobId, snapshot) {
      snapshots.set(jobId, snapshot);
    },
    async insertChunks(jobId, newChunks) {
      chunks.set(jobId, [...(chunks.get(jobId) ?? []), ...newChunks]);
    },
    async deleteJobContent(jobId) {
      snapshots.delete(jobId);
      chunks.delete(jobId);
    },
  };
}

export function createRecordRepository(
  recordsByAccountId: Map<string, AccountRecords>,
): RecordRepository {
  const queue = createTaskQueue();

  function getAccountRecords(accountId: string): AccountRecords {
    const account = recordsByAccountId.get(accountId) ?? {
      writeLog: [],
      records: new Map(),
      snapshots: new Map(),
      chunks: new Map(),
    };
    recordsByAccountId.set(accountId, account);
    return account;
  }

  return {
    createReader: accountId => createRecordReader(getAccountRecords(accountId)),
    // There is no rollback: the services refuse a request before their first write.
    runTransaction: (accountId, task) =>
      queue.enqueue(() => {
        const account = getAccountRecords(accountId);
        return task({
          ...createRecordReader(account),
          ...createRecordWriter(account),
        });
      }),
  };
}
