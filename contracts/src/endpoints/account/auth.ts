import { z } from 'zod';
import { idSchema } from '../../records/common';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** Allows the consecutive and trailing dots of older Japanese mobile addresses. */
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

/** NFKC turns the full-width characters of a Japanese or Korean keyboard into ASCII. */
const typedTextSchema = z.string().normalize('NFKC');

export const emailSchema = typedTextSchema
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: EMAIL_PATTERN }));

const passwordSchema = typedTextSchema.min(1).max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export type Credentials = z.infer<typeof loginRequestSchema>;

export const registerRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(200),
});

export const accountSchema = z.object({
  id: idSchema,
  /** Null when a single sign-on provider gave no address. */
  email: z.string().nullable(),
  hasPassword: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionSchema = tokensSchema.extend({ account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;
