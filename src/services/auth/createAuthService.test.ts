import { createMemoryState } from '../../../dev/server/memory/MemoryState';
import { openMemoryStorage } from '../../../dev/server/storage';
import { createTestBackend } from '../../../dev/testing/testBackend';
import { createVirtualClock } from '../../../dev/testing/virtualClock';
import { ApiError } from '../api/ApiError';
import { createApiClient } from '../api/createApiClient';
import { createAuthService } from './createAuthService';

const NETWORK_ERROR = new ApiError({ code: 'network', message: 'offline' });
const backendState = createMemoryState();
const backend = createTestBackend({ storage: openMemoryStorage(backendState) });
let httpClient;

beforeAll(async () => {
  const baseUrl = await backend.server.listen({ host: '127.0.0.1', port: 0 });
  httpClient = createApiClient({ baseUrl });
});
afterAll(() => backend.close());

const expireAccessTokens = () => backend.advanceTime(3600_000);

function createStorage() {
  const items = new Map();
  return {
    items,
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => items.set(key, value)),
    removeItem: async key => items.delete(key),
  };
}

async function createSignedInDevice() {
  const { account, credentials } = await backend.registerAccount();
  const sendRefresh = jest.fn(httpClient.sendRequest);
  const sendRequest = jest.fn(request =>
    (request.path === '/auth/refresh' ? sendRefresh : httpClient.sendRequest)(
      request,
    ),
  );
  const device = {
    account,
    credentials,
    sendRefresh,
    apiClient: { sendRequest },
    clock: createVirtualClock(),
    preferences: createStorage(),
    secureStorage: createStorage(),
    async launchApp() {
      device.auth?.dispose();
      device.auth = await createAuthService(device);
    },
    getState: () => device.auth.store.getState(),
    /** Resolves to `ok` or to the error code. */
    sendProbe: () =>
      device.auth
        .getAccountClient(account.id)
        .sendRequest({ method: 'GET', path: '/dealers' })
        .then(
          () => 'ok',
          error => error.code ?? error.message,
        ),
  };
  await device.launchApp();
  await device.auth.signIn(credentials);
  return device;
}

test('a launch restores the account without the network or the keychain', async () => {
  const device = await createSignedInDevice();
  device.apiClient.sendRequest.mockClear();
  await device.launchApp();
  expect(device.getState().account).toEqual(device.account);
  expect(device.apiClient.sendRequest).not.toHaveBeenCalled();
  expect(device.secureStorage.getItem).not.toHaveBeenCalled();
  expect([...device.preferences.items.values()].join()).not.toMatch(/token/i);
  expect(await device.sendProbe()).toBe('ok');
});

test('concurrent 401s share one refresh', async () => {
  const device = await createSignedInDevice();
  await device.launchApp();
  expireAccessTokens();
  const results = await Promise.all(
    Array.from({ length: 8 }, device.sendProbe),
  );
  expect(results).toEqual(Array(8).fill('ok'));
  expect(device.sendRefresh).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'a lost refresh response',
    'network',
    device =>
      device.sendRefresh.mockImplementationOnce(async request => {
        await httpClient.sendRequest(request);
        throw NETWORK_ERROR;
      }),
  ],
  [
    'a failed keychain write',
    'full',
    device =>
      device.secureStorage.setItem.mockRejectedValueOnce(new Error('full')),
  ],
  [
    'a locked keychain',
    'locked',
    device =>
      device.secureStorage.getItem.mockRejectedValueOnce(new Error('locked')),
  ],
])(
  'the session survives %s, three launches in a row',
  async (_title, expectedResult, injectFault) => {
    const device = await createSignedInDevice();
    for (let launchCount = 0; launchCount < 3; launchCount++) {
      await device.launchApp();
      expireAccessTokens();
      injectFault(device);
      expect(await device.sendProbe()).toBe(expectedResult);
    }
    expect(await device.sendProbe()).toBe('ok');
    expect(device.getState().isSessionExpired).toBe(false);
  },
);

test('a refused refresh flags the session, and keeps the account until sign-out', async () => {
  const device = await createSignedInDevice();
  const { account } = device;
  backend.advanceTime(401 * 24 * 3600_000);
  expect(await device.sendProbe()).toBe('session_expired');
  expect(await device.sendProbe()).toBe('session_expired');
  expect(device.sendRefresh).toHaveBeenCalledTimes(1);
  expect(device.getState()).toMatchObject({ account, isSessionExpired: true });

  await device.auth.signOut();
  expect(device.getState()).toEqual({
    account: null,
    isSessionExpired: true,
    lastEmail: account.email,
    orphanedAccounts: [{ ...account, status: 'active' }],
  });
  await device.auth.signIn(device.credentials);
  expect(device.getState()).toMatchObject({
    isSessionExpired: false,
    orphanedAccounts: [],
  });
  expect(await device.sendProbe()).toBe('ok');
});

test.each([
  ['at once ends', 0, 'session_expired'],
  ['after a suspension of the app does not end', 3600_000, 'ok'],
])(
  'a refreshed token refused %s the session',
  async (_title, suspensionMs, expectedResult) => {
    const device = await createSignedInDevice();
    expireAccessTokens();
    device.sendRefresh.mockImplementationOnce(async request => {
      const tokens = await httpClient.sendRequest(request);
      expireAccessTokens();
      await device.clock.advance(suspensionMs);
      return tokens;
    });
    expect(await device.sendProbe()).toBe(expectedResult);
  },
);

