import { CamelCasePlugin, CompiledQuery, type DatabaseConnection, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccessLogTables } from './tables/access-log';
import type { AccountTables } from './tables/accounts';
import type { AttachmentTables } from './tables/attachments';
import type { FollowUpTables } from './tables/follow-up';
import type { PlanTables } from './tables/plans';
import type { ProjectTables } from './tables/projects';
import type { ReportTables } from './tables/reports';
import type { WeatherTables } from './tables/weather';

const CONNECTION_TIMEOUT_MS = 10_000;

export interface Tables
  extends
    AccountTables,
    ProjectTables,
    PlanTables,
    ReportTables,
    AttachmentTables,
    WeatherTables,
    AccessLogTables,
    FollowUpTables {}

/** The connection pool or a transaction on it. */
export type Database = Kysely<Tables>;

/** Makes columns arrive in the API's formats. By default pg moves a `date` to local midnight and leaves `bigint` as text. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIME, TIMESTAMPTZ, INT8, NUMERIC } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  // `new Date` cannot read the offset with seconds that PostgreSQL gives a year mistyped as 1027.
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(TIME, (text) => text.slice(0, 'HH:mm'.length));
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  return types;
}

function ignoreConnectionError(): void {
  // The pool discards a lost connection, and its query rejects. An `error` event without a listener would end the process.
}

async function configureSession(connection: DatabaseConnection): Promise<void> {
  // PostgreSQL takes several times longer to compile a search or statistics query than to run it.
  await connection.executeQuery(CompiledQuery.raw('set jit = off'));
  // A host that loses power in a transaction would otherwise keep a project's counter locked until TCP times out.
  await connection.executeQuery(CompiledQuery.raw("set idle_in_transaction_session_timeout = '1min'"));
}

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: createTypeParsers(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool, onCreateConnection: configureSession }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
