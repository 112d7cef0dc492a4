import { setFaultMode } from './account';
import { expect, setDeviceState } from './fixtures';

/** Switches both the simulated phone's connectivity and its access to the backend. */
export async function setOnline(page, isConnected) {
  await setFaultMode(page, isConnected ? 'none' : 'offline');
  await setDeviceState(page, { isConnected });
}

/** Runs one sync cycle, as a pull on a list does. */
export function synchronize(page) {
  return page.evaluate(() => window.furrowlineDev.services.sync.synchronize());
}

export function getSyncIndicator(page) {
  return page.getByRole('button', { name: /^Sync: / });
}

/** `status` is the header indicator's description, such as "Up to date". */
export function expectSyncStatus(page, status) {
  return expect(getSyncIndicator(page)).toHaveAccessibleName(`Sync: ${status}`);
}
