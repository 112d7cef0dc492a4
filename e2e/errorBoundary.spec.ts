import { expectJobState, startFarmJob } from './support/drive';
import {
  expect,
  getButton,
  getDeviceEvents,
  getText,
  openTab,
  setPreferences,
  test,
} from './support/fixtures';
import { callTerminal } from './support/machines';

test('a rendering error ends steering, is reported, and can be retried', async ({
  page,
}) => {
  await startFarmJob(page);
  // The formatter throws on an unknown unit.
  await setPreferences(page, { areaUnit: 'unknown' });
  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Take the wheel');
  await expect.poll(() => callTerminal(page, 'isEngaged')).toBe(false);
  expect(await getDeviceEvents(page, 'sound')).toContain('alarm');
  expect(await getDeviceEvents(page, 'error')).not.toEqual([]);

  await setPreferences(page, { areaUnit: 'hectare' });
  await getButton(page, 'Try again').click();
  await openTab(page, 'Drive');
  await expectJobState(page, 'Paused');
});
