import {
  getChunkEnd,
  type RevisedSnapshot,
  type TrackChunk,
} from '@furrowline/contracts';
import type {
  RecordReader,
  RecordRepository,
  RecordWrite,
  WriteStamp,
} from '../../../backend/src/repositories/RecordRepository';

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
    findRecord: async (resource, id) => ({
      stored: records.get(`${resource}/${id}`)?.stored,
      latestWrite: writeLog.at(-1),
    }),
    hasRecord: async (resource, id) => records.has(`${resource}/${id}`),
    findIdByUniqueKey: async uniqueKey =>
      [...records.values()].find(write => write.uniqueKey === uniqueKey)?.stored
        .record.id,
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

function applyWrite(
  { writeLog, records, snapshots, chunks }: AccountRecords,
  { snapshot, chunks: newChunks, ...write }: RecordWrite,
): boolean {
  const { version, record } = write.stored;
  if (version <= writeLog.length) {
    return false;
  }
  writeLog.push({ version, writeId: write.writeId });
  const key = `${write.resource}/${record.id}`;
  records.delete(key);
  records.set(key, write);
  if (write.resource === 'jobs' && record.deletedAt !== null) {
    snapshots.delete(record.id);
    chunks.delete(record.id);
  }
  if (snapshot) {
    snapshots.set(record.id, snapshot);
  }
  if (newChunks) {
    chunks.set(record.id, [...(chunks.get(record.id) ?? []), ...newChunks]);
  }
  return true;
}

export function createRecordRepository(
  recordsByAccountId: Map<string, AccountRecords>,
): RecordRepository {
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
    commitWrite: async (accountId, write) =>
      applyWrite(getAccountRecords(accountId), write),
  };
}
