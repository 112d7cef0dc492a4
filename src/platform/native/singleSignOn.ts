import type * as AppAuth from 'react-native-app-auth';
import type { SingleSignOn } from '../ports/singleSignOn';

/** Its scheme is registered in build.gradle and Info.plist. */
const REDIRECT_URL = 'com.furrowline.app:/oauth/callback';

export function createSingleSignOn(
  appAuth: Pick<typeof AppAuth, 'authorize'>,
): SingleSignOn {
  return {
    async requestIdToken({ issuer, clientId, nonce }) {
      const { idToken } = await appAuth.authorize({
        issuer,
        clientId,
        redirectUrl: REDIRECT_URL,
        scopes: ['openid', 'email'],
        usePKCE: true,
        additionalParameters: { nonce, prompt: 'login' },
        iosPrefersEphemeralSession: true,
      });
      return idToken;
    },
  };
}
