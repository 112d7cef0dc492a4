import type { StoreApi } from 'zustand/vanilla';
import type { ReplicaStatus } from '../database/replica/Replica';

/** `backend`: no usable response. `session`: sign-in has expired. `device`: a local error, such as full storage. */
export type SyncFailure = 'backend' | 'session' | 'device';

export interface SyncState extends ReplicaStatus {
  isConnected: boolean;
  isSyncing: boolean;
  /** Why the last cycle failed, or null when it succeeded. */
  failure: SyncFailure | null;
  /** Records with changes that the backend lacks, whether waiting or rejected. */
  unsentCount: number;
}

export interface SyncService {
  store: Omit<StoreApi<SyncState>, 'setState'>;
  /** Pulls and uploads now. It never rejects: a failure is reported in `store`. */
  synchronize(): Promise<void>;
  /**
   * Fetches what this device lacks of the snapshot and track of up to
   * `MAX_CONTENT_JOB_COUNT` jobs, with no request when it lacks nothing.
   * Rejects with an `ApiError` when that fails.
   */
  downloadJobs(...jobIds: string[]): Promise<void>;
  retryRejectedEntries(): Promise<void>;
  dismissConflict(id: string): Promise<void>;
  /** Cancels requests and timers. Unsent changes stay in the outbox. */
  dispose(): void;
}
