import { randomUUID } from 'node:crypto';
import {
  emailSchema,
  type SsoChallenge,
  type SsoProof,
} from '@furrowline/contracts';
import { errors, jwtVerify, type JWTPayload } from 'jose';
import { HttpError, RateLimitError } from '../http/HttpError';
import type { Identity } from '../repositories/AccountRepository';
import { createProviderKeyResolver } from './providerKeys';
import { createRateLimiter } from './rateLimiter';
import type { ServiceContext } from './ServiceContext';
import { computeSha256 } from './signer';

const TICKET_LIFETIME_S = 15 * 60;
const CLOCK_TOLERANCE_S = 30;
const ID_TOKEN_ALGORITHMS = ['RS256', 'PS256', 'ES256', 'ES384', 'EdDSA'];

export interface VerifiedIdentity {
  identity: Identity;
  email: string | null;
}

/**
 * The nonce is the hash of a signed ticket that the provider never sees, so a
 * leaked ID token is not enough to sign in.
 */
export interface IdentityVerifier {
  createChallenge(): Promise<SsoChallenge>;
  /** Checks signature, issuer, audience, expiry and nonce. */
  verifyProof(proof: SsoProof): Promise<VerifiedIdentity>;
  /** Rejects when `proof` has been consumed before, on any instance. */
  consumeProof(proof: SsoProof): Promise<void>;
}

// Not 401: during account deletion, that status would refer to the bearer token.
function refuseProof(cause: string): never {
  throw new HttpError(403, 'invalid_id_token', `idToken is refused: ${cause}`);
}

async function refuseUnconfigured(): Promise<never> {
  throw new HttpError(404, 'sso_not_configured', 'OIDC_ISSUER is not set');
}

export function createIdentityVerifier({
  config,
  repositories,
  signer,
  getTimeMs,
}: ServiceContext): IdentityVerifier {
  if (!config.singleSignOn) {
    return {
      createChallenge: refuseUnconfigured,
      verifyProof: refuseUnconfigured,
      consumeProof: refuseUnconfigured,
    };
  }
  const { issuer, clientId } = config.singleSignOn;
  const getProviderKey = createProviderKeyResolver(issuer);
  const ticketLimiter = createRateLimiter(
    repositories,
    { usesPerTicket: { maxCount: 1, windowS: TICKET_LIFETIME_S } },
    'usesPerTicket',
  );

  async function verifyIdToken(idToken: string): Promise<JWTPayload> {
    try {
      const { payload } = await jwtVerify(idToken, getProviderKey, {
        issuer,
        audience: clientId,
        algorithms: ID_TOKEN_ALGORITHMS,
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_S,
        currentDate: new Date(getTimeMs()),
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        refuseProof(error.message);
      }
      throw error;
    }
  }

  return {
    async createChallenge() {
      const claims = { jti: randomUUID() };
      const ticket = await signer.signToken('sso', claims, TICKET_LIFETIME_S);
      return { issuer, clientId, ticket, nonce: computeSha256(ticket) };
    },

    async verifyProof({ idToken, ticket }) {
      if (!(await signer.verifyToken('sso', ticket))) {
        refuseProof('ticket is invalid or expired');
      }
      const {
        sub,
        nonce,
        email,
        azp = clientId,
      } = await verifyIdToken(idToken);
      if (nonce !== computeSha256(ticket)) {
        refuseProof('"nonce" claim does not match ticket');
      }
      if (azp !== clientId) {
        refuseProof('"azp" claim names another client');
      }
      if (typeof sub !== 'string' || sub === '') {
        refuseProof('"sub" claim is missing');
      }
      return {
        identity: { issuer, subject: sub },
        email: emailSchema.safeParse(email).data ?? null,
      };
    },

    async consumeProof({ ticket }) {
      try {
        await ticketLimiter.countAttempt(ticket);
      } catch (error) {
        if (error instanceof RateLimitError) {
          refuseProof('its nonce has been used');
        }
        throw error;
      }
    },
  };
}
