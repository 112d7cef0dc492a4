import { randomUUID } from 'node:crypto';
import {
  describeBackends,
  expectRefusal,
} from '../../../dev/testing/describeBackends';

const NEW_PASSWORD = 'a new password';

describeBackends('password reset routes', backend => {
  const requestMail = (email, language = 'en') =>
    backend.sendRequest('POST', '/auth/password-reset/code', {
      email,
      language,
    });
  const resetPassword = (email, code) =>
    backend.sendRequest('POST', '/auth/password-reset', {
      email,
      code,
      password: NEW_PASSWORD,
    });
  const logIn = body => backend.sendRequest('POST', '/auth/login', body);

  async function requestCode(email) {
    await requestMail(email);
    return backend.sentMails.at(-1).text.match(/\d{8}/)[0];
  }

  async function expectCodeRefused(email, code) {
    expectRefusal(await resetPassword(email, code), 400, 'invalid_reset_code');
  }

  test('the code changes the password once and ends the sessions of that account only', async () => {
    const user = await backend.registerAccount();
    const other = await backend.registerAccount();
    const { email } = user.credentials;
    const code = await requestCode(email);
    const typedCode = ` ${code.slice(0, 4)} ${code.slice(4)}`.replace(
      /\d/g,
      digit => '０１２３４５６７８９'[digit],
    );
    const session = (await resetPassword(email, typedCode)).json();
    expect(session.account).toEqual(user.account);
    await expectCodeRefused(email, code);
    expectRefusal(
      await user.sendRequest('GET', '/dealers'),
      401,
      'invalid_token',
    );
    expectRefusal(await logIn(user.credentials), 401, 'invalid_credentials');
    expect((await logIn({ email, password: NEW_PASSWORD })).statusCode).toBe(
      200,
    );
    expect((await other.sendRequest('GET', '/dealers')).statusCode).toBe(200);
  });

  test("a replaced code, an expired one and another account's are refused", async () => {
    const { credentials } = await backend.registerAccount();
    const other = await backend.registerAccount();
    const { email } = credentials;
    const replacedCode = await requestCode(email);
    const latestCode = await requestCode(email);
    await expectCodeRefused(email, replacedCode);
    await expectCodeRefused(email, await requestCode(other.account.email));
    backend.advanceTime(31 * 60_000);
    await expectCodeRefused(email, latestCode);
    expect((await logIn(credentials)).statusCode).toBe(200);
  });

  test('an unknown email gets the same responses and no mail', async () => {
    const mailCount = backend.sentMails.length;
    expect((await requestMail('none@example.com')).statusCode).toBe(204);
    expect(backend.sentMails).toHaveLength(mailCount);
    await expectCodeRefused('none@example.com', '12345678');
  });

  test.each([
    ['ja', '確認コード'],
    ['ko', '인증번호'],
  ])('the mail is written in language %s', async (language, expectedWord) => {
    const { email } = (await backend.registerAccount()).credentials;
    await requestMail(email, language);
    expect(backend.sentMails.at(-1)).toMatchObject({
      to: email,
      subject: expect.stringContaining(expectedWord),
    });
  });

  test('mails and attempts are limited, and a new code grants no new attempts', async () => {
    const { email } = (await backend.registerAccount()).credentials;
    await Promise.all(
      Array.from({ length: 10 }, () => expectCodeRefused(email, '00000000')),
    );
    const code = await requestCode(email);
    expectRefusal(await resetPassword(email, code), 429, 'rate_limited');
    await Promise.all(Array.from({ length: 4 }, () => requestMail(email)));
    expectRefusal(await requestMail(email), 429, 'rate_limited');
    expect(backend.sentMails.filter(({ to }) => to === email)).toHaveLength(5);
  });

  test('a sign-in that verified the old password gets no session after the reset', async () => {
    const { accounts, sessions } = backend.repositories;
    const { id, email } = (await backend.registerAccount()).account;
    const { passwordHash } = await accounts.findById(id);
    await resetPassword(email, await requestCode(email));
    const session = {
      accountId: id,
      id: randomUUID(),
      tokenHash: 'hash',
      previousTokenHash: null,
      refreshedAt: new Date(),
    };
    expect(await sessions.insertSession(session, passwordHash)).toBe(false);
  });
});
