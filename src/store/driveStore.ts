import type { LatLon } from '@furrowline/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  BatteryMonitor,
  BatteryState,
} from '../services/battery/BatteryMonitor';
import type {
  JobController,
  JobControllerState,
} from '../services/job/JobController';
import type { TerminalService } from '../services/terminal/TerminalService';
import type { TerminalStatus } from '../services/terminal/terminalStatus';

/** Below the 100 ms status interval, so that only a burst of statuses is coalesced. */
const MIN_PUBLISH_INTERVAL_MS = 80;

export interface MachinePose extends LatLon {
  headingDeg: number;
}

export interface DriveState extends JobControllerState {
  /** Null unless the terminal is connected. */
  status: TerminalStatus | null;
  /** The current terminal's last known pose. It outlives the link and the fix. */
  pose: MachinePose | null;
  battery: BatteryState;
}

export interface DriveStore {
  store: Omit<StoreApi<DriveState>, 'setState'>;
  dispose(): void;
}

interface DriveStoreDependencies {
  jobController: Pick<JobController, 'store'>;
  terminal: Pick<TerminalService, 'store'>;
  batteryMonitor: Pick<BatteryMonitor, 'store'>;
}

/** Attributes that change with every status. Any other change is published at once. */
const STREAMED_KEYS: readonly string[] = [
  'status',
  'pose',
  'guidance',
  'progress',
] satisfies (keyof DriveState)[];

function hasDiscreteChange(previous: DriveState, next: DriveState): boolean {
  return (Object.keys(next) as (keyof DriveState)[]).some(
    key => previous[key] !== next[key] && !STREAMED_KEYS.includes(key),
  );
}

/** Joins the job, terminal and battery state for the screens, at a rate that they can render. */
export function createDriveStore({
  jobController,
  terminal,
  batteryMonitor,
}: DriveStoreDependencies): DriveStore {
  let positionStatus: TerminalStatus | null = null;
  // A display rate is real time, so this timer does not use the `Clock` port.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDirty = false;

  function readState(): DriveState {
    const { terminalId, status } = terminal.store.getState();
    if (status && status.fix !== 'none') {
      positionStatus = status;
    } else if (positionStatus?.terminalId !== terminalId) {
      positionStatus = null;
    }
    return {
      ...jobController.store.getState(),
      status,
      pose: positionStatus,
      battery: batteryMonitor.store.getState(),
    };
  }

  const store = createStore(readState);

  function publishStreamedState(): void {
    timer = undefined;
    if (isDirty) {
      isDirty = false;
      timer = setTimeout(publishStreamedState, MIN_PUBLISH_INTERVAL_MS);
      store.setState(readState());
    }
  }

  function handleChange(): void {
    const state = readState();
    isDirty = !hasDiscreteChange(store.getState(), state);
    if (isDirty) {
      // Deferred, so that a status and the guidance derived from it render together.
      timer ??= setTimeout(publishStreamedState, 0);
    } else {
      store.setState(state);
    }
  }

  const subscriptions = [jobController, terminal, batteryMonitor].map(service =>
    service.store.subscribe(handleChange),
  );
  return {
    store,
    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(timer);
    },
  };
}
