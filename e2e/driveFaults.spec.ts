import { buildMachine } from '../dev/testing/records';
import { setSimulationSpeed } from '../dev/testing/simulatedDriver';
import {
  buildFarm,
  engageSteering,
  expectJobState,
  getJobValue,
  getSavedPointCount,
  moveToNextPass,
  startFarmJob,
} from './support/drive';
import { getFarmPosition } from './support/fields';
import {
  expect,
  getButton,
  getDeviceEvents,
  openTab,
  setDeviceState,
  test,
} from './support/fixtures';
import { callTerminal } from './support/machines';
import { expectMapSource } from './support/map';
import { seedRecords } from './support/seed';

test('acceptance 8: a link dropped for 5 s interrupts the job, keeps the track and offers Resume', async ({
  page,
}) => {
  await startFarmJob(page);
  await expectMapSource(page, 'track');
  const pointCount = await getSavedPointCount(page);
  await setSimulationSpeed(page, 3);
  await callTerminal(page, 'dropLink', 5000);

  await expectJobState(page, 'Interrupted');
  await expect(page.getByTestId('fault-banner')).toContainText(
    'Terminal link lost',
  );
  expect(await getSavedPointCount(page)).toBeGreaterThanOrEqual(pointCount);
  await expectMapSource(page, 'track');

  await expect(getButton(page, 'Resume')).toBeEnabled();
  await setSimulationSpeed(page, 1);
  expect(await callTerminal(page, 'isEngaged')).toBe(false);
  await engageSteering(page, 'Resume');
  await expectJobState(page, 'Running');
  await expect(page.getByTestId('fault-banner')).toBeHidden();
});

test('acceptance 9: battery at 20% raises the alarm and one notification, and points keep saving', async ({
  page,
}) => {
  await startFarmJob(page);
  await setDeviceState(page, { batteryPercent: 20 });
  const alarm = page.getByTestId('battery-banner');
  await expect(alarm).toContainText('Battery low: 20%');
  expect((await alarm.boundingBox()).width).toBe(page.viewportSize().width);

  await setDeviceState(page, { batteryPercent: 19 });
  await expect(alarm).toContainText('19%');
  const pointCount = await getSavedPointCount(page);
  await expect.poll(() => getSavedPointCount(page)).toBeGreaterThan(pointCount);
  expect(await getDeviceEvents(page, 'notification')).toHaveLength(1);
  await expectJobState(page, 'Running');

  await setDeviceState(page, { batteryPercent: 5 });
  await expectJobState(page, 'Paused');
  await expect(page.getByTestId('fault-banner')).toContainText('Battery');
});

test('a float fix warns in amber, and each fault names its cause on any tab', async ({
  page,
}) => {
  const faultBanner = page.getByTestId('fault-banner');
  await startFarmJob(page);
  await callTerminal(page, 'takeWheel');
  await expect(faultBanner).toContainText('You took the wheel');

  await engageSteering(page, 'Resume');
  await openTab(page, 'Fields');
  await callTerminal(page, 'setFix', 'float');
  await expect(page.getByTestId('fix-banner')).toBeVisible();
  expect(await callTerminal(page, 'isEngaged')).toBe(true);
  await callTerminal(page, 'setFault', 'steeringMotor');
  await expect(faultBanner).toContainText('steering motor');
});

test('denied Bluetooth blocks Start, with a link to the settings', async ({
  page,
}) => {
  await setDeviceState(page, {
    permissions: { bluetooth: false, location: true, notifications: true },
  });
  await seedRecords(page, buildFarm());
  await openTab(page, 'Drive');
  await getButton(page, 'Start').click();
  await getButton(page.getByRole('dialog'), 'Open settings').click();
  expect(await getDeviceEvents(page, 'settings')).toHaveLength(1);
  await expectJobState(page, 'Ready');
});

test('a shared terminal is confirmed before Start, and an edited field is planned again before Resume', async ({
  page,
}) => {
  const farm = buildFarm();
  const [machine] = farm.machines;
  await seedRecords(page, {
    ...farm,
    machines: [
      machine,
      buildMachine({
        name: 'Planter',
        terminalId: machine.terminalId,
        createdAt: '2026-05-01T00:00:00.000Z',
      }),
    ],
  });
  await openTab(page, 'Drive');
  await moveToNextPass(page);
  await getButton(page, 'Start').click();
  await getButton(page, 'Send and start steering').click();
  await expectMapSource(page, 'track');
  await getButton(page, 'Pause').click();

  const obstacle = [
    getFarmPosition(6, 50),
    getFarmPosition(10, 50),
    getFarmPosition(8, 55),
  ];
  await page.evaluate(
    ([id, obstacles]) =>
      window.furrowlineDev.services.database.fields.update(id, { obstacles }),
    [farm.fields[0].id, [obstacle]],
  );
  await getButton(page, 'Plan again').click();
  await expect(page.getByTestId('drive-pass')).toHaveText(/\/ (9|1\d)$/);
  await expectMapSource(page, 'track');
  await engageSteering(page, 'Resume');
  await expectJobState(page, 'Running');
});

test('closing the app while its process lives on pauses the job with an alarm', async ({
  page,
}) => {
  await startFarmJob(page);
  await expectJobState(page, 'Running');
  await page.evaluate(() => window.unmountFurrowline());

  await expect.poll(() => callTerminal(page, 'isEngaged')).toBe(false);
  expect((await callTerminal(page, 'getReport')).disengageReason).toBe(
    'command',
  );
  expect(await getJobValue(page, 'state')).toBe('paused');
  expect(await getDeviceEvents(page, 'sound')).toEqual(['alarm']);
});
