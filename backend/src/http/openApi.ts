import { fastifySwagger } from '@fastify/swagger';
import { errorResponseSchema } from '@furrowline/contracts';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';

/** Serves `/openapi.json`, generated from the schemas of the routes that are registered later. */
export function registerOpenApi(server: FastifyInstance): void {
  server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Furrowline API', version },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: route =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          response: {
            ...(route.schema?.response as object),
            default: errorResponseSchema,
          },
        },
      }),
  });
  server.get('/openapi.json', () => server.swagger());
}
