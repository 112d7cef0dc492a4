import {
  buildField,
  buildJob,
  buildJobSnapshot,
  buildPath,
  buildTrack,
} from '../dev/testing/records';
import { setSimulationSpeed } from '../dev/testing/simulatedDriver';
import { expectJobState, startFarmJob } from './support/drive';
import {
  expect,
  getButton,
  getDeviceEvents,
  getText,
  getTextbox,
  openApp,
  openTab,
  setDeviceState,
  test,
} from './support/fixtures';
import {
  addMachine,
  callTerminal,
  listMachines,
  pairTerminal,
  pressRow,
  seedMachine,
} from './support/machines';
import { seedRecords, updateRecord } from './support/seed';

function getVisibleText(page, text) {
  return getText(page, text, { exact: true }).filter({ visible: true });
}

test('acceptance 1: a fresh account shows the empty state with the Add button', async ({
  page,
}) => {
  await expect(getText(page, 'No machines yet')).toBeVisible();
  await expect(getButton(page, 'Add machine')).toBeVisible();
});

test('acceptance 2: a machine added with width 3 m shows "Not calibrated"', async ({
  page,
}) => {
  await addMachine(page, { name: 'Blue tractor', width: '3' });
  const card = page.getByRole('button', { name: 'Blue tractor' });
  await expect(card).toContainText('Not calibrated');
  await expect(card).toContainText('Connected');
  await openApp(page);
  await expect(card).toContainText('Tractor · 3 m · FL-1001');
});

test('acceptance 4: gain 1.2 is saved and synced', async ({ page }) => {
  await pressRow(page, (await seedMachine(page)).name);
  await pressRow(page, 'Vehicle control settings');
  await getTextbox(page, 'Steering gain').fill('1.2');
  // An edit that a sync stores meanwhile is shown, and survives the save.
  const [{ id, settings }] = await listMachines(page);
  await updateRecord(page, 'machines', id, {
    settings: { ...settings, maxSpeedKmh: 4 },
  });
  await expect(getTextbox(page, 'Maximum speed')).toHaveValue('4');
  await getButton(page, 'Save').click();
  await expect
    .poll(async () => (await listMachines(page))[0].settings)
    .toMatchObject({
      steeringGain: 1.2,
      maxSpeedKmh: 4,
      syncedToTerminal: true,
    });
  await expect(getVisibleText(page, 'Sent to terminal')).toBeVisible();
  expect(await callTerminal(page, 'getSnapshot')).toMatchObject({
    configuration: { steeringGain: 1.2 },
  });
});

test('acceptance 12: the jobs of a deleted machine are labelled "deleted machine"', async ({
  page,
}) => {
  const machine = await seedMachine(page);
  const field = buildField();
  const path = buildPath({ fieldId: field.id });
  const job = buildJob({
    machineId: machine.id,
    fieldId: field.id,
    pathId: path.id,
    state: 'completed',
    trackPointCount: 5,
  });
  await seedRecords(page, {
    fields: [field],
    paths: [path],
    jobs: [{ job, snapshot: buildJobSnapshot(), track: buildTrack(5) }],
  });
  await pressRow(page, machine.name);
  await expect(
    page.getByRole('button', { name: 'Work results' }),
  ).toContainText('1 job');
  await getButton(page, 'Delete machine').click();
  await getButton(page, 'Cancel').click();
  expect(await listMachines(page)).toHaveLength(1);
  await getButton(page, 'Delete machine').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No machines yet')).toBeVisible();
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: job.fieldName })).toContainText(
    'deleted machine',
  );
});

test('refused and unanswered settings are kept, marked unsynced', async ({
  page,
}) => {
  await pressRow(page, (await seedMachine(page)).name);
  await pressRow(page, 'Vehicle control settings');
  await setSimulationSpeed(page, 20);
  for (const [mode, steeringGain] of [
    ['refuse', 2],
    ['ignore', 3],
  ]) {
    await callTerminal(page, 'setCommandMode', mode);
    await getTextbox(page, 'Steering gain').fill(String(steeringGain));
    await getButton(page, 'Save').click();
    await expect
      .poll(async () => (await listMachines(page))[0].settings)
      .toMatchObject({ steeringGain, syncedToTerminal: false });
    await expect(
      getText(page, 'Terminal did not accept settings'),
    ).toBeVisible();
    await expect(getVisibleText(page, 'Not sent to terminal')).toBeVisible();
  }
  await callTerminal(page, 'setCommandMode', 'acknowledge');
  await getButton(page, 'Use recommended values').click();
  await expect(getTextbox(page, 'Steering gain')).toHaveValue('1');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Sent to terminal')).toBeVisible();
  await expect(getText(page, 'Terminal did not accept settings')).toBeHidden();
});

