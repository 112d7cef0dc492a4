import {
  describeBackends,
  expectRefusal,
} from '../../../dev/testing/describeBackends';

const email = 'user@example.com';
const password = 'long enough';

describeBackends('malformed input', backend => {
  let user;
  beforeAll(async () => {
    user = await backend.registerAccount();
  });

  test.each([
    ['/auth/register', 'body/email', { email: 'user@example', password }],
    ['/auth/register', 'body/email', { email: 'a\0@example.com', password }],
    ['/auth/register', 'body/password', { email, password: 'short' }],
    ['/auth/register', 'body/password', { email, password: 'x'.repeat(129) }],
    ['/auth/login', 'body/email', { email: [email], password }],
    ['/auth/login', 'body/password', { email }],
    ['/auth/login', 'expected object', []],
    ['/auth/refresh', 'body/refreshToken', { refreshToken: 7 }],
    ['/auth/logout', 'body/refreshToken', {}],
    ['/auth/password-reset/code', 'body/language', { email, language: 'fr' }],
    [
      '/auth/password-reset/code',
      'body/email',
      { email: `${email},${email}`, language: 'en' },
    ],
    ['/auth/password-reset', 'body/code', { email, password, code: '123' }],
    ['/auth/sso', 'body/ticket', { idToken: 'token' }],
    ['/account/deletion', 'one of password and proof', {}],
    ['/account/deletion', 'body/proof/idToken', { proof: { ticket: 'x' } }],
  ])('POST %s names %s', async (url, cause, body) => {
    const response = await user.sendRequest('POST', url, body);
    expectRefusal(response, 400, 'invalid_request', cause);
  });

  test.each([
    ['/dealers?limit=501', 'querystring/limit'],
    ['/dealers?offset=1e30', 'querystring/offset'],
    ['/support-items?offset=first', 'querystring/offset'],
    ['/dealers/%zz', 'not a valid url'],
  ])('GET %s names %s', async (url, cause) => {
    const response = await user.sendRequest('GET', url);
    expectRefusal(response, 400, 'invalid_request', cause);
  });

  test.each([
    [400, 'invalid_request', 'not valid JSON', 'application/json', '{"email":'],
    [
      413,
      'body_too_large',
      '16384 bytes',
      'application/json',
      ' '.repeat(20_000),
    ],
    [415, 'invalid_request', 'Media Type', 'text/xml', '<login/>'],
  ])(
    'a bad body gets %i %s: %s',
    async (status, code, cause, contentType, payload) => {
      const response = await backend.server.inject({
        method: 'POST',
        url: '/auth/login',
        headers: { 'content-type': contentType },
        payload,
      });
      expectRefusal(response, status, code, cause);
    },
  );

  test('a malformed refresh token is refused like an expired one', async () => {
    const body = { refreshToken: 'a.\0.c' };
    const response = await backend.sendRequest('POST', '/auth/refresh', body);
    expectRefusal(response, 401, 'session_expired');
  });

  test('an unknown route is named', async () => {
    const response = await user.sendRequest('GET', '/tractors');
    expectRefusal(response, 404, 'unknown_route', 'GET /tractors');
  });
});
