import type { Kysely } from 'kysely';
import type { AccountTables } from './accountTables';
import type { RecordTables } from './recordTables';

export type Database = Kysely<AccountTables & RecordTables>;
