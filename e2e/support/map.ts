import type { LatLon } from '@furrowline/contracts';
import { expect, type Page } from '@playwright/test';
import { projectToScreen } from '../../src/shared/map/projection';

/** Returns the map of the screen in front. */
export function getMap(page: Page) {
  return page
    .locator('[data-testid="map"]:not([aria-hidden="true"] *)')
    .filter({ visible: true })
    .last();
}

/** Waits until the map has drawn its scene. */
export async function waitForMap(page: Page) {
  await expect(getMap(page)).toHaveAttribute('data-idle', 'true');
}

export async function getMapCamera(page: Page) {
  return JSON.parse((await getMap(page).getAttribute('data-camera'))!);
}

/** Waits until the scene has a non-empty source with id `sourceId`, such as `field`, `route` or `track`. */
export async function expectMapSource(page: Page, sourceId: string) {
  await expect(getMap(page)).toHaveAttribute(
    'data-sources',
    new RegExp(`\\b${sourceId}\\d*\\b`),
  );
}

/** Returns the page coordinates at which the map shows `position`. */
export async function getPagePoint(page: Page, position: LatLon) {
  const camera = await getMapCamera(page);
  const { x, y, width, height } = (await getMap(page).boundingBox())!;
  const point = projectToScreen({ ...camera, width, height }, position);
  return { x: x + point.x, y: y + point.y };
}

/** Taps the map at `position`, to the nearest pixel. Fails when a panel, button or handle covers it. */
export async function tapMap(page: Page, position: LatLon) {
  let point = { x: 0, y: 0 };
  await expect
    .poll(
      async () => {
        point = await getPagePoint(page, position);
        return page.evaluate(
          ({ x, y }) => document.elementFromPoint(x, y)?.tagName,
          point,
        );
      },
      { message: `${JSON.stringify(position)} must be on the uncovered map` },
    )
    .toBe('CANVAS');
  await page.mouse.click(Math.round(point.x), Math.round(point.y));
}

/** Drags from `start` to `end`: a handle when one is at `start`, otherwise the map. */
export async function dragOnMap(page: Page, start: LatLon, end: LatLon) {
  const startPoint = await getPagePoint(page, start);
  const endPoint = await getPagePoint(page, end);
  await page.mouse.move(startPoint.x, startPoint.y);
  await page.mouse.down();
  await page.mouse.move(endPoint.x, endPoint.y, { steps: 6 });
  await page.mouse.up();
}
