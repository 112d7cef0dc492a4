import {
  AGOPENGPS_FILES,
  buildCsv,
  buildParcelGeoJson,
  buildSquare,
} from '../dev/testing/importFixtures';
import { buildField, buildPath, buildPosition } from '../dev/testing/records';
import { computeDistanceM } from '../src/domain/geodesy/geodesic';
import {
  buildFarm,
  completeJob,
  engageSteering,
  expectJobState,
} from './support/drive';
import {
  getFarmPosition,
  openField,
  readFields,
  readPaths,
} from './support/fields';
import { captureSharedFile, chooseFiles, openImport } from './support/files';
import { expect, getButton, getText, test } from './support/fixtures';
import { expectMapSource, tapMap, waitForMap } from './support/map';
import { seedRecords } from './support/seed';

test('acceptance 7: a CSV file with one bad row is rejected with its row number', async ({
  page,
}) => {
  await seedRecords(page, { fields: [buildField()] });
  await openImport(page, 'North paddy');
  await chooseFiles(page, {
    'ridge.csv':
      'lat,lon\n37.8001,139.0001\n37.8OO2,139.0001\n37.8003,139.0001\n',
  });

  await expect(page.getByTestId('import-error')).toContainText(
    'ridge.csv was not imported',
  );
  await expect(page.getByTestId('import-error')).toContainText(
    'Row 3: The latitude “37.8OO2” is not a number',
  );
  expect(await readPaths(page)).toEqual([]);
});

test('an imported curve is driven to completion', async ({ page }) => {
  const { machines, fields } = buildFarm({ passCount: 2, lengthM: 24 });
  await seedRecords(page, { machines, fields });
  const curve = Array.from({ length: 23 }, (_, northM) =>
    getFarmPosition(0.3 * Math.sin((Math.PI * northM) / 22), northM),
  );
  await openImport(page, 'North paddy');
  await chooseFiles(page, { 'ridge.csv': buildCsv(curve) });
  await expectMapSource(page, 'selectedPaths');
  await getButton(page, 'Import').click();
  await getButton(page, 'Drive path').click();
  expect(await readPaths(page)).toMatchObject([
    { name: 'ridge', mode: 'imported', source: 'ridge.csv' },
  ]);

  await engageSteering(page);
  await completeJob(page);
  await expectJobState(page, 'Completed');
});

test('a Shift_JIS file is read once its encoding is selected, and a distant line is flagged', async ({
  page,
}) => {
  await seedRecords(page, { fields: [buildField()] });
  await openImport(page, 'North paddy');
  const shiftJisHeader = Buffer.from('8c6f93782c88dc9378', 'hex');
  await chooseFiles(page, {
    'old.csv': Buffer.concat([
      shiftJisHeader,
      Buffer.from('\n139,37.79\n139,37.791'),
    ]),
  });
  await expect(page.getByTestId('import-error')).toContainText('Shift_JIS');

  await page.getByRole('radio', { name: 'Shift_JIS' }).click();
  await expect(getText(page, '999 m away from North paddy.')).toBeVisible();
  await page.getByRole('radio', { name: 'As recorded' }).click();
  await getButton(page, 'Import').click();
  await getButton(page, 'Import anyway').click();
  await expect
    .poll(() => readPaths(page))
    .toMatchObject([
      { pointA: { lat: 37.79, lon: 139 }, options: { replayAsRecorded: true } },
    ]);
});

test('parcels are chosen by tapping them on the map', async ({ page }) => {
  await openImport(page);
  await chooseFiles(page, { 'parcels.json': buildParcelGeoJson(9) });
  await expect(getButton(page, 'Import')).toBeDisabled();
  await waitForMap(page);
  await tapMap(page, buildPosition(12, 12));
  await tapMap(page, buildPosition(42, 72));
  await expect(page.getByTestId('import-selection')).toHaveText(
    '2 of 9 selected',
  );
  for (const name of ['Back', 'Cancel']) {
    await getButton(page, name).click();
    await getButton(page, 'Keep editing').click();
  }
  await getButton(page, 'Options for Paddy 0000').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('By the shrine');
  await getButton(page, 'Import').click();

  await expect(page.getByTestId('field-card')).toHaveCount(2);
  expect(await readFields(page)).toMatchObject([
    { name: 'By the shrine', boundarySource: 'imported' },
    { name: 'Upland field 0007' },
  ]);
});

