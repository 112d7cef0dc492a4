import { reauthenticationSchema } from '@furrowline/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '../services/createServices';

export const accountRoutes: FastifyPluginAsyncZod<Services> = async (
  server,
  { accountDeletion },
) => {
  // POST, because some proxies drop the body of a DELETE request.
  server.post(
    '/account/deletion',
    {
      schema: {
        summary: 'Delete the account with all of its records',
        body: reauthenticationSchema,
        response: { 204: z.null() },
      },
    },
    async ({ accountId, body }, reply) => {
      await accountDeletion.deleteAccount(accountId, body);
      return reply.code(204).send(null);
    },
  );
};
