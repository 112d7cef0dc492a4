import type { FastifyInstance } from 'fastify';
import type { SessionService } from '../services/sessionService';

declare module 'fastify' {
  interface FastifyRequest {
    /** The account of the bearer token, on authenticated routes. */
    accountId: string;
  }
}

/** Makes every route in `scope` require a bearer token, checked before its body is read. */
export function requireBearerToken(
  scope: FastifyInstance,
  sessions: SessionService,
): void {
  scope.decorateRequest('accountId', '');
  scope.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
  scope.addHook('onRequest', async request => {
    const match = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '');
    request.accountId = await sessions.verifyAccessToken(match?.[1] ?? '');
  });
}
