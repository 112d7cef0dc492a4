import { buildServer } from './buildServer';
import { DEFAULT_RATE_LIMITS } from './config';
import { parseEnvironment, serverEnvironmentSchema } from './environment';
import {
  BACKEND_ENVIRONMENT_FILE,
  loadEnvironmentFile,
  runMain,
  waitForShutdownSignal,
} from './process';
import { openPostgres } from './repositories/postgres/openPostgres';
import { createSmtpMailer } from './services/mailer';

/** Requests that are still open this long after a shutdown signal are aborted. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

runMain(async () => {
  loadEnvironmentFile(BACKEND_ENVIRONMENT_FILE);
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId } = environment;
  const storage = await openPostgres(environment.DATABASE_URL);
  const server = buildServer({
    repositories: storage.repositories,
    config: {
      tokenSecret: environment.TOKEN_SECRET,
      singleSignOn: issuer && clientId ? { issuer, clientId } : null,
      trustedProxies: environment.TRUSTED_PROXIES,
      rateLimits: DEFAULT_RATE_LIMITS,
    },
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    logger: { level: environment.LOG_LEVEL },
  });
  const shutdownSignal = waitForShutdownSignal();
  await server.listen({ host: environment.HOST, port: environment.PORT });

  server.log.info({ signal: await shutdownSignal }, 'shutting down');
  setTimeout(
    () => server.server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await server.close();
  await storage.close();
});
