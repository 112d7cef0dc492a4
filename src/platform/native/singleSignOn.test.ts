import type { authorize, AuthorizeResult } from 'react-native-app-auth';
import { createSingleSignOn } from './singleSignOn';

test("runs a PKCE flow with the backend's nonce and a forced login", async () => {
  const appAuth: { authorize: typeof authorize } = {
    authorize: jest.fn(async () => ({ idToken: 'token' } as AuthorizeResult)),
  };
  const provider = { issuer: 'https://id.example.com', clientId: 'app' };
  const idToken = await createSingleSignOn(appAuth).requestIdToken({
    ...provider,
    nonce: 'n',
  });
  expect(idToken).toBe('token');
  expect(appAuth.authorize).toHaveBeenCalledWith(
    expect.objectContaining({
      ...provider,
      usePKCE: true,
      additionalParameters: { nonce: 'n', prompt: 'login' },
    }),
  );
});
