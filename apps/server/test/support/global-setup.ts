import { randomBytes } from 'node:crypto';
import { Logger, runMigrations } from 'graphile-worker';
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '../../dev/local-postgres';
import { connectDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `field_reporting_template_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(templateName);
  const database = connectDatabase(buildDatabaseUrl(templateName));
  await migrateDatabase(database);
  await database.destroy();
  await runMigrations({ connectionString: buildDatabaseUrl(templateName), logger: new Logger(() => () => {}) });
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
