import type { FakeDevice } from '@field-reporting/mobile/dev/fake-device';
import type { ServiceAdapters } from '@field-reporting/mobile/src/platform/service-adapters';
import { get, setMany } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const WRITE_STATEMENT = /^(insert|replace|update|delete|commit)/;

export async function restoreFilesAndKeychain(device: FakeDevice): Promise<void> {
  for (const [uri, bytes] of (await get<typeof device.files.bytesByUri>('files')) ?? [])
    device.files.bytesByUri.set(uri, bytes);
  for (const [key, value] of (await get<typeof device.keychain>('keychain')) ?? []) device.keychain.set(key, value);
}

/** Copies the device to IndexedDB after each committed write, so that reloading the page is like restarting the app. */
export function createPersistentOpener(device: FakeDevice): ServiceAdapters['openSqlite'] {
  return async (fileName) => {
    const sqlJs = await initSqlJs();
    const database = new sqlJs.Database(await get<Uint8Array>(fileName));
    device.sqlite.databases.set(fileName, database);
    const connection = await device.sqlite.openConnection(fileName);
    // sql.js reopens a database to export it, which would roll back an open transaction.
    let isInTransaction = false;

    return {
      ...connection,
      async runStatement(sql, parameters) {
        const rows = await connection.runStatement(sql, parameters);
        if (/^(begin|commit|rollback)/.test(sql)) isInTransaction = sql.startsWith('begin');
        if (!isInTransaction && WRITE_STATEMENT.test(sql)) {
          await setMany([
            [fileName, database.export()],
            ['files', device.files.bytesByUri],
            ['keychain', device.keychain],
          ]);
        }
        return rows;
      },
    };
  };
}
