import { FAULT_COOKIE_NAME, type FaultMode } from '../../dev/server/devApi';
import { createCredentials, expect, getButton, getTextbox } from './fixtures';

/** Registers through the API, and returns the session with its credentials. */
export async function registerAccount(request) {
  const credentials = createCredentials();
  const response = await request.post('/api/auth/register', {
    data: credentials,
  });
  await expect(response).toBeOK();
  return { ...(await response.json()), credentials };
}

export async function submitSignIn(page, { email, password }) {
  await getTextbox(page, 'Email').fill(email);
  await getTextbox(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Applies to every later API request of this page's browser context. */
export async function setFaultMode(page, mode: FaultMode) {
  await page
    .context()
    .addCookies([
      { name: FAULT_COOKIE_NAME, value: mode, domain: '127.0.0.1', path: '/' },
    ]);
}
