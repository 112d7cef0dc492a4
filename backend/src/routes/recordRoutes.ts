import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RecordRepository } from '../repositories/RecordRepository';

/** Machines, fields, paths, jobs and tracks of `request.accountId`. */
export const recordRoutes: FastifyPluginAsyncZod<{
  records: RecordRepository;
}> = async () => {};
