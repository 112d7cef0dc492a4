import type {
  SqlConnection,
  SqlStatement,
} from '../../../platform/ports/database';
import { UnsupportedSchemaVersionError } from '../errors';
import { initialSchema } from './001_initial';

/** Entry `n` upgrades schema version `n` to `n + 1`. Released entries never change. */
export const MIGRATIONS: string[][] = [initialSchema];

/** Makes commits durable and applies each pending migration in a transaction of its own. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.execute('SELECT * FROM pragma_user_version');
  const schemaVersion = Number(row.user_version);
  if (schemaVersion > migrations.length) {
    throw new UnsupportedSchemaVersionError(schemaVersion, migrations.length);
  }
  await connection.execute('PRAGMA journal_mode = WAL');
  await connection.execute('PRAGMA synchronous = FULL');
  for (let version = schemaVersion; version < migrations.length; version++) {
    await connection.executeBatch(
      [...migrations[version], `PRAGMA user_version = ${version + 1}`].map(
        (sql): SqlStatement => [sql, []],
      ),
    );
  }
}
