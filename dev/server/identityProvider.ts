import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Configuration, default as Provider } from 'oidc-provider';
import { createIdentityAdapter } from './identityAdapter';

const ARTIFACT_LIFETIME_S = 600;

const LOGIN_PAGE = `<!DOCTYPE html>
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Dev identity provider</title>
<form method="post" style="font: 16px system-ui; display: grid; gap: 16px; padding: 16px">
  <h1>Dev identity provider</h1>
  Any address signs in, without a password.
  <label>Email <input name="email" type="email" value="member@example.com" required /></label>
  <button>Continue</button>
</form>`;

interface ProviderOptions {
  /** The public address. A proxy strips its path from each request. */
  issuer: string;
  clientId: string;
  redirectUri: string;
}

function createConfiguration(options: ProviderOptions): Configuration {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    adapter: () => createIdentityAdapter(),
    clients: [
      {
        client_id: options.clientId,
        redirect_uris: [options.redirectUri],
        token_endpoint_auth_method: 'none',
        id_token_signed_response_alg: 'ES256',
      },
    ],
    clientBasedCORS: (_context, origin) =>
      origin === new URL(options.redirectUri).origin,
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    pkce: { required: () => true },
    claims: { email: ['email'] },
    conformIdTokenClaims: false,
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email }),
    }),
    // The built-in login and error pages load a web font from the internet.
    features: { devInteractions: { enabled: false } },
    interactions: {
      url: (_context, { uid }) => `${options.issuer}/interaction/${uid}`,
    },
    renderError(context, error) {
      context.body = error;
    },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(
        name => [name, ARTIFACT_LIFETIME_S],
      ),
    ),
  };
}

async function handleInteraction(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { params } = await provider.interactionDetails(request, response);
  const accountId = new URLSearchParams(await text(request)).get('email');
  if (!accountId) {
    response.setHeader('content-type', 'text/html').end(LOGIN_PAGE);
    return;
  }
  const clientId = String(params.client_id);
  const grant = new provider.Grant({ accountId, clientId });
  grant.addOIDCScope('openid email');
  await provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/** Runs oidc-provider on a free loopback port. */
export async function startIdentityProvider(
  options: ProviderOptions,
): Promise<{ url: string; close(): Promise<void> }> {
  const { default: OidcProvider } = await import('oidc-provider');
  const provider = new OidcProvider(
    options.issuer,
    createConfiguration(options),
  );
  const handleProtocolRequest = provider.callback();
  const mountPath = new URL(options.issuer).pathname;
  const server = createServer((request, response) => {
    // oidc-provider derives its mount path from `originalUrl`.
    Object.assign(request, { originalUrl: mountPath + request.url });
    if (request.url?.startsWith('/interaction/')) {
      handleInteraction(provider, request, response).catch((error: Error) =>
        response.writeHead(400).end(error.message),
      );
    } else {
      void handleProtocolRequest(request, response);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
    },
  };
}
