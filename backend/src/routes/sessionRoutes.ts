import {
  accountStatusRequestSchema,
  accountStatusResponseSchema,
  refreshRequestSchema,
  tokensSchema,
} from '@furrowline/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '../services/createServices';

export const sessionRoutes: FastifyPluginAsyncZod<Services> = async (
  server,
  { accountDeletion, sessions },
) => {
  server.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshRequestSchema,
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => sessions.refreshSession(body.refreshToken),
  );

  server.post(
    '/auth/logout',
    {
      schema: {
        summary: 'End the session of a refresh token',
        body: refreshRequestSchema,
        response: { 204: z.null() },
      },
    },
    async ({ body }, reply) => {
      await sessions.revokeSession(body.refreshToken);
      return reply.code(204).send(null);
    },
  );

  server.post(
    '/auth/account-status',
    {
      schema: {
        summary: 'Tell a signed-out device whether its account still exists',
        body: accountStatusRequestSchema,
        response: { 200: accountStatusResponseSchema },
      },
    },
    async ({ body }) => ({
      status: await accountDeletion.getAccountStatus(body.accountId),
    }),
  );
};
