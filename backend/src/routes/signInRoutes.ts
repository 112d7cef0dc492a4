import {
  loginRequestSchema,
  registerRequestSchema,
  sessionSchema,
} from '@furrowline/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { HttpError } from '../http/HttpError';
import type { Services } from '../services/createServices';

/** The routes that check or create credentials. They share one limit per IP address. */
export const signInRoutes: FastifyPluginAsyncZod<Services> = async (
  server,
  { addressLimiter, passwords, sessions },
) => {
  server.addHook('onRequest', ({ ip }) => addressLimiter.countAttempt(ip));

  server.post(
    '/auth/register',
    {
      schema: {
        summary: 'Create an account and sign in',
        body: registerRequestSchema,
        response: { 201: sessionSchema },
      },
    },
    async ({ body }, reply) => {
      const account = await passwords.registerAccount(body);
      return reply.code(201).send(await sessions.createSession(account));
    },
  );

  server.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in with an email and a password',
        body: loginRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => {
      const account = await passwords.verifyCredentials(body);
      if (!account) {
        throw new HttpError(
          401,
          'invalid_credentials',
          'email or password is incorrect',
        );
      }
      return sessions.createSession(account);
    },
  );
};
