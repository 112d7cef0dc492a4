import type { ErrorResponse } from '@furrowline/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError, RateLimitError } from './HttpError';

/** Validation reports one issue per invalid array element. */
const MAX_MESSAGE_LENGTH = 1000;

function convertToHttpError(
  error: FastifyError,
  request: FastifyRequest,
): HttpError {
  const { statusCode = 500, message } = error;
  if (error instanceof HttpError) {
    return error;
  }
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new HttpError(
      413,
      'body_too_large',
      `body must be at most ${bodyLimit} bytes`,
    );
  }
  return statusCode < 500
    ? new HttpError(statusCode, 'invalid_request', message)
    : new HttpError(500, 'internal_error', `Request ${request.id} failed`);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } = convertToHttpError(
    error,
    request,
  );
  if (statusCode >= 500) {
    request.log.error({ err: error.cause ?? error }, code);
  }
  if (statusCode === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  if (error instanceof RateLimitError) {
    reply.header('retry-after', error.retryAfterS);
  }
  reply.code(statusCode).send({
    code,
    message: message.slice(0, MAX_MESSAGE_LENGTH),
    details,
  } satisfies ErrorResponse);
}

export function handleUnknownRoute({ method, url }: FastifyRequest): never {
  throw new HttpError(404, 'unknown_route', `No route for ${method} ${url}`);
}
