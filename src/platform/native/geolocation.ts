import type GeolocationLibrary from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import type { DevicePosition, Geolocation } from '../ports/device';

const TIMEOUT_MS = 15_000;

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

  return {
    // High accuracy works offline, but Android refuses it under an approximate grant.
    getCurrentPosition: () =>
      readPosition(true).catch(() => readPosition(false)),
    watchPosition(onPosition, onError) {
      const watchId = library.watchPosition(
        position => onPosition(convertPosition(position)),
        error => onError(convertError(error)),
        {
          enableHighAccuracy: true,
          timeout: TIMEOUT_MS,
          maximumAge: 0,
          distanceFilter: 0,
          interval: 1000,
        },
      );
      return () => library.clearWatch(watchId);
    },
  };
}
