import { buildField } from '../dev/testing/records';
import { registerAccount, setFaultMode, submitSignIn } from './support/account';
import { openField } from './support/fields';
import { captureSharedFile } from './support/files';
import {
  expect,
  getButton,
  getText,
  getTextbox,
  openApp,
  test,
} from './support/fixtures';
import { seedRecords } from './support/seed';
import { synchronize } from './support/sync';

/** Waits for the Machines tab, and returns the id of the signed-in account. */
async function waitForAccountId(page) {
  await expect(
    page.getByRole('tab', { name: 'Machines', selected: true }),
  ).toBeVisible();
  return page.evaluate(
    () => window.furrowlineDev.app.auth.store.getState().account.id,
  );
}

function signOut(page) {
  return page.evaluate(() => window.furrowlineDev.app.auth.signOut());
}

async function openProvider(page, buttonName = 'Use single sign-on') {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, buttonName).click(),
  ]);
  return popup;
}

async function logInAtProvider(page, email, buttonName?) {
  const popup = await openProvider(page, buttonName);
  await popup.getByLabel('Email').fill(email);
  await getButton(popup, 'Continue').click({ noWaitAfter: true });
}

async function openAccountDeletion(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await expect(getText(page, 'This cannot be undone')).toBeVisible();
}

/** Whether any file in the browser's private file system contains `text`. */
function isStoredOnDevice(page, text) {
  return page.evaluate(async expectedText => {
    async function readContent(handle) {
      if (handle.kind === 'file') {
        return (await handle.getFile()).text();
      }
      return (await Array.fromAsync(handle.values(), readContent)).join();
    }
    const content = await readContent(await navigator.storage.getDirectory());
    return content.includes(expectedText);
  }, text);
}

function getExportRow(page) {
  return page.getByRole('button', { name: /^Export backup/ });
}

async function eraseCopy(page, field) {
  await getButton(page, 'Erase from this device').click();
  await getButton(page, 'Delete for good').click();
  await expect(getText(page, 'is still on this device')).toBeHidden();
  await expect(async () =>
    expect(await isStoredOnDevice(page, field.name)).toBe(false),
  ).toPass({ timeout: 20_000 });
}

test.describe('signed out', () => {
  test.use({ isSignedIn: false });

  test('sign-up names each mistake, and its session survives an offline launch', async ({
    page,
    request,
    credentials,
  }) => {
    const { account } = await registerAccount(request);
    await getButton(page, 'Create account').click();
    await expect(getText(page, '8 characters or more')).toBeVisible();
    await getTextbox(page, 'Email').fill('taro@');
    await getTextbox(page, 'Password').fill('short');
    await getButton(page, 'Create account').click();
    await expect(getText(page, 'Enter an address such as')).toBeVisible();
    await expect(getText(page, 'Use at least 8 characters')).toBeVisible();

    await getTextbox(page, 'Email').fill(` ${account.email.toUpperCase()}`);
    await getTextbox(page, 'Password').fill(credentials.password);
    await getButton(page, 'Create account').click();
    await expect(getText(page, 'already has an account')).toBeVisible();

    await getTextbox(page, 'Email').fill(credentials.email);
    await getTextbox(page, 'Password').press('Enter');
    const accountId = await waitForAccountId(page);
    await setFaultMode(page, 'offline');
    await openApp(page);
    expect(await waitForAccountId(page)).toBe(accountId);
  });

  test('a forgotten password is reset with the emailed code', async ({
    page,
    request,
  }) => {
    const { account } = await registerAccount(request);
    const newCredentials = { email: account.email, password: 'new password' };
    await setFaultMode(page, 'offline');
    await submitSignIn(page, newCredentials);
    await expect(getText(page, 'Cannot reach the server')).toBeVisible();
    await setFaultMode(page, 'none');
    await getButton(page, 'Sign in').click();
    await expect(getText(page, 'email or password is wrong')).toBeVisible();

    await getButton(page, 'Forgot password?').click();
    await getButton(page, 'Send code').click();
    await getTextbox(page, 'Code').fill('00000000');
    await getTextbox(page, 'New password').fill(newCredentials.password);
    await getButton(page, 'Save and sign in').click();
    await expect(getText(page, 'That code is wrong')).toBeVisible();

    const inbox = await request.get('/dev-api/mails', {
      params: { to: account.email },
    });
    const [{ text }] = await inbox.json();
    await getTextbox(page, 'Code').fill(text.match(/\d{8}/)[0]);
    await getButton(page, 'Save and sign in').click();
    expect(await waitForAccountId(page)).toBe(account.id);
    await signOut(page);
    await submitSignIn(page, newCredentials);
    expect(await waitForAccountId(page)).toBe(account.id);
  });

  test('acceptance sso: an identity signs in, returns to its account and deletes it', async ({
    page,
    credentials: { email },
  }) => {
    await (await openProvider(page)).close();
    await expect(getText(page, 'was not completed')).toBeVisible();

    await logInAtProvider(page, email);
    const accountId = await waitForAccountId(page);
    await signOut(page);
    await logInAtProvider(page, email);
    expect(await waitForAccountId(page)).toBe(accountId);

    await openAccountDeletion(page);
    await logInAtProvider(
      page,
      `other.${email}`,
      'Confirm with single sign-on',
    );
    await getButton(page, 'Delete for good').click();
    await expect(getText(page, 'That was a different user')).toBeVisible();
    await logInAtProvider(page, email, 'Confirm with single sign-on');
    await getButton(page, 'Delete for good').click();
    await logInAtProvider(page, email);
    expect(await waitForAccountId(page)).not.toBe(accountId);
  });

  test('single sign-on opens an account with the same email only after its password', async ({
    page,
    request,
  }) => {
    const { account, credentials } = await registerAccount(request);
    await logInAtProvider(page, account.email);
    await getTextbox(page.getByRole('dialog'), 'Password').fill(
      credentials.password,
    );
    await getButton(page, 'Link and sign in').click();
    expect(await waitForAccountId(page)).toBe(account.id);
  });
});

