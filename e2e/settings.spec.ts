import { buildField } from '../dev/testing/records';
import { buildFarm } from './support/drive';
import {
  expect,
  getButton,
  getTextbox,
  openApp,
  openTab,
  test,
} from './support/fixtures';
import { listMachines, pressRow, seedMachine } from './support/machines';
import { seedRecords } from './support/seed';
import { setOnline } from './support/sync';

function getOption(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

test.describe('on a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test('language, theme and units apply everywhere, and survive a restart', async ({
    page,
  }) => {
    await seedMachine(page, { name: 'Tractor', implementWidthM: 3.048 });
    await seedRecords(page, { fields: [buildField()] });
    await getButton(page, '설정').click();
    for (const name of [
      '단보',
      '日本語',
      '坪',
      'English',
      'Daylight',
      'Imperial',
      'ac',
    ]) {
      await getOption(page, name).click();
    }

    await openApp(page);
    await expect(page.getByRole('heading', { name: 'Machines' })).toHaveCSS(
      'color',
      'rgb(11, 11, 26)',
    );
    await openTab(page, 'Fields');
    await expect(page.getByTestId('field-card')).toContainText('0.74 ac');
    await openTab(page, 'Machines');
    await pressRow(page, '10 ft');
    await pressRow(page, 'Edit machine');
    await expect(getTextbox(page, 'Implement width')).toHaveValue('10');
    await getTextbox(page, 'Implement width').fill('8');
    await getButton(page, 'Save').click();
    await expect
      .poll(async () => (await listMachines(page))[0].implementWidthM)
      .toBeCloseTo(2.4384, 3);
  });
});

test('a button that has become enabled looks so after a change of theme', async ({
  page,
}) => {
  await seedRecords(page, buildFarm());
  await openTab(page, 'Drive');
  await expect(getButton(page, 'Adjust')).toBeEnabled();
  await getButton(page, 'Settings').click();
  await getOption(page, 'Daylight').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Adjust')).toHaveCSS('opacity', '1');
});

test('Settings shows licences, and warns of unsent changes before signing out', async ({
  page,
}) => {
  const dialog = page.getByRole('dialog');
  await setOnline(page, false);
  await seedMachine(page);
  await getButton(page, 'Settings').click();
  await pressRow(page, 'Licences');
  for (const name of ['Hermes', 'zustand']) {
    await getTextbox(page, 'Search').fill(name);
    await pressRow(page, name);
    await expect(dialog).toContainText(
      /Copyright.*Permission is hereby granted/s,
    );
    await getButton(dialog, 'Close').click();
  }
  await getButton(page, 'Back').click();

  await getButton(page, 'Sign out').click();
  await expect(dialog).toContainText('1 change has not been sent');
  await getButton(dialog, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
