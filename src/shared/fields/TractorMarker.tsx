import type { ReactElement } from 'react';
import { useTerminalStatus } from '../machines/useTerminalState';
import { VehicleMarker } from '../map';
import type { Tractor } from './useTractor';

/** Subscribes to the status by itself, so that an editor does not render at 10 Hz. */
export function TractorMarker({
  tractor,
}: {
  tractor: Tractor;
}): ReactElement | null {
  const status = useTerminalStatus(tractor.machine?.terminalId);
  return status && status.fix !== 'none' ? (
    <VehicleMarker
      position={status}
      headingDeg={status.headingDeg}
      implementWidthM={tractor.vehicle.implementWidthM}
    />
  ) : null;
}
