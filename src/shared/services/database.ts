export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;
export type SqlStatement = { sql: string; parameters?: SqlValue[] };

/**
 * One SQLite connection, opened on first use. After a failed open, the next call opens again.
 * All SQL must be valid in SQLite 3.9, the version in Android API 24.
 */
export type Database = {
  query(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Commits all `statements`, or none of them. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  /** Rewrites the file and truncates its journal, so that deleted text is not recoverable. */
  compact(): Promise<void>;
  /** Deletes the file, including a corrupt one. The next call opens an empty database. */
  deleteFile(): Promise<void>;
};
