export interface AccountTables {
  accounts: {
    account_id: string;
    email: string | null;
    password_hash: string | null;
    identity_issuer: string | null;
    identity_subject: string | null;
    reset_code_hash: string | null;
    reset_code_expires_at: Date | null;
  };
  deleted_accounts: { account_id: string };
  sessions: {
    account_id: string;
    id: string;
    token_hash: string;
    previous_token_hash: string | null;
    refreshed_at: Date;
  };
}
