import type { Database, SqlValue } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { SqliteConnection } from '../src/platform/service-adapters';

/** Real SQLite, in memory. A database outlives its connection, as a file does. */
export class FakeSqlite {
  readonly databases = new Map<string, Database>();

  async openConnection(fileName: string): Promise<SqliteConnection> {
    const sqlJs = await initSqlJs();
    const database = this.databases.get(fileName) ?? new sqlJs.Database();
    this.databases.set(fileName, database);
    // Drops the transaction that a killed process left open. The savepoint starts one if there is none.
    database.exec('savepoint recovery; rollback');

    function readRows(sql: string, parameters: readonly unknown[]): unknown[] {
      const [result] = database.exec(sql, parameters as SqlValue[]);
      if (!result) return [];
      const { columns, values: rows } = result;
      return rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    }
    return {
      runStatement: (sql, parameters) => Promise.resolve().then(() => readRows(sql, parameters)),
      close: () => Promise.resolve(),
    };
  }
}
