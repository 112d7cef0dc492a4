import {
  contentPageSchema,
  contentRequestSchema,
  cursorQuerySchema,
  recordResponseSchema,
  revisedSnapshotSchema,
  trackQuerySchema,
} from '@furrowline/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  appendTrack,
  readContentPage,
  readSnapshot,
  readTrackPage,
  saveSnapshot,
} from '../../services/records/jobContentService';
import {
  createAccountScope,
  createRecordScope,
  GEOMETRY_BODY_LIMIT_BYTES,
  RECORD_ADDRESS_SCHEMAS,
  RECORD_BODY_LIMIT_BYTES,
  type ResourceOptions,
} from './routeOptions';

const BINARY_CONTENT_TYPE = 'application/octet-stream';

const trackBodySchema = z
  .custom<Buffer>(
    Buffer.isBuffer,
    `content-type must be ${BINARY_CONTENT_TYPE}`,
  )
  .meta({ type: 'string', format: 'binary', description: 'Track chunks' });

export const jobContentRoutes: FastifyPluginAsyncZod<ResourceOptions> = async (
  server,
  options,
) => {
  const commonSchema = { tags: [options.resource], ...RECORD_ADDRESS_SCHEMAS };
  server.addContentTypeParser(
    BINARY_CONTENT_TYPE,
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  server.post(
    '/jobs/content',
    {
      schema: {
        tags: commonSchema.tags,
        summary: 'Read the snapshots and first track chunks of several jobs',
        querystring: cursorQuerySchema,
        body: contentRequestSchema,
        response: { 200: contentPageSchema },
      },
    },
    request =>
      readContentPage(
        createAccountScope(options, request),
        request.body.jobIds,
      ),
  );

  server.get(
    '/jobs/:id/snapshot',
    {
      schema: {
        ...commonSchema,
        summary: 'Read the boundary and route that a job was driven with',
        response: { 200: revisedSnapshotSchema },
      },
    },
    request =>
      readSnapshot(createRecordScope(options, request, request.params.id)),
  );

  server.put(
    '/jobs/:id/snapshot',
    {
      bodyLimit: GEOMETRY_BODY_LIMIT_BYTES,
      schema: {
        ...commonSchema,
        summary: 'Store a later revision of the snapshot of a job',
        body: revisedSnapshotSchema,
        response: { 200: recordResponseSchema },
      },
    },
    request =>
      saveSnapshot(
        createRecordScope(options, request, request.params.id),
        request.body,
      ),
  );

  server.get(
    '/jobs/:id/track',
    {
      schema: {
        ...commonSchema,
        summary: 'Read track chunks from a sequence number on',
        querystring: trackQuerySchema,
        produces: [BINARY_CONTENT_TYPE],
        response: { 200: trackBodySchema },
      },
    },
    async (request, reply) => {
      const scope = createRecordScope(options, request, request.params.id);
      const body = await readTrackPage(scope, request.query.from);
      return reply.type(BINARY_CONTENT_TYPE).send(Buffer.from(body));
    },
  );

  server.post(
    '/jobs/:id/track',
    {
      bodyLimit: RECORD_BODY_LIMIT_BYTES,
      schema: {
        ...commonSchema,
        summary: 'Append track chunks',
        consumes: [BINARY_CONTENT_TYPE],
        body: trackBodySchema,
        response: { 200: recordResponseSchema },
      },
    },
    request =>
      appendTrack(
        createRecordScope(options, request, request.params.id),
        request.body,
      ),
  );
};