describe('a signed-out account', () => {
  let device;
  let accountId;
  const refreshStatus = () => device.auth.refreshOrphanStatus(accountId);

  function isErasable() {
    const onDeleted = jest.fn();
    device.auth.events.once('accountDeleted', onDeleted);
    device.auth.eraseOrphanedAccount(accountId);
    return onDeleted.mock.calls[0]?.[0] === accountId;
  }

  beforeEach(async () => {
    device = await createSignedInDevice();
    accountId = device.account.id;
    await device.auth.signOut();
    await device.launchApp();
  });

  test('is erasable only while the backend lacks it', async () => {
    expect(await refreshStatus()).toBe('active');
    expect(isErasable()).toBe(false);

    const entry = backendState.accounts.get(accountId);
    backendState.accounts.delete(accountId);
    expect(await refreshStatus()).toBe('lost');
    expect(isErasable()).toBe(true);

    backendState.accounts.set(accountId, entry);
    expect(await refreshStatus()).toBe('active');
    expect(isErasable()).toBe(false);
  });

  test('is not confirmed as lost offline, but stays erasable', async () => {
    backendState.accounts.delete(accountId);
    await refreshStatus();
    device.apiClient.sendRequest.mockRejectedValue(NETWORK_ERROR);
    await device.launchApp();
    expect(await refreshStatus()).toBeUndefined();
    expect(isErasable()).toBe(true);
  });

  test('stays deleted when a restore loses its tombstone', async () => {
    await backend.repositories.accounts.deleteAccount(accountId);
    expect(await refreshStatus()).toBe('deleted');
    backendState.deletedAccountIds.delete(accountId);
    await device.launchApp();
    expect(await refreshStatus()).toBe('deleted');
    expect(isErasable()).toBe(true);
  });

  test('stays listed beside a new account with its email, until it is removed', async () => {
    backendState.accounts.delete(accountId);
    await refreshStatus();
    await device.auth.signUp(device.credentials);
    expect(isErasable()).toBe(false);
    await device.auth.signOut();
    expect(isErasable()).toBe(true);

    const pendingStatus = refreshStatus();
    await device.auth.removeOrphanedAccount(accountId);
    expect(await pendingStatus).toBeUndefined();
    expect([...device.preferences.items.values()].join()).not.toContain(
      accountId,
    );
  });

  test('that version 1.0 listed is checked like any other', async () => {
    const { items } = device.preferences;
    items.clear();
    items.set('orphanedAccounts', JSON.stringify([device.account]));
    await device.launchApp();
    expect(isErasable()).toBe(true);
    await backend.repositories.accounts.deleteAccount(accountId);
    expect(await refreshStatus()).toBe('deleted');
    expect(Object.fromEntries(items)).toEqual({
      'orphanedAccounts.2': JSON.stringify([
        { ...device.account, status: 'deleted' },
      ]),
    });
  });
});

test('sign-out ends the session when storage is full', async () => {
  const device = await createSignedInDevice();
  device.preferences.setItem.mockRejectedValue(new Error('full'));
  await expect(device.auth.signOut()).rejects.toThrow('full');
  await device.launchApp();
  expect(device.getState().account).toBeNull();
});

test('sign-out during a refresh leaves no token, and revokes the session', async () => {
  const device = await createSignedInDevice();
  let refreshToken;
  expireAccessTokens();
  device.sendRefresh.mockImplementationOnce(async request => {
    const tokens = await httpClient.sendRequest(request);
    refreshToken = tokens.refreshToken;
    await device.auth.signOut();
    return tokens;
  });
  expect(await device.sendProbe()).toBe('cancelled');
  expect(device.secureStorage.items.size).toBe(0);
  await device.apiClient.sendRequest.mock.results.at(-1).value;
  const response = await backend.sendRequest('POST', '/auth/refresh', {
    refreshToken,
  });
  expect(response.statusCode).toBe(401);
});

test('sign-out works offline', async () => {
  const device = await createSignedInDevice();
  device.apiClient.sendRequest.mockRejectedValue(NETWORK_ERROR);
  await device.auth.signOut();
  await device.launchApp();
  expect(device.getState().account).toBeNull();
});

test("an account's client never sends the next account's token", async () => {
  const device = await createSignedInDevice();
  await device.auth.signOut();
  await device.auth.signIn((await backend.registerAccount()).credentials);
  expect(await device.sendProbe()).toBe('cancelled');
});

test('only a confirmed deletion emits accountDeleted', async () => {
  const { auth, account, credentials, secureStorage } =
    await createSignedInDevice();
  const onDeleted = jest.fn();
  auth.events.on('accountDeleted', onDeleted);
  await expect(
    auth.deleteAccount(account.id, { password: 'wrong' }),
  ).rejects.toMatchObject({ code: 'wrong_password' });
  expect(auth.store.getState()).toMatchObject({
    account,
    isSessionExpired: false,
  });

  await auth.deleteAccount(account.id, { password: credentials.password });
  expect(onDeleted.mock.calls).toEqual([[account.id]]);
  expect(auth.store.getState()).toMatchObject({
    account: null,
    lastEmail: null,
  });
  expect(secureStorage.items.size).toBe(0);
});
