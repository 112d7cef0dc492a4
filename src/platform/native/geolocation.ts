import type GeolocationLibrary from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import type { DevicePosition, Geolocation } from '../ports/device';

const TIMEOUT_MS = 15_000;
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  timeout: TIMEOUT_MS,
  maximumAge: 0,
  distanceFilter: 0,
};

interface Watcher {
  onPosition(position: DevicePosition): void;
  onError(error: Error): void;
}

function convertPosition({ coords }: GeolocationResponse): DevicePosition {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
  };
}

function convertError({ code, message }: GeolocationError): Error {
  return new Error(`geolocation failed with code ${code}: ${message}`);
}

export function createGeolocation(
  library: typeof GeolocationLibrary,
): Geolocation {
  library.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });

  function readPosition(enableHighAccuracy: boolean): Promise<DevicePosition> {
    return new Promise((resolve, reject) =>
      library.getCurrentPosition(
        position => resolve(convertPosition(position)),
        error => reject(convertError(error)),
        { enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: 60_000 },
      ),
    );
  }

  const watchers = new Set<Watcher>();
  let watchId: number | null = null;

  /**
   * Watchers share one library watch, which each change restarts. The library starts
   * the receiver only for its first watch, even if that failed while location was off.
   */
  function restartWatch(): void {
    if (watchId !== null) {
      library.clearWatch(watchId);
      watchId = null;
    }
    if (watchers.size > 0) {
      watchId = library.watchPosition(
        position =>
          watchers.forEach(watcher =>
            watcher.onPosition(convertPosition(position)),
          ),
        error =>
          watchers.forEach(watcher => watcher.onError(convertError(error))),
        WATCH_OPTIONS,
      );
    }
  }

  return {
    // High accuracy works offline, but Android refuses it under an approximate grant.
    getCurrentPosition: () =>
      readPosition(true).catch(() => readPosition(false)),
    watchPosition(onPosition, onError) {
      const watcher = { onPosition, onError };
      watchers.add(watcher);
      restartWatch();
      return () => {
        if (watchers.delete(watcher)) {
          restartWatch();
        }
      };
    },
  };
}
