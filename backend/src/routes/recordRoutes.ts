import { RESOURCES } from '@furrowline/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RecordRepository } from '../repositories/RecordRepository';
import { jobContentRoutes } from './records/jobContentRoutes';
import { resourceRoutes } from './records/resourceRoutes';

/** Machines, fields, paths, jobs and tracks of `request.accountId`. */
export const recordRoutes: FastifyPluginAsyncZod<{
  records: RecordRepository;
}> = async (server, { records: repository }) => {
  // Records were validated on arrival, so response schemas only feed the OpenAPI document.
  server.setSerializerCompiler(() => data => JSON.stringify(data));
  for (const resource of RESOURCES) {
    server.register(resourceRoutes, { repository, resource });
  }
  server.register(jobContentRoutes, { repository, resource: 'jobs' });
};
