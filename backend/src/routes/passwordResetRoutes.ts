import {
  passwordResetRequestSchema,
  resetCodeRequestSchema,
  sessionSchema,
} from '@furrowline/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '../services/createServices';

export const passwordResetRoutes: FastifyPluginAsyncZod<Services> = async (
  server,
  { passwordResets, sessions },
) => {
  server.post(
    '/auth/password-reset/code',
    {
      schema: {
        summary: 'Email a reset code, if the address has an account',
        body: resetCodeRequestSchema,
        response: { 204: z.null() },
      },
    },
    async ({ body }, reply) => {
      await passwordResets.sendCode(body);
      return reply.code(204).send(null);
    },
  );

  server.post(
    '/auth/password-reset',
    {
      schema: {
        summary: 'Set a new password, end every session and sign in',
        body: passwordResetRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) =>
      sessions.createSession(await passwordResets.resetPassword(body)),
  );
};
