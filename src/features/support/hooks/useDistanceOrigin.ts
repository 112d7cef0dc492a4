import type { LatLon } from '@furrowline/contracts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Platform } from '../../../platform/Platform';
import { usePlatform } from '../../../shared/context/platform';
import {
  useServices,
  type AccountServices,
} from '../../../shared/context/services';

export interface DistanceOrigin {
  source: 'device' | 'terminal' | 'field';
  position: LatLon;
}

async function findDeviceOrigin({
  permissions,
  geolocation,
}: Platform): Promise<DistanceOrigin | null> {
  return (await permissions.checkPermission('location'))
    ? { source: 'device', position: await geolocation.getCurrentPosition() }
    : null;
}

/** The terminal's position, else the field last worked, else the field last added. */
async function findFarmOrigin({
  terminal,
  database,
}: AccountServices): Promise<DistanceOrigin | null> {
  const { status } = terminal.store.getState();
  if (status && status.fix !== 'none') {
    return { source: 'terminal', position: status };
  }
  const [job] = await database.jobs.list({}, { offset: 0, limit: 1 });
  const field =
    (job && (await database.fields.get(job.fieldId))) ??
    (await database.fields.list()).pop();
  return field ? { source: 'field', position: field.boundary[0] } : null;
}

/**
 * Finds the position that dealers are measured from, each time the screen gains
 * focus. A device fix can take seconds, so the farm's position is used until then.
 */
export function useDistanceOrigin(): {
  /** Undefined until the first lookup ends. */
  origin: DistanceOrigin | null | undefined;
  /** Resolves to whether the device gave a position. */
  locateDevice: () => Promise<boolean>;
} {
  const platform = usePlatform();
  const services = useServices();
  const [deviceOrigin, setDeviceOrigin] = useState<DistanceOrigin | null>(null);
  const [farmOrigin, setFarmOrigin] = useState<DistanceOrigin | null>();

  const locateDevice = useCallback(async () => {
    const origin = await findDeviceOrigin(platform).catch(() => null);
    setDeviceOrigin(origin);
    return origin !== null;
  }, [platform]);

  useFocusEffect(
    useCallback(() => {
      void locateDevice();
      findFarmOrigin(services).then(setFarmOrigin, () => setFarmOrigin(null));
    }, [locateDevice, services]),
  );

  return { origin: deviceOrigin ?? farmOrigin, locateDevice };
}
