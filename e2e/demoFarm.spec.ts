import { FARM_ACCOUNT } from '../dev/server/demo/demoAccounts';
import { submitSignIn } from './support/account';
import { expectJobState, getSavedPointCount } from './support/drive';
import { expect, getButton, getText, openTab, test } from './support/fixtures';
import { expectMapSource } from './support/map';

test.use({ isSignedIn: false });

test('the demo tractor steers two taps after sign-in, and History holds its earlier jobs', async ({
  page,
}) => {
  await submitSignIn(page, FARM_ACCOUNT);
  await expect(getText(page, 'Red tractor')).toBeVisible();
  await openTab(page, 'Drive');
  await page.waitForFunction(
    () => window.furrowlineDev.services.jobController.store.getState().guidance,
  );
  await getButton(page, 'Start').click();
  await expectJobState(page, 'Running');
  await expect.poll(() => getSavedPointCount(page)).toBeGreaterThan(2);

  await getButton(page, 'Stop').click();
  await openTab(page, 'History');
  const earlierJobs = page
    .getByTestId('job-card')
    .filter({ hasText: 'Completed' });
  await expect(earlierJobs).toHaveCount(3);
  await earlierJobs.first().click();
  await expectMapSource(page, 'track');
});
