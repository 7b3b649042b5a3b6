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
      const statement = database.prepare(sql, parameters as SqlValue[]);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    }
    return {
      runStatement: (sql, parameters) => Promise.resolve().then(() => readRows(sql, parameters)),
      close: () => Promise.resolve(),
    };
  }
}
