import { registerAccount, submitSignIn } from './support/account';
import { expectJobState } from './support/drive';
import {
  getFarmPositions,
  openPathEditor,
  saveField,
  savePath,
  tapPositions,
} from './support/fields';
import {
  expect,
  getButton,
  getFigure,
  getText,
  getTextbox,
  openTab,
  readFigure,
  test,
} from './support/fixtures';
import { openLatestJob } from './support/history';
import { addMachine, pressRow } from './support/machines';
import { expectMapSource } from './support/map';

const MANOEUVRE_TIMEOUT_MS = 90_000;
const JOB_FIGURES = ['job-distance', 'job-area', 'job-duration', 'job-error'];

test.use({ isSignedIn: false });

/** Presses buttons of the dev panel in turn, and waits until the tractor has stopped. */
async function pressPanelButtons(page, ...names) {
  await getButton(page, 'Dev panel').click();
  const panel = page.getByRole('complementary');
  for (const name of names) {
    await getButton(panel, name).click();
    await expect(getButton(panel, 'Turn around')).toBeEnabled({
      timeout: MANOEUVRE_TIMEOUT_MS,
    });
  }
  await getButton(panel, 'Hide').click();
}

function readJobFigures(page) {
  return Promise.all(JOB_FIGURES.map(testId => readFigure(page, testId)));
}

test('a newcomer does a whole job with visible controls only, and finds it after a reload', async ({
  page,
  request,
}) => {
  test.slow();
  const consoleErrors = [];
  page.on(
    'console',
    message => message.type() === 'error' && consoleErrors.push(message.text()),
  );
  await submitSignIn(page, (await registerAccount(request)).credentials);

  await test.step('add and calibrate a machine', async () => {
    await addMachine(page, { name: 'Red tractor', width: '2.4' });
    await pressRow(page, 'Not calibrated');
    await getButton(page, 'Calibrate').click();
    await expect(page.getByTestId('live-wheel-angle')).toContainText('°');
    await pressPanelButtons(page, '30×', 'Drive 20 m straight');
    await getButton(page, 'Next').click();
    const straight = 'Drive 50 m straight';
    await pressPanelButtons(page, straight, 'Turn around', straight);
    await getButton(page, 'Next').click();
    await pressPanelButtons(page, 'Full left');
    await expect(getText(page, 'Turn the wheel fully right')).toBeVisible();
    await pressPanelButtons(page, 'Full right');
    await expect(getText(page, 'All measured')).toBeVisible();
    await getButton(page, 'Save').click();
    await getButton(page, 'Drive with this machine').click();
    await pressPanelButtons(page, '1×');
  });

  await test.step('draw a field and make an A+ path', async () => {
    await getButton(page, 'Draw a field').click();
    await expect(getText(page, 'Tap each corner of the field')).toBeVisible();
    await tapPositions(page, getFarmPositions('-40,0 -10,0 -10,40 -40,40'));
    await saveField(page);
    await openPathEditor(page, 'A+');
    await tapPositions(page, getFarmPositions('-12,10'));
    await getTextbox(page, 'Heading').fill('0');
    await getTextbox(page, 'Length').fill('20');
    await expect(getFigure(page, 'line-length')).toHaveText('20 m');
    await expect(getFigure(page, 'pass-spacing')).toHaveText('2.4 m');
    await savePath(page, 'North line');
    await getButton(page, 'Drive path').click();
  });

  await test.step('steer two passes with a turn by hand between', async () => {
    await expect(getText(page, 'Too far from the pass')).toBeVisible();
    await pressPanelButtons(page, 'Move to the next pass');
    await expect(getText(page, 'Too far from the pass')).toBeHidden();
    for (const buttonName of ['Start', 'Resume']) {
      await getButton(page, buttonName).click();
      await expectJobState(page, 'Running');
      await pressPanelButtons(page, '30×');
      await expectJobState(page, 'Paused', MANOEUVRE_TIMEOUT_MS);
      await expect(getText(page, 'Turn by hand onto the next')).toBeVisible();
      await pressPanelButtons(page, 'Drive there', '1×');
    }
    await expect(getFigure(page, 'drive-pass')).toHaveText(/^3 \/ 1[12]$/);
    await getButton(page, 'Stop').click();
    await getButton(page, 'View job').click();
    await expect(getButton(page, 'Continue this job')).toBeVisible();
  });

  const figures = await readJobFigures(page);
  const [distanceM, areaHa, durationS, averageErrorCm] = figures;
  expect(Math.abs(distanceM - 40)).toBeLessThanOrEqual(2);
  expect(areaHa).toBe(0.01);
  expect(durationS).toBeGreaterThan(20);
  expect(durationS).toBeLessThan(45);
  expect(averageErrorCm).toBeLessThan(5);

  await page.reload();
  await expect(getText(page, 'Calibrated', { exact: true })).toBeVisible();
  await openTab(page, 'Fields');
  await expect(page.getByTestId('field-card')).toHaveText(/0\.12 ha.*1 path/);
  await openLatestJob(page);
  await expectMapSource(page, 'track');
  expect(await readJobFigures(page)).toEqual(figures);
  expect(consoleErrors).toEqual([]);
});
