import type { Field } from '@furrowline/contracts';
import type { Page } from '@playwright/test';
import { buildField, buildPath } from '../dev/testing/records';
import { driveThrough } from '../dev/testing/simulatedDriver';
import {
  computeDistanceM,
  computeHeadingDeg,
} from '../src/domain/geodesy/geodesic';
import { expectJobState, startFarmJob } from './support/drive';
import {
  addStraightPath,
  farmPlane,
  finishRecording,
  getFarmPosition,
  getFarmPositions,
  openField,
  openPathEditor,
  readPaths,
  saveField,
  savePath,
  startRecording,
  tapPositions,
} from './support/fields';
import {
  expect,
  getButton,
  getFigure,
  getText,
  TABLET_VIEWPORT,
  test,
} from './support/fixtures';
import { seedMachine } from './support/machines';
import { dragOnMap, expectMapSource, waitForMap } from './support/map';
import { seedRecords, updateRecord } from './support/seed';

async function openSeededField(
  page: Page,
  corners: string,
  overrides: Partial<Field> = {},
) {
  const field = buildField({
    boundary: getFarmPositions(corners),
    ...overrides,
  });
  await seedRecords(page, { fields: [field] });
  await openField(page, field.name);
  return field;
}

async function runPathCommand(page: Page, name: string) {
  await getButton(page, 'Path options').click();
  await getButton(page, name).click();
}

