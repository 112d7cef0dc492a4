import type { StoreApi } from 'zustand/vanilla';

export interface BatteryState {
  /** Whole percent, or null while unknown. */
  levelPercent: number | null;
  /** At or below 20%: the full-width alarm is shown. */
  isLow: boolean;
  /** At or below 5%: a job pauses, and cannot start. */
  isCritical: boolean;
}

export interface BatteryMonitor {
  store: Omit<StoreApi<BatteryState>, 'setState'>;
  dispose(): void;
}
