import type { SessionRepository } from '../SessionRepository';
import type { Database } from './Database';

export function createSessionRepository(database: Database): SessionRepository {
  return {
    insertSession: (session, passwordHash) =>
      database.transaction().execute(async transaction => {
        const account = await transaction
          .selectFrom('accounts')
          .select('password_hash')
          .where('account_id', '=', session.accountId)
          .forShare()
          .executeTakeFirst();
        if (account?.password_hash !== passwordHash) {
          return false;
        }
        await transaction
          .insertInto('sessions')
          .values({
            account_id: session.accountId,
            id: session.id,
            token_hash: session.tokenHash,
            previous_token_hash: session.previousTokenHash,
            refreshed_at: session.refreshedAt,
          })
          .execute();
        return true;
      }),

    async hasSession({ accountId, id }) {
      const row = await database
        .selectFrom('sessions')
        .select('id')
        .where('account_id', '=', accountId)
        .where('id', '=', id)
        .executeTakeFirst();
      return row !== undefined;
    },

    async rotateToken(session, idleCutoff) {
      const { numUpdatedRows } = await database
        .updateTable('sessions')
        .set({
          token_hash: session.tokenHash,
          previous_token_hash: session.previousTokenHash,
          refreshed_at: session.refreshedAt,
        })
        .where('account_id', '=', session.accountId)
        .where('id', '=', session.id)
        .where('refreshed_at', '>', idleCutoff)
        .where(({ or }) =>
          or({
            token_hash: session.previousTokenHash,
            previous_token_hash: session.previousTokenHash,
          }),
        )
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },

    async deleteSession({ accountId, id }) {
      await database
        .deleteFrom('sessions')
        .where('account_id', '=', accountId)
        .where('id', '=', id)
        .execute();
    },

    async deleteIdleSessions(accountId, idleCutoff) {
      await database
        .deleteFrom('sessions')
        .where('account_id', '=', accountId)
        .where('refreshed_at', '<=', idleCutoff)
        .execute();
    },
  };
}
