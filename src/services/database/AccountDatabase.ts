import type {
  BaseRecord,
  Field,
  Job,
  JobSnapshot,
  LatLon,
  Machine,
  Path,
  Resource,
  Track,
  TrackChunk,
  TrackPoint,
} from '@furrowline/contracts';
import type { Unsubscribe } from '../../platform/ports/common';
import type { Replica } from './replica/Replica';

export type TableName = Resource;
/** Stored values that are not records: snapshots and tracks by job id, and local values by key. */
export type ValueTableName = 'snapshots' | 'tracks' | 'localValues';

/** A record before it is stored. The repository generates `id` when it is absent. */
export type NewRecord<T> = Omit<T, keyof BaseRecord> & { id?: string };
export type RecordChanges<T> = Partial<Omit<T, keyof BaseRecord>>;

/** Each write commits together with its outbox entry. */
export interface RecordRepository<T> {
  /** Returns the records that have no tombstone, oldest first. */
  list(): Promise<T[]>;
  /** Returns the record even when it has a tombstone. */
  get(id: string): Promise<T | null>;
  create(record: NewRecord<T>): Promise<T>;
  /**
   * An editor passes `baseRecord`, the record that it opened with. A geometry
   * pulled since then is kept as a copy when `changes` replace it.
   */
  update(id: string, changes: RecordChanges<T>, baseRecord?: T): Promise<T>;
  /** Writes a tombstone. Deleting a field deletes its paths; nothing cascades to jobs. */
  delete(id: string): Promise<void>;
}

export interface PathRepository extends RecordRepository<Path> {
  listByField(fieldId: string): Promise<Path[]>;
  /** Returns the number of paths by field id. */
  countByField(): Promise<Record<string, number>>;
}

export interface JobFilter {
  machineId?: string;
  fieldId?: string;
  /** Inclusive ISO timestamp. */
  startedFrom?: string;
  /** Exclusive ISO timestamp. */
  startedBefore?: string;
}

export interface JobTotals {
  jobCount: number;
  areaHa: number;
  distanceWorkedM: number;
  durationMs: number;
}

export interface EncodedJobContent {
  /** A large snapshot is left out: read it with `getSnapshot`. */
  snapshot?: JobSnapshot;
  chunks: Pick<TrackChunk, 'pointCount' | 'bytes'>[];
}

export interface JobWithContent {
  job: Job;
  snapshot: JobSnapshot;
  track: Track;
}

export interface JobRepository
  extends Pick<RecordRepository<Job>, 'get' | 'update' | 'delete'> {
  create(job: NewRecord<Job>, snapshot: JobSnapshot): Promise<Job>;
  /** Returns matching jobs, newest first. */
  list(
    filter?: JobFilter,
    page?: { offset: number; limit: number },
  ): Promise<Job[]>;
  getTotals(filter?: JobFilter): Promise<JobTotals>;
  /** Returns the Unix time, in ms, at which the latest job started, by field id. */
  getLatestStartByField(): Promise<Record<string, number>>;
  /** Returns the `running`, `paused` and `interrupted` jobs of every device, newest first. */
  listUnfinished(): Promise<Job[]>;
  /** Returns null when the snapshot has not been downloaded to this device. */
  getSnapshot(jobId: string): Promise<JobSnapshot | null>;
  /** Returns what this device holds of each job, in the order of `jobIds`. */
  readContents(jobIds: string[]): Promise<EncodedJobContent[]>;
  replaceSnapshot(jobId: string, snapshot: JobSnapshot): Promise<void>;
  /** Returns the number of points that this device or the backend holds, by job id. */
  getStoredPointCounts(): Promise<Map<string, number>>;
  /** Adds to a stored job the points, snapshot and progress of `content` that it lacks. */
  extendTrack(content: JobWithContent): Promise<void>;
}

export type JobMetrics = Pick<
  Job,
  'distanceWorkedM' | 'areaHa' | 'avgErrorCm' | 'durationMs'
>;

export interface TrackRepository {
  /**
   * Commits `point` with the job's `metrics` and `trackPointCount` in a
   * transaction of its own, ahead of other queued writes. Emits no change event.
   */
  appendPoint(
    jobId: string,
    point: TrackPoint,
    metrics: JobMetrics,
  ): Promise<void>;
  /** Returns the points that this device holds. */
  readTrack(jobId: string): Promise<Track>;
}

/** Values that belong to this device and account, and are never synchronised. */
export interface LocalValueRepository {
  getJson<T>(key: string): Promise<T | null>;
  setJson(key: string, value: unknown): Promise<void>;
  getBytes(key: string): Promise<Uint8Array | null>;
  setBytes(key: string, value: Uint8Array): Promise<void>;
  deleteByPrefix(keyPrefix: string): Promise<void>;
}

/** Points of a boundary or path recording in progress, each committed on arrival. */
export interface RecordingRepository {
  appendPoint(recordingKey: string, point: LatLon): Promise<void>;
  readPoints(recordingKey: string): Promise<LatLon[]>;
  /** `keyPattern` is a key, in which `*` matches any text. */
  delete(keyPattern: string): Promise<void>;
}

/** Disk space that is set aside for the last writes of a job when storage runs out. */
export interface StorageReserve {
  /** Rejects when storage has no room for the reserve. */
  allocate(): Promise<void>;
  /** Frees the reserve, and runs `write` in its space. */
  releaseFor(write: () => Promise<unknown>): Promise<void>;
}

export interface RecordBatch {
  machines?: Machine[];
  fields?: Field[];
  paths?: Path[];
  jobs?: JobWithContent[];
}

export interface InsertOptions {
  /** Leaves the version vectors empty, so that any other version of a record supersedes this one. */
  isRestored?: boolean;
}

export interface AccountDatabase {
  /** `create` and `update` reject with `DuplicateMachineNameError`. */
  machines: RecordRepository<Machine>;
  fields: RecordRepository<Field>;
  paths: PathRepository;
  jobs: JobRepository;
  tracks: TrackRepository;
  localValues: LocalValueRepository;
  recordings: RecordingRepository;
  storageReserve: StorageReserve;
  /** The sync service's access to this database. */
  replica: Replica;
  /** Returns the id of every record and tombstone of `table`. */
  listIds(table: TableName): Promise<string[]>;
  /** Stores every record of `batch` in one transaction, or none. */
  insertBatch(batch: RecordBatch, options?: InsertOptions): Promise<void>;
  /** Reports each committed change, whether local or pulled from the backend. */
  subscribe(
    listener: (table: TableName, ids: Set<string>) => void,
  ): Unsubscribe;
  /** Reports each committed write of a value. Deletions and recorded track points are not reported. */
  subscribeToValues(
    listener: (table: ValueTableName, key: string) => void,
  ): Unsubscribe;
  close(): Promise<void>;
}