test('acceptance 5: an A+ path at 90° and 100 m ends 100 m east of A', async ({
  page,
}) => {
  await openSeededField(page, '0,0 130,0 130,40 0,40');
  await openPathEditor(page, 'A+');
  await tapPositions(page, [getFarmPosition(10, 20)]);
  const heading = page.getByRole('textbox', { name: 'Heading' });
  await heading.fill('360');
  await expect(getText(page, 'Enter a number from 0 to 359.9°')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await heading.fill('90');
  await page.getByRole('textbox', { name: 'Length' }).fill('１００');

  await expect(getFigure(page, 'line-length')).toHaveText('100 m');
  await expect(getText(page, 'Previewed for a 2 m implement')).toBeAttached();
  await expectMapSource(page, 'route');
  await savePath(page, 'East');
  const [{ pointA, pointB }] = await readPaths(page);
  expect(computeDistanceM(pointA!, pointB!)).toBeCloseTo(100, 3);
  expect(computeHeadingDeg(pointA!, pointB!)).toBeCloseTo(90, 3);
});

test('acceptance 6: a rectangle partly outside the field is refused', async ({
  page,
}) => {
  await openSeededField(page, '0,0 60,0 60,30 30,30 30,80 0,80');
  await openPathEditor(page, 'Rectangle');
  await tapPositions(page, getFarmPositions('5,5 55,5 25,60'));
  await expect(getText(page, 'Rectangle exceeds field')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await getButton(page, 'Largest rectangle').click();
  await expect(getText(page, 'Rectangle exceeds field')).toBeHidden();
  await expect(getFigure(page, 'pass-angle')).toHaveText('0.0°');
  await savePath(page, 'Long side');
});

test('a straight line is set from the tractor, edited, renamed and deleted', async ({
  page,
}) => {
  await seedMachine(page);
  await openSeededField(page, '-10,-10 20,-10 20,70 -10,70');
  await expect(getText(page, 'No paths yet')).toBeVisible();
  await openPathEditor(page, 'Straight AB');
  await expect(getText(page, 'RTK fixed')).toBeVisible();
  await getButton(page, 'Set A here').click();
  await driveThrough(page, [getFarmPosition(0, 30)]);
  await getButton(page, 'Set B here').click();
  await expect(getFigure(page, 'line-length')).toHaveText(/^(29|30)/);
  await expect(getFigure(page, 'pass-spacing')).toHaveText('2.4 m');
  await savePath(page, 'North');

  await runPathCommand(page, 'Edit path');
  await expect(getButton(page, 'Point B')).toBeVisible();
  await waitForMap(page);
  await dragOnMap(page, getFarmPosition(0, 30), getFarmPosition(0, 60));
  await expect(getFigure(page, 'line-length')).toHaveText(/^(59|60)/);
  await getButton(page, 'Save').click();

  await runPathCommand(page, 'Rename path');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ridges');
  // A path that a sync adds meanwhile takes neither the selection nor the dialog.
  const [{ fieldId }] = await readPaths(page);
  const createdAt = '2099-01-01T00:00:00.000Z';
  await seedRecords(page, { paths: [buildPath({ fieldId, createdAt })] });
  await expect(page.getByText('2 paths').last()).toBeAttached();
  await getButton(page, 'Save').click();
  await expect(getFigure(page, 'selected-path')).toHaveText('Ridges');
  await expect(getFigure(page, 'line-length')).toHaveText(/^(59|60)/);

  await runPathCommand(page, 'Delete path');
  await getButton(page, 'Delete').click();
  await expect(getFigure(page, 'selected-path')).toHaveText('AB line');
});

test('a generated path takes its angle from an edge, a line or the user, and follows a boundary edit', async ({
  page,
}) => {
  const passAngle = getFigure(page, 'pass-angle');
  const readMaxEastM = async () => {
    const { polyline } = (await readPaths(page)).at(-1)!;
    return Math.max(...polyline.map(point => farmPlane.toPoint(point).x));
  };
  await openSeededField(page, '0,0 50,0 50,100 0,100', {
    boundarySource: 'tapped',
    isAccuracyAcknowledged: false,
  });
  await addStraightPath(
    page,
    'Diagonal',
    getFarmPosition(5, 30),
    getFarmPosition(45, 70),
  );
  await openPathEditor(page, 'Auto-generate');
  await expect(passAngle).toHaveText('0.0°');
  await expect(getFigure(page, 'coverage-ratio')).toHaveText(/^(9\d|100)%/);
  await page.getByRole('radio', { name: 'Edge' }).click();
  await tapPositions(page, [getFarmPosition(25, 95)]);
  await expect(passAngle).toHaveText('90.0°');
  await page.getByRole('radio', { name: 'Line' }).click();
  await expect(passAngle).toHaveText(/^4[45]\./);
  await page.getByRole('radio', { name: 'Angle' }).click();
  await page.getByRole('textbox', { name: 'Heading' }).fill('30');
  await expect(passAngle).toHaveText('30.0°');
  await savePath(page, 'Whole field', { hasAccuracyNotice: true });
  expect(await readMaxEastM()).toBeLessThan(50);

  await getButton(page, 'Edit field').click();
  await expect(getButton(page, 'Corner 1')).toBeVisible();
  await tapPositions(page, [getFarmPosition(62, 25)]);
  await saveField(page);
  await expect.poll(readMaxEastM).toBeGreaterThan(55);
});

test('a curve and a memory path are recorded by driving', async ({ page }) => {
  await seedMachine(page);
  await openSeededField(page, '-15,-10 25,-10 25,75 -15,75');
  for (const [modeName, waypoints, expectedPassCount] of [
    ['Curve AB', '0,10 2,20 5,30', /^\d\d$/],
    ['Memory', '7,40 7,50 5,60', /^1$/],
  ] as const) {
    await openPathEditor(page, modeName);
    await expect(getText(page, 'RTK fixed')).toBeVisible();
    await startRecording(page);
    await driveThrough(page, getFarmPositions(waypoints));
    await finishRecording(page);
    await getButton(page, 'Undo').click();
    await expect(getText(page, 'Your recording was kept')).toBeVisible();
    await finishRecording(page);
    await expect(getFigure(page, 'line-length')).toHaveText(/^(29|30)/);
    await expect(getFigure(page, 'pass-count')).toHaveText(expectedPassCount);
    await savePath(page, `${modeName} 1`);
  }
  expect(await readPaths(page)).toMatchObject([
    { mode: 'curve' },
    { mode: 'memory' },
  ]);

  // A line that a sync stores during a new recording is kept as a copy.
  await runPathCommand(page, 'Edit path');
  await getButton(page, 'Record again').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  const [{ sourcePoints }, { id }] = await readPaths(page);
  await updateRecord(page, 'paths', id, { sourcePoints });
  await driveThrough(page, getFarmPositions('3,68'));
  await finishRecording(page);
  await getButton(page, 'Save').click();
  await expect
    .poll(async () => (await readPaths(page)).map(path => path.name))
    .toContain('Memory 1 (2)');
});

test('an imported line is switched from repeats to a replay', async ({
  page,
}) => {
  const field = await openSeededField(page, '0,0 30,0 30,100 0,100');
  await getButton(page, 'Add path').click();
  await getText(page, 'Import AB curve').click();
  await expect(
    page.getByRole('heading', { name: 'Import', exact: true }),
  ).toBeVisible();
  await getButton(page, 'Back').click();

  const sourcePoints = getFarmPositions('15,10 17,50 15,90');
  await seedRecords(page, {
    paths: [buildPath({ fieldId: field.id, mode: 'imported', sourcePoints })],
  });
  await expect(getFigure(page, 'pass-count')).toHaveText(/^\d\d$/);
  await runPathCommand(page, 'Edit path');
  await page.getByRole('switch', { name: 'Drive once, as recorded' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add path')).toBeVisible();
  await expect(getFigure(page, 'pass-count')).toHaveText('1');
});

test('the field and path of a running job cannot be changed', async ({
  page,
}) => {
  await startFarmJob(page, { lengthM: 600 });
  await expectJobState(page, 'Running');
  await openField(page, 'North paddy');
  await getButton(page, 'Edit field').click();
  await expect(getText(page, 'A job is running here')).toBeVisible();
  await runPathCommand(page, 'Delete path');
  await getButton(page, 'Field options').click();
  await getButton(page, 'Delete field').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await readPaths(page)).toHaveLength(1);
});

test('the controls stay in place while a route is planned', async ({
  page,
}) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await seedMachine(page);
  await openSeededField(page, '0,0 950,0 1000,900 450,450 0,1000');
  await openPathEditor(page, 'Auto-generate');
  await expect(getButton(page, 'Save')).toBeEnabled();

  const controls = page
    .getByRole('radio', { name: 'Best' })
    .or(page.getByRole('switch'));
  const frames = await controls.evaluateAll(async elements => {
    const samples = [];
    elements[1].click();
    do {
      samples.push({
        isPlanning: !!document.querySelector('[role=progressbar]'),
        tops: elements.map(element => element.getBoundingClientRect().top),
      });
      await new Promise(requestAnimationFrame);
    } while (document.querySelector('[aria-label=Save][aria-disabled=true]'));
    return samples;
  });
  expect(frames.some(({ isPlanning }) => isPlanning)).toBe(true);
  expect(new Set(frames.map(({ tops }) => tops.join())).size).toBe(1);
});

test('turns that do not fit are announced without moving an input', async ({
  page,
}) => {
  await seedMachine(page);
  await openSeededField(page, '0,0 7.5,0 7.5,60 0,60');
  await openPathEditor(page, 'Straight AB');
  await tapPositions(page, getFarmPositions('3.75,10 3.75,50'));
  await expect(getButton(page, 'Save')).toBeEnabled();
  const toggle = page.getByRole('switch', { name: 'Automatic turns' });
  await toggle.evaluate(element => element.scrollIntoView());
  const box = await toggle.boundingBox();
  await toggle.click();
  await expect(getText(page, /turns? by hand \(dashed\)/)).toBeVisible();
  expect(await toggle.boundingBox()).toEqual(box);
});
