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

export const accountStatusRequestSchema = z.object({ accountId: idSchema });

/** `lost`: the backend was restored from a backup that predates the account. */
export const accountStatusSchema = z.enum(['active', 'deleted', 'lost']);
export type AccountStatus = z.infer<typeof accountStatusSchema>;

export const accountStatusResponseSchema = z.object({
  status: accountStatusSchema,
});

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionSchema = tokensSchema.extend({ account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 30;

export const languageSchema = z.enum(['ja', 'en', 'ko']);

export const resetCodeRequestSchema = z.object({
  email: emailSchema,
  /** The language of the mail. */
  language: languageSchema,
});
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const passwordResetRequestSchema = registerRequestSchema.extend({
  code: typedTextSchema
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`)),
});
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

export const ssoChallengeSchema = z.object({
  issuer: z.string(),
  clientId: z.string(),
  /** Goes to the provider. */
  nonce: z.string(),
  /** Stays in the app, and returns to the backend with the ID token. */
  ticket: z.string(),
});
export type SsoChallenge = z.infer<typeof ssoChallengeSchema>;

const ssoProofSchema = z.object({
  idToken: z.string().min(1),
  ticket: z.string().min(1),
});
export type SsoProof = z.infer<typeof ssoProofSchema>;

export const ssoRequestSchema = ssoProofSchema.extend({
  /** Links a new identity to the account that has its email. */
  password: passwordSchema.optional(),
});
export type SsoRequest = z.infer<typeof ssoRequestSchema>;

export const reauthenticationSchema = z
  .object({ password: passwordSchema, proof: ssoProofSchema })
  .partial()
  .refine(
    ({ password, proof }) => !password !== !proof,
    'must have exactly one of password and proof',
  );
export type Reauthentication = z.infer<typeof reauthenticationSchema>;
