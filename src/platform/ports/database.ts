export type SqlValue = string | number | null | Uint8Array;
export type SqlRow = Record<string, SqlValue>;
export type SqlStatement = [sql: string, parameters: SqlValue[]];

export interface SqlConnection {
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs `statements` in one transaction, and resolves once it is committed. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export type OpenDatabase = (fileName: string) => Promise<SqlConnection>;
