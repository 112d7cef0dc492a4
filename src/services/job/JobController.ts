import type {
  Job,
  JobSnapshot,
  JobState,
  Route,
  Track,
} from '@furrowline/contracts';
import type { StoreApi } from 'zustand/vanilla';
import type { NavigationView } from '../../domain/guidance/navigationView';
import type { JobBlocker } from '../../domain/job/blockers';
import type { PauseCause } from '../../domain/job/jobStatus';
import type { JobMetrics } from '../database/AccountDatabase';

export type JobSelection = Pick<Job, 'machineId' | 'presetId' | 'pathId'>;

/** The job that the controller holds. Its identity changes only on loading and replanning. */
export interface ActiveJob
  extends JobSelection,
    Pick<Job, 'id' | 'fieldId' | 'machineName' | 'fieldName' | 'pathName'> {
  snapshot: JobSnapshot;
}

export interface JobTrack extends Track {
  implementWidthM: number;
}

export interface JobProgress extends JobMetrics {
  /** `areaHa` plus the coverage inherited from continued jobs. */
  coveredAreaHa: number;
  fieldAreaHa: number;
  remainingTimeMs: number;
}

/** Each attribute keeps its identity until its value changes. */
export interface JobControllerState extends NavigationView {
  /** Fraction in 0..1 while a job is being planned or opened; otherwise null. */
  loadProgress: number | null;
  job: ActiveJob | null;
  /** The job's route, shifted by the nudge as far as the field allows. It follows a nudge later than `activeSegment`. */
  route: Route | null;
  state: JobState | null;
  pauseCause: PauseCause | null;
  /** What would refuse Start or Resume now. Null while `running`. */
  blocker: JobBlocker | null;
  /** True from a tap on Start or Resume until the terminal engages or refuses. */
  isEngaging: boolean;
  /** The terminal has not confirmed Pause or Stop: the operator must take the wheel. */
  isDisengageUnconfirmed: boolean;
  /** The fix is, or was within the last seconds, worse than `fixed`. */
  isFixDegraded: boolean;
  /** A write has failed. Its data is held in memory and retried. */
  isStorageFailing: boolean;
  /** Updated with each track point. */
  progress: JobProgress | null;
}

export interface EngageOptions {
  /** Confirms the `sharedTerminal` blocker. */
  overwriteTerminalSettings?: boolean;
}

/**
 * Runs at most one job. The loading methods replace the job that is held (an
 * unfinished one stays resumable) and connect to its machine's terminal. They
 * reject while a job is `running` and when planning fails, and resolve without
 * effect when a later call supersedes them.
 */
export interface JobController {
  store: Omit<StoreApi<JobControllerState>, 'setState'>;
  /** Marks this device's `running` jobs `interrupted`, and opens the job last driven if it is unfinished. */
  restoreJob(): Promise<void>;
  /** Plans a `ready` job, which is stored only when it starts. */
  prepareJob(selection: JobSelection): Promise<void>;
  /**
   * Opens an unfinished job of this device. A finished job, or another
   * device's, becomes a new `ready` job that inherits its coverage.
   */
  continueJob(jobId: string): Promise<void>;
  /** Plans the route again for the field and machine as they are now, keeping coverage. */
  replanRoute(): Promise<void>;
  /** Cancels loading and releases the job. Has no effect while `running`. */
  closeJob(): void;
  /** Handles a tap on Start or Resume. Resolves to null once steering is engaged or the tap is cancelled. */
  start(options?: EngageOptions): Promise<JobBlocker | null>;
  pause(): void;
  /** Ends the job as `stopped`, or as `completed` when steering is off and no pass remains. */
  stop(): void;
  /** Shifts the route by `deltaM`, positive to the machine's right. */
  nudgeRoute(deltaM: number): void;
  /** Shifts the route so that the nearest pass runs under the machine. */
  moveRouteToMachine(): void;
  resetNudge(): void;
  /** Skips the pass that Resume would take or, while `running`, the next one. */
  skipPass(): void;
  /** Restricts Start and Resume to one pass, worked or not. Null restores the nearest pass. */
  selectPass(passNumber: number | null): void;
  /** Returns the tracks of the continued jobs, then the job's own up to the latest point. */
  getTracks(): JobTrack[];
  /** Pauses a running job, waits up to 2 s for the terminal to confirm, and flushes the writes. */
  dispose(): Promise<void>;
}
