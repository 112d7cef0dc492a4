import type { Unsubscribe } from '../../platform/ports/common';
import type {
  LinkErrorCode,
  TerminalAdvertisement,
  TerminalLink,
} from '../../platform/ports/terminalLink';

interface ScanListener {
  onAdvertisement(advertisement: TerminalAdvertisement): void;
  onError(code: LinkErrorCode): void;
}

export interface Scanner {
  /** An error ends the scan for every listener. */
  scan: TerminalLink['scan'];
  /** Returns the device id under which `terminalId` last advertised. */
  getDeviceId(terminalId: string): string | undefined;
}

/** Shares the radio's single scan between the pairing screen and the connector. */
export function createScanner(link: TerminalLink): Scanner {
  const deviceIds = new Map<string, string>();
  const listeners = new Set<ScanListener>();
  let stopScan: Unsubscribe | null = null;

  function removeListener(listener: ScanListener): void {
    if (listeners.delete(listener) && listeners.size === 0) {
      stopScan?.();
      stopScan = null;
    }
  }

  function handleAdvertisement(advertisement: TerminalAdvertisement): void {
    deviceIds.set(advertisement.terminalId, advertisement.deviceId);
    [...listeners].forEach(listener => listener.onAdvertisement(advertisement));
  }

  function handleError(code: LinkErrorCode): void {
    const failedListeners = [...listeners];
    failedListeners.forEach(removeListener);
    failedListeners.forEach(listener => listener.onError(code));
  }

  return {
    scan(onAdvertisement, onError) {
      const listener = { onAdvertisement, onError };
      listeners.add(listener);
      stopScan ??= link.scan(handleAdvertisement, handleError);
      return () => removeListener(listener);
    },
    getDeviceId: terminalId => deviceIds.get(terminalId),
  };
}