test('a 401 after one refresh returns to sign-in with the reason', async ({
  page,
  credentials,
}) => {
  const accountId = await waitForAccountId(page);
  await seedRecords(page, { fields: [buildField()] });
  await openField(page, 'North paddy');
  await getButton(page, 'Field options').click();
  await getButton(page, 'Delete field').click();
  await expect(getButton(page, 'Delete')).toBeVisible();
  await setFaultMode(page, 'unauthorized');
  await synchronize(page);
  await expect(getText(page, 'Please sign in again')).toBeVisible();
  await expect(page.getByText('North paddy')).toHaveCount(0);
  await expect(getTextbox(page, 'Email')).toHaveValue(credentials.email);
  await setFaultMode(page, 'none');
  await submitSignIn(page, credentials);
  expect(await waitForAccountId(page)).toBe(accountId);
});

test('unsent work of a lost account can be exported after a sign-out, then erased', async ({
  page,
}) => {
  const field = buildField();
  await setFaultMode(page, 'offline');
  await seedRecords(page, { fields: [field] });
  await signOut(page);
  await setFaultMode(page, 'none');
  // A restored backend answers as it does for an id that it never had.
  await page.route('**/auth/account-status', route =>
    route.continue({ postData: { accountId: field.id } }),
  );
  await openApp(page);
  await expect(getText(page, 'no longer on the server')).toBeVisible();

  await setFaultMode(page, 'offline');
  await getExportRow(page).click();
  await expect(getText(page, 'Cannot reach the server')).toBeVisible();
  await setFaultMode(page, 'none');
  const { text } = await captureSharedFile(page, getExportRow(page));
  expect(text).toContain(field.id);
  await eraseCopy(page, field);
});

for (const isSignedOut of [false, true]) {
  test(`an account deleted elsewhere can be erased but not exported, with isSignedOut ${isSignedOut}`, async ({
    page,
    request,
    credentials,
  }) => {
    const field = buildField();
    await seedRecords(page, { fields: [field] });
    if (isSignedOut) {
      await signOut(page);
    }
    const login = await request.post('/api/auth/login', { data: credentials });
    await request.post('/api/account/deletion', {
      headers: { authorization: `Bearer ${(await login.json()).accessToken}` },
      data: { password: credentials.password },
    });
    await openApp(page);

    await expect(getText(page, 'This account was deleted')).toBeVisible();
    await expect(getText(page, 'Please sign in again')).toBeHidden();
    await expect(getExportRow(page)).toBeHidden();
    await eraseCopy(page, field);
  });
}

test('deletion needs the password, and erases the account from the server and the device', async ({
  page,
  credentials,
}) => {
  const field = buildField();
  await seedRecords(page, { fields: [field] });
  await expect(async () =>
    expect(await isStoredOnDevice(page, field.name)).toBe(true),
  ).toPass({ timeout: 20_000 });
  await openAccountDeletion(page);
  for (const [password, expectedText] of [
    ['wrong', 'The password is wrong.'],
    [credentials.password, 'Account deleted'],
  ]) {
    await getTextbox(page, 'Password').fill(password);
    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete for good').click();
    await expect(getText(page, expectedText)).toBeVisible();
  }
  await submitSignIn(page, credentials);
  await expect(getText(page, 'email or password is wrong')).toBeVisible();
  await expect(async () =>
    expect(await isStoredOnDevice(page, field.name)).toBe(false),
  ).toPass({ timeout: 20_000 });
});
