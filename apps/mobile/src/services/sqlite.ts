export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs statements that take no parameters and return no rows. */
  executeScript: (script: string) => Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement: (statement: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
}

export interface Sqlite {
  openConnection: () => Promise<SqliteConnection>;
}
