import {
  loginRequestSchema,
  registerRequestSchema,
  sessionSchema,
} from '@furrowline/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '../services/createServices';

export const passwordRoutes: FastifyPluginAsyncZod<Services> = async (
  server,
  { passwords, sessions },
) => {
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
    async ({ body }) =>
      sessions.createSession(await passwords.authenticateAccount(body)),
  );
};
