import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { UnavailableError } from '../http/HttpError';
import type { Repositories } from '../repositories/Repositories';

export const healthRoutes: FastifyPluginAsyncZod<{
  repositories: Repositories;
}> = async (server, { repositories }) => {
  server.get(
    '/health',
    {
      // Keeps a load balancer's polling out of the request log.
      logLevel: server.log.level === 'info' ? 'warn' : undefined,
      schema: {
        summary: 'Check this instance and its database connection',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await repositories.checkConnection().catch(cause => {
        throw new UnavailableError('database', cause);
      });
      return { status: 'ok' };
    },
  );
};
