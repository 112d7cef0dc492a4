import type { FastifyServerOptions } from 'fastify';

export interface LoggerOptions {
  level: string;
  /** Receives one JSON line per entry. Defaults to standard output. */
  stream?: { write(line: string): void };
}

/**
 * Logs only allow-listed properties. URLs and headers can hold tokens, and the
 * `detail` of a PostgreSQL error holds the whole row, with its coordinates.
 */
export function createLoggerConfig(
  options: LoggerOptions,
): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
      err: ({ name, code, message, stack = '' }) => ({
        type: name,
        code,
        message,
        stack,
      }),
    },
  };
}
