import { buildField, buildMachine, buildPath } from '../dev/testing/records';
import {
  buildFarm,
  completeJob,
  engageSteering,
  expectJobState,
  getJobValue,
  selectJob,
  startFarmJob,
} from './support/drive';
import { getFarmPosition, openField } from './support/fields';
import {
  expect,
  getButton,
  getText,
  openApp,
  openTab,
  readFigure,
  setPreferences,
  test,
} from './support/fixtures';
import { openLatestJob } from './support/history';
import { callTerminal, pressRow } from './support/machines';
import { expectMapSource, getMapCamera } from './support/map';
import { seedRecords } from './support/seed';

test('acceptance 3: Start on an uncalibrated machine prompts to calibrate', async ({
  page,
}) => {
  await seedRecords(
    page,
    buildFarm({ machine: { calibrated: false, calibration: null } }),
  );
  await openTab(page, 'Drive');
  await expectJobState(page, 'Ready');
  await getButton(page, 'Start').click();

  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Calibrate this machine first');
  expect(await callTerminal(page, 'isEngaged')).toBe(false);
  await getButton(dialog, 'Calibrate').click();
  await expect(
    page.getByRole('heading', { name: 'Calibration' }),
  ).toBeVisible();
  expect(await getJobValue(page, 'state')).toBe('ready');
});

test('Drive suggests the field that the tractor is in, and works it to the summary', async ({
  page,
}) => {
  const distantField = buildField({
    name: 'Distant paddy',
    createdAt: '2026-01-01T00:00:00.000Z',
  });
  await seedRecords(page, {
    fields: [distantField],
    paths: [buildPath({ fieldId: distantField.id })],
  });
  await seedRecords(page, buildFarm({ passCount: 2, lengthM: 18 }));
  await openTab(page, 'Drive');
  await expect(getButton(page, 'Field: North paddy')).toBeVisible();
  await expect(page.getByTestId('drive-passCount')).toHaveText('2');
  await expectMapSource(page, 'route');

  await engageSteering(page);
  await expect(page.getByTestId('drive-pass')).toHaveText(/^[12] \/ 2$/);
  await expect(page.getByTestId('cross-track-error')).toHaveText(/^\d+$/);
  await expect(page.getByTestId('cue')).toContainText('End of pass');
  await expectMapSource(page, 'track');
  await completeJob(page);

  await expect(getText(page, 'Job completed')).toBeVisible();
  await expect(page.getByTestId('drive-distance')).toHaveText(
    /^(2\d|3[01]) m$/,
  );
  await getButton(page, 'View job').click();
  await expect(getButton(page, 'Back')).toBeVisible();
});

test('a double tap on Pause leaves steering off, and a stopped job can be continued', async ({
  page,
}) => {
  await setPreferences(page, { areaUnit: 'squareMetre' });
  await startFarmJob(page);
  await expect.poll(() => readFigure(page, 'drive-area')).toBeGreaterThan(1);
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeEnabled();
  await page.mouse.down();
  await page.mouse.up();
  expect(await getJobValue(page, 'isEngaging')).toBe(false);
  expect(await getJobValue(page, 'state')).toBe('paused');

  await getButton(page, 'Stop').click();
  await expectJobState(page, 'Stopped');
  await getButton(page, 'Continue where it stopped').click();
  await expectMapSource(page, 'inherited');
  await engageSteering(page);
  await expectJobState(page, 'Running');

  await getButton(page, 'Stop').click();
  await expectJobState(page, 'Stopped');
  const summaryAreaM2 = await readFigure(page, 'drive-area');
  // "Next job" is where Start appears.
  await getButton(page, 'Next job').dblclick();
  await expect(getButton(page, 'Start')).toBeEnabled();
  expect(await getJobValue(page, 'state')).toBe('ready');

  await openLatestJob(page);
  expect(await readFigure(page, 'job-area')).toBe(summaryAreaM2);
  await expect(getButton(page, 'Continue this job')).toBeVisible();
  await pressRow(page, 'Continues an earlier job');
  await expect(getText(page, 'Continued in a later job')).toBeAttached();
  await expect(getButton(page, 'Continue this job')).toBeHidden();
});

test('a dialog covers neither Pause nor a fault', async ({ page }) => {
  const dialog = page.getByRole('dialog');
  await startFarmJob(page, { lengthM: 400 });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(dialog).toContainText('automatic steering will stop');
  await getButton(dialog, 'Pause').click();
  await expect.poll(() => callTerminal(page, 'isEngaged')).toBe(false);

  await getButton(dialog, 'Cancel').click();
  await getButton(page, 'Back').click();
  await engageSteering(page, 'Resume');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await callTerminal(page, 'takeWheel');
  await expect(dialog).toContainText('You took the wheel');
});

test('Pause is one tap away on another tab, and the job can be left for later', async ({
  page,
}) => {
  await startFarmJob(page);
  await openTab(page, 'Fields');
  await getButton(page.getByTestId('running-job-bar'), 'Pause').click();
  await expect.poll(() => callTerminal(page, 'isEngaged')).toBe(false);

  await openTab(page, 'Drive');
  await getButton(page, 'Leave this job for later').click();
  await expectJobState(page, 'Ready');
  await getButton(page, 'Unfinished jobs (1)').click();
  await page.getByRole('dialog').getByText('North paddy').click();
  await expectJobState(page, 'Paused');
});

