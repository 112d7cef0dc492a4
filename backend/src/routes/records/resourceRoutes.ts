import {
  changesPageSchema,
  changesQuerySchema,
  cursorQuerySchema,
  GEOMETRY_ATTRIBUTES,
  RECORD_SCHEMAS,
  recordResponseSchema,
  recordVectorsSchema,
  remoteRecordSchema,
} from '@furrowline/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { readRecord } from '../../services/records/recordAccess';
import {
  createRecord,
  deleteRecord,
  listChanges,
  updateRecord,
} from '../../services/records/recordService';
import {
  createAccountScope,
  createRecordScope,
  GEOMETRY_BODY_LIMIT_BYTES,
  RECORD_ADDRESS_SCHEMAS,
  RECORD_BODY_LIMIT_BYTES,
  type ResourceOptions,
} from './routeOptions';

/** Unlike `partial()`, it leaves an absent attribute absent even when that has a default. */
function createChangesSchema(recordSchema: z.ZodObject): z.ZodObject {
  const attributes = Object.entries(recordSchema.shape)
    .filter(([name]) => name !== 'deletedAt')
    .map(([name, schema]) => [
      name,
      z.optional(schema instanceof z.ZodDefault ? schema.unwrap() : schema),
    ]);
  return z.strictObject(Object.fromEntries(attributes));
}

export const resourceRoutes: FastifyPluginAsyncZod<ResourceOptions> = async (
  server,
  options,
) => {
  const { resource } = options;
  const recordSchema = RECORD_SCHEMAS[resource];
  const tags = [resource];
  const response = { 200: recordResponseSchema };
  const bodyLimit =
    GEOMETRY_ATTRIBUTES[resource].length > 0
      ? GEOMETRY_BODY_LIMIT_BYTES
      : RECORD_BODY_LIMIT_BYTES;
  const pageSchema: z.ZodType = changesPageSchema.extend({
    changes: z.array(remoteRecordSchema.extend({ record: recordSchema })),
  });

  server.get(
    `/${resource}`,
    {
      schema: {
        summary: `List the ${resource} changed or deleted after a version`,
        tags,
        querystring: changesQuerySchema,
        response: { 200: pageSchema },
      },
    },
    request =>
      listChanges(
        createAccountScope(options, request),
        resource,
        request.query,
      ),
  );

  server.post(
    `/${resource}`,
    {
      bodyLimit,
      schema: {
        summary: 'Create a record, or merge it into the one with its id',
        tags,
        querystring: cursorQuerySchema,
        body: z.object({
          record: recordSchema.strict(),
          vectors: recordVectorsSchema.default({}),
        }),
        response,
      },
    },
    request =>
      createRecord(
        createRecordScope(options, request, request.body.record.id),
        request.body,
      ),
  );

  server.get(
    `/${resource}/:id`,
    {
      schema: {
        summary: 'Read a record',
        tags,
        ...RECORD_ADDRESS_SCHEMAS,
        response,
      },
    },
    request =>
      readRecord(createRecordScope(options, request, request.params.id)),
  );

  server.put(
    `/${resource}/:id`,
    {
      bodyLimit,
      schema: {
        summary: 'Change attributes of a record',
        tags,
        ...RECORD_ADDRESS_SCHEMAS,
        body: z.object({
          changes: createChangesSchema(recordSchema),
          vectors: recordVectorsSchema,
        }),
        response,
      },
    },
    request =>
      updateRecord(createRecordScope(options, request, request.params.id), {
        record: request.body.changes,
        vectors: request.body.vectors,
      }),
  );

  server.delete(
    `/${resource}/:id`,
    {
      schema: {
        summary: 'Replace a record with a tombstone',
        tags,
        ...RECORD_ADDRESS_SCHEMAS,
        response,
      },
    },
    request =>
      deleteRecord(createRecordScope(options, request, request.params.id)),
  );
};
