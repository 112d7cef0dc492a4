/** Removes a listener or cancels a timer. Calling it again has no effect. */
export type Unsubscribe = () => void;

export interface Clock {
  /** Unix time, for timestamps only. */
  getWallTimeMs(): number;
  /** Monotonic time, for timeouts and durations. */
  getMonotonicTimeMs(): number;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