test('an AgOpenGPS line moves by half the old spacing plus its nudge', async ({
  page,
}) => {
  await openImport(page);
  await chooseFiles(page, AGOPENGPS_FILES);
  await getButton(page, 'Import').click();
  await expect(getText(page, 'Enter a number from 0 to 40 m')).toBeVisible();
  await page
    .getByRole('textbox', { name: 'Pass spacing in AgOpenGPS' })
    .fill('3');
  await getButton(page, 'Import').click();

  await expect(page.getByTestId('field-card')).toHaveCount(1);
  const [path] = await readPaths(page);
  expect(computeDistanceM({ lat: 43.8, lon: 143.9 }, path.pointA)).toBeCloseTo(
    10 + 1.5 + 0.2,
    2,
  );
});

test('a track becomes a field boundary', async ({ page }) => {
  await openImport(page);
  await chooseFiles(page, { 'edge.csv': buildCsv(buildSquare(0, 0, 100)) });
  await expect(getText(page, 'A path belongs to a field.')).toBeVisible();
  await getButton(page, 'Use as a field boundary').click();
  await getButton(page, 'Import').click();
  await expect(page.getByTestId('field-card')).toContainText('1.00 ha');
  expect(await readPaths(page)).toEqual([]);
});

test('a path of another field is copied', async ({ page }) => {
  const fields = [
    buildField(),
    buildField({ name: 'East paddy', boundary: buildSquare(31, 0, 100) }),
  ];
  const path = buildPath({ fieldId: fields[0].id });
  await seedRecords(page, { fields, paths: [path] });
  await openImport(page, 'East paddy');
  await getText(page, 'Copy a path').click();
  await getText(page, 'AB line · North paddy').click();
  await getButton(page, 'Import').click();
  await expect
    .poll(() => readPaths(page))
    .toMatchObject([
      { id: path.id },
      { fieldId: fields[1].id, mode: 'imported', sourcePoints: path.polyline },
    ]);
});

test('a long import shows progress and can be cancelled', async ({ page }) => {
  await openImport(page);
  // Each read waits for the test, so that the import is still running at the tap.
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    const released = new Promise(resolve =>
      Object.assign(window, { releaseReads: resolve }),
    );
    Blob.prototype.arrayBuffer = function readAfterRelease() {
      return released.then(() => arrayBuffer.call(this));
    };
  });
  await chooseFiles(page, { 'parcels.json': buildParcelGeoJson(9) });
  await expect(
    page.getByRole('progressbar', { name: 'Reading' }),
  ).toBeVisible();
  await getButton(page, 'Cancel').click();
  await page.evaluate(() => window.releaseReads());
  await expect(getButton(page, 'Choose files')).toBeVisible();
});

test('an exported path is imported again', async ({ page }) => {
  const farm = buildFarm();
  await seedRecords(page, farm);
  await openField(page, 'North paddy');
  await getButton(page, 'Path options').click();
  await page
    .getByRole('dialog')
    .getByText(/^Export/)
    .click();
  const { name, text } = await captureSharedFile(
    page,
    getText(page, 'JSON', { exact: true }),
  );
  await getButton(page, 'Back').click();

  await openImport(page);
  await chooseFiles(page, { [name]: text });
  await getButton(page, 'Import').click();
  await expect.poll(() => readPaths(page)).toHaveLength(2);
  const [original, copy] = await readPaths(page);
  expect(copy).toMatchObject({
    name: original.name,
    fieldId: original.fieldId,
  });
  expect(computeDistanceM(copy.pointB, original.pointB)).toBeLessThan(0.001);
});
