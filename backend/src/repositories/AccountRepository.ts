export interface StoredAccount {
  id: string;
  /** Unique among accounts with a password. Without one it is only a label. */
  email: string | null;
  passwordHash: string | null;
}

/** A user of an OpenID Connect provider. */
export interface Identity {
  issuer: string;
  subject: string;
}

export interface ResetCode {
  accountId: string;
  codeHash: string;
  expiresAt: Date;
}

export interface PasswordReset {
  accountId: string;
  codeHash: string;
  passwordHash: string;
  requestedAt: Date;
}

export interface AccountRepository {
  /** Resolves to false, and stores nothing, when the id, email or identity is taken. */
  insertAccount(account: StoredAccount, identity?: Identity): Promise<boolean>;
  findById(accountId: string): Promise<StoredAccount | undefined>;
  /** Considers only accounts with a password. */
  findByEmail(email: string): Promise<StoredAccount | undefined>;
  findByIdentity(identity: Identity): Promise<StoredAccount | undefined>;
  /** Has no effect if the password of `account` has changed since it was read. */
  linkIdentity(account: StoredAccount, identity: Identity): Promise<void>;
  /** Replaces the account's earlier code. */
  saveResetCode(resetCode: ResetCode): Promise<void>;
  /**
   * If `codeHash` is the account's unexpired code, atomically consumes it, sets
   * the password, unlinks the identity and deletes every session.
   */
  resetPassword(reset: PasswordReset): Promise<boolean>;
  /** Atomically deletes the account with its sessions and records, and keeps its id as a tombstone. */
  deleteAccount(accountId: string): Promise<void>;
  hasTombstone(accountId: string): Promise<boolean>;
}
