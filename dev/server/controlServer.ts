import { fastify, type FastifyInstance } from 'fastify';
import type { DevStatus, ReceivedMail } from './devApi';

/** The routes behind `/dev-api`. */
export function buildControlServer(
  status: DevStatus,
  mails: ReceivedMail[],
): FastifyInstance {
  const server = fastify({ forceCloseConnections: true });
  server.get('/status', () => status);
  server.get<{ Querystring: { to?: string } }>('/mails', ({ query }) =>
    mails.filter(mail => !query.to || mail.to === query.to),
  );
  return server;
}
