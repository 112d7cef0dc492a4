import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { createTestBackend } from '../../../dev/testing/testBackend';

test('a request in flight at shutdown completes, and its connection then closes', async () => {
  const { server } = createTestBackend();
  const shutdownStart = new Promise(resolve =>
    server.addHook('preClose', async () => resolve()),
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const request = createRequest(`${url}/auth/register`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json' },
  });
  request.write('{"email":"user@example.com",');
  await once(server.server, 'request');

  const shutdown = server.close();
  await shutdownStart;
  request.end('"password":"long enough"}');
  const [response] = await once(request, 'response');
  response.resume();
  expect(response.statusCode).toBe(201);
  expect(response.headers.connection).toBe('close');
  await shutdown;
});
