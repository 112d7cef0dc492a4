import path from 'node:path';
import { buildServer } from '../../backend/src/buildServer';
import { openPostgres } from '../../backend/src/repositories/postgres/openPostgres';
import type { Repositories } from '../../backend/src/repositories/Repositories';
import { createSmtpMailer } from '../../backend/src/services/mailer';
import { buildControlServer } from './controlServer';
import { seedDemoData } from './demo/seedDemoData';
import { SSO_CALLBACK_PATH } from './devApi';
import { createDevConfig } from './devConfig';
import { injectFault } from './faults';
import { startIdentityProvider } from './identityProvider';
import { startMailServer } from './mailServer';
import {
  openFileStorage,
  openMemoryStorage,
  openTemporarySchema,
  type Storage,
} from './storage';
import { startWebServer } from './webServer';

const FAKE_SERVER_FILE = path.join(__dirname, '../.data/fake-server.bin');
const FREE_LOOPBACK_PORT = { host: '127.0.0.1', port: 0 };

interface DevServerOptions {
  port: number;
  /** Without it, the fake server runs. */
  databaseUrl?: string;
  /** Builds and serves the production bundle. */
  isProduction?: boolean;
  /** Discards all data on `close`. */
  isTemporary?: boolean;
}

export interface DevServer {
  url: string;
  repositories: Repositories;
  close(): Promise<void>;
}

interface Closable {
  close(): PromiseLike<unknown>;
}

async function openStorage({
  databaseUrl,
  isTemporary,
}: DevServerOptions): Promise<Storage> {
  if (databaseUrl) {
    return (isTemporary ? openTemporarySchema : openPostgres)(databaseUrl);
  }
  return isTemporary ? openMemoryStorage() : openFileStorage(FAKE_SERVER_FILE);
}

/** Starts the backend, its stand-ins and the browser app. The API is at `${url}/api`. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<DevServer> {
  const { port, databaseUrl, isProduction = false } = options;
  const url = `http://127.0.0.1:${port}`;
  const resources: Closable[] = [];

  function addResource<Resource extends Closable>(
    resource: Resource,
  ): Resource {
    resources.unshift(resource);
    return resource;
  }

  async function closeResources(): Promise<void> {
    for (const resource of resources) {
      await resource.close();
    }
  }

  try {
    const storage = addResource(await openStorage(options));
    const mailServer = addResource(await startMailServer());
    // The issuer is part of each identity, so it uses the stable port.
    const singleSignOn = { issuer: `${url}/oidc`, clientId: 'furrowline-dev' };
    const identityProvider = addResource(
      await startIdentityProvider({
        ...singleSignOn,
        redirectUri: url + SSO_CALLBACK_PATH,
      }),
    );
    const backend = addResource(
      buildServer({
        repositories: storage.repositories,
        config: { ...createDevConfig(), singleSignOn },
        mailer: createSmtpMailer(mailServer.url, 'furrowline@example.com'),
        logger: { level: 'warn' },
      }),
    );
    backend.addHook('onRequest', injectFault);
    backend.addHook('onSend', async ({ method }) => {
      if (method !== 'GET') {
        storage.scheduleSave?.();
      }
    });
    await seedDemoData(storage.repositories, url);
    const backendKind = databaseUrl ? 'postgres' : 'fake';
    const controlServer = addResource(
      buildControlServer(backendKind, mailServer.mails),
    );
    const proxyTargets = {
      '/api': await backend.listen(FREE_LOOPBACK_PORT),
      '/dev-api': await controlServer.listen(FREE_LOOPBACK_PORT),
      '/oidc': identityProvider.url,
    };
    const webServer = await startWebServer({
      port,
      isProduction,
      proxyTargets,
      onClose: closeResources,
    });
    return {
      url,
      repositories: storage.repositories,
      close: () => webServer.close(),
    };
  } catch (error) {
    await closeResources();
    throw error;
  }
}
