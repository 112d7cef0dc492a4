import { sql, type Migration } from 'kysely';

export const deletedAccountsMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE deleted_accounts (account_id uuid PRIMARY KEY)
    `.execute(database);
  },
};
