import {
  sessionSchema,
  ssoChallengeSchema,
  ssoRequestSchema,
} from '@furrowline/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '../services/createServices';

export const singleSignOnRoutes: FastifyPluginAsyncZod<Services> = async (
  server,
  { identityVerifier, singleSignOn, sessions },
) => {
  server.post(
    '/auth/sso/challenge',
    {
      schema: {
        summary: 'Get the provider and a nonce for one single sign-on attempt',
        response: { 200: ssoChallengeSchema },
      },
    },
    () => identityVerifier.createChallenge(),
  );

  server.post(
    '/auth/sso',
    {
      schema: {
        summary: 'Sign in with an OpenID Connect ID token',
        body: ssoRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) =>
      sessions.createSession(await singleSignOn.resolveAccount(body)),
  );
};
