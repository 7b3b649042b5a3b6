import {
  CamelCasePlugin,
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  Kysely,
  type QueryResult,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqliteConnection } from '../platform/service-adapters';

/** The statements of one schema version. */
export type Migration = string[];

const PRAGMAS = ['pragma journal_mode = wal', 'pragma synchronous = full', 'pragma foreign_keys = on'];

function createDialect(sqlite: SqliteConnection): Dialect {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>(query: CompiledQuery): Promise<QueryResult<Row>> => ({
      rows: (await sqlite.runStatement(query.sql, query.parameters)) as Row[],
    }),
    streamQuery: () => {
      throw new Error('SqliteConnection does not stream rows');
    },
  };
  async function runCommand(command: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(command));
  }
  async function rollbackTransaction(): Promise<void> {
    // On a full disk SQLite rolls back by itself. A second rollback would then throw and hide that error,
    // so the savepoint starts a transaction if there is none.
    await runCommand('savepoint before_rollback');
    await runCommand('rollback');
  }
  return {
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createDriver: () => ({
      init: () => Promise.resolve(),
      acquireConnection: () => Promise.resolve(connection),
      releaseConnection: () => Promise.resolve(),
      beginTransaction: () => runCommand('begin immediate'),
      commitTransaction: () => runCommand('commit'),
      rollbackTransaction,
      destroy: () => sqlite.close(),
    }),
  };
}

/** Kysely's own Migrator uses no transaction on SQLite, so an interrupted migration would block every later start. */
async function applyMigrations<Tables>(database: Kysely<Tables>, migrations: Migration[]): Promise<void> {
  const { rows } = await sql<{ userVersion: number }>`pragma user_version`.execute(database);
  const appliedCount = rows[0]?.userVersion ?? 0;
  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await database.transaction().execute(async (transaction) => {
      for (const statement of [...statements, `pragma user_version = ${index + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}

export async function openDatabase<Tables>(sqlite: SqliteConnection, migrations: Migration[]): Promise<Kysely<Tables>> {
  for (const pragma of PRAGMAS) await sqlite.runStatement(pragma, []);
  const database = new Kysely<Tables>({ dialect: createDialect(sqlite), plugins: [new CamelCasePlugin()] });
  await applyMigrations(database, migrations);
  return database;
}
