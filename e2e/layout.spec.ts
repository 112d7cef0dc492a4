import { expect, setPreferences, test } from './support/fixtures';
import { findLayoutDefects, scaleText } from './support/layoutAudit';
import {
  LONG_NAMES,
  SCREEN_TOURS,
  seedLongNamedFarm,
} from './support/screenTours';

const TEXT_SCALE = 1.3;

test('screens fit a small phone in three languages, with long names and large text', async ({
  page,
}) => {
  test.slow();
  await seedLongNamedFarm(page);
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
