import { TERMINAL_DEFINITIONS } from '../dev/simulator/terminalDefinitions';
import { driveCalibration } from '../dev/testing/simulatedDriver';
import {
  expect,
  getButton,
  getText,
  getTextbox,
  openApp,
  TABLET_VIEWPORT,
  test,
} from './support/fixtures';
import {
  addMachine,
  callTerminal,
  listMachines,
  pressRow,
} from './support/machines';

test.use({ viewport: TABLET_VIEWPORT });

test('the wizard finds the hidden biases, and moving the antenna clears them', async ({
  page,
}) => {
  await addMachine(page, { name: 'Blue tractor', width: '3' });
  await pressRow(page, 'Blue tractor');
  await callTerminal(page, 'setFix', 'float');
  await getButton(page, 'Calibrate').click();
  await expect(getText(page, 'Measuring needs RTK fixed')).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();
  await callTerminal(page, 'setFix', 'fixed');
  await expect(page.getByTestId('live-wheel-angle')).toContainText('°');
  await driveCalibration(page);
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('live-wheel-angle')).toBeHidden();

  const pose = await callTerminal(page, 'getPose');
  await openApp(page);
  await pressRow(page, 'Blue tractor');
  const [machine] = await listMachines(page);
  const snapshot = await callTerminal(page, 'getSnapshot');
  expect(machine).toMatchObject({
    calibrated: true,
    settings: { syncedToTerminal: true },
  });
  expect(snapshot.pose.lat).toBeCloseTo(pose.lat, 8);
  for (const [name, expectedDeg] of Object.entries(
    TERMINAL_DEFINITIONS[0].biases,
  )) {
    expect(Math.abs(machine.calibration[name] - expectedDeg)).toBeLessThan(0.2);
    expect(snapshot.configuration[name]).toBe(machine.calibration[name]);
  }

  await pressRow(page, 'Edit machine');
  await getTextbox(page, 'Right (X)').fill('0.2');
  await getButton(page, 'Save').click();
  await getButton(page, 'Clear and save').click();
  await expect(getButton(page, 'Calibrate')).toBeVisible();
  expect(await listMachines(page)).toMatchObject([
    { calibrated: false, antennaOffsetXM: 0.2 },
  ]);
});
