import Papa from 'papaparse';
import { buildField, buildMachine } from '../dev/testing/records';
import {
  driveThrough,
  setSimulationSpeed,
} from '../dev/testing/simulatedDriver';
import {
  buildFarm,
  completeJob,
  driveToEndOfPass,
  engageSteering,
  expectJobState,
  getJobValue,
  selectJob,
} from './support/drive';
import {
  farmPlane,
  getFarmPositions,
  openField,
  openPathEditor,
  savePath,
} from './support/fields';
import { captureSharedFile, chooseFiles, openImport } from './support/files';
import {
  expect,
  getButton,
  getDeviceEvents,
  getFigure,
  getText,
  openApp,
  openTab,
  readFigure,
  setDeviceState,
  setPreferences,
  test,
} from './support/fixtures';
import { buildFarmJob } from './support/history';
import {
  addPreset,
  callTerminal,
  pressRow,
  seedMachine,
} from './support/machines';
import { expectMapSource } from './support/map';
import { buildPaddyFile } from './support/paddies';
import { seedRecords } from './support/seed';
import { expectSyncStatus, setOnline, synchronize } from './support/sync';

const DAY_MS = 86_400_000;
const PARKING_POSE = { ...farmPlane.origin, headingDeg: 0 };

function listJobs(page) {
  return page.evaluate(() =>
    window.furrowlineDev.services.database.jobs.list(),
  );
}

/** Returns how far east of the parked tractor each track point of the open job lies. */
async function readTrackEastingsM(page) {
  const positions = await page.evaluate(async () => {
    const { database, jobController } = window.furrowlineDev.services;
    const { lat, lon } = await database.tracks.readTrack(
      jobController.store.getState().job.id,
    );
    return Array.from(lat, (value, index) => ({ lat: value, lon: lon[index] }));
  });
  return positions.map(position => farmPlane.toPoint(position).x);
}

/** Fails unless the track follows every line of `expectedEastingsM` and no other, within 10 cm. */
async function expectTrackOnLines(page, expectedEastingsM) {
  const findLine = eastingM =>
    expectedEastingsM.find(lineM => Math.abs(eastingM - lineM) < 0.1) ??
    eastingM;
  const eastingsM = await readTrackEastingsM(page);
  expect([...new Set(eastingsM.map(findLine))]).toEqual(expectedEastingsM);
}

/** Runs the simulation until the job has worked `distanceM`, and freezes it there. */
function freezeAtDistance(page, distanceM) {
  return page.evaluate(async limitM => {
    const { clock, services } = window.furrowlineDev;
    const { store } = services.jobController;
    clock.setSpeed(1);
    while (store.getState().progress.distanceWorkedM < limitM) {
      await new Promise(resolve => clock.setTimeout(resolve, 100));
    }
    clock.setSpeed(0);
  }, distanceM);
}

/** Closes and opens the app during a pause, and resumes with the same figures. */
async function relaunchAndResume(page) {
  await setSimulationSpeed(page, 1);
  await expect.poll(async () => (await listJobs(page))[0].state).toBe('paused');
  const readProgress = () =>
    Promise.all(
      ['drive-pass', 'drive-distance', 'drive-area'].map(testId =>
        readFigure(page, testId),
      ),
    );
  await expectJobState(page, 'Paused');
  const expectedProgress = await readProgress();
  await openApp(page);
  await setOnline(page, false);
  await openTab(page, 'Drive');
  await expectJobState(page, 'Paused');
  await expect.poll(readProgress).toEqual(expectedProgress);
  await expect
    .poll(async () => (await getJobValue(page, 'guidance'))?.approach)
    .toBeNull();
  await engageSteering(page, 'Resume');
}

async function startWithLunchBreak(page) {
  await Promise.all([freezeAtDistance(page, 3), engageSteering(page)]);
  await getButton(page, 'Pause').click();
  await relaunchAndResume(page);
}

async function startWithFlatBattery(page) {
  await Promise.all([freezeAtDistance(page, 1), engageSteering(page)]);
  await setDeviceState(page, { batteryPercent: 20 });
  await expect(getText(page, 'Battery low: 20%')).toBeVisible();
  await freezeAtDistance(page, 3);
  await setDeviceState(page, { batteryPercent: 5 });
  await expect(getText(page, 'Battery almost empty')).toBeVisible();
  expect(await getDeviceEvents(page, 'notification')).toHaveLength(1);
  await relaunchAndResume(page);
}

