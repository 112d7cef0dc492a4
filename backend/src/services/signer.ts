import { createHash, createHmac, webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';

/** `purpose` keeps a value made for one use from being valid for another. */
export interface Signer {
  signToken(
    purpose: string,
    claims: JWTPayload,
    lifetimeS: number,
  ): Promise<string>;
  /** Resolves to null when `token` is malformed, forged or expired. */
  verifyToken<Claims>(purpose: string, token: string): Promise<Claims | null>;
  computeHmac(purpose: string, value: string): string;
}

export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}

export function createSigner(secret: string, getTimeMs: () => number): Signer {
  const key = webcrypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return {
    signToken: async (purpose, claims, lifetimeS) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(purpose)
        .setExpirationTime(Math.floor(getTimeMs() / 1000) + lifetimeS)
        .sign(await key),

    async verifyToken<Claims>(purpose: string, token: string) {
      try {
        const { payload } = await jwtVerify<Claims>(token, await key, {
          algorithms: ['HS256'],
          audience: purpose,
          currentDate: new Date(getTimeMs()),
        });
        return payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          return null;
        }
        throw error;
      }
    },

    computeHmac: (purpose, value) =>
      createHmac('sha256', secret)
        .update(`${purpose}:${value}`)
        .digest('base64url'),
  };
}
