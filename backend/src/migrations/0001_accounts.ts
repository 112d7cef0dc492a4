import { sql, type Migration } from 'kysely';

export const accountsMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE accounts (
        account_id uuid PRIMARY KEY,
        email text,
        password_hash text,
        identity_issuer text,
        identity_subject text,
        reset_code_hash text,
        reset_code_expires_at timestamptz,
        created_at timestamptz NOT NULL DEFAULT now(),
        UNIQUE (identity_issuer, identity_subject)
      );
      CREATE UNIQUE INDEX accounts_email ON accounts (email)
        WHERE password_hash IS NOT NULL;

      CREATE TABLE sessions (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        id uuid NOT NULL,
        token_hash text NOT NULL,
        previous_token_hash text,
        refreshed_at timestamptz NOT NULL,
        PRIMARY KEY (account_id, id)
      );

      -- rate-limiter-flexible requires these columns in this order.
      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
    `.execute(database);
  },
};
