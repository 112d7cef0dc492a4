import type { AccountRepository } from '../AccountRepository';
import type { Database } from './Database';

export function createAccountRepository(database: Database): AccountRepository {
  const accountQuery = database
    .selectFrom('accounts')
    .select(['account_id as id', 'email', 'password_hash as passwordHash']);
  return {
    async insertAccount({ id, email, passwordHash }, identity) {
      const insertedRow = await database
        .insertInto('accounts')
        .values({
          account_id: id,
          email,
          password_hash: passwordHash,
          identity_issuer: identity?.issuer,
          identity_subject: identity?.subject,
        })
        .onConflict(conflict => conflict.doNothing())
        .returning('account_id')
        .executeTakeFirst();
      return insertedRow !== undefined;
    },

    findById: accountId =>
      accountQuery.where('account_id', '=', accountId).executeTakeFirst(),

    findByEmail: email =>
      accountQuery
        .where('email', '=', email)
        .where('password_hash', 'is not', null)
        .executeTakeFirst(),

    findByIdentity: ({ issuer, subject }) =>
      accountQuery
        .where('identity_issuer', '=', issuer)
        .where('identity_subject', '=', subject)
        .executeTakeFirst(),

    async linkIdentity({ id, passwordHash }, { issuer, subject }) {
      await database
        .updateTable('accounts')
        .set({ identity_issuer: issuer, identity_subject: subject })
        .where('account_id', '=', id)
        .where('password_hash', '=', passwordHash)
        .execute();
    },

    async saveResetCode({ accountId, codeHash, expiresAt }) {
      await database
        .updateTable('accounts')
        .set({ reset_code_hash: codeHash, reset_code_expires_at: expiresAt })
        .where('account_id', '=', accountId)
        .execute();
    },

    resetPassword: ({ accountId, codeHash, passwordHash, requestedAt }) =>
      database.transaction().execute(async transaction => {
        const { numUpdatedRows } = await transaction
          .updateTable('accounts')
          .set({
            password_hash: passwordHash,
            identity_issuer: null,
            identity_subject: null,
            reset_code_hash: null,
            reset_code_expires_at: null,
          })
          .where('account_id', '=', accountId)
          .where('reset_code_hash', '=', codeHash)
          .where('reset_code_expires_at', '>', requestedAt)
          .executeTakeFirstOrThrow();
        if (!numUpdatedRows) {
          return false;
        }
        await transaction
          .deleteFrom('sessions')
          .where('account_id', '=', accountId)
          .execute();
        return true;
      }),

    // Every other account table references `accounts` with ON DELETE CASCADE.
    async deleteAccount(accountId) {
      await database
        .with('tombstone', query =>
          query
            .insertInto('deleted_accounts')
            .values({ account_id: accountId })
            .onConflict(conflict => conflict.doNothing()),
        )
        .deleteFrom('accounts')
        .where('account_id', '=', accountId)
        .execute();
    },

    async hasTombstone(accountId) {
      const row = await database
        .selectFrom('deleted_accounts')
        .select('account_id')
        .where('account_id', '=', accountId)
        .executeTakeFirst();
      return row !== undefined;
    },
  };
}
