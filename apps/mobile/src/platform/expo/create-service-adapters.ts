import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as Keychain from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import { AppState } from 'react-native';
import type { AppLifecycle, Clock, SecureStore, ServiceAdapters, SqliteConnection } from '../service-adapters';
import { fileStore } from './file-store';
import { fileTransfer } from './file-transfer';
import { networkMonitor } from './network-monitor';

// The background task reads the tokens while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStore: SecureStore = {
  getItem: (key) => Keychain.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => Keychain.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  deleteItem: (key) => Keychain.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const clock: Clock = {
  getNowMs: () => Date.now(),
  setTimer(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};

const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    // `inactive` is not the foreground: it is the only notice before the user swipes an iOS app away.
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};

async function openSqlite(fileName: string): Promise<SqliteConnection> {
  // A retry after a failed start would share the first handle's connection, which Android closes when it collects that.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    runStatement: (sql, parameters) => database.getAllAsync(sql, parameters as SQLiteBindValue[]),
    close: () => database.closeAsync(),
  };
}

export function createServiceAdapters(apiUrl: string): ServiceAdapters {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    createUuid: randomUUID,
    getDeviceLanguageTag: () => getLocales()[0].languageTag,
    logError: (error) => console.error(error),
    openSqlite,
    clock,
    secureStore,
    files: fileStore,
    fileTransfer,
    network: networkMonitor,
    lifecycle,
  };
}
