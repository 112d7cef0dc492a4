import { toBase64url } from '@exodus/bytes/base64.js';
import axios from 'axios';
import type { SingleSignOn } from '../../src/platform/ports/singleSignOn';
import { SSO_CALLBACK_PATH } from '../server/devApi';

const POPUP_POLL_INTERVAL_MS = 100;

function createRandomText(): string {
  return toBase64url(crypto.getRandomValues(new Uint8Array(32)));
}

async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const bytes = new TextEncoder().encode(codeVerifier);
  const digest = await crypto.subtle.digest('SHA-256', bytes);
  return toBase64url(new Uint8Array(digest));
}

/** Resolves to the query of the redirect. The dev provider shares the app's origin, so the popup's address is readable. */
async function waitForRedirect(url: string): Promise<URLSearchParams> {
  const popup = window.open(url, 'single-sign-on', 'width=420,height=520');
  while (popup && !popup.closed) {
    const { pathname, search } = popup.location;
    if (pathname === SSO_CALLBACK_PATH) {
      popup.close();
      return new URLSearchParams(search);
    }
    await new Promise(resolve => setTimeout(resolve, POPUP_POLL_INTERVAL_MS));
  }
  throw new Error('The single sign-on popup was blocked or closed');
}

/** The code flow with PKCE, in a popup. */
export const browserSingleSignOn: SingleSignOn = {
  async requestIdToken({ issuer, clientId, nonce }) {
    const { data: metadata } = await axios.get<Record<string, string>>(
      `${issuer}/.well-known/openid-configuration`,
    );
    const state = createRandomText();
    const codeVerifier = createRandomText();
    const client = {
      client_id: clientId,
      redirect_uri: window.location.origin + SSO_CALLBACK_PATH,
    };
    const query = new URLSearchParams({
      ...client,
      response_type: 'code',
      scope: 'openid email',
      prompt: 'login',
      nonce,
      state,
      code_challenge: await computeCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    const result = await waitForRedirect(
      `${metadata.authorization_endpoint}?${query}`,
    );
    const code = result.get('code');
    if (!code || result.get('state') !== state) {
      throw new Error(`Authorization failed with error ${result.get('error')}`);
    }
    const { data: tokens } = await axios.post<{ id_token: string }>(
      metadata.token_endpoint,
      new URLSearchParams({
        ...client,
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
      }),
    );
    return tokens.id_token;
  },
};
