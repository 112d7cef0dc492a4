import { FARM_ACCOUNT } from '../dev/server/demo/demoAccounts';
import { submitSignIn } from './support/account';
import { expectJobState, getSavedPointCount } from './support/drive';
import { expect, getButton, openTab, test } from './support/fixtures';

test.use({ isSignedIn: false });

test('the demo tractor steers two taps after sign-in', async ({ page }) => {
  await submitSignIn(page, FARM_ACCOUNT);
  await expect(page.getByText('Red tractor')).toBeVisible();
  await openTab(page, 'Drive');
  await page.waitForFunction(
    () => window.furrowlineDev.services.jobController.store.getState().guidance,
  );
  await getButton(page, 'Start').click();
  await expectJobState(page, 'Running');
  await expect.poll(() => getSavedPointCount(page)).toBeGreaterThan(2);
});
