import type { LatLon } from '@furrowline/contracts';
import { computeImplementEdge } from '../../domain/boundary/recordedEdge';
import type { Unsubscribe } from '../../platform/ports/common';
import type { Geolocation } from '../../platform/ports/device';
import type {
  TerminalService,
  TerminalState,
} from '../terminal/TerminalService';
import { isSteerableFix } from '../terminal/terminalStatus';
import type { PositionSource } from './recordingStorage';

/** A less accurate device position comes from the network, not from satellites. */
const MAX_DEVICE_ACCURACY_M = 15;

export const SAMPLING_BY_SOURCE = {
  device: { minStepM: 1, maxStepM: 10, toleranceM: 0.5 },
  terminal: { minStepM: 0.4, maxStepM: 3, toleranceM: 0.05 },
} satisfies Record<PositionSource['kind'], object>;

export interface PositionSample {
  position: LatLon;
  isRtkFixed: boolean;
}

export interface PositionProviders {
  geolocation: Pick<Geolocation, 'watchPosition'>;
  terminal: Pick<TerminalService, 'store'>;
}

/** Reports each position of `source`, and null whenever it has no usable one. */
export function subscribeToSamples(
  { geolocation, terminal }: PositionProviders,
  source: PositionSource,
  onSample: (sample: PositionSample | null) => void,
): Unsubscribe {
  if (source.kind === 'device') {
    return geolocation.watchPosition(
      ({ lat, lon, accuracyM }) =>
        onSample(
          accuracyM <= MAX_DEVICE_ACCURACY_M
            ? { position: { lat, lon }, isRtkFixed: false }
            : null,
        ),
      () => onSample(null),
    );
  }
  const { terminalId, side, implementWidthM } = source;
  function reportStatus({ status }: TerminalState): void {
    onSample(
      status?.terminalId === terminalId && isSteerableFix(status.fix)
        ? {
            position: computeImplementEdge(status, side, implementWidthM),
            isRtkFixed: status.fix === 'fixed',
          }
        : null,
    );
  }
  reportStatus(terminal.store.getState());
  return terminal.store.subscribe(reportStatus);
}
