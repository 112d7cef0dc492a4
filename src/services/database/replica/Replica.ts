import type {
  ChangesPage,
  ContentState,
  RecordResponse,
  RecordVectors,
  Resource,
  RevisedSnapshot,
  TrackChunk,
} from '@furrowline/contracts';
import type { Unsubscribe } from '../../../platform/ports/common';
import type { ContentWrite } from '../jobContent';
import type { LocalRecord } from '../recordRows';
import type { LocalEditKind } from '../sqlStore';

export interface RecordKey {
  resource: Resource;
  id: string;
}

/** What the backend held of a record when this device last received it. */
export interface RemoteState extends ContentState {
  vectors: RecordVectors;
  isDeleted: boolean;
}

export interface ReplicaRecord extends LocalRecord, ContentState {
  /** Null when the backend is not known to hold the record. */
  remote: RemoteState | null;
}

export interface RejectedEntry extends RecordKey {
  /** The name of the record, or of a job's field. */
  name: string;
  /** The backend's error code. */
  code: string;
}

/** A machine that was renamed, or a field or path that was copied, so that both sides survive. */
export interface SyncConflict extends RecordKey {
  /** A copy holds the geometry of this device (`copiedLocal`) or of another (`copiedRemote`). */
  kind: 'renamed' | 'copiedLocal' | 'copiedRemote';
  originalName: string;
  newName: string;
}

export interface ReplicaStatus {
  /** Records with changes that wait for upload, not counting rejected ones. */
  waitingCounts: Partial<Record<Resource, number>>;
  rejectedEntries: RejectedEntry[];
  conflicts: SyncConflict[];
  lastSyncedAt: string | null;
}

export interface Replica {
  /** Returns the cursor of the latest backend write that this device has received. */
  getCursor(): Promise<string | null>;
  /** Returns the version up to which every change of `resource` has been applied. */
  getPulledVersion(resource: Resource): Promise<number>;
  readRecord(key: RecordKey): Promise<ReplicaRecord | null>;
  readJobs(ids: string[]): Promise<ReplicaRecord[]>;
  applyPage(resource: Resource, page: ChangesPage): Promise<void>;
  /** Resolves to whether the backend now holds all that this device does of the record. */
  applyResponse(resource: Resource, response: RecordResponse): Promise<boolean>;
  /** Forgets what the backend holds, and queues every record for upload. */
  resetRemoteState(): Promise<void>;

  /** Seals the latest points of every job, which queues them for upload. */
  sealTracks(): Promise<void>;
  /** Returns the entries that are not rejected, each after those that it may refer to. */
  listOutbox(): Promise<RecordKey[]>;
  /** Removes the entry unless its record has unsent changes. */
  settleEntry(key: RecordKey): Promise<void>;
  rejectEntry(key: RecordKey, code: string): Promise<void>;
  requeueRejectedEntries(): Promise<void>;
  /**
   * Answers the backend's refusal of a machine's name. When another machine on
   * this device has that name, it renames the machine and returns null.
   * Otherwise the name's holder has a rename of its own to upload, and the
   * result is the record to upload in the meantime.
   */
  resolveNameConflict(machineId: string): Promise<ReplicaRecord | null>;

  readSnapshot(jobId: string): Promise<RevisedSnapshot | null>;
  readChunks(jobId: string, from: number, limit: number): Promise<TrackChunk[]>;
  saveContents(downloads: ContentWrite[]): Promise<void>;

  readStatus(): Promise<ReplicaStatus>;
  markSynced(): Promise<void>;
  dismissConflict(id: string): Promise<void>;
  /** Of a job's unsealed points, only the first is reported. */
  subscribeToLocalEdits(listener: (kind: LocalEditKind) => void): Unsubscribe;
}
