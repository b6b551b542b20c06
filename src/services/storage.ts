export type SqlValue = string | number | null;

/** One open SQLite connection. Pragmas, transactions and migrations belong to `src/database/`. */
export interface SqlConnection {
  /** Runs one statement and returns its rows. */
  executeSql<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Leaves no earlier value of `key` readable in the storage's files. */
  removeItem(key: string): Promise<void>;
}
