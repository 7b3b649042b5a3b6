import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

function writeNestedFile(file, data) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, data);
}

function selectValues(database, query) {
  return database.exec(query)[0]?.values.flat() ?? [];
}

function dumpRows(database, tableName) {
  // table_info omits generated columns, which an insert must omit too.
  const columns = selectValues(database, `select name from pragma_table_info('${tableName}')`);
  const literals = columns.map((column) => `quote("${column}")`).join(` || ', ' || `);
  const rows = selectValues(database, `select ${literals} from ${tableName}`);
  return rows.map((row) => `insert into ${tableName} values (${row})`);
}

/** Triggers come after the rows, so that restoring fires none. */
function dumpDatabase(database) {
  const tableNames = selectValues(database, `select name from sqlite_schema where type = 'table'`);
  const statements = [
    `pragma user_version = ${selectValues(database, 'pragma user_version')[0]}`,
    ...selectValues(database, `select sql from sqlite_schema where type = 'table'`),
    ...tableNames.flatMap((tableName) => dumpRows(database, tableName)),
    ...selectValues(database, `select sql from sqlite_schema where type <> 'table' and sql is not null`),
  ];
  return statements.map((statement) => `${statement};\n`).join('');
}

export function saveDevice({ sqlite, files, keychain }, directory) {
  for (const [fileName, database] of sqlite.databases) {
    writeNestedFile(path.join(directory, 'phone-databases', `${fileName}.sql`), dumpDatabase(database));
  }
  for (const [uri, bytes] of files.bytesByUri) {
    writeNestedFile(path.join(directory, 'phone-files', uri.replace(files.getUri(''), '')), bytes);
  }
  writeNestedFile(path.join(directory, 'phone-keychain.json'), `${JSON.stringify([...keychain])}\n`);
}

/** Call it before the app starts, which applies the migrations. */
export async function restoreDevice({ sqlite, files, keychain }, directory) {
  const databaseDirectory = path.join(directory, 'phone-databases');
  for (const dumpName of readdirSync(databaseDirectory)) {
    const fileName = path.basename(dumpName, '.sql');
    await sqlite.openConnection(fileName);
    sqlite.databases.get(fileName).exec(readFileSync(path.join(databaseDirectory, dumpName), 'utf8'));
  }

  const fileDirectory = path.join(directory, 'phone-files');
  for (const relativePath of readdirSync(fileDirectory, { recursive: true })) {
    const file = path.join(fileDirectory, relativePath);
    if (statSync(file).isFile()) files.bytesByUri.set(files.getUri(relativePath), new Uint8Array(readFileSync(file)));
  }

  const keychainEntries = JSON.parse(readFileSync(path.join(directory, 'phone-keychain.json'), 'utf8'));
  for (const [key, value] of keychainEntries) keychain.set(key, value);
}
