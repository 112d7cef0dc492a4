import { z } from 'zod';

/** The body of every 4xx and 5xx response. */
export const errorResponseSchema = z.object({
  /** Stable identifier of the cause, such as `email_in_use`. */
  code: z.string(),
  /** Technical English, for logs and developers. */
  message: z.string(),
  details: z.unknown().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
