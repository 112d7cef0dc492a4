import {
  describeBackends,
  expectRefusal,
} from '../../../dev/testing/describeBackends';

describeBackends('password routes', backend => {
  const registerAccount = body =>
    backend.sendRequest('POST', '/auth/register', body);
  const logIn = body => backend.sendRequest('POST', '/auth/login', body);

  test('case, spaces and full-width characters do not change the credentials', async () => {
    const registration = await registerAccount({
      email: '　Ｔａｒｏ..ｙ＠Example.JP ',
      password: 'ｔａｎｂｏ２０２７',
    });
    expect(registration.statusCode).toBe(201);
    const email = 'taro..y@example.jp';
    const login = await logIn({ email, password: 'tanbo2027' });
    expect(login.json().account).toEqual({
      id: registration.json().account.id,
      email,
      hasPassword: true,
    });
    expect(login.headers['cache-control']).toBe('no-store');
  });

  test('the password is stored as an argon2id hash', async () => {
    const { account } = await backend.registerAccount();
    const storedAccount = await backend.repositories.accounts.findById(
      account.id,
    );
    expect(storedAccount.passwordHash).toMatch(
      /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
    );
  });

  test('one of several concurrent registrations of an email succeeds', async () => {
    const body = { email: 'race@example.com', password: 'long enough' };
    const responses = await Promise.all(
      [body, body, body].map(registerAccount),
    );
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      201, 409, 409,
    ]);
    expectRefusal(await registerAccount(body), 409, 'email_in_use');
  });

  test('a wrong password and an unknown email get the same response', async () => {
    const { credentials } = await backend.registerAccount();
    const other = await backend.registerAccount();
    const response = await logIn({
      ...credentials,
      password: other.credentials.password,
    });
    expectRefusal(response, 401, 'invalid_credentials');
    const unknownEmailResponse = await logIn({
      ...credentials,
      email: 'none@example.com',
    });
    expect(unknownEmailResponse.body).toBe(response.body);
  });

  test('ten failures in a row block that email only', async () => {
    const { credentials } = await backend.registerAccount();
    const other = await backend.registerAccount();
    const failLogins = length =>
      Promise.all(
        Array.from({ length }, () => logIn({ ...credentials, password: 'x' })),
      );
    await failLogins(9);
    expect((await logIn(credentials)).statusCode).toBe(200);
    const failures = await failLogins(12);
    expect(
      failures.filter(({ statusCode }) => statusCode === 401),
    ).toHaveLength(10);
    const rateLimitedResponse = await logIn(credentials);
    expectRefusal(rateLimitedResponse, 429, 'rate_limited');
    expect(Number(rateLimitedResponse.headers['retry-after'])).toBeGreaterThan(
      0,
    );
    expect((await logIn(other.credentials)).statusCode).toBe(200);
  });
});
