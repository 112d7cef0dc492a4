import { randomUUID } from 'node:crypto';
import type { Credentials, Session } from '@furrowline/contracts';
import type {
  FastifyInstance,
  InjectOptions,
  LightMyRequestResponse,
} from 'fastify';
import { buildServer } from '../../backend/src/buildServer';
import type { ServerConfig } from '../../backend/src/config';
import type { LoggerOptions } from '../../backend/src/http/logging';
import type { Repositories } from '../../backend/src/repositories/Repositories';
import type { Mail } from '../../backend/src/services/mailer';
import { createDevConfig } from '../server/devConfig';
import { openMemoryStorage, type Storage } from '../server/storage';

/** Injects a request. A `Uint8Array` body is sent as binary, any other as JSON. */
type SendRequest = (
  method: InjectOptions['method'],
  url: string,
  body?: object,
) => Promise<LightMyRequestResponse>;

export interface TestAccount extends Session {
  credentials: Credentials;
  /** Carries this account's bearer token. */
  sendRequest: SendRequest;
}

export interface TestBackend {
  server: FastifyInstance;
  repositories: Repositories;
  sentMails: Mail[];
  /** Carries no bearer token. */
  sendRequest: SendRequest;
  createSender(accessToken: string): SendRequest;
  registerAccount(): Promise<TestAccount>;
  /** Moves the clock that expires tokens and codes. */
  advanceTime(durationMs: number): void;
  close(): Promise<void>;
}

export interface TestBackendOptions {
  storage?: Storage;
  config?: Partial<ServerConfig>;
  logger?: LoggerOptions;
}

/** The real routes and services over `storage`, which defaults to memory. */
export function createTestBackend({
  storage = openMemoryStorage(),
  config,
  logger = { level: 'error' },
}: TestBackendOptions = {}): TestBackend {
  const sentMails: Mail[] = [];
  let timeOffsetMs = 0;
  const server = buildServer({
    repositories: storage.repositories,
    config: { ...createDevConfig(), ...config },
    mailer: { sendMail: async mail => sentMails.push(mail) },
    logger,
    getTimeMs: () => Date.now() + timeOffsetMs,
  });

  function createSender(accessToken?: string): SendRequest {
    return (method, url, body) => {
      const isBinary = body instanceof Uint8Array;
      return server.inject({
        method,
        url,
        payload: isBinary ? Buffer.from(body) : body,
        headers: {
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
          ...(isBinary && { 'content-type': 'application/octet-stream' }),
        },
      });
    };
  }

  const sendRequest = createSender();
  return {
    server,
    repositories: storage.repositories,
    sentMails,
    sendRequest,
    createSender,
    async registerAccount() {
      const credentials = {
        email: `${randomUUID()}@example.com`,
        password: randomUUID(),
      };
      const response = await sendRequest('POST', '/auth/register', credentials);
      const session = response.json<Session>();
      return {
        ...session,
        credentials,
        sendRequest: createSender(session.accessToken),
      };
    },
    advanceTime(durationMs) {
      timeOffsetMs += durationMs;
    },
    async close() {
      await server.close();
      await storage.close();
    },
  };
}
