import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { fastify } from 'fastify';
import { createApiClient } from './createApiClient';

const server = fastify({ forceCloseConnections: true });
let baseUrl;

beforeAll(async () => {
  server.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    async (_request, body) => body,
  );
  server.post('/echo', ({ body }) => body);
  server.get('/request', ({ headers, query }) => [
    headers.authorization,
    query,
  ]);
  server.get('/refusal/:status', ({ params }, reply) =>
    reply
      .code(Number(params.status))
      .send({ code: 'refused', message: '名前', details: [1] }),
  );
  server.get('/html/:status', ({ params }, reply) =>
    reply.code(Number(params.status)).type('text/html').send('<p>Wi-Fi login'),
  );
  server.get('/unanswered', () => new Promise(() => {}));
  server.get('/slow', () =>
    Readable.from([...`[${' '.repeat(30)}1]`]).map(text => sleep(80, text)),
  );
  baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => server.close());

function sendRequest(path, request = {}, idleTimeoutMs = undefined) {
  const client = createApiClient({ baseUrl, idleTimeoutMs });
  return client.sendRequest({ method: 'GET', path, ...request });
}

test('sends the bearer token and encodes the query', async () => {
  const query = { since: 'a&b=c +圃場' };
  expect(await sendRequest('/request', { accessToken: 't', query })).toEqual([
    'Bearer t',
    query,
  ]);
});

test('sends and receives exactly the bytes of a view', async () => {
  const body = Uint8Array.of(1, 2, 255, 4).subarray(1, 3);
  const bytes = await sendRequest('/echo', {
    method: 'POST',
    body,
    responseType: 'binary',
  });
  expect(bytes).toEqual(Uint8Array.of(2, 255));
});

describe.each(['json', 'binary'])('with responseType %s', responseType => {
  test.each([
    [409, false],
    [429, true],
    [503, true],
  ])("status %i carries the backend's error", async (status, isTransient) => {
    await expect(
      sendRequest(`/refusal/${status}`, { responseType }),
    ).rejects.toMatchObject({
      status,
      isTransient,
      code: 'refused',
      message: '名前',
      details: [1],
    });
  });

  test.each([200, 401, 404, 502])(
    'an HTML page with status %i is a network failure',
    async status => {
      await expect(
        sendRequest(`/html/${status}`, { responseType }),
      ).rejects.toMatchObject({
        code: 'network',
        status: null,
        isTransient: true,
      });
    },
  );
});

test('a request without progress times out', async () => {
  await expect(sendRequest('/unanswered', {}, 50)).rejects.toMatchObject({
    code: 'network',
  });
});

test('a transfer that keeps progressing outlasts the timeout', async () => {
  expect(await sendRequest('/slow', {}, 2500)).toEqual([1]);
});

test('an aborted request is cancelled', async () => {
  const controller = new AbortController();
  const result = sendRequest('/unanswered', { signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});
