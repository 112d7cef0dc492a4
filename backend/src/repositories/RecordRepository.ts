import type {
  AccountRecord,
  RemoteRecord,
  Resource,
  RevisedSnapshot,
  TrackChunk,
} from '@furrowline/contracts';

/** An entry of an account's write log. Versions are consecutive from 1. */
export interface WriteStamp {
  version: number;
  writeId: string;
}

export interface StoredRecord extends RemoteRecord {
  record: AccountRecord;
}

export interface RecordWrite {
  resource: Resource;
  stored: StoredRecord;
  /** Logged under `stored.version`. */
  writeId: string;
  /** A value that no other record of the account holds. */
  uniqueKey: string | null;
}

export interface ChangesRange {
  /** Exclusive. */
  sinceVersion: number;
  /** Inclusive. */
  untilVersion: number;
  maxRecordCount: number;
  /** The page ends with the record that takes its JSON past this size. */
  targetByteCount: number;
}

/** Reads the data of one account. */
export interface RecordReader {
  findLatestWrite(): Promise<WriteStamp | undefined>;
  findWrite(version: number): Promise<WriteStamp | undefined>;
  findRecord(resource: Resource, id: string): Promise<StoredRecord | undefined>;
  hasRecord(resource: Resource, id: string): Promise<boolean>;
  hasUniqueKey(uniqueKey: string): Promise<boolean>;
  /** Returns records and tombstones in version order. */
  listChanges(
    resource: Resource,
    range: ChangesRange,
  ): Promise<{ changes: StoredRecord[]; hasMore: boolean }>;
  findSnapshot(jobId: string): Promise<RevisedSnapshot | undefined>;
  /** Returns at most `limit` chunks, starting with the one that holds sequence number `from`. */
  listChunks(jobId: string, from: number, limit: number): Promise<TrackChunk[]>;
}

export interface RecordWriter {
  saveRecord(write: RecordWrite): Promise<void>;
  saveSnapshot(jobId: string, snapshot: RevisedSnapshot): Promise<void>;
  insertChunks(jobId: string, chunks: TrackChunk[]): Promise<void>;
  deleteJobContent(jobId: string): Promise<void>;
}

export type RecordTransaction = RecordReader & RecordWriter;

/** Storage of each account's machines, fields, paths, jobs and tracks. */
export interface RecordRepository {
  createReader(accountId: string): RecordReader;
  /** Runs `task` under the account's write lock. */
  runTransaction<T>(
    accountId: string,
    task: (transaction: RecordTransaction) => Promise<T>,
  ): Promise<T>;
}
