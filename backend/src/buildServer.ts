import { randomUUID } from 'node:crypto';
import { fastify, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { ServerConfig } from './config';
import { requireBearerToken } from './http/authentication';
import { handleError, handleUnknownRoute } from './http/errorHandlers';
import { createLoggerConfig, type LoggerOptions } from './http/logging';
import type { Repositories } from './repositories/Repositories';
import { recordRoutes } from './routes/recordRoutes';
import { sessionRoutes } from './routes/sessionRoutes';
import { signInRoutes } from './routes/signInRoutes';
import { createServices } from './services/createServices';
import type { Mailer } from './services/mailer';
import { createSigner } from './services/signer';

/** A route that takes geometry sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export interface ServerDependencies {
  repositories: Repositories;
  config: ServerConfig;
  mailer: Mailer;
  logger: LoggerOptions;
  /** Unix time for the expiry of tokens and codes. Defaults to `Date.now`. */
  getTimeMs?: () => number;
}

/** Assembles the API. The caller listens on it and closes it. */
export function buildServer({
  logger,
  getTimeMs = Date.now,
  ...dependencies
}: ServerDependencies): FastifyInstance {
  const { config, repositories } = dependencies;
  const signer = createSigner(config.tokenSecret, getTimeMs);
  const services = createServices({ ...dependencies, signer, getTimeMs });
  const server = fastify({
    logger: createLoggerConfig(logger),
    genReqId: () => randomUUID(),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);

  server.register(signInRoutes, services);
  server.register(sessionRoutes, services);
  server.register(async scope => {
    requireBearerToken(scope, services.sessions);
    scope.register(recordRoutes, { records: repositories.records });
  });
  return server;
}
