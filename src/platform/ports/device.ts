import type { LatLon } from '@furrowline/contracts';
import type { Unsubscribe } from './common';

export interface Battery {
  /**
   * Reports the current level, then each change. The level is the system's
   * float32 in 0..1 (20% is 0.20000000298), or null when it is unknown.
   */
  subscribe(listener: (level: number | null) => void): Unsubscribe;
}

export interface NotificationContent {
  title: string;
  body: string;
  /** Name of the notification category in Android's settings. */
  channelName: string;
}

export interface Notifications {
  showNotification(content: NotificationContent): Promise<void>;
  /** Keeps the process and its timers running in the background until stopped. */
  startForegroundService(content: NotificationContent): Promise<void>;
  stopForegroundService(): Promise<void>;
}

export type SoundName = 'alarm' | 'cue';

export interface Sound {
  /** Plays once, in silent mode too, and vibrates. */
  playSound(name: SoundName): void;
}

export interface KeepAwake {
  /** Keeps the screen on until every acquisition is released. */
  acquire(): Unsubscribe;
}

export type PermissionName = 'bluetooth' | 'location' | 'notifications';

export interface Permissions {
  /** True on Android 11 and older, where `bluetooth` stands for the location permission. */
  isLocationRequiredForBluetooth: boolean;
  /** Resolves to whether `name` is granted, without prompting. */
  checkPermission(name: PermissionName): Promise<boolean>;
  /** Prompts where the system allows it, and resolves to whether `name` is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface DevicePosition extends LatLon {
  accuracyM: number;
}

/** Callers request the `location` permission first. */
export interface Geolocation {
  getCurrentPosition(): Promise<DevicePosition>;
  watchPosition(
    onPosition: (position: DevicePosition) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
}

export interface Connectivity {
  /** Reports the current state, then each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface UrlOpener {
  /** Rejects when the scheme of `url` is not allowed or no app handles it. */
  openUrl(url: string): Promise<void>;
}

export interface CrashReporter {
  captureError(error: unknown): void;
  addJobBreadcrumb(transition: {
    from: string;
    to: string;
    cause: string | null;
  }): void;
}
