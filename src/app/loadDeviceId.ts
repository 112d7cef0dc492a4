import { v4 as generateUuid } from 'uuid';
import type { LocalValueRepository } from '../services/database/AccountDatabase';

const DEVICE_ID_KEY = 'deviceId';

/** The id is stored beside the tracks, so that a device without them never owns their jobs. */
export async function loadDeviceId(
  localValues: LocalValueRepository,
): Promise<string> {
  const storedId = await localValues.getJson<string>(DEVICE_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const deviceId = generateUuid();
  await localValues.setJson(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
