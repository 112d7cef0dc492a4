import { buildField } from '../dev/testing/records';
import {
  expect,
  openTab,
  PHONE_VIEWPORT,
  setPreferences,
  TABLET_VIEWPORT,
  test,
} from './support/fixtures';
import { findLayoutDefects, scaleText } from './support/layoutAudit';
import {
  LONG_NAMES,
  SCREEN_TOURS,
  seedLongNamedFarm,
} from './support/screenTours';
import { seedRecords } from './support/seed';

const TEXT_SCALE = 1.3;

/** Adds a field whose card is shorter than that of the long-named one, and compares the two. */
async function expectCardsToShareRowHeight(page) {
  const field = buildField();
  async function measureHeightDifference() {
    const [longCard, shortCard] = await Promise.all(
      [LONG_NAMES.field, field.name].map(name =>
        page.getByRole('button', { name }).boundingBox(),
      ),
    );
    return longCard?.height - shortCard?.height;
  }
  await seedRecords(page, { fields: [field] });
  await openTab(page, 'Fields');
  await page.setViewportSize(TABLET_VIEWPORT);
  await expect.poll(measureHeightDifference).toBeCloseTo(0, 0);
  await page.setViewportSize(PHONE_VIEWPORT);
  await expect.poll(measureHeightDifference).toBeGreaterThan(10);
  await page.evaluate(
    id => window.furrowlineDev.services.database.fields.delete(id),
    field.id,
  );
}

test('screens fit a small phone in three languages, with long names and large text', async ({
  page,
}) => {
  test.slow();
  await seedLongNamedFarm(page);
  await expectCardsToShareRowHeight(page);
  await setPreferences(page, { unitSystem: 'imperial', areaUnit: 'pyeong' });

  async function auditScreen(screenName) {
    // The tours find their controls in English, so it comes last.
    for (const language of ['ja', 'ko', 'en']) {
      await setPreferences(page, { language });
      await scaleText(page, TEXT_SCALE);
      const defects = await findLayoutDefects(page, Object.values(LONG_NAMES));
      expect.soft(defects, `${screenName} in ${language}`).toEqual([]);
    }
  }

  for (const runTour of SCREEN_TOURS) {
    await runTour(page, auditScreen);
  }

  // The audit must be able to fail.
  await page.setViewportSize({ width: 160, height: 740 });
  expect(await findLayoutDefects(page, [])).not.toEqual([]);
});