test.beforeEach(() => test.slow());

test('three of twelve imported paddies are tilled offline, through a lunch break and a flat battery', async ({
  page,
}) => {
  const paddies = [
    { name: 'Paddy 1001', areaM2: 315.5, startJob: startWithLunchBreak },
    { name: 'Paddy 1002', areaM2: 301.5, startJob: startWithFlatBattery },
    { name: 'Paddy 1003', areaM2: 271, startJob: engageSteering },
  ];
  await setPreferences(page, { areaUnit: 'squareMetre' });
  const machine = await seedMachine(page, { implementWidthM: 1.8 });
  await pressRow(page, machine.name);
  await addPreset(page, 'Tillage', {
    Name: 'Rotary',
    'Implement width': '2.4',
  });
  await getButton(page, 'Back').click();
  await setOnline(page, false);
  await openImport(page);
  await chooseFiles(page, { '2026_012106.json': buildPaddyFile() });
  await getButton(page, 'Select all').click();
  await getButton(page, 'Import').click();
  await expect(getText(page, '12 fields · 9,232 m² in all')).toBeVisible();

  let totalAreaM2 = 0;
  for (const [index, { name, areaM2, startJob }] of paddies.entries()) {
    await test.step(name, async () => {
      await openField(page, name);
      await openPathEditor(page, 'Auto-generate');
      if (index === 0) {
        await selectJob(page, { 'Work preset': 'Rotary' });
      }
      await expect(getFigure(page, 'pass-spacing')).toHaveText('2.3 m');
      await savePath(page, 'Tillage', { hasAccuracyNotice: true });
      const passCount = await readFigure(page, 'pass-count');
      const plannedLengthM = await readFigure(page, 'total-length');
      const plannedPercent = await readFigure(page, 'coverage-ratio');
      await getButton(page, 'Drive path').click();
      await expect(getButton(page, `Field: ${name}`)).toBeVisible();
      await expect(getButton(page, 'Work preset: Rotary')).toBeVisible();
      await expectJobState(page, 'Ready');
      expect(await readFigure(page, 'drive-passCount')).toBe(passCount);

      await startJob(page);
      await completeJob(page);
      const distanceM = await readFigure(page, 'drive-distance');
      const coveredM2 = await readFigure(page, 'drive-area');
      expect(distanceM / plannedLengthM).toBeCloseTo(1, 1);
      expect(coveredM2 / areaM2).toBeCloseTo(plannedPercent / 100, 1);
      expect(coveredM2 / areaM2).toBeGreaterThan(0.7);
      totalAreaM2 += coveredM2;
    });
  }

  await openTab(page, 'Fields');
  await expect(
    page.getByTestId('field-card').filter({ hasText: 'Last job' }),
  ).toContainText(paddies.map(({ name }) => name));
  await openTab(page, 'History');
  await expect(page.getByTestId('job-card')).toHaveText(
    paddies.map(({ name }) => RegExp(`${name}.*Completed.*Tillage`)).reverse(),
  );
  expect(
    Math.abs((await readFigure(page, 'total-area')) - totalAreaM2),
  ).toBeLessThanOrEqual(2);
  await setOnline(page, true);
  await expectSyncStatus(page, 'Up to date');
});

