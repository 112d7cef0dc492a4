import type { DB, Scalar } from '@op-engineering/op-sqlite';
import type { OpenDatabase, SqlRow } from '../ports/database';

export interface SqliteLibrary {
  openAsync(options: {
    name: string;
  }): Promise<Pick<DB, 'execute' | 'executeBatch' | 'closeAsync'>>;
}

/** op-sqlite returns a blob as an ArrayBuffer on a phone, and as a view of one elsewhere. */
function convertBlobs(row: Record<string, Scalar>): SqlRow {
  for (const column in row) {
    const value = row[column];
    if (typeof value === 'object' && value !== null) {
      row[column] = ArrayBuffer.isView(value)
        ? new Uint8Array(value.buffer, value.byteOffset, value.byteLength)
        : new Uint8Array(value);
    }
  }
  return row as SqlRow;
}

export function createDatabaseOpener(sqlite: SqliteLibrary): OpenDatabase {
  return async fileName => {
    const database = await sqlite.openAsync({ name: fileName });
    // Android 12 and older give SQLite no temporary directory, so a statement
    // journal that spills to a file fails its transaction with a disk I/O error.
    await database.execute('PRAGMA temp_store = MEMORY');
    return {
      async execute(sql, parameters) {
        const { rows } = await database.execute(sql, parameters);
        return rows.map(convertBlobs);
      },
      async executeBatch(statements) {
        await database.executeBatch(statements);
      },
      close: () => database.closeAsync(),
    };
  };
}
