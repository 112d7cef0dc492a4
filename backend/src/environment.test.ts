import { parseEnvironment, serverEnvironmentSchema } from './environment';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.example.com/furrowline',
  TOKEN_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Furrowline <app@example.com>',
};

const parseWithChanges = changes =>
  parseEnvironment(serverEnvironmentSchema, {
    ...VALID_ENVIRONMENT,
    ...changes,
  });

test.each(Object.keys(VALID_ENVIRONMENT))('%s has no default', name => {
  expect(() => parseWithChanges({ [name]: '' })).toThrow(`${name}: is not set`);
});

test.each([
  [{ TOKEN_SECRET: 'hunter2' }, 'TOKEN_SECRET: Too small'],
  [{ DATABASE_URL: 'mysql://user:hunter2@example.com' }, 'DATABASE_URL'],
  [{ OIDC_ISSUER: 'https://id.example.com' }, 'OIDC_CLIENT_ID: must be set'],
  [{ OIDC_ISSUER: 'http://id.example.com', OIDC_CLIENT_ID: 'app' }, 'https://'],
])(
  '%j is refused without its secret being printed',
  (changes, expectedMessage) => {
    expect(() => parseWithChanges(changes)).toThrow(expectedMessage);
    expect(() => parseWithChanges(changes)).not.toThrow('hunter2');
  },
);

test('by default it listens on loopback and trusts only a proxy there', () => {
  expect(parseWithChanges({ PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
    TRUSTED_PROXIES: ['loopback'],
  });
});
