import {
  cursorQuerySchema,
  idSchema,
  type Resource,
} from '@furrowline/contracts';
import { z } from 'zod';
import type { RecordRepository } from '../../repositories/RecordRepository';
import type { RecordScope } from '../../services/records/recordAccess';

/** Holds a record of `MAX_RECORD_LENGTH` with its version vectors. */
export const GEOMETRY_BODY_LIMIT_BYTES = 64 * 1024 * 1024;
export const RECORD_BODY_LIMIT_BYTES = 2 * 1024 * 1024;

/** The parameters of every route that addresses one record. */
export const RECORD_ADDRESS_SCHEMAS = {
  params: z.object({ id: idSchema }),
  querystring: cursorQuerySchema,
};

export interface ResourceOptions {
  repository: RecordRepository;
  resource: Resource;
}

export function createRecordScope(
  { repository, resource }: ResourceOptions,
  request: { accountId: string; query: { cursor?: string } },
  id: string,
): RecordScope {
  const { accountId, query } = request;
  return { repository, resource, accountId, cursor: query.cursor, id };
}
