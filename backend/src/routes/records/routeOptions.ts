import {
  cursorQuerySchema,
  idSchema,
  type Resource,
} from '@furrowline/contracts';
import { z } from 'zod';
import type { RecordRepository } from '../../repositories/RecordRepository';
import type {
  AccountScope,
  RecordScope,
} from '../../services/records/recordAccess';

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

interface ScopedRequest {
  accountId: string;
  query: { cursor?: string };
}

export function createAccountScope(
  { repository }: ResourceOptions,
  { accountId, query }: ScopedRequest,
): AccountScope {
  return { repository, accountId, cursor: query.cursor };
}

export function createRecordScope(
  options: ResourceOptions,
  request: ScopedRequest,
  id: string,
): RecordScope {
  return {
    ...createAccountScope(options, request),
    resource: options.resource,
    id,
  };
}
