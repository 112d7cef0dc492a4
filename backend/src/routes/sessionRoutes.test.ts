import {
  describeBackends,
  expectRefusal,
} from '../../../dev/testing/describeBackends';

const DAY_MS = 24 * 3600 * 1000;

describeBackends('session routes', backend => {
  const requestRefresh = refreshToken =>
    backend.sendRequest('POST', '/auth/refresh', { refreshToken });

  async function rotateToken(refreshToken) {
    const response = await requestRefresh(refreshToken);
    expect(response.statusCode).toBe(200);
    return response.json().refreshToken;
  }

  async function expectTokenRefused(refreshToken) {
    expectRefusal(await requestRefresh(refreshToken), 401, 'session_expired');
  }

  test('a refresh whose response was lost can be repeated days later', async () => {
    const { refreshToken } = await backend.registerAccount();
    const lostToken = await rotateToken(refreshToken);
    expect(lostToken).not.toBe(refreshToken);
    backend.advanceTime(3 * DAY_MS);
    await rotateToken(await rotateToken(refreshToken));
  });

  test('concurrent refreshes all yield the same successor', async () => {
    const { refreshToken } = await backend.registerAccount();
    const successors = await Promise.all(
      Array.from({ length: 5 }, () => rotateToken(refreshToken)),
    );
    expect(new Set(successors).size).toBe(1);
    await rotateToken(successors[0]);
  });

  test('reuse of a superseded token ends that session only', async () => {
    const { refreshToken, credentials } = await backend.registerAccount();
    const login = await backend.sendRequest('POST', '/auth/login', credentials);
    const latestToken = await rotateToken(await rotateToken(refreshToken));
    await expectTokenRefused(refreshToken);
    await expectTokenRefused(latestToken);
    await rotateToken(login.json().refreshToken);
  });

  test('a session lasts 400 days from its last refresh', async () => {
    const { refreshToken } = await backend.registerAccount();
    backend.advanceTime(399 * DAY_MS);
    const secondToken = await rotateToken(refreshToken);
    backend.advanceTime(399 * DAY_MS);
    const thirdToken = await rotateToken(secondToken);
    backend.advanceTime(401 * DAY_MS);
    await expectTokenRefused(thirdToken);
  });
});
