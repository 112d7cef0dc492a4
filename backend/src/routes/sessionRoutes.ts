import { refreshRequestSchema, tokensSchema } from '@furrowline/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '../services/createServices';

export const sessionRoutes: FastifyPluginAsyncZod<Services> = async (
  server,
  { sessions },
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
};
