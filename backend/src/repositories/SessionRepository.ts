export interface SessionKey {
  accountId: string;
  id: string;
}

/** One signed-in device. */
export interface StoredSession extends SessionKey {
  tokenHash: string;
  previousTokenHash: string | null;
  refreshedAt: Date;
}

export interface SessionRepository {
  /** Inserts only while the account has `passwordHash`, so no sign-in outlives a concurrent reset. */
  insertSession(
    session: StoredSession,
    passwordHash: string | null,
  ): Promise<boolean>;
  hasSession(key: SessionKey): Promise<boolean>;
  /**
   * Atomically stores `session` if its `previousTokenHash` equals either stored
   * hash and the stored session was refreshed after `idleCutoff`.
   */
  rotateToken(
    session: StoredSession & { previousTokenHash: string },
    idleCutoff: Date,
  ): Promise<boolean>;
  deleteSession(key: SessionKey): Promise<void>;
  deleteIdleSessions(accountId: string, idleCutoff: Date): Promise<void>;
}
