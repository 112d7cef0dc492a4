import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from '../../backend/src/http/HttpError';
import { parseFaultMode } from './devApi';

/** Longer than the app's request timeout. */
const FAULT_DELAY_MS = 12_000;

/** An `onRequest` hook that applies the fault mode of the requesting browser. */
export async function injectFault(
  { method, url, headers }: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const mode = parseFaultMode(headers.cookie);
  const message = `Injected by fault mode ${mode}`;
  if (mode === 'delay') {
    await sleep(FAULT_DELAY_MS, undefined, { ref: false });
  } else if (mode === 'offline') {
    await reply.code(502).send(message);
  } else if (mode === 'unauthorized') {
    if (headers.authorization || url === '/auth/refresh') {
      throw new HttpError(401, 'invalid_token', message);
    }
  } else if (mode === 'conflict') {
    if (['POST', 'PUT'].includes(method) && url.startsWith('/machines')) {
      throw new HttpError(409, 'duplicate_name', message);
    }
  }
}
