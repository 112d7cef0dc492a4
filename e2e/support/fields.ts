import type { Field, LatLon, Path } from '@furrowline/contracts';
import type { Page } from '@playwright/test';
import { TERMINAL_DEFINITIONS } from '../../dev/simulator/terminalDefinitions';
import { toPositions } from '../../dev/testing/fieldShapes';
import { createLocalPlane } from '../../src/domain/geodesy/localPlane';
import { expect, getButton, getFigure, getTextbox, openTab } from './fixtures';
import { getMapCamera, tapMap, waitForMap } from './map';

/** Metres east and north of where the simulated phone and tractor start. The tractor faces north. */
export const farmPlane = createLocalPlane(TERMINAL_DEFINITIONS[0].pose);

export function getFarmPosition(x: number, y: number) {
  return farmPlane.toLatLon({ x, y });
}

/** Parses space-separated `x,y` pairs in `farmPlane`. */
export function getFarmPositions(coordinates: string) {
  return toPositions(coordinates, farmPlane);
}

export function readFields(page: Page): Promise<Field[]> {
  return page.evaluate(() =>
    window.furrowlineDev.services.database.fields.list(),
  );
}

export function readPaths(page: Page): Promise<Path[]> {
  return page.evaluate(() =>
    window.furrowlineDev.services.database.paths.list(),
  );
}

export async function tapPositions(page: Page, positions: LatLon[]) {
  await waitForMap(page);
  for (const position of positions) {
    await tapMap(page, position);
  }
}

/** Opens an empty field editor from any tab. */
export async function openFieldEditor(page: Page) {
  await openTab(page, 'Fields');
  await getButton(page, 'Add field').click();
  await waitForMap(page);
  await expect
    .poll(async () => (await getMapCamera(page)).zoom)
    .toBeGreaterThan(13);
}

export async function saveField(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add path')).toBeVisible();
}

/** Opens a field's screen from any tab. */
export async function openField(page: Page, name: string) {
  await openTab(page, 'Fields');
  await page.getByTestId('field-card').filter({ hasText: name }).click();
}

/** Opens the path editor from a field's screen. `modeName` is the label in the chooser, such as `A+`. */
export async function openPathEditor(page: Page, modeName: string) {
  await getButton(page, 'Add path').click();
  await page.getByRole('dialog').getByText(modeName, { exact: true }).click();
  await expect(
    page.getByRole('heading', { name: modeName, exact: true }),
  ).toBeVisible();
}

/** Saves a new path, and ends on the field's screen. `hasAccuracyNotice` expects and accepts that notice. */
export async function savePath(
  page: Page,
  name: string,
  { hasAccuracyNotice = false } = {},
) {
  await getButton(page, 'Save').click();
  if (hasAccuracyNotice) {
    await getButton(page, 'I understand').click();
  }
  const dialog = page.getByRole('dialog');
  await getTextbox(dialog, 'Name').fill(name);
  await getButton(dialog, 'Save').click();
  await expect(getFigure(page, 'selected-path')).toHaveText(name);
}

/** Adds a straight AB path from a field's screen. Its "Drive path" button then opens Drive. */
export async function addStraightPath(
  page: Page,
  name: string,
  pointA: LatLon,
  pointB: LatLon,
) {
  await openPathEditor(page, 'Straight AB');
  await tapPositions(page, [pointA, pointB]);
  await savePath(page, name);
}

export async function startRecording(page: Page) {
  await getButton(page, 'Start recording').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
}

/** Presses Finish, and waits for the commits that an accelerated drive has queued. */
export async function finishRecording(page: Page) {
  await getButton(page, 'Finish').click();
  await expect(getButton(page, 'Save')).toBeVisible({ timeout: 120_000 });
}
