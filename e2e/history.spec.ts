import { buildField, buildMachine } from '../dev/testing/records';
import {
  buildFarm,
  completeJob,
  selectJob as selectOptions,
  startFarmJob,
} from './support/drive';
import { captureSharedFile, chooseFiles } from './support/files';
import {
  createCredentials,
  expect,
  getButton,
  getText,
  openSession,
  openTab,
  test,
} from './support/fixtures';
import { buildFarmJob, openLatestJob } from './support/history';
import { pressRow } from './support/machines';
import { expectMapSource } from './support/map';
import { seedRecords } from './support/seed';

async function seedJobs(page) {
  const farm = buildFarm();
  const machine = buildMachine({ name: '=1+1', terminalId: 'FL-0002' });
  const field = buildField({ name: 'South paddy' });
  await seedRecords(page, {
    machines: [...farm.machines, machine],
    fields: [...farm.fields, field],
    paths: farm.paths,
    jobs: [
      buildFarmJob(farm, { startedAt: '2020-04-01T00:00:00.000Z', areaHa: 1 }),
      buildFarmJob(
        { ...farm, machines: [machine] },
        { startedAt: '2020-04-02T00:00:00.000Z', areaHa: 2 },
      ),
      buildFarmJob(
        { ...farm, fields: [field] },
        { startedAt: new Date().toISOString(), endedAt: null, areaHa: 4 },
      ),
    ],
  });
  return { machine };
}

function deleteMachine(page, machine) {
  return page.evaluate(
    id => window.furrowlineDev.services.database.machines.delete(id),
    machine.id,
  );
}

/** Returns the direction in which each job list on screen last asked for another page. */
function getPagingDirections(page) {
  return page.evaluate(() =>
    window.furrowlineDev.app.session.store
      .getState()
      .account.queryClient.getQueryCache()
      .findAll({ queryKey: ['jobs', 'pages'], type: 'active' })
      .map(({ state }) => state.fetchMeta?.fetchMore.direction ?? 'none'),
  );
}

test('acceptance 10: a completed job shows its track, distance, area and duration', async ({
  page,
}) => {
  await startFarmJob(page, { passCount: 2, lengthM: 24 });
  await completeJob(page);
  await openLatestJob(page);

  await expectMapSource(page, 'track');
  await expectMapSource(page, 'route');
  await expect(page.getByTestId('job-distance')).toHaveText(/^[34]\d m$/);
  await expect(page.getByTestId('job-area')).toHaveText('0.01 ha');
  await expect(page.getByTestId('job-duration')).toHaveText(/^[1-9]\d s$/);
  await expect(page.getByTestId('job-error')).toHaveText(/^\d(\.\d)? cm$/);
  await expect(page.getByTestId('pass-error')).toHaveText(
    /^Largest on pass [12]: /,
  );
});

test('jobs are filtered with their totals, and exported as filtered', async ({
  page,
}) => {
  const { machine } = await seedJobs(page);
  await openTab(page, 'History');
  await expect(page.getByTestId('total-area')).toHaveText('7.00 ha');

  await selectOptions(page, { Date: 'Last 7 days' });
  await expect(page.getByTestId('total-area')).toHaveText('4.00 ha');
  await selectOptions(page, { Field: 'North paddy' });
  await getButton(page, 'Show all jobs').click();
  await selectOptions(page, { Machine: '=1+1' });
  await expect(page.getByTestId('total-area')).toHaveText('2.00 ha');

  const { text } = await captureSharedFile(
    page,
    getButton(page, 'Export jobs as CSV'),
  );
  expect(text).toMatch(
    /^\ufeffStarted,.*\r\n2020-04-02 09:00,.*,'=1\+1,.*\r\n$/,
  );

  // The end of a short list is always in view, so a request for more would repeat without end.
  expect(await getPagingDirections(page)).toEqual(['none']);

  await test.step("a machine's work results ignore an earlier filter", async () => {
    await selectOptions(page, { Date: 'Today' });
    await openTab(page, 'Machines');
    await pressRow(page, machine.name);
    await pressRow(page, 'Work results');
    await expect(page.getByTestId('total-area')).toHaveText('2.00 ha');
  });

  await test.step('a deleted machine no longer filters', async () => {
    await deleteMachine(page, machine);
    await expect(page.getByTestId('total-area')).toHaveText('7.00 ha');
  });
});

test('the filter "Today" follows a change of date', async ({ page }) => {
  await seedJobs(page);
  await openTab(page, 'History');
  await selectOptions(page, { Date: 'Today' });
  await expect(page.getByTestId('job-card')).toHaveCount(1);

  await openTab(page, 'Fields');
  await page.evaluate(() => {
    const { clock } = window.furrowlineDev.app.platform;
    const { getWallTimeMs } = clock;
    clock.getWallTimeMs = () => getWallTimeMs() + 24 * 60 * 60 * 1000;
  });
  await openTab(page, 'History');
  await expect(getButton(page, 'Show all jobs')).toBeVisible();
});

test('a job is annotated, exported and deleted', async ({ page }) => {
  await seedJobs(page);
  await openLatestJob(page);
  await selectOptions(page, { 'Work type': 'Puddling' });
  const noteInput = page.getByRole('textbox', { name: 'Note' });
  await noteInput.fill('x'.repeat(3000));
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Use at most');
  await noteInput.fill('Wet corner');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();

  const { text } = await captureSharedFile(
    page,
    getButton(page, 'Export track as GeoJSON'),
  );
  const [{ properties, geometry }] = JSON.parse(text).features;
  expect(properties).toMatchObject({
    note: 'Wet corner',
    workType: 'puddling',
  });
  expect(geometry.coordinates.flat()).toHaveLength(480);

  await getButton(page, 'Delete job').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByTestId('total-job-count')).toHaveText('2');
});

test('a backup restores into another account, and reaches its backend', async ({
  page,
  browser,
}) => {
  const { machine } = await seedJobs(page);
  await deleteMachine(page, machine);
  await getButton(page, 'Settings').click();
  const { name, text } = await captureSharedFile(
    page,
    getText(page, 'Export backup'),
  );

  const otherPage = await browser.newPage();
  await openSession(otherPage, 'signUp', createCredentials());
  await getButton(otherPage, 'Settings').click();
  await getText(otherPage, 'Restore backup').click();
  await chooseFiles(otherPage, { [name]: text });
  await expect(otherPage.getByTestId('restore-jobs')).toHaveText('3');
  await getButton(otherPage, 'Restore').click();
  await expect(getText(otherPage, 'Export backup')).toBeVisible();
  await getButton(otherPage, 'Back').click();
  await openTab(otherPage, 'History');

  await expect(otherPage.getByTestId('total-area')).toHaveText('7.00 ha');
  await expect(getText(otherPage, 'deleted machine')).toHaveCount(1);
  await expect
    .poll(() =>
      otherPage.evaluate(
        () => window.furrowlineDev.services.sync.store.getState().unsentCount,
      ),
    )
    .toBe(0);
  await otherPage.close();
});
