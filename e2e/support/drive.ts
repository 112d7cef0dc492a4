import { buildField, buildPath } from '../../dev/testing/records';
import { setSimulationSpeed } from '../../dev/testing/simulatedDriver';
import { createCalibratedMachine } from '../../dev/testing/terminalFixture';
import { getFarmPosition } from './fields';
import { expect, getButton, openTab } from './fixtures';
import { seedRecords } from './seed';

const FAST_SIMULATION_SPEED = 20;
const PASS_TIMEOUT_MS = 120_000;

/** Builds a calibrated machine, and a field with an AB line whose first pass runs under the parked tractor. */
export function buildFarm({
  passCount = 8,
  lengthM = 100,
  machine = {},
  field = {},
  path = {},
} = {}) {
  const machineRecord = { ...createCalibratedMachine(), ...machine };
  const westM = -machineRecord.implementWidthM / 2 - 0.5;
  const eastM = westM + passCount * machineRecord.implementWidthM + 1;
  const boundary = [
    getFarmPosition(westM, -1),
    getFarmPosition(eastM, -1),
    getFarmPosition(eastM, lengthM - 1),
    getFarmPosition(westM, lengthM - 1),
  ];
  const fieldRecord = buildField({ boundary, ...field });
  const [pointA, pointB] = [getFarmPosition(0, 0), getFarmPosition(0, 15)];
  const pathRecord = buildPath({
    fieldId: fieldRecord.id,
    pointA,
    pointB,
    polyline: [pointA, pointB],
    ...path,
  });
  return {
    machines: [machineRecord],
    fields: [fieldRecord],
    paths: [pathRecord],
  };
}

/** Returns one attribute of the job controller's state. */
export function getJobValue(page, key) {
  return page.evaluate(
    name => window.furrowlineDev.services.jobController.store.getState()[name],
    key,
  );
}

/** Returns the number of points that the database holds of the open job. */
export function getSavedPointCount(page) {
  return page.evaluate(async () => {
    const { database, jobController } = window.furrowlineDev.services;
    const track = await database.tracks.readTrack(
      jobController.store.getState().job.id,
    );
    return track.pointCount;
  });
}

/** `stateText` is the text of the state pill, such as "Running". */
export function expectJobState(page, stateText, timeout = undefined) {
  return expect(page.getByTestId('job-state')).toHaveText(stateText, {
    timeout,
  });
}

/** Picks records by name on Drive. `selection` maps a picker's label, such as `Path`, to an option. */
export async function selectJob(page, selection) {
  for (const [label, optionName] of Object.entries(selection)) {
    await page.getByRole('button', { name: `${label}: ` }).click();
    await page
      .getByRole('dialog')
      .getByText(optionName, { exact: true })
      .first()
      .click();
  }
}

/** Puts the tractor at the start of the next pass, unless it is on one. */
export async function moveToNextPass(page) {
  await expect
    .poll(() =>
      page.evaluate(() => {
        const { services, simulator } = window.furrowlineDev;
        const { guidance } = services.jobController.store.getState();
        if (guidance?.approach) {
          const { position, headingDeg } = guidance.approach;
          simulator.terminal.setPose({ ...position, headingDeg });
        }
        return guidance?.approach;
      }),
    )
    .toBeNull();
}

/** Lines the tractor up, presses `buttonName` (Start or Resume), and waits until steering has engaged. */
export async function engageSteering(page, buttonName = 'Start') {
  await moveToNextPass(page);
  const pointCount = await getSavedPointCount(page);
  await getButton(page, buttonName).click();
  // A short pass can end before the state "Running" is observed.
  await expect.poll(() => getSavedPointCount(page)).toBeGreaterThan(pointCount);
}

/** Seeds `buildFarm(farmOptions)`, opens Drive and starts the suggested job. */
export async function startFarmJob(page, farmOptions = {}) {
  await seedRecords(page, buildFarm(farmOptions));
  await openTab(page, 'Drive');
  await engageSteering(page);
}

/** Runs the simulation fast until steering ends, behind another tab, because software WebGL would slow it. */
export async function driveToEndOfPass(page) {
  await openTab(page, 'Machines');
  await setSimulationSpeed(page, FAST_SIMULATION_SPEED);
  await expect
    .poll(() => getJobValue(page, 'state'), {
      intervals: [200],
      timeout: PASS_TIMEOUT_MS,
    })
    .not.toBe('running');
  await setSimulationSpeed(page, 1);
  await openTab(page, 'Drive');
  await expectJobState(page, /Paused|Completed/);
}

/** Drives a running job to completion, turning by hand and resuming where it asks. */
export async function completeJob(page) {
  await driveToEndOfPass(page);
  while ((await getJobValue(page, 'state')) !== 'completed') {
    expect(await getJobValue(page, 'pauseCause')).toBe('endOfPass');
    await engageSteering(page, 'Resume');
    await driveToEndOfPass(page);
  }
}
