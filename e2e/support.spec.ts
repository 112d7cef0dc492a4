import { buildField } from '../dev/testing/records';
import { setFaultMode } from './support/account';
import {
  expect,
  getButton,
  getDeviceEvents,
  getText,
  openApp,
  openTab,
  setDeviceState,
  test,
} from './support/fixtures';
import { tapMap } from './support/map';
import { seedRecords } from './support/seed';

const getFirstCard = page => page.getByTestId('dealer-card').first();

function expectOpenedUrls(page, expectedUrls) {
  return expect.poll(() => getDeviceEvents(page, 'url')).toEqual(expectedUrls);
}

async function reopenSupport(page) {
  await openTab(page, 'Machines');
  await openTab(page, 'Support');
}

test("acceptance 11: the phone icon opens the dialer with the dealer's number", async ({
  page,
}) => {
  await setDeviceState(page, {
    position: { lat: 35.9, lon: 126.9, accuracyM: 5 },
  });
  await openTab(page, 'Support');
  await expect(getText(page, 'Nearest to you', { exact: true })).toBeVisible();
  await expect(getFirstCard(page)).toContainText(/김제점.*10\.[89]\d? km/);
  await getButton(page, 'Call 너른들 농기계 김제점').click();
  await getButton(page, 'Email 너른들 농기계 김제점').click();
  await expectOpenedUrls(page, ['tel:0630000108', 'mailto:gimje@example.com']);

  await tapMap(page, { lat: 36.8898, lon: 126.6459 });
  await expect(getFirstCard(page)).toContainText('당진점');
});

test('without the device location, dealers are sorted from the terminal, a field or by region', async ({
  page,
}) => {
  await setDeviceState(page, {
    permissions: { bluetooth: true, location: false, notifications: true },
  });
  await openTab(page, 'Support');
  await expect(getText(page, 'By region')).toBeVisible();
  await getButton(page, 'Use my location').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await getButton(page, 'Cancel').click();

  await seedRecords(page, { fields: [buildField()] });
  await reopenSupport(page);
  await expect(getText(page, 'Nearest to your field')).toBeVisible();
  await expect(getFirstCard(page)).toContainText('新潟営業所');

  await page.evaluate(() =>
    window.furrowlineDev.services.terminal.connect('FL-1001'),
  );
  await reopenSupport(page);
  await expect(getText(page, 'Nearest to your machine')).toBeVisible();
  await expect(getFirstCard(page)).toContainText('空知スマート農機');
});

test('the lists and a manual that was opened once work offline', async ({
  page,
}) => {
  const selectSection = name => page.getByRole('radio', { name }).click();
  const viewer = page.getByTitle('Quick start guide');
  await openTab(page, 'Support');
  await selectSection('Videos');
  await expect(getText(page, 'Calibrating a tractor')).toBeVisible();
  await selectSection('Manuals');
  await getText(page, 'Quick start guide').click();
  await expect(viewer).toBeVisible();
  const systemViewer = page.context().waitForEvent('page');
  await getButton(page, 'Open in another app').click();
  await (await systemViewer).close();
  await expectOpenedUrls(page, [expect.stringMatching(/quick-start-en\.pdf$/)]);

  await setFaultMode(page, 'offline');
  await page.evaluate(async () => {
    const { localValues } = window.furrowlineDev.services.database;
    const catalogs = await localValues.getJson('support.catalogs');
    catalogs.fetchedAtMs -= 3600_000;
    await localValues.setJson('support.catalogs', catalogs);
  });
  await openApp(page);
  // Lists that are an hour old are refreshed when they are shown, and not at launch.
  await expect(page.getByText('Manuals')).toBeAttached();
  await openTab(page, 'History');
  expect(
    await page.evaluate(
      () =>
        window.furrowlineDev.services.support.store.getState().refreshStatus,
    ),
  ).toBe('idle');
  await openTab(page, 'Support');
  await expect(getText(page, 'Not updated since')).toBeVisible();
  await expect(getFirstCard(page)).toBeVisible();
  await selectSection('Manuals');
  await getText(page, 'Saved for offline use').click();
  const content = await viewer.evaluate(async ({ src }) =>
    (await fetch(src)).text(),
  );
  expect(content).toMatch(/^%PDF-/);

  await getButton(page, 'Back').click();
  await getButton(page, 'Language: English').click();
  await getText(page, '한국어').click();
  await getText(page, '빠른 시작 안내서').click();
  await expect(getText(page, 'It has to be downloaded once')).toBeVisible();
  await setFaultMode(page, 'none');
  await getButton(page, 'Try again').click();
  await expect(page.getByTitle('빠른 시작 안내서')).toBeVisible();
});
