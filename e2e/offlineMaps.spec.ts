import { buildField } from '../dev/testing/records';
import { expect, getButton, setDeviceState, test } from './support/fixtures';
import { seedRecords } from './support/seed';

test('offline maps report a failure, download with progress, and are deleted', async ({
  page,
}) => {
  await seedRecords(page, {
    fields: ['East', 'West'].map(name => buildField({ name })),
  });
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: 'Offline maps' }).click();
  const entries = page.getByTestId('offline-entry');
  const eastEntry = entries.filter({ hasText: 'East' });

  // One task, so that the download cannot finish before the connection drops.
  await getButton(page, 'Download the map of East').evaluate(button => {
    button.click();
    window.furrowlineDev.device.setState({ isConnected: false });
  });
  await expect(eastEntry).toContainText('The download stopped');
  await expect(getButton(page, 'Download all (2)')).toBeDisabled();

  await setDeviceState(page, { isConnected: true });
  await getButton(page, 'Download all (2)').click();
  await expect(entries.getByRole('progressbar')).toBeVisible();
  await expect(entries).toHaveText([/Saved.*MB/, /Saved.*MB/]);
  await expect(eastEntry).not.toContainText('The download stopped');

  await getButton(page, 'Delete the map of East').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(eastEntry).toContainText('Not saved');
});
