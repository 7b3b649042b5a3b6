import path from 'node:path';
import {
  DATE_ORDERS,
  IMPORT_KINDS,
  type ImportKind,
  TEXT_ENCODINGS,
  UNIT_SYSTEMS,
} from '@field-reporting/domain/imports';
import { LOCALES } from '@field-reporting/domain/locale';
import { EmailSchema, NameSchema, UuidSchema } from '@field-reporting/domain/validation/primitives';
import { Argument, type Command, InvalidArgumentError, Option } from 'commander';
import * as v from 'valibot';
import { createOrganisation, type OrganisationOptions } from './create-organisation';
import { type CommandEnvironment, runWithDatabase } from './environment';
import { importFile, type ImportFileOptions } from './import-file';
import { listAllProjects } from './list-projects';
import { resetSync, type ResetSyncOptions } from './reset-sync';

const IMPORT_HELP = `
An import is all or nothing, and repeating it changes nothing.
docs/imports.md lists each kind's columns.

Unit systems: metric (km/h, °C, m), uk (mph, °C, m), us (mph, °F, ft),
base (m/s, K, m).
Excel on Windows saves plain "CSV" as windows-1252 in English and Spanish.

Examples:
  npm run -s admin -- import locations turbines.xlsx --project <id> --dry-run
  npm run -s admin -- import weather forecast.csv --project <id> --unit-system metric`;

const RESTORE_REMINDER = `The restore also undid every change of access since the backup.
In the console, repeat any deactivation, sign-out, role change or removal from a project.`;

function createArgumentParser(schema: v.GenericSchema<string>): (text: string) => string {
  return (text) => {
    const result = v.safeParse(schema, text);
    if (!result.success) throw new InvalidArgumentError(`${result.issues[0].message}.`);
    return result.output;
  };
}

function parseProjectId(text: string): string {
  if (!v.is(UuidSchema, text)) throw new InvalidArgumentError('Expected a UUID. Run list-projects to see the ids.');
  return text;
}

export function addCommands(program: Command, environment: CommandEnvironment): void {
  const { databaseUrl, workingDirectory, printOutput, printError } = environment;

  program
    .command('create-organisation')
    .description('create an organisation and its first admin')
    .requiredOption('--name <name>', "the organisation's name", createArgumentParser(NameSchema))
    .requiredOption(
      '--admin-email <email>',
      'the address with which the admin signs in',
      createArgumentParser(EmailSchema),
    )
    .option('--admin-name <name>', "the admin's name (default: the address)", createArgumentParser(NameSchema))
    .addOption(new Option('--locale <locale>', "the language of the admin's mail").choices(LOCALES).default('en'))
    .action(async (options: OrganisationOptions) => {
      const orgId = await runWithDatabase(databaseUrl, (database) => createOrganisation(database, options));
      printOutput(
        `Created organisation ${options.name} (${orgId}). ${options.adminEmail} can now sign in at /console.`,
      );
    });

  program
    .command('list-projects')
    .description("print each project's id, name and organisation, separated by tabs")
    .action(async () => {
      const projects = await runWithDatabase(databaseUrl, listAllProjects);
      if (projects.length === 0) printError('There are no projects. Create one in the console.');
      for (const { id, name, organisationName } of projects) printOutput(`${id}\t${name}\t${organisationName}`);
    });

  program
    .command('import')
    .description('import a file into a project')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORT_KINDS))
    .argument('<file>', 'a CSV or XLSX file, or JSON for weather')
    .requiredOption('--project <id>', "the project's id, from list-projects", parseProjectId)
    .addOption(new Option('--unit-system <system>', 'for weather that states no units').choices(UNIT_SYSTEMS))
    .addOption(new Option('--date-order <order>', 'for dates such as 01/02/2027').choices(DATE_ORDERS))
    .addOption(new Option('--encoding <encoding>', 'for text that is not UTF-8').choices(TEXT_ENCODINGS))
    .addOption(
      new Option('--locale <locale>', "the language of the file's errors and of new accounts")
        .choices(LOCALES)
        .default('en'),
    )
    .option('--dry-run', 'print the parsed rows as JSON and save nothing')
    .addHelpText('after', IMPORT_HELP)
    .action(async (kind: ImportKind, file: string, options: ImportFileOptions) => {
      const filePath = path.resolve(workingDirectory, file);
      printOutput(await runWithDatabase(databaseUrl, (database) => importFile(database, kind, filePath, options)));
    });

  program
    .command('reset-sync')
    .description('the last step of a restore: make phones sync in full and send again what the backup lacks')
    .option('--sign-out-everyone', 'also end every session, if a lost phone was signed out after the backup')
    .action(async (options: ResetSyncOptions) => {
      const projectCount = await runWithDatabase(databaseUrl, (database) => resetSync(database, options));
      printOutput(`Reset sync in ${projectCount} project(s).\n${RESTORE_REMINDER}`);
    });
}
