import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';

export { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../../dev/testing/chromium';
export { expect };

/** Loads the app. `window.furrowlineDev` is then its `DevEnvironment`. */
export async function openApp(page) {
  await page.goto('/');
  await page.waitForFunction(
    () =>
      window.furrowlineDev &&
      window.furrowlineDev.app.session.store.getState().status !== 'loading',
  );
}

/** Opens a session without the sign-in form. `method` is `signUp` or `signIn`. */
export async function openSession(page, method, credentials) {
  await openApp(page);
  await page.evaluate(
    ([name, body]) => window.furrowlineDev.app.auth[name](body),
    [method, credentials],
  );
  await page.waitForFunction(() => !!window.furrowlineDev.services);
}

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Returns a figure of the screen in front, such as `pass-count` or `job-area`. */
export function getFigure(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

/** Returns the number that a figure starts with. */
export async function readFigure(page, testId) {
  const figure = getFigure(page, testId);
  await expect(figure).toHaveText(/^\d/);
  return parseFloat((await figure.textContent()).replaceAll(',', ''));
}

/** Like `getByText`, without the tabs and screens that are mounted behind the one in front. */
export function getText(page, text, options = undefined) {
  return page
    .getByText(text, options)
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Changes the simulated phone: see `DeviceState`. */
export function setDeviceState(page, changes) {
  return page.evaluate(
    state => window.furrowlineDev.device.setState(state),
    changes,
  );
}

/** Returns the details of the simulated phone's events of one `kind`. */
export async function getDeviceEvents(page, kind) {
  const events = await page.evaluate(
    () => window.furrowlineDev.device.getState().events,
  );
  return events.filter(event => event.kind === kind).map(event => event.detail);
}

export function setPreferences(page, changes) {
  return page.evaluate(
    state => window.furrowlineDev.app.preferencesStore.setState(state),
    changes,
  );
}

/** `page` starts signed in to a new account, and fails the test on an uncaught error. */
export const test = baseTest.extend({
  isSignedIn: [true, { option: true }],
  credentials: ({}, provide) => provide(createCredentials()),
  page: async ({ page, credentials, isSignedIn }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await (isSignedIn
      ? openSession(page, 'signUp', credentials)
      : openApp(page));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
  /** A second device, signed in to the account of `page`. */
  otherPage: async ({ page, credentials }, provide) => {
    const context = await page.context().browser().newContext();
    const otherPage = await context.newPage();
    await openSession(otherPage, 'signIn', credentials);
    await provide(otherPage);
    await context.close();
  },
});
