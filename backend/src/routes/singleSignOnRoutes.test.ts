import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { fastify } from 'fastify';
import { SignJWT, UnsecuredJWT } from 'jose';
import {
  describeBackends,
  expectRefusal,
} from '../../../dev/testing/describeBackends';
import { createTestBackend } from '../../../dev/testing/testBackend';

const CLIENT_ID = 'furrowline';
const createKeyPair = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
const providerKeys = createKeyPair();
const provider = fastify({ forceCloseConnections: true });
let issuer;
let isProviderAvailable = true;

beforeAll(async () => {
  provider.get('/.well-known/openid-configuration', (_request, reply) =>
    isProviderAvailable
      ? { issuer, jwks_uri: `${issuer}/keys` }
      : reply.code(500).send(),
  );
  provider.get('/keys', () => ({
    keys: [providerKeys.publicKey.export({ format: 'jwk' })],
  }));
  issuer = await provider.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => provider.close());

const getOptions = () => ({
  config: { singleSignOn: { issuer, clientId: CLIENT_ID } },
  logger: { level: 'silent' },
});

const createTokenSigner = keys => claims =>
  new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256' })
    .sign(keys.privateKey);

async function createProof(
  backend,
  claims = {},
  signToken = createTokenSigner(providerKeys),
) {
  const challenge = await backend.sendRequest('POST', '/auth/sso/challenge');
  const { nonce, ticket } = challenge.json();
  const idToken = await signToken({
    iss: issuer,
    aud: CLIENT_ID,
    sub: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + 3600,
    nonce,
    ...claims,
  });
  return { idToken, ticket };
}

describeBackends(
  'single sign-on routes',
  backend => {
    const signIn = body => backend.sendRequest('POST', '/auth/sso', body);
    const openSession = async claims =>
      (await signIn(await createProof(backend, claims))).json();

    test('the subject identifies the account, whatever its email', async () => {
      const email = 'shared@example.com';
      const { account } = await openSession({ sub: 'first', email });
      expect(account).toMatchObject({ email, hasPassword: false });
      const renamedSession = await openSession({
        sub: 'first',
        email: 'b@example.com',
      });
      expect(renamedSession.account.id).toBe(account.id);
      const other = await openSession({ sub: 'second', email });
      expect(other.account.id).not.toBe(account.id);
    });

    test('a subject of an earlier issuer opens no account', async () => {
      const id = randomUUID();
      await backend.repositories.accounts.insertAccount(
        { id, email: null, passwordHash: null },
        { issuer: 'https://earlier.example.com', subject: '1' },
      );
      expect((await openSession({ sub: '1' })).account.id).not.toBe(id);
    });

    test.each([
      ['signature', {}, createTokenSigner(createKeyPair())],
      ['"alg"', {}, claims => new UnsecuredJWT(claims).encode()],
      ['Invalid Compact JWS', {}, () => 'not a token'],
      ['"iss"', { iss: 'https://other.example.com' }, undefined],
      ['"aud"', { aud: 'other' }, undefined],
      ['"azp"', { aud: [CLIENT_ID, 'other'], azp: 'other' }, undefined],
      ['"exp"', { exp: 1 }, undefined],
      ['"exp"', { exp: undefined }, undefined],
      ['"nonce"', { nonce: 'other' }, undefined],
      ['"sub"', { sub: undefined }, undefined],
    ])(
      'a token is refused for %s with claims %j',
      async (cause, claims, signToken) => {
        const response = await signIn(
          await createProof(backend, claims, signToken),
        );
        expectRefusal(response, 403, 'invalid_id_token', cause);
      },
    );

    test('a proof works once, and only with its own ticket', async () => {
      const proof = await createProof(backend);
      const { ticket } = await createProof(backend);
      expectRefusal(
        await signIn({ ...proof, ticket }),
        403,
        'invalid_id_token',
      );
      expect((await signIn(proof)).statusCode).toBe(200);
      expectRefusal(await signIn(proof), 403, 'invalid_id_token', 'been used');
    });

    test('a ticket is not a bearer token', async () => {
      const { ticket } = await createProof(backend);
      const response = await backend.createSender(ticket)('GET', '/dealers');
      expectRefusal(response, 401, 'invalid_token');
    });

    test('a matching email opens an account only with its password, until that is reset', async () => {
      const { account, credentials } = await backend.registerAccount();
      const { email, password } = credentials;
      const claims = { sub: randomUUID(), email, email_verified: true };
      const proof = await createProof(backend, claims);
      expectRefusal(await signIn(proof), 409, 'password_required');
      const refusal = await signIn({ ...proof, password: 'wrong' });
      expectRefusal(refusal, 401, 'invalid_credentials');
      expect((await signIn({ ...proof, password })).json().account).toEqual(
        account,
      );
      expect((await openSession(claims)).account).toEqual(account);

      const resetPath = '/auth/password-reset';
      await backend.sendRequest('POST', `${resetPath}/code`, {
        email,
        language: 'en',
      });
      const [code] = backend.sentMails.at(-1).text.match(/\d{8}/);
      await backend.sendRequest('POST', resetPath, { email, code, password });
      expect((await openSession(claims)).code).toBe('password_required');
    });

    test('only its own identity deletes an account without a password', async () => {
      const sub = randomUUID();
      const email = `${sub}@example.com`;
      const { account, accessToken } = await openSession({ sub, email });
      const password = 'of the other account';
      await backend.sendRequest('POST', '/auth/register', { email, password });
      const deleteAccount = body =>
        backend.createSender(accessToken)('POST', '/account/deletion', body);

      expectRefusal(await deleteAccount({ password }), 403, 'wrong_password');
      const otherProof = await createProof(backend);
      expectRefusal(
        await deleteAccount({ proof: otherProof }),
        403,
        'wrong_identity',
      );
      const proof = await createProof(backend, { sub });
      expect((await deleteAccount({ proof })).statusCode).toBe(204);
      expect((await openSession({ sub })).account.id).not.toBe(account.id);
    });

    test('a ticket expires', async () => {
      const proof = await createProof(backend);
      backend.advanceTime(16 * 60_000);
      expectRefusal(await signIn(proof), 403, 'invalid_id_token', 'ticket');
    });
  },
  getOptions,
);

test('a provider outage is a 503, after which the same proof works', async () => {
  const backend = createTestBackend(getOptions());
  const proof = await createProof(backend);
  isProviderAvailable = false;
  const refusal = await backend.sendRequest('POST', '/auth/sso', proof);
  isProviderAvailable = true;
  expectRefusal(refusal, 503, 'sso_unavailable');
  const accepted = await backend.sendRequest('POST', '/auth/sso', proof);
  expect(accepted.statusCode).toBe(200);
});

test('single sign-on is refused without a configured issuer', async () => {
  const { sendRequest } = createTestBackend();
  const response = await sendRequest('POST', '/auth/sso/challenge');
  expectRefusal(response, 404, 'sso_not_configured');
});
