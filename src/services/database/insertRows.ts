import type { SqlRow } from '../../platform/ports/database';
import type { Transaction } from './sqlStore';

/** Keeps the parameters of one statement far below SQLite's limit of 32,766. */
const MAX_ROWS_PER_STATEMENT = 250;

/** Inserts `rows`, which all have the same keys. */
export function insertRows(
  transaction: Transaction,
  table: string,
  rows: SqlRow[],
  conflictClause = '',
): void {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    transaction.addStatement(
      `INSERT INTO ${table} (${columns.join()})
       VALUES ${batch.map(() => placeholders).join()} ${conflictClause}`,
      batch.flatMap(row => columns.map(column => row[column])),
    );
  }
}

/** Inserts `rows`, or updates the given columns where the primary key exists. */
export function upsertRows(
  transaction: Transaction,
  table: string,
  rows: SqlRow[],
): void {
  const assignments = Object.keys(rows[0] ?? {}).map(
    column => `${column} = excluded.${column}`,
  );
  insertRows(
    transaction,
    table,
    rows,
    `ON CONFLICT DO UPDATE SET ${assignments.join()}`,
  );
}
