import {
  buildField,
  buildMachine,
  buildRectangle,
} from '../dev/testing/records';
import { setFaultMode } from './support/account';
import {
  expectJobState,
  getSavedPointCount,
  startFarmJob,
} from './support/drive';
import {
  expect,
  getButton,
  getText,
  openApp,
  openTab,
  test,
} from './support/fixtures';
import { openLatestJob } from './support/history';
import { expectMapSource } from './support/map';
import { seedRecords, updateRecord } from './support/seed';
import {
  expectSyncStatus,
  getSyncIndicator,
  setOnline,
  synchronize,
} from './support/sync';

/** Returns every record of the device, with the snapshot and track of its first job. */
function readAccount(page) {
  return page.evaluate(async () => {
    const { machines, fields, paths, jobs, tracks } =
      window.furrowlineDev.services.database;
    const [{ id }] = await jobs.list();
    const records = [machines, fields, paths, jobs].map(repository =>
      repository.list(),
    );
    return JSON.parse(
      JSON.stringify(
        await Promise.all([
          ...records,
          jobs.getSnapshot(id),
          tracks.readTrack(id),
        ]),
      ),
    );
  });
}

test('acceptance sync: a job recorded offline reaches another device, which never alters it', async ({
  page,
  otherPage,
}) => {
  await setOnline(page, false);
  await expect(
    getText(page, 'Offline. Work is saved on this device.'),
  ).toBeVisible();
  await startFarmJob(page, {
    passCount: 2,
    lengthM: 600,
    machine: { name: 'Kubota SL60' },
  });
  await expect.poll(() => getSavedPointCount(page)).toBeGreaterThan(4);
  await synchronize(otherPage);
  await expect(getText(otherPage, 'No machines yet')).toBeVisible();

  const trackUpload = page.waitForResponse(
    response => response.url().includes('/track') && response.ok(),
  );
  await setOnline(page, true);
  await trackUpload;
  // A launch interrupts the jobs that were running on that device, and no other.
  await openApp(otherPage);
  await expect(getText(otherPage, 'Kubota SL60')).toBeVisible();
  await openTab(otherPage, 'History');
  await expect(otherPage.getByTestId('job-card')).toContainText('Running');
  await synchronize(otherPage);
  await synchronize(page);
  const [, , , jobs] = await readAccount(page);
  expect(jobs).toMatchObject([{ state: 'running' }]);
  await expectJobState(page, 'Running');

  await getButton(page, 'Stop').click();
  await expectJobState(page, 'Stopped');
  await openTab(page, 'Machines');
  await expectSyncStatus(page, 'Up to date');
  await getSyncIndicator(otherPage).click();
  await getButton(otherPage, 'Sync now').click();
  await getButton(otherPage, 'Back').click();
  await expect(otherPage.getByTestId('job-card')).toContainText('Stopped');
  await openTab(otherPage, 'Fields');
  await expect(
    otherPage.getByRole('button', { name: /North paddy.*1 path/ }),
  ).toBeVisible();
  await openLatestJob(otherPage);
  await expectMapSource(otherPage, 'track');
  await expectMapSource(otherPage, 'route');
  expect(await readAccount(otherPage)).toEqual(await readAccount(page));
});

test('a boundary and a machine name changed on two devices are both kept and reported', async ({
  page,
  otherPage,
}) => {
  const field = buildField();
  await seedRecords(page, { fields: [field] });
  await synchronize(page);
  await synchronize(otherPage);
  await setOnline(page, false);
  for (const [device, eastM] of [
    [page, 40],
    [otherPage, 50],
  ]) {
    await updateRecord(device, 'fields', field.id, {
      boundary: buildRectangle(eastM, 100),
      areaHa: eastM / 100,
    });
    await seedRecords(device, { machines: [buildMachine()] });
  }
  await synchronize(otherPage);
  await expectSyncStatus(page, 'Offline, 2 changes not sent');

  await setOnline(page, true);
  await expectSyncStatus(page, 'Changes to review');
  await getButton(page, 'Review').click();
  await expect(getText(page, 'so this one is now “Tractor (2)”')).toBeVisible();
  await expect(getText(page, 'is kept as “North paddy (2)”')).toBeVisible();
  for (const remainingCount of [1, 0]) {
    await getButton(page, 'Got it').first().click();
    await expect(getButton(page, 'Got it')).toHaveCount(remainingCount);
  }
  await getButton(page, 'Back').click();
  await openTab(page, 'Fields');
  await expect(
    page.getByRole('button', { name: /North paddy 0\.50 ha/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /North paddy \(2\) 0\.40 ha/ }),
  ).toBeVisible();
  await expect(getButton(page, 'Review')).toBeHidden();
});

test('unsent changes survive a restart, and a rejected one can be sent again', async ({
  page,
}) => {
  await setFaultMode(page, 'offline');
  await seedRecords(page, {
    machines: [buildMachine()],
    fields: [buildField()],
  });
  await openApp(page);
  await expectSyncStatus(page, 'Cannot reach the server, 2 changes not sent');

  await setFaultMode(page, 'conflict');
  await synchronize(page);
  await expectSyncStatus(
    page,
    'Some changes were not accepted, 1 change not sent',
  );
  await getButton(page, 'Review').click();
  await expect(getText(page, 'Another machine has this name.')).toBeVisible();
  await getButton(page, 'Open').click();
  await expect(getText(page, 'Edit machine')).toBeVisible();
  await getButton(page, 'Back').click();

  await setFaultMode(page, 'none');
  await getButton(page, 'Send again').click();
  await getButton(page, 'Back').click();
  await expectSyncStatus(page, 'Up to date');
});
