import { fastify, type FastifyInstance } from 'fastify';
import { createDemoManual } from './demo/demoManual';
import type { DevStatus, ReceivedMail } from './devApi';
import { injectFault } from './faults';

const LATEST_MAIL_COUNT = 3;

/** The routes behind `/dev-api`. */
export function buildControlServer(
  backendKind: DevStatus['backendKind'],
  mails: ReceivedMail[],
): FastifyInstance {
  const server = fastify({ forceCloseConnections: true });
  server.get(
    '/status',
    (): DevStatus => ({
      backendKind,
      latestMails: mails.slice(0, LATEST_MAIL_COUNT),
    }),
  );
  server.get<{ Querystring: { to: string } }>('/mails', ({ query }) =>
    mails.filter(mail => mail.to === query.to),
  );
  server.get('/sso-callback', () => 'Returning to Furrowline');
  server.get(
    '/manuals/*',
    { onRequest: injectFault },
    async (_request, reply) =>
      reply.type('application/pdf').send(await createDemoManual()),
  );
  return server;
}
