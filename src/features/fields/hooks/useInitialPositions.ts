import type { Field, LatLon } from '@furrowline/contracts';
import { useState } from 'react';
import type { Tractor } from '../../../shared/fields/useTractor';

function useFirstPosition(position: LatLon | null): LatLon[] | undefined {
  const [positions, setPositions] = useState<LatLon[]>();
  if (position && !positions) {
    setPositions([position]);
  }
  return positions;
}

/** Returns what an empty editor shows: the tractor, else the device, else the last field. */
export function useInitialPositions(
  tractor: Tractor,
  devicePosition: LatLon | null,
  lastField: Field | undefined,
): LatLon[] | undefined {
  // Reads the terminal's store while rendering.
  'use no memo';
  const tractorPositions = useFirstPosition(tractor.getStatus());
  const devicePositions = useFirstPosition(devicePosition);
  return tractorPositions ?? devicePositions ?? lastField?.boundary;
}