test('numbers are read as typed, and an error keeps the text', async ({
  page,
}) => {
  await seedMachine(page, { name: 'Blue 1' });
  await pairTerminal(page, 'FL-1002');
  const typedValues = {
    Name: 'ｂｌｕｅ １',
    'Implement width': '1,000',
    'Rear axle to front': '2,4',
    'Right (X)': '－０．１５',
    'Height (Z)': ' 2.75 ',
  };
  for (const [label, text] of Object.entries(typedValues)) {
    await getTextbox(page, label).fill(text);
  }
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Enter a number from 0.6 to 40 m')).toBeVisible();
  for (const [label, text] of Object.entries(typedValues)) {
    await expect(getTextbox(page, label)).toHaveValue(text);
  }
  await getTextbox(page, 'Implement width').fill('２．４');
  await getButton(page, 'Save').click();
  await expect(
    getText(page, 'Another machine already has this name'),
  ).toBeVisible();
  await getTextbox(page, 'Name').fill('Blue 2');
  await getButton(page, 'Save').click();
  await expect
    .poll(async () =>
      (await listMachines(page)).find(({ name }) => name === 'Blue 2'),
    )
    .toMatchObject({
      implementWidthM: 2.4,
      frontOverhangM: 2.4,
      antennaOffsetXM: -0.15,
      antennaOffsetZM: 2.75,
    });
});

test('denied Bluetooth blocks pairing, and a new terminal needs its button', async ({
  page,
}) => {
  const setBluetoothPermission = bluetooth =>
    setDeviceState(page, {
      permissions: { bluetooth, location: true, notifications: true },
    });
  await setBluetoothPermission(false);
  await getButton(page, 'Add machine').click();
  await expect(getText(page, 'Bluetooth is not allowed')).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect(await getDeviceEvents(page, 'settings')).toHaveLength(1);

  await getButton(page, 'Back').click();
  await page.evaluate(() => {
    window.furrowlineDev.app.platform.permissions.isLocationRequiredForBluetooth =
      true;
  });
  await getButton(page, 'Add machine').click();
  await expect(getText(page, 'Android 11 and older')).toBeVisible();

  await setBluetoothPermission(true);
  await getButton(page, 'Try again').click();
  await pressRow(page, 'FL-1003');
  await expect(getText(page, 'Press the pairing button')).toBeVisible();
  await callTerminal(page, 'pressBondingButton');
  await expect(getButton(page, 'Use this terminal')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect.poll(() => callTerminal(page, 'isConnected')).toBe(false);
});

test('a work preset is added, edited and deleted', async ({ page }) => {
  await pressRow(page, (await seedMachine(page)).name);
  await getButton(page, 'Add work preset').click();
  await page.getByRole('radio', { name: 'Puddling' }).click();
  await getTextbox(page, 'Overlap').fill('0.6');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Enter a number from 0 to 0.5 m')).toBeVisible();
  await getTextbox(page, 'Overlap').fill('0.15');
  await expect(page.getByTestId('pass-spacing')).toHaveText('2.25 m');
  await getButton(page, 'Save').click();
  await pressRow(page, 'Puddling');
  await getTextbox(page, 'Implement width').fill('4');
  const [{ id, presets }] = await listMachines(page);
  expect(presets).toMatchObject([{ overlapM: 0.15 }]);
  await updateRecord(page, 'machines', id, {
    presets: [{ ...presets[0], overlapM: 0.25 }],
  });
  await expect(page.getByTestId('pass-spacing')).toHaveText('3.75 m');
  await getButton(page, 'Save').click();
  await pressRow(page, 'Width 4 m · spacing 3.75 m');
  await getButton(page, 'Delete work preset').click();
  await getButton(page, 'Delete').click();
  await expect
    .poll(async () => (await listMachines(page))[0].presets)
    .toEqual([]);
});

test('a machine under a running job cannot be deleted or reconfigured', async ({
  page,
}) => {
  await startFarmJob(page, { lengthM: 400 });
  await expectJobState(page, 'Running');
  await openTab(page, 'Machines');
  await pressRow(page, 'FL-1001');
  await expect(getButton(page, 'Delete machine')).toBeDisabled();
  await expect(getButton(page, 'Disconnect')).toBeDisabled();
  for (const title of ['Vehicle control settings', 'Edit machine']) {
    await pressRow(page, title);
    await expect(getButton(page, 'Save')).toBeDisabled();
    await getButton(page, 'Back').click();
  }
  await callTerminal(page, 'takeWheel');
  await expect(getButton(page, 'Delete machine')).toBeEnabled();
});
