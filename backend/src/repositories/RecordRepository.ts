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

/** Stored together with a job. A job's tombstone deletes its content. */
export interface JobContent {
  snapshot?: RevisedSnapshot;
  chunks?: TrackChunk[];
}

export interface RecordWrite extends JobContent {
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
  /** Reads the record and the latest write at one instant. */
  findRecord(
    resource: Resource,
    id: string,
  ): Promise<{ stored?: StoredRecord; latestWrite?: WriteStamp }>;
  hasRecord(resource: Resource, id: string): Promise<boolean>;
  findIdByUniqueKey(uniqueKey: string): Promise<string | undefined>;
  /** Returns records and tombstones in version order. */
  listChanges(
    resource: Resource,
    range: ChangesRange,
  ): Promise<{ changes: StoredRecord[]; hasMore: boolean }>;
  findSnapshot(jobId: string): Promise<RevisedSnapshot | undefined>;
  /** Returns at most `limit` chunks, starting with the one that holds sequence number `from`. */
  listChunks(jobId: string, from: number, limit: number): Promise<TrackChunk[]>;
}

/** Storage of each account's machines, fields, paths, jobs and tracks. */
export interface RecordRepository {
  createReader(accountId: string): RecordReader;
  /** Stores all of `write`. Stores nothing and resolves to false when its version is taken. */
  commitWrite(accountId: string, write: RecordWrite): Promise<boolean>;
}
