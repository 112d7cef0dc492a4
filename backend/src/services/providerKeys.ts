import { createRemoteJWKSet, errors, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { UnavailableError } from '../http/HttpError';

const PROVIDER_TIMEOUT_MS = 4000;

async function discoverKeySet(issuer: string): Promise<JWTVerifyGetKey> {
  const response = await fetch(
    `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`,
    { signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) },
  );
  const metadata = z
    .object({ issuer: z.literal(issuer), jwks_uri: z.url() })
    .parse(await response.json());
  return createRemoteJWKSet(new URL(metadata.jwks_uri), {
    timeoutDuration: PROVIDER_TIMEOUT_MS,
  });
}

/** Resolves the signing keys of `issuer` on first use, so its outage does not prevent a start. */
export function createProviderKeyResolver(issuer: string): JWTVerifyGetKey {
  let getKey: JWTVerifyGetKey | undefined;
  return async (header, token) => {
    try {
      getKey ??= await discoverKeySet(issuer);
      return await getKey(header, token);
    } catch (error) {
      const isTokenFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenFault ? error : new UnavailableError('sso', error);
    }
  };
}
