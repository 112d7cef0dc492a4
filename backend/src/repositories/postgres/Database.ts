import type { CatalogEntry, CatalogName } from '@furrowline/contracts';
import type { Kysely } from 'kysely';
import type { AccountTables } from './accountTables';
import type { RecordTables } from './recordTables';

interface CatalogTables {
  catalog_entries: {
    catalog_name: CatalogName;
    entry_index: number;
    entry: CatalogEntry;
  };
}

export type Database = Kysely<AccountTables & CatalogTables & RecordTables>;
