import { sql, type Migration } from 'kysely';

export const catalogsMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE catalog_entries (
        catalog_name text NOT NULL,
        entry_index integer NOT NULL,
        entry jsonb NOT NULL,
        PRIMARY KEY (catalog_name, entry_index)
      )
    `.execute(database);
  },
};
