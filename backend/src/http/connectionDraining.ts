import type { FastifyInstance } from 'fastify';

/**
 * `server.close` ends only the connections that are idle at that moment. This
 * ends each of the others with its response, instead of at its keep-alive timeout.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}
