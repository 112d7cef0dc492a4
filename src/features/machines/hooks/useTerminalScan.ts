import { useEffect, useState } from 'react';
import type {
  LinkErrorCode,
  TerminalAdvertisement,
} from '../../../platform/ports/terminalLink';
import type { Unsubscribe } from '../../../platform/ports/common';
import { useServices } from '../../../shared/context/services';
import { useBluetoothPermission } from '../../../shared/machines/useBluetoothPermission';

/** Smaller changes of signal strength are noise, and cause no render. */
const RSSI_HYSTERESIS_DB = 6;

interface TerminalScan {
  /** In order of discovery, so that no row moves under the user's finger. */
  advertisements: TerminalAdvertisement[];
  problem: LinkErrorCode | null;
  restartScan: () => void;
}

function mergeAdvertisement(
  advertisements: TerminalAdvertisement[],
  latest: TerminalAdvertisement,
): TerminalAdvertisement[] {
  const known = advertisements.find(
    ({ terminalId }) => terminalId === latest.terminalId,
  );
  if (!known) {
    return [...advertisements, latest];
  }
  return Math.abs(known.rssiDbm - latest.rssiDbm) >= RSSI_HYSTERESIS_DB
    ? advertisements.map(item => (item === known ? latest : item))
    : advertisements;
}

/** Asks for the Bluetooth permission, and scans while the caller is mounted. */
export function useTerminalScan(): TerminalScan {
  const { terminal } = useServices();
  const { isDenied, requestPermission } = useBluetoothPermission();
  const [advertisements, setAdvertisements] = useState<TerminalAdvertisement[]>(
    [],
  );
  const [scanError, setScanError] = useState<LinkErrorCode | null>(null);
  const problem = isDenied ? 'bluetoothDenied' : scanError;

  useEffect(() => {
    if (problem) {
      return;
    }
    let isMounted = true;
    let stopScan: Unsubscribe | undefined;
    void requestPermission().then(isGranted => {
      if (isGranted && isMounted) {
        stopScan = terminal.scan(
          latest =>
            setAdvertisements(known => mergeAdvertisement(known, latest)),
          setScanError,
        );
      }
    });
    return () => {
      isMounted = false;
      stopScan?.();
    };
  }, [problem, requestPermission, terminal]);

  return {
    advertisements,
    problem,
    restartScan: () => (isDenied ? requestPermission() : setScanError(null)),
  };
}
