import type { Page } from '@playwright/test';
import { buildField } from '../dev/testing/records';
import { computeDistanceM } from '../src/domain/geodesy/geodesic';
import {
  getFarmPosition,
  getFarmPositions,
  openFieldEditor,
  readFields,
  saveField,
  tapPositions,
} from './support/fields';
import {
  expect,
  getButton,
  getText,
  openTab,
  setDeviceState,
  test,
} from './support/fixtures';
import { dragOnMap, getMapCamera, tapMap } from './support/map';
import { seedRecords, updateRecord } from './support/seed';

function selectTool(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

test('a field is drawn, corrected, saved and deleted', async ({ page }) => {
  const area = page.getByTestId('draft-area');
  await openFieldEditor(page);

  await test.step('a bow-tie is refused, with the crossing shown', async () => {
    await tapPositions(page, getFarmPositions('-30,-50 30,50 30,-50 -30,50'));
    await expect(
      page.getByRole('img', { name: 'The outline crosses itself.' }),
    ).toBeVisible();
    await getButton(page, 'Save').click();
    await expect(
      getText(page, 'The outline crosses itself.', { exact: true }),
    ).toBeVisible();
    expect(await readFields(page)).toEqual([]);
  });

  await test.step('corners are deleted, inserted, dragged and undone', async () => {
    await getButton(page, 'Corner 2').click();
    await getButton(page, 'Delete corner').click();
    await expect(area).toHaveText('0.30 ha');
    await dragOnMap(page, getFarmPosition(0, 0), getFarmPosition(30, 50));
    await expect(area).toHaveText('0.60 ha');
    await dragOnMap(page, getFarmPosition(30, 50), getFarmPosition(10, 50));
    await expect(area).toHaveText('0.50 ha');
    await getButton(page, 'Undo').click();
    await expect(area).toHaveText('0.60 ha');
  });

  await test.step('an obstacle and an entrance are added', async () => {
    await selectTool(page, 'Obstacle');
    await tapPositions(page, getFarmPositions('-10,0 10,0 10,20 -10,20'));
    await getButton(page, 'Done').dblclick();
    await selectTool(page, 'Entrance');
    await tapMap(page, getFarmPosition(0, -46));
    await page.getByRole('textbox', { name: 'Name' }).fill(' 北の田 ');
    await saveField(page);
    await expect(page.getByTestId('field-area')).toHaveText('0.56 ha');
    const [field] = await readFields(page);
    expect(field).toMatchObject({ name: '北の田', boundarySource: 'tapped' });
    expect(
      computeDistanceM(field.entrance!, getFarmPosition(0, -50)),
    ).toBeLessThan(0.5);
  });

  await test.step('a save keeps the edits that a sync stored meanwhile', async () => {
    await getButton(page, 'Edit field').click();
    await getButton(page, 'Insert corner 2').click();
    const [{ id }] = await readFields(page);
    const changes = { name: '南の田', entrance: null };
    await updateRecord(page, 'fields', id, changes);
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
      changes.name,
    );
    await saveField(page);
    const [field] = await readFields(page);
    expect(field).toMatchObject(changes);
    expect(field.boundary).toHaveLength(5);
  });

  await getButton(page, 'Field options').click();
  // The confirmation's Delete button appears at this position.
  await getButton(page, 'Delete field').dblclick({
    position: { x: 220, y: 16 },
  });
  expect(await readFields(page)).toHaveLength(1);
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No fields yet')).toBeVisible();
});

test('a long list is searched, and without location the editor opens on the last field', async ({
  page,
}) => {
  const fields = Array.from({ length: 40 }, (_, index) =>
    buildField({ name: `Paddy ${index + 1}` }),
  );
  await seedRecords(page, { fields });
  await openTab(page, 'Fields');
  await expect(getText(page, '40 fields · 12.00 ha in all')).toBeVisible();
  await page.getByRole('textbox', { name: 'Search' }).fill('ｐａｄｄｙ３７');
  await expect(getText(page, '1 field · 0.30 ha')).toBeVisible();
  await expect(getText(page, 'Paddy 37')).toBeVisible();

  await setDeviceState(page, {
    permissions: { bluetooth: true, location: false, notifications: true },
  });
  await openFieldEditor(page);
  const { centre } = await getMapCamera(page);
  expect(computeDistanceM(centre, fields[0].boundary[0])).toBeLessThan(100);
  await getButton(page, 'Go to my location').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});