test('a nudge to the east survives turning round and a restart', async ({
  page,
}) => {
  await startFarmJob(page);
  await getButton(page, 'Adjust').click();
  await getButton(page, 'Nudge 10 cm right').click();
  await getButton(page, 'Close').click();
  // Reset appears in place of Adjust.
  await getButton(page, 'Adjust').dblclick();
  await expect(page.getByTestId('nudge')).toHaveText('Nudge 10 cm right');
  await getButton(page, 'Pause').click();
  await callTerminal(page, 'setPose', {
    ...getFarmPosition(2.4, 50),
    headingDeg: 180,
  });
  await expect(page.getByTestId('nudge')).toHaveText('Nudge 10 cm left');

  await openApp(page);
  await callTerminal(page, 'setPose', {
    ...getFarmPosition(2.4, 50),
    headingDeg: 180,
  });
  await openTab(page, 'Drive');
  await expect(page.getByTestId('nudge')).toHaveText('Nudge 10 cm left');
  await expect(
    page.getByRole('img', { name: /The line is (8|9|1[0-2]) cm to the left/ }),
  ).toBeVisible();

  await getButton(page, 'Adjust').click();
  await getButton(page, 'Passes').click();
  await selectJob(page, { 'Next pass': 'Pass 4' });
  await expect(getText(page, 'To pass 4')).toBeVisible();
  await getButton(page, 'Skip').dblclick({ position: { x: 24, y: 8 } });
  expect(await getJobValue(page, 'skippedPassNumbers')).toHaveLength(1);
});

test('the camera follows heading up or north up, and reversing does not flip it', async ({
  page,
}) => {
  const getBearingDeg = async () =>
    Math.round((await getMapCamera(page)).bearingDeg / 10) * 10 + 0;
  await seedRecords(page, buildFarm());
  await callTerminal(page, 'setPose', {
    ...getFarmPosition(10, 50),
    headingDeg: 90,
  });
  await openTab(page, 'Drive');
  await getButton(page, 'Follow the machine').click();
  await expect.poll(getBearingDeg).toBe(90);

  await callTerminal(page, 'driveByHand', -1, 0);
  await expect(getText(page, 'Reverse', { exact: true })).toBeVisible();
  expect(await getBearingDeg()).toBe(90);
  await getButton(page, 'Switch to north up').click();
  await expect.poll(getBearingDeg).toBe(0);

  await page.mouse.move(100, 150);
  await page.mouse.down();
  await page.mouse.move(200, 200, { steps: 6 });
  await page.mouse.up();
  await expect(getButton(page, 'Follow the machine')).toBeVisible();
});

test('a path opened from its field overrides the suggestion, and a planning error is explained', async ({
  page,
}) => {
  const field = buildField({ name: 'Distant paddy' });
  await seedRecords(page, buildFarm());
  await seedRecords(page, {
    machines: [
      buildMachine({
        name: 'Sprayer',
        terminalId: 'FL-1001',
        implementWidthM: 40,
        createdAt: '2026-05-01T00:00:00.000Z',
      }),
    ],
    fields: [field],
    paths: [buildPath({ fieldId: field.id })],
  });
  await openField(page, 'Distant paddy');
  await page.getByRole('button', { name: 'Drive path' }).click();
  await expect(getText(page, /km to the start/)).toBeVisible();
  await expect(getButton(page, 'Field: Distant paddy')).toBeVisible();

  await selectJob(page, { Machine: 'Sprayer' });
  await expect(page.getByRole('alert')).toContainText(/implement/);
  await expect(getButton(page, 'Start')).toBeDisabled();

  await openField(page, 'Distant paddy');
  await getButton(page, 'Drive path').click();
  await expect(getButton(page, 'Machine: Sprayer')).toBeVisible();
  await openTab(page, 'Machines');
  await pressRow(page, 'Test tractor');
  await getButton(page, 'Drive with this machine').click();
  await expect(getButton(page, 'Field: Distant paddy')).toBeVisible();
  await expectJobState(page, 'Ready');
});

test('a planning error is explained when the field changes during planning', async ({
  page,
}) => {
  const farm = buildFarm({ passCount: 0 });
  await seedRecords(page, farm);
  await page.evaluate(() => {
    const { routePlanner } = window.furrowlineDev.services;
    const { getPlan } = routePlanner;
    const resumption = new Promise(resolve => {
      window.resumePlanning = resolve;
    });
    routePlanner.getPlan = (...args) => resumption.then(() => getPlan(...args));
  });
  await openTab(page, 'Drive');
  await expect.poll(() => getJobValue(page, 'loadProgress')).toBe(0);

  await page.evaluate(
    id =>
      window.furrowlineDev.services.database.fields.update(id, {
        name: 'Renamed',
      }),
    farm.fields[0].id,
  );
  await expect(getButton(page, 'Field: Renamed')).toBeVisible();
  await page.evaluate(() => window.resumePlanning());
  await expect(page.getByRole('alert')).toContainText('do not fit');
});
