import { randomUUID } from 'node:crypto';
import { fastify, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { ServerConfig } from './config';
import { requireBearerToken } from './http/authentication';
import { drainConnectionsOnClose } from './http/connectionDraining';
import { handleError, handleUnknownRoute } from './http/errorHandlers';
import { createLoggerConfig, type LoggerOptions } from './http/logging';
import { registerOpenApi } from './http/openApi';
import type { Repositories } from './repositories/Repositories';
import { accountRoutes } from './routes/accountRoutes';
import { catalogRoutes } from './routes/catalogRoutes';
import { healthRoutes } from './routes/healthRoutes';
import { passwordResetRoutes } from './routes/passwordResetRoutes';
import { passwordRoutes } from './routes/passwordRoutes';
import { recordRoutes } from './routes/recordRoutes';
import { sessionRoutes } from './routes/sessionRoutes';
import { singleSignOnRoutes } from './routes/singleSignOnRoutes';
import { createServices } from './services/createServices';
import type { Mailer } from './services/mailer';
import { createSigner } from './services/signer';

/** A route that takes geometry sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 10 * 60_000;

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
    frameworkErrors: handleError,
    trustProxy: config.trustedProxies,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);

  server.addHook('onRequest', async (_request, reply) => {
    // iOS writes cacheable responses to disk, tokens included.
    reply.header('cache-control', 'no-store');
  });
  drainConnectionsOnClose(server);
  registerOpenApi(server);

  server.register(healthRoutes, { repositories });
  server.register(sessionRoutes, services);
  server.register(async scope => {
    scope.addHook('onRequest', ({ ip }) =>
      services.addressLimiter.countAttempt(ip),
    );
    scope.register(passwordRoutes, services);
    scope.register(passwordResetRoutes, services);
    scope.register(singleSignOnRoutes, services);
  });
  server.register(async scope => {
    requireBearerToken(scope, services.sessions);
    scope.register(accountRoutes, services);
    scope.register(catalogRoutes, { catalogs: repositories.catalogs });
    scope.register(recordRoutes, { records: repositories.records });
  });
  return server;
}