test("a sprayer follows the planter's wheel marks on the same AB line", async ({
  page,
}) => {
  await setPreferences(page, { areaUnit: 'squareMetre' });
  const boundary = getFarmPositions('-1.1,-2 7.5,-2 7.5,22 -1.1,22');
  await seedRecords(page, {
    fields: [buildField({ name: 'Strip', boundary })],
  });
  await pressRow(page, (await seedMachine(page)).name);
  for (const [workType, Name, width] of [
    ['Seeding', 'Planter', '1.8'],
    ['Spraying', 'Sprayer', '3.6'],
  ]) {
    const values = { Name, 'Implement width': width, Overlap: '0' };
    await addPreset(page, workType, values);
  }
  await getButton(page, 'Back').click();

  await openField(page, 'Strip');
  await openPathEditor(page, 'Straight AB');
  await expect(getText(page, 'RTK fixed').last()).toBeVisible();
  await getButton(page, 'Set A here').click();
  await driveThrough(page, getFarmPositions('0,18'));
  await getButton(page, 'Set B here').click();
  await selectJob(page, { 'Work preset': 'Planter' });
  await expect(getFigure(page, 'pass-spacing')).toHaveText('1.8 m');
  await savePath(page, 'Rows');
  await callTerminal(page, 'setPose', PARKING_POSE);
  await getButton(page, 'Drive path').click();
  await expect(getFigure(page, 'drive-passCount')).toHaveText('4');
  await engageSteering(page);
  await completeJob(page);
  await expectTrackOnLines(page, [0, 1.8, 3.6, 5.4]);
  const plantedAreaM2 = await readFigure(page, 'drive-area');
  const plantedDistanceM = await readFigure(page, 'drive-distance');
  expect(plantedAreaM2 / plantedDistanceM).toBeCloseTo(1.8, 1);

  await callTerminal(page, 'setPose', PARKING_POSE);
  await getButton(page, 'Next job').click();
  await expect(getButton(page, 'Path: Rows')).toBeVisible();
  await selectJob(page, { 'Work preset': 'Sprayer' });
  await expect(getFigure(page, 'drive-passCount')).toHaveText('2');
  await engageSteering(page);
  await completeJob(page);
  await expectTrackOnLines(page, [1.8, 5.4]);
  const sprayedAreaM2 = await readFigure(page, 'drive-area');
  const sprayedDistanceM = await readFigure(page, 'drive-distance');
  expect(sprayedAreaM2 / plantedAreaM2).toBeCloseTo(1, 1);
  expect(sprayedDistanceM / plantedDistanceM).toBeCloseTo(0.5, 1);

  await openTab(page, 'History');
  await expect(page.getByTestId('job-card')).toHaveText([
    RegExp(`${sprayedAreaM2} m².*Completed.*Spraying`),
    RegExp(`${plantedAreaM2} m².*Completed.*Seeding`),
  ]);
});

test("a second device reviews and exports one machine's week", async ({
  page,
  otherPage,
}) => {
  const farm = buildFarm({
    passCount: 1,
    lengthM: 24,
    machine: { name: 'Red tractor' },
  });
  const otherFarm = { ...farm, machines: [buildMachine({ name: 'Blue' })] };
  const buildPastJob = (jobFarm, dayCount, areaHa) =>
    buildFarmJob(jobFarm, {
      areaHa,
      startedAt: new Date(Date.now() - dayCount * DAY_MS).toISOString(),
      endedAt: new Date(Date.now() - (dayCount - 0.1) * DAY_MS).toISOString(),
    });
  await seedRecords(page, {
    ...farm,
    machines: [...farm.machines, ...otherFarm.machines],
    jobs: [
      buildPastJob(farm, 9, 4),
      buildPastJob(farm, 5, 0.3),
      buildPastJob(otherFarm, 3, 2),
      buildPastJob(farm, 2, 0.5),
    ],
  });
  await setPreferences(page, { areaUnit: 'squareMetre' });
  await openTab(page, 'Drive');
  await engageSteering(page);
  await driveToEndOfPass(page);
  const areaM2 = await readFigure(page, 'drive-area');
  await openTab(page, 'History');
  await expect(page.getByTestId('job-card').first()).toContainText('Completed');
  await synchronize(page);
  await expectSyncStatus(page, 'Up to date');

  await openApp(otherPage);
  await getButton(otherPage, 'Settings').click();
  await otherPage.getByRole('radio', { name: 'm²' }).click();
  await getButton(otherPage, 'Back').click();
  await openTab(otherPage, 'History');
  await expect(getFigure(otherPage, 'total-job-count')).toHaveText('5');
  await selectJob(otherPage, { Machine: 'Red tractor', Date: 'Last 7 days' });
  await expect(getFigure(otherPage, 'total-job-count')).toHaveText('3');
  await expect
    .poll(() => readFigure(otherPage, 'total-area'))
    .toBe(8000 + areaM2);

  const exportButton = getButton(otherPage, 'Export jobs as CSV');
  const { text } = await captureSharedFile(otherPage, exportButton);
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  expect(data.map(row => [row.Machine, Number(row['Area (m²)'])])).toEqual([
    ['Red tractor', 3000],
    ['Red tractor', 5000],
    ['Red tractor', expect.closeTo(areaM2, -0.1)],
  ]);
  await otherPage.getByTestId('job-card').first().click();
  await expectMapSource(otherPage, 'track');
  expect(await readFigure(otherPage, 'job-area')).toBe(areaM2);
});
