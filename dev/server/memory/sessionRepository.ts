import type {
  SessionRepository,
  StoredSession,
} from '../../../backend/src/repositories/SessionRepository';
import type { MemoryState } from './MemoryState';

export function createSessionRepository({
  accounts,
}: MemoryState): SessionRepository {
  function getSessions(accountId: string): Map<string, StoredSession> {
    return accounts.get(accountId)?.sessions ?? new Map();
  }

  return {
    async insertSession(session, passwordHash) {
      const entry = accounts.get(session.accountId);
      if (entry?.account.passwordHash !== passwordHash) {
        return false;
      }
      entry.sessions.set(session.id, session);
      return true;
    },

    hasSession: async ({ accountId, id }) => getSessions(accountId).has(id),

    async rotateToken(session, idleCutoff) {
      const stored = getSessions(session.accountId).get(session.id);
      if (
        !stored ||
        stored.refreshedAt <= idleCutoff ||
        ![stored.tokenHash, stored.previousTokenHash].includes(
          session.previousTokenHash,
        )
      ) {
        return false;
      }
      Object.assign(stored, session);
      return true;
    },

    async deleteSession({ accountId, id }) {
      getSessions(accountId).delete(id);
    },

    async deleteIdleSessions(accountId, idleCutoff) {
      const sessions = getSessions(accountId);
      for (const { id, refreshedAt } of sessions.values()) {
        if (refreshedAt <= idleCutoff) {
          sessions.delete(id);
        }
      }
    },
  };
}
