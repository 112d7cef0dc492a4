import { Migrator, sql, type Kysely } from 'kysely';
import { accountsMigration } from './0001_accounts';
import { recordsMigration } from './0002_records';
import { catalogsMigration } from './0003_catalogs';
import { deletedAccountsMigration } from './0004_deletedAccounts';

/** Append only: a released migration is never edited. */
const MIGRATIONS = {
  '0001_accounts': accountsMigration,
  '0002_records': recordsMigration,
  '0003_catalogs': catalogsMigration,
  '0004_deletedAccounts': deletedAccountsMigration,
};

/** Applies pending migrations in one transaction, under a lock that serialises instances. */
export async function migrateDatabase<Tables>(
  database: Kysely<Tables>,
): Promise<void> {
  const { rows } = await sql<{
    name: string;
  }>`SELECT current_schema() AS name`.execute(database);
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
    // Without it, Kysely treats a migration table in any other schema as its own.
    migrationTableSchema: rows[0].name,
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
