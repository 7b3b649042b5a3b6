import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '../../../../server/dev/local-postgres';
import { buildApp } from '../../../../server/src/build-app';
import { connectDatabase } from '../../../../server/src/database/database';
import { migrateDatabase } from '../../../../server/src/database/migrate';
import { createStoredWeatherSource } from '../../../../server/src/modules/weather/stored-weather-source';

/** The real server on loopback, in this process, for callers that restart it or damage its storage. */
export class PrivateServer {
  databaseName = `field_reporting_test_${randomBytes(6).toString('hex')}`;
  databaseUrl = buildDatabaseUrl(this.databaseName);
  /** The caller's own pool, which outlives restarts. */
  database = connectDatabase(this.databaseUrl);
  mediaDirectory = mkdtempSync(path.join(tmpdir(), 'field-reporting-'));
  jwtSecret = randomBytes(32).toString('hex');
  subjectByEmail = new Map();

  // A restart changes the port, so phones pass only a path.
  url = '';
  fetch = (requestPath, init) => fetch(this.app.listeningOrigin + requestPath, init);

  async start() {
    await createDatabaseIfMissing(this.databaseName);
    await migrateDatabase(this.database);
    await runMigrations({ connectionString: this.databaseUrl, logger: new Logger(() => () => {}) });
    await this.restart();
  }

  /** Cuts every open connection, and replaces the application and its database pool. */
  async restart() {
    this.app?.server.closeAllConnections();
    const database = connectDatabase(this.databaseUrl);
    const dependencies = {
      database,
      mailer: { sendMail: async ({ to, subject }) => void this.subjectByEmail.set(to, subject) },
      weatherSource: createStoredWeatherSource(database),
      mediaDirectory: this.mediaDirectory,
      jwtSecret: this.jwtSecret,
      publicUrl: 'https://reports.example.com',
    };
    const app = await buildApp(dependencies, { forceCloseConnections: true });
    app.addHook('onClose', () => database.destroy());
    await app.listen({ host: '127.0.0.1', port: 0 });
    const previousApp = this.app;
    this.app = app;
    await previousApp?.close();
  }

  async stop() {
    await this.app?.close();
    await this.database.destroy();
    await dropDatabase(this.databaseName);
    rmSync(this.mediaDirectory, { recursive: true });
  }

  async readSignInCode(email, requestCode) {
    await requestCode();
    return /\d{6}/.exec(this.subjectByEmail.get(email))[0];
  }
}
