import { sql } from 'kysely';
import type { CatalogRepository } from '../CatalogRepository';
import type { Database } from './Database';

export function createCatalogRepository(database: Database): CatalogRepository {
  return {
    async listEntries(name, { offset, limit }) {
      const rows = await database
        .selectFrom('catalog_entries')
        .select('entry')
        .where('catalog_name', '=', name)
        .where('entry_index', '>=', offset)
        .orderBy('entry_index')
        .limit(limit)
        .execute();
      return rows.map(row => row.entry);
    },

    replaceEntries: (name, entries) =>
      database.transaction().execute(async transaction => {
        // Serialises writers. Readers see the old entries until the commit.
        await sql`LOCK TABLE catalog_entries IN EXCLUSIVE MODE`.execute(
          transaction,
        );
        await transaction
          .deleteFrom('catalog_entries')
          .where('catalog_name', '=', name)
          .execute();
        await sql`
          INSERT INTO catalog_entries (catalog_name, entry_index, entry)
          SELECT ${name}, ordinality - 1, value
          FROM jsonb_array_elements(${JSON.stringify(entries)}) WITH ORDINALITY
        `.execute(transaction);
      }),
  };
}
