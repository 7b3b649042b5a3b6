import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { runMigrations } from 'graphile-worker';
import { buildApp } from './build-app';
import { type Config, ConfigError, loadConfig } from './config';
import { connectDatabase } from './database/database';
import { DatabaseUnreachableError, migrateDatabase } from './database/migrate';
import { buildLoggerOptions } from './http/logging';
import { buildRunnerOptions, runJobs } from './jobs/runner';
import { createSmtpMailer } from './mail/smtp-mailer';
import type { Dependencies } from './modules/dependencies';
import { createStoredWeatherSource } from './modules/weather/stored-weather-source';

/** An upload that is still running after this time is interrupted, and its phone resumes it. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Serves requests and runs jobs until SIGTERM or SIGINT. */
async function runServer(config: Config): Promise<void> {
  const { databaseUrl, tlsFiles } = config;
  const database = connectDatabase(databaseUrl);
  const dependencies: Dependencies = {
    database,
    mailer: createSmtpMailer(config.smtp),
    weatherSource: createStoredWeatherSource(database),
    mediaDirectory: config.mediaDirectory,
    jwtSecret: config.jwtSecret,
    publicUrl: config.publicUrl,
  };
  const app = await buildApp(dependencies, {
    logger: buildLoggerOptions(config.logLevel),
    trustProxy: config.trustedProxies,
    https: tlsFiles && { cert: readFileSync(tlsFiles.cert), key: readFileSync(tlsFiles.key) },
  });
  const runnerOptions = buildRunnerOptions(dependencies, databaseUrl, app.log);
  await migrateDatabase(database);
  await runMigrations(runnerOptions);

  const shutdown = new AbortController();
  const shutdownRequest = once(shutdown.signal, 'abort');
  for (const signalName of ['SIGTERM', 'SIGINT']) process.on(signalName, () => shutdown.abort());
  const jobs = runJobs(runnerOptions, app.log, shutdown.signal);
  await app.listen({ host: config.host, port: config.port });

  await shutdownRequest;
  app.log.info('Shutting down');
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([app.close(), jobs]);
  await database.destroy();
}

try {
  await runServer(loadConfig(process.env));
} catch (error) {
  console.error(error instanceof ConfigError || error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
}
