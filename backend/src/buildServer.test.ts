import { randomUUID } from 'node:crypto';
import { expectRefusal } from '../../dev/testing/describeBackends';
import { buildField } from '../../dev/testing/records';
import { createTestBackend } from '../../dev/testing/testBackend';
import { DEFAULT_RATE_LIMITS } from './config';

test('every route in the OpenAPI document, but sign-in and health, requires a bearer token', async () => {
  const { sendRequest } = createTestBackend();
  const { paths } = (await sendRequest('GET', '/openapi.json')).json();
  const { content } = paths['/auth/register'].post.requestBody;
  expect(content['application/json'].schema.properties.password.minLength).toBe(
    8,
  );

  const privatePaths = Object.keys(paths).filter(
    path => !/^\/(auth\/|health$|openapi.json$)/.test(path),
  );
  expect(privatePaths).toEqual(
    expect.arrayContaining(['/account/deletion', '/dealers', '/machines']),
  );
  for (const path of privatePaths) {
    for (const [method, { security }] of Object.entries(paths[path])) {
      expect(security).toEqual([{ bearerToken: [] }]);
      const response = await sendRequest(
        method,
        path.replace('{id}', randomUUID()),
      );
      expectRefusal(response, 401, 'invalid_token');
    }
  }
});

test('an access token ends with its session, after 15 minutes, or when altered', async () => {
  const backend = createTestBackend();
  const user = await backend.registerAccount();
  const other = await backend.registerAccount();
  const getStatus = async accessToken =>
    (await backend.createSender(accessToken)('GET', '/dealers')).statusCode;

  const alteredToken = user.accessToken
    .split('.')
    .with(1, other.accessToken.split('.')[1])
    .join('.');
  expect(await getStatus(alteredToken)).toBe(401);

  const { refreshToken } = other;
  await backend.sendRequest('POST', '/auth/logout', { refreshToken });
  expect(await getStatus(other.accessToken)).toBe(401);

  expect(await getStatus(user.accessToken)).toBe(200);
  backend.advanceTime(15 * 60_000);
  expect(await getStatus(user.accessToken)).toBe(401);
});

test('the health check fails with the database', async () => {
  const backend = createTestBackend({ logger: { level: 'silent' } });
  const checkHealth = () => backend.sendRequest('GET', '/health');
  expect((await checkHealth()).json()).toEqual({ status: 'ok' });
  backend.repositories.checkConnection = () =>
    Promise.reject(new Error('down'));
  expectRefusal(await checkHealth(), 503, 'database_unavailable');
});

test('logs and 500 responses hold no credential, token or coordinate', async () => {
  let log = '';
  const backend = createTestBackend({
    logger: { level: 'trace', stream: { write: line => (log += line) } },
  });
  const user = await backend.registerAccount();
  const { accessToken, refreshToken, credentials } = user;
  const field = buildField();
  const latitude = String(field.boundary[2].lat);
  await user.sendRequest('POST', '/fields', { record: field });
  await user.sendRequest('POST', '/fields', { record: { ...field, name: '' } });
  await user.sendRequest('POST', '/auth/refresh', { refreshToken });
  await user.sendRequest('GET', `/unknown/${latitude}?token=${accessToken}`);
  backend.repositories.catalogs.listEntries = () =>
    Promise.reject(
      Object.assign(new Error('query failed'), { detail: latitude }),
    );
  const failure = await user.sendRequest('GET', `/dealers?lat=${latitude}`);

  expectRefusal(failure, 500, 'internal_error');
  expect(failure.body).not.toContain('query failed');
  expect(log).toContain('query failed');
  expect(log).toContain('"url":"/fields"');
  for (const value of [
    accessToken,
    refreshToken,
    latitude,
    ...Object.values(credentials),
  ]) {
    expect(log).not.toContain(value);
  }
});

test.each([
  [['loopback'], 204],
  [[], 429],
])(
  'with trustedProxies %j, a second forwarded address gets %i',
  async (trustedProxies, expectedStatus) => {
    const requestsPerAddress = { maxCount: 1, windowS: 900 };
    const { server } = createTestBackend({
      config: {
        trustedProxies,
        rateLimits: { ...DEFAULT_RATE_LIMITS, requestsPerAddress },
      },
    });
    const sendFromAddress = address =>
      server.inject({
        method: 'POST',
        url: '/auth/password-reset/code',
        headers: { 'x-forwarded-for': address },
        payload: { email: 'user@example.com', language: 'en' },
      });
    await sendFromAddress('192.0.2.1');
    expectRefusal(await sendFromAddress('192.0.2.1'), 429, 'rate_limited');
    expect((await sendFromAddress('192.0.2.2')).statusCode).toBe(
      expectedStatus,
    );
  },
);
