export interface RateLimit {
  maxCount: number;
  windowS: number;
}

export const DEFAULT_RATE_LIMITS = {
  /** Requests from one IP address to the routes that check or create credentials. */
  requestsPerAddress: { maxCount: 100, windowS: 900 },
  passwordAttemptsPerEmail: { maxCount: 10, windowS: 900 },
  resetMailsPerEmail: { maxCount: 5, windowS: 3600 },
  resetAttemptsPerEmail: { maxCount: 10, windowS: 3600 },
} satisfies Record<string, RateLimit>;

export interface ServerConfig {
  /** Signs tokens. Every instance must have the same value. */
  tokenSecret: string;
  /** Null turns single sign-on off. */
  singleSignOn: { issuer: string; clientId: string } | null;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  rateLimits: typeof DEFAULT_RATE_LIMITS;
}
